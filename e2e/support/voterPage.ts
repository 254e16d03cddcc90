import { expect, type Locator, type Page } from '@playwright/test';

/** Ratings keyed by category name. Null skips the category. */
export type RatingsByName = Record<string, number | null>;

export interface BrowserVote {
  nickname?: string;
  /** Keyed by participant name. Every slider that is not listed is skipped. */
  ratings?: Record<string, RatingsByName>;
}

export const SUBMIT_URL_PATTERN = '**/api/submitVote';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getPageHeading(page: Page): Locator {
  return page.getByRole('heading', { level: 1 });
}

export function getNicknameField(page: Page): Locator {
  return page.getByLabel('Your nickname');
}

export function getSlider(page: Page, categoryName: string): Locator {
  return page.getByRole('slider', { name: categoryName, exact: true });
}

export function getSkipCheckbox(page: Page, categoryName: string): Locator {
  return page.getByRole('checkbox', { name: `Skip ${categoryName}`, exact: true });
}

/** Returns the rows of the review or the receipt, in rank order. */
export function getRankingRows(page: Page): Locator {
  return page.getByRole('list', { name: 'Your ranking' }).getByRole('listitem');
}

export async function expectSliderText(
  page: Page,
  categoryName: string,
  expectedText: string,
): Promise<void> {
  await expect(getSlider(page, categoryName)).toHaveAttribute('aria-valuetext', expectedText);
}

/** Opens `voterUrl` and continues to the first rating step. */
export async function startRating(page: Page, voterUrl: string, nickname = 'Night owl'): Promise<void> {
  await page.goto(voterUrl);
  await getNicknameField(page).fill(nickname);
  await getNicknameField(page).press('Enter');
  await expect(page.getByRole('slider').first()).toBeVisible();
}

export async function rateCategories(page: Page, ratings: RatingsByName): Promise<void> {
  for (const [categoryName, rating] of Object.entries(ratings)) {
    if (rating === null) await getSkipCheckbox(page, categoryName).check();
    else await getSlider(page, categoryName).fill(String(rating));
  }
}

/** Opens the rating step of `participantName` from the review. */
export async function openParticipant(page: Page, participantName: string): Promise<void> {
  await getRankingRows(page).getByText(participantName, { exact: true }).click();
}

export async function openReview(page: Page): Promise<void> {
  await getButton(page, 'Review').click();
  await expect(getPageHeading(page)).toHaveText('Check and submit');
}

/** Completes the ballot at `voterUrl` and stops at the review. */
export async function fillBallot(
  page: Page,
  voterUrl: string,
  { nickname, ratings = {} }: BrowserVote = {},
): Promise<void> {
  await startRating(page, voterUrl, nickname);
  await openReview(page);
  for (const [participantName, categoryRatings] of Object.entries(ratings)) {
    await openParticipant(page, participantName);
    await rateCategories(page, categoryRatings);
    await openReview(page);
  }
  if (await getButton(page, 'Submit').isDisabled()) await getButton(page, 'Skip the rest').click();
}

export async function submitBallot(page: Page, buttonName = 'Submit'): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(getPageHeading(page)).toHaveText('Your vote is in');
}

/** Casts a vote. A browser context holds one token, so each voter needs a separate context. */
export async function castVote(page: Page, voterUrl: string, vote: BrowserVote = {}): Promise<void> {
  await fillBallot(page, voterUrl, vote);
  await submitBallot(page);
}

/** Opens the current link as a new visit. A reload would stay on the current step. */
export async function revisitLink(page: Page): Promise<void> {
  const voterUrl = page.url();
  await page.goto('about:blank');
  await page.goto(voterUrl);
}

/** Makes `localStorage` throw on access, as a browser does when site data is blocked. */
export async function blockStorage(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied for this document.', 'SecurityError');
      },
    });
  });
}

/** Opens `voterUrl` with the page data of a failed Firestore read. Later loads are unaffected. */
export async function openWithLoadError(page: Page, voterUrl: string): Promise<void> {
  await page.route(
    voterUrl,
    async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace(/(id="page-data">)[^<]*/, '$1{"status":"error"}');
      await route.fulfill({ response, body });
    },
    { times: 1 },
  );
  await page.goto(voterUrl);
  await expect(getPageHeading(page)).toHaveText('Couldn’t load this vote');
}
