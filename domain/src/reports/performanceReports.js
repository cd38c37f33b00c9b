import { BASIS_POINTS_IN_WHOLE, prorateAmount } from '../common/money.js';
import { sortLargestFirst, sumFields, sumRowsByKey } from './rowSums.js';
import { addNetAmount } from './salesReports.js';

const ENTRY_FIELDS = [
  'saleCount',
  'totalPaise',
  'returnPaise',
  'receivedPaise',
  'visitCount',
  'soldVisitCount',
];

function completeSums(sums) {
  const soldVisitBp = prorateAmount(BASIS_POINTS_IN_WHOLE, sums.soldVisitCount, sums.visitCount);
  return { ...addNetAmount(sums), soldVisitBp };
}

function buildPerformanceReport({ partialSums, keyField, fields, namedRecords }) {
  const namesById = new Map(namedRecords.map(({ id, name }) => [id, name]));
  const rows = sumRowsByKey(partialSums, keyField, fields).map((sums) => ({
    ...completeSums(sums),
    name: namesById.get(sums[keyField]),
  }));
  return {
    rows: sortLargestFirst(rows, 'totalPaise', keyField),
    totals: completeSums(sumFields(rows, fields)),
  };
}

/** Returns a row for each `routeId` in `entrySums`. */
export function buildRouteReport(entrySums, routes) {
  return buildPerformanceReport({
    partialSums: entrySums,
    keyField: 'routeId',
    fields: ENTRY_FIELDS,
    namedRecords: routes,
  });
}

/**
 * Returns a row for each `employeeId` in the sums. Attendance has no route, so with a `routeId` it
 * counts only for the employees who have entries there.
 */
export function buildEmployeeReport({ entrySums, attendanceSums, users }, { routeId }) {
  const entryEmployeeIds = new Set(entrySums.map((sums) => sums.employeeId));
  const isCounted = (sums) => !routeId || entryEmployeeIds.has(sums.employeeId);
  return buildPerformanceReport({
    partialSums: entrySums.concat(attendanceSums.filter(isCounted)),
    keyField: 'employeeId',
    fields: [...ENTRY_FIELDS, 'presentDayCount'],
    namedRecords: users,
  });
}

/** Formats a share to the nearest percent: 5862 gives '59%'. */
export function formatWholePercent(basisPoints) {
  return `${Math.round(basisPoints / 100)}%`;
}
