import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterProducts } from './filterProducts.js';

const DEFAULTS = { active: true, stockQty: 9, reorderLevel: 5, pricePaise: 100, categoryId: null };
const PRODUCTS = [
  { ...DEFAULTS, id: 'tea', categoryId: 'drinks' },
  { ...DEFAULTS, id: 'salt', stockQty: 5 },
  { ...DEFAULTS, id: 'soap', pricePaise: null },
  { ...DEFAULTS, id: 'cola', categoryId: 'drinks', stockQty: 0, active: false },
];
const EXPECTED_IDS = {
  all: ['tea', 'salt', 'soap'],
  lowStock: ['salt'],
  scheme: ['tea'],
  noPrice: ['soap'],
  inactive: ['cola'],
  drinks: ['tea'],
};

for (const [filter, expectedIds] of Object.entries(EXPECTED_IDS)) {
  test(`the filter "${filter}" returns ${expectedIds.join(', ')}`, () => {
    const products = filterProducts(PRODUCTS, filter, new Map([['tea', [{}]]]));

    assert.deepEqual(
      products.map(({ id }) => id),
      expectedIds,
    );
  });
}
