import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDateSeries, listAxisTicks } from './chartSeries.js';

const ROWS = [
  { date: '2027-01-02', totalPaise: 400 },
  { date: '2026-12-31', totalPaise: 200 },
  { date: '2026-12-30', totalPaise: 100 },
];

function buildAmounts(from) {
  const { period, points } = buildDateSeries(ROWS, 'totalPaise', { from, to: '2027-01-02' });
  return [period, points.map((point) => point.amountPaise)];
}

test('a short range has a point for each day, oldest first', () => {
  assert.deepEqual(buildAmounts('2026-12-30'), ['day', [100, 200, 0, 400]]);
});

test('a long range has a point for each month', () => {
  assert.deepEqual(buildAmounts('2026-10-15'), ['month', [0, 0, 300, 400]]);
});

const TICK_CASES = [
  ['round up past the largest amount', [17_942_000], [20_000_000, 10_000_000, 0]],
  ['reach below 0 for a negative amount', [9000, -1000], [10_000, 5000, 0, -5000]],
  ['span one rupee if every amount is 0', [0, 0], [100, 0]],
];

for (const [description, amountsPaise, expected] of TICK_CASES) {
  test(`axis ticks ${description}`, () => {
    assert.deepEqual(listAxisTicks(amountsPaise), expected);
  });
}
