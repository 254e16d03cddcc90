import { test, type Page } from '@playwright/test';
import { pressButton, selectTab } from '../support/appPage';
import { defineScreenshot } from '../support/screenshots';

const selectTierList = (page: Page) => selectTab(page, 'Tier list');
const selectGroup = (page: Page) => page.getByRole('radio', { name: 'Group' }).click();

async function saveCard(page: Page, expectedText: string) {
  await pressButton(page, /^Save (card|all)$/);
  await page.getByText(expectedText).waitFor();
}

defineScreenshot('export-top-five', 'export-group');
defineScreenshot('export-tier-list', 'export', selectTierList);
defineScreenshot('export-group-no-votes', 'export-group-no-votes', selectGroup);
defineScreenshot('export-one-rated', 'export-one-rated');
defineScreenshot('export-none-rated', 'export-none-rated');
defineScreenshot('export-longest-group', 'export-longest', selectGroup);
defineScreenshot('export-1000', 'export-1000', selectTierList);
defineScreenshot('export-saved', 'export', (page) => saveCard(page, 'Card saved'));
defineScreenshot('export-permission-denied', 'export-permission-denied', (page) =>
  saveCard(page, 'needs permission'),
);
defineScreenshot('export-save-failure', 'export-save-failure', (page) => saveCard(page, 'Couldn’t save'));
defineScreenshot('export-saving', 'export-save-pending', async (page) => {
  await selectTierList(page);
  await pressButton(page, 'Save all');
});

for (const scenario of [
  'export',
  'export-four-rated',
  'export-emoji',
  'export-longest',
  'export-widest',
  'export-150',
]) {
  test(`saved cards of ${scenario}`, async ({ page }) => {
    test.slow();
    const writes = [];
    page.on('download', (download) =>
      writes.push(download.saveAs(`screenshots/cards/${scenario}-${writes.length + 1}.png`)),
    );
    await page.goto(`/?scenario=${scenario}`);

    await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save card')]);
    await selectTierList(page);
    const isLastCard = (download) => /tier-list(-card-(\d+)-of-\2)?\.png$/.test(download.suggestedFilename());
    await Promise.all([page.waitForEvent('download', isLastCard), pressButton(page, /^Save (card|all)$/)]);
    await Promise.all(writes);
  });
}
