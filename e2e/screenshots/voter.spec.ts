import { expect, test, type Page } from '@playwright/test';
import { REQUEST_TIMEOUT_MS } from '@rankshape/core';
import { buildSharedPayload } from '@rankshape/dev/emulators/ballotFactories';
import { createShare, getVoterUrl } from '@rankshape/dev/emulators/client';
import { VOTER_ORIGIN } from '@rankshape/dev/emulators/settings';
import * as voter from '../support/voterPage';
import { buildLargestPayload } from '../voter/testShares';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];

const FLAT_WEIGHTS = { Affordability: 5, Location: 5, Space: 4, Condition: 3, Quiet: 3, Daylight: 2 };
const FLAT_RATINGS = {
  'Canal Street loft': [8.5, 10, 9, 9.5, 8, 9.5],
  'Maple Court': [9, 6.5, null, 7.5, 9.5, 7],
  'Old Bakery': [7, 8.5, 9, 8, 7.5, 9],
  'Harbour View': [4, 9.5, 5, 9, 5.5, 10],
  'Garden flat': [8, 5, 7, 5.5, 9.5, 4],
  'Station Road': [8, 7, 4.5, 5, 2.5, 5],
  'Elm Terrace': [],
};

function buildNamedPayload(title: string, weights: Record<string, number>, participantNames: string[]) {
  return buildSharedPayload({
    title,
    categories: Object.entries(weights).map(([name, weight], index) => ({ id: `c${index}`, name, weight })),
    participants: participantNames.map((name, index) => ({ id: `p${index}`, name })),
  });
}

async function rateInOrder(page: Page, values: (number | null)[]) {
  for (const [index, value] of values.entries()) {
    if (value === null) await page.getByRole('checkbox').nth(index).check();
    else await page.getByRole('slider').nth(index).fill(String(value));
  }
}

/** Captures the current state at every viewport size in both color schemes. */
async function captureState(page: Page, state: string, scrollTop = 0) {
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    await page.mouse.move(0, 0);
    await page.evaluate((top) => window.scrollTo(0, top), scrollTop);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const path = `screenshots/${colorScheme}-${width}x${height}/voter-${state}.png`;
      await page.screenshot({ path, animations: 'disabled' });
    }
  }
}

test.slow();

test('voter: a complete vote and a return visit', async ({ page }) => {
  const share = await createShare(
    buildNamedPayload('Our next flat', FLAT_WEIGHTS, Object.keys(FLAT_RATINGS)),
  );
  await page.goto(share.voterUrl);
  await voter.getButton(page, 'Start rating').click();
  await captureState(page, 'start-invalid');
  await voter.getNicknameField(page).fill('Night owl');
  await captureState(page, 'start');
  await voter.getButton(page, 'Start rating').click();
  await captureState(page, 'rating-empty');
  for (const [name, values] of Object.entries(FLAT_RATINGS).slice(0, -1)) {
    if (name === 'Maple Court') {
      await rateInOrder(page, values.slice(0, 4));
      await captureState(page, 'rating');
    }
    await rateInOrder(page, values);
    await voter.getButton(page, 'Next').click();
  }
  await voter.openReview(page);
  await captureState(page, 'review-incomplete');
  await voter.getButton(page, 'Skip the rest').click();
  await captureState(page, 'review');
  await voter.submitBallot(page);
  await captureState(page, 'receipt');
  await voter.revisitLink(page);
  await captureState(page, 'start-returning');
  await voter.getNicknameField(page).fill('Early bird');
  await voter.openReview(page);
  await captureState(page, 'review-replacing');
});

const EDGE_CASE_PAYLOADS = {
  longest: buildLargestPayload(),
  rtl: buildNamedPayload('أفضل مقهى في المدينة!', { 'جودة القهوة': 3, السعر: 2, 'שירות (1)': 1 }, [
    'مقهى النخيل ☕',
    'קפה הנמל 2',
  ]),
};

for (const [variant, payload] of Object.entries(EDGE_CASE_PAYLOADS)) {
  test(`voter: ${variant} text`, async ({ page }) => {
    await page.goto((await createShare(payload)).voterUrl);
    await voter.getNicknameField(page).fill(payload.title.slice(0, 30));
    await captureState(page, `start-${variant}`);
    await voter.getButton(page, 'Start rating').click();
    await rateInOrder(
      page,
      payload.categories.map((_, index) => 10 - (index % 4) * 1.5),
    );
    await captureState(page, `rating-${variant}`, 60);
    await voter.openReview(page);
    await captureState(page, `review-${variant}`);
    await voter.getButton(page, 'Skip the rest').click();
    await voter.submitBallot(page);
    await captureState(page, `receipt-${variant}`);
  });
}

test('voter: submission states', async ({ page, context }) => {
  const ratings = { Alpha: { Taste: 9, Value: 8, Service: 7 }, Beta: { Taste: 6, Value: 7 } };
  await page.clock.install({ time: 0 });
  await voter.fillBallot(page, (await createShare()).voterUrl, { ratings });
  await context.setOffline(true);
  await voter.getButton(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('offline');
  await captureState(page, 'offline');
  await context.setOffline(false);

  // A paused clock keeps the request pending for the whole capture.
  await page.clock.pauseAt('1970-01-02');
  await page.route(voter.SUBMIT_URL_PATTERN, () => {});
  await voter.getButton(page, 'Try again').click();
  await captureState(page, 'submitting');
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await page.clock.resume();
  await expect(page.getByRole('alert')).toContainText('Couldn’t reach');
  await captureState(page, 'timeout');

  await page.route(voter.SUBMIT_URL_PATTERN, (route) => route.fulfill({ status: 500, json: { error: {} } }));
  await voter.getButton(page, 'Try again').click();
  await expect(page.getByRole('alert')).toContainText('went wrong');
  await captureState(page, 'server-error');
  await page.reload();
  await captureState(page, 'review-unconfirmed');

  const json = { error: { details: { reason: 'vote-limit-reached' } } };
  await page.route(voter.SUBMIT_URL_PATTERN, (route) => route.fulfill({ status: 429, json }));
  await voter.getButton(page, 'Submit').click();
  await expect(voter.getPageHeading(page)).toHaveText('Vote limit reached');
  await captureState(page, 'limit-reached');
});

test('voter: 200% text size', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await voter.startRating(page, (await createShare()).voterUrl);
  await rateInOrder(page, [10, 8, null]);
  await captureState(page, 'rating-large-text');
  await voter.openReview(page);
  await captureState(page, 'review-large-text');
});

test('voter: blocked storage', async ({ page }) => {
  await voter.blockStorage(page);
  await voter.fillBallot(page, (await createShare()).voterUrl);
  await captureState(page, 'review-storage-blocked');
  await voter.submitBallot(page);
  await captureState(page, 'receipt-storage-blocked');
});

test('voter: status pages', async ({ page }) => {
  await page.goto(getVoterUrl('unknown'));
  await expect(voter.getPageHeading(page)).toHaveText('Voting is closed');
  await captureState(page, 'closed');
  await voter.openWithLoadError(page, getVoterUrl('unknown'));
  await captureState(page, 'load-error');
  await page.goto(VOTER_ORIGIN);
  await captureState(page, 'no-link');
});
