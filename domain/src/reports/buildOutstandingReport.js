import { countDaysBetween } from '../common/indiaDate.js';
import { groupBy, sumBy } from '../common/lists.js';
import { sortLargestFirst, sumFields } from './rowSums.js';

/** A debt belongs to the last bucket whose `minDayCount` its age has reached. */
export const AGE_BUCKETS = [
  { field: 'days0To7Paise', minDayCount: 0 },
  { field: 'days8To15Paise', minDayCount: 8 },
  { field: 'days16To30Paise', minDayCount: 16 },
  { field: 'days31To60Paise', minDayCount: 31 },
  { field: 'daysOver60Paise', minDayCount: 61 },
];

const BUCKET_FIELDS = AGE_BUCKETS.map((bucket) => bucket.field);
const EMPTY_BUCKETS = sumFields([], BUCKET_FIELDS);

/** The part of the balance that no open invoice explains is the unpaid opening balance. */
function listDatedDebts(customer, openSales) {
  const balancePaise = customer.balancePaise - sumBy(openSales, (sale) => sale.balancePaise);
  if (balancePaise === 0) return openSales;
  return [{ date: customer.openingBalanceDate, balancePaise }, ...openSales];
}

function buildCustomerRow(customer, openSales, today) {
  const { id: customerId, name, phone, routeId, balancePaise } = customer;
  const row = { customerId, name, phone, routeId, balancePaise, oldestDayCount: 0 };
  Object.assign(row, EMPTY_BUCKETS);

  for (const debt of listDatedDebts(customer, openSales)) {
    const dayCount = Math.max(0, countDaysBetween(debt.date, today));
    const bucket = AGE_BUCKETS.findLast(({ minDayCount }) => dayCount >= minDayCount);
    row[bucket.field] += debt.balancePaise;
    row.oldestDayCount = Math.max(row.oldestDayCount, dayCount);
  }
  return row;
}

/**
 * Returns a row for each of `customers` who owes money, with the debt split by its age on `today`.
 * `openSales` are `{ customerId, date, balancePaise }`. One customer's advance does not lower what
 * others owe, so advances are totalled apart.
 */
export function buildOutstandingReport({ customers, openSales, today }) {
  const salesByCustomerId = groupBy(openSales, (sale) => sale.customerId);
  const rows = customers
    .filter((customer) => customer.balancePaise > 0)
    .map((customer) => buildCustomerRow(customer, salesByCustomerId.get(customer.id) ?? [], today));
  return {
    rows: sortLargestFirst(rows, 'balancePaise', 'customerId'),
    totals: {
      ...sumFields(rows, ['balancePaise', ...BUCKET_FIELDS]),
      customerCount: rows.length,
      advancePaise: sumBy(customers, (customer) => Math.max(0, -customer.balancePaise)),
    },
  };
}
