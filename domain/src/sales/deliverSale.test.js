import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildCreateItem } from '../testing/items.js';

async function createBusinessWithOrder() {
  const business = await createTestBusiness();
  const item = business.items.buildSale({ type: 'market_order', qty: 4 });
  return { ...business, order: await business.applyItem(business.users.staff, item) };
}

test('delivery turns the booking into a stock reduction', async () => {
  const { applyItem, getRecord, items, users, order } = await createBusinessWithOrder();

  await applyItem(users.staff, items.buildDelivery(order));

  assert.deepEqual([getRecord('product').stockQty, getRecord('product').bookedQty], [6, 0]);
});

test('an order is delivered only once', async () => {
  const { applyItem, items, users, order } = await createBusinessWithOrder();
  await applyItem(users.manager, items.buildDelivery(order));

  await assert.rejects(applyItem(users.staff, items.buildDelivery(order)), {
    code: 'INVALID_STATE',
  });
});

test('delivery checks the stock again', async () => {
  const { applyItem, items, users, order } = await createBusinessWithOrder();
  await applyItem(users.staff, items.buildSale({ qty: 7 }));

  await assert.rejects(applyItem(users.staff, items.buildDelivery(order)), {
    code: 'INSUFFICIENT_STOCK',
  });
});

test('a closed day book does not stop a delivery', async () => {
  const { applyItem, items, users, order } = await createBusinessWithOrder();
  await applyItem(users.staff, items.buildClosing());

  const sale = await applyItem(users.staff, items.buildDelivery(order));

  assert.equal(sale.status, 'delivered');
});

test('staff without the customer on their routes may not deliver', async () => {
  const { applyItem, items, users, order } = await createBusinessWithOrder();

  await assert.rejects(applyItem(users.otherStaff, items.buildDelivery(order)), {
    code: 'CUSTOMER_NOT_ON_ROUTE',
  });
});

test('deliveryRouteIds let another employee deliver', async () => {
  const { applyItem, items, ids, users, order } = await createBusinessWithOrder();
  const route = await applyItem(users.manager, buildCreateItem('route', { name: 'Van' }));
  const fields = {
    employeeId: users.otherStaff.id,
    routeId: route.id,
    deliveryRouteIds: [ids.route],
  };
  await applyItem(users.manager, items.buildDayBook(fields));

  const sale = await applyItem(users.otherStaff, items.buildDelivery(order));

  assert.deepEqual([sale.deliveredBy, sale.employeeId], [users.otherStaff.id, users.staff.id]);
});

test('refused goods are credited by a numbered credit note', async () => {
  const { pushItem, getRecord, items, users, order } = await createBusinessWithOrder();
  const refusedLines = [{ lineIndex: 0, qty: 1 }];

  const outcome = await pushItem(users.staff, items.buildDelivery(order, { refusedLines }));

  assert.equal(outcome.creditNoteNo, 'CN-00001');
  assert.equal(getRecord('sale', order.id).balancePaise, 15_000);
});

test('a delivery with refused goods needs stock only for the rest', async () => {
  const { applyItem, getRecord, items, users, order } = await createBusinessWithOrder();
  await applyItem(users.staff, items.buildSale({ qty: 8 }));

  await applyItem(
    users.staff,
    items.buildDelivery(order, { refusedLines: [{ lineIndex: 0, qty: 2 }] }),
  );

  assert.equal(getRecord('product').stockQty, 0);
});

test('goods refused as damaged leave stock', async () => {
  const { applyItem, getRecord, items, users, order } = await createBusinessWithOrder();
  const refusedLines = [{ lineIndex: 0, qty: 2, isSaleable: false }];

  await applyItem(users.staff, items.buildDelivery(order, { refusedLines }));

  assert.equal(getRecord('product').stockQty, 6);
});

test('a delivery cannot overwrite the credit note whose id equals its clientId', async () => {
  const { applyItem, items, users, order } = await createBusinessWithOrder();
  const creditNote = await applyItem(users.manager, items.buildUninvoicedReturn());
  const delivery = items.buildDelivery(order, { refusedLines: [{ lineIndex: 0, qty: 1 }] });

  await assert.rejects(applyItem(users.staff, { ...delivery, clientId: creditNote.id }), {
    code: 'ALREADY_EXISTS',
  });
});

test('a signature at delivery keeps the signature of the order', async () => {
  const { applyItem, items, users } = await createTestBusiness();
  const order = await applyItem(
    users.staff,
    items.buildSale({ type: 'market_order', signatureKey: randomUUID() }),
  );
  const signatureKey = randomUUID();

  const sale = await applyItem(users.staff, items.buildDelivery(order, { signatureKey }));

  assert.deepEqual([sale.orderSignatureKey, sale.signatureKey], [order.signatureKey, signatureKey]);
});
