import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';

for (const builderName of ['buildSale', 'buildVisit', 'buildAttendance']) {
  test(`the item of ${builderName} opens an assigned day book`, async () => {
    const { applyItem, getRecord, clock, items, users } = await createTestBusiness();

    await applyItem(users.staff, items[builderName]());

    const { status, openedAt } = getRecord('dayBook');
    assert.deepEqual([status, openedAt], ['open', clock.now]);
  });
}

test('staff may not use the day book of another employee', async () => {
  const { applyItem, items, users } = await createTestBusiness();

  await assert.rejects(applyItem(users.otherStaff, items.buildSale()), { code: 'FORBIDDEN' });
});

test('the entry of a manager counts for the employee of the day book', async () => {
  const { applyItem, items, users } = await createTestBusiness();

  const { employeeId, createdBy } = await applyItem(users.manager, items.buildSale());

  assert.deepEqual([employeeId, createdBy], [users.staff.id, users.manager.id]);
});

const RECEIVED_AT = '2027-01-10T06:00:00.000Z';

const TIME_CASES = [
  ['just before midnight in India', '2027-01-08T18:29:59Z', '2027-01-08'],
  ['at midnight in India', '2027-01-08T18:30:00Z', '2027-01-09'],
  ['in another time zone', '2027-01-08T12:00:00-08:00', '2027-01-09'],
  ['in the future', '2027-01-11T06:00:00Z', '2027-01-10'],
  ['before the date of the day book', '2027-01-07T18:29:59Z', '2027-01-10'],
];

for (const [description, createdAt, expectedDate] of TIME_CASES) {
  test(`an entry with createdAt ${description} is dated ${expectedDate}`, async () => {
    const { applyItem, clock, items, users } = await createTestBusiness();
    clock.now = RECEIVED_AT;

    const { date, receivedAt } = await applyItem(users.staff, items.buildSale({ createdAt }));

    assert.deepEqual([date, receivedAt], [expectedDate, RECEIVED_AT]);
  });
}

test('a late entry in a locked period takes the date on which it is applied', async () => {
  const { applyItem, updateRecord, setClock, items, users, today } = await createTestBusiness();
  const offlineSale = items.buildSale();
  setClock(3);
  await updateRecord('business', { lockedThroughDate: today });

  assert.equal((await applyItem(users.staff, offlineSale)).date, '2027-01-11');
});
