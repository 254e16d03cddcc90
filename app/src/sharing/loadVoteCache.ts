import { readRecord, type ReadResult } from '../storage/records';
import type { VoteCache } from '../storage/voteCache';
import type { Runtime } from '../store/runtime';

/** Whether the store already tells if `evaluationId` has a vote cache, and what it holds. */
export function isVoteCacheLoaded({ store, sharing }: Runtime, evaluationId: string): boolean {
  const { evaluations, voteCaches } = store.getState();
  return (
    sharing.loadedEvaluationIds.has(evaluationId) || evaluationId in voteCaches || !evaluations[evaluationId]
  );
}

function applyReadResult({ store, sharing }: Runtime, id: string, result: ReadResult<'voteCaches'>): void {
  const { voteCaches, unreadableRecords } = store.getState();
  sharing.loadedEvaluationIds.add(id);
  if (result.status === 'valid') {
    store.setState({ voteCaches: { ...voteCaches, [id]: result.record } });
  } else if (result.status !== 'missing') {
    store.setState({
      unreadableRecords: [...unreadableRecords, { collection: 'voteCaches', id, reason: result.status }],
    });
  }
}

/** Reads the vote cache into the store on first use. An unreadable one joins `unreadableRecords`. Never rejects. */
export async function loadVoteCache(runtime: Runtime, evaluationId: string): Promise<VoteCache | undefined> {
  if (!isVoteCacheLoaded(runtime, evaluationId)) {
    const result = await readRecord(runtime.services.storage, 'voteCaches', evaluationId);
    // A deletion or a restore during the read makes its result stale.
    if (!isVoteCacheLoaded(runtime, evaluationId)) applyReadResult(runtime, evaluationId, result);
  }
  return runtime.store.getState().voteCaches[evaluationId];
}
