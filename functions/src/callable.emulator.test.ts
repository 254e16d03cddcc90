import {
  buildRandomValues,
  buildSharedPayload,
  buildSizedPayload,
} from '@rankshape/dev/emulators/ballotFactories';
import {
  callFunction,
  createShare,
  generateToken,
  readShare,
  readVotes,
  submitVote,
} from '@rankshape/dev/emulators/client';
import { buildCategories } from '@rankshape/dev/testing/factories';

let share;

beforeAll(async () => {
  share = await createShare();
});

async function expectInvalidField(call, fieldPath) {
  await expect(call).rejects.toMatchObject({
    reason: 'invalid-request',
    message: expect.stringMatching(`^${fieldPath}: `),
  });
}

describe.each(['createShare', 'updateShare'])('%s', (functionName) => {
  const participant = { id: 'p1', name: 'Alpha' };

  test.each([
    ['a blank title', { title: '  ' }, 'title'],
    ['a title of 81 characters', { title: 'x'.repeat(81) }, 'title'],
    ['2 categories', buildSizedPayload(1, 2), 'categories'],
    ['13 categories', buildSizedPayload(1, 13), 'categories'],
    ['a weight of 6', { categories: buildCategories([1, 6, 1]) }, 'categories.1.weight'],
    ['no participants', { participants: [] }, 'participants'],
    ['101 participants', buildSizedPayload(101, 3), 'participants'],
    ['a duplicate participant id', { participants: [participant, participant] }, 'participants'],
    ['an id with a slash', { participants: [{ id: 'a/b', name: 'Alpha' }] }, 'participants.0.id'],
    [
      'a name of 61 characters',
      { participants: [{ id: 'p1', name: 'x'.repeat(61) }] },
      'participants.0.name',
    ],
  ])('rejects %s', async (_, overrides, fieldPath) => {
    const call = callFunction(functionName, { ...share, sharedPayload: buildSharedPayload(overrides) });

    await expectInvalidField(call, `sharedPayload.${fieldPath}`);
    expect(await readShare(share.shareId)).toMatchObject(buildSharedPayload());
  });
});

test.each([
  ['a rating above 10', { values: { p1: { c1: 10.5 } } }, 'values.p1.c1'],
  ['a negative rating', { values: { p1: { c1: -0.5 } } }, 'values.p1.c1'],
  ['an off-step rating', { values: { p1: { c1: 7.25 } } }, 'values.p1.c1'],
  ['a rating that is a string', { values: { p1: { c1: '7' } } }, 'values.p1.c1'],
  ['values that are an array', { values: [] }, 'values'],
  ['101 participants', { values: buildRandomValues(buildSizedPayload(101, 3)) }, 'values'],
  ['13 ratings for a participant', { values: buildRandomValues(buildSizedPayload(1, 13)) }, 'values'],
  ['a missing nickname', { nickname: undefined }, 'nickname'],
  ['a nickname of zero-width characters', { nickname: '\u200B' }, 'nickname'],
  ['a nickname of 31 characters', { nickname: 'x'.repeat(31) }, 'nickname'],
  ['a short voterToken', { voterToken: 'abc' }, 'voterToken'],
  ['a malformed linkId', { linkId: 'a/b' }, 'linkId'],
  ['a request of 300 KB', { padding: 'x'.repeat(300_000) }, 'data'],
])('submitVote rejects %s', async (_, overrides, fieldPath) => {
  await expectInvalidField(submitVote(share.linkId, overrides), fieldPath);

  expect(await readVotes(share.shareId)).toEqual([]);
});

test.each(['closeShare', 'reopenShare', 'deleteShare'])(
  '%s rejects a shareId that is a path',
  async (functionName) => {
    await expectInvalidField(
      callFunction(functionName, { ...share, shareId: `${share.shareId}/votes/v1` }),
      'shareId',
    );
  },
);

test('createShare rejects a short secret', async () => {
  const request = { shareSecret: 'secret', sharedPayload: buildSharedPayload() };

  await expectInvalidField(callFunction('createShare', request), 'shareSecret');
});

test('createShare rejects null data', async () => {
  await expectInvalidField(callFunction('createShare', null), 'data');
});

test('deleteAll rejects 101 secrets', async () => {
  const shareSecrets = [share.shareSecret, ...Array.from({ length: 100 }, generateToken)];

  await expectInvalidField(callFunction('deleteAll', { shareSecrets }), 'shareSecrets');
  expect(await readShare(share.shareId)).toBeDefined();
});
