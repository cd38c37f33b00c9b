import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listPriceSchema, replaceListPrice } from './listPrices.js';

const wholesalePrice = { priceListId: 'wholesale', pricePaise: 900 };
const hotelPrice = { priceListId: 'hotels', pricePaise: 950 };

test('two null prices remove only the entry of priceListId', () => {
  const prices = { pricePaise: null, casePricePaise: null };

  assert.deepEqual(replaceListPrice([wholesalePrice, hotelPrice], 'hotels', prices), [
    wholesalePrice,
  ]);
});

test('rejects casePricePaise without pricePaise', () => {
  const { error } = listPriceSchema.safeParse({ pricePaise: null, casePricePaise: 20_000 });

  assert.deepEqual(error.issues[0].path, ['pricePaise']);
});
