import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLedger } from './buildLedger.js';

const buildEntry = (date, fields) => ({ date, createdAt: `${date}T06:00:00.000Z`, ...fields });

// An opening balance of 100, then: +300, −200, −50, +200 and −300.
const CUSTOMER = { balancePaise: 50 };
const ENTRIES = {
  sales: [
    buildEntry('2027-01-01', {
      totalPaise: 500,
      paidPaise: 200,
      status: 'cancelled',
      refundedPaise: 200,
      cancelledDate: '2027-01-05',
      cancelledAt: '2027-01-05T06:00:00.000Z',
    }),
  ],
  collections: [
    buildEntry('2027-01-02', {
      amountPaise: 200,
      status: 'reversed',
      reversedDate: '2027-01-04',
      reversedAt: '2027-01-04T06:00:00.000Z',
    }),
  ],
  creditNotes: [buildEntry('2027-01-03', { totalPaise: 50 })],
};

test('lists each event on its own date with the balance after it', () => {
  const { events } = buildLedger(CUSTOMER, ENTRIES);

  assert.deepEqual(
    events.map((event) => [event.kind, event.balancePaise]),
    [
      ['sale', 400],
      ['collection', 200],
      ['creditNote', 150],
      ['reversal', 350],
      ['cancellation', 50],
    ],
  );
});

test('the whole ledger opens with the opening balance', () => {
  assert.equal(buildLedger(CUSTOMER, ENTRIES).openingPaise, 100);
});

test('a range opens and closes with the balances at its ends', () => {
  const { openingPaise, closingPaise } = buildLedger(CUSTOMER, ENTRIES, {
    from: '2027-01-02',
    to: '2027-01-03',
  });

  assert.deepEqual({ openingPaise, closingPaise }, { openingPaise: 400, closingPaise: 150 });
});
