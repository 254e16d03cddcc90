import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/services';
import { queuePendingShares } from '../sharing/deletionQueue';
import { createSharingState, type SharingState } from '../sharing/sharingState';
import { loadRecords, type LoadedRecords } from '../storage/loadRecords';
import { createWriteQueue, type WriteQueue } from '../storage/writeQueue';
import { initializeSeenStarters } from './seenStarters';

export interface StoreState extends LoadedRecords {
  hasWriteFailure: boolean;
  /** Share records whose deletion the service confirmed, including those that stay queued for a second attempt. */
  deletedRecordIds: string[];
}

/** The first argument of every action. */
export interface Runtime {
  services: Services;
  store: StoreApi<StoreState>;
  writeQueue: WriteQueue;
  sharing: SharingState;
}

/** Loads the stored data. Rejects when storage cannot be listed. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const records = await loadRecords(services.storage);
  const store = createStore<StoreState>(() => ({ ...records, hasWriteFailure: false, deletedRecordIds: [] }));
  const writeQueue = createWriteQueue(services.storage, (isStored) =>
    store.setState({ hasWriteFailure: !isStored }),
  );
  const runtime = { services, store, writeQueue, sharing: createSharingState(store) };
  initializeSeenStarters(runtime);
  queuePendingShares(runtime);
  return runtime;
}
