import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildCreateItem } from '../testing/items.js';
import { splitIntoCases } from './stockLevels.js';

const REFUSED_MOVES = [
  [{ reason: 'adjust', qtyDelta: -1 }, 'INVALID_PAYLOAD'],
  [{ reason: 'adjust', qtyDelta: 0, note: 'Count' }, 'INVALID_PAYLOAD'],
  [{ reason: 'receive', qtyDelta: -1 }, 'INVALID_PAYLOAD'],
  [{ reason: 'sale', qtyDelta: -1, note: 'Sold' }, 'INVALID_PAYLOAD'],
  [{ reason: 'adjust', qtyDelta: -11, note: 'Count' }, 'INSUFFICIENT_STOCK'],
];

for (const [fields, code] of REFUSED_MOVES) {
  test(`a stock move of ${JSON.stringify(fields)} is ${code}`, async () => {
    const { applyItem, items, users } = await createTestBusiness();

    await assert.rejects(applyItem(users.manager, items.buildStockMove(fields)), { code });
  });
}

test('an adjustment records who made it and why', async () => {
  const { applyItem, getRecord, items, users } = await createTestBusiness();

  const move = await applyItem(
    users.manager,
    items.buildStockMove({ reason: 'adjust', qtyDelta: -3, note: 'Rats' }),
  );

  assert.deepEqual(
    [move.byUserId, move.note, getRecord('product').stockQty],
    [users.manager.id, 'Rats', 7],
  );
});

test('a receipt with one unknown product receives nothing', async () => {
  const { pushItem, getRecord, ids, users } = await createTestBusiness();
  const lines = [ids.product, ids.route].map((productId) => ({ productId, qty: 5 }));

  const outcome = await pushItem(users.manager, buildCreateItem('stockReceipt', { lines }));

  assert.deepEqual([outcome.code, getRecord('product').stockQty], ['NOT_FOUND', 10]);
});

test('the opening stock can be corrected only before the first transaction', async () => {
  const { applyItem, updateRecord, items, users } = await createTestBusiness();
  assert.equal((await updateRecord('product', { openingStockQty: 4 })).stockQty, 4);

  await applyItem(users.staff, items.buildSale());

  await assert.rejects(updateRecord('product', { openingStockQty: 9 }), {
    code: 'HAS_TRANSACTIONS',
  });
});

test('342 pieces in cases of 24 are 14 cases and 6 pieces', () => {
  assert.deepEqual(splitIntoCases(342, 24), { caseQty: 14, looseQty: 6 });
});
