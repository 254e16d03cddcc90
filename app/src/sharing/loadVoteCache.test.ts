import { buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import { createSharedServices, restartRuntime } from '@rankshape/dev/testing/sharingServices';
import { commitChanges } from '../store/commitChanges';
import { deleteAllData } from '../store/deleteAllData';
import { loadRuntime } from '../store/runtime';
import { loadVoteCache } from './loadVoteCache';
import { refreshShare } from './refreshShare';
import { storeFinalVotes } from './shareActions';
import { discardVotes } from './voteCacheActions';

const CACHE_KEY = 'voteCaches/e1';

let services;
let runtime;

beforeEach(async () => {
  services = createSharedServices();
  runtime = await loadRuntime(services);
});

test('reads the cache once, on demand', async () => {
  await loadVoteCache(runtime, 'e1');

  expect(await loadVoteCache(runtime, 'e1')).toEqual(buildVoteCache());
  expect(services.storage.readKeys.filter((key) => key === CACHE_KEY)).toHaveLength(1);
});

test('ignores a read that is stale after Delete all data and a restore', async () => {
  const { evaluations } = runtime.store.getState();
  const load = loadVoteCache(runtime, 'e1');

  const deletion = deleteAllData(runtime);
  commitChanges(runtime, [{ collection: 'evaluations', record: evaluations.e1 }]);
  await Promise.all([load, deletion]);

  expect(runtime.store.getState().voteCaches).toEqual({});
});

test('prefers a cache that is committed during the read', async () => {
  const restoredCache = buildVoteCache({ voteRevision: 9 });
  const load = loadVoteCache(runtime, 'e1');

  commitChanges(runtime, [{ collection: 'voteCaches', record: restoredCache }]);

  expect(await load).toBe(restoredCache);
});

test('does not load discarded votes whose removal failed to be written', async () => {
  services.storage.remainingWriteCount = 0;

  discardVotes(runtime, 'e1');

  expect(await loadVoteCache(runtime, 'e1')).toBeUndefined();
});

describe.each([
  ['corrupt', '{"schemaVersion":1,"id":"e'],
  ['newer-version', '{"schemaVersion":2}'],
])('a %s cache', (reason, storedValue) => {
  beforeEach(() => {
    services.storage.values.set(CACHE_KEY, storedValue);
  });

  test('is reported once', async () => {
    await Promise.all([loadVoteCache(runtime, 'e1'), loadVoteCache(runtime, 'e1')]);

    expect(runtime.store.getState().unreadableRecords).toEqual([
      { collection: 'voteCaches', id: 'e1', reason },
    ]);
  });

  test('stays untouched while a refresh holds the votes in memory', async () => {
    await refreshShare(runtime, 'e1');
    await runtime.writeQueue.flushChanges();

    expect(services.storage.values.get(CACHE_KEY)).toBe(storedValue);
    expect(runtime.store.getState().voteCaches.e1.votes).toHaveLength(2);
  });

  test('prevents storing the final votes', async () => {
    expect(await storeFinalVotes(runtime, 'e1')).toBe('cache-unreadable');
  });

  test('is replaced by the next refresh once the owner discards it', async () => {
    await loadVoteCache(runtime, 'e1');

    discardVotes(runtime, 'e1');
    await refreshShare(runtime, 'e1');

    expect((await loadVoteCache(await restartRuntime(runtime), 'e1')).votes).toHaveLength(2);
  });
});
