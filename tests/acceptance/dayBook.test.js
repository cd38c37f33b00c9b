import { act, screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { enterText, openTab, pressControl } from './support/userActions.js';

const CASH_SALE = { qty: 10, paymentMode: 'cash', paidPaise: 50_000 };

async function closeDayBook() {
  await pressControl('Close day book');
  await pressControl('Yes, close it');
  await screen.findByText('This day book is closed');
}

/** Opens the closing form as staff who hold ₹500, and counts ₹400. */
async function countShortCash() {
  const business = await createBusiness();
  await business.staff.applyItem(business.items.buildSale(CASH_SALE));
  const app = await launchSignedIn(business.staff);
  await openTab('Day book');
  await pressControl('Close day book');
  await enterText('₹200 notes', '2');
  return { ...business, app };
}

test('a no-order visit made offline counts as visited', async () => {
  const { staff } = await createBusiness();
  const app = await launchSignedIn(staff);
  await app.setOnline(false);
  await pressControl('Start route');

  await pressControl('No order');
  await pressControl('Shop closed');
  await pressControl('Save visit');

  expect(await screen.findByText('No order · Shop closed')).toBeOnTheScreen();
  expect(screen.getByText(/1 of 1 visited/)).toBeOnTheScreen();
});

test('staff cannot add a sale to a closed day book', async () => {
  const { staff, items } = await createBusiness();
  await staff.applyItem(items.buildClosing());
  await launchSignedIn(staff);
  await openTab('Day book');
  await pressControl('Customers');
  await screen.findByText(/This day book is closed. Only an admin/);
  expect(screen.queryByText('New sale')).not.toBeOnTheScreen();

  await pressControl('Ganesh Kirana');
  await screen.findByRole('heading', { name: 'Ganesh Kirana' });

  expect(screen.queryByText('New sale')).not.toBeOnTheScreen();
});

test('closing with a cash difference requires notes', async () => {
  await countShortCash();

  await pressControl('Close day book');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  expect(screen.getByText('Counted ₹400. ₹100 short. Say why in the notes.')).toBeOnTheScreen();
});

test('a recount that matches closes without notes', async () => {
  const { app, manager, ids } = await countShortCash();
  await pressControl('Close day book');
  await screen.findByText('Fill this in');

  await enterText('Coins, in total', '100');
  await closeDayBook();
  await app.waitUntilSynced();

  expect(await manager.getRecord('dayBook', ids.dayBook)).toMatchObject({
    countedCashPaise: 50_000,
    notes: null,
  });
});

test('closing records the counted cash and the notes', async () => {
  const { app, manager, ids } = await countShortCash();

  await enterText('Closing notes', 'Paid ₹100 for parking');
  await closeDayBook();
  await app.waitUntilSynced();

  expect(await manager.getRecord('dayBook', ids.dayBook)).toMatchObject({
    status: 'closed',
    countedCashPaise: 40_000,
    notes: 'Paid ₹100 for parking',
  });
});

test('the cash to hand over includes an unsent sale that needs approval', async () => {
  const { staff, items } = await createBusiness();
  const app = await launchSignedIn(staff);
  await app.setOnline(false);
  const sale = items.buildSale({ ...CASH_SALE, qty: 11 });
  await act(() => app.getClient().store.saveItem(sale, { isForApproval: true }));

  await openTab('Day book');
  await pressControl('Close day book');

  expect(await screen.findByLabelText('Cash to hand over: ₹500')).toBeOnTheScreen();
});

test('a sale that syncs after a manager closed the day book is in review with its cash', async () => {
  const { manager, staff, items, ids } = await createBusiness();
  const app = await launchSignedIn(staff);
  await app.setOnline(false);
  await act(() => app.getClient().store.saveItem(items.buildSale(CASH_SALE)));
  await manager.applyItem(items.buildClosing());

  await app.setOnline(true);
  await screen.findByText('1 entry needs review');
  await app.waitUntilSynced();
  await openTab('Day book');

  expect(await screen.findByLabelText('Cash to hand over: ₹500')).toBeOnTheScreen();
  expect(await manager.listRecords('reviewItem')).toMatchObject([
    { code: 'DAY_BOOK_CLOSED', dayBookId: ids.dayBook, receivedPaise: 50_000 },
  ]);
});
