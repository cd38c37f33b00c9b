import { buildItem } from '@pheri/domain/testing/items.js';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { PNG_BYTES } from './support/createTestPhone.js';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import {
  drawSignature,
  getSyncedRecords,
  launchNewSale,
  openPaymentFor,
  PRODUCT_NAME,
  saveSale,
  waitForInvoice,
} from './support/saleActions.js';
import { enterText, pressControl } from './support/userActions.js';

async function downloadMedia(apiClient, key) {
  const response = await waitFor(async () => apiClient.agent.get(`/media/${key}`).expect(200));
  return new Uint8Array(response.body);
}

test('a signed, part-paid Market Only sale reaches the books with its signature', async () => {
  const { staff, admin, ids } = await createBusiness();
  const app = await launchNewSale(staff, ids);
  await openPaymentFor(4);

  await enterText('Amount received', '100');
  await drawSignature();
  await saveSale();

  const records = await getSyncedRecords(app, admin);
  expect(screen.getByLabelText('Total: ₹200.00')).toBeOnTheScreen();
  expect(records).toMatchObject({
    product: [{ stockQty: 6 }],
    customer: [{ balancePaise: 10_000 }],
  });
  expect(await downloadMedia(admin, records.sale[0].signatureKey)).toEqual(PNG_BYTES);
});

test('an offline sale shows a PENDING number until the phone reconnects', async () => {
  const { staff, ids } = await createBusiness();
  const app = await launchNewSale(staff, ids);
  await app.setOnline(false);
  await openPaymentFor(1);
  await saveSale();
  expect(screen.getByText(/^PENDING-[0-9A-F]{8}$/)).toBeOnTheScreen();

  await app.setOnline(true);

  expect(await screen.findByText('INV-00001')).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a double tap on Save sale makes one sale', async () => {
  const { staff, ids } = await createBusiness();
  const app = await launchNewSale(staff, ids);
  await app.setOnline(false);
  await openPaymentFor(1);
  const saveButton = screen.getByText('Save sale');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await waitForInvoice();

  expect(app.getClient().store.getState().outbox).toHaveLength(1);
});

test('a double tap on Payment does not press Save sale', async () => {
  const { staff, ids } = await createBusiness();
  const app = await launchNewSale(staff, ids);
  const saveItemsSpy = jest.spyOn(app.getClient().store, 'saveItems');
  await openPaymentFor(1);
  const saveButton = screen.getByText('Save sale');
  const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now());

  await fireEventAsync(saveButton, 'willAppear');
  await fireEventAsync.press(saveButton);
  clockSpy.mockRestore();

  expect(saveItemsSpy).not.toHaveBeenCalled();
});

test('going back from a signed Payment asks first', async () => {
  const { staff, ids } = await createBusiness();
  await launchNewSale(staff, ids);
  await openPaymentFor(1);
  await drawSignature();

  await pressControl('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a sale saved offline just before the app is killed arrives once, and leaves no draft', async () => {
  const { staff, admin, ids } = await createBusiness();
  const app = await launchNewSale(staff, ids);
  await app.setOnline(false);
  await openPaymentFor(1);
  // The write that would remove the draft never completes.
  jest.spyOn(app.getClient().userStorage, 'writeValue').mockReturnValue(new Promise(() => {}));
  await saveSale();

  const restartedApp = await app.restartApp();
  await restartedApp.setOnline(true);

  expect((await getSyncedRecords(restartedApp, admin)).sale).toHaveLength(1);
  expect(screen.queryByText('Unfinished sale')).toBeNull();
});

test('a price change that arrives on Payment does not change the total that is saved', async () => {
  const { staff, admin, ids } = await createBusiness();
  const app = await launchNewSale(staff, ids);
  await openPaymentFor(2);

  await admin.applyItem(buildItem('product', 'update', { id: ids.product, pricePaise: 6000 }));
  await screen.findByText(/Prices have just changed/);
  await saveSale();

  expect((await getSyncedRecords(app, admin)).sale).toMatchObject([{ totalPaise: 10_000 }]);
});

test('what is paid beyond the bill is saved as a collection against older dues', async () => {
  const { staff, admin, items, ids } = await createBusiness();
  const olderSale = await admin.applyItem(items.buildSale({ qty: 2 }));
  const app = await launchNewSale(staff, ids);
  await openPaymentFor(1);

  await enterText('Amount received', '80');
  await saveSale();

  expect((await getSyncedRecords(app, admin)).collection).toMatchObject([
    { mode: 'cash', allocations: [{ saleId: olderSale.id, amountPaise: 3000 }] },
  ]);
});

test('UPI without a reference is not saved', async () => {
  const { staff, ids } = await createBusiness();
  await launchNewSale(staff, ids);
  await openPaymentFor(1);

  await pressControl('UPI');
  await pressControl('Save sale');

  expect(screen.getByText('Enter the UPI reference, 6 to 30 characters')).toBeOnTheScreen();
});

test('a staff sale over the credit limit is invoiced once a manager approves it', async () => {
  const { staff, manager, admin, items, ids } = await createBusiness();
  await admin.applyItem(
    buildItem('customer', 'update', { id: ids.customer, creditLimitPaise: 10_000 }),
  );
  const app = await launchNewSale(staff, ids);
  await openPaymentFor(3);
  await pressControl('Credit');
  await screen.findByText(/^₹50 over the credit limit of ₹100/);

  await pressControl('Save sale');
  await pressControl('Send for approval');
  await screen.findByRole('tab', { name: 'Home' });
  const [reviewItem] = (await getSyncedRecords(app, admin)).reviewItem;
  await manager.applyItem(
    items.buildAcceptance({ clientId: reviewItem.id }, { reason: 'Festival' }),
  );

  expect(await admin.listRecords('sale')).toMatchObject([
    { balancePaise: 15_000, overrides: [{ code: 'CREDIT_LIMIT_EXCEEDED' }] },
  ]);
});

test('edit and resend keeps the id and time of the rejected sale', async () => {
  const { staff, admin, items } = await createBusiness();
  const rejectedItem = items.buildSale({ qty: 11 });
  await staff.pushItem(rejectedItem);
  const app = await launchSignedIn(staff);
  await app.openScreen('NewSale', { reviewItemId: rejectedItem.clientId });

  await enterText(`Quantity of ${PRODUCT_NAME}`, '10');
  await pressControl('Payment');
  await saveSale();

  const { id, createdAt } = rejectedItem.payload;
  expect((await getSyncedRecords(app, admin)).sale).toMatchObject([
    { id, createdAt, totalPaise: 50_000 },
  ]);
});

test('a rebill is paid by the payment kept from the cancelled sale', async () => {
  const { manager, admin, items } = await createBusiness();
  const sale = await admin.applyItem(
    items.buildSale({ qty: 2, paymentMode: 'cash', paidPaise: 10_000 }),
  );
  await admin.applyItem(items.buildCancellation(sale, { keepPaymentAsAdvance: true }));
  const app = await launchSignedIn(manager);
  await app.openScreen('NewSale', { rebillSaleId: sale.id });

  await pressControl('Payment');
  await saveSale();

  expect(await getSyncedRecords(app, admin)).toMatchObject({
    customer: [{ balancePaise: 0 }],
    dayBook: [{ expectedCashPaise: 10_000 }],
  });
});

test('a photo picked while the app was killed is attached to the sale', async () => {
  const { staff, admin, ids } = await createBusiness();
  const app = await launchNewSale(staff, ids);
  const { camera } = app.phone.device;
  await openPaymentFor(1);
  camera.pickPhoto.mockReturnValue(new Promise(() => {}));
  await pressControl('From gallery');
  camera.recoverPickedPhoto.mockResolvedValue(PNG_BYTES);

  const restartedApp = await app.restartApp();
  await pressControl('Unfinished sale');
  await pressControl('Payment');
  await screen.findByText('Receipt photo attached');
  await saveSale();

  const [sale] = (await getSyncedRecords(restartedApp, admin)).sale;
  expect(await downloadMedia(admin, sale.receiptPhotoKey)).toEqual(PNG_BYTES);
});

test('a denied camera permission leads to Settings', async () => {
  const { staff, ids } = await createBusiness();
  const { camera, links } = (await launchNewSale(staff, ids)).phone.device;
  camera.requestPermission.mockResolvedValue(false);
  await openPaymentFor(1);

  await pressControl('Receipt photo');
  await pressControl('Settings');

  expect(links.openSettings).toHaveBeenCalledTimes(1);
});
