import { MAX_SECRETS_PER_REQUEST } from '@rankshape/core';
import type { VotingService } from '../services/votingService';
import type { DeletingShare, ShareRecord } from '../storage/shareRecord';
import { commitChanges } from '../store/commitChanges';
import type { Runtime } from '../store/runtime';
import { sendRequest } from './sendRequest';

/** A `createShare` request that timed out can still create the share within this period. */
export const LATE_CREATION_PERIOD_MS = 120_000;

/** Returns the record that queues `share` for deletion. It keeps the secret and no user text. */
export function toDeletingShare(share: ShareRecord): ShareRecord {
  const lastRequestAt = 'lastRequestAt' in share ? share.lastRequestAt : null;
  return { id: share.id, shareSecret: share.shareSecret, status: 'deleting', lastRequestAt };
}

/** Called at launch. A pending share may exist on the server, but nobody has its link. */
export function queuePendingShares(runtime: Runtime): void {
  for (const share of Object.values(runtime.store.getState().shares)) {
    if (share.status === 'pending')
      commitChanges(runtime, [{ collection: 'shares', record: toDeletingShare(share) }]);
  }
}

/** Queues `share` at once, and resolves to whether this attempt completed its deletion. */
export async function queueShareDeletion(runtime: Runtime, share: ShareRecord): Promise<boolean> {
  commitChanges(runtime, [{ collection: 'shares', record: toDeletingShare(share) }]);
  await processDeletionQueue(runtime);
  return !runtime.store.getState().shares[share.id];
}

function isDeletionFinal({ lastRequestAt }: DeletingShare): boolean {
  return lastRequestAt === null || Date.now() - Date.parse(lastRequestAt) >= LATE_CREATION_PERIOD_MS;
}

async function deleteBatch(runtime: Runtime, voting: VotingService, shares: DeletingShare[]): Promise<void> {
  // Evaluated before the request, since the server may delete at any time during it.
  const finalShares = shares.filter(isDeletionFinal);
  await voting.deleteAll({ shareSecrets: shares.map((share) => share.shareSecret) });
  runtime.store.setState((state) => ({
    deletedRecordIds: [...state.deletedRecordIds, ...shares.map(({ id }) => id)],
  }));
  commitChanges(
    runtime,
    finalShares.map(({ id }) => ({ collection: 'shares', removedId: id })),
  );
}

async function deleteQueuedShares(runtime: Runtime): Promise<void> {
  const shares = Object.values(runtime.store.getState().shares).filter(
    (share) => share.status === 'deleting',
  );
  if (shares.length === 0) return;
  await sendRequest(runtime, async (voting) => {
    for (let startIndex = 0; startIndex < shares.length; startIndex += MAX_SECRETS_PER_REQUEST) {
      await deleteBatch(runtime, voting, shares.slice(startIndex, startIndex + MAX_SECRETS_PER_REQUEST));
    }
  });
}

/** Sends the `deleting` records to the service, after any earlier run. Never rejects: what fails stays queued. */
export function processDeletionQueue(runtime: Runtime): Promise<void> {
  const { sharing } = runtime;
  sharing.latestDeletionRun = sharing.latestDeletionRun.then(() => deleteQueuedShares(runtime));
  return sharing.latestDeletionRun;
}
