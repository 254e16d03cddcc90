import { loadRuntime, type Runtime } from '@rankshape/app/src/store/runtime';
import { FakeConnectivity } from '../fakes/fakeConnectivity';
import type { InitialRecords } from '../fakes/memoryStorage';
import { createTestServices } from './testServices';

/** Launches offline, so that queued deletions stay queued. `rawValues` are stored by key, unvalidated. */
export async function loadOfflineRuntime(
  records: InitialRecords = {},
  rawValues: Record<string, string> = {},
): Promise<Runtime> {
  const services = {
    ...createTestServices(records),
    connectivity: new FakeConnectivity({ isOnline: false }),
  };
  for (const [key, value] of Object.entries(rawValues)) await services.storage.setItem(key, value);
  const runtime = await loadRuntime(services);
  await runtime.writeQueue.flushChanges();
  return runtime;
}
