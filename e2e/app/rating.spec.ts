import { expect, test } from '@playwright/test';
import {
  dragSlider,
  fillField,
  pressButton,
  rateCategory,
  selectTab,
  swipeCardLeft,
} from '../support/appPage';

async function createEvaluation(page) {
  await page.goto('/');
  await pressButton(page, 'Restaurants');
  await fillField(page, 'Title', 'Dinner');
  await pressButton(page, 'Create evaluation');
}

test('changes the score and the polygon before the pointer is released', async ({ page }) => {
  await page.goto('/?scenario=editor');
  const polygon = page.getByRole('img', { name: /^Radar chart/ }).locator('path[stroke-linejoin=round]');
  const initialPath = await polygon.getAttribute('d');

  await dragSlider(page, 'Location', 10);

  await expect(page.getByRole('img', { name: '89.5, tier A' })).toBeVisible();
  await expect(polygon).not.toHaveAttribute('d', initialPath);
});

test('keeps an evaluation and its ratings after a restart', async ({ page }) => {
  await createEvaluation(page);
  await pressButton(page, 'Add participant');
  await fillField(page, 'Name', 'Noodle bar');
  await rateCategory(page, 'Food', 7);
  await pressButton(page, 'Next participant');
  await fillField(page, 'Name', '寿司 🍣');
  await rateCategory(page, 'Food', 9.5);

  await page.reload();
  await pressButton(page, /^Dinner/);
  await selectTab(page, 'Leaderboard');

  await expect(page.getByRole('button', { name: /^Rank/ })).toContainText([
    /寿司 🍣95.0S/,
    /Noodle bar.*70.0B/,
  ]);
});

test('deletes an evaluation by swiping and confirming', async ({ page }) => {
  await page.goto('/?scenario=evaluations');

  await swipeCardLeft(page, /^Friday tasting/);
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('button', { name: /participants, Leader/ })).toHaveCount(3);
});

test('leaves stored data untouched by a scenario', async ({ page }) => {
  await createEvaluation(page);
  await page.goto('/?scenario=editor');
  await rateCategory(page, 'Location', 1);

  await page.goto('/');

  await expect(page.getByRole('button', { name: /participants/ })).toHaveText([/Dinner/]);
});

test('lets a tap through while a snackbar is visible', async ({ page }) => {
  await page.goto('/?scenario=editor');
  await pressButton(page, 'Delete participant');

  await selectTab(page, 'Tiers');

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});

test('closes a sheet on a tap on its backdrop', async ({ page }) => {
  await page.goto('/?scenario=detail');
  await pressButton(page, 'Share');
  await page.getByRole('dialog').waitFor();

  await page.mouse.click(150, 30);

  await expect(page.getByRole('dialog')).toBeHidden();
});
