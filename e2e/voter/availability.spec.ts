import { MAX_VOTE_COUNT } from '@rankshape/core';
import { callFunction, getVoterUrl, readShare, readVotes, submitVote } from '@rankshape/dev/emulators/client';
import { VOTER_ORIGIN } from '@rankshape/dev/emulators/settings';
import * as voter from '../support/voterPage';
import { expect, test } from './fixtures';
import { reachVoteLimit } from './testShares';

test('a vote on a closed share shows "Voting is closed" and is not counted', async ({ page, share }) => {
  await submitVote(share.linkId);
  await voter.fillBallot(page, share.voterUrl, { ratings: { Alpha: { Taste: 9 } } });
  await callFunction('closeShare', share);

  await voter.getButton(page, 'Submit').click();

  await expect(voter.getPageHeading(page)).toHaveText('Voting is closed');
  expect(await readShare(share.shareId)).toMatchObject({ voteCount: 1 });
  expect(await readVotes(share.shareId)).toHaveLength(1);
});

test('shows "Voting is closed" when the share is deleted mid-ballot', async ({ page, share }) => {
  await voter.fillBallot(page, share.voterUrl);
  await callFunction('deleteShare', share);

  await voter.getButton(page, 'Submit').click();

  await expect(voter.getPageHeading(page)).toHaveText('Voting is closed');
});

test('renders closed, deleted and unknown links identically', async ({ page, share }) => {
  async function readClosedPage(url) {
    await page.goto(url);
    await expect(voter.getPageHeading(page)).toHaveText('Voting is closed');
    return page.content();
  }
  const unknownLinkHtml = await readClosedPage(getVoterUrl('a'.repeat(22)));

  await callFunction('closeShare', share);
  expect(await readClosedPage(share.voterUrl)).toBe(unknownLinkHtml);
  await callFunction('deleteShare', share);
  expect(await readClosedPage(share.voterUrl)).toBe(unknownLinkHtml);
});

test('keeps a rejected draft for when voting reopens', async ({ page, share }) => {
  await voter.fillBallot(page, share.voterUrl, { ratings: { Alpha: { Taste: 9 } } });
  await callFunction('closeShare', share);
  await voter.getButton(page, 'Submit').click();
  await expect(voter.getPageHeading(page)).toHaveText('Voting is closed');

  await callFunction('reopenShare', share);
  await page.reload();
  await voter.submitBallot(page);

  expect(await readVotes(share.shareId)).toMatchObject([{ values: { p1: { c1: 9 } } }]);
});

test('tells a new voter about the vote limit before they rate', async ({ page, share }) => {
  await reachVoteLimit(share);

  await page.goto(share.voterUrl);

  await expect(voter.getPageHeading(page)).toHaveText('Vote limit reached');
});

test('reports a vote limit that is reached mid-ballot', async ({ page, share }) => {
  await voter.fillBallot(page, share.voterUrl);
  await reachVoteLimit(share);

  await voter.getButton(page, 'Submit').click();

  await expect(voter.getPageHeading(page)).toHaveText('Vote limit reached');
});

test('lets a returning voter replace their vote at the limit', async ({ page, context, share }) => {
  await voter.castVote(page, share.voterUrl);
  await reachVoteLimit(share, 1);

  await voter.castVote(await context.newPage(), share.voterUrl, { nickname: 'Early bird' });

  const nicknames = (await readVotes(share.shareId)).map((vote) => vote.nickname);
  expect(nicknames).toHaveLength(MAX_VOTE_COUNT);
  expect(nicknames).toContain('Early bird');
});

test('lets a voter whose response was lost resubmit at the limit', async ({ page, share }) => {
  await voter.fillBallot(page, share.voterUrl);
  await page.route(voter.SUBMIT_URL_PATTERN, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await voter.getButton(page, 'Submit').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await reachVoteLimit(share, 1);

  await page.reload();

  await expect(page.getByText('A vote from Night owl may not have arrived')).toBeVisible();
  await voter.submitBallot(page);
});

test('loads the ballot with Try again after a load error', async ({ page, share }) => {
  await voter.openWithLoadError(page, share.voterUrl);

  await voter.getButton(page, 'Try again').click();

  await expect(voter.getPageHeading(page)).toHaveText('Lunch spots');
});

test('asks for a link at the site root', async ({ page }) => {
  await page.goto(VOTER_ORIGIN);

  await expect(voter.getPageHeading(page)).toHaveText('Open your link to vote');
});
