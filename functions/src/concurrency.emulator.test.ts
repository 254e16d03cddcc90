// The Functions emulator gives each worker one request at a time, so it never forms a batch, and it offers
// no control over the order of writes. These tests call the handlers in process, on the Firestore emulator.
import { deleteApp, getApp, initializeApp } from 'firebase-admin/app';
import { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { buildSharedPayload } from '@rankshape/dev/emulators/ballotFactories';
import {
  callFunction,
  createShare,
  generateToken,
  readShare,
  readVotes,
  submitVote,
} from '@rankshape/dev/emulators/client';
import { EMULATOR_HOST, FIRESTORE_PORT, PROJECT_ID } from '@rankshape/dev/emulators/settings';
import { deleteOwnedShare } from './shareDeletion';
import { enqueueVote } from './votes';

function enqueueTestVote(linkId, overrides = {}) {
  return enqueueVote({
    linkId,
    voterToken: generateToken(),
    nickname: 'Voter',
    values: {},
    ...overrides,
  }).then(
    () => 'ok',
    (error) => error.details.reason,
  );
}

function enqueueTestVotes(linkId, voteCount) {
  return Promise.all(Array.from({ length: voteCount }, () => enqueueTestVote(linkId)));
}

/** Delays the next call of `methodName` until `concurrentOperation` has completed. */
function runBeforeNextCall(prototype, methodName, concurrentOperation) {
  const originalMethod = prototype[methodName];
  jest.spyOn(prototype, methodName).mockImplementationOnce(async function (...parameters) {
    await concurrentOperation();
    return originalMethod.apply(this, parameters);
  });
}

let share;

beforeAll(() => {
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${FIRESTORE_PORT}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  initializeApp({ projectId: PROJECT_ID });
});

beforeEach(async () => {
  share = await createShare();
});

afterEach(() => jest.restoreAllMocks());
afterAll(() => deleteApp(getApp()));

test('commits the first vote alone and the next 100 in two batches', async () => {
  await enqueueTestVotes(share.linkId, 101);

  expect(await readShare(share.shareId)).toMatchObject({ voteCount: 101, voteRevision: 3 });
});

test('accepts the first 200 of 250 batched votes', async () => {
  const outcomes = await enqueueTestVotes(share.linkId, 250);

  expect(outcomes).toEqual([...Array(200).fill('ok'), ...Array(50).fill('vote-limit-reached')]);
  expect(await readVotes(share.shareId)).toHaveLength(200);
});

test('keeps only the later of two votes with one token in one batch', async () => {
  const voterToken = generateToken();

  await Promise.all([
    enqueueTestVote(share.linkId, { nickname: 'First batch' }),
    enqueueTestVote(share.linkId, { voterToken, nickname: 'Earlier' }),
    enqueueTestVote(share.linkId, { voterToken, nickname: 'Later' }),
  ]);

  const nicknames = (await readVotes(share.shareId)).map((vote) => vote.nickname);
  expect(nicknames.sort()).toEqual(['First batch', 'Later']);
  expect((await readShare(share.shareId)).voteCount).toBe(2);
});

test.each(['closeShare', 'deleteShare'])(
  'rejects a vote when %s runs just before its commit',
  async (functionName) => {
    runBeforeNextCall(WriteBatch.prototype, 'commit', () => callFunction(functionName, share));

    expect(await enqueueTestVote(share.linkId)).toBe('voting-closed');
    expect(await readVotes(share.shareId)).toEqual([]);
  },
);

test('rejects a vote when another instance stores the 200th just before its commit', async () => {
  await enqueueTestVotes(share.linkId, 199);
  runBeforeNextCall(WriteBatch.prototype, 'commit', () => submitVote(share.linkId));

  expect(await enqueueTestVote(share.linkId)).toBe('vote-limit-reached');
  expect(await readVotes(share.shareId)).toHaveLength(200);
});

test('filters a vote by the new payload when updateShare runs just before its commit', async () => {
  const sharedPayload = buildSharedPayload({ participants: [{ id: 'p2', name: 'Beta' }] });
  runBeforeNextCall(WriteBatch.prototype, 'commit', () =>
    callFunction('updateShare', { ...share, sharedPayload }),
  );

  await enqueueTestVote(share.linkId, { values: { p1: { c1: 1 }, p2: { c1: 2 } } });

  expect((await readVotes(share.shareId))[0].values).toEqual({ p2: { c1: 2 } });
});

test('leaves no orphan when a share is reopened and voted on during its deletion', async () => {
  runBeforeNextCall(DocumentReference.prototype, 'delete', async () => {
    await callFunction('reopenShare', share);
    await submitVote(share.linkId);
  });

  await deleteOwnedShare(share);

  expect(await readShare(share.shareId)).toBeUndefined();
  expect(await readVotes(share.shareId)).toEqual([]);
});

test('completes a deletion when another request deletes the share first', async () => {
  runBeforeNextCall(DocumentReference.prototype, 'update', () => callFunction('deleteShare', share));

  await expect(deleteOwnedShare(share)).resolves.toBeUndefined();
});

test('completes an interrupted deletion when it is repeated', async () => {
  await submitVote(share.linkId);
  jest.spyOn(WriteBatch.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Interrupted');
  });
  await expect(deleteOwnedShare(share)).rejects.toThrow('Interrupted');

  await deleteOwnedShare(share);

  expect(await readVotes(share.shareId)).toEqual([]);
  expect(await readShare(share.shareId)).toBeUndefined();
});
