// Draws the store, launcher, splash and browser icons from the mark that Sign-in shows.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { ensureChromium } from './lib/chromium.js';
import { inRoot } from './lib/run.js';

const mark = JSON.parse(readFileSync(inRoot('apps/mobile/src/signin/appMark.json'), 'utf8'));

const attributes = (shape) =>
  Object.entries(shape)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`)
    .join(' ');
const paths = mark.map((shape) => `<path ${attributes(shape)}/>`).join('');

// Android's launchers show only the middle two thirds of an adaptive icon.
const ICONS = [
  { name: 'icon', size: 1024, share: 1, radius: 0 },
  { name: 'adaptive-icon', size: 1024, share: 0.68, radius: 0 },
  { name: 'splash', size: 512, share: 1, radius: 22 },
  { name: 'favicon', size: 96, share: 1, radius: 22 },
];

await ensureChromium();
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { name, size, share, radius } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;height:100vh;display:grid;place-items:center">
    <svg viewBox="0 0 100 100" width="${size * share}" style="border-radius:${radius}%">${paths}</svg>`);
  await page.screenshot({ path: inRoot(`apps/mobile/assets/${name}.png`), omitBackground: true });
}
await browser.close();
