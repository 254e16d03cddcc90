import { MAX_VOTE_COUNT } from '@rankshape/core';
import { buildRandomValues, buildSizedPayload } from '@rankshape/dev/emulators/ballotFactories';
import {
  callFunction,
  createShare,
  generateToken,
  getOutcome,
  readShare,
  readVotes,
  submitVote,
} from '@rankshape/dev/emulators/client';
import { VOTER_ORIGIN } from '@rankshape/dev/emulators/settings';

test('stores the trimmed nickname and the values', async () => {
  const { shareId, linkId } = await createShare();
  const values = { p1: { c1: 0, c2: 7.5, c3: null }, p2: { c1: 10 } };

  await submitVote(linkId, { nickname: ' Ana ', values });

  expect(await readVotes(shareId)).toEqual([
    { id: expect.any(String), nickname: 'Ana', values, revision: 1, submittedAt: expect.any(String) },
  ]);
});

test('answers a vote through the Hosting rewrite with an empty result', async () => {
  const { linkId } = await createShare();

  const response = await fetch(`${VOTER_ORIGIN}/api/submitVote`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { linkId, voterToken: generateToken(), nickname: 'Ana', values: {} } }),
  });

  expect(await response.text()).toBe('{"result":null}');
});

test('stores a vote of 100 × 12 ratings', async () => {
  const sharedPayload = buildSizedPayload(100, 12);
  const { shareId, linkId } = await createShare(sharedPayload);
  const values = buildRandomValues(sharedPayload);

  await submitVote(linkId, { values });

  expect((await readVotes(shareId))[0].values).toEqual(values);
});

test('drops participants and categories that the share does not have', async () => {
  const { shareId, linkId } = await createShare();

  await submitVote(linkId, { values: { p1: { c1: 5, removed: 6 }, removed: { c1: 7 } } });

  expect((await readVotes(shareId))[0].values).toEqual({ p1: { c1: 5 } });
});

test('does not store the voter token', async () => {
  const { shareId, linkId } = await createShare();
  const voterToken = generateToken();

  await submitVote(linkId, { voterToken });

  expect(JSON.stringify(await readVotes(shareId))).not.toContain(voterToken);
});

test('does not replace a vote whose document id is sent as the token', async () => {
  const { shareId, linkId } = await createShare();
  await submitVote(linkId, { nickname: 'Ana' });
  const [originalVote] = await readVotes(shareId);

  await submitVote(linkId, { voterToken: originalVote.id, nickname: 'Owner' });

  expect(await readVotes(shareId)).toContainEqual(originalVote);
});

describe('a resubmission with the same token', () => {
  let share;

  beforeAll(async () => {
    share = await createShare();
    const voterToken = generateToken();
    await submitVote(share.linkId, { voterToken, values: { p1: { c1: 1 } } });
    await submitVote(share.linkId, { voterToken, values: { p2: { c2: 2 } } });
  });

  test('replaces the whole vote', async () => {
    expect((await readVotes(share.shareId)).map((vote) => vote.values)).toEqual([{ p2: { c2: 2 } }]);
  });

  test('increments voteRevision and not voteCount', async () => {
    expect(await readShare(share.shareId)).toMatchObject({ voteRevision: 2, voteCount: 1 });
  });
});

test.each(['closeShare', 'deleteShare'])('rejects a vote after %s', async (functionName) => {
  const share = await createShare();
  await submitVote(share.linkId);
  await callFunction(functionName, share);
  const expectedVotes = await readVotes(share.shareId);

  expect(await getOutcome(submitVote(share.linkId))).toBe('voting-closed');
  expect(await readVotes(share.shareId)).toEqual(expectedVotes);
});

test('reports an unknown link as closed', async () => {
  expect(await getOutcome(submitVote('A'.repeat(22)))).toBe('voting-closed');
});

test('stores exactly the acknowledged votes when they race closeShare', async () => {
  const share = await createShare();
  const sendVotes = () => Promise.all(Array.from({ length: 8 }, () => getOutcome(submitVote(share.linkId))));

  const [earlyOutcomes, , lateOutcomes] = await Promise.all([
    sendVotes(),
    callFunction('closeShare', share),
    sendVotes(),
  ]);

  const outcomes = [...earlyOutcomes, ...lateOutcomes].filter((outcome) => outcome !== 'voting-closed');
  expect(outcomes).toEqual((await readVotes(share.shareId)).map(() => 'ok'));
});

describe('a share that receives 10 votes more than the limit', () => {
  const firstVoterToken = generateToken();
  let share;
  let outcomes;

  beforeAll(async () => {
    share = await createShare();
    await submitVote(share.linkId, { voterToken: firstVoterToken });
    outcomes = await Promise.all(
      Array.from({ length: MAX_VOTE_COUNT + 9 }, () => getOutcome(submitVote(share.linkId))),
    );
  }, 120_000);

  test('stores exactly 200 votes', async () => {
    expect(await readVotes(share.shareId)).toHaveLength(200);
  });

  test('tells the other voters that the limit is reached', () => {
    expect(outcomes.filter((outcome) => outcome !== 'ok')).toEqual(Array(10).fill('vote-limit-reached'));
  });

  test('lets a returning voter replace their vote', async () => {
    await submitVote(share.linkId, { voterToken: firstVoterToken, nickname: 'Returning' });

    const nicknames = (await readVotes(share.shareId)).map((vote) => vote.nickname);
    expect(nicknames).toContain('Returning');
    expect(nicknames).toHaveLength(200);
  });

  test('marks its voter page as full', async () => {
    expect(await (await fetch(share.voterUrl)).text()).toContain('"isFull":true');
  });
});
