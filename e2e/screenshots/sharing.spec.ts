import type { Page } from '@playwright/test';
import { pressButton, selectTab } from '../support/appPage';
import { defineScreenshot } from '../support/screenshots';

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await pressButton(page, name);
  };
}

function selectTierRows(page: Page) {
  return page.getByRole('radio', { name: 'Tier rows' }).click();
}

defineScreenshot('share-badges', 'evaluations-shared');
defineScreenshot('share-create', 'detail', pressButtons('Share'));
defineScreenshot('share-offline', 'share-offline', pressButtons('Share', 'Create link'));
defineScreenshot('share-unavailable', 'share-unavailable', pressButtons('Share'));
defineScreenshot('share-no-participants', 'five-equal-weights', pressButtons('Share'));
defineScreenshot('share-too-many', 'detail-1000', pressButtons('Share'));
defineScreenshot('share-open', 'group', pressButtons('Share'));
defineScreenshot('share-unreachable', 'group-unreachable', pressButtons('Share', /^Close voting/));
defineScreenshot('share-closed', 'group-closed', pressButtons('Share'));
defineScreenshot('share-gone', 'group-gone', pressButtons('Share'));
defineScreenshot('share-delete', 'group', pressButtons('Share', /^Delete shared copy/));
defineScreenshot(
  'share-delete-offline',
  'group-offline',
  pressButtons('Share', /^Delete shared copy/, 'Delete, keep votes'),
);
defineScreenshot(
  'share-delete-unreachable',
  'group-unreachable',
  pressButtons('Share', /^Delete shared copy/, 'Delete, keep votes'),
);
defineScreenshot('share-open-outdated', 'group-outdated', pressButtons('Share'));
defineScreenshot('share-card-unrated', 'group-unrated', pressButtons('Back'));
defineScreenshot(
  'share-category-removal',
  'group-unrated',
  pressButtons('Edit evaluation', /^Edit rubric/, 'Remove Location', 'Save rubric', 'Apply to 1 evaluation'),
);
defineScreenshot('share-discard-votes', 'group-kept', pressButtons('Share', 'Create link'));
defineScreenshot(
  'share-delete-evaluation',
  'group-longest',
  pressButtons('Edit evaluation', /^Delete evaluation/),
);

defineScreenshot('group', 'group');
for (const state of [
  'waiting',
  'closed-empty',
  'all-skipped',
  'outdated',
  'offline',
  'gone',
  'kept',
  'unreadable',
  'unrated',
  'longest',
  'largest',
]) {
  defineScreenshot(`group-${state}`, `group-${state}`);
}
defineScreenshot('share-outdated', 'group-outdated', (page) => selectTab(page, 'Participants'));
defineScreenshot('group-unreachable', 'group-unreachable', pressButtons('Refresh'));
defineScreenshot('group-selected', 'group', pressButtons(/^Rank 2,/));
defineScreenshot('group-longest-rows', 'group-longest', async (page) => {
  await pressButton(page, 'Mean and range by category');
  await page.mouse.wheel(0, 480);
});
defineScreenshot('group-tiers', 'group', selectTierRows);
defineScreenshot('group-tiers-selected', 'group', async (page) => {
  await selectTierRows(page);
  await pressButton(page, /^Maple Court/);
});

defineScreenshot('voters', 'group', pressButtons(/^4 votes/, /^night owl/, /^Leave this vote out/, 'Close'));
defineScreenshot('voters-scores', 'group', pressButtons(/^4 votes/, /^Early bird/));
defineScreenshot('voters-empty', 'group-waiting', pressButtons(/^0 votes/));
defineScreenshot('voters-longest', 'group-longest', pressButtons(/^4 votes/));
defineScreenshot('voters-longest-scores', 'group-longest', pressButtons(/^4 votes/, /^WWW/));
