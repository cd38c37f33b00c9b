import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getUnitPricePaise } from './getUnitPricePaise.js';

const PRODUCT = {
  pricePaise: 1000,
  unitsPerCase: 12,
  casePricePaise: 11_500,
  listPrices: [
    { priceListId: 'wholesale', pricePaise: 900, casePricePaise: 10_000 },
    { priceListId: 'hotels', pricePaise: 980 },
  ],
};

const PRICE_CASES = [
  [null, false, 1000],
  [null, true, 11_500],
  ['wholesale', false, 900],
  ['wholesale', true, 10_000],
  ['hotels', true, 11_500],
  ['unpriced', false, 1000],
];

for (const [priceListId, isCase, expectedPaise] of PRICE_CASES) {
  test(`returns ${expectedPaise} for priceListId ${priceListId} and isCase ${isCase}`, () => {
    assert.equal(getUnitPricePaise(PRODUCT, priceListId, isCase), expectedPaise);
  });
}

test('a case without a price of its own costs its pieces', () => {
  assert.equal(getUnitPricePaise({ ...PRODUCT, casePricePaise: null }, 'hotels', true), 11_760);
});
