// Left to choose, the optimizer may read a long range through an index that does not cover it.
const DATE_INDEXES = {
  sales: 'for_reports',
  collections: 'for_reports',
  visits: 'for_reports',
  credit_notes: 'by_date',
  attendance: 'by_date',
};

/** Starts a query on the rows of `table`, aliased `entry`, that match the scope's filter. */
export function queryEntries(
  { connection, businessId, filter },
  table,
  { dateColumn = 'date', employeeColumn = 'employee_id', index = DATE_INDEXES[table] } = {},
) {
  const query = connection
    .fromRaw('?? AS entry FORCE INDEX (??)', [table, index])
    .where('entry.business_id', businessId)
    .whereBetween(`entry.${dateColumn}`, [filter.from, filter.to]);
  if (filter.routeId) query.where('entry.route_id', filter.routeId);
  if (filter.employeeId) query.where(`entry.${employeeColumn}`, filter.employeeId);
  return query;
}

export function queryCountedSales(scope) {
  return queryEntries(scope, 'sales').whereNot('status', 'cancelled');
}

/** A refund counts on the date of the cancellation, for the employee who paid it. */
export function queryRefunds(scope) {
  const options = {
    dateColumn: 'cancelled_date',
    employeeColumn: 'refund_employee_id',
    index: 'by_status',
  };
  return queryEntries(scope, 'sales', options)
    .where('status', 'cancelled')
    .where('refunded_paise', '>', 0);
}

export function queryReversals(scope) {
  return queryEntries(scope, 'collections', {
    dateColumn: 'reversed_date',
    index: 'by_reversed_date',
  });
}

/**
 * Groups `query` by the columns in `keys`, and selects them with the SQL aggregates in `sums`. Both
 * map a result field to its source. `sums` is inserted as it is, so it must hold no user input.
 */
export function selectSums({ connection }, query, keys, sums) {
  const aggregates = Object.entries(sums).map(([field, sql]) =>
    connection.raw(`${sql} AS ${field}`),
  );
  return query.select(keys, ...aggregates).groupBy(Object.values(keys));
}
