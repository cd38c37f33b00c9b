import { toUtcTime } from '@pheri/domain/common/indiaDate.js';
import { buildItem } from '@pheri/domain/testing/items.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { getPastDate } from './support/reportActions.js';
import { enterText, openTab, pressControl } from './support/userActions.js';

const OFFICE = { officeLat: 18.52, officeLng: 73.85 };
const LAT_2_KM_NORTH = 18.538;

async function launchAttendance(apiClient) {
  const app = await launchSignedIn(apiClient);
  await openTab('More');
  await pressControl('Attendance');
  return app;
}

async function chooseDate(date) {
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Today' }));
  await enterText('Date picker', date);
}

async function measureMap() {
  await fireEventAsync(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 358 } },
  });
}

test('the map of an unverified check shows the distance, the radius and a scale', async () => {
  const { admin, manager, staff, items, ids } = await createBusiness();
  await admin.applyItem(buildItem('business', 'update', { id: ids.business, ...OFFICE }));
  await staff.applyItem(items.buildAttendance({ lat: LAT_2_KM_NORTH }));
  await launchAttendance(manager);

  await pressControl(/Check-in: 2 km away/);
  await measureMap();

  expect(screen.getByLabelText('Map: Unverified · 2 km from the office')).toBeOnTheScreen();
  expect(screen.getByText('Allowed 300 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scale: 1 km')).toBeOnTheScreen();
});

test('staff see the map of their own check that had no reference', async () => {
  const { staff, items } = await createBusiness();
  await staff.applyItem(items.buildAttendance());
  await launchAttendance(staff);

  await pressControl(/Check-in: no location to compare with/);
  await measureMap();

  expect(screen.getByLabelText('Map: Unverified')).toBeOnTheScreen();
});

test('a day older than the cache comes from the server', async () => {
  const { manager, staff, items } = await createBusiness();
  const date = getPastDate(20);
  await staff.applyItem(items.buildAttendance({ at: toUtcTime(date, '09:05') }));
  await launchAttendance(manager);

  await chooseDate(date);

  expect(await screen.findByText(/^In 9:05 am/)).toBeOnTheScreen();
  expect(screen.getByText('Absent')).toBeOnTheScreen();
});

test('offline, a day older than the cache needs a connection', async () => {
  const { manager } = await createBusiness();
  const app = await launchAttendance(manager);
  await app.setOnline(false);

  await chooseDate(getPastDate(20));

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
