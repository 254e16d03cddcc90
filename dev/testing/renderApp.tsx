import { App } from '@rankshape/app/src/App';
import type { Services } from '@rankshape/app/src/services/services';
import { loadRecords, type LoadedRecords } from '@rankshape/app/src/storage/loadRecords';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import type { InitialRecords } from '../fakes/memoryStorage';
import { buildNavigationState, type AppRoute } from './navigationState';
import { createTestServices } from './testServices';

interface RenderOptions {
  /** The initial contents of storage. Ignored when `services` is given. */
  records?: InitialRecords;
  services?: Services;
  routes?: AppRoute[];
}

interface RenderedApp {
  services: Services;
  user: ReturnType<typeof userEvent.setup>;
}

/** Launches the whole app and resolves once its first screen is rendered. */
export async function renderApp({
  records,
  services = createTestServices(records),
  routes,
}: RenderOptions = {}): Promise<RenderedApp> {
  await renderAsync(<App services={services} initialNavigationState={buildNavigationState(routes)} />);
  await advanceTime(0);
  return { services, user: userEvent.setup() };
}

/** Discards everything in memory, and launches the app again on the same services. */
export async function restartApp(services: Services, routes?: AppRoute[]): Promise<RenderedApp> {
  await advanceTime(0);
  await screen.unmountAsync();
  return renderApp({ services, routes });
}

/** Advances Jest's fake timers, and settles the promises and renders that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns what the next launch would load. */
export async function readStoredRecords(services: Services): Promise<LoadedRecords> {
  await advanceTime(0);
  return loadRecords(services.storage);
}
