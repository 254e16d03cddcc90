import { expect, test, type Page } from '@playwright/test';
import { readShare, readVotes } from '@rankshape/dev/emulators/client';
import { UNSHARED_RECORDS } from '@rankshape/dev/testing/sharingServices';
import { fillField, pressButton, selectTab } from '../support/appPage';
import { createLink, openWithRecords } from '../support/ownerPage';
import {
  castVote,
  fillBallot,
  getButton,
  getPageHeading,
  getRankingRows,
  getSlider,
  openReview,
  startRating,
} from '../support/voterPage';

const FIRST_VOTE = {
  nickname: 'Night owl',
  ratings: { Alpha: { Taste: 10, Value: 7.5, Service: 9 }, Beta: { Taste: 4 } },
};
const SECOND_VOTE = { nickname: 'Early bird', ratings: { Alpha: { Taste: 5, Value: 8 } } };

function readStoredShares(page: Page) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('shares/'))
      .map((key) => JSON.parse(localStorage[key])),
  );
}

function getVoteCount(page: Page) {
  return page.getByText(/^\d+ votes?$/);
}

let requestOrigins: Set<string>;
let voterPages: Page[];

test.beforeEach(async ({ page }) => {
  requestOrigins = new Set();
  voterPages = [];
  page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await openWithRecords(page, UNSHARED_RECORDS);
  await pressButton(page, /^Lunch spots/);
});

test.afterEach(() => Promise.all(voterPages.map((voterPage) => voterPage.close())));

/** Each page has its own browser context, and so its own voter token. */
async function openVoterBrowser(browser) {
  const voterPage = await browser.newPage();
  voterPages.push(voterPage);
  return voterPage;
}

test('a shared evaluation has the Shared badge', async ({ page }) => {
  await createLink(page);

  await pressButton(page, 'Back');

  await expect(page.getByText('Shared', { exact: true })).toBeVisible();
});

test('the voter page of a new link lists the same participants and categories', async ({ page, browser }) => {
  const voterUrl = await createLink(page);

  const voterPage = await openVoterBrowser(browser);
  await startRating(voterPage, voterUrl);
  await expect(voterPage.getByRole('slider')).toHaveCount(3);
  for (const name of ['Taste', 'Value', 'Service']) await expect(getSlider(voterPage, name)).toBeVisible();
  await openReview(voterPage);
  await expect(getRankingRows(voterPage)).toHaveText([/Alpha/, /Beta/]);
});

test('after two voters submit, Refresh shows 2 votes and their means', async ({ page, browser }) => {
  const voterUrl = await createLink(page);
  await castVote(await openVoterBrowser(browser), voterUrl, FIRST_VOTE);
  await castVote(await openVoterBrowser(browser), voterUrl, SECOND_VOTE);

  await selectTab(page, 'Group');
  await pressButton(page, 'Refresh');

  await expect(getVoteCount(page)).toHaveText('2 votes');
  await expect(page.getByRole('button', { name: 'Rank 2, Beta, 40.0, tier D, 1 voter' })).toBeVisible();
  await pressButton(page, /^Rank 1, Alpha, 81.5, tier A, 2 voters/);
  for (const label of [
    'Taste, mean 7.5, 5.0 to 10.0',
    'Value, mean 7.8, 7.5 to 8.0',
    'Service, mean 9.0, 9.0 to 9.0',
  ]) {
    await expect(page.getByLabel(label)).toBeVisible();
  }
});

test('a vote on a closed share is refused, and the vote count does not change', async ({ page, browser }) => {
  const voterUrl = await createLink(page);
  await castVote(await openVoterBrowser(browser), voterUrl);
  const lateVoterPage = await openVoterBrowser(browser);
  await fillBallot(lateVoterPage, voterUrl, SECOND_VOTE);
  await pressButton(page, 'Share');
  await pressButton(page, /^Close voting/);
  await page.getByRole('heading', { name: 'Voting is closed' }).waitFor();
  await pressButton(page, 'Close');

  await getButton(lateVoterPage, 'Submit').click();

  await expect(getPageHeading(lateVoterPage)).toHaveText('Voting is closed');
  await selectTab(page, 'Group');
  await expect(page.getByText('Voting closed · synced just now')).toBeVisible();
  await expect(getVoteCount(page)).toHaveText('1 vote');
});

test('offline, Create link shows the offline message and creates nothing', async ({
  page,
  context,
  baseURL,
}) => {
  await pressButton(page, 'Share');
  await context.setOffline(true);

  await pressButton(page, 'Create link');

  await expect(page.getByText('Sharing needs a connection.')).toBeVisible();
  expect(await readStoredShares(page)).toEqual([]);
  expect([...requestOrigins]).toEqual([new URL(baseURL).origin]);
});

test('Update shared copy changes the title on the service and keeps the votes', async ({ page, browser }) => {
  await castVote(await openVoterBrowser(browser), await createLink(page));
  await pressButton(page, 'Edit evaluation');
  await fillField(page, 'Title', 'Dinner spots');
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Update shared copy');

  await expect(page.getByText('Edited since sharing.')).toBeHidden();
  const [{ shareId }] = await readStoredShares(page);
  expect(await readShare(shareId)).toMatchObject({ title: 'Dinner spots', voteCount: 1 });
});

test('deleting the shared copy empties the service, and kept votes survive a restart', async ({
  page,
  browser,
}) => {
  const voterUrl = await createLink(page);
  const [{ shareId }] = await readStoredShares(page);
  await castVote(await openVoterBrowser(browser), voterUrl, SECOND_VOTE);

  await pressButton(page, 'Share');
  await pressButton(page, /^Delete shared copy/);
  await pressButton(page, 'Delete, keep votes');
  await page.getByText('Shared copy deleted.').waitFor();

  expect([await readShare(shareId), await readVotes(shareId)]).toEqual([undefined, []]);
  await page.reload();
  await pressButton(page, /^Lunch spots/);
  await selectTab(page, 'Group');
  await expect(getVoteCount(page)).toHaveText('1 vote');
});

test('selecting the last of 100 participants brings its details into view', async ({ page }) => {
  await page.goto('/?scenario=group-largest');
  await page.getByText('The group’s pick').hover();
  const lastRow = page.getByRole('button', { name: /^Rank 100,/ });
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(lastRow).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await lastRow.click();

  await expect(page.getByText('Group rank 100')).toBeInViewport();
});
