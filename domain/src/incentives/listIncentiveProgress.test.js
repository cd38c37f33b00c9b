import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listIncentiveProgress } from './listIncentiveProgress.js';

const RULE = { id: 'rule', basis: 'sales', percentBp: 200, minTargetPaise: 1_000_000 };

function listProgress({ totalPaise = 600_000, incentives = [], historyStartDate = '2027-01-01' }) {
  const sale = {
    employeeId: 'sunil',
    date: '2027-01-05',
    status: 'delivered',
    paidPaise: 0,
    totalPaise,
  };
  const entries = { sales: [sale], collections: [], creditNotes: [] };
  return listIncentiveProgress(
    { rules: [RULE], incentives, entries, historyStartDate },
    'sunil',
    '2027-01',
  );
}

test('below the target, nothing is earned and the rest remains', () => {
  assert.deepEqual(listProgress({}), [
    { rule: RULE, basisPaise: 600_000, remainingPaise: 400_000, amountPaise: 0 },
  ]);
});

test('above the target, the percentage is earned and nothing remains', () => {
  assert.deepEqual(listProgress({ totalPaise: 1_500_000 }), [
    { rule: RULE, basisPaise: 1_500_000, remainingPaise: 0, amountPaise: 30_000 },
  ]);
});

test('a month that starts before historyStartDate has no progress', () => {
  assert.deepEqual(listProgress({ historyStartDate: '2027-01-02' }), []);
});

test('a rule with an approved incentive has no progress', () => {
  assert.deepEqual(listProgress({ incentives: [{ ruleId: RULE.id, status: 'approved' }] }), []);
});
