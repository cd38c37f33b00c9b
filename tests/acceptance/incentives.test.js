import {
  addMonths,
  countDaysBetween,
  getMonth,
  toIndiaDate,
} from '@pheri/domain/common/indiaDate.js';
import { screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { addPastDayBook } from './support/reportActions.js';
import { enterText, openTab, pressControl } from './support/userActions.js';

const UNIT_PRICE_RUPEES = 50;

/** Creates a business whose staff user has one `sale` of `salesRupees` this month. */
async function createBusinessWithSale(salesRupees) {
  const business = await createBusiness();
  const { admin, staff, items } = business;
  const qty = salesRupees / UNIT_PRICE_RUPEES;
  await admin.applyItem(items.buildStockMove({ qtyDelta: qty }));
  const sale = await staff.applyItem(items.buildSale({ qty }));
  return { ...business, sale };
}

/** Adds a rule of 2% of sales and calculates this month. */
async function calculateMonth({ admin, items }) {
  await admin.applyItem(items.buildIncentiveRule());
  await admin.applyItem(items.buildIncentiveCalculation());
}

async function launchIncentives(apiClient) {
  const app = await launchSignedIn(apiClient);
  await openTab('More');
  await pressControl('Incentives');
  return app;
}

test('2% of ₹15,000 in sales with a ₹10,000 target is ₹300', async () => {
  const { admin } = await createBusinessWithSale(15_000);
  await launchIncentives(admin);
  await pressControl('Add a rule');
  await enterText('Percentage', '2');
  await enterText('Monthly target', '10,000');
  await pressControl('Save');

  await pressControl('Calculate');

  expect(await screen.findByRole('button', { name: 'Sales ₹15,000 · 2%' })).toHaveTextContent(
    /^Sunil.*₹300Not approved yet$/,
  );
});

test('an incentive is approved and then marked paid, each after a confirmation', async () => {
  const business = await createBusinessWithSale(15_000);
  const { manager, staff } = business;
  await calculateMonth(business);
  const app = await launchIncentives(manager);
  await pressControl('Sales ₹15,000 · 2%');

  await pressControl('Approve');
  await screen.findByText(/The month is not over.*An approved amount is final/);
  await pressControl('Approve');
  await pressControl('Mark paid');
  await screen.findByText('Mark ₹300 as paid?');
  await pressControl('Mark paid');

  await screen.findByText('Paid on');
  await app.waitUntilSynced();
  expect(await staff.listRecords('incentive')).toMatchObject([
    { status: 'paid', amountPaise: 30_000, approvedBy: manager.user.id },
  ]);
});

test('an incentive shows its credit notes and undelivered orders', async () => {
  const business = await createBusinessWithSale(15_000);
  const { manager, staff, items, sale } = business;
  await manager.applyItem(items.buildReturn(sale, { qty: 20 }));
  await staff.applyItem(items.buildSale({ qty: 10, type: 'market_order' }));
  await calculateMonth(business);
  await launchIncentives(manager);

  await pressControl('Sales ₹14,500 · 2%');

  expect(await screen.findByLabelText('Sales: ₹15,500.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Credit notes: −₹1,000.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Of this, not delivered: ₹500.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Incentive: ₹290.00')).toBeOnTheScreen();
});

test('a manager cannot approve their own incentive', async () => {
  const business = await createBusiness();
  const { manager, items } = business;
  const dayBook = await manager.applyItem(items.buildDayBook({ employeeId: manager.user.id }));
  await manager.applyItem(items.buildSale({ dayBookId: dayBook.id }));
  await calculateMonth(business);
  await launchIncentives(manager);

  await pressControl('Sales ₹50 · 2%');

  await screen.findByText('Someone else must approve your own incentive.');
  expect(screen.queryByText('Approve')).toBeNull();
});

test('a calculation requested offline waits for a connection', async () => {
  const { admin, manager, items } = await createBusinessWithSale(15_000);
  await admin.applyItem(items.buildIncentiveRule());
  const app = await launchIncentives(manager);
  await app.setOnline(false);
  await pressControl('Calculate');
  await screen.findByText(/^Waiting to sync\. The month will be calculated/);

  await app.setOnline(true);

  expect(await screen.findByText('Sales ₹15,000 · 2%')).toBeOnTheScreen();
});

test('staff see their progress to the target offline', async () => {
  const { admin, staff, items } = await createBusinessWithSale(6000);
  await admin.applyItem(items.buildIncentiveRule({ minTargetPaise: 1_000_000 }));
  const app = await launchSignedIn(staff);
  await app.setOnline(false);

  await app.openScreen('Incentives');

  expect(await screen.findByText('₹4,000 short of earning ₹200')).toBeOnTheScreen();
});

test('a month older than the cache is calculated, approved and paid online', async () => {
  const business = await createBusiness();
  const { admin, items } = business;
  const monthCount = 3;
  const today = toIndiaDate(new Date());
  const date = `${addMonths(getMonth(today), -monthCount)}-15`;
  const entryFields = await addPastDayBook(business, countDaysBetween(date, today));
  await admin.applyItem(items.buildSale(entryFields));
  await admin.applyItem(items.buildIncentiveRule());
  await launchIncentives(admin);
  for (let index = 0; index < monthCount; index += 1) await pressControl('Previous month');

  await pressControl('Calculate');
  await pressControl('More actions');
  await pressControl('Approve all');
  await pressControl('Approve');
  await pressControl('Approved');
  await pressControl('Mark paid');
  await screen.findByText('Mark ₹1 as paid?');
  await pressControl('Mark paid');
  await pressControl('Back');

  expect(await screen.findByText('₹1 paid')).toBeOnTheScreen();
});

test('an edited rule is deleted without a question about the edits', async () => {
  const { admin, items } = await createBusiness();
  await admin.applyItem(items.buildIncentiveRule());
  await launchIncentives(admin);
  await pressControl('Rules');
  await pressControl('2% of sales');
  await enterText('Percentage', '3');

  await pressControl('Delete rule');
  await pressControl('Delete');

  expect(await screen.findByText('No incentive rules yet')).toBeOnTheScreen();
});
