import { addDays, toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { getPresetRanges } from '@pheri/domain/reports/dateRanges.js';
import { buildItem } from '@pheri/domain/testing/items.js';
import { screen, waitFor } from '@testing-library/react-native';
import supertest from 'supertest';
import { i18n } from '../../mobile/src/locales/i18n.js';
import { DeviceError } from '../../mobile/src/services/device/DeviceError.js';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { choosePickerOption, enterText, pressControl } from './support/userActions.js';

const getToday = () => toIndiaDate(new Date());
const getLastMonthRange = () => getPresetRanges(getToday()).lastMonth;

async function launchScreen(apiClient, screenName) {
  const app = await launchSignedIn(apiClient);
  await app.openScreen(screenName);
  return app;
}

/** Presses `label` on the GSTR-1 screen and in its dialog. Returns the new `lockedThroughDate`. */
async function changeMonthLock(admin, label, expectedStatus) {
  const app = await launchScreen(admin, 'Gstr1Export');
  await pressControl(label);
  await pressControl(label);
  await screen.findByText(expectedStatus);
  await app.waitUntilSynced();
  const [business] = await admin.listRecords('business');
  return business.lockedThroughDate;
}

test('the Tally download uses the ledger name that the admin set', async () => {
  const { admin, staff, items } = await createBusiness();
  await staff.applyItem(items.buildSale());
  const { shareDownload } = (await launchScreen(admin, 'TallyExport')).phone.device.share;
  await pressControl('Names in Tally');
  await enterText('Sales ledger', 'Local Sales');
  await pressControl('Save');

  await pressControl('This month');
  await pressControl('Share Tally XML');
  await waitFor(() => expect(shareDownload).toHaveBeenCalled());

  const [{ url, headers }] = shareDownload.mock.lastCall;
  expect((await supertest(url).get('').set(headers).buffer()).text).toContain('Local Sales');
});

test.each([
  [400, /has the same name as a shop/],
  [429, /busy with other exports/],
])('a download refused with status %i says why', async (status, expectedMessage) => {
  const app = await launchScreen((await createBusiness()).admin, 'TallyExport');
  const error = new DeviceError('DOWNLOAD_FAILED', { status });
  app.phone.device.share.shareDownload.mockRejectedValue(error);

  await pressControl('Share Tally XML');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a missing HSN code leads to the product, and leaves the list once it is added', async () => {
  const { manager, staff, items, ids } = await createBusiness();
  await staff.applyItem(items.buildSale());
  const product = await manager.getRecord('product', ids.product);
  await launchScreen(manager, 'Gstr1Export');
  await choosePickerOption('Month', i18n.t('format.month', { value: getToday() }));

  await pressControl(product.name);
  await enterText(/HSN/, '0902');
  await pressControl('Save');

  await screen.findByText('The month is not over');
  await waitFor(() => expect(screen.queryByText('1 product has no HSN code')).toBeNull());
});

test('an admin locks last month through its last day', async () => {
  const { admin } = await createBusiness();

  expect(await changeMonthLock(admin, 'Lock month', /\d is locked/)).toBe(getLastMonthRange().to);
});

test('unlocking a month leaves the months before it locked', async () => {
  const { admin, ids } = await createBusiness();
  const { from, to } = getLastMonthRange();
  await admin.applyItem(
    buildItem('business', 'update', { id: ids.business, lockedThroughDate: to }),
  );

  expect(await changeMonthLock(admin, 'Unlock month', /is not locked/)).toBe(addDays(from, -1));
});

test('the current month cannot be locked', async () => {
  await launchScreen((await createBusiness()).admin, 'Gstr1Export');

  await choosePickerOption('Month', i18n.t('format.month', { value: getToday() }));

  await screen.findByText('The month is not over');
  expect(screen.queryByText('Lock month')).toBeNull();
});

test('a manager cannot lock a month', async () => {
  await launchScreen((await createBusiness()).manager, 'Gstr1Export');

  await screen.findByText('The business has no GSTIN');
  expect(screen.queryByText('Lock month')).toBeNull();
});
