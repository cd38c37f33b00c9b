import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planPriceChanges, priceChangeSchema } from './priceChanges.js';

const wholesalePrice = { priceListId: 'wholesale', pricePaise: 900 };
const product = {
  active: true,
  pricePaise: 1005,
  casePricePaise: 24_000,
  listPrices: [wholesalePrice],
};
const change = { category: 'all', scope: 'standard', direction: 'raise', changeBp: 1000 };

test('raises the piece and case prices, rounding half up', () => {
  const [{ fields }] = planPriceChanges([product], change);

  assert.deepEqual(fields, { pricePaise: 1106, casePricePaise: 26_400 });
});

test('the scope "all" also changes list prices', () => {
  const [{ fields }] = planPriceChanges([product], { ...change, scope: 'all' });

  assert.deepEqual(fields.listPrices, [
    { priceListId: 'wholesale', pricePaise: 990, casePricePaise: null },
  ]);
});

test('a list without its own price starts from the standard price', () => {
  const [{ fields }] = planPriceChanges([product], {
    ...change,
    scope: 'hotels',
    direction: 'lower',
  });

  assert.deepEqual(fields, {
    listPrices: [
      wholesalePrice,
      { priceListId: 'hotels', pricePaise: 905, casePricePaise: 21_600 },
    ],
  });
});

test('skips a product without a price', () => {
  assert.deepEqual(planPriceChanges([{ ...product, pricePaise: null }], change), []);
});

test('rejects a change of 100%', () => {
  assert.equal(priceChangeSchema.safeParse({ ...change, changeBp: 10_000 }).success, false);
});
