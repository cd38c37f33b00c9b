import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { listPayments, sumPayments } from './payments.js';

async function createBusinessWithCollection() {
  const business = await createTestBusiness();
  const { applyItem, items, users } = business;
  const sale = await applyItem(
    users.staff,
    items.buildSale({ paymentMode: 'cash', paidPaise: 1000 }),
  );
  const collection = await applyItem(users.staff, items.buildCollection({ amountPaise: 3000 }));
  const reverseCollection = () => applyItem(users.manager, items.buildReversal(collection));
  return { ...business, sale, reverseCollection };
}

test('a reversal returns the debt to the customer and the invoice', async () => {
  const { reverseCollection, getRecord, sale } = await createBusinessWithCollection();

  await reverseCollection();

  assert.equal(getRecord('customer').balancePaise, 4000);
  assert.equal(getRecord('sale', sale.id).balancePaise, 4000);
});

test('a reversed collection stays, with who reversed it and why', async () => {
  const { reverseCollection, users } = await createBusinessWithCollection();

  const { amountPaise, reversedBy, reversalReason } = await reverseCollection();

  assert.deepEqual([amountPaise, reversedBy, reversalReason], [3000, users.manager.id, 'Bounced']);
});

test('a collection is reversed only once', async () => {
  const { reverseCollection } = await createBusinessWithCollection();
  await reverseCollection();

  await assert.rejects(reverseCollection(), { code: 'INVALID_STATE' });
});

test('a reversal lowers the expected cash of an open day book', async () => {
  const { reverseCollection, getRecord } = await createBusinessWithCollection();

  await reverseCollection();

  assert.equal(getRecord('dayBook').expectedCashPaise, 1000);
});

test('a reversal leaves the expected cash of a closed day book unchanged', async () => {
  const { applyItem, reverseCollection, getRecord, items, users } =
    await createBusinessWithCollection();
  await applyItem(users.staff, items.buildClosing());

  await reverseCollection();

  assert.equal(getRecord('dayBook').expectedCashPaise, 4000);
});

test('refunds and reversals are negative payments on their own dates', async () => {
  const { applyItem, reverseCollection, setClock, items, users, sale } =
    await createBusinessWithCollection();
  setClock(1);
  const collections = [await reverseCollection()];
  setClock(2);
  const sales = [await applyItem(users.manager, items.buildCancellation(sale))];

  assert.deepEqual(
    listPayments({ sales, collections }).map(({ kind, date, amountPaise }) => [
      kind,
      date,
      amountPaise,
    ]),
    [
      ['sale', '2027-01-08', 1000],
      ['refund', '2027-01-10', -1000],
      ['collection', '2027-01-08', 3000],
      ['reversal', '2027-01-09', -3000],
    ],
  );
});

test('a credit adjustment is not money received', () => {
  const payments = ['cash', 'upi', 'cheque', 'bank', 'credit'].map((mode) => ({
    mode,
    amountPaise: 100,
  }));

  const { receivedPaise, adjustmentPaise } = sumPayments(payments);

  assert.deepEqual([receivedPaise, adjustmentPaise], [400, 100]);
});
