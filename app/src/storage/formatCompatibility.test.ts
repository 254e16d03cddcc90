import { rankParticipants } from '@rankshape/core';
import { buildPickedFile } from '@rankshape/dev/testing/backupFactories';
import { loadOfflineRuntime } from '@rankshape/dev/testing/offlineRuntime';
import { readBackup } from '../backup/readBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { loadVoteCache } from '../sharing/loadVoteCache';
import { decodeVote } from '../sharing/voteEncoding';
import { isStarterNew } from '../store/seenStarters';
import { getEvaluationWithRubric } from '../store/selectors';
// These files are what released versions wrote. Never edit them: add a migration instead.
import backupV1 from './fixtures/backup-v1.json';
import storageV1 from './fixtures/storage-v1.json';

function openStorage(fixture) {
  const entries = Object.entries(fixture).map(([key, record]) => [key, JSON.stringify(record)]);
  return loadOfflineRuntime({}, Object.fromEntries(entries));
}

async function openBackup(fixture) {
  const runtime = await loadOfflineRuntime();
  await restoreBackup(runtime, await readBackup(buildPickedFile(JSON.stringify(fixture))));
  return runtime;
}

describe.each([
  ['version 1 storage', () => openStorage(storageV1)],
  ['a version 1 backup', () => openBackup(backupV1)],
])('%s', (_, openFixture) => {
  test('keeps its text', async () => {
    const { store } = await openFixture();

    expect(getEvaluationWithRubric(store.getState(), 'e1')).toMatchObject({
      rubric: { name: 'Cafés' },
      evaluation: {
        title: 'Lunch spots 🥪',
        note: 'Weekdays only',
        participants: [{ name: 'Alpha', note: 'Cash only' }, { name: 'Beta' }],
      },
    });
  });

  test('keeps its scores', async () => {
    const { rubric, evaluation } = getEvaluationWithRubric((await openFixture()).store.getState(), 'e1');

    const scores = rankParticipants(rubric.categories, evaluation.participants).map(({ score }) => score);

    expect(scores).toEqual([70, 56.3]);
  });

  test('keeps its secrets', async () => {
    const { store } = await openFixture();

    expect(store.getState().shares).toMatchObject({
      s1: { shareSecret: '1'.repeat(64), status: 'active', evaluationId: 'e1' },
      s2: { shareSecret: '2'.repeat(64), status: 'detached' },
      s3: { shareSecret: '3'.repeat(64), status: 'deleting' },
      s4: { shareSecret: '4'.repeat(64), status: 'deleting' },
    });
  });

  test('keeps its cached votes', async () => {
    const cache = await loadVoteCache(await openFixture(), 'e1');

    expect(decodeVote(cache, cache.votes[0]).values).toEqual({
      p1: { c1: 10, c2: 8 },
      p2: { c1: 0, c2: 5, c3: 0.5 },
    });
    expect(cache.excludedVoteIds).toEqual(['v2']);
  });
});

test('version 1 storage keeps its seen starters', async () => {
  const state = (await openStorage(storageV1)).store.getState();

  expect([isStarterNew(state, 'films'), isStarterNew(state, 'wine-night')]).toEqual([false, true]);
});
