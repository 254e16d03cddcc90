import { buildSharedPayload } from '@rankshape/dev/emulators/ballotFactories';
import {
  createShare,
  extractPageData,
  generateToken,
  readShare,
  readVotes,
  submitVote,
  submitVotes,
} from '@rankshape/dev/emulators/client';
import { setIntegerField } from '@rankshape/dev/emulators/firestoreRest';
import { FIRESTORE_PORT, FUNCTIONS_PORT } from '@rankshape/dev/emulators/settings';
import { forwardRequest, sendResponse, startTestServer } from '@rankshape/dev/emulators/testServer';
import { createEmulatorVotingService } from '@rankshape/dev/emulators/votingService';
import { VOTE_PAGE_SIZE } from './firebaseVotingService';

const service = createEmulatorVotingService();
const sharedPayload = buildSharedPayload();

let server;

afterEach(() => server?.close());

test('creates a share whose voter URL serves its ballot', async () => {
  const { linkId } = await service.createShare({ shareSecret: generateToken(), sharedPayload });

  const response = await fetch(service.getVoterUrl(linkId));

  expect(extractPageData(await response.text())).toMatchObject({ linkId, sharedPayload });
});

test('fetches the payload, the open flag and the revision of a share', async () => {
  const { shareId, linkId } = await createShare();
  await submitVote(linkId);

  expect(await service.fetchShare(shareId)).toEqual({ sharedPayload, open: true, voteRevision: 1 });
});

test('updates a share', async () => {
  const share = await createShare();

  await service.updateShare({ ...share, sharedPayload: buildSharedPayload({ title: 'Dinner spots' }) });

  expect((await readShare(share.shareId)).title).toBe('Dinner spots');
});

test('closes a share', async () => {
  const share = await createShare();

  await service.closeShare(share);

  expect((await service.fetchShare(share.shareId)).open).toBe(false);
});

test('reopens a share', async () => {
  const share = await createShare();
  await service.closeShare(share);

  await service.reopenShare(share);

  expect((await service.fetchShare(share.shareId)).open).toBe(true);
});

test('reports a deleted share as not found', async () => {
  const { shareId, shareSecret } = await createShare();

  await service.deleteAll({ shareSecrets: [shareSecret] });

  await expect(service.fetchShare(shareId)).rejects.toMatchObject({ reason: 'share-not-found' });
});

test('passes on the reason of a service error', async () => {
  const { shareId } = await createShare();

  const call = service.closeShare({ shareId, shareSecret: generateToken() });

  await expect(call).rejects.toMatchObject({ name: 'VotingError', reason: 'invalid-secret' });
});

describe('fetchVotes', () => {
  let share;

  beforeEach(async () => {
    share = await createShare();
  });

  /** Fetches every vote through a proxy that calls `beforeSecondPage` with the request for page 2. */
  async function fetchVotesThroughProxy(beforeSecondPage) {
    let requestCount = 0;
    server = await startTestServer(async (request, response) => {
      if (++requestCount === 2) await beforeSecondPage(request);
      if (request.destroyed) return;
      sendResponse(response, 200, 'application/json', await forwardRequest(request, FIRESTORE_PORT));
    });
    return createEmulatorVotingService({ firestorePort: server.port }).fetchVotes(share.shareId, 0);
  }

  test('returns the id, nickname, time and values of a vote', async () => {
    const values = { p1: { c1: 0, c2: 7.5, c3: null }, p2: {} };
    await submitVote(share.linkId, { nickname: 'Ana', values });
    const [{ id, submittedAt }] = await readVotes(share.shareId);

    expect(await service.fetchVotes(share.shareId, 0)).toEqual([
      { id, nickname: 'Ana', submittedAt, values },
    ]);
  });

  test('returns only the votes after afterRevision', async () => {
    await submitVote(share.linkId, { nickname: 'Ana' });
    await submitVote(share.linkId, { nickname: 'Ben' });

    expect(await service.fetchVotes(share.shareId, 1)).toMatchObject([{ nickname: 'Ben' }]);
  });

  test('returns every vote of a revision that spans several pages', async () => {
    await submitVotes(share.linkId, 2 * VOTE_PAGE_SIZE);
    const expectedIds = (await readVotes(share.shareId)).map((vote) => vote.id);
    // The Functions emulator commits each vote alone, whereas a deployed function batches them.
    for (const id of expectedIds) await setIntegerField(`shares/${share.shareId}/votes/${id}`, 'revision', 1);

    const votes = await service.fetchVotes(share.shareId, 0);

    expect(votes.map((vote) => vote.id)).toEqual(expectedIds);
  });

  test('returns only the later version of a vote that is replaced between two pages', async () => {
    const voterToken = generateToken();
    await submitVote(share.linkId, { voterToken, nickname: 'Earlier' });
    await submitVotes(share.linkId, VOTE_PAGE_SIZE, { nickname: 'Other' });

    const votes = await fetchVotesThroughProxy(() =>
      submitVote(share.linkId, { voterToken, nickname: 'Later' }),
    );

    expect(votes.filter((vote) => vote.nickname !== 'Other')).toMatchObject([{ nickname: 'Later' }]);
  });

  test('rejects when a later page fails', async () => {
    await submitVotes(share.linkId, VOTE_PAGE_SIZE + 1);

    const call = fetchVotesThroughProxy((request) => request.destroy());

    await expect(call).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

describe('after the response of a successful createShare is dropped', () => {
  let shareSecret;
  let droppedResult;

  beforeEach(async () => {
    shareSecret = generateToken();
    server = await startTestServer(async (request, response) => {
      droppedResult = JSON.parse(await forwardRequest(request, FUNCTIONS_PORT)).result;
      response.destroy();
    });
    const call = createEmulatorVotingService({ functionsPort: server.port }).createShare({
      shareSecret,
      sharedPayload,
    });
    await expect(call).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('a retry returns the same share', async () => {
    expect(await service.createShare({ shareSecret, sharedPayload })).toEqual(droppedResult);
  });

  test('deleteAll removes the share by its secret alone', async () => {
    await service.deleteAll({ shareSecrets: [shareSecret] });

    expect(await readShare(droppedResult.shareId)).toBeUndefined();
  });
});
