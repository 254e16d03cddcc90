import { fillField, pressButton, selectTab } from '../support/appPage';
import { defineScreenshot } from '../support/screenshots';

async function openCompare(page) {
  await selectTab(page, 'Leaderboard');
  await pressButton(page, 'Compare');
}

async function pasteList(page, text) {
  await pressButton(page, 'Add list');
  await fillField(page, 'Names', text);
}

defineScreenshot('compare', 'detail', openCompare);
defineScreenshot('compare-longest', 'detail-longest', openCompare);
defineScreenshot('compare-one-participant', 'detail-1', openCompare);
defineScreenshot('compare-picker', 'detail-100', async (page) => {
  await openCompare(page);
  await pressButton(page, /^Change/);
});

defineScreenshot('add-list-empty', 'detail', (page) => pasteList(page, ''));
defineScreenshot('add-list', 'detail', (page) =>
  pasteList(page, '1. Mill Lane\n2. River House\n3. Chapel Yard\n4. North Quay'),
);
defineScreenshot('add-list-warnings', 'detail', (page) =>
  pasteList(page, `Mill Lane, old bakery, mill lane, ${'Very long name '.repeat(5)}`),
);
defineScreenshot('add-list-over-limit', 'detail-1000', (page) => pasteList(page, 'Mill Lane'));
