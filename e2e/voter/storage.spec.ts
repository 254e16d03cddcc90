import { readVotes } from '@rankshape/dev/emulators/client';
import * as voter from '../support/voterPage';
import { expect, test } from './fixtures';

test('prefills the vote of a returning voter', async ({ page, share }) => {
  await voter.castVote(page, share.voterUrl, { nickname: 'Night owl', ratings: { Alpha: { Taste: 9 } } });

  await voter.revisitLink(page);

  await expect(voter.getNicknameField(page)).toHaveValue('Night owl');
  await voter.getButton(page, 'Change my vote').click();
  await voter.expectSliderText(page, 'Taste', '9 out of 10');
});

test('replaces the vote on a later visit', async ({ page, context, share }) => {
  await voter.castVote(page, share.voterUrl, { ratings: { Alpha: { Taste: 9 } } });

  await voter.castVote(await context.newPage(), share.voterUrl, { ratings: { Alpha: { Taste: 2 } } });

  expect(await readVotes(share.shareId)).toMatchObject([{ values: { p1: { c1: 2 } } }]);
});

test('tells a second person in the same browser whose vote they replace', async ({ page, share }) => {
  await voter.castVote(page, share.voterUrl, { nickname: 'Night owl' });

  await voter.revisitLink(page);
  await expect(page.getByText('Night owl already voted in this browser')).toBeVisible();
  await voter.getNicknameField(page).fill('Early bird');
  await voter.openReview(page);

  await expect(page.getByText('Submitting replaces the vote from Night owl.')).toBeVisible();
});

test('stores one vote for two tabs that were open before the first submission', async ({
  page,
  context,
  share,
}) => {
  const secondTab = await context.newPage();
  await voter.fillBallot(page, share.voterUrl);
  await voter.fillBallot(secondTab, share.voterUrl);

  await voter.submitBallot(page);
  await voter.submitBallot(secondTab);

  expect(await readVotes(share.shareId)).toHaveLength(1);
});

test('shows a rating from one tab in the other', async ({ page, context, share }) => {
  const secondTab = await context.newPage();
  await voter.startRating(page, share.voterUrl);
  await voter.startRating(secondTab, share.voterUrl);

  await voter.rateCategories(page, { Taste: 4 });

  await voter.expectSliderText(secondTab, 'Taste', '4 out of 10');
});

test('starts a new draft when the stored one is not valid JSON', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);
  await page.evaluate((key) => localStorage.setItem(key, '{"nickname":'), `rankshape:draft:${share.linkId}`);

  await page.reload();

  await expect(voter.getNicknameField(page)).toBeEmpty();
});

test.describe('with storage blocked', () => {
  test.beforeEach(({ page }) => voter.blockStorage(page));

  test('warns that the ratings are not saved', async ({ page, share }) => {
    await voter.fillBallot(page, share.voterUrl);

    await expect(page.getByText('This browser isn’t saving your ratings')).toBeVisible();
  });

  test('replaces the vote while the page stays open', async ({ page, share }) => {
    await voter.castVote(page, share.voterUrl);

    await voter.getButton(page, 'Change my vote').click();
    await voter.submitBallot(page);

    expect(await readVotes(share.shareId)).toHaveLength(1);
  });

  test('stays on the start step while a nickname is typed after a reload', async ({ page, share }) => {
    await voter.startRating(page, share.voterUrl);
    await page.reload();

    await voter.getNicknameField(page).pressSequentially('Owl');

    await expect(voter.getNicknameField(page)).toHaveValue('Owl');
  });
});
