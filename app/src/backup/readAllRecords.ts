import { isVoteCacheLoaded } from '../sharing/loadVoteCache';
import type { LoadedRecords } from '../storage/loadRecords';
import { readRecord } from '../storage/records';
import type { Runtime } from '../store/runtime';

/**
 * Returns the store's records together with the vote caches that it has not loaded, which stay out of the store.
 * An unreadable cache under one of `extraCacheIds` is reported even if its evaluation is absent.
 */
export async function readAllRecords(runtime: Runtime, extraCacheIds: string[] = []): Promise<LoadedRecords> {
  const { services, store } = runtime;
  const { evaluations } = store.getState();
  const cacheIds = [
    ...Object.keys(evaluations).filter((id) => !isVoteCacheLoaded(runtime, id)),
    ...extraCacheIds.filter((id) => !evaluations[id]),
  ];
  const reads = await Promise.all(
    cacheIds.map(async (id) => ({ id, result: await readRecord(services.storage, 'voteCaches', id) })),
  );

  // The store may have changed during the reads, and it takes precedence.
  const state = store.getState();
  const voteCaches = { ...state.voteCaches };
  const unreadableRecords = [...state.unreadableRecords];
  for (const { id, result } of reads) {
    if (result.status === 'missing') continue;
    if (result.status !== 'valid')
      unreadableRecords.push({ collection: 'voteCaches', id, reason: result.status });
    else if (!isVoteCacheLoaded(runtime, id)) voteCaches[id] = result.record;
  }
  return { ...state, voteCaches, unreadableRecords };
}
