import { readVotes } from '@rankshape/dev/emulators/client';
import * as voter from '../support/voterPage';
import { expect, test } from './fixtures';

test('introduces the evaluation with its title and size', async ({ page, share }) => {
  await page.goto(share.voterUrl);

  await expect(voter.getPageHeading(page)).toHaveText('Lunch spots');
  await expect(page.getByText('2 participants · 3 categories')).toBeVisible();
});

for (const { description, nickname, expectedError } of [
  { description: 'blank', nickname: '   ', expectedError: 'Enter a nickname to start.' },
  { description: '31-character', nickname: 'n'.repeat(31), expectedError: 'Use 30 characters or fewer.' },
]) {
  test(`rejects a ${description} nickname`, async ({ page, share }) => {
    await page.goto(share.voterUrl);

    await voter.getNicknameField(page).fill(nickname);
    await voter.getButton(page, 'Start rating').click();

    await expect(page.getByRole('alert')).toHaveText(expectedError);
    await expect(voter.getNicknameField(page)).toBeFocused();
  });
}

test('accepts a nickname of 30 emoji', async ({ page, share }) => {
  const nickname = '🦉'.repeat(30);

  await voter.castVote(page, share.voterUrl, { nickname });

  expect(await readVotes(share.shareId)).toMatchObject([{ nickname }]);
});

test('shows the weighted score and tier of the rated categories', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);

  await voter.rateCategories(page, { Taste: 10, Value: 6 });

  await expect(page.getByRole('status')).toHaveText('Score 70.0 Tier B');
});

test('disables Submit and says what is left while a slider is unanswered', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);
  await voter.rateCategories(page, { Taste: 0, Value: null });

  await voter.openReview(page);

  await expect(voter.getButton(page, 'Submit')).toBeDisabled();
  await expect(voter.getRankingRows(page)).toHaveText([/Alpha1 left/, /Beta3 left/]);
  await expect(page.getByText('4 left to rate or skip')).toBeVisible();
});

test('enables Submit once every participant is rated or skipped', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);

  await voter.getButton(page, 'Skip this one').click();
  await voter.rateCategories(page, { Taste: 5, Value: 5, Service: null });
  await voter.openReview(page);

  await expect(voter.getRankingRows(page)).toHaveText([/Beta2 of 3 rated/, /AlphaSkipped/]);
  await expect(voter.getButton(page, 'Submit')).toBeEnabled();
});

test('restores the ratings of a participant when its skip is undone', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);
  await voter.rateCategories(page, { Taste: 8 });
  await voter.getButton(page, 'Skip this one').click();

  await voter.getButton(page, 'Back').click();
  await voter.getButton(page, 'Undo skip').click();

  await voter.expectSliderText(page, 'Taste', '8 out of 10');
});

test('ranks the participants by the submitted scores on the receipt', async ({ page, share }) => {
  await voter.castVote(page, share.voterUrl, { ratings: { Alpha: { Taste: 4 }, Beta: { Taste: 9 } } });

  await expect(voter.getRankingRows(page)).toHaveText([/^1Beta.*90\.0 Tier S/, /^2Alpha.*40\.0 Tier D/]);
});

test('follows a mouse drag that leaves the slider', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);
  const box = (await voter.getSlider(page, 'Taste').boundingBox())!;

  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width + 5, box.y + 200);
  await page.mouse.up();

  await voter.expectSliderText(page, 'Taste', '10 out of 10');
});
