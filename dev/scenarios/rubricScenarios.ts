import type { EvaluationWithRubric } from '@rankshape/app/src/store/selectors';
import { STARTERS } from '@rankshape/core';
import type { InitialRecords } from '../fakes/memoryStorage';
import { buildEvaluation, buildParticipants, buildRubric } from '../testing/factories';
import type { AppRoute } from '../testing/navigationState';
import { generateEvaluation, generateLibrary } from './generatedData';
import { buildRecords, FLATS, LONGEST_TEXT } from './sampleData';
import { buildDetailScenario, type Scenario, type ScenarioMap } from './scenario';

const COFFEE_RUBRIC = buildRubric({
  id: 'coffee',
  name: 'Flat whites',
  categories: [
    { id: 'c1', name: 'Espresso', weight: 5 },
    { id: 'c2', name: 'Milk', weight: 3 },
    { id: 'c3', name: 'Temperature', weight: 2 },
  ],
});

/** One rubric in use, one unused, and one starter that is new. */
const RUBRIC_RECORDS: InitialRecords = {
  rubrics: [FLATS.rubric, COFFEE_RUBRIC],
  evaluations: [FLATS.evaluation],
  preferences: [
    {
      id: 'default',
      seenStarterKeys: STARTERS.map(({ starterKey }) => starterKey).filter((key) => key !== 'board-games'),
    },
  ],
};

function buildRubricsScenario(records: InitialRecords, ...upperRoutes: AppRoute[]): Scenario {
  return { records, routes: [{ name: 'Tabs', params: { screen: 'Rubrics' } }, ...upperRoutes] };
}

function buildRubricEditorScenario(sample: EvaluationWithRubric): Scenario {
  const { id: evaluationId, rubricId } = sample.evaluation;
  return buildDetailScenario(sample, {
    name: 'RubricEditor',
    params: { mode: 'edit', rubricId, evaluationId },
  });
}

function buildWeightsScenario(sample: EvaluationWithRubric): Scenario {
  return buildDetailScenario(sample, {
    name: 'AdjustWeights',
    params: { evaluationId: sample.evaluation.id },
  });
}

export const rubricScenarios: ScenarioMap = {
  rubrics: () => buildRubricsScenario(RUBRIC_RECORDS),
  'rubrics-empty': () => buildRubricsScenario({}),
  'rubrics-200': () => buildRubricsScenario(buildRecords(...generateLibrary(200))),
  'rubrics-longest': () =>
    buildRubricsScenario({
      rubrics: [LONGEST_TEXT.rubric],
      evaluations: Array.from({ length: 8 }, (_, index) => ({ ...LONGEST_TEXT.evaluation, id: `e${index}` })),
    }),
  'rubrics-unreadable': () =>
    buildRubricsScenario({ rubrics: [COFFEE_RUBRIC], evaluations: [buildEvaluation({ title: '' })] }),
  'starter-preview': () =>
    buildRubricsScenario({}, { name: 'StarterPreview', params: { starterKey: 'films' } }),
  'rubric-editor': () => buildRubricEditorScenario(FLATS),
  'rubric-editor-longest': () => buildRubricEditorScenario(LONGEST_TEXT),
  'rubric-editor-new': () => buildRubricsScenario({}, { name: 'RubricEditor', params: { mode: 'create' } }),
  'adjust-weights': () => buildWeightsScenario(FLATS),
  'adjust-weights-longest': () => buildWeightsScenario(LONGEST_TEXT),
  'adjust-weights-1000': () =>
    buildWeightsScenario(generateEvaluation({ participantCount: 1000, categoryCount: 12 })),
  'adjust-weights-unrated': () =>
    buildWeightsScenario({
      rubric: buildRubric(),
      evaluation: buildEvaluation({ participants: buildParticipants({ 'Corner café': [] }) }),
    }),
};
