import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTestOffer, buildTestScheme } from '../testing/saleDrafts.js';
import { buildRebillFields, buildRepeatItems, buildResendFields } from './buildDraft.js';
import { getValidSignatureKey } from './buildSaleIntents.js';
import { EMPTY_ITEM } from './draftItems.js';
import { summarizeOrderHistory } from './summarizeOrderHistory.js';

function buildSale(lineFields, fields) {
  const line = { productId: 'soap', qty: 2, unitPricePaise: 900, taxRateBp: 0, ...lineFields };
  return { lines: [line], status: 'delivered', paidPaise: 0, refundedPaise: 0, ...fields };
}

test('a repeated order copies quantities without prices, discounts or free goods', () => {
  const sale = buildSale({ discountBp: 500, freeQty: 1 });

  assert.deepEqual(
    buildRepeatItems(sale, () => buildTestOffer()),
    { soap: { ...EMPTY_ITEM, looseQty: 2 } },
  );
});

test('a repeated order turns cases of a former size into pieces', () => {
  const sale = buildSale({ isCase: true, unitsPerCase: 10 });

  assert.deepEqual(
    buildRepeatItems(sale, () => buildTestOffer()),
    { soap: { ...EMPTY_ITEM, looseQty: 20 } },
  );
});

for (const [state, offer] of [
  ['deleted', undefined],
  ['inactive', buildTestOffer({ active: false })],
  ['unpriced', buildTestOffer({ pricePaise: null, casePricePaise: null })],
]) {
  test(`a repeated order leaves out a product that is ${state}`, () => {
    assert.deepEqual(
      buildRepeatItems(buildSale(), () => offer),
      {},
    );
  });
}

test('a rebill keeps the price of the cancelled sale', () => {
  const { items } = buildRebillFields(buildSale(), () => buildTestOffer());

  assert.equal(items.soap.piecePricePaise, 900);
});

test('a rebill does not count the discount of a scheme twice', () => {
  const offer = buildTestOffer({ schemes: [buildTestScheme({ discountBp: 300 })] });

  const { items } = buildRebillFields(buildSale({ qty: 12, discountBp: 500 }), () => offer);

  assert.equal(items.soap.discountBp, 200);
});

test('a resent sale keeps its signature only for the total that was signed', () => {
  const draft = buildResendFields(buildSale({}, { signatureKey: 'key' }), () => buildTestOffer());

  assert.equal(getValidSignatureKey(draft, { totalPaise: 1800 }), 'key');
  assert.equal(getValidSignatureKey(draft, { totalPaise: 900 }), null);
});

test('the last order is the newest sale that is not cancelled', () => {
  const expectedSale = buildSale({}, { createdAt: '2027-01-02' });
  const sales = [
    buildSale({}, { createdAt: '2027-01-03', status: 'cancelled' }),
    expectedSale,
    buildSale({}, { createdAt: '2027-01-01' }),
  ];

  assert.equal(summarizeOrderHistory(sales).lastSale, expectedSale);
});

test('the usual products start with the most often bought', () => {
  const sales = ['soap', 'tea', 'tea'].map((productId) => buildSale({ productId }));

  assert.deepEqual(summarizeOrderHistory(sales).usualProductIds, ['tea', 'soap']);
});
