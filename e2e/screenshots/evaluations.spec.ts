import { fillField, pressButton, rateCategory, selectTab, swipeCardLeft } from '../support/appPage';
import { defineScreenshot } from '../support/screenshots';

defineScreenshot('evaluations-empty', 'empty');
defineScreenshot('evaluations', 'evaluations');
defineScreenshot('evaluations-longest', 'evaluations-longest');
defineScreenshot('evaluations-no-matches', 'evaluations', (page) =>
  fillField(page, 'Search evaluations', 'pizza'),
);
defineScreenshot('evaluations-swiped', 'evaluations', (page) => swipeCardLeft(page, /^Friday tasting/));
defineScreenshot('evaluations-delete', 'evaluations', async (page) => {
  await swipeCardLeft(page, /^Friday tasting/);
  await pressButton(page, 'Delete');
});
defineScreenshot('storage-unreadable', 'unreadable-records');
defineScreenshot('storage-write-failure', 'write-failure');
defineScreenshot('storage-launch-failure', 'launch-failure');

defineScreenshot('form-new', 'evaluations', (page) => pressButton(page, 'New evaluation'));
defineScreenshot('form-new-from-starter', 'empty', async (page) => {
  await pressButton(page, 'Next home');
  await fillField(page, 'Title', 'Our next flat');
});
defineScreenshot('form-new-errors', 'empty', async (page) => {
  await pressButton(page, 'New evaluation');
  await pressButton(page, 'Create evaluation');
});
defineScreenshot('form-edit', 'detail-longest', (page) => pressButton(page, 'Edit evaluation'));
defineScreenshot('form-discard', 'detail', async (page) => {
  await pressButton(page, 'Edit evaluation');
  await fillField(page, 'Title', 'Our next house');
  await pressButton(page, 'Close');
});

for (const segment of ['Participants', 'Leaderboard', 'Tiers']) {
  const name = `detail-${segment.toLowerCase()}`;
  defineScreenshot(name, 'detail', (page) => selectTab(page, segment));
  defineScreenshot(`${name}-empty`, 'five-equal-weights', (page) => selectTab(page, segment));
  defineScreenshot(`${name}-longest`, 'detail-longest', (page) => selectTab(page, segment));
  defineScreenshot(`${name}-1000`, 'detail-1000', (page) => selectTab(page, segment));
}
defineScreenshot('detail-note', 'detail-longest', (page) => pressButton(page, /^The twenty-seventh/));
defineScreenshot('detail-participants-limit', 'detail-1000', (page) => pressButton(page, 'Add participant'));
defineScreenshot('detail-participants-no-matches', 'detail-100', (page) =>
  fillField(page, 'Search participants', 'pizza'),
);
defineScreenshot('detail-participants-all-rated', 'detail-100', (page) =>
  page.getByRole('radio', { name: 'Not fully rated' }).click(),
);
defineScreenshot('detail-leaderboard-tied', 'detail-tied', (page) => selectTab(page, 'Leaderboard'));
defineScreenshot('detail-leaderboard-by-category', 'detail', async (page) => {
  await selectTab(page, 'Leaderboard');
  await page.getByRole('radio', { name: 'Affordability' }).click();
});

defineScreenshot('editor', 'editor');
defineScreenshot('editor-12-categories', 'editor-10');
defineScreenshot('editor-longest', 'editor-longest');
defineScreenshot('editor-new', 'editor-new');
defineScreenshot('editor-scrolled', 'editor', (page) =>
  page.getByRole('button', { name: 'Delete participant' }).scrollIntoViewIfNeeded(),
);
defineScreenshot('editor-name-blank', 'editor-new', (page) => pressButton(page, 'Next participant'));
defineScreenshot('editor-name-duplicate', 'editor-new', (page) => fillField(page, 'Name', 'Old bakery'));
defineScreenshot('editor-discard', 'editor-new', async (page) => {
  await rateCategory(page, 'Affordability', 8);
  await pressButton(page, 'Done');
});
defineScreenshot('editor-deleted', 'editor', (page) => pressButton(page, 'Delete participant'));
