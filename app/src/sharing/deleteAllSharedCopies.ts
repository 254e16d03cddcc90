import type { RecordChange } from '../storage/records';
import { commitChanges } from '../store/commitChanges';
import type { StoreState, Runtime } from '../store/runtime';
import { processDeletionQueue, toDeletingShare } from './deletionQueue';
import { isConnectionFailure, type SharingOutcome } from './sendRequest';
import { storeFinalVotes } from './shareActions';
import { discardVotes } from './voteCacheActions';

/** A share that is gone has no votes left on the server, so its cached votes are not affected. */
function getSharedEvaluationIds({ shares, evaluations }: StoreState): string[] {
  return Object.values(shares)
    .filter((share) => share.status === 'active')
    .filter((share) => !share.isGone && evaluations[share.evaluationId])
    .map((share) => share.evaluationId);
}

/** Closes voting on every shared evaluation. The outcome is "ok" only when all final votes are in storage. */
export async function storeAllFinalVotes(runtime: Runtime): Promise<SharingOutcome> {
  const evaluationIds = getSharedEvaluationIds(runtime.store.getState());
  const outcomes = await Promise.all(
    evaluationIds.map((evaluationId) => storeFinalVotes(runtime, evaluationId)),
  );
  const failures = outcomes.filter((outcome) => outcome !== 'ok' && outcome !== 'gone');
  // The user may override a connection failure, so any other failure takes precedence.
  return failures.find((failure) => !isConnectionFailure(failure)) ?? failures[0] ?? 'ok';
}

/** Queues every share for deletion, including those without an evaluation, and runs the queue once. */
export async function deleteAllSharedCopies(
  runtime: Runtime,
  { shouldKeepVotes }: { shouldKeepVotes: boolean },
): Promise<void> {
  const state = runtime.store.getState();
  if (!shouldKeepVotes) {
    for (const evaluationId of getSharedEvaluationIds(state)) discardVotes(runtime, evaluationId);
  }
  const changes = Object.values(state.shares).map((share): RecordChange => ({
    collection: 'shares',
    record: toDeletingShare(share),
  }));
  commitChanges(runtime, changes);
  await processDeletionQueue(runtime);
}
