import { expect, test, type Page } from '@playwright/test';
import { readShare, readVotes, submitVotes } from '@rankshape/dev/emulators/client';
import { buildRecords, FLATS, WINES } from '@rankshape/dev/scenarios/sampleData';
import { fillField, pressButton, selectTab } from '../support/appPage';
import { createLink, openWithRecords } from '../support/ownerPage';

const SAMPLES = [FLATS, WINES];
const SHARED_COUNTS = { shareCount: 2, voteCount: 4 };
const EMPTY_COUNTS = { shareCount: 0, voteCount: 0 };

let shareIds: string[];

function readStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

/** Counts only this test's documents, since tests share the emulator. */
async function countServerDocuments() {
  const shares = await Promise.all(shareIds.map(readShare));
  const votes = await Promise.all(shareIds.map(readVotes));
  return { shareCount: shares.filter(Boolean).length, voteCount: votes.flat().length };
}

async function deleteAllData(page: Page) {
  await pressButton(page, /^Delete all data/);
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('All data on this phone is deleted.')).toBeVisible();
}

/** A phone has the app installed, so the test runner serves the app's own files to the offline browser. */
async function restartOffline(page: Page) {
  // Chromium treats a page served this way as public, so it needs permission to reach the emulators on loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${new URL(page.url()).origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}

test.beforeEach(async ({ page }) => {
  test.slow();
  await openWithRecords(page, buildRecords(...SAMPLES));
  for (const { evaluation } of SAMPLES) {
    await pressButton(page, new RegExp(`^${evaluation.title}`));
    await createLink(page);
    await pressButton(page, 'Back');
  }
  const storedShares = Object.entries(await readStorage(page))
    .filter(([key]) => key.startsWith('shares/'))
    .map(([, json]) => JSON.parse(json));
  for (const { linkId } of storedShares) await submitVotes(linkId, 2);
  shareIds = storedShares.map(({ shareId }) => shareId);
  expect(await countServerDocuments()).toEqual(SHARED_COUNTS);
  await selectTab(page, 'Settings');
});

test('Delete all data empties the phone and the server when online', async ({ page }) => {
  await deleteAllData(page);

  expect(await countServerDocuments()).toEqual(EMPTY_COUNTS);
  expect(Object.keys(await readStorage(page))).toEqual(['preferences/default']);
  await selectTab(page, 'Evaluations');
  await expect(page.getByText('No evaluations yet')).toBeVisible();
});

test('Delete all data, offline, deletes the server copies after a restart and a reconnection', async ({
  page,
  context,
}) => {
  const waitingBanner = page.getByText(/^2 deletions are waiting for a connection/);
  await context.setOffline(true);
  await deleteAllData(page);

  await restartOffline(page);
  await expect(page.getByText('No evaluations yet')).toBeVisible();
  await selectTab(page, 'Settings');
  await expect(waitingBanner).toBeVisible();
  expect(await countServerDocuments()).toEqual(SHARED_COUNTS);

  await context.setOffline(false);
  await expect(waitingBanner).toBeHidden();
  expect(await countServerDocuments()).toEqual(EMPTY_COUNTS);
  expect(Object.keys(await readStorage(page))).toEqual(['preferences/default']);
});

test('a backup file gives a new phone the evaluations and control of their links', async ({
  page,
  browser,
}) => {
  const download = page.waitForEvent('download');
  await pressButton(page, /^Save a backup/);
  await pressButton(page, 'Choose where to save');
  const backupPath = await (await download).path();

  const newPhonePage = await browser.newPage();
  await newPhonePage.goto(page.url());
  await selectTab(newPhonePage, 'Settings');
  const fileChooser = newPhonePage.waitForEvent('filechooser');
  await pressButton(newPhonePage, /^Restore from a backup/);
  await (await fileChooser).setFiles(backupPath);
  await pressButton(newPhonePage, 'Add to this phone');
  await pressButton(newPhonePage, 'Delete all shared copies, 2 shared copies online');
  await pressButton(newPhonePage, 'Delete, keep votes');

  await expect.poll(countServerDocuments).toEqual(EMPTY_COUNTS);
  await selectTab(newPhonePage, 'Evaluations');
  await expect(newPhonePage.getByRole('button', { name: /^Our next flat.*Canal Street loft/ })).toBeVisible();
  await newPhonePage.close();
});
