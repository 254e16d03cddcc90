import type { DetailSegment } from '@rankshape/app/src/navigation/routes';
import type { Services } from '@rankshape/app/src/services/services';
import { renderApp } from './renderApp';

/** Opens evaluation `e1` on `segment`, and returns `services`. */
export async function renderDetailWithServices<S extends Services>(
  services: S,
  segment?: DetailSegment,
): Promise<S> {
  await renderApp({
    services,
    routes: [{ name: 'EvaluationDetail', params: { evaluationId: 'e1', segment } }],
  });
  return services;
}
