import type { DetailSegment } from '@rankshape/app/src/navigation/routes';
import type { Services } from '@rankshape/app/src/services/services';
import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime, renderApp } from './renderApp';

/** Opens evaluation `e1` on `segment`, and returns `services`. */
export async function renderDetail<S extends Services>(services: S, segment?: DetailSegment): Promise<S> {
  await renderApp({
    services,
    routes: [{ name: 'EvaluationDetail', params: { evaluationId: 'e1', segment } }],
  });
  return services;
}

/** Presses the buttons in order, and lets the requests of each one settle. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await userEvent.press(screen.getByRole('button', { name }));
    await advanceTime(0);
  }
}
