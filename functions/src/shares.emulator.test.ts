import { buildSharedPayload, buildSizedPayload } from '@rankshape/dev/emulators/ballotFactories';
import {
  callFunction,
  createShare,
  generateToken,
  getOutcome,
  readShare,
  readVotes,
  submitVote,
} from '@rankshape/dev/emulators/client';

const updatedPayload = buildSharedPayload({
  title: 'Dinner spots',
  participants: [{ id: 'p3', name: 'Gamma' }],
});

describe('createShare', () => {
  test('stores an open share with the payload and no votes', async () => {
    const { shareId, linkId } = await createShare();

    expect(await readShare(shareId)).toEqual({
      ...buildSharedPayload(),
      linkId,
      open: true,
      voteCount: 0,
      voteRevision: 0,
      ownerHash: expect.any(String),
      createdAt: expect.any(String),
    });
  });

  test('does not store the secret', async () => {
    const { shareId, shareSecret } = await createShare();

    expect(JSON.stringify(await readShare(shareId))).not.toContain(shareSecret);
  });

  test('stores no field from outside the schema', async () => {
    const participants = [{ id: 'p1', name: 'Alpha', note: 'unexpected' }];

    const { shareId } = await createShare(buildSharedPayload({ participants, role: 'unexpected' }));

    expect(JSON.stringify(await readShare(shareId))).not.toContain('unexpected');
  });

  test('accepts 100 participants and 12 categories', async () => {
    const sharedPayload = buildSizedPayload(100, 12);

    const { shareId } = await createShare(sharedPayload);

    expect(await readShare(shareId)).toMatchObject(sharedPayload);
  });

  test('returns the same share when repeated', async () => {
    const { shareId, linkId, shareSecret } = await createShare();

    const response = await callFunction('createShare', { shareSecret, sharedPayload: updatedPayload });

    expect(response).toEqual({ shareId, linkId });
  });

  test('returns the same share to concurrent requests with one secret', async () => {
    const request = { shareSecret: generateToken(), sharedPayload: buildSharedPayload() };

    const [first, second] = await Promise.all([
      callFunction('createShare', request),
      callFunction('createShare', request),
    ]);

    expect(second).toEqual(first);
  });
});

describe.each(['updateShare', 'createShare'])('%s on an existing share', (functionName) => {
  const sendUpdate = (share) => callFunction(functionName, { ...share, sharedPayload: updatedPayload });

  test('replaces the payload', async () => {
    const share = await createShare();

    await sendUpdate(share);

    expect(await readShare(share.shareId)).toMatchObject(updatedPayload);
  });

  test('keeps the votes', async () => {
    const share = await createShare();
    await submitVote(share.linkId, { values: { p1: { c1: 7 } } });

    await sendUpdate(share);

    expect(await readVotes(share.shareId)).toMatchObject([{ values: { p1: { c1: 7 } } }]);
    expect(await readShare(share.shareId)).toMatchObject({ voteCount: 1, voteRevision: 1 });
  });

  test('does not reopen voting', async () => {
    const share = await createShare();
    await callFunction('closeShare', share);

    await sendUpdate(share);

    expect((await readShare(share.shareId)).open).toBe(false);
  });
});

test('reopenShare lets a closed share accept votes', async () => {
  const share = await createShare();
  await callFunction('closeShare', share);

  await callFunction('reopenShare', share);

  expect(await getOutcome(submitVote(share.linkId))).toBe('ok');
});

test.each([
  { functionName: 'updateShare', isOpen: true },
  { functionName: 'closeShare', isOpen: true },
  { functionName: 'reopenShare', isOpen: false },
  { functionName: 'deleteShare', isOpen: true },
])('$functionName rejects a wrong secret and changes nothing', async ({ functionName, isOpen }) => {
  const share = await createShare();
  if (!isOpen) await callFunction('closeShare', share);
  const expectedDocument = await readShare(share.shareId);
  const request = { shareId: share.shareId, shareSecret: generateToken(), sharedPayload: updatedPayload };

  expect(await getOutcome(callFunction(functionName, request))).toBe('invalid-secret');
  expect(await readShare(share.shareId)).toEqual(expectedDocument);
});

test('the stored ownerHash is not accepted as the secret', async () => {
  const { shareId } = await createShare();
  const { ownerHash } = await readShare(shareId);

  const outcome = await getOutcome(callFunction('closeShare', { shareId, shareSecret: ownerHash }));

  expect(outcome).toBe('invalid-secret');
});

test.each(['updateShare', 'closeShare', 'reopenShare'])(
  '%s reports a deleted share as not found',
  async (functionName) => {
    const share = await createShare();
    await callFunction('deleteShare', share);

    const outcome = await getOutcome(callFunction(functionName, { ...share, sharedPayload: updatedPayload }));

    expect(outcome).toBe('share-not-found');
  },
);
