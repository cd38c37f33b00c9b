import { readCollections, readPayments } from './paymentQueries.js';
import { readEmployeePerformance, readRoutePerformance } from './performanceQueries.js';
import { readOutstanding } from './readOutstanding.js';
import { readDailySales, readProductSales } from './salesQueries.js';

const READERS = {
  'daily-sales': readDailySales,
  collections: readCollections,
  payments: readPayments,
  'employee-performance': readEmployeePerformance,
  'route-performance': readRoutePerformance,
  outstanding: readOutstanding,
  'product-sales': readProductSales,
};

/**
 * Returns `{ rows, totals }`. Readers take a scope, `{ connection, businessId, filter, today }`,
 * whose connection is a transaction, so that all of a report's queries see one snapshot.
 */
export function readReport(database, type, { businessId, filter, today }) {
  return database.transaction((connection) =>
    READERS[type]({ connection, businessId, filter, today }),
  );
}
