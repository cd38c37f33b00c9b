import { addDays, toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { buildItem } from '@pheri/domain/testing/items.js';
import { screen, within } from '@testing-library/react-native';
import { DeviceError } from '../../mobile/src/services/device/DeviceError.js';
import { registerTestClient } from '../../server/testing/createApiBusiness.js';
import {
  createBusiness,
  enterCredentials,
  launchApp,
  launchSignedIn,
} from './support/launchApp.js';
import { enterText, pressControl } from './support/userActions.js';

const AT_OFFICE = { lat: 18.52, lng: 73.85, accuracyM: 10, isMocked: false };
const TWO_KM_AWAY = { ...AT_OFFICE, lat: 18.538 };

const getTile = (name) => within(screen.getByRole('button', { name }));

async function launchForCheckIn() {
  const { admin, staff, ids } = await createBusiness();
  const office = { id: ids.business, officeLat: AT_OFFICE.lat, officeLng: AT_OFFICE.lng };
  await admin.applyItem(buildItem('business', 'update', office));
  const app = await launchSignedIn(staff);

  async function listSyncedChecks() {
    await app.waitUntilSynced();
    return admin.listRecords('attendance');
  }
  return { ...app.phone.device, listSyncedChecks };
}

test('a new admin sees the empty states and their role', async () => {
  const founder = await registerTestClient(process.env.TEST_API_URL);
  await launchApp();
  await enterCredentials(founder.credentials);

  await enterText('Business name', 'Asha Agencies');
  await pressControl('Create business');

  expect(await screen.findByText(/Asha Agencies · Admin/)).toBeOnTheScreen();
  expect(screen.getByText('Add your first product')).toBeOnTheScreen();
  expect(screen.getByText('No day book assigned')).toBeOnTheScreen();
});

test('a check-in 2 km from the office is saved as unverified', async () => {
  const { location, listSyncedChecks } = await launchForCheckIn();
  location.getPosition.mockResolvedValue(TWO_KM_AWAY);

  await pressControl('Check in');
  await pressControl('Save anyway');
  await screen.findByText(/Checked in at/);

  expect(screen.getByText('Unverified · 2 km from the office')).toBeOnTheScreen();
  expect(await listSyncedChecks()).toMatchObject([{ kind: 'in', verified: false }]);
});

test('retrying an unverified check-in saves only the new position', async () => {
  const { location, listSyncedChecks } = await launchForCheckIn();
  location.getPosition.mockResolvedValueOnce(TWO_KM_AWAY).mockResolvedValueOnce(AT_OFFICE);

  await pressControl('Check in');
  await pressControl('Try again');
  await screen.findByText('Verified · 0 m from the office');

  expect(await listSyncedChecks()).toMatchObject([{ verified: true }]);
});

test('denied location permission blocks the check-in and leads to Settings', async () => {
  const { location, links, listSyncedChecks } = await launchForCheckIn();
  location.getPosition.mockRejectedValue(new DeviceError('LOCATION_PERMISSION_DENIED'));

  await pressControl('Check in');
  await pressControl('Open Settings');

  expect(screen.getByText(/needs location permission/)).toBeOnTheScreen();
  expect(links.openSettings).toHaveBeenCalledTimes(1);
  expect(await listSyncedChecks()).toEqual([]);
});

test('a check-out is saved after a confirmation', async () => {
  const { location, listSyncedChecks } = await launchForCheckIn();
  location.getPosition.mockResolvedValue(AT_OFFICE);
  await pressControl('Check in');

  await pressControl('Check out');
  await screen.findByText('Check out for today?');
  await pressControl('Check out');
  await screen.findByText(/Checked out at/);

  expect(await listSyncedChecks()).toContainEqual(expect.objectContaining({ kind: 'out' }));
});

test('staff are reminded of a day book that they left open', async () => {
  const { manager, staff, items } = await createBusiness();
  const date = addDays(toIndiaDate(new Date()), -2);
  await manager.applyItem(items.buildDayBook({ date, employeeId: staff.user.id }));

  await launchSignedIn(staff);

  expect(await screen.findByText(/Your day book of .+ is still open/)).toBeOnTheScreen();
});

test('a sale on another phone appears on the open Home of a manager', async () => {
  const { manager, staff, items } = await createBusiness();
  await launchSignedIn(manager);
  await screen.findByText('Everything is synced');

  await staff.applyItem(items.buildSale({ qty: 4 }));

  expect(await getTile('Sales').findByText('₹200')).toBeOnTheScreen();
});

test('a route shows its progress and when its phone last synced', async () => {
  const { manager, staff, items } = await createBusiness();
  await staff.applyItem(items.buildVisit());
  await staff.pullAll();

  await launchSignedIn(manager);

  expect(await screen.findByText('Sunil · 1 of 1 · synced just now')).toBeOnTheScreen();
});

test('the Home of a manager shows its figures after a restart without a connection', async () => {
  const { manager, staff, items } = await createBusiness();
  await staff.applyItem(items.buildSale({ qty: 4, paymentMode: 'cash', paidPaise: 5000 }));
  const app = await launchSignedIn(manager);
  await app.setOnline(false);

  await app.restartApp();

  expect(getTile('Outstanding').getByText('₹150')).toBeOnTheScreen();
});

test('an owner starts their own day book from Home', async () => {
  const { admin } = await createBusiness();
  await launchSignedIn(admin);

  await pressControl('Start my own day book');
  await pressControl('Choose');
  await pressControl('Station Road');
  await pressControl('Assign day book');

  expect(await screen.findByText(/^Asha · .+ · 0 of 1 visited$/)).toBeOnTheScreen();
});
