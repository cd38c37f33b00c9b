import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { summarizeItem } from './summarizeItem.js';

// Each has a builder, given a sale of 3 pieces, and the expected amountPaise and receivedPaise.
const SUMMARY_CASES = {
  'a part-paid sale': [(items) => items.buildSale({ paymentMode: 'cash', paidPaise: 9 }), 5000, 9],
  'a collection': [(items) => items.buildCollection({ amountPaise: 700 }), 700, 700],
  'an adjustment': [(items) => items.buildCollection({ amountPaise: 700, mode: 'credit' }), 700, 0],
  'a cancellation': [(items, sale) => items.buildCancellation(sale), 15_000, 0],
  'a return': [(items, sale) => items.buildReturn(sale, { qty: 2 }), 10_000, 0],
  'a return of too many pieces': [(items, sale) => items.buildReturn(sale, { qty: 4 }), 0, 0],
  'a return without an invoice': [(items) => items.buildUninvoicedReturn(), 5000, 0],
};

for (const [description, [buildCaseItem, ...expectedAmounts]] of Object.entries(SUMMARY_CASES)) {
  test(`gives the customer and amounts of ${description}`, async () => {
    const { applyItem, repository, items, users } = await createTestBusiness();
    const sale = await applyItem(users.staff, items.buildSale({ qty: 3 }));

    const summary = await summarizeItem(repository, buildCaseItem(items, sale));

    assert.equal(summary.customerName, 'Ganesh Kirana');
    assert.deepEqual([summary.amountPaise, summary.receivedPaise], expectedAmounts);
  });
}
