import { loadRecords, type LoadedRecords } from '@rankshape/app/src/storage/loadRecords';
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

/** Attempts the pending writes, and returns what the next launch would load. */
export async function reloadRecords(runtime: Runtime): Promise<LoadedRecords> {
  await runtime.writeQueue.flushChanges();
  return loadRecords(runtime.services.storage);
}
