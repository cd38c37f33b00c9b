import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { runWithDatabase } from '../../server/config/database.js';
import { launchChromium } from './support/launchChromium.js';
import { openPreview, pressControl, signInToPreview } from './support/openPreview.js';
import { startPreview } from './support/startPreview.js';

const browser = await launchChromium();
after(() => browser.close());
const preview = await startPreview();
after(preview.stopPreview);

const readHeading = (page, name) => page.getByRole('heading', { name }).textContent();

test('a sale made offline in the preview reaches the database under the number on its screen', async () => {
  const page = await openPreview(browser, preview.previewUrl);
  await signInToPreview(page, TEST_LOGINS.find(({ role }) => role === 'staff').email);
  await page.context().setOffline(true);
  for (const name of ['Continue route', 'New sale', 'Repeat last order', 'Payment', 'Save sale']) {
    await pressControl(page, name);
  }
  const pendingNumber = await readHeading(page, /^PENDING-/);

  await page.context().setOffline(false);
  const invoiceNo = await readHeading(page, /^INV-/);

  const row = await runWithDatabase(preview.databaseUrl, (database) =>
    database('sales').where('invoice_no', invoiceNo).first(),
  );
  assert.equal(`PENDING-${row.client_id.slice(0, 8).toUpperCase()}`, pendingNumber);
});
