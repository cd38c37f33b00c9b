import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSchemeStatus, getWithdrawalEndDate } from './schemeStatus.js';

const TODAY = '2027-01-08';

const STATUS_CASES = [
  ['2027-01-08', '2027-01-08', 'running'],
  ['2027-01-09', '2027-01-31', 'upcoming'],
  ['2027-01-01', '2027-01-07', 'ended'],
  ['2027-01-20', '2027-01-19', 'ended'],
];

for (const [startDate, endDate, expected] of STATUS_CASES) {
  test(`a scheme from ${startDate} to ${endDate} is ${expected} on ${TODAY}`, () => {
    assert.equal(getSchemeStatus({ startDate, endDate }, TODAY), expected);
  });
}

test('withdrawing a scheme that has run ends it yesterday', () => {
  assert.equal(getWithdrawalEndDate({ startDate: '2027-01-01' }, TODAY), '2027-01-07');
});

test('withdrawing an upcoming scheme ends it before startDate', () => {
  assert.equal(getWithdrawalEndDate({ startDate: '2027-01-20' }, TODAY), '2027-01-19');
});
