import { buildItem } from '@pheri/domain/testing/items.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import * as appTextModule from '../../mobile/src/components/AppText.js';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import {
  addProduct,
  getSyncedRecords,
  giveOverrideReason,
  launchNewSale,
  openNewSale,
  openPaymentFor,
  PRODUCT_NAME,
  saveSale,
  waitForInvoice,
} from './support/saleActions.js';
import { enterText, openTab, pressControl } from './support/userActions.js';

test('staff cannot bill more than the stock', async () => {
  const { staff, admin, items, ids } = await createBusiness();
  await admin.applyItem(items.buildSale({ qty: 7 }));
  await launchNewSale(staff, ids);

  await openPaymentFor(5);

  expect(
    screen.getByText(`Insufficient stock: 5 of ${PRODUCT_NAME} needed, 3 in stock.`),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Save sale')).toBeNull();
});

test('a quantity that needs booked stock shows a warning', async () => {
  const { staff, admin, items, ids } = await createBusiness();
  await admin.applyItem(items.buildSale({ type: 'market_order', qty: 8 }));
  await launchNewSale(staff, ids);

  await addProduct(3);

  expect(screen.getByText('8 pcs of this stock booked for other orders')).toBeOnTheScreen();
});

test('an admin sells more than the stock by giving a reason', async () => {
  const { admin, ids } = await createBusiness();
  const app = await launchNewSale(admin, ids);
  await openPaymentFor(12);

  await pressControl('Save sale');
  await giveOverrideReason('Stock not entered yet');
  await waitForInvoice();

  expect(await getSyncedRecords(app, admin)).toMatchObject({
    sale: [{ overrides: [{ code: 'INSUFFICIENT_STOCK', reason: 'Stock not entered yet' }] }],
    product: [{ stockQty: -2 }],
  });
});

test('goods sold out offline cannot be sold again after a restart', async () => {
  const { staff, ids } = await createBusiness();
  const app = await launchNewSale(staff, ids);
  await app.setOnline(false);
  await openPaymentFor(10);
  await saveSale();

  await openNewSale(await app.restartApp(), ids);

  expect(await screen.findByText('Out of stock')).toBeOnTheScreen();
  expect(screen.queryByLabelText(`Add ${PRODUCT_NAME}`)).toBeNull();
});

test("four taps from the day book repeat the last order for full cash at today's price", async () => {
  const { staff, otherStaff, admin, items, ids } = await createBusiness();
  const otherDayBook = await admin.applyItem(
    items.buildDayBook({ employeeId: otherStaff.user.id }),
  );
  await otherStaff.applyItem(items.buildSale({ qty: 3, dayBookId: otherDayBook.id }));
  await admin.applyItem(buildItem('product', 'update', { id: ids.product, pricePaise: 6000 }));
  const app = await launchSignedIn(staff);
  await openTab('Day book');

  for (const label of ['New sale', 'Repeat last order', 'Payment', 'Save sale']) {
    await pressControl(label);
  }
  await waitForInvoice();

  const { sale: sales } = await getSyncedRecords(app, admin);
  expect(sales.filter((sale) => sale.dayBookId === ids.dayBook)).toMatchObject([
    { totalPaise: 18_000, paidPaise: 18_000, paymentMode: 'cash' },
  ]);
});

test('Home offers an unfinished sale after a restart', async () => {
  const { staff, ids } = await createBusiness();
  const app = await launchNewSale(staff, ids);
  await addProduct(4);

  await app.restartApp();
  await pressControl('Unfinished sale');

  expect(await screen.findByLabelText(`Quantity of ${PRODUCT_NAME}`)).toHaveDisplayValue('4');
});

test('a sale to another shop leaves an unfinished sale as it was', async () => {
  const { staff, admin, items, ids } = await createBusiness();
  await admin.applyItem(items.buildCustomer({ name: 'City Mart' }));
  const app = await launchNewSale(staff, ids);
  await addProduct(4);
  await pressControl('Back');

  await app.openScreen('NewSale');
  await pressControl('City Mart');
  await openPaymentFor(1);
  await saveSale();
  await openNewSale(app, ids);

  expect(await screen.findByLabelText(`Quantity of ${PRODUCT_NAME}`)).toHaveDisplayValue('4');
});

test.each([
  ['staff', 0],
  ['manager', 1],
])('role %s has %i price fields on an item', async (role, expectedCount) => {
  const business = await createBusiness();
  await launchNewSale(business[role], business.ids);
  await addProduct(1);

  await pressControl(PRODUCT_NAME);

  await screen.findByLabelText('Trade discount');
  expect(screen.queryAllByLabelText('Price')).toHaveLength(expectedCount);
});

test('scanning a barcode shows only its product', async () => {
  const { staff, admin, items, ids } = await createBusiness();
  await admin.applyItem(items.buildProduct({ name: 'Bath Soap', barcode: '8901234567890' }));
  await launchNewSale(staff, ids);

  await pressControl('Scan barcode');
  await fireEventAsync(await screen.findByTestId('camera'), 'barcodeScanned', {
    data: '8901234567890',
  });

  expect(screen.getByLabelText('Add Bath Soap')).toBeOnTheScreen();
  expect(screen.queryByText(PRODUCT_NAME)).toBeNull();
});

test('changing a quantity in a 60-line sale renders its row and the total once, and nothing else', async () => {
  const { staff, admin, items, ids } = await createBusiness();
  const products = Array.from({ length: 60 }, (_value, index) =>
    items.buildProduct({ name: `Product ${index}` }),
  );
  const lines = products.map(({ payload }) => items.buildLine({ productId: payload.id }));
  await admin.pushItems([...products, items.buildSale({ lines })]);
  const appTextSpy = jest.spyOn(appTextModule, 'AppText');
  const app = await launchNewSale(staff, ids);
  await app.setOnline(false);
  await pressControl('Repeat last order');
  const quantityInput = await screen.findByLabelText('Quantity of Product 2');
  appTextSpy.mockClear();

  await fireEventAsync.changeText(quantityInput, '2');

  const renderedTexts = appTextSpy.mock.calls.map(([props]) => props.children);
  appTextSpy.mockRestore();
  const rowTexts = ['Product 2', '₹50', '9 pcs left', '₹100', 'pcs'];
  const totalTexts = ['60 items, with tax', '₹3,050.00', 'Payment'];
  expect(renderedTexts).toEqual([...rowTexts, ...totalTexts]);
});

test('offline: 2 cases and 6 pieces, 12 + 1 free, less 2%, three packs returned damaged', async () => {
  const { staff, admin, items, ids } = await createBusiness();
  const caseFields = { unitsPerCase: 24, casePricePaise: 115_000, taxRateBp: 500 };
  await admin.applyItem(buildItem('product', 'update', { id: ids.product, ...caseFields }));
  await admin.applyItem(items.buildStockMove({ qtyDelta: 90 }));
  await admin.applyItem(items.buildScheme({ minQty: 12, freeQty: 1 }));
  const app = await launchNewSale(staff, ids);
  await app.setOnline(false);

  await addProduct(6);
  await enterText(`Cases of ${PRODUCT_NAME}`, '2');
  await screen.findByText('6 more for 1 free');
  await pressControl('Discount and note');
  await enterText('Trade discount', '2');
  await pressControl('Done');
  await pressControl('Payment');
  await pressControl('Credit');
  await saveSale();
  await pressControl('Return goods');
  await enterText(PRODUCT_NAME, '3');
  await pressControl('Damaged');
  await pressControl('Save return');
  await pressControl('Damaged pack');
  await pressControl('Make credit note');
  await screen.findByText('Share PDF');
  await app.setOnline(true);

  // (2 × ₹1,150 + 6 × ₹50) × 0.98 × 1.05 = ₹2,675.40. The loose line is ₹308.70 for 6 + 4 pieces.
  expect(await getSyncedRecords(app, admin)).toMatchObject({
    sale: [{ invoiceNo: 'INV-00001', totalPaise: 267_540 }],
    creditNote: [{ creditNoteNo: 'CN-00001', totalPaise: 9261 }],
    customer: [{ balancePaise: 267_540 - 9261 }],
    product: [{ stockQty: 100 - 54 - 4 }],
  });
});
