import { test, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 550;

/** Registers tests that open `scenario`, run `prepare`, and save screenshots/SCHEME-SIZE/NAME.png. */
export function defineScreenshot(name: string, scenario: string, prepare?: (page: Page) => Promise<unknown>) {
  for (const viewport of VIEWPORTS) {
    const size = `${viewport.width}x${viewport.height}`;
    test(`${name} at ${size}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await page.goto(`/?scenario=${scenario}`);
      await page.getByRole('button').first().waitFor();
      await prepare?.(page);
      await page.mouse.move(0, 0);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path: `screenshots/${colorScheme}-${size}/${name}.png` });
      }
    });
  }
}
