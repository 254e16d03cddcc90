import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { pressButton, selectTab } from '../support/appPage';

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFile(await download.path());
}

/** Reads the IHDR chunk, which follows the 8-byte signature. */
function getPngSize(png: Buffer) {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

test.describe('at a pixel ratio of 2.625', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('saves the card of an evaluation as a 1080 × 1350 PNG', async ({ page }) => {
    await page.goto('/?scenario=detail');
    await pressButton(page, 'Export card');

    const png = await downloadFile(page, 'Save card');

    expect(getPngSize(png)).toEqual({ width: 1080, height: 1350 });
  });
});

test('saves the same image on a small dark screen as on a large light one', async ({ page }) => {
  await page.goto('/?scenario=export');
  const lightPng = await downloadFile(page, 'Save card');
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });

  const darkPng = await downloadFile(page, 'Save card');

  expect(darkPng.equals(lightPng)).toBe(true);
});

test('saves a different image for each card of a 150-participant tier list', async ({ page }) => {
  test.slow();
  const images = new Set<string>();
  page.on('download', async (download) => images.add(await readFile(await download.path(), 'base64')));
  await page.goto('/?scenario=export-150');
  await selectTab(page, 'Tier list');
  const cardCount = Number((await page.getByText(/^1 of \d+$/).textContent()).split(' ').at(-1));

  await pressButton(page, 'Save all');

  await page.getByText(`${cardCount} cards saved to your photos`).waitFor();
  await expect.poll(() => images.size).toBe(cardCount);
});

test('explains a denied photo permission and offers Open Settings', async ({ page }) => {
  await page.goto('/?scenario=export-permission-denied');

  await pressButton(page, 'Save card');

  await expect(
    page.getByText('Rankshape needs permission to add this card to your photos.'),
  ).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeInViewport();
});

test('exports a CSV file in UTF-8 with a byte order mark', async ({ page }) => {
  await page.goto('/?scenario=export-emoji');

  const csv = await downloadFile(page, /^Export as CSV/);

  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csv.toString()).toContain('3,Chef’s spécialité 👩🏽‍🍳,71.7,B,7,8,6.5\r\n');
});
