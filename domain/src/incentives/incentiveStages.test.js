import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getIncentiveStage, getIncompleteCause, sumUndeliveredPaise } from './incentiveStages.js';

test('a calculated incentive of 0 is not earned', () => {
  assert.equal(getIncentiveStage({ status: 'calculated', amountPaise: 0 }), 'notEarned');
});

// India's 1 February starts at 18:30 UTC on 31 January.
for (const [calculatedAt, today, expectedCause] of [
  ['2027-01-31T10:00:00.000Z', '2027-01-31', 'monthNotOver'],
  ['2027-01-31T18:29:00.000Z', '2027-02-01', 'calculatedEarly'],
  ['2027-01-31T18:30:00.000Z', '2027-02-01', null],
]) {
  test(`January calculated at ${calculatedAt} has the cause ${expectedCause} on ${today}`, () => {
    assert.equal(getIncompleteCause({ month: '2027-01', calculatedAt }, today), expectedCause);
  });
}

test('the undelivered orders of an employee count once under two sales rules', () => {
  const incentives = ['sunil', 'sunil', 'om'].map((userId) => ({
    userId,
    basis: 'sales',
    undeliveredPaise: 5000,
  }));

  assert.equal(sumUndeliveredPaise(incentives), 10_000);
});
