import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createShare, getVoterUrl } from '@rankshape/dev/emulators/client';
import * as voter from '../support/voterPage';
import { expect, test } from './fixtures';
import { buildLargestPayload } from './testShares';

const SMALL_PHONE = { width: 320, height: 568 };
const DESKTOP = { width: 1280, height: 800 };

/** Casts a vote, and runs `assertState` on each step, each kind of notice and the closed page. */
async function visitEveryState(page: Page, voterUrl: string, assertState: () => Promise<void>) {
  await page.goto(voterUrl);
  await voter.getButton(page, 'Start rating').click();
  await assertState();

  await voter.getNicknameField(page).fill('W'.repeat(30));
  await voter.getButton(page, 'Start rating').click();
  await page.getByRole('slider').first().fill('10');
  await page.getByRole('checkbox').nth(1).check();
  await assertState();

  await voter.openReview(page);
  await assertState();

  await voter.getButton(page, 'Skip the rest').click();
  await voter.submitBallot(page);
  await assertState();

  await voter.getButton(page, 'Change my vote').click();
  await page.route(voter.SUBMIT_URL_PATTERN, (route) => route.abort());
  await voter.getButton(page, 'Submit').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await assertState();

  await page.goto(getVoterUrl('unknown'));
  await assertState();
}

for (const { colorScheme, viewport } of [
  { colorScheme: 'light', viewport: SMALL_PHONE },
  { colorScheme: 'dark', viewport: DESKTOP },
] as const) {
  test(`axe reports no violation in the ${colorScheme} scheme at ${viewport.width} px`, async ({
    page,
    share,
  }) => {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });

    await visitEveryState(page, share.voterUrl, async () => {
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    });
  });
}

test('gives every control a target of at least 44 × 44 px', async ({ page, share }) => {
  await page.setViewportSize(SMALL_PHONE);
  const targets = page.locator('button, input:not([type=checkbox]), label:has([type=checkbox])');

  await visitEveryState(page, share.voterUrl, async () => {
    const smallTargets = await targets.evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
        .map((element) => element.outerHTML),
    );
    expect(smallTargets).toEqual([]);
  });
});

for (const fontSize of [16, 32]) {
  test(`fits the largest ballot into 320 px with ${fontSize} px text`, async ({ page }) => {
    const share = await createShare(buildLargestPayload());
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await page.setViewportSize(SMALL_PHONE);

    await visitEveryState(page, share.voterUrl, async () => {
      await expect(page.locator('html')).toHaveCSS('font-size', `${fontSize}px`);
      const overflowWidths = await page
        .locator('html, li')
        .evaluateAll((elements) => elements.map((element) => element.scrollWidth - element.clientWidth));
      expect(Math.max(...overflowWidths)).toBe(0);
    });
  });
}

test('animates nothing when reduced motion is preferred', async ({ page, share }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await visitEveryState(page, share.voterUrl, async () => {
    const durations = await page
      .locator('body *')
      .evaluateAll((elements) =>
        elements
          .map((element) => getComputedStyle(element))
          .flatMap((style) => [style.animationDuration, style.transitionDuration]),
      );
    expect(new Set(durations)).toEqual(new Set(['0s']));
  });
});
