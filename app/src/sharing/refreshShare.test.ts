import { generateEvaluation } from '@rankshape/dev/scenarios/generatedData';
import { buildRecords } from '@rankshape/dev/scenarios/sampleData';
import { generateNicknames, generateVotes } from '@rankshape/dev/scenarios/sharingScenarios';
import { TIMESTAMP } from '@rankshape/dev/testing/factories';
import {
  buildActiveShare,
  buildShareOf,
  buildVote,
  buildVoteCache,
} from '@rankshape/dev/testing/sharingFactories';
import {
  createSharedServices,
  restartRuntime,
  runBeforeResponse,
} from '@rankshape/dev/testing/sharingServices';
import { VotingError } from '../services/votingService';
import { commitChanges } from '../store/commitChanges';
import { deleteAllData } from '../store/deleteAllData';
import { deleteParticipant, restoreParticipant } from '../store/participantActions';
import { loadRuntime } from '../store/runtime';
import { loadVoteCache } from './loadVoteCache';
import { refreshShare } from './refreshShare';
import { reopenVoting, updateSharedCopy } from './shareActions';
import { setVoteExcluded } from './voteCacheActions';
import { decodeVote } from './voteEncoding';

const { shareId } = buildActiveShare();
const NEW_VOTE = buildVote('Latecomer', [[0, 0.5, null], []]);

let services;
let runtime;

beforeEach(async () => {
  services = createSharedServices();
  runtime = await loadRuntime(services);
});

async function readStoredVotes(evaluationId = 'e1') {
  const cache = await loadVoteCache(await restartRuntime(runtime), evaluationId);
  return cache?.votes.map((vote) => decodeVote(cache, vote));
}

test('adds a new vote, with 0 distinct from skipped', async () => {
  services.voting.addVote(shareId, NEW_VOTE);

  await refreshShare(runtime, 'e1');

  expect(await readStoredVotes()).toEqual([expect.anything(), expect.anything(), NEW_VOTE]);
});

test('requests only the votes after the cached revision', async () => {
  const fetchVotes = jest.spyOn(services.voting, 'fetchVotes');
  services.voting.addVote(shareId, NEW_VOTE);

  await refreshShare(runtime, 'e1');

  expect(fetchVotes.mock.calls).toEqual([[shareId, 2]]);
});

test('replaces a resubmitted vote', async () => {
  services.voting.addVote(shareId, { ...NEW_VOTE, id: 'vote-Night owl' });

  await refreshShare(runtime, 'e1');

  expect(await readStoredVotes()).toMatchObject([{ nickname: 'Latecomer' }, { nickname: 'Early bird' }]);
});

test('keeps an exclusion that was made during the refresh', async () => {
  services.voting.addVote(shareId, NEW_VOTE);
  runBeforeResponse(services.voting, 'fetchVotes', () =>
    setVoteExcluded(runtime, 'e1', 'vote-Night owl', true),
  );

  await refreshShare(runtime, 'e1');

  expect(runtime.store.getState().voteCaches.e1.excludedVoteIds).toEqual(['vote-Night owl']);
});

test('reads one document for an unchanged share, even when called twice at once', async () => {
  await Promise.all([refreshShare(runtime, 'e1'), refreshShare(runtime, 'e1')]);

  expect(services.voting.requestNames).toEqual(['fetchShare']);
});

test('writes nothing for an unchanged share that was just synced', async () => {
  await refreshShare(runtime, 'e1');
  await runtime.writeQueue.flushChanges();
  services.storage.writtenKeys.length = 0;

  await refreshShare(runtime, 'e1');
  await runtime.writeQueue.flushChanges();

  expect(services.storage.writtenKeys).toEqual([]);
});

test('copies the state of the service into the share, and not into the evaluation', async () => {
  const sharedPayload = { ...buildActiveShare().sharedPayload, title: 'Dinner spots' };
  Object.assign(services.voting.shares.get(shareId), { open: false, sharedPayload });

  await refreshShare(runtime, 'e1');

  expect(runtime.store.getState()).toMatchObject({
    shares: { s1: { open: false, sharedPayload } },
    evaluations: { e1: { title: 'Lunch spots' } },
  });
});

test('keeps the sync time when the votes fail to download', async () => {
  services.voting.addVote(shareId, NEW_VOTE);
  jest.spyOn(services.voting, 'fetchVotes').mockRejectedValue(new VotingError('unreachable'));

  expect(await refreshShare(runtime, 'e1')).toBe('unreachable');
  expect(runtime.store.getState().shares.s1.lastSyncedAt).toBe(TIMESTAMP);
});

test('marks a missing share as gone and keeps its cached votes', async () => {
  services.voting.shares.clear();

  await refreshShare(runtime, 'e1');

  expect(runtime.store.getState().shares.s1).toMatchObject({ status: 'active', isGone: true });
  expect(await readStoredVotes()).toHaveLength(2);
});

test('does not undo a reopening that completes during the refresh', async () => {
  services.voting.shares.get(shareId).open = false;
  runBeforeResponse(services.voting, 'fetchShare', () => reopenVoting(runtime, 'e1'));

  await refreshShare(runtime, 'e1');

  expect(runtime.store.getState().shares.s1.open).toBe(true);
});

test('stores nothing when Delete all data runs during the refresh', async () => {
  services.voting.addVote(shareId, NEW_VOTE);
  runBeforeResponse(services.voting, 'fetchVotes', () => deleteAllData(runtime));

  await refreshShare(runtime, 'e1');
  await runtime.writeQueue.flushChanges();

  expect(await services.storage.getAllKeys()).toEqual(['preferences/default']);
});

test('adds no deleted vote to records that are restored during the refresh', async () => {
  const { rubrics, evaluations } = runtime.store.getState();
  services.voting.addVote(shareId, NEW_VOTE);
  runBeforeResponse(services.voting, 'fetchVotes', async () => {
    await deleteAllData(runtime);
    commitChanges(runtime, [
      { collection: 'rubrics', record: rubrics.r1 },
      { collection: 'evaluations', record: evaluations.e1 },
      { collection: 'shares', record: buildActiveShare() },
      { collection: 'voteCaches', record: buildVoteCache() },
    ]);
  });

  await refreshShare(runtime, 'e1');

  expect(await readStoredVotes()).toHaveLength(2);
});

test('recovers the earlier votes of a participant that is removed and then restored', async () => {
  const deletedParticipant = deleteParticipant(runtime, 'e1', 'p2');
  await updateSharedCopy(runtime, 'e1');
  services.voting.addVote(shareId, NEW_VOTE);
  await refreshShare(runtime, 'e1');
  restoreParticipant(runtime, 'e1', deletedParticipant);
  await updateSharedCopy(runtime, 'e1');

  await refreshShare(runtime, 'e1');

  expect((await readStoredVotes())[0].values.p2).toEqual({ c1: 5, c2: 5, c3: 5 });
});

describe('with 200 votes of 100 × 12 ratings', () => {
  const sample = generateEvaluation({ participantCount: 100, categoryCount: 12 });
  const votes = generateVotes(sample, generateNicknames(200));

  beforeEach(async () => {
    services = createSharedServices({
      share: buildShareOf(sample),
      votes,
      records: { ...buildRecords(sample), voteCaches: [] },
    });
    runtime = await loadRuntime(services);
    await refreshShare(runtime, sample.evaluation.id);
    await runtime.writeQueue.flushChanges();
  });

  test('keeps every stored value under 1.5 MB', () => {
    const byteCounts = [...services.storage.values.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThan(1_500_000);
  });

  test('has every rating after a restart', async () => {
    expect(await readStoredVotes(sample.evaluation.id)).toEqual(votes);
  });
});
