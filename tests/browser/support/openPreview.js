import { TEST_PASSWORD } from '../../../dev/testLogins.js';

// The first request makes Metro build the bundle.
const BUNDLE_TIMEOUT_MS = 300_000;

/**
 * Opens the preview at `url` in a new browser profile, and returns the page. `contextOptions` are
 * Playwright's, such as `viewport`, `colorScheme`, `locale` and `geolocation`.
 */
export async function openPreview(browser, url, contextOptions) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    permissions: ['geolocation', 'camera'],
    ...contextOptions,
  });
  // Metro's sockets would reload the page whenever a source file changes.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  const page = await context.newPage();
  await page.goto(url, { timeout: BUNDLE_TIMEOUT_MS });
  return page;
}

export async function signInToPreview(page, email, password = TEST_PASSWORD) {
  await page.locator('input[autocomplete=email]').fill(email);
  await page.locator('input[type=password]').fill(password);
  await page.getByRole('button', { name: /^(Sign in|साइन इन करें)$/ }).click();
  await page.getByRole('tablist').waitFor();
}

export function openScreen(page, name, params) {
  return page.evaluate(
    (route) => globalThis.navigationRef.current.navigate(...route),
    [name, params],
  );
}
