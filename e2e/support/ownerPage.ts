import type { Page } from '@playwright/test';
import { MemoryStorage, type InitialRecords } from '@rankshape/dev/fakes/memoryStorage';

/** Opens the app at `previewUrl` with the real voting client, and `records` in its persistent storage. */
export async function openWithRecords(page: Page, records: InitialRecords, previewUrl = '/'): Promise<void> {
  await page.addInitScript(
    (entries) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...new MemoryStorage(records).values],
  );
  await page.goto(previewUrl);
}

/** Creates a link for the open evaluation, closes the Share sheet, and returns the link that it showed. */
export async function createLink(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  const voterUrl = await page.getByText(/\/v\/[\w-]{22}$/).textContent();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  return String(voterUrl);
}
