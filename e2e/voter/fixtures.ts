import { test as baseTest, expect } from '@playwright/test';
import { createShare, type TestShare } from '@rankshape/dev/emulators/client';

export const test = baseTest.extend<{ share: TestShare }>({
  /** "Lunch spots": Alpha (p1) and Beta (p2) in Taste (c1, ×1), Value (c2, ×3) and Service (c3, ×2). */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
  share: async ({}, provide) => provide(await createShare()),

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    // Playwright waits for an animation to end before each click.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
