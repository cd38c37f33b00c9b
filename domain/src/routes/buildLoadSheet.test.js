import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLoadSheet } from './buildLoadSheet.js';

const buildOrder = (line) => ({
  totalPaise: 1000,
  balancePaise: 400,
  lines: [{ productId: 'soap', freeQty: 0, ...line }],
});
const ORDERS = [
  buildOrder({ qty: 2, isCase: true, unitsPerCase: 12, freeQty: 2 }),
  buildOrder({ qty: 6 }),
];

function buildWithStock(stockQty) {
  return buildLoadSheet(ORDERS, (id) => ({ id, name: 'Soap', stockQty }));
}

test('sums cases, pieces and free goods of a product into one row', () => {
  assert.deepEqual(
    buildWithStock(100).rows.map((row) => row.qty),
    [32],
  );
});

for (const [stockQty, expected] of [
  [32, 0],
  [30, 2],
  [-5, 32],
]) {
  test(`shortQty is ${expected} when stockQty is ${stockQty}`, () => {
    assert.equal(buildWithStock(stockQty).rows[0].shortQty, expected);
  });
}
