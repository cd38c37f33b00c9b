import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planStockMove, stockAdjustmentSchema } from './stockAdjustment.js';

const product = { stockQty: 100, unitsPerCase: 24 };
const buildAdjustment = (fields) => ({
  mode: 'count',
  caseQty: 2,
  looseQty: 6,
  cause: 'stockCount',
  ...fields,
});

function listInvalidFields(fields) {
  const { error } = stockAdjustmentSchema.safeParse(buildAdjustment(fields));
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

for (const [mode, expectedDelta] of Object.entries({ add: 54, remove: -54, count: -46 })) {
  test(`2 cases and 6 pieces in the mode "${mode}" change a stock of 100 by ${expectedDelta}`, () => {
    assert.equal(planStockMove(product, buildAdjustment({ mode })).qtyDelta, expectedDelta);
  });
}

test('a purchase is recorded with the reason "receive"', () => {
  const adjustment = buildAdjustment({ mode: 'add', cause: 'purchase' });

  assert.equal(planStockMove(product, adjustment).reason, 'receive');
});

test('accepts a count of 0', () => {
  assert.deepEqual(listInvalidFields({ caseQty: null, looseQty: 0 }), []);
});

test('rejects a count with no quantity', () => {
  assert.deepEqual(listInvalidFields({ caseQty: null, looseQty: null }), ['looseQty']);
});

test('rejects the cause "other" without a note', () => {
  assert.deepEqual(listInvalidFields({ cause: 'other', note: ' ' }), ['note']);
});
