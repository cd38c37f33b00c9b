import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTestDraft, buildTestOffer, buildTestScheme } from '../testing/saleDrafts.js';
import { assertBillable } from './draftChecks.js';
import { removeItemDiscounts } from './draftItems.js';
import { priceDraft } from './priceDraft.js';

const priceWithOffer = (draft, offer = buildTestOffer()) =>
  priceDraft(draft, { offers: [offer], roundsToRupee: false });
const listLineValues = (bill, field) => bill.lines.map((line) => line[field]);

test('bills cases at the case price and loose pieces at the piece price', () => {
  const bill = priceWithOffer(buildTestDraft({ caseQty: 2, looseQty: 6 }));

  assert.equal(bill.totalPaise, 2 * 11_000 + 6 * 1000);
});

test('a case line carries its unitsPerCase', () => {
  const bill = priceWithOffer(buildTestDraft({ caseQty: 1 }));

  assert.deepEqual(listLineValues(bill, 'unitsPerCase'), [12]);
});

test('uses the price on the price list of the customer', () => {
  const offer = buildTestOffer({
    priceListId: 'wholesale',
    listPrices: [{ priceListId: 'wholesale', pricePaise: 900 }],
  });

  assert.equal(priceWithOffer(buildTestDraft({ looseQty: 1 }), offer).totalPaise, 900);
});

test('a scheme counts cases and pieces together, and gives its free goods once', () => {
  const offer = buildTestOffer({ schemes: [buildTestScheme({ minQty: 10, freeQty: 1 })] });

  const bill = priceWithOffer(buildTestDraft({ caseQty: 2, looseQty: 6 }), offer);

  assert.deepEqual(listLineValues(bill, 'freeQty'), [0, 3]);
});

test('ignores a scheme that has ended', () => {
  const offer = buildTestOffer({
    schemes: [buildTestScheme({ freeQty: 1, endDate: '2027-01-07' })],
  });

  assert.deepEqual(
    listLineValues(priceWithOffer(buildTestDraft({ looseQty: 12 }), offer), 'freeQty'),
    [0],
  );
});

test('adds the trade discount to the discount of a scheme', () => {
  const offer = buildTestOffer({ schemes: [buildTestScheme({ discountBp: 300 })] });

  const bill = priceWithOffer(buildTestDraft({ looseQty: 12 }, { tradeDiscountBp: 200 }), offer);

  assert.deepEqual(listLineValues(bill, 'discountBp'), [500]);
});

test('a discountBp of 0 exempts an item from the trade discount', () => {
  const draft = buildTestDraft({ looseQty: 1, discountBp: 0 }, { tradeDiscountBp: 200 });

  assert.equal(priceWithOffer(draft).totalPaise, 1000);
});

test('removeItemDiscounts makes the trade discount apply to every item', () => {
  const draft = buildTestDraft({ looseQty: 1, discountBp: 500 }, { tradeDiscountBp: 200 });

  const bill = priceWithOffer({ ...draft, items: removeItemDiscounts(draft.items) });

  assert.deepEqual(listLineValues(bill, 'discountBp'), [200]);
});

for (const role of ['staff', 'manager']) {
  test(`assertBillable refuses role ${role} when free goods exceed the stock`, () => {
    const offer = buildTestOffer({ stockQty: 12, schemes: [buildTestScheme({ freeQty: 1 })] });
    const bill = priceWithOffer(buildTestDraft({ looseQty: 12 }), offer);

    assert.throws(() => assertBillable({ role }, bill, [offer]), { code: 'INSUFFICIENT_STOCK' });
  });
}

test('assertBillable refuses a cash discount above the subtotal', () => {
  const bill = priceWithOffer(buildTestDraft({ looseQty: 1 }, { discountPaise: 1001 }));

  assert.throws(() => assertBillable({ role: 'admin' }, bill, []), /exceeds subtotalPaise/);
});

test('assertBillable refuses more than 300 lines', () => {
  const bill = priceWithOffer(buildTestDraft({ looseQty: 1 }));
  const lines = Array(301).fill(bill.lines[0]);

  assert.throws(() => assertBillable({ role: 'admin' }, { ...bill, lines }, []), /limit of 300/);
});
