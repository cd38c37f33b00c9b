import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateExpectedCashPaise,
  sumCountedCashPaise,
  sumDiscountsPaise,
  sumWriteOffsPaise,
} from './closingAmounts.js';

const DAY_BOOK = { id: 'book', expectedCashPaise: 10_000 };
const CASH_ENTRY = { dayBookId: 'book', paymentMode: 'cash', receivedPaise: 3000 };

const EXPECTED_CASH_CASES = [
  ['adds an unsent refused entry', { isUnsent: true }, 13_000],
  ['does not add a review item twice', { isUnsent: false }, 10_000],
  ['leaves out UPI', { isUnsent: true, paymentMode: 'upi' }, 10_000],
  ['leaves out another day book', { isUnsent: true, dayBookId: 'otherBook' }, 10_000],
  ['removes a review item that was edited', { isUnsent: false, queuedAction: 'edit' }, 7000],
  ['leaves out an unsent entry that was edited', { isUnsent: true, queuedAction: 'edit' }, 10_000],
];

for (const [name, fields, expectedPaise] of EXPECTED_CASH_CASES) {
  test(`expected cash ${name}`, () => {
    assert.equal(
      calculateExpectedCashPaise(DAY_BOOK, [{ ...CASH_ENTRY, ...fields }]),
      expectedPaise,
    );
  });
}

test('counted cash adds each denomination and the coins', () => {
  assert.equal(sumCountedCashPaise({ noteCounts: [2, 1, 1, 1, 1, 3], coinsPaise: 750 }), 140_750);
});

test('discounts add cash and trade discounts of uncancelled sales', () => {
  const sale = {
    status: 'delivered',
    discountPaise: 500,
    lines: [{ qty: 2, unitPricePaise: 5000, discountBp: 200 }],
  };

  assert.equal(sumDiscountsPaise([sale, { ...sale, status: 'cancelled' }]), 700);
});

test('write-offs include credit adjustments that are not reversed', () => {
  const adjustment = { mode: 'credit', status: 'received', amountPaise: 400 };
  const collections = [
    adjustment,
    { ...adjustment, status: 'reversed' },
    { ...adjustment, mode: 'cash' },
  ];

  assert.equal(sumWriteOffsPaise({ collections, creditNotes: [] }), 400);
});

test('write-offs include only the damaged part of a return', () => {
  const lines = [
    { isSaleable: true, lineTotalPaise: 3000, taxPaise: 0 },
    { isSaleable: false, lineTotalPaise: 1000, taxPaise: 0 },
  ];

  assert.equal(
    sumWriteOffsPaise({ collections: [], creditNotes: [{ lines, totalPaise: 4000 }] }),
    1000,
  );
});
