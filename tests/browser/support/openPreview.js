import { TEST_PASSWORD } from '../../../dev/testLogins.js';

// The first request makes Metro build the bundle.
const BUNDLE_TIMEOUT_MS = 300_000;
const UNCOVERED_TIMEOUT_MS = 2000;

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

/** Presses the topmost visible element with this text or accessibility label. */
export async function pressControl(page, name) {
  const matches = page.getByText(name, { exact: true }).or(page.getByLabel(name, { exact: true }));
  const target = matches.filter({ visible: true }).last();
  await target.waitFor();
  // The text of a Paper menu item ignores the pointer.
  const menuItem = page.getByRole('menuitem', { name, exact: true });
  await ((await menuItem.isVisible()) ? menuItem : target).click();
}

/** Closes every screen, sheet and dialog. */
export async function returnToHome(page) {
  await page.evaluate(() =>
    globalThis.navigationRef.current?.resetRoot({ routes: [{ name: 'Tabs' }] }),
  );
  // An open dialog outlives the screens, and an edited form opens one.
  const tabBar = page.getByRole('tablist');
  await tabBar.click({ trial: true, timeout: UNCOVERED_TIMEOUT_MS }).catch(() => page.reload());
  await tabBar.waitFor();
}
