import type { UnreadableRecord } from '../storage/records';
import type { ActiveShare, PendingShare } from '../storage/shareRecord';
import type { StoreState } from '../store/runtime';

export function findActiveShare(state: StoreState, evaluationId: string): ActiveShare | undefined {
  return Object.values(state.shares)
    .filter((share) => share.status === 'active')
    .find((share) => share.evaluationId === evaluationId);
}

export function findPendingShare(state: StoreState, evaluationId: string): PendingShare | undefined {
  return Object.values(state.shares)
    .filter((share) => share.status === 'pending')
    .find((share) => share.evaluationId === evaluationId);
}

export function findUnreadableCache(state: StoreState, evaluationId: string): UnreadableRecord | undefined {
  return state.unreadableRecords.find(
    ({ collection, id }) => collection === 'voteCaches' && id === evaluationId,
  );
}

export type VotingState = 'open' | 'closed' | 'gone';

export function getVotingState(share: ActiveShare): VotingState {
  if (share.isGone) return 'gone';
  return share.open ? 'open' : 'closed';
}
