import type { Route } from '@playwright/test';
import { REQUEST_TIMEOUT_MS } from '@rankshape/core';
import { readVotes } from '@rankshape/dev/emulators/client';
import * as voter from '../support/voterPage';
import { expect, test } from './fixtures';

const UNREACHABLE_MESSAGE = 'Couldn’t reach the voting service, try again.';
const EXPECTED_VOTES = [{ values: { p1: { c1: 9 } } }];

test.beforeEach(async ({ page, share }) => {
  await page.clock.install();
  await voter.fillBallot(page, share.voterUrl, { ratings: { Alpha: { Taste: 9 } } });
});

async function submitThroughRoute(page, handleRoute: (route: Route) => unknown) {
  await page.route(voter.SUBMIT_URL_PATTERN, handleRoute);
  await voter.getButton(page, 'Submit').click();
}

test('submits on a retry after being offline', async ({ page, context, share }) => {
  await context.setOffline(true);
  await voter.getButton(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('You’re offline');

  await context.setOffline(false);
  await voter.submitBallot(page, 'Try again');

  expect(await readVotes(share.shareId)).toMatchObject(EXPECTED_VOTES);
});

test('counts a vote once when it is stored, times out and is retried', async ({ page, share }) => {
  await submitThroughRoute(page, (route) => route.fetch());
  await expect.poll(() => readVotes(share.shareId)).toHaveLength(1);
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expect(page.getByRole('alert')).toContainText(UNREACHABLE_MESSAGE);

  await page.route(voter.SUBMIT_URL_PATTERN, (route) => route.continue());
  await voter.submitBallot(page, 'Try again');

  expect(await readVotes(share.shareId)).toMatchObject(EXPECTED_VOTES);
});

test('ignores a second press while the request is pending', async ({ page }) => {
  const pendingRoutes: Route[] = [];
  await submitThroughRoute(page, (route) => pendingRoutes.push(route));

  await voter.getButton(page, 'Submitting…').press('Enter');
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await pendingRoutes[0].continue();

  await expect(voter.getPageHeading(page)).toHaveText('Your vote is in');
  expect(pendingRoutes).toHaveLength(1);
});

test('reports an error without a reason as a server error', async ({ page }) => {
  await submitThroughRoute(page, (route) =>
    route.fulfill({ status: 500, json: { error: { status: 'INTERNAL' } } }),
  );

  await expect(page.getByRole('alert')).toContainText('Something went wrong on our side');
});

for (const status of [200, 404]) {
  test(`reports a proxy’s HTML page with status ${status} as unreachable`, async ({ page }) => {
    await submitThroughRoute(page, (route) =>
      route.fulfill({ status, contentType: 'text/html', body: '<h1>Sign in</h1>' }),
    );

    await expect(page.getByRole('alert')).toContainText(UNREACHABLE_MESSAGE);
  });
}

test('keeps the draft after a failed submission and a reload', async ({ page }) => {
  await submitThroughRoute(page, (route) => route.abort());
  await expect(page.getByRole('alert')).toBeVisible();

  await page.reload();

  await expect(voter.getRankingRows(page)).toHaveText([/Alpha.*90\.0/, /BetaSkipped/]);
});
