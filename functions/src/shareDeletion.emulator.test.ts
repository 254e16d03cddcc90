import { MAX_SECRETS_PER_REQUEST } from '@rankshape/core';
import {
  callFunction,
  createShare,
  generateToken,
  getOutcome,
  readShare,
  readVotes,
  submitVote,
  submitVotes,
} from '@rankshape/dev/emulators/client';
import { MAX_VOTES_PER_COMMIT } from './documents';

async function expectDeleted({ shareId }) {
  expect(await readShare(shareId)).toBeUndefined();
  expect(await readVotes(shareId)).toEqual([]);
}

describe('deleteShare', () => {
  test('removes a share with more votes than one commit holds', async () => {
    const share = await createShare();
    await submitVotes(share.linkId, MAX_VOTES_PER_COMMIT + 1);

    await callFunction('deleteShare', share);

    await expectDeleted(share);
  });

  test('removes a closed share', async () => {
    const share = await createShare();
    await callFunction('closeShare', share);

    await callFunction('deleteShare', share);

    await expectDeleted(share);
  });

  test('succeeds for a missing share', async () => {
    const share = await createShare();
    await callFunction('deleteShare', share);

    expect(await getOutcome(callFunction('deleteShare', share))).toBe('ok');
  });

  test('leaves no orphan when votes race it', async () => {
    const share = await createShare();
    const sendVotes = () => Array.from({ length: 8 }, () => getOutcome(submitVote(share.linkId)));

    await Promise.all([...sendVotes(), callFunction('deleteShare', share), ...sendVotes()]);

    await expectDeleted(share);
  });
});

describe('deleteAll', () => {
  test('removes the share and the votes of each secret', async () => {
    const shares = [await createShare(), await createShare()];
    for (const share of shares) await submitVote(share.linkId);

    await callFunction('deleteAll', { shareSecrets: shares.map((share) => share.shareSecret) });

    for (const share of shares) await expectDeleted(share);
  });

  test('keeps a share when given wrong secrets', async () => {
    const { shareId } = await createShare();
    const expectedDocument = await readShare(shareId);

    await callFunction('deleteAll', { shareSecrets: [generateToken(), shareId, expectedDocument.ownerHash] });

    expect(await readShare(shareId)).toEqual(expectedDocument);
  });

  test('accepts 100 secrets of which only the last has a share', async () => {
    const share = await createShare();
    const unusedSecrets = Array.from({ length: MAX_SECRETS_PER_REQUEST - 1 }, generateToken);

    await callFunction('deleteAll', { shareSecrets: [...unusedSecrets, share.shareSecret] });

    await expectDeleted(share);
  });
});
