import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumBy } from '../common/lists.js';
import { buildPropertyOptions } from '../testing/buildPropertyOptions.js';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildItem } from '../testing/items.js';

// Each builds an item from an amount and from an earlier sale and collection, if there are any.
const ITEM_BUILDERS = {
  creditSale: ({ items, amountPaise }) =>
    items.buildSale({ lines: [items.buildLine({ qty: 3, unitPricePaise: amountPaise })] }),
  paidSale: ({ items, amountPaise }) =>
    items.buildSale({ qty: 2, paymentMode: 'cash', paidPaise: amountPaise }),
  order: ({ items }) => items.buildSale({ type: 'market_order', qty: 2 }),
  delivery: ({ items, sale }) =>
    sale && items.buildDelivery(sale, { refusedLines: [{ lineIndex: 0, qty: 1 }] }),
  collection: ({ items, amountPaise }) => items.buildCollection({ amountPaise }),
  adjustment: ({ items, amountPaise }) =>
    items.buildCollection({ amountPaise, mode: 'credit', reference: 'Dispute' }),
  reversal: ({ items, collection }) => collection && items.buildReversal(collection),
  refund: ({ items, sale }) => sale && items.buildCancellation(sale),
  rebill: ({ items, sale }) =>
    sale && items.buildCancellation(sale, { keepPaymentAsAdvance: true }),
  invoicedReturn: ({ items, sale }) => sale && items.buildReturn(sale),
  uninvoicedReturn: ({ items }) => items.buildUninvoicedReturn(),
  openingBalance: ({ items, amountPaise }) =>
    buildItem('customer', 'update', {
      id: items.ids.customer,
      openingBalancePaise: amountPaise - 4000,
    }),
};

const stepsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys(ITEM_BUILDERS)),
    amountPaise: fc.integer({ min: 1, max: 10_000 }),
    recordIndex: fc.nat(),
  }),
  { maxLength: 30, size: 'max' },
);

async function applyStep(
  { repository, pushItem, items, users },
  { kind, amountPaise, recordIndex },
) {
  const [sale, collection] = ['sale', 'collection']
    .map(repository.listAllRecords)
    .map((records) => records[recordIndex % records.length]);
  const item = ITEM_BUILDERS[kind]({ items, amountPaise, sale, collection });
  if (!item) return;

  const { status } = await pushItem(users.manager, item);
  if (status === 'rejected') {
    await pushItem(users.admin, items.buildAcceptance(item, { reason: 'Checked' }));
  }
}

/** Calls `checkRecords` with the customer's records after each step of many random sequences. */
function checkEveryStep(checkRecords) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const business = await createTestBusiness();
    const { listAllRecords } = business.repository;
    for (const step of steps) {
      await applyStep(business, step);
      checkRecords({
        ...business,
        customer: business.getRecord('customer'),
        sales: listAllRecords('sale'),
        collections: listAllRecords('collection').filter(({ status }) => status !== 'reversed'),
        creditNotes: listAllRecords('creditNote'),
      });
    }
  });
  return fc.assert(property, buildPropertyOptions(150));
}

const sumField = (records, field) => sumBy(records, (record) => record[field]);
const omitCancelled = (sales) => sales.filter((sale) => sale.status !== 'cancelled');

test('the balance equals the ledger', () =>
  checkEveryStep(({ customer, sales, collections, creditNotes }) => {
    const debitPaise =
      customer.openingBalancePaise +
      sumField(omitCancelled(sales), 'totalPaise') +
      sumField(sales, 'refundedPaise');
    const creditPaise =
      sumField(sales, 'paidPaise') +
      sumField(collections, 'amountPaise') +
      sumField(creditNotes, 'totalPaise');

    assert.equal(customer.balancePaise, debitPaise - creditPaise);
  }));

test('the allocations and unallocatedPaise of a credit add up to its amount', () =>
  checkEveryStep(({ collections, creditNotes }) => {
    for (const credit of [...collections, ...creditNotes]) {
      const allocatedPaise = sumField(credit.allocations, 'amountPaise');

      assert.ok(credit.unallocatedPaise >= 0);
      assert.equal(
        allocatedPaise + credit.unallocatedPaise,
        credit.amountPaise ?? credit.totalPaise,
      );
    }
  }));

test('the balance of an invoice is what its allocations and advancePaise leave', () =>
  checkEveryStep(({ sales, collections, creditNotes }) => {
    const allocations = [...collections, ...creditNotes].flatMap((credit) => credit.allocations);
    for (const sale of sales) {
      const allocatedPaise = sumField(
        allocations.filter(({ saleId }) => saleId === sale.id),
        'amountPaise',
      );
      const owedPaise = sale.status === 'cancelled' ? 0 : sale.totalPaise - sale.paidPaise;

      assert.ok(sale.balancePaise >= 0);
      assert.equal(sale.balancePaise, owedPaise - allocatedPaise - sale.advancePaise);
    }
  }));

test('a customer never has both an advance and an open invoice', () =>
  checkEveryStep(({ customer, sales, collections, creditNotes }) => {
    const openPaise = sumField(sales, 'balancePaise');
    const unallocatedPaise = sumField([...collections, ...creditNotes], 'unallocatedPaise');

    assert.ok(openPaise === 0 || (unallocatedPaise === 0 && openPaise <= customer.balancePaise));
  }));

test('every debt beyond the opening balance is on an open invoice', () =>
  checkEveryStep(({ customer, sales }) => {
    const uninvoicedPaise = customer.balancePaise - sumField(sales, 'balancePaise');

    assert.ok(uninvoicedPaise <= Math.max(0, customer.openingBalancePaise));
  }));

test('expected cash equals the cash taken less refunds and reversals', () =>
  checkEveryStep(({ getRecord, sales, collections }) => {
    const collectedPaise = sumField(
      collections.filter(({ mode }) => mode === 'cash'),
      'amountPaise',
    );
    const keptPaise = sumField(sales, 'paidPaise') - sumField(sales, 'refundedPaise');

    assert.equal(getRecord('dayBook').expectedCashPaise, keptPaise + collectedPaise);
  }));

test('stock equals the sum of its moves', () =>
  checkEveryStep(({ getRecord, repository }) => {
    assert.equal(
      getRecord('product').stockQty,
      sumField(repository.listAllRecords('stockMove'), 'qtyDelta'),
    );
  }));
