import { buildItem } from '@pheri/domain/testing/items.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { enterText, openTab, pressControl } from './support/userActions.js';

const CREDIT_LIMIT_MESSAGE = 'The shop would owe ₹200. Its credit limit is ₹100.';

function setCreditLimit({ admin, ids }, creditLimitPaise) {
  return admin.applyItem(buildItem('customer', 'update', { id: ids.customer, creditLimitPaise }));
}

/** Returns a business with a staff `sale` of ₹200 in review, over a credit limit of ₹100. */
async function createBusinessWithRejectedSale() {
  const business = await createBusiness();
  await setCreditLimit(business, 10_000);
  const sale = business.items.buildSale({ qty: 4 });
  await business.staff.pushItem(sale);
  return { ...business, sale };
}

async function launchOnNeedsReview(apiClient) {
  const app = await launchSignedIn(apiClient);
  await openTab('More');
  await pressControl('Needs review');
  return app;
}

async function decideWithReason(actionLabel, reason) {
  await pressControl(actionLabel);
  await enterText('Reason', reason);
  await pressControl(actionLabel);
}

test("a manager's approval puts the sale in the books with their name and reason", async () => {
  const { manager, sale } = await createBusinessWithRejectedSale();
  await launchOnNeedsReview(manager);
  await screen.findByText(CREDIT_LIMIT_MESSAGE);

  await decideWithReason('Approve', 'Pays every Monday');
  await screen.findByText('Nothing needs review');

  expect(await manager.getRecord('sale', sale.payload.id)).toMatchObject({
    invoiceNo: 'INV-00001',
    overrides: [{ byUserName: 'Manoj', reason: 'Pays every Monday' }],
  });
});

test('a cash sale that syncs after its day book closed enters that day book once approved', async () => {
  const { admin, manager, staff, items, ids } = await createBusiness();
  const staffApp = await launchSignedIn(staff);
  await staffApp.setOnline(false);
  const sale = items.buildSale({ qty: 10, paymentMode: 'cash', paidPaise: 50_000 });
  await staffApp.getClient().store.saveItem(sale);
  await manager.applyItem(items.buildClosing());

  await staffApp.setOnline(true);
  await screen.findByText('1 entry did not go into the books');
  await pressControl('Review');
  expect(await screen.findByLabelText('Received: ₹500 cash')).toBeOnTheScreen();

  await screen.unmountAsync();
  await launchOnNeedsReview(admin);
  await decideWithReason('Approve', 'Sold before closing');
  await screen.findByText('Nothing needs review');

  expect(await admin.getRecord('sale', sale.payload.id)).toMatchObject({ dayBookId: ids.dayBook });
  expect(await admin.getRecord('dayBook', ids.dayBook)).toMatchObject({
    expectedCashPaise: 50_000,
  });
});

test('a discarded entry is listed as decided, with its reason', async () => {
  const { staff } = await createBusinessWithRejectedSale();
  const app = await launchOnNeedsReview(staff);
  await pressControl('Sale to Ganesh Kirana');
  await screen.findByText('4 pcs × ₹50');

  await decideWithReason('Discard', 'Goods taken back');
  await app.waitUntilSynced();
  await pressControl('Back');
  await pressControl('Decided');

  expect(await screen.findByText(/Discarded: Goods taken back/)).toBeOnTheScreen();
});

test('Try again books the sale once the cause is gone', async () => {
  const business = await createBusinessWithRejectedSale();
  const { staff, sale } = business;
  await launchOnNeedsReview(staff);
  await setCreditLimit(business, 50_000);

  await pressControl('Try again');
  await screen.findByText('Nothing needs review');

  expect(await staff.getRecord('sale', sale.payload.id)).toMatchObject({ invoiceNo: 'INV-00001' });
});

test('Edit and resend books the edited sale under the same id', async () => {
  const { staff, sale } = await createBusinessWithRejectedSale();
  await launchOnNeedsReview(staff);

  await pressControl('Edit and resend');
  await fireEventAsync.changeText(await screen.findByDisplayValue('4'), '2');
  await pressControl('Payment');
  await pressControl('Save sale');
  await screen.findAllByText('INV-00001');

  expect(await staff.getRecord('sale', sale.payload.id)).toMatchObject({ totalPaise: 10_000 });
});

test('a cash entry cannot be edited out of its closed day book', async () => {
  const { manager, staff, items } = await createBusiness();
  await staff.pushItem(items.buildCollection({ mode: 'cash', amountPaise: 50_000 }));
  await staff.applyItem(items.buildClosing());
  await launchOnNeedsReview(manager);

  await pressControl('Collection from Ganesh Kirana');

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.queryByText('Edit and resend')).not.toBeOnTheScreen();
});

test('a retry that is rejected again is announced', async () => {
  const { staff } = await createBusinessWithRejectedSale();
  await launchOnNeedsReview(staff);

  await pressControl('Try again');

  expect(await screen.findByText('It was refused again')).toBeOnTheScreen();
});

test('an offline decision shows as waiting and cannot be given twice', async () => {
  const { manager } = await createBusinessWithRejectedSale();
  const app = await launchOnNeedsReview(manager);
  await app.setOnline(false);

  await decideWithReason('Approve', 'Pays every Monday');

  expect(await screen.findByText('Your approval is waiting to sync.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Approve|Discard)$/ })).toBeNull();
});

test('a manager names another day book for a sale whose day book was deleted', async () => {
  const { manager, staff, items, ids } = await createBusiness();
  await manager.applyItem(buildItem('dayBook', 'delete', { id: ids.dayBook }));
  const sale = items.buildSale();
  await staff.pushItem(sale);
  const dayBook = await manager.applyItem(items.buildDayBook({ employeeId: staff.user.id }));
  await launchOnNeedsReview(manager);

  await pressControl('Choose day book');
  await pressControl('Station Road');
  await pressControl('Day book was changed');
  await pressControl('Approve');
  await screen.findByText('Nothing needs review');

  expect(await manager.getRecord('sale', sale.payload.id)).toMatchObject({ dayBookId: dayBook.id });
});

test('an entry with a malformed payload shows the money that is readable', async () => {
  const { manager, staff, items } = await createBusiness();
  const fields = { lines: [null], createdAt: 7, note: {}, paymentMode: 'cash', paidPaise: 5000 };
  await staff.pushItem(items.buildSale(fields));
  await launchOnNeedsReview(manager);

  await pressControl('Sale to Ganesh Kirana');

  expect(await screen.findByText('Unknown product')).toBeOnTheScreen();
  expect(screen.getByLabelText('Received: ₹50 cash')).toBeOnTheScreen();
});
