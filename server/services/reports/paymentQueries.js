import {
  buildCollectionsReport,
  buildPaymentsReport,
} from '@pheri/domain/reports/paymentReports.js';
import { decodeRows } from '../../repositories/rowMapping.js';
import { TABLES } from '../../repositories/tables.js';
import { queryEntries, queryRefunds, queryReversals, selectSums } from './entryQueries.js';

// The fields of sales and collections that `listPayments` reads.
const PAYMENT_FIELDS =
  `id dayBookId employeeId routeId customerId customerName date createdAt status
  paymentMode paymentReference paidPaise refundedPaise cancelledDate cancelledAt refundDayBookId
  refundEmployeeId mode reference amountPaise reversedDate reversedAt reversalDayBookId`.split(
    /\s+/,
  );

function queryPaidSales(scope) {
  return queryEntries(scope, 'sales').where('paid_paise', '>', 0);
}

async function readPaymentSums(scope, query, { kind, date, mode, amount }) {
  const sums = { amountPaise: `SUM(${amount})`, paymentCount: 'COUNT(*)' };
  const rows = await selectSums(scope, query, { date, mode }, sums);
  return rows.map((row) => ({ ...row, kind }));
}

export async function readCollections(scope) {
  const salePayments = await readPaymentSums(scope, queryPaidSales(scope), {
    kind: 'sale',
    date: 'date',
    mode: 'payment_mode',
    amount: 'paid_paise',
  });
  const refunds = await readPaymentSums(scope, queryRefunds(scope), {
    kind: 'refund',
    date: 'cancelled_date',
    mode: 'payment_mode',
    amount: '-refunded_paise',
  });
  const collections = await readPaymentSums(scope, queryEntries(scope, 'collections'), {
    kind: 'collection',
    date: 'date',
    mode: 'mode',
    amount: 'amount_paise',
  });
  const reversals = await readPaymentSums(scope, queryReversals(scope), {
    kind: 'reversal',
    date: 'reversed_date',
    mode: 'mode',
    amount: '-amount_paise',
  });
  return buildCollectionsReport([...salePayments, ...refunds, ...collections, ...reversals]);
}

/** Returns the `PAYMENT_FIELDS` of each record of `table` that any of `queries` finds. */
async function readDistinctRecords(table, queries) {
  const columns = table.columns.filter(({ field }) => PAYMENT_FIELDS.includes(field));
  const aliases = Object.fromEntries(columns.map(({ field, name }) => [field, name]));
  const rowsById = new Map();
  for (const query of queries) {
    for (const row of await query.select(aliases)) rowsById.set(row.id, row);
  }
  return decodeRows({ columns }, [...rowsById.values()]);
}

export async function readPayments(scope) {
  const sales = await readDistinctRecords(TABLES.sale, [
    queryPaidSales(scope),
    queryRefunds(scope),
  ]);
  const collections = await readDistinctRecords(TABLES.collection, [
    queryEntries(scope, 'collections'),
    queryReversals(scope),
  ]);
  return buildPaymentsReport({ sales, collections }, scope.filter);
}
