import { countDaysBetween } from '@pheri/domain/common/indiaDate.js';
import { sortBy } from '@pheri/domain/common/lists.js';
import { summarizeEntries } from '@pheri/domain/dayBooks/summarizeEntries.js';
import { OVERDUE_DAY_COUNT } from '@pheri/domain/overview/overviewFigures.js';
import { joinDetails } from '../../locales/joinDetails.js';

function describeActivity(t, stop) {
  const { saleCount, salesPaise, receivedPaise, adjustmentPaise } = summarizeEntries(stop);
  const [visit] = stop.visits;
  return joinDetails(
    saleCount > 0 && t('dayBooks.stop.sold', { amountPaise: salesPaise }),
    stop.deliveries.length > 0 && t('dayBooks.delivered'),
    receivedPaise > 0 && t('dayBooks.stop.collected', { amountPaise: receivedPaise }),
    adjustmentPaise > 0 && t('dayBooks.stop.writtenOff', { amountPaise: adjustmentPaise }),
    saleCount === 0 &&
      visit &&
      joinDetails(t('entries.noOrder'), t(`entries.noOrderReasons.${visit.reason}`)),
  );
}

function describeHistory(t, customerSales, date) {
  const sales = sortBy(
    customerSales.filter((sale) => sale.status !== 'cancelled' && sale.date <= date),
    (sale) => sale.createdAt,
  );
  const oldestUnpaid = sales.find((sale) => sale.balancePaise > 0);
  const dayCount = oldestUnpaid ? countDaysBetween(oldestUnpaid.date, date) : 0;
  if (dayCount > OVERDUE_DAY_COUNT) return t('customers.oldestBill', { count: dayCount });

  const latest = sales.at(-1);
  return (
    latest && t('dayBooks.stop.lastOrder', { date: latest.date, amountPaise: latest.totalPaise })
  );
}

/** Returns what happened at a stop and what is left to deliver, or else what to know on arriving. */
export function describeStop(t, stop, { customerSales, date }) {
  const currentDetails = joinDetails(
    describeActivity(t, stop),
    stop.orders.length > 0 && t('dayBooks.ordersToDeliver', { count: stop.orders.length }),
  );
  return currentDetails || describeHistory(t, customerSales, date);
}

/** Returns '12 of 32 visited', or nothing where the phone lacks the entries or the customers. */
export function describeProgress(t, { isComplete, stops, visitedCount }) {
  if (!isComplete || stops.length === 0) return undefined;
  return t('dayBooks.progress', { visitedCount, stopCount: stops.length });
}
