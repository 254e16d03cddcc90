// Renders app/assets from the brand mark. Run with: npx tsx dev/scripts/renderAppIcons.ts
import { chromium } from '@playwright/test';
import { buildBrandMarkPaths, buildSpokesPath, getRingPoints } from '@rankshape/core';
import { getChromiumLaunchOptions } from './chromium';

const IMAGE_SIZE = 1024;

const BACKGROUND = `
  <linearGradient id="gradient" x2="1" y2="1">
    <stop stop-color="#020617" /><stop offset="0.45" stop-color="#0B1F4D" /><stop offset="1" stop-color="#1A42B4" />
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#gradient)" />`;

/** `radius` is a percentage of the image's size. */
function buildMark(radius: number): string {
  const { outline, polygon } = buildBrandMarkPaths(radius);
  return `
    <g stroke-linejoin="round" fill="none" stroke="#BFD3F7">
      <path d="${buildSpokesPath(getRingPoints(6, radius))}" stroke-width="${radius * 0.02}" opacity="0.35" />
      <path d="${outline}" stroke-width="${radius * 0.08}" />
      <path d="${polygon}" fill="#7DD3FC" stroke="#7DD3FC" stroke-width="${radius * 0.07}" />
    </g>`;
}

// An Android launcher may mask everything outside the central 61% of an adaptive icon.
const IMAGES = {
  icon: BACKGROUND + buildMark(35),
  'adaptive-background': BACKGROUND,
  'adaptive-foreground': buildMark(24),
  splash: buildMark(40),
};

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${content}</svg>`,
    );
    await page.screenshot({ path: `app/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
