import { screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import {
  drawSignature,
  getSyncedRecords,
  giveOverrideReason,
  launchNewSale,
  openPaymentFor,
  PRODUCT_NAME,
  saveSale,
} from './support/saleActions.js';
import { enterText, pressControl } from './support/userActions.js';

async function launchDelivery(apiClient, order) {
  const app = await launchSignedIn(apiClient);
  await app.openScreen('DeliverOrder', { saleId: order.id });
  return app;
}

async function markDelivered() {
  await pressControl('Mark delivered');
  await screen.findByText('Order delivered');
}

test('a Market Order lowers the stock only when it is delivered', async () => {
  const { staff, admin, ids } = await createBusiness();
  const app = await launchNewSale(staff, ids);
  await pressControl('Market Order');
  await openPaymentFor(2);
  await saveSale();
  expect((await getSyncedRecords(app, admin)).product).toMatchObject([{ stockQty: 10 }]);

  await app.openScreen('Deliveries');
  await pressControl('Ganesh Kirana');
  await drawSignature();
  await markDelivered();

  expect(await getSyncedRecords(app, admin)).toMatchObject({
    sale: [{ status: 'delivered', signatureKey: expect.any(String) }],
    product: [{ stockQty: 8 }],
  });
});

test('refused goods are credited, and only the saleable ones stay in stock', async () => {
  const { staff, admin, items } = await createBusiness();
  const order = await staff.applyItem(items.buildSale({ type: 'market_order', qty: 5 }));
  const app = await launchDelivery(staff, order);

  await pressControl('The shop refused some goods');
  await enterText(PRODUCT_NAME, '3');
  await pressControl('Both');
  await enterText(`Damaged: ${PRODUCT_NAME}`, '1');
  await screen.findByLabelText('Credit for refused goods: −₹150.00');
  await markDelivered();

  expect(await getSyncedRecords(app, admin)).toMatchObject({
    creditNote: [{ totalPaise: 15_000 }],
    product: [{ stockQty: 7 }],
  });
});

test('an admin delivers more than the stock by giving a reason', async () => {
  const { staff, admin, items } = await createBusiness();
  const order = await staff.applyItem(items.buildSale({ type: 'market_order', qty: 5 }));
  await staff.applyItem(items.buildSale({ qty: 8 }));
  const app = await launchDelivery(admin, order);

  await pressControl('Mark delivered');
  await giveOverrideReason('Stock not entered yet');
  await screen.findByText('Order delivered');

  expect((await getSyncedRecords(app, admin)).product).toMatchObject([{ stockQty: -3 }]);
});

test('a delivery leads to collecting what the shop owes', async () => {
  const { staff, items } = await createBusiness();
  await launchDelivery(staff, await staff.applyItem(items.buildSale({ type: 'market_order' })));
  await markDelivered();

  await pressControl('Collect payment');

  expect(await screen.findByText('New collection')).toBeOnTheScreen();
});
