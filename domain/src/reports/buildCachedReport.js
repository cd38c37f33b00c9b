import { listPayments } from '../collections/payments.js';
import { sumBy } from '../common/lists.js';
import { canManage } from '../users/roles.js';
import { buildOutstandingReport } from './buildOutstandingReport.js';
import { filterEntries } from './filterEntries.js';
import { buildCollectionsReport, buildPaymentsReport } from './paymentReports.js';
import { buildEmployeeReport, buildRouteReport } from './performanceReports.js';
import {
  listAttendanceSums,
  listPerformanceSums,
  listProductSums,
  listSaleSums,
} from './recordSums.js';
import { restrictFilter } from './restrictFilter.js';
import { buildDailySalesReport, buildProductSalesReport } from './salesReports.js';

const sumDuePaise = (records) => sumBy(records, (record) => Math.max(0, record.balancePaise));

/**
 * Staff hold every open invoice of their customers. Managers hold only recent ones, which is enough
 * only if those explain every balance.
 */
function buildCachedOutstanding({ records, user, today }, { routeId, employeeId }) {
  const customers = records.customers.filter((record) => !routeId || record.routeId === routeId);
  const customerIds = new Set(customers.map((customer) => customer.id));
  const openSales = records.sales.filter(
    (sale) => sale.balancePaise > 0 && customerIds.has(sale.customerId),
  );
  if (canManage(user) && (employeeId || sumDuePaise(openSales) !== sumDuePaise(customers))) {
    return null;
  }
  return buildOutstandingReport({ customers, openSales, today });
}

/** Staff do not hold a route that they have left. A day book names its route, but no delivery route. */
function buildCachedRouteReport(records, filter) {
  const routes = records.dayBooks
    .map(({ routeId, routeName }) => ({ id: routeId, name: routeName }))
    .concat(records.routes);
  const routeIds = new Set(routes.map((route) => route.id));
  const entrySums = listPerformanceSums(records, filter);
  const hasEveryName = entrySums.every((sums) => routeIds.has(sums.routeId));
  return hasEveryName ? buildRouteReport(entrySums, routes) : null;
}

function buildRangeReport(type, records, filter) {
  switch (type) {
    case 'daily-sales':
      return buildDailySalesReport(listSaleSums(records, filter));
    case 'collections':
      return buildCollectionsReport(filterEntries(listPayments(records), filter));
    case 'payments':
      return buildPaymentsReport(records, filter);
    case 'product-sales':
      return buildProductSalesReport(listProductSums(records, filter), records.products);
    case 'route-performance':
      return buildCachedRouteReport(records, filter);
    case 'employee-performance': {
      const entrySums = listPerformanceSums(records, filter);
      const attendanceSums = listAttendanceSums(records, filter);
      return buildEmployeeReport({ entrySums, attendanceSums, users: records.users }, filter);
    }
    default:
      throw new Error(`type "${type}" is not a report type`);
  }
}

/**
 * Returns the `{ rows, totals }` that the server would, or null if `cache` may lack a record that
 * counts. `cache` is `{ records, user, today, historyStartDate }`.
 */
export function buildCachedReport(type, filter, cache) {
  const { records, user, historyStartDate } = cache;
  if (!historyStartDate) return null;
  if (type === 'outstanding') return buildCachedOutstanding(cache, filter);
  if (filter.from < historyStartDate) return null;
  return buildRangeReport(type, records, restrictFilter(user, filter));
}

/** Returns the `records` of `buildCachedReport`, given a function that lists an entity's records. */
export function collectReportRecords(listRecords) {
  return {
    sales: listRecords('sale'),
    collections: listRecords('collection'),
    creditNotes: listRecords('creditNote'),
    visits: listRecords('visit'),
    attendance: listRecords('attendance'),
    dayBooks: listRecords('dayBook'),
    customers: listRecords('customer'),
    products: listRecords('product'),
    routes: listRecords('route'),
    users: listRecords('user'),
  };
}
