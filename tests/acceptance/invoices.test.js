import { randomUUID } from 'node:crypto';
import { addDays, toIndiaDate, toUtcTime } from '@pheri/domain/common/indiaDate.js';
import { act, screen } from '@testing-library/react-native';
import { PNG_BYTES } from './support/createTestPhone.js';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { shareOpenDocument } from './support/shareOpenDocument.js';
import { enterText, pressControl } from './support/userActions.js';

/** Opens, as the user named `role`, a ₹200 sale by staff of which ₹100 is paid. */
async function openInvoice(role, saleFields) {
  const business = await createBusiness();
  const item = business.items.buildSale({
    qty: 4,
    paymentMode: 'cash',
    paidPaise: 10_000,
    ...saleFields,
  });
  const { id: saleId } = await business.staff.applyItem(item);
  const app = await launchSignedIn(business[role]);
  await app.openScreen('InvoiceView', { saleId });
  return { ...business, app, saleId };
}

/** Opens a signed sale of 4 pieces that staff saved offline. */
async function openOfflineInvoice() {
  const business = await createBusiness();
  const app = await launchSignedIn(business.staff);
  await app.setOnline(false);
  const { store, mediaStore } = app.getClient();
  const item = business.items.buildSale({
    qty: 4,
    signatureKey: await mediaStore.saveMedia('signature', PNG_BYTES),
  });
  await act(() => store.saveItem(item));
  await app.openScreen('InvoiceView', { saleId: item.payload.id, isNew: true });
  await screen.findByText(/^PENDING-/);
  return { ...business, app };
}

test('cancelling a sale restores stock and balance, and the invoice shows "Cancelled"', async () => {
  const { app, admin, ids } = await openInvoice('manager');

  await pressControl('Cancel bill');
  await enterText('Reason', 'Billed by mistake');
  await pressControl('Cancel bill');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText(/Billed by mistake/)).toBeOnTheScreen();
  await app.waitUntilSynced();
  expect(await admin.getRecord('product', ids.product)).toMatchObject({ stockQty: 10 });
  expect(await admin.getRecord('customer', ids.customer)).toMatchObject({ balancePaise: 0 });
});

test('cancelling needs a reason', async () => {
  await openInvoice('manager');

  await pressControl('Cancel bill');
  await pressControl('Cancel bill');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

test('"Cancel and rebill" keeps the payment and opens a copy of the sale', async () => {
  const { app, admin, ids } = await openInvoice('manager');

  await pressControl('Cancel and rebill');
  await pressControl('Wrong items or price');
  await pressControl('Cancel and rebill');

  expect(await screen.findByDisplayValue('4')).toBeOnTheScreen();
  await app.waitUntilSynced();
  expect(await admin.getRecord('customer', ids.customer)).toMatchObject({ balancePaise: -10_000 });
});

test('a rebill continues after the manager starts a day book for it', async () => {
  const { app, staff, items } = await openInvoice('manager', { type: 'market_order' });
  await act(() => staff.applyItem(items.buildClosing()));
  await act(() => app.getClient().syncEngine.runSync());
  await pressControl('Cancel and rebill');
  await pressControl('Wrong items or price');
  await pressControl('Cancel and rebill');

  await pressControl('New day book');
  await pressControl('Assign day book');

  expect(await screen.findByDisplayValue('4')).toBeOnTheScreen();
});

test('a request by staff cancels the sale only once a manager approves it', async () => {
  const { app, manager, items } = await openInvoice('staff');
  await pressControl('Ask to cancel');
  await pressControl('Wrong shop');
  await pressControl('Send for approval');
  await screen.findByText('A request to cancel this bill is waiting for approval.');
  await app.waitUntilSynced();
  expect(screen.getByText('Part paid')).toBeOnTheScreen();

  const [{ id: clientId }] = await manager.listRecords('reviewItem');
  await act(() => manager.applyItem(items.buildAcceptance({ clientId }, { reason: 'Checked' })));
  await act(() => app.getClient().syncEngine.runSync());

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('an offline sale is shared as a provisional bill with its signature', async () => {
  const { app } = await openOfflineInvoice();

  const { html } = await shareOpenDocument(app);

  expect(html).toContain('Provisional bill, not a tax invoice');
  expect(html).toContain(Buffer.from(PNG_BYTES).toString('base64'));
});

test('a signature that was never uploaded does not stop sharing', async () => {
  const { app } = await openInvoice('manager', { signatureKey: randomUUID() });

  expect((await shareOpenDocument(app)).html).toContain('Signature on record');
});

test('a sale that the server rejects while it is open leads to Needs review', async () => {
  const { app, admin, items } = await openOfflineInvoice();
  await act(() => admin.applyItem(items.buildSale({ qty: 8 })));

  await app.setOnline(true);
  await pressControl('Open Needs review');

  expect(await screen.findByText('Edit and resend')).toBeOnTheScreen();
});

test('an invoice older than the cache is found by its number', async () => {
  const { admin, manager, staff, items } = await createBusiness();
  const date = addDays(toIndiaDate(new Date()), -100);
  const dayBook = await admin.applyItem(items.buildDayBook({ date, employeeId: staff.user.id }));
  await admin.applyItem(
    items.buildSale({ dayBookId: dayBook.id, createdAt: toUtcTime(date, '11:00') }),
  );
  const app = await launchSignedIn(manager);
  expect(app.getClient().store.getState().tables.sale.listRecords()).toEqual([]);

  await app.openScreen('Invoices');
  await enterText('Search number or shop', '00001');
  await pressControl('Ganesh Kirana');

  expect(await screen.findByLabelText('Total: ₹50.00')).toBeOnTheScreen();
});

test('the invoice list keeps to the employee that it is opened for', async () => {
  const { manager, staff, otherStaff, items } = await createBusiness();
  const employeeId = otherStaff.user.id;
  const dayBook = await manager.applyItem(items.buildDayBook({ employeeId }));
  await staff.applyItem(items.buildSale());
  await otherStaff.applyItem(items.buildSale({ dayBookId: dayBook.id }));
  const app = await launchSignedIn(manager);

  await app.openScreen('Invoices', { from: dayBook.date, employeeId });

  expect(await screen.findByText(/INV-00002/)).toBeOnTheScreen();
  expect(screen.queryByText(/INV-00001/)).toBeNull();
});

test('the load sheet shows what the stock lacks for the orders of a route', async () => {
  const { staff, items, ids } = await createBusiness();
  await staff.pushItems([7, 6].map((qty) => items.buildSale({ type: 'market_order', qty })));
  const app = await launchSignedIn(staff);

  await app.openScreen('LoadSheet', { routeId: ids.route });

  expect(await screen.findByText('Short by 3 pcs')).toBeOnTheScreen();
  expect((await shareOpenDocument(app)).html).toContain('<b>3 pcs</b>');
});
