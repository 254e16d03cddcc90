import type { Services } from '@rankshape/app/src/services/services';
import type { EvaluationWithRubric } from '@rankshape/app/src/store/selectors';
import type { InitialRecords } from '../fakes/memoryStorage';
import type { AppRoute } from '../testing/navigationState';
import { buildRecords } from './sampleData';

/** A state that the preview opens with `?scenario=NAME`. */
export interface Scenario {
  records?: InitialRecords;
  routes?: AppRoute[];
  services?: Partial<Services>;
}

/** Keyed by name. Each value is a factory, so only the requested scenario builds its data. */
export type ScenarioMap = Record<string, () => Scenario>;

/** Opens the evaluation detail of `sample`, with `upperRoutes` stacked on it. */
export function buildDetailScenario(sample: EvaluationWithRubric, ...upperRoutes: AppRoute[]): Scenario {
  const detailRoute: AppRoute = { name: 'EvaluationDetail', params: { evaluationId: sample.evaluation.id } };
  return { records: buildRecords(sample), routes: [detailRoute, ...upperRoutes] };
}
