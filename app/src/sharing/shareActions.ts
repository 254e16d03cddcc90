import { commitChanges } from '../store/commitChanges';
import { deleteEvaluation } from '../store/evaluationActions';
import type { Runtime } from '../store/runtime';
import { getEvaluationWithRubric } from '../store/selectors';
import { queueShareDeletion } from './deletionQueue';
import { refreshShare } from './refreshShare';
import type { SharingOutcome } from './sendRequest';
import { sendShareRequest, updateActiveShare } from './sendShareRequest';
import { findPayloadFailure, toSharedPayload } from './sharedPayload';
import { findActiveShare, findPendingShare, findUnreadableCache } from './shareSelectors';
import { toDetachedShare } from './toDetachedShare';
import { discardVotes } from './voteCacheActions';

/** Uploads the current snapshot. The service keeps the votes and `open`. */
export async function updateSharedCopy(runtime: Runtime, evaluationId: string): Promise<SharingOutcome> {
  const source = getEvaluationWithRubric(runtime.store.getState(), evaluationId);
  const payloadFailure = findPayloadFailure(source.evaluation);
  if (payloadFailure) return payloadFailure;
  const sharedPayload = toSharedPayload(source);
  return sendShareRequest(runtime, evaluationId, async (voting, { id, shareId, shareSecret }) => {
    await voting.updateShare({ shareId, shareSecret, sharedPayload });
    updateActiveShare(runtime, id, { sharedPayload });
  });
}

export function reopenVoting(runtime: Runtime, evaluationId: string): Promise<SharingOutcome> {
  return sendShareRequest(runtime, evaluationId, async (voting, { id, shareId, shareSecret }) => {
    await voting.reopenShare({ shareId, shareSecret });
    updateActiveShare(runtime, id, { open: true });
  });
}

/** Closes voting and then downloads the final votes. */
export async function closeVoting(runtime: Runtime, evaluationId: string): Promise<SharingOutcome> {
  const outcome = await sendShareRequest(
    runtime,
    evaluationId,
    async (voting, { id, shareId, shareSecret }) => {
      await voting.closeShare({ shareId, shareSecret });
      updateActiveShare(runtime, id, { open: false });
    },
  );
  // A refresh that is already running restarts, because the share record has changed.
  return outcome === 'ok' ? refreshShare(runtime, evaluationId) : outcome;
}

/** Closes voting. The outcome is "ok" only when the final votes are in storage. */
export async function storeFinalVotes(runtime: Runtime, evaluationId: string): Promise<SharingOutcome> {
  const outcome = await closeVoting(runtime, evaluationId);
  if (outcome !== 'ok') return outcome;
  if (findUnreadableCache(runtime.store.getState(), evaluationId)) return 'cache-unreadable';
  return (await runtime.writeQueue.flushChanges()) ? 'ok' : 'write-failed';
}

/** Unlinks the share at once. Resolves to false when its deletion is still queued after one attempt. */
export async function deleteSharedCopy(
  runtime: Runtime,
  evaluationId: string,
  { shouldKeepVotes }: { shouldKeepVotes: boolean },
): Promise<boolean> {
  const share = findActiveShare(runtime.store.getState(), evaluationId);
  if (!share) return true;
  if (!shouldKeepVotes) discardVotes(runtime, evaluationId);
  return queueShareDeletion(runtime, share);
}

/** Deletes an evaluation and its votes. Its share changes status first, so a crash cannot orphan the share. */
export function deleteEvaluationWithShare(
  runtime: Runtime,
  evaluationId: string,
  { shouldKeepSharedCopy }: { shouldKeepSharedCopy: boolean },
): void {
  const state = runtime.store.getState();
  const share = findActiveShare(state, evaluationId) ?? findPendingShare(state, evaluationId);
  if (share?.status === 'active' && shouldKeepSharedCopy) {
    commitChanges(runtime, [{ collection: 'shares', record: toDetachedShare(share) }]);
  } else if (share) {
    void queueShareDeletion(runtime, share);
  }
  if (findUnreadableCache(state, evaluationId)) discardVotes(runtime, evaluationId);
  deleteEvaluation(runtime, evaluationId);
}
