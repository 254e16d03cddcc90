import { expect, test } from '@playwright/test';
import { pressButton } from '../support/appPage';

const DRAG_ACTIVATION_MS = 400;

function getDragHandle(page, categoryName) {
  return page.getByRole('button', { name: `Reorder ${categoryName}` });
}

function getNameField(page, position) {
  return page.getByRole('textbox', { name: `Category ${position} name` });
}

/** Drags the handle of `categoryName` to the vertical position `targetY`, and keeps the pointer down. */
async function dragCategory(page, categoryName, targetY) {
  const handle = getDragHandle(page, categoryName);
  await handle.hover();
  const { x, width } = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ACTIVATION_MS);
  await page.mouse.move(x + width / 2, targetY, { steps: 12 });
}

test('the radar axes follow a dragged category', async ({ page }) => {
  await page.goto('/?scenario=rubric-editor');
  const { y, height } = await getDragHandle(page, 'Space').boundingBox();

  await dragCategory(page, 'Affordability', y + height / 2);
  await page.mouse.up();
  await expect(getNameField(page, 3)).toHaveValue('Affordability');
  await pressButton(page, 'Save rubric');
  await pressButton(page, 'Apply to 1 evaluation');
  await pressButton(page, /^Canal Street loft/);

  await expect(page.getByRole('img', { name: /^Radar chart/ })).toHaveText(
    'LocationSpaceAffordabilityConditionQuietDaylight',
  );
});

test('a drag to the bottom edge scrolls the form to its end', async ({ page }) => {
  await page.goto('/?scenario=rubric-editor-longest');
  const { y } = await page.getByRole('button', { name: 'Save rubric' }).boundingBox();

  await dragCategory(page, 'Originality', y - 20);
  await expect(page.getByText(/^A rubric has 3 to 12/)).toBeInViewport();
  await page.mouse.up();

  await expect(getNameField(page, 12)).toHaveValue('Originality of the central aim');
});

test('Add category scrolls to the new field and focuses it', async ({ page }) => {
  await page.goto('/?scenario=rubric-editor');

  await pressButton(page, 'Add category');

  await expect(getNameField(page, 7)).toBeFocused();
  await expect(getNameField(page, 7)).toBeInViewport();
});

test('typing inside a category name keeps the caret position', async ({ page }) => {
  await page.goto('/?scenario=rubric-editor');
  await getNameField(page, 3).press('Home');

  await page.keyboard.type('Desk ');

  await expect(getNameField(page, 3)).toHaveValue('Desk Space');
});

test.describe('with 12 long categories at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const scenario of ['rubric-editor-longest', 'adjust-weights-longest']) {
    test(`${scenario} has weight options of 44 points inside the screen padding`, async ({ page }) => {
      await page.goto(`/?scenario=${scenario}`);

      const { x, width, height } = await page
        .getByRole('radio', { name: /^Originality.* weight 5/ })
        .boundingBox();

      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
      expect(x + width).toBeLessThanOrEqual(306);
    });
  }

  test('the ranking stays visible while the weights panel scrolls to its last category', async ({ page }) => {
    await page.goto('/?scenario=adjust-weights-longest');

    await page.getByRole('radio', { name: /^Answers.* weight 5/ }).click();

    await expect(page.getByRole('group', { name: /^Rank 2/ })).toBeInViewport();
    await expect(page.getByRole('button', { name: 'Save weights' })).toBeInViewport();
  });
});
