import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countAttendance,
  listDayAttendance,
  listEmployeeDays,
  summarizeChecks,
} from './attendanceDays.js';
import { listUnverifiedCauses } from './listUnverifiedCauses.js';

const USERS = [
  { id: 'sunil', name: 'Sunil', role: 'staff', active: true },
  { id: 'om', name: 'Om', role: 'staff', active: false },
  { id: 'manoj', name: 'Manoj', role: 'manager', active: true },
];

function buildCheck(fields) {
  const position = { distanceM: 40, radiusM: 300, accuracyM: 10, isMocked: false };
  return {
    userId: 'sunil',
    date: '2027-01-08',
    kind: 'in',
    verified: true,
    ...position,
    ...fields,
  };
}

function listNames({ dayBooks = [], checks = [] }) {
  return listDayAttendance({ users: USERS, dayBooks, checks }).map(({ user }) => user.name);
}

test('active staff are listed without a check', () => {
  assert.deepEqual(listNames({}), ['Sunil']);
});

test('a manager with a day book is listed', () => {
  assert.deepEqual(listNames({ dayBooks: [{ employeeId: 'manoj' }] }), ['Manoj', 'Sunil']);
});

test('an inactive user with a check is listed', () => {
  assert.deepEqual(listNames({ checks: [buildCheck({ userId: 'om' })] }), ['Om', 'Sunil']);
});

test('an unverified check-out is reported after a verified check-in', () => {
  const checkOut = buildCheck({ kind: 'out', verified: false });

  assert.equal(summarizeChecks([buildCheck(), checkOut]).unverifiedCheck, checkOut);
});

test('the days of an employee include those without a check', () => {
  const days = listEmployeeDays([buildCheck({ date: '2026-12-31' })], '2027-01-01');

  assert.deepEqual(
    days.map(({ date, checkIn }) => [date, Boolean(checkIn)]),
    [
      ['2027-01-01', false],
      ['2026-12-31', true],
    ],
  );
});

test('a day whose check-in is on the next page is left out', () => {
  const checks = [buildCheck(), buildCheck({ date: '2027-01-07', kind: 'out' })];

  assert.equal(listEmployeeDays(checks, '2027-01-08').length, 1);
});

for (const [fields, expectedCauses] of [
  [{ distanceM: 300, accuracyM: 100 }, []],
  [{ distanceM: 301 }, ['tooFar']],
  [{ accuracyM: 101 }, ['inaccurate']],
  [{ distanceM: null, isMocked: true }, ['mocked', 'noReference']],
]) {
  test(`the causes for ${JSON.stringify(fields)} are [${expectedCauses}]`, () => {
    assert.deepEqual(listUnverifiedCauses(buildCheck(fields)), expectedCauses);
  });
}

test('an employee with an unverified check-out counts as checked in and as unverified', () => {
  const users = [{ id: 'sunil', name: 'Sunil', role: 'staff', active: true }];
  const checks = [
    { userId: 'sunil', kind: 'in', verified: true },
    { userId: 'sunil', kind: 'out', verified: false },
  ];

  const counts = countAttendance(listDayAttendance({ users, dayBooks: [], checks }));

  assert.deepEqual(counts, { expectedCount: 1, checkedInCount: 1, unverifiedCount: 1 });
});
