import { buildSharedPayload } from '@rankshape/dev/emulators/ballotFactories';
import { createShare } from '@rankshape/dev/emulators/client';
import { VOTER_ORIGIN } from '@rankshape/dev/emulators/settings';
import * as voter from '../support/voterPage';
import { expect, test } from './fixtures';

const TEXT_SAMPLES = {
  markup: '</script><img src=x><!--',
  quotes: `"double" 'single' &amp; \\`,
  'replacement patterns': "$& $' $1 %{name} %{count}",
  'emoji and right-to-left text': '🍕 مطعم (1) שלום!',
};

for (const [description, text] of Object.entries(TEXT_SAMPLES)) {
  test(`shows ${description} literally on every step`, async ({ page }) => {
    const categories = [...buildSharedPayload().categories, { id: 'c4', name: text, weight: 1 }];
    const share = await createShare({ title: text, categories, participants: [{ id: 'p1', name: text }] });

    await page.goto(share.voterUrl);
    await expect(voter.getPageHeading(page)).toHaveText(text);
    expect(await page.title()).toContain(text);

    await voter.getNicknameField(page).fill(text);
    await voter.getButton(page, 'Start rating').click();
    await voter.rateCategories(page, { Taste: 5, Value: 5, Service: 5, [text]: null });
    await expect(voter.getPageHeading(page)).toHaveText(text);

    await voter.openReview(page);
    await expect(page.getByText(`Voting as ${text}`)).toBeVisible();

    await voter.submitBallot(page);
    await expect(voter.getRankingRows(page)).toContainText([text]);
  });
}

test('makes no third-party request during a vote', async ({ page, share }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await voter.castVote(page, share.voterUrl);

  expect([...origins]).toEqual([VOTER_ORIGIN]);
});

test('logs no Content-Security-Policy violation or other error during a vote', async ({ page, share }) => {
  const errorMessages = [];
  page.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });

  await voter.castVote(page, share.voterUrl, { ratings: { Alpha: { Taste: 9 } } });

  expect(errorMessages).toEqual([]);
});
