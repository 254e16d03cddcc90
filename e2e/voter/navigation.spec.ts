import { readVotes } from '@rankshape/dev/emulators/client';
import * as voter from '../support/voterPage';
import { expect, test } from './fixtures';
import { updateShare } from './testShares';

test('goes back one step with each press of the browser’s Back button', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);
  await voter.getButton(page, 'Next').click();
  await voter.openReview(page);

  for (const expectedHeading of ['Beta', 'Alpha', 'Lunch spots']) {
    await page.goBack();
    await expect(voter.getPageHeading(page)).toHaveText(expectedHeading);
  }
});

test('adds no history entry for the page’s own Back button', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);
  await voter.getButton(page, 'Next').click();
  await voter.getButton(page, 'Back').click();
  await expect(voter.getPageHeading(page)).toHaveText('Alpha');

  await page.goBack();

  await expect(voter.getPageHeading(page)).toHaveText('Lunch spots');
});

test('returns to the same scroll position in a long review', async ({ page, share }) => {
  const participants = Array.from({ length: 40 }, (_, index) => ({ id: `p${index}`, name: `Team ${index}` }));
  await updateShare(share, { participants });
  await voter.startRating(page, share.voterUrl);
  await voter.openReview(page);
  await voter.openParticipant(page, 'Team 30');

  await voter.openReview(page);

  await expect(page.getByText('Team 30')).toBeInViewport();
});

test('keeps the rating step and its answers after a reload', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);
  await voter.getButton(page, 'Next').click();
  await voter.rateCategories(page, { Taste: 7.5, Value: null });

  await page.reload();

  await expect(voter.getPageHeading(page)).toHaveText('Beta');
  await voter.expectSliderText(page, 'Taste', '7.5 out of 10');
  await voter.expectSliderText(page, 'Value', 'Skipped');
  await voter.expectSliderText(page, 'Service', 'Not rated');
});

test('keeps the receipt after a reload', async ({ page, share }) => {
  await voter.castVote(page, share.voterUrl);

  await page.reload();

  await expect(voter.getPageHeading(page)).toHaveText('Your vote is in');
});

test('keeps the draft when the owner renames, removes and adds participants', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);
  await voter.rateCategories(page, { Taste: 8, Value: 8, Service: 8 });
  await voter.getButton(page, 'Next').click();

  await updateShare(share, {
    participants: [
      { id: 'p3', name: 'Gamma' },
      { id: 'p1', name: 'Alpha Prime' },
    ],
  });
  await page.reload();

  await expect(voter.getRankingRows(page)).toHaveText([/Alpha Prime.*80\.0/, /Gamma3 left/]);
});

test('submits a ballot that was opened before an update', async ({ page, share }) => {
  await voter.fillBallot(page, share.voterUrl, { ratings: { Alpha: { Taste: 8 }, Beta: { Taste: 2 } } });
  await updateShare(share, { participants: [{ id: 'p1', name: 'Alpha' }] });

  await voter.submitBallot(page);

  expect(await readVotes(share.shareId)).toMatchObject([{ values: { p1: { c1: 8 } } }]);
});
