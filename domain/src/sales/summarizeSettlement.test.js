import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { summarizeSettlement } from './summarizeSettlement.js';

/** Returns the settlement of a ₹200 credit sale after the items of `listLaterItems(items, sale)`. */
async function summarizeAfter(listLaterItems, { knowsCreditNotes = true } = {}) {
  const { applyItem, getRecord, items, users, repository } = await createTestBusiness();
  const sale = await applyItem(users.admin, items.buildSale({ qty: 4 }));
  for (const item of listLaterItems(items, sale)) await applyItem(users.admin, item);
  const creditNotes = knowsCreditNotes ? repository.listAllRecords('creditNote') : [];
  return summarizeSettlement(getRecord('sale', sale.id), creditNotes);
}

const listPartPaymentAndReturn = (items, sale) => [
  items.buildCollection({ amountPaise: 3000 }),
  items.buildReturn(sale),
];

test('a return is not counted as collected', async () => {
  assert.deepEqual(await summarizeAfter(listPartPaymentAndReturn), {
    collectedPaise: 3000,
    accountCreditPaise: 0,
    surplusPaise: 0,
  });
});

test('a return whose credit note is unknown is taken to have gone to the sale', async () => {
  const settlement = await summarizeAfter(listPartPaymentAndReturn, { knowsCreditNotes: false });

  assert.equal(settlement.collectedPaise, 3000);
});

test('a return after full collection is a surplus', async () => {
  const settlement = await summarizeAfter((items, sale) => [
    items.buildCollection({ amountPaise: 20_000 }),
    items.buildReturn(sale),
  ]);

  assert.deepEqual(settlement, {
    collectedPaise: 20_000,
    accountCreditPaise: 0,
    surplusPaise: 5000,
  });
});

test('credit from a return without an invoice is account credit', async () => {
  const settlement = await summarizeAfter((items) => [items.buildUninvoicedReturn()]);

  assert.deepEqual(settlement, { collectedPaise: 0, accountCreditPaise: 5000, surplusPaise: 0 });
});
