import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';

test('a Market Only sale reduces stock at save', async () => {
  const { applyItem, getRecord, items, users } = await createTestBusiness();

  await applyItem(users.staff, items.buildSale({ qty: 4 }));

  assert.equal(getRecord('product').stockQty, 6);
});

test('the balance rises by totalPaise less paidPaise', async () => {
  const { applyItem, getRecord, items, users } = await createTestBusiness();

  await applyItem(users.staff, items.buildSale({ qty: 4, paymentMode: 'cash', paidPaise: 15_000 }));

  assert.equal(getRecord('customer').balancePaise, 5000);
});

test('rejects a quantity above the stock, summed over the lines', async () => {
  const { applyItem, items, users } = await createTestBusiness();
  const lines = [items.buildLine({ qty: 6 }), items.buildLine({ qty: 5 })];

  await assert.rejects(applyItem(users.staff, items.buildSale({ lines })), {
    code: 'INSUFFICIENT_STOCK',
  });
});
