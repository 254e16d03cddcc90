import { generateEvaluation } from '@rankshape/dev/scenarios/generatedData';
import { buildRecords } from '@rankshape/dev/scenarios/sampleData';
import { buildEvaluation, buildParticipant, buildRubric } from '@rankshape/dev/testing/factories';
import { buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import {
  createSharedServices,
  createUnsharedServices,
  restartRuntime,
  runBeforeResponse,
} from '@rankshape/dev/testing/sharingServices';
import { loadRecords } from '../storage/loadRecords';
import { deleteAllData } from '../store/deleteAllData';
import { loadRuntime } from '../store/runtime';
import { createShare } from './createShare';
import { loadVoteCache } from './loadVoteCache';
import { deleteSharedCopy } from './shareActions';

function getShares(runtime) {
  return Object.values(runtime.store.getState().shares);
}

test('uploads no rating, no note and no other evaluation', async () => {
  const participants = [buildParticipant({ note: 'Private participant note', ratings: { c1: 7.5 } })];
  const services = createUnsharedServices({
    evaluations: [
      buildEvaluation({ note: 'Private note', participants }),
      buildEvaluation({ id: 'e2', title: 'Other' }),
    ],
  });
  const sendUpload = jest.spyOn(services.voting, 'createShare');

  await createShare(await loadRuntime(services), 'e1');

  const sharedPayload = {
    title: 'Lunch spots',
    categories: buildRubric().categories,
    participants: [{ id: 'p1', name: 'Alpha' }],
  };
  expect(sendUpload.mock.calls).toEqual([[{ shareSecret: expect.any(String), sharedPayload }]]);
});

test('stores an open share that survives a restart', async () => {
  const runtime = await loadRuntime(createUnsharedServices());

  await createShare(runtime, 'e1');

  expect(getShares(await restartRuntime(runtime))).toMatchObject([
    { status: 'active', evaluationId: 'e1', open: true },
  ]);
});

test('has the secret in storage before the response arrives', async () => {
  const services = createUnsharedServices();
  let storedShares;
  runBeforeResponse(services.voting, 'createShare', async () => {
    storedShares = Object.values((await loadRecords(services.storage)).shares);
  });

  await createShare(await loadRuntime(services), 'e1');

  expect(storedShares).toMatchObject([{ status: 'pending' }]);
});

test('sends nothing while the secret cannot be stored', async () => {
  const services = createUnsharedServices();
  services.storage.remainingWriteCount = 0;

  expect(await createShare(await loadRuntime(services), 'e1')).toBe('write-failed');
  expect(services.voting.requestNames).toEqual([]);
});

test('creates nothing offline', async () => {
  const services = createUnsharedServices();
  services.connectivity.setOnline(false);
  const runtime = await loadRuntime(services);

  expect(await createShare(runtime, 'e1')).toBe('offline');
  expect(getShares(runtime)).toEqual([]);
});

test.each([
  [0, 'no-participants'],
  [100, 'ok'],
  [101, 'too-many-participants'],
])('with %i participants has the outcome "%s"', async (participantCount, expectedOutcome) => {
  const sample = generateEvaluation({ participantCount, categoryCount: 3 });
  const runtime = await loadRuntime(createUnsharedServices(buildRecords(sample)));

  expect(await createShare(runtime, sample.evaluation.id)).toBe(expectedOutcome);
});

test('creates one share for two concurrent calls', async () => {
  const services = createUnsharedServices();
  const runtime = await loadRuntime(services);

  await Promise.all([createShare(runtime, 'e1'), createShare(runtime, 'e1')]);

  expect(services.voting.shares.size).toBe(1);
  expect(getShares(runtime)).toMatchObject([{ status: 'active' }]);
});

test('does not activate a share whose response arrives after Delete all data', async () => {
  const services = createUnsharedServices();
  const runtime = await loadRuntime(services);
  runBeforeResponse(services.voting, 'createShare', () => deleteAllData(runtime));

  await createShare(runtime, 'e1');

  expect(getShares(await restartRuntime(runtime))).toMatchObject([{ status: 'deleting' }]);
  expect(services.voting.shares.size).toBe(0);
});

test('uses a new secret while the previous link is queued for deletion', async () => {
  const services = createSharedServices();
  const runtime = await loadRuntime(services);
  services.connectivity.setOnline(false);
  await deleteSharedCopy(runtime, 'e1', { shouldKeepVotes: false });
  services.connectivity.setOnline(true);

  await createShare(runtime, 'e1');

  expect(new Set(getShares(runtime).map((share) => share.shareSecret)).size).toBe(2);
});

test('discards the votes of an earlier link', async () => {
  const runtime = await loadRuntime(createUnsharedServices({ voteCaches: [buildVoteCache()] }));

  await createShare(runtime, 'e1');

  expect(await loadVoteCache(runtime, 'e1')).toBeUndefined();
});

test('keeps the votes of an earlier link when the request fails', async () => {
  const services = createUnsharedServices({ voteCaches: [buildVoteCache()] });
  services.voting.failureReason = 'unreachable';
  const runtime = await loadRuntime(services);

  await createShare(runtime, 'e1');

  expect(await loadVoteCache(await restartRuntime(runtime), 'e1')).toEqual(buildVoteCache());
});
