// Renders the PNG files in mobile/assets/ from mark.svg. Usage: node dev/renderIcons.js
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from 'playwright-core';

const ASSET_DIRECTORY = join(import.meta.dirname, '../mobile/assets');
const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, markPercent: 66, background: '#696a8f' },
  // Launchers may mask all but a central circle of 61% of an adaptive icon's width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markPercent: 46 },
  { fileName: 'splash-icon.png', sizePx: 1024, markPercent: 70 },
  { fileName: 'notification-icon.png', sizePx: 96, markPercent: 92 },
  { fileName: 'logo.png', sizePx: 384, markPercent: 100 },
];

const markSvg = await readFile(join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
try {
  for (const { fileName, sizePx, markPercent, background = 'transparent' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${markPercent}% }
    </style>${markSvg}`);
    await page.screenshot({ path: join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
} finally {
  await browser.close();
}
