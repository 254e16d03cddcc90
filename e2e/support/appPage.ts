import type { Page } from '@playwright/test';

/** Half of the browser slider's thumb, which the track's ends are inset by. */
const TRACK_INSET = 10;

/** A string `name` must match the whole accessible name. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Drags the slider of `categoryName` to `rating`, and keeps the pointer down. */
export async function dragSlider(page: Page, categoryName: string, rating: number) {
  const slider = page.getByRole('slider', { name: categoryName, exact: true });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + TRACK_INSET + ((width - 2 * TRACK_INSET) * rating) / 10, y + height / 2, {
    steps: 2,
  });
}

export async function rateCategory(page: Page, categoryName: string, rating: number) {
  await dragSlider(page, categoryName, rating);
  await page.mouse.up();
}

export async function swipeCardLeft(page: Page, name: RegExp) {
  const { x, y, width } = await page.getByRole('button', { name }).boundingBox();
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + 30, { steps: 10 });
  await page.mouse.up();
}
