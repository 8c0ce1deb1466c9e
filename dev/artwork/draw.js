// Renders the app's artwork into assets/. Run it with `node dev/artwork/draw.js`.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../chromium.js';
import { cartoons } from './cartoons.js';
import { appMark } from './mark.js';
import { wordmark } from './wordmark.js';

const PICTURES = [
  { name: 'icon', width: 1024, svg: appMark({ share: 0.7, opaque: true }) },
  // Android's safe zone is a circle 66/108 of the side across.
  { name: 'adaptive-icon', width: 1024, svg: appMark({ share: 0.5 }) },
  // Android clips the splash picture to a circle too.
  { name: 'splash', width: 512, svg: appMark({ share: 0.84 }) },
  { name: 'notification-icon', width: 96, svg: appMark({ share: 0.9, monochrome: true }) },
  { name: 'favicon', width: 48, svg: appMark({ share: 0.82, opaque: true }) },
  { name: 'mark', width: 192, svg: appMark({ share: 0.96 }) },
  { name: 'wordmark', width: 360, height: 180, svg: wordmark() },
  ...cartoons().map((svg, index) => ({
    name: `cartoons/${String(index).padStart(2, '0')}`,
    width: 144,
    svg,
  })),
];

async function renderPng(page, { name, width, height = width, svg }) {
  await page.setViewportSize({ width, height });
  await page.setContent(`<style>body { margin: 0; } svg { display: block; }</style>${svg}`);
  await page.screenshot({
    path: fileURLToPath(new URL(`../../assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}

const browser = await chromium.launch(chromiumOptions);
try {
  const page = await browser.newPage();
  for (const picture of PICTURES) {
    await renderPng(page, picture);
  }
} finally {
  await browser.close();
}
