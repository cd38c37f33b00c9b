import { addDays, toIndiaDate } from '../common/indiaDate.js';
import { sumBy } from '../common/lists.js';
import { getOpenDifferencePaise } from '../dayBooks/dayBookCash.js';

/** A debt is overdue once it is older than this. */
export const OVERDUE_DAY_COUNT = 30;

const DAYS_PER_WEEK = 7;
const MS_PER_WEEK = DAYS_PER_WEEK * 24 * 60 * 60 * 1000;

/**
 * Returns by how many whole percent `salesPaise` differs from the sales of a week ago up to the same
 * time of day. Returns null if there were none, or if `sales` does not reach back to that day.
 */
export function compareWithLastWeek(salesPaise, { sales, now, historyStartDate }) {
  const date = addDays(toIndiaDate(now), -DAYS_PER_WEEK);
  if (date < historyStartDate) return null;

  const endTime = new Date(Date.parse(now) - MS_PER_WEEK).toISOString();
  const earlierSales = sales.filter(
    (sale) => sale.date === date && sale.createdAt <= endTime && sale.status !== 'cancelled',
  );
  const earlierPaise = sumBy(earlierSales, (sale) => sale.totalPaise);
  return earlierPaise === 0 ? null : Math.round(((salesPaise - earlierPaise) / earlierPaise) * 100);
}

/** Returns what `customers` owe and how many of them do. One's advance does not offset another's debt. */
export function summarizeDues(customers) {
  const debtors = customers.filter((customer) => customer.balancePaise > 0);
  return {
    duePaise: sumBy(debtors, (customer) => customer.balancePaise),
    debtorCount: debtors.length,
  };
}

/** Totals the cash of closed `dayBooks` that is not received yet, and the differences in the rest. */
export function summarizeUnsettledCash(dayBooks) {
  const totals = { unreceivedPaise: 0, shortPaise: 0, extraPaise: 0 };
  for (const dayBook of dayBooks) {
    if (dayBook.receivedCashPaise === null) {
      totals.unreceivedPaise += dayBook.expectedCashPaise;
    } else {
      totals.shortPaise += Math.max(0, -getOpenDifferencePaise(dayBook));
      totals.extraPaise += Math.max(0, getOpenDifferencePaise(dayBook));
    }
  }
  return totals;
}
