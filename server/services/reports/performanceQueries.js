import { buildEmployeeReport, buildRouteReport } from '@pheri/domain/reports/performanceReports.js';
import { queryTable } from '../../repositories/readRecords.js';
import { queryEntries, queryRefunds, queryReversals, selectSums } from './entryQueries.js';

// The leading columns of the report indexes. A customer is one visit within each such group.
const VISIT_GROUP_KEYS = { date: 'date', employee_id: 'employee_id', route_id: 'route_id' };

/** Returns the SQL condition that `table` has no row for the visit of `entry` that meets `condition`. */
function buildUncountedCondition(table, condition = 'TRUE') {
  return `NOT EXISTS (
    SELECT 1 FROM ${table} AS other FORCE INDEX (for_reports)
    WHERE other.business_id = entry.business_id AND other.date = entry.date
      AND other.employee_id = entry.employee_id AND other.route_id = entry.route_id
      AND other.customer_id = entry.customer_id AND ${condition})`;
}

function buildCustomerCount(...conditions) {
  return `COUNT(DISTINCT IF(${conditions.join(' AND ')}, customer_id, NULL))`;
}

// A visit is counted by the first of these that has it: sales, collections, no-order visits.
const SUMS_BY_TABLE = {
  sales: {
    saleCount: "SUM(status <> 'cancelled')",
    totalPaise: "SUM(IF(status <> 'cancelled', total_paise, 0))",
    receivedPaise: 'SUM(paid_paise)',
    visitCount: 'COUNT(DISTINCT customer_id)',
    soldVisitCount: buildCustomerCount("status <> 'cancelled'"),
  },
  collections: {
    receivedPaise: "SUM(IF(mode <> 'credit', amount_paise, 0))",
    visitCount: buildCustomerCount('day_book_id IS NOT NULL', buildUncountedCondition('sales')),
  },
  visits: {
    visitCount: buildCustomerCount(
      buildUncountedCondition('sales'),
      buildUncountedCondition('collections', 'other.day_book_id IS NOT NULL'),
    ),
  },
  credit_notes: { returnPaise: 'SUM(total_paise)' },
};

/**
 * Sums in two steps. The first follows the index order, so each distinct count covers a few dozen
 * rows and needs no temporary table of the whole range.
 */
function readTableSums(scope, table, keys) {
  const sums = SUMS_BY_TABLE[table];
  const groups = selectSums(scope, queryEntries(scope, table), VISIT_GROUP_KEYS, sums);
  const totals = Object.fromEntries(Object.keys(sums).map((field) => [field, `SUM(${field})`]));
  return selectSums(scope, scope.connection.from(groups.as('visit_groups')), keys, totals);
}

async function readEntrySums(scope, keys, refundKeys = keys) {
  const entrySums = [];
  for (const table of Object.keys(SUMS_BY_TABLE)) {
    entrySums.push(...(await readTableSums(scope, table, keys)));
  }
  const refundSums = await selectSums(scope, queryRefunds(scope), refundKeys, {
    receivedPaise: 'SUM(-refunded_paise)',
  });
  const reversalSums = await selectSums(scope, queryReversals(scope), keys, {
    receivedPaise: "SUM(IF(mode <> 'credit', -amount_paise, 0))",
  });
  return [...entrySums, ...refundSums, ...reversalSums];
}

function readAttendanceSums(scope) {
  const { routeId, ...filter } = scope.filter;
  const checks = queryEntries({ ...scope, filter }, 'attendance', { employeeColumn: 'user_id' });
  const keys = { employeeId: 'user_id' };
  return selectSums(scope, checks.where('kind', 'in'), keys, { presentDayCount: 'COUNT(*)' });
}

function readNames({ connection, businessId }, entity) {
  return queryTable(connection, businessId, entity).select('id', 'name');
}

export async function readRoutePerformance(scope) {
  const entrySums = await readEntrySums(scope, { routeId: 'route_id' });
  return buildRouteReport(entrySums, await readNames(scope, 'route'));
}

export async function readEmployeePerformance(scope) {
  const refundKeys = { employeeId: 'refund_employee_id' };
  const entrySums = await readEntrySums(scope, { employeeId: 'employee_id' }, refundKeys);
  const attendanceSums = await readAttendanceSums(scope);
  const users = await readNames(scope, 'user');
  return buildEmployeeReport({ entrySums, attendanceSums, users }, scope.filter);
}
