import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';

async function createBusinessWithDebt(openingBalancePaise = 30_000) {
  const business = await createTestBusiness();
  await business.updateRecord('customer', { openingBalancePaise });
  const collectPayment = (fields, user = business.users.staff) =>
    business.applyItem(user, business.items.buildCollection({ amountPaise: 20_000, ...fields }));
  return { ...business, collectPayment };
}

const VALID_COLLECTIONS = [
  { mode: 'cash', reference: null, expectedCashPaise: 20_000 },
  { mode: 'upi', reference: 'U'.repeat(6), expectedCashPaise: 0 },
  { mode: 'upi', reference: 'U'.repeat(30), expectedCashPaise: 0 },
  { mode: 'cheque', reference: '004512', expectedCashPaise: 0 },
  { mode: 'bank', reference: 'NEFT 7', expectedCashPaise: 0 },
  { mode: 'credit', reference: 'Old dispute', expectedCashPaise: 0 },
];

for (const { expectedCashPaise, ...fields } of VALID_COLLECTIONS) {
  test(`books a ${fields.mode} collection with reference ${fields.reference}`, async () => {
    const { collectPayment, getRecord } = await createBusinessWithDebt();

    await collectPayment(fields);

    assert.equal(getRecord('customer').balancePaise, 10_000);
    assert.equal(getRecord('dayBook').expectedCashPaise, expectedCashPaise);
  });
}

const INVALID_COLLECTIONS = [
  { amountPaise: 0 },
  { amountPaise: -1 },
  { mode: 'upi' },
  { mode: 'upi', reference: ' 12345 ' },
  { mode: 'upi', reference: 'U'.repeat(31) },
  { mode: 'cheque' },
  { mode: 'bank' },
  { mode: 'credit', reference: ' ' },
  { amountPaise: 30_001, overrideReason: 'Advance' },
];

for (const fields of INVALID_COLLECTIONS) {
  test(`rejects a collection with ${JSON.stringify(fields)}`, async () => {
    const { collectPayment, users } = await createBusinessWithDebt();

    await assert.rejects(collectPayment(fields, users.admin), { code: 'INVALID_PAYLOAD' });
  });
}

test('a collection may reach the balance but not exceed it', async () => {
  const { collectPayment } = await createBusinessWithDebt();

  await assert.rejects(collectPayment({ amountPaise: 30_001 }), {
    code: 'COLLECTION_EXCEEDS_BALANCE',
  });
  assert.equal((await collectPayment({ amountPaise: 30_000 })).unallocatedPaise, 0);
});

test('pays the opening balance first, then invoices in order of createdAt', async () => {
  const { applyItem, collectPayment, setClock, items, users } = await createBusinessWithDebt(1000);
  const offlineItem = items.buildSale();
  setClock(0, '15:00');
  const newerSale = await applyItem(users.staff, items.buildSale());
  const olderSale = await applyItem(users.staff, offlineItem);

  const collection = await collectPayment({ amountPaise: 8000 });

  assert.deepEqual(collection.allocations, [
    { saleId: null, amountPaise: 1000 },
    { saleId: olderSale.id, amountPaise: 5000 },
    { saleId: newerSale.id, amountPaise: 2000 },
  ]);
});

test('staff need a day book to collect', async () => {
  const { collectPayment } = await createBusinessWithDebt();

  await assert.rejects(collectPayment({ dayBookId: null }), { code: 'FORBIDDEN' });
});

test('a collection without a day book counts for the manager who made it', async () => {
  const { collectPayment, users } = await createBusinessWithDebt();

  const collection = await collectPayment({ dayBookId: null }, users.manager);

  assert.equal(collection.employeeId, users.manager.id);
});

test('staff adjustments and damaged returns share a limit of ₹500 a day book', async () => {
  const { applyItem, collectPayment, items, users } = await createBusinessWithDebt(90_000);
  const sale = await applyItem(users.staff, items.buildSale());
  await applyItem(users.staff, items.buildReturn(sale, { isSaleable: false }));
  const adjustment = { mode: 'credit', reference: 'Dispute' };
  await collectPayment({ ...adjustment, amountPaise: 45_000 });

  await assert.rejects(collectPayment({ ...adjustment, amountPaise: 1 }), {
    code: 'ADJUSTMENT_NOT_ALLOWED',
  });
});

test('the adjustment of a manager is outside the staff limit', async () => {
  const { collectPayment, getRecord, users } = await createBusinessWithDebt(90_000);

  await collectPayment(
    { mode: 'credit', reference: 'Bad debt', amountPaise: 90_000 },
    users.manager,
  );

  assert.equal(getRecord('dayBook').staffWriteOffPaise, 0);
});
