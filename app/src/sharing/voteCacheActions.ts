import type { VoteCache } from '../storage/voteCache';
import { commitChanges } from '../store/commitChanges';
import type { Runtime } from '../store/runtime';
import { findUnreadableCache } from './shareSelectors';

/** An unreadable stored cache is never overwritten. In that case `cache` stays in memory only. */
export function saveVoteCache(runtime: Runtime, cache: VoteCache): void {
  const state = runtime.store.getState();
  if (findUnreadableCache(state, cache.id)) {
    runtime.store.setState({ voteCaches: { ...state.voteCaches, [cache.id]: cache } });
  } else {
    commitChanges(runtime, [{ collection: 'voteCaches', record: cache }]);
  }
}

/** Removes the vote cache of `evaluationId`, even one that is unreadable or not loaded. */
export function discardVotes(runtime: Runtime, evaluationId: string): void {
  const state = runtime.store.getState();
  const unreadableCache = findUnreadableCache(state, evaluationId);
  runtime.sharing.loadedEvaluationIds.add(evaluationId);
  runtime.store.setState({
    unreadableRecords: state.unreadableRecords.filter((record) => record !== unreadableCache),
  });
  commitChanges(runtime, [{ collection: 'voteCaches', removedId: evaluationId }]);
}

export function setVoteExcluded(
  runtime: Runtime,
  evaluationId: string,
  voteId: string,
  isExcluded: boolean,
): void {
  const cache = runtime.store.getState().voteCaches[evaluationId];
  if (!cache) return;
  const otherVoteIds = cache.excludedVoteIds.filter((id) => id !== voteId);
  saveVoteCache(runtime, {
    ...cache,
    excludedVoteIds: isExcluded ? [...otherVoteIds, voteId] : otherVoteIds,
  });
}
