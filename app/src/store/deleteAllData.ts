import { processDeletionQueue, toDeletingShare } from '../sharing/deletionQueue';
import { eraseStorage, recoverShares } from '../storage/eraseStorage';
import type { LoadedRecords } from '../storage/loadRecords';
import type { ShareRecord } from '../storage/shareRecord';
import type { Runtime } from './runtime';
import { initializeSeenStarters } from './seenStarters';

function indexShares(shares: ShareRecord[]): Record<string, ShareRecord> {
  return Object.fromEntries(shares.map((share) => [share.id, share]));
}

async function eraseStoredData({ services, store }: Runtime, queuedShares: ShareRecord[]): Promise<void> {
  const recoveredShares = (await recoverShares(services.storage, queuedShares)).map(toDeletingShare);
  store.setState(({ shares }) => ({ shares: { ...shares, ...indexShares(recoveredShares) } }));
  await eraseStorage(services.storage, [...queuedShares, ...recoveredShares]);
}

/**
 * Empties the store at once, then storage and the temporary files, and then runs the deletion queue. Only that
 * queue remains. Resolves to whether all local data is removed.
 */
export async function deleteAllData(runtime: Runtime): Promise<boolean> {
  const { services, store, writeQueue } = runtime;
  const queuedShares = Object.values(store.getState().shares).map(toDeletingShare);
  const remainingRecords: LoadedRecords = {
    rubrics: {},
    evaluations: {},
    shares: indexShares(queuedShares),
    voteCaches: {},
    preferences: {},
    unreadableRecords: [],
  };
  store.setState(remainingRecords);
  const erasure = writeQueue.replaceChanges(() => eraseStoredData(runtime, queuedShares));
  initializeSeenStarters(runtime);

  const areFilesDeleted = await services.files.deleteTemporaryFiles().then(
    () => true,
    () => false,
  );
  const isStorageErased = await erasure;
  await processDeletionQueue(runtime);
  return areFilesDeleted && isStorageErased;
}
