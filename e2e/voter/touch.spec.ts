import type { Page } from '@playwright/test';
import { buildSizedPayload } from '@rankshape/dev/emulators/ballotFactories';
import { createShare, readVotes } from '@rankshape/dev/emulators/client';
import * as voter from '../support/voterPage';
import { expect, test } from './fixtures';

/** The distance from each end of a slider to the center of the thumb at 0 and at 10. */
const TRACK_INSET = 30;

test.use({ hasTouch: true, isMobile: true });

async function getRatingPoint(page: Page, categoryName: string, rating: number) {
  const box = (await voter.getSlider(page, categoryName).boundingBox())!;
  return {
    x: box.x + TRACK_INSET + ((box.width - 2 * TRACK_INSET) * rating) / 10,
    y: box.y + box.height / 2,
  };
}

async function tapRating(page: Page, categoryName: string, rating: number) {
  const { x, y } = await getRatingPoint(page, categoryName, rating);
  await page.touchscreen.tap(x, y);
}

/** Moves a touch along `points` through the browser's input pipeline, and returns a function that ends it. */
async function moveTouch(page: Page, ...points) {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('stores a vote that is cast by touch', async ({ page, share }) => {
  await page.goto(share.voterUrl);
  await voter.getNicknameField(page).fill('Night owl');
  await voter.getButton(page, 'Start rating').tap();

  await tapRating(page, 'Taste', 10);
  await tapRating(page, 'Value', 6.5);
  await voter.getSkipCheckbox(page, 'Service').tap();
  await voter.getButton(page, 'Next').tap();
  await tapRating(page, 'Service', 3);
  await voter.getButton(page, 'Review').tap();
  await voter.getButton(page, 'Skip the rest').tap();
  await voter.getButton(page, 'Submit').tap();

  await expect(voter.getPageHeading(page)).toHaveText('Your vote is in');
  expect(await readVotes(share.shareId)).toMatchObject([
    { nickname: 'Night owl', values: { p1: { c1: 10, c2: 6.5 }, p2: { c3: 3 } } },
  ]);
});

test('rates 0 with one off-center tap on a resting thumb', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);
  const { x, y } = await getRatingPoint(page, 'Taste', 0);

  await page.touchscreen.tap(x + 10, y);

  await voter.expectSliderText(page, 'Taste', '0 out of 10');
});

test('updates the score and the chart before the touch ends', async ({ page, share }) => {
  await voter.startRating(page, share.voterUrl);

  await moveTouch(page, await getRatingPoint(page, 'Taste', 0), await getRatingPoint(page, 'Taste', 8));

  await expect(page.getByRole('status')).toHaveText('Score 80.0 Tier A');
  await expect(page.getByRole('img', { name: 'Radar chart. Taste: 8,' })).toBeVisible();
});

const SCROLL_OFFSETS_Y = [-1, -20, -80, -160];

for (const { description, startRating, offsetsX } of [
  { description: 'vertical scroll from the thumb', startRating: 0, offsetsX: [0, 0, 0, 0] },
  { description: 'vertical scroll from the track', startRating: 6, offsetsX: [0, 0, 0, 0] },
  { description: 'diagonal scroll', startRating: 0, offsetsX: [1, 14, 55, 110] },
  { description: 'scroll that begins with a sideways movement', startRating: 6, offsetsX: [10, 10, 10, 10] },
]) {
  test(`does not rate during a ${description}`, async ({ page }) => {
    const share = await createShare(buildSizedPayload(1, 12));
    await voter.startRating(page, share.voterUrl);
    const start = await getRatingPoint(page, 'Category 4', startRating);
    const points = SCROLL_OFFSETS_Y.map((offsetY, index) => ({
      x: start.x + offsetsX[index],
      y: start.y + offsetY,
    }));

    const endTouch = await moveTouch(page, start, ...points);
    await endTouch();

    await expect.poll(() => page.evaluate(() => window.scrollY)).toBeGreaterThan(100);
    await expect(page.getByText('12 left to rate')).toBeAttached();
  });
}
