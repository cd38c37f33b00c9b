import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeDayBook, summarizeEntries, summarizePeriod } from './summarizeEntries.js';

const ENTRY = { dayBookId: 'book', employeeId: 'sunil', customerId: 'shop', date: '2027-01-08' };
const SALE = {
  ...ENTRY,
  status: 'delivered',
  totalPaise: 20_000,
  paidPaise: 5000,
  paymentMode: 'cash',
  refundedPaise: 0,
};
const CHEQUE = { ...ENTRY, status: 'received', mode: 'cheque', amountPaise: 3000 };
const BOUNCED_CHEQUE = {
  ...CHEQUE,
  status: 'reversed',
  reversedDate: '2027-01-11',
  reversalDayBookId: null,
};

test('receivedPaise adds payments with sales to collections', () => {
  assert.equal(summarizeEntries({ sales: [SALE], collections: [CHEQUE] }).receivedPaise, 8000);
});

test('salesPaise leaves out cancelled sales', () => {
  const sales = [SALE, { ...SALE, status: 'cancelled' }];

  assert.equal(summarizeEntries({ sales, collections: [] }).salesPaise, 20_000);
});

test('a credit adjustment is not a receipt', () => {
  const collections = [CHEQUE, { ...CHEQUE, mode: 'credit' }];

  assert.equal(summarizeEntries({ sales: [], collections }).receiptCount, 1);
});

test('visitCount counts a customer once in each day book', () => {
  const visits = [{ ...ENTRY, dayBookId: 'otherBook' }];

  assert.equal(summarizeEntries({ sales: [SALE], collections: [CHEQUE], visits }).visitCount, 2);
});

test('a collection without a day book is not a visit', () => {
  const collections = [{ ...CHEQUE, dayBookId: null }];

  assert.equal(summarizeEntries({ sales: [], collections }).visitCount, 0);
});

test('a reversal after closing leaves the totals of the day book unchanged', () => {
  const summary = summarizeDayBook('book', { sales: [], collections: [BOUNCED_CHEQUE] });

  assert.equal(summary.receivedPaise, 3000);
});

test('a reversal counts as a negative amount on its own date', () => {
  const period = { from: '2027-01-11', to: '2027-01-11' };

  const summary = summarizePeriod({ sales: [], collections: [BOUNCED_CHEQUE] }, period);

  assert.equal(summary.receivedPaise, -3000);
});

test('summarizePeriod with employeeId leaves out other employees', () => {
  const sales = [SALE, { ...SALE, employeeId: 'om' }];
  const period = { from: ENTRY.date, to: ENTRY.date, employeeId: 'sunil' };

  assert.equal(summarizePeriod({ sales, collections: [] }, period).saleCount, 1);
});
