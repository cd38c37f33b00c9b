import { calculateAverageSalePaise } from '@pheri/domain/reports/salesReports.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import { joinDetails } from '../../locales/joinDetails.js';
import {
  describeAmounts,
  describeOverdue,
  describePaymentSums,
  describePerformanceSums,
  describeSaleSums,
  describeVisits,
} from './describeSums.js';

const dailySalesView = {
  headlineKey: 'reports.headlines.sales',
  amountField: 'totalPaise',
  getKey: (row) => row.date,
  listHighlights: (t, { totals }) => [
    t('common.bills', { count: totals.saleCount }),
    t('reports.perBill', { amountPaise: calculateAverageSalePaise(totals) }),
  ],
  describeTotals: describeSaleSums,
  describeRow: (t, row, { filter }) => ({
    title: t('format.dayDate', { value: row.date }),
    details: describeSaleSums(t, row),
    amountPaise: row.totalPaise,
    destination: ['Invoices', { ...filter, from: row.date, to: row.date }],
  }),
};

const collectionsView = {
  headlineKey: 'reports.headlines.received',
  amountField: 'receivedPaise',
  getKey: (row) => row.date,
  listHighlights: (t, { totals }) => [
    t('reports.receipts', { count: totals.receiptCount }),
    ...describeAmounts(t, totals, ['cashPaise']),
  ],
  describeTotals: describePaymentSums,
  describeRow: (t, row, { filter }) => ({
    title: t('format.dayDate', { value: row.date }),
    details: describePaymentSums(t, row),
    amountPaise: row.receivedPaise,
    destination: ['MoneyReceived', { ...filter, from: row.date, to: row.date }],
  }),
};

const paymentsView = {
  ...collectionsView,
  getKey: (row) => row.kind + row.recordId,
  describeRow: (t, { kind, mode, reference, recordId, ...row }) => ({
    title: row.customerName,
    details: [
      t('format.time', { value: row.time }),
      t(`entries.collectionModes.${mode}`),
      kind !== 'collection' && t(`reports.paymentKinds.${kind}`),
      reference,
    ],
    amountPaise: row.amountPaise,
    amountTone: mode === 'credit' ? 'muted' : undefined,
    destination: ['sale', 'refund'].includes(kind)
      ? ['InvoiceView', { saleId: recordId }]
      : ['CollectionView', { collectionId: recordId }],
  }),
};

const performanceView = {
  headlineKey: 'reports.headlines.sales',
  amountField: 'totalPaise',
  listHighlights: (t, { totals }) => [
    t('reports.collected', { amountPaise: totals.receivedPaise }),
    joinDetails(...describeVisits(t, totals)),
  ],
  describeTotals: describePerformanceSums,
};

const employeeView = {
  ...performanceView,
  getKey: (row) => row.employeeId,
  describeRow: (t, row, { filter }) => ({
    title: row.name,
    details: describePerformanceSums(t, row),
    amountPaise: row.totalPaise,
    destination: ['EmployeePerformance', { ...filter, employeeId: row.employeeId }],
  }),
};

const routeView = {
  ...performanceView,
  getKey: (row) => row.routeId,
  describeRow: (t, row, { filter }) => ({
    title: row.name,
    details: describePerformanceSums(t, row),
    amountPaise: row.totalPaise,
    destination: ['RoutePerformance', { ...filter, routeId: row.routeId }],
  }),
};

const outstandingView = {
  headlineKey: 'reports.headlines.due',
  amountField: 'balancePaise',
  getKey: (row) => row.customerId,
  listHighlights: (t, { totals }) => [
    t('common.shops', { count: totals.customerCount }),
    ...describeAmounts(t, totals, ['advancePaise']),
  ],
  describeTotals: describeOverdue,
  describeRow: (t, row, { routes }) => ({
    title: row.name,
    details: [
      routes.getRecord(row.routeId)?.name,
      row.oldestDayCount === 0
        ? t('reports.dueSinceToday')
        : t('reports.oldestDue', { count: row.oldestDayCount }),
      ...describeOverdue(t, row),
    ],
    amountPaise: row.balancePaise,
    destination: ['CustomerLedger', { customerId: row.customerId }],
  }),
};

const productSalesView = {
  headlineKey: 'reports.headlines.goods',
  amountField: 'totalPaise',
  getKey: (row) => row.productId,
  listHighlights: (t, { rows, totals }) => [
    t('products.count', { count: rows.length }),
    ...describeAmounts(t, totals, ['returnPaise']),
  ],
  describeTotals: (t, totals) =>
    totals.returnPaise > 0 ? describeAmounts(t, totals, ['returnPaise', 'netPaise']) : [],
  describeRow: (t, row) => ({
    title: row.name,
    details: [
      describeQuantity(t, row, row.soldQty),
      row.freeQty > 0 &&
        t('reports.freeGoods', { quantity: describeQuantity(t, row, row.freeQty) }),
      row.returnedQty > 0 &&
        t('reports.returnedGoods', { quantity: describeQuantity(t, row, row.returnedQty) }),
    ],
    amountPaise: row.totalPaise,
    destination: ['ProductView', { productId: row.productId }],
  }),
};

/** The wording of each report type on the screen, and what its rows open. */
export const REPORT_VIEWS = {
  'daily-sales': dailySalesView,
  collections: collectionsView,
  payments: paymentsView,
  'employee-performance': employeeView,
  'route-performance': routeView,
  outstanding: outstandingView,
  'product-sales': productSalesView,
};
