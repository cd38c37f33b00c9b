import { sumPayments } from '@pheri/domain/collections/payments.js';
import { AGE_BUCKETS } from '@pheri/domain/reports/buildOutstandingReport.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import { describeRange } from '../../locales/describeRange.js';

/** A column's `field` names its label, its total and, without `getValue`, its value in a row. */
function defineColumn(type, field, getValue = (row) => row[field]) {
  return { type, field, getValue };
}

const defineColumns = (type, fields) => fields.map((field) => defineColumn(type, field));
const defineNameColumn = (field) => defineColumn('text', field, (row) => row.name);

const SALES_COLUMNS = defineColumns('money', ['totalPaise', 'returnPaise', 'netPaise']);
const PERFORMANCE_COLUMNS = [
  defineColumn('integer', 'saleCount'),
  ...SALES_COLUMNS,
  defineColumn('money', 'receivedPaise'),
  defineColumn('integer', 'visitCount'),
  defineColumn('percent', 'soldVisitBp'),
];

const COLUMNS_BY_TYPE = {
  'daily-sales': [
    defineColumn('date', 'date'),
    ...defineColumns('integer', ['saleCount', 'marketOnlyCount', 'marketOrderCount']),
    ...SALES_COLUMNS,
  ],
  collections: [
    defineColumn('date', 'date'),
    defineColumn('integer', 'receiptCount'),
    ...defineColumns('money', ['cashPaise', 'upiPaise', 'chequePaise', 'bankPaise']),
    ...defineColumns('money', ['receivedPaise', 'refundPaise', 'reversalPaise', 'adjustmentPaise']),
  ],
  payments: [
    defineColumn('time', 'time'),
    defineColumn('text', 'shop', (row) => row.customerName),
    defineColumn('text', 'kind', (row, { t }) => t(`reports.paymentKinds.${row.kind}`)),
    defineColumn('text', 'mode', (row, { t }) => t(`entries.collectionModes.${row.mode}`)),
    defineColumn('text', 'reference'),
    defineColumn('money', 'receivedPaise', (row) => sumPayments([row]).receivedPaise),
    defineColumn('money', 'adjustmentPaise', (row) => sumPayments([row]).adjustmentPaise),
  ],
  'employee-performance': [
    defineNameColumn('employee'),
    ...PERFORMANCE_COLUMNS,
    defineColumn('integer', 'presentDayCount'),
  ],
  'route-performance': [defineNameColumn('route'), ...PERFORMANCE_COLUMNS],
  outstanding: [
    defineNameColumn('shop'),
    defineColumn('text', 'route', (row, { getName }) => getName('route', row.routeId)),
    defineColumn('text', 'phone'),
    ...AGE_BUCKETS.map(({ field }) => defineColumn('money', field)),
    defineColumn('money', 'balancePaise'),
  ],
  'product-sales': [
    defineNameColumn('product'),
    ...defineColumns('text', ['sku', 'unit']),
    defineColumn('text', 'cases', (row, { t }) => describeQuantity(t, row, row.soldQty)),
    ...defineColumns('integer', ['soldQty', 'freeQty', 'returnedQty']),
    ...SALES_COLUMNS,
  ],
};

/**
 * Returns what a report's workbook and PDF both show. `rows` and `totals` hold unformatted values
 * in the order of `columns`, with null for an empty cell. `getName(entity, id)` names a record.
 */
export function buildReportTable(t, { type, filter, report, business, today, getName }) {
  const columns = COLUMNS_BY_TYPE[type];
  const title = t(`reports.titles.${type}`);
  const dates = describeRange(t, type === 'outstanding' ? { from: today, to: today } : filter);
  const routeName = getName('route', filter.routeId) ?? t('reports.formerRoute');
  const details = [
    [t('reports.range.label'), dates],
    [t('reports.fields.route'), filter.routeId && routeName],
    [t('reports.fields.employee'), getName('user', filter.employeeId)],
  ].filter(([, value]) => value);

  return {
    business,
    title,
    details,
    fileTitle: [title, ...details.map(([, value]) => value)].join(' - '),
    note: t(`reports.notes.${type}`),
    columns: columns.map((column) => ({ ...column, label: t(`reports.fields.${column.field}`) })),
    rows: report.rows.map((row) =>
      columns.map(({ getValue }) => getValue(row, { t, getName }) ?? null),
    ),
    totals: columns.map(({ field }) => report.totals[field] ?? null),
  };
}
