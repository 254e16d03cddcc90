import { useEffect, useState } from 'react';
import type { UnreadableRecord } from '../storage/records';
import type { VoteCache } from '../storage/voteCache';
import { useAppStore, useRuntime } from '../store/hooks';
import { isVoteCacheLoaded, loadVoteCache } from './loadVoteCache';
import { findUnreadableCache } from './shareSelectors';

interface VoteCacheState {
  cache: VoteCache | undefined;
  unreadableReason: UnreadableRecord['reason'] | undefined;
  /** Whether the phone holds votes for the evaluation, readable or not. */
  hasStoredVotes: boolean;
  isLoading: boolean;
}

/** Loads the vote cache of `evaluationId` on mount. */
export function useVoteCache(evaluationId: string): VoteCacheState {
  const runtime = useRuntime();
  const cache = useAppStore((state) => state.voteCaches[evaluationId]);
  const unreadableReason = useAppStore((state) => findUnreadableCache(state, evaluationId)?.reason);
  const [isLoading, setIsLoading] = useState(() => !isVoteCacheLoaded(runtime, evaluationId));

  useEffect(() => {
    void loadVoteCache(runtime, evaluationId).then(() => setIsLoading(false));
  }, [runtime, evaluationId]);

  return { cache, unreadableReason, hasStoredVotes: Boolean(cache ?? unreadableReason), isLoading };
}
