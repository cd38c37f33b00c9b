import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildItem } from '../testing/items.js';
import { hasUnsettledCash, isLeftOpen } from './dayBookCash.js';

/** The day book is closed with an expected cash of ₹50. */
async function createBusinessWithClosedDayBook(closingFields) {
  const business = await createTestBusiness();
  const { applyItem, items, users } = business;
  await applyItem(users.staff, items.buildSale({ paymentMode: 'cash', paidPaise: 5000 }));
  await applyItem(users.staff, items.buildClosing(closingFields));
  return business;
}

test('closing records the counted cash and notes, whatever the difference', async () => {
  const { getRecord } = await createBusinessWithClosedDayBook({
    countedCashPaise: 0,
    notes: 'Lost',
  });

  const { status, countedCashPaise, notes } = getRecord('dayBook');

  assert.deepEqual([status, countedCashPaise, notes], ['closed', 0, 'Lost']);
});

const CLOSED_ENTRY_CODES = {
  staff: 'DAY_BOOK_CLOSED',
  manager: 'DAY_BOOK_CLOSED',
  admin: undefined,
};

for (const [role, expectedCode] of Object.entries(CLOSED_ENTRY_CODES)) {
  test(`a sale by ${role} in a closed day book is ${expectedCode ?? 'applied'}`, async () => {
    const { pushItem, items, users } = await createBusinessWithClosedDayBook();

    assert.equal((await pushItem(users[role], items.buildSale())).code, expectedCode);
  });
}

test('staff cannot change the counted cash by closing again', async () => {
  const { applyItem, items, users } = await createBusinessWithClosedDayBook();

  await assert.rejects(applyItem(users.staff, items.buildClosing({ countedCashPaise: 1 })), {
    code: 'DAY_BOOK_CLOSED',
  });
});

test('a reopened day book takes entries again', async () => {
  const { pushItem, updateRecord, items, users } = await createBusinessWithClosedDayBook();

  await updateRecord('dayBook', { status: 'open' });

  assert.equal((await pushItem(users.staff, items.buildSale())).status, 'ok');
});

test('cash is received only for a closed day book', async () => {
  const { updateRecord } = await createTestBusiness();

  await assert.rejects(updateRecord('dayBook', { receivedCashPaise: 0 }), {
    code: 'INVALID_STATE',
  });
});

test('cash is unsettled until the received cash equals the expected cash', async () => {
  const { getRecord, updateRecord } = await createBusinessWithClosedDayBook();

  assert.equal(hasUnsettledCash(getRecord('dayBook')), true);
  assert.equal(hasUnsettledCash(await updateRecord('dayBook', { receivedCashPaise: 4900 })), true);
  assert.equal(hasUnsettledCash(await updateRecord('dayBook', { receivedCashPaise: 5000 })), false);
});

test('a late cash entry unsettles a settled day book', async () => {
  const { pushItem, getRecord, updateRecord, items, users } =
    await createBusinessWithClosedDayBook();
  await updateRecord('dayBook', { receivedCashPaise: 5000 });

  await pushItem(users.staff, items.buildCollection({ amountPaise: 100 }));

  assert.equal(hasUnsettledCash(getRecord('dayBook')), true);
});

test('a difference under ₹1 leaves the cash settled', async () => {
  const { updateRecord } = await createBusinessWithClosedDayBook();

  assert.equal(hasUnsettledCash(await updateRecord('dayBook', { receivedCashPaise: 4901 })), false);
});

const ACCEPTED_SHORTAGE = { receivedCashPaise: 4000, differenceReason: 'Parking' };

test("an admin's differenceReason settles a shortage", async () => {
  const { updateRecord } = await createBusinessWithClosedDayBook();

  assert.equal(hasUnsettledCash(await updateRecord('dayBook', ACCEPTED_SHORTAGE)), false);
});

test('a late entry unsettles the cash after an accepted difference', async () => {
  const { updateRecord, pushItem, getRecord, items, users } =
    await createBusinessWithClosedDayBook();
  await updateRecord('dayBook', ACCEPTED_SHORTAGE);

  await pushItem(users.staff, items.buildCollection({ amountPaise: 100 }));

  assert.equal(hasUnsettledCash(getRecord('dayBook')), true);
});

test('a manager cannot accept a difference', async () => {
  const { pushItem, users, ids } = await createBusinessWithClosedDayBook();
  const item = buildItem('dayBook', 'update', { id: ids.dayBook, ...ACCEPTED_SHORTAGE });

  assert.equal((await pushItem(users.manager, item)).code, 'FORBIDDEN');
});

test('an unclosed day book counts as left open from the next day', () => {
  const dayBook = { status: 'open', date: '2027-01-08' };

  assert.equal(isLeftOpen(dayBook, '2027-01-08'), false);
  assert.equal(isLeftOpen(dayBook, '2027-01-09'), true);
});

/** A ₹500 cash sale is made offline at 16:00 and synced at 18:00, after a manager closed at 17:00. */
async function createBusinessWithLateSale() {
  const business = await createTestBusiness();
  const { applyItem, pushItem, setClock, items, users } = business;
  setClock(0, '16:00');
  const lateItem = items.buildSale({ qty: 10, paymentMode: 'cash', paidPaise: 50_000 });
  setClock(0, '17:00');
  await applyItem(users.manager, items.buildClosing());
  setClock(0, '18:00');
  await pushItem(users.staff, lateItem);
  return { ...business, lateItem };
}

test('a sale that syncs after its day book closed is in review with its cash', async () => {
  const { getRecord, lateItem } = await createBusinessWithLateSale();

  const { code, receivedPaise } = getRecord('reviewItem', lateItem.clientId);

  assert.deepEqual([code, receivedPaise], ['DAY_BOOK_CLOSED', 50_000]);
  assert.equal(getRecord('dayBook').expectedCashPaise, 50_000);
});

test('an accepted late sale joins its day book, and its cash counts once', async () => {
  const { applyItem, getRecord, items, ids, users, lateItem } = await createBusinessWithLateSale();

  await applyItem(users.admin, items.buildAcceptance(lateItem, { reason: 'No signal' }));

  assert.equal(getRecord('sale', lateItem.payload.id).dayBookId, ids.dayBook);
  assert.equal(getRecord('dayBook').expectedCashPaise, 50_000);
});
