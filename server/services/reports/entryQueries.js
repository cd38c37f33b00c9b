/** Starts a query on the rows of `table`, aliased `entry`, that match the scope's filter. */
export function queryEntries(
  { connection, businessId, filter },
  table,
  { dateColumn = 'date', employeeColumn = 'employee_id' } = {},
) {
  const query = connection({ entry: table })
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
  const columns = { dateColumn: 'cancelled_date', employeeColumn: 'refund_employee_id' };
  return queryEntries(scope, 'sales', columns)
    .where('status', 'cancelled')
    .where('refunded_paise', '>', 0);
}

export function queryReversals(scope) {
  return queryEntries(scope, 'collections', { dateColumn: 'reversed_date' });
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
