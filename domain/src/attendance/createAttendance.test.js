import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';

const OFFICE = { officeLat: 18.52, officeLng: 73.85 };

// 0.001 degrees of latitude are 111 m.
const CHECK_CASES = [
  ['at the radius', { lat: 18.5227 }, { distanceM: 300, verified: true }],
  ['a metre past the radius', { lat: 18.52271 }, { distanceM: 301, verified: false }],
  ['2 km away', { lat: 18.538 }, { distanceM: 2002, verified: false }],
  ['with an accuracy of 100 m', { accuracyM: 100 }, { distanceM: 0, verified: true }],
  ['with an accuracy of 101 m', { accuracyM: 101 }, { distanceM: 0, verified: false }],
  ['with a mocked location', { isMocked: true }, { distanceM: 0, verified: false }],
];

for (const [description, fields, expected] of CHECK_CASES) {
  test(`a check ${description} is saved with verified ${expected.verified}`, async () => {
    const { applyItem, updateRecord, items, users } = await createTestBusiness();
    await updateRecord('business', OFFICE);

    const { distanceM, verified } = await applyItem(users.staff, items.buildAttendance(fields));

    assert.deepEqual({ distanceM, verified }, expected);
  });
}

test('a check with no location to compare is unverified', async () => {
  const { applyItem, items, users } = await createTestBusiness();

  assert.equal((await applyItem(users.staff, items.buildAttendance())).verified, false);
});

for (const isFirst of [true, false]) {
  test(`a check at the ${isFirst ? 'first' : 'second'} customer has verified ${isFirst}`, async () => {
    const { applyItem, updateRecord, items, ids, users } = await createTestBusiness();
    const { id } = await applyItem(users.staff, items.buildCustomer({ lat: 18.52, lng: 73.85 }));
    await updateRecord('route', {
      customerOrder: isFirst ? [id, ids.customer] : [ids.customer, id],
    });

    assert.equal((await applyItem(users.staff, items.buildAttendance())).verified, isFirst);
  });
}

const SEQUENCE_CASES = [
  { earlierKinds: ['in'], dayCount: 0, kind: 'in', expectedCode: 'ALREADY_CHECKED_IN' },
  { earlierKinds: ['in', 'out'], dayCount: 0, kind: 'in', expectedCode: 'ALREADY_CHECKED_IN' },
  { earlierKinds: ['in'], dayCount: 1, kind: 'in', expectedCode: undefined },
  { earlierKinds: ['in'], dayCount: 0, kind: 'out', expectedCode: undefined },
  { earlierKinds: ['in'], dayCount: 1, kind: 'out', expectedCode: 'INVALID_STATE' },
  { earlierKinds: ['in', 'out'], dayCount: 0, kind: 'out', expectedCode: 'INVALID_STATE' },
];

for (const { earlierKinds, dayCount, kind, expectedCode } of SEQUENCE_CASES) {
  test(`a check-${kind} ${dayCount} days after [${earlierKinds}] is ${expectedCode ?? 'saved'}`, async () => {
    const { pushItem, setClock, items, users } = await createTestBusiness();
    for (const earlierKind of earlierKinds) {
      await pushItem(users.staff, items.buildAttendance({ kind: earlierKind }));
    }
    setClock(dayCount);

    assert.equal((await pushItem(users.staff, items.buildAttendance({ kind }))).code, expectedCode);
  });
}

test('a late check keeps its date in a locked period', async () => {
  const { applyItem, updateRecord, setClock, items, users, today } = await createTestBusiness();
  await updateRecord('business', { lockedThroughDate: today });
  const offlineCheck = items.buildAttendance();
  setClock(2);

  assert.equal((await applyItem(users.staff, offlineCheck)).date, today);
});
