import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRecordExpired } from './retention.js';

// A manager's phone: everything from 1 January, and their own records from 25 November.
const RETENTION_WINDOW = { today: '2027-01-08', historyStartDate: '2027-01-01' };
const OLD_DATE = '2026-01-01';

const EXPIRY_CASES = [
  ['visit', { date: '2027-01-01' }, false, false],
  ['visit', { date: '2026-12-31' }, false, true],
  ['visit', { date: '2026-11-25' }, true, false],
  ['visit', { date: '2026-11-24' }, true, true],
  ['sale', { date: OLD_DATE, status: 'confirmed' }, false, false],
  ['sale', { date: OLD_DATE, status: 'delivered', balancePaise: 1 }, true, false],
  ['sale', { date: OLD_DATE, status: 'delivered', balancePaise: 1 }, false, true],
  ['sale', { date: OLD_DATE, status: 'cancelled', cancelledDate: '2027-01-08' }, false, false],
  ['collection', { date: OLD_DATE, reversedDate: '2027-01-08' }, false, false],
  ['dayBook', { date: OLD_DATE, status: 'open' }, false, false],
  ['dayBook', { date: OLD_DATE, status: 'closed', expectedCashPaise: 1 }, false, false],
  ['reviewItem', { date: OLD_DATE, status: 'open' }, false, false],
  ['incentive', { month: '2026-11', status: 'paid' }, false, false],
  ['incentive', { month: '2026-10', status: 'paid' }, false, true],
  ['customer', {}, false, false],
];

for (const [entity, record, isOwn, expected] of EXPIRY_CASES) {
  test(`returns ${expected} for ${entity} ${JSON.stringify(record)} with isOwn ${isOwn}`, () => {
    assert.equal(isRecordExpired(entity, record, { ...RETENTION_WINDOW, isOwn }), expected);
  });
}
