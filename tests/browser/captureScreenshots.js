// Usage: npm run screenshots -- [--stop <pattern>] [--variant <pattern>]
import { mkdir, readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { createTourContext } from './support/createTourContext.js';
import { launchChromium } from './support/launchChromium.js';
import { openPreview, returnToHome, signInToPreview } from './support/openPreview.js';
import { startPreview } from './support/startPreview.js';

const OUTPUT_DIRECTORY = 'screenshots';
const TOUR_DIRECTORY = new URL('tour/', import.meta.url);
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const COLOR_SCHEMES = ['light', 'dark'];
const LANGUAGES = ['en', 'hi'];
const ROLES = ['staff', 'manager', 'admin'];
const SETTLE_DELAY_MS = 500;

const { values: options } = parseArgs({
  options: { stop: { type: 'string', default: '' }, variant: { type: 'string', default: '' } },
});

async function loadStops() {
  const fileNames = await readdir(TOUR_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, TOUR_DIRECTORY))),
  );
  return modules
    .flatMap((module) => Object.values(module).flat())
    .filter((stop) => stop.name.match(options.stop));
}

function listVariants(language) {
  return VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      viewport,
      colorScheme,
      name: `${viewport.width}x${viewport.height}-${colorScheme}-${language}`,
    })),
  ).filter((variant) => variant.name.match(options.variant));
}

async function captureVariants(page, stop, variants) {
  for (const { viewport, colorScheme, name } of variants) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await mkdir(`${OUTPUT_DIRECTORY}/${name}`, { recursive: true });
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${stop.name}.png` });
  }
  await page.setViewportSize(VIEWPORTS[0]);
}

/** Captures the `stops` of one login in one browser profile. A stop without a login starts at Sign in. */
async function captureStops(browser, preview, language, stops) {
  const variants = listVariants(language);
  if (variants.length === 0 || stops.length === 0) return;
  const login = TEST_LOGINS.find(({ role }) => role === stops[0].login);
  const page = await openPreview(browser, preview.previewUrl, { locale: `${language}-IN` });
  if (login) await signInToPreview(page, login.email);
  const context = await createTourContext({ page, apiUrl: preview.apiUrl, login, language });

  for (const stop of stops) {
    try {
      if (login) await returnToHome(page);
      await stop.openScreen(context);
      await captureVariants(page, stop, variants);
    } catch (error) {
      console.error(`Stop "${stop.name}" failed in ${language}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  await page.context().close();
}

const stops = await loadStops();
const stopGroups = [
  ...ROLES.map((role) => stops.filter((stop) => stop.login === role)),
  ...stops.filter((stop) => !stop.login).map((stop) => [stop]),
];
const browser = await launchChromium();
const preview = await startPreview();
try {
  await Promise.all(
    LANGUAGES.map(async (language) => {
      for (const group of stopGroups) await captureStops(browser, preview, language, group);
    }),
  );
  console.log(`Captured ${stops.length} screens in ${OUTPUT_DIRECTORY}/.`);
} finally {
  await browser.close();
  await preview.stopPreview();
}
