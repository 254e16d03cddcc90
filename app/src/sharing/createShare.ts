import type { VotingService } from '../services/votingService';
import type { ActiveShare, PendingShare } from '../storage/shareRecord';
import { commitChanges } from '../store/commitChanges';
import type { Runtime } from '../store/runtime';
import { findEvaluationWithRubric } from '../store/selectors';
import { getCurrentTimestamp } from '../store/timestamps';
import { processDeletionQueue } from './deletionQueue';
import { sendRequest, type SharingFailure, type SharingOutcome } from './sendRequest';
import { findPayloadFailure, toSharedPayload } from './sharedPayload';
import { findActiveShare, findPendingShare } from './shareSelectors';
import { discardVotes } from './voteCacheActions';

/** A retry reuses the secret, for which the service returns the same share. */
function savePendingShare(runtime: Runtime, evaluationId: string): PendingShare {
  const { random } = runtime.services;
  const earlierShare = findPendingShare(runtime.store.getState(), evaluationId);
  const record: PendingShare = {
    id: earlierShare?.id ?? random.createId(),
    shareSecret: earlierShare?.shareSecret ?? random.createSecret(),
    status: 'pending',
    evaluationId,
    lastRequestAt: getCurrentTimestamp(),
  };
  commitChanges(runtime, [{ collection: 'shares', record }]);
  return record;
}

async function uploadEvaluation(
  runtime: Runtime,
  voting: VotingService,
  evaluationId: string,
): Promise<SharingFailure | void> {
  const { store, writeQueue } = runtime;
  const source = findEvaluationWithRubric(store.getState(), evaluationId);
  if (!source || findActiveShare(store.getState(), evaluationId)) return;
  const payloadFailure = findPayloadFailure(source.evaluation);
  if (payloadFailure) return payloadFailure;

  const { id, shareSecret } = savePendingShare(runtime, evaluationId);
  const isStillPending = (): boolean => store.getState().shares[id]?.status === 'pending';
  // Without the stored secret, a crash would leave a shared copy that nobody can delete.
  if (!(await writeQueue.flushChanges())) return 'write-failed';
  if (!isStillPending()) return;

  const sharedPayload = toSharedPayload(source);
  const { shareId, linkId } = await voting.createShare({ shareSecret, sharedPayload });
  // A deletion during the request may have reached the service before the share existed.
  if (!isStillPending()) return processDeletionQueue(runtime);

  const record: ActiveShare = {
    id,
    shareSecret,
    status: 'active',
    evaluationId,
    shareId,
    linkId,
    open: true,
    isGone: false,
    sharedPayload,
    lastSyncedAt: getCurrentTimestamp(),
  };
  // In this order, a crash between the writes cannot attach an earlier link's votes to the new one.
  discardVotes(runtime, evaluationId);
  commitChanges(runtime, [{ collection: 'shares', record }]);
}

/** Uploads the evaluation. On success, discards any votes that were kept from an earlier link. */
export function createShare(runtime: Runtime, evaluationId: string): Promise<SharingOutcome> {
  return sendRequest(runtime, (voting) => uploadEvaluation(runtime, voting, evaluationId));
}
