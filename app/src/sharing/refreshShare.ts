import isEqual from 'fast-deep-equal';
import type { RemoteShare, Vote, VotingService } from '../services/votingService';
import type { ActiveShare } from '../storage/shareRecord';
import type { Runtime } from '../store/runtime';
import { getCurrentTimestamp } from '../store/timestamps';
import { loadVoteCache } from './loadVoteCache';
import { getCachedRevision, mergeVotes } from './mergeVotes';
import type { SharingOutcome } from './sendRequest';
import { sendShareRequest, updateActiveShare } from './sendShareRequest';
import { findActiveShare } from './shareSelectors';
import { saveVoteCache } from './voteCacheActions';
import { toVoteLayout } from './voteEncoding';

/** `lastSyncedAt` is displayed to the minute, so an unchanged share is written at most this often. */
const SYNC_TIME_RESOLUTION_MS = 60_000;

function saveVotes(runtime: Runtime, share: ActiveShare, remoteShare: RemoteShare, newVotes: Vote[]): void {
  const cache = runtime.store.getState().voteCaches[share.evaluationId];
  const layout = toVoteLayout(remoteShare.sharedPayload);
  saveVoteCache(runtime, {
    id: share.evaluationId,
    shareId: share.shareId,
    voteRevision: remoteShare.voteRevision,
    syncedAt: getCurrentTimestamp(),
    ...layout,
    votes: mergeVotes(cache, newVotes, layout),
    excludedVoteIds: cache?.excludedVoteIds ?? [],
  });
}

function isRecordCurrent(share: ActiveShare, { open, sharedPayload }: RemoteShare): boolean {
  if (share.isGone) return false;
  const isRecent = Math.abs(Date.now() - Date.parse(share.lastSyncedAt)) < SYNC_TIME_RESOLUTION_MS;
  return isRecent && share.open === open && isEqual(share.sharedPayload, sharedPayload);
}

async function downloadChanges(runtime: Runtime, voting: VotingService, share: ActiveShare): Promise<void> {
  const remoteShare = await voting.fetchShare(share.shareId);
  const { open, sharedPayload, voteRevision } = remoteShare;
  const cache = await loadVoteCache(runtime, share.evaluationId);
  const cachedRevision = getCachedRevision(cache, sharedPayload);
  const newVotes =
    voteRevision > cachedRevision ? await voting.fetchVotes(share.shareId, cachedRevision) : [];

  const { shares, voteCaches } = runtime.store.getState();
  const currentShare = shares[share.id];
  if (currentShare?.status !== 'active') return;
  // The responses may predate a close, an update or a restore that completed during the requests.
  const isStale = currentShare !== share || voteCaches[share.evaluationId]?.votes !== cache?.votes;
  if (isStale) return downloadChanges(runtime, voting, currentShare);

  if (newVotes.length > 0) saveVotes(runtime, share, remoteShare, newVotes);
  if (newVotes.length > 0 || !isRecordCurrent(share, remoteShare)) {
    updateActiveShare(runtime, share.id, {
      open,
      sharedPayload,
      isGone: false,
      lastSyncedAt: getCurrentTimestamp(),
    });
  }
}

/** Downloads the share's state and its new votes. A call during a refresh returns that refresh's outcome. */
export async function refreshShare(runtime: Runtime, evaluationId: string): Promise<SharingOutcome> {
  const recordId = findActiveShare(runtime.store.getState(), evaluationId)?.id;
  if (!recordId) return 'ok';
  const { pendingRefreshes } = runtime.sharing;
  const refresh =
    pendingRefreshes.get(recordId) ??
    sendShareRequest(runtime, evaluationId, (voting, share) =>
      downloadChanges(runtime, voting, share),
    ).finally(() => pendingRefreshes.delete(recordId));
  pendingRefreshes.set(recordId, refresh);
  return refresh;
}
