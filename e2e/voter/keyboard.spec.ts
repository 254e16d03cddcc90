import { buildSizedPayload } from '@rankshape/dev/emulators/ballotFactories';
import { createShare, readVotes } from '@rankshape/dev/emulators/client';
import * as voter from '../support/voterPage';
import { expect, test } from './fixtures';

const MAX_TAB_COUNT = 12;

async function pressTabUntilFocused(locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) break;
    await locator.page().keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

test('stores a vote that is cast with the keyboard alone', async ({ page, share }) => {
  await page.goto(share.voterUrl);

  await pressTabUntilFocused(voter.getNicknameField(page));
  await page.keyboard.type('Night owl\n');
  await pressTabUntilFocused(voter.getSlider(page, 'Taste'));
  await page.keyboard.press('End');
  await page.keyboard.press('ArrowLeft');
  for (const buttonName of ['Review', 'Skip the rest', 'Submit']) {
    await pressTabUntilFocused(voter.getButton(page, buttonName));
    await page.keyboard.press('Enter');
  }

  await expect(voter.getPageHeading(page)).toHaveText('Your vote is in');
  expect(await readVotes(share.shareId)).toMatchObject([{ values: { p1: { c1: 9.5 } } }]);
});

test('rates 0 with the Home key on an unrated slider', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);

  await voter.getSlider(page, 'Taste').press('Home');

  await voter.expectSliderText(page, 'Taste', '0 out of 10');
});

test('does not rate a slider that focus passes through', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);

  await pressTabUntilFocused(voter.getSlider(page, 'Value'));

  await voter.expectSliderText(page, 'Taste', 'Not rated');
});

test('moves focus to the heading of the next step', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);

  await voter.getButton(page, 'Next').press('Enter');

  await expect(page.getByRole('heading', { name: 'Beta' })).toBeFocused();
});

test('moves focus to Submit after the rest is skipped', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);
  await voter.openReview(page);

  await voter.getButton(page, 'Skip the rest').press('Enter');

  await expect(voter.getButton(page, 'Submit')).toBeFocused();
});

test('scrolls a focused slider clear of the pinned header', async ({ page }) => {
  await voter.startRating(page, (await createShare(buildSizedPayload(1, 12))).voterUrl);
  await page.evaluate(() => window.scrollTo(0, 200));

  await voter.getSlider(page, 'Category 1').focus();

  const chartBox = (await page.getByRole('img', { name: 'Radar chart' }).boundingBox())!;
  const sliderBox = (await voter.getSlider(page, 'Category 1').boundingBox())!;
  expect(sliderBox.y).toBeGreaterThan(chartBox.y + chartBox.height);
});
