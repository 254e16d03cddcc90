import { loadVoteCache } from '../sharing/loadVoteCache';
import type { Runtime } from '../store/runtime';

export async function loadAllVoteCaches(runtime: Runtime): Promise<void> {
  const evaluationIds = Object.keys(runtime.store.getState().evaluations);
  await Promise.all(evaluationIds.map((evaluationId) => loadVoteCache(runtime, evaluationId)));
}
