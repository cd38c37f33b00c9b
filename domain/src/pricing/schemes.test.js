import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { calculateSchemeBenefit, findNextSchemeStep } from './schemes.js';

const TEN_PLUS_ONE = { minQty: 10, freeQty: 1, discountBp: null };

/** The stock is 100. */
async function createBusinessWithScheme(fields) {
  const business = await createTestBusiness();
  const { applyItem, pushItem, items, users } = business;
  await applyItem(users.manager, items.buildStockMove({ qtyDelta: 90 }));
  const scheme = await applyItem(users.manager, items.buildScheme({ ...TEN_PLUS_ONE, ...fields }));
  const pushLines = (...lines) =>
    pushItem(users.staff, items.buildSale({ lines: lines.map(items.buildLine) }));
  return { ...business, scheme, pushLines };
}

const FREE_GOODS_CASES = [
  { qty: 9, freeQty: 0, expectedStockQty: 91 },
  { qty: 15, freeQty: 1, expectedStockQty: 84 },
  { qty: 20, freeQty: 2, expectedStockQty: 78 },
];

for (const { qty, freeQty, expectedStockQty } of FREE_GOODS_CASES) {
  test(`10 + 1 gives ${freeQty} free for ${qty}`, () => {
    assert.equal(calculateSchemeBenefit([TEN_PLUS_ONE], qty).freeQty, freeQty);
  });

  test(`staff may give ${freeQty} free with ${qty} and no more, and they leave stock`, async () => {
    const { pushLines, getRecord } = await createBusinessWithScheme();

    await pushLines({ qty, freeQty });
    const excessOutcome = await pushLines({ qty, freeQty: freeQty + 1 });

    assert.equal(excessOutcome.code, 'PRICE_NOT_ALLOWED');
    assert.equal(getRecord('product').stockQty, expectedStockQty);
  });
}

test('a scheme counts pieces across the lines of a product', async () => {
  const { pushLines, updateRecord } = await createBusinessWithScheme();
  await updateRecord('product', { unitsPerCase: 6 });

  const outcome = await pushLines({ isCase: true, unitPricePaise: 30_000 }, { qty: 4, freeQty: 1 });

  assert.equal(outcome.status, 'ok');
});

test('a scheme gives nothing before its startDate', async () => {
  const { pushLines } = await createBusinessWithScheme({
    startDate: '2027-01-09',
    endDate: '2027-01-31',
  });

  assert.equal((await pushLines({ qty: 10, freeQty: 1 })).code, 'PRICE_NOT_ALLOWED');
});

test('only the endDate of a scheme can change', async () => {
  const { updateRecord, scheme } = await createBusinessWithScheme();
  const fields = { id: scheme.id, endDate: '2027-02-28' };

  assert.equal((await updateRecord('scheme', fields)).endDate, '2027-02-28');
  await assert.rejects(updateRecord('scheme', { ...fields, freeQty: 2 }), {
    code: 'INVALID_PAYLOAD',
  });
});

for (const fields of [{ freeQty: null }, { discountBp: 100 }, { endDate: '2027-01-07' }]) {
  test(`rejects a 10 + 1 scheme with ${JSON.stringify(fields)}`, () =>
    assert.rejects(createBusinessWithScheme(fields), { code: 'INVALID_PAYLOAD' }));
}

test('of two free goods schemes only the better one applies', () => {
  const schemes = [TEN_PLUS_ONE, { minQty: 20, freeQty: 3 }];

  assert.equal(calculateSchemeBenefit(schemes, 20).freeQty, 3);
});

test('the next step of 10 + 1 from 18 pieces is 2 more for 1 free', () => {
  assert.deepEqual(findNextSchemeStep([TEN_PLUS_ONE], 18), { extraQty: 2, extraFreeQty: 1 });
});
