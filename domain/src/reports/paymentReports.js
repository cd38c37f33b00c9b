import { listPayments, sumPayments } from '../collections/payments.js';
import { groupBy, sortBy, sumBy } from '../common/lists.js';
import { filterEntries } from './filterEntries.js';
import { sortNewestFirst } from './rowSums.js';

const isReceipt = ({ mode, amountPaise }) => mode !== 'credit' && amountPaise > 0;

/** `refundPaise` and `reversalPaise` are negative, and already part of the sums by mode. */
function summarizePayments(payments) {
  const sumKind = (kind) => sumPayments(payments.filter((row) => row.kind === kind)).receivedPaise;
  return {
    ...sumPayments(payments),
    receiptCount: sumBy(payments.filter(isReceipt), (row) => row.paymentCount ?? 1),
    refundPaise: sumKind('refund'),
    reversalPaise: sumKind('reversal'),
  };
}

/**
 * Returns a row for each date. `payments` are rows of `listPayments`, or sums of such rows as
 * `{ date, kind, mode, amountPaise, paymentCount }`.
 */
export function buildCollectionsReport(payments) {
  const groups = groupBy(payments, (payment) => payment.date);
  const rows = Array.from(groups, ([date, group]) => ({ date, ...summarizePayments(group) }));
  return { rows: sortNewestFirst(rows), totals: summarizePayments(payments) };
}

/** Returns each payment of `{ sales, collections }` that matches `filter`, newest first. */
export function buildPaymentsReport(entries, filter) {
  const payments = filterEntries(listPayments(entries), filter);
  const rows = sortBy(payments, ({ time, recordId, kind }) => time + recordId + kind).reverse();
  return { rows, totals: summarizePayments(rows) };
}
