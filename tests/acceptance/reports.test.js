import { fireEventAsync, screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { addPastDayBook, chooseChip, getPastDate, openReport } from './support/reportActions.js';
import { enterText, openTab, pressControl } from './support/userActions.js';

async function enterStartDate(dayCount) {
  await chooseChip('Custom');
  await fireEventAsync.press(screen.getByLabelText('From'));
  await enterText('Date picker', getPastDate(dayCount));
}

/** Launches as the manager, with sales of ₹50 today and of ₹100 before the cache starts. */
async function launchWithSales() {
  const business = await createBusiness();
  const { manager, staff, items } = business;
  await staff.applyItem(items.buildSale({ qty: 2, ...(await addPastDayBook(business, 20)) }));
  await staff.applyItem(items.buildSale({ paymentMode: 'cash', paidPaise: 2000 }));
  const app = await launchSignedIn(manager);
  await screen.findByText('Everything is synced');
  const openLink = (params) => app.openScreen('Tabs', { screen: 'Reports', params });
  return { ...business, app, openLink };
}

test('offline, a cached range is reported with the unsent entries', async () => {
  const { app, items } = await launchWithSales();
  await app.setOnline(false);
  await app.getClient().store.saveItem(items.buildSale({ qty: 3 }));

  await openTab('Reports');

  expect(await screen.findByLabelText('Total sales: ₹200')).toBeOnTheScreen();
});

test('offline, a range that starts before the cache shows no total', async () => {
  const { app, openLink } = await launchWithSales();
  await app.setOnline(false);

  await openLink({ from: getPastDate(30) });

  expect(await screen.findByText('This report needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText('Total sales')).toBeNull();
});

test("after reconnecting, the server's report includes what was entered offline", async () => {
  const { app, items, openLink } = await launchWithSales();
  await app.setOnline(false);
  await app.getClient().store.saveItem(items.buildSale({ qty: 3 }));
  await openLink({ from: getPastDate(30) });
  await screen.findByText('This report needs a connection');

  await app.setOnline(true);

  expect(await screen.findByLabelText('Total sales: ₹300')).toBeOnTheScreen();
});

test('a custom range of 366 days comes from the server', async () => {
  await launchWithSales();
  await openTab('Reports');

  await enterStartDate(365);
  await pressControl('Use these dates');

  expect(await screen.findByLabelText('Total sales: ₹150')).toBeOnTheScreen();
});

test('a custom range of 367 days is refused', async () => {
  await launchWithSales();
  await openTab('Reports');

  await enterStartDate(366);

  expect(screen.getByText('Choose 366 days or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use these dates' })).toBeDisabled();
});

test('filtering by an employee without sales shows "Nothing in this range"', async () => {
  await launchWithSales();
  await openTab('Reports');

  await pressControl('Filters');
  await pressControl('Everyone');
  await pressControl('Om');
  await pressControl('Done');

  expect(await screen.findByText('Nothing in this range')).toBeOnTheScreen();
  expect(screen.getByText('Only Om')).toBeOnTheScreen();
});

test('a link selects its report again after the user has chosen another', async () => {
  const { openLink } = await launchWithSales();
  const params = { type: 'outstanding' };
  await openLink(params);
  await chooseChip('Product sales');
  await screen.findByLabelText('Goods sold: ₹50');

  await openLink(params);

  expect(await screen.findByLabelText('Total due: ₹130')).toBeOnTheScreen();
});

test("a day's collections row opens its payments", async () => {
  await launchWithSales();
  await openReport('Collections');

  await pressControl(/^\w{3} \d+ \w+ · ₹20 /);

  expect(await screen.findByLabelText(/^Ganesh Kirana · ₹20 .* With a bill$/)).toBeOnTheScreen();
});

test("a route's row opens its visits and the share that sold", async () => {
  const { admin, staff, items } = await createBusiness();
  const otherCustomer = await admin.applyItem(items.buildCustomer({ name: 'Hotel Sagar' }));
  await staff.applyItem(items.buildSale());
  await staff.applyItem(items.buildVisit({ customerId: otherCustomer.id }));
  await launchSignedIn(staff);
  await openReport('Routes');

  await pressControl(/^Station Road · ₹50 /);

  expect(await screen.findByText('50%')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});
