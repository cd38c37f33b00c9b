import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toUtcTime } from '../common/indiaDate.js';
import { compareWithLastWeek, summarizeDues, summarizeUnsettledCash } from './overviewFigures.js';

const LAST_FRIDAY = '2027-01-01';

function compareAtNoon(salesPaise, clockTimes, historyStartDate = LAST_FRIDAY) {
  const sales = clockTimes.map((clockTime) => ({
    date: LAST_FRIDAY,
    createdAt: toUtcTime(LAST_FRIDAY, clockTime),
    status: 'delivered',
    totalPaise: 10_000,
  }));
  return compareWithLastWeek(salesPaise, {
    sales,
    now: toUtcTime('2027-01-08', '12:00'),
    historyStartDate,
  });
}

test('compares with the sales of last week up to the same time of day', () => {
  assert.equal(compareAtNoon(10_800, ['11:00', '15:00']), 8);
});

test('makes no comparison when last week had no sales by then', () => {
  assert.equal(compareAtNoon(10_800, ['15:00']), null);
});

test('makes no comparison when that day is before historyStartDate', () => {
  assert.equal(compareAtNoon(10_800, ['11:00'], '2027-01-02'), null);
});

test('an advance does not lower duePaise', () => {
  const customers = [{ balancePaise: 5000 }, { balancePaise: -2000 }, { balancePaise: 0 }];

  assert.deepEqual(summarizeDues(customers), { duePaise: 5000, debtorCount: 1 });
});

test('extra cash in one day book does not offset a shortage in another', () => {
  const dayBooks = [null, 900, 1500].map((receivedCashPaise) => ({
    expectedCashPaise: 1000,
    acceptedDifferencePaise: 0,
    receivedCashPaise,
  }));

  assert.deepEqual(summarizeUnsettledCash(dayBooks), {
    unreceivedPaise: 1000,
    shortPaise: 100,
    extraPaise: 500,
  });
});
