import { screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { shareOpenDocument } from './support/shareOpenDocument.js';
import { enterText, pressControl } from './support/userActions.js';

const PRODUCT_NAME = 'Tea Gold 250 g';

/** Returns a business whose staff sold all of a stock of 20 at ₹50 on credit. */
async function createBusinessWithSale() {
  const business = await createBusiness();
  const { admin, staff, items } = business;
  await admin.applyItem(items.buildStockMove({ qtyDelta: 10, note: 'Delivery' }));
  return { ...business, sale: await staff.applyItem(items.buildSale({ qty: 20 })) };
}

async function openReturnForm() {
  const business = await createBusinessWithSale();
  const app = await launchSignedIn(business.staff);
  await app.openScreen('NewReturn', { customerId: business.ids.customer });
  await pressControl('INV-00001');
  return { ...business, app };
}

async function saveReturn() {
  await pressControl('Save return');
  await enterText('Reason', 'Old stock');
  await pressControl('Make credit note');
}

test('a return credits every piece and restocks only the saleable ones', async () => {
  const { admin, ids } = await openReturnForm();

  await enterText(PRODUCT_NAME, '5');
  await pressControl('Both');
  await enterText(`Damaged: ${PRODUCT_NAME}`, '2');
  await saveReturn();

  expect(await screen.findByText('CN-00001')).toBeOnTheScreen();
  expect(await admin.getRecord('product', ids.product)).toMatchObject({ stockQty: 3 });
  expect(await admin.getRecord('customer', ids.customer)).toMatchObject({ balancePaise: 75_000 });
});

test('returning a whole bill offline gives a provisional credit note to share', async () => {
  const { app } = await openReturnForm();
  await app.setOnline(false);

  await enterText(PRODUCT_NAME, '20');
  await saveReturn();

  expect((await shareOpenDocument(app)).html).toContain('Provisional credit note');
});

test('"Done" closes a new credit note', async () => {
  await openReturnForm();
  await enterText(PRODUCT_NAME, '5');
  await saveReturn();

  await pressControl('Done');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the quantity stops at what the bill holds', async () => {
  await openReturnForm();

  await enterText(PRODUCT_NAME, '21');

  expect(screen.getByLabelText(PRODUCT_NAME)).toHaveDisplayValue('20');
});

test('damaged goods past the write-off limit go to a manager', async () => {
  const { app, manager } = await openReturnForm();

  await enterText(PRODUCT_NAME, '11');
  await pressControl('Damaged');
  await saveReturn();
  await pressControl('Send for approval');
  await screen.findByRole('tab', { name: 'Home' });
  await app.waitUntilSynced();

  expect(await manager.listRecords('reviewItem')).toMatchObject([
    { code: 'ADJUSTMENT_NOT_ALLOWED', amountPaise: 55_000 },
  ]);
});

test('a rejected return is edited and resent under its own id', async () => {
  const { staff, items, sale } = await createBusinessWithSale();
  const item = items.buildReturn(sale, { qty: 11, isSaleable: false });
  await staff.pushItem(item);
  const app = await launchSignedIn(staff);

  await app.openScreen('NewReturn', { reviewItemId: item.clientId });
  await pressControl(`One less: ${PRODUCT_NAME}`);
  await saveReturn();

  await screen.findByText('CN-00001');
  expect(await staff.getRecord('creditNote', item.payload.id)).toMatchObject({
    lines: [{ qty: 10, isSaleable: false }],
  });
});

test('a manager credits goods without a bill at a rate of their choice', async () => {
  const { manager, ids } = await createBusiness();
  const app = await launchSignedIn(manager);
  await app.openScreen('NewReturn', { customerId: ids.customer });

  await pressControl('Return without a bill');
  await pressControl('Add product');
  await pressControl(PRODUCT_NAME);
  await enterText('Rate for 1 pcs', '42.50');
  await saveReturn();

  await screen.findByText('CN-00001');
  expect(await manager.getRecord('customer', ids.customer)).toMatchObject({ balancePaise: -4250 });
});
