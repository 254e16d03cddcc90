import { fillField, pressButton } from '../support/appPage';
import { defineScreenshot } from '../support/screenshots';

async function requestDeletion(page, rubricName) {
  await pressButton(page, new RegExp(`^Options for ${rubricName}`));
  await pressButton(page, 'Delete');
}

function selectWeight(page, categoryName, weight) {
  return page.getByRole('radio', { name: `${categoryName} weight ${weight}` }).click();
}

defineScreenshot('rubrics', 'rubrics');
defineScreenshot('rubrics-empty', 'rubrics-empty');
defineScreenshot('rubrics-longest', 'rubrics-longest');
defineScreenshot('rubrics-200', 'rubrics-200');
defineScreenshot('rubrics-options', 'rubrics-longest', (page) => pressButton(page, /^Options for/));
defineScreenshot('rubrics-delete', 'rubrics', (page) => requestDeletion(page, 'Flat whites'));
defineScreenshot('rubrics-delete-blocked', 'rubrics', (page) => requestDeletion(page, 'Next home'));
defineScreenshot('rubrics-delete-blocked-longest', 'rubrics-longest', (page) =>
  requestDeletion(page, 'The complete'),
);
defineScreenshot('rubrics-delete-unreadable', 'rubrics-unreadable', (page) =>
  requestDeletion(page, 'Flat whites'),
);
defineScreenshot('starter-preview', 'starter-preview');

defineScreenshot('rubric-editor', 'rubric-editor');
defineScreenshot('rubric-editor-new', 'rubric-editor-new');
defineScreenshot('rubric-editor-blank', 'rubric-editor-new', (page) => pressButton(page, 'Save rubric'));
defineScreenshot('rubric-editor-longest', 'rubric-editor-longest', (page) =>
  page.getByText(/^A rubric has 3 to 12/).scrollIntoViewIfNeeded(),
);
defineScreenshot('rubric-editor-duplicate-name', 'rubrics', async (page) => {
  await pressButton(page, /^Flat whites/);
  await fillField(page, 'Category 3 name', 'milk');
});
defineScreenshot('rubric-save-choice', 'rubric-editor', async (page) => {
  await selectWeight(page, 'Affordability', 1);
  await pressButton(page, 'Save rubric');
});
defineScreenshot('rubric-save-deletion', 'rubric-editor', async (page) => {
  await pressButton(page, 'Remove Location');
  await pressButton(page, 'Save rubric');
  await pressButton(page, 'Apply to 1 evaluation');
});

defineScreenshot('adjust-weights', 'adjust-weights', async (page) => {
  await selectWeight(page, 'Daylight', 5);
  await selectWeight(page, 'Affordability', 1);
});
defineScreenshot('adjust-weights-longest', 'adjust-weights-longest');
defineScreenshot('adjust-weights-1000', 'adjust-weights-1000', (page) => selectWeight(page, 'Category 1', 5));
defineScreenshot('adjust-weights-unrated', 'adjust-weights-unrated');
