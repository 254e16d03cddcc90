import type { Page } from '@playwright/test';
import { fillField, pressButton } from '../support/appPage';
import { defineScreenshot } from '../support/screenshots';

const openBackup = (page: Page) => pressButton(page, /^Save a backup/);
const openRestore = (page: Page) => pressButton(page, /^Restore from a backup/);
const openDeleteShares = (page: Page) => pressButton(page, /^Delete all shared copies/);

async function typeConfirmation(page: Page, text: string) {
  await pressButton(page, /^Delete all data/);
  await fillField(page, 'Type DELETE to confirm', text);
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

defineScreenshot('settings', 'settings');
defineScreenshot('settings-empty', 'settings-empty', openBackup);
defineScreenshot('settings-waiting-deletions', 'settings-waiting-deletions', (page) =>
  scrollToText(page, 'Delete all data'),
);

defineScreenshot('settings-privacy', 'settings', (page) => pressButton(page, 'Privacy statement'));
defineScreenshot('settings-privacy-end', 'settings', async (page) => {
  await pressButton(page, 'Privacy statement');
  await scrollToText(page, 'Deleting');
});

defineScreenshot('settings-delete-shares', 'settings', openDeleteShares);
defineScreenshot('settings-delete-shares-offline', 'settings-offline', async (page) => {
  await openDeleteShares(page);
  await pressButton(page, 'Delete, keep votes');
});
defineScreenshot('settings-delete-data', 'settings', (page) => pressButton(page, /^Delete all data/));
defineScreenshot('settings-delete-data-lowercase', 'settings', (page) => typeConfirmation(page, 'delete'));
defineScreenshot('settings-delete-data-confirmed', 'settings', (page) => typeConfirmation(page, 'DELETE'));

defineScreenshot('backup', 'settings', openBackup);
defineScreenshot('backup-unreadable-records', 'backup-unreadable-records', openBackup);
defineScreenshot('backup-failure', 'backup-failure', async (page) => {
  await openBackup(page);
  await pressButton(page, 'Choose where to save');
});

defineScreenshot('restore', 'restore', openRestore);
for (const state of ['nothing-new', 'truncated', 'foreign', 'oversized', 'newer', 'missing-rubric'])
  defineScreenshot(`restore-${state}`, `restore-${state}`, openRestore);
