import {
  AGE_BUCKETS,
  buildOutstandingReport,
} from '@pheri/domain/reports/buildOutstandingReport.js';
import { listAssignedRouteIds } from '@pheri/domain/routes/assignedRoutes.js';
import { createRecordLoader } from '../../repositories/createRecordLoader.js';
import { queryTable } from '../../repositories/readRecords.js';

const BUCKET_START_AGES = AGE_BUCKETS.map((bucket) => bucket.minDayCount).join(', ');

/** An employee's outstanding is that of the customers on their assigned routes. */
export async function readOutstanding({ connection, businessId, filter, today }) {
  const customerQuery = queryTable(connection, businessId, 'customer').whereNot('balance_paise', 0);
  if (filter.routeId) customerQuery.where('route_id', filter.routeId);
  if (filter.employeeId) {
    const loader = createRecordLoader({ connection, businessId, today });
    customerQuery.whereIn('route_id', await listAssignedRouteIds(loader, filter.employeeId, today));
  }
  const customers = await customerQuery.select('id', 'name', 'phone', {
    routeId: 'route_id',
    balancePaise: 'balance_paise',
    openingBalanceDate: 'opening_balance_date',
  });

  // One row for each customer and age bucket, dated as its oldest invoice.
  const saleQuery = queryTable(connection, businessId, 'sale')
    .select({ customerId: 'customer_id' })
    .min({ date: 'date' })
    .sum({ balancePaise: 'balance_paise' })
    .where('balance_paise', '>', 0)
    .groupByRaw(`customer_id, INTERVAL(DATEDIFF(?, sales.date), ${BUCKET_START_AGES})`, [today]);
  if (filter.routeId || filter.employeeId) {
    const customerIds = customers.map((customer) => customer.id);
    saleQuery.whereIn('customer_id', customerIds);
  }
  return buildOutstandingReport({ customers, openSales: await saleQuery, today });
}
