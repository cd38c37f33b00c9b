import { listPayments, sumPayments } from '../collections/payments.js';
import { sumBy } from '../common/lists.js';
import { joinKey } from '../sync/queries.js';

function countVisits(entries) {
  const keys = entries
    .filter((entry) => entry.dayBookId)
    .map((entry) => joinKey(entry.dayBookId, entry.customerId));
  return new Set(keys).size;
}

/**
 * Returns `saleCount`, `salesPaise`, `visitCount`, `receiptCount`, `chequeCount` and the totals of
 * `sumPayments`. `payments` defaults to all those of the entries, later refunds and reversals too.
 */
export function summarizeEntries(
  { sales, collections, visits = [] },
  payments = listPayments({ sales, collections }),
) {
  const validSales = sales.filter((sale) => sale.status !== 'cancelled');
  // A refund or reversal is a negative row, so it cancels its receipt.
  const countPayments = (isCounted) =>
    sumBy(payments.filter(isCounted), (payment) => Math.sign(payment.amountPaise));

  return {
    saleCount: validSales.length,
    salesPaise: sumBy(validSales, (sale) => sale.totalPaise),
    visitCount: countVisits([...sales, ...collections, ...visits]),
    receiptCount: countPayments((payment) => payment.mode !== 'credit'),
    chequeCount: countPayments((payment) => payment.mode === 'cheque'),
    ...sumPayments(payments),
  };
}

/** Summarises a day book's `entries`, without the refunds and reversals made after it closed. */
export function summarizeDayBook(dayBookId, entries) {
  const payments = listPayments(entries).filter((payment) => payment.dayBookId === dayBookId);
  return summarizeEntries(entries, payments);
}

/** Summarises what happened from `from` to `to`, for everyone or for one `employeeId`. */
export function summarizePeriod({ sales, collections, visits = [] }, { from, to, employeeId }) {
  const isIncluded = (row) =>
    row.date >= from && row.date <= to && (!employeeId || row.employeeId === employeeId);

  return summarizeEntries(
    {
      sales: sales.filter(isIncluded),
      collections: collections.filter(isIncluded),
      visits: visits.filter(isIncluded),
    },
    listPayments({ sales, collections }).filter(isIncluded),
  );
}
