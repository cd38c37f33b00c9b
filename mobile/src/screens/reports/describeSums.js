import { formatShortMoney } from '@pheri/domain/common/money.js';
import { formatWholePercent } from '@pheri/domain/reports/performanceReports.js';

// Each function returns FigureRow details for a report's row or totals, which have the same fields.

export const MODE_FIELDS = ['cashPaise', 'upiPaise', 'chequePaise', 'bankPaise'];

/** Returns 'Cash ₹500' and the like, for each of `fields` that is not 0. */
export function describeAmounts(t, sums, fields) {
  return fields
    .filter((field) => sums[field] !== 0)
    .map((field) => `${t(`reports.fields.${field}`)} ${formatShortMoney(sums[field])}`);
}

export function describeSaleSums(t, sums) {
  const { saleCount, marketOnlyCount, marketOrderCount } = sums;
  return [
    t('common.bills', { count: saleCount }),
    marketOnlyCount > 0 && t('reports.marketOnlyCount', { saleCount: marketOnlyCount }),
    marketOrderCount > 0 && t('reports.marketOrderCount', { saleCount: marketOrderCount }),
    ...describeAmounts(t, sums, ['returnPaise']),
  ];
}

export function describePaymentSums(t, sums) {
  const fields = [...MODE_FIELDS, 'refundPaise', 'reversalPaise', 'adjustmentPaise'];
  return describeAmounts(t, sums, fields);
}

export function describeVisits(t, { visitCount, soldVisitBp }) {
  return [
    t('reports.visits', { count: visitCount }),
    visitCount > 0 && t('reports.soldShare', { share: formatWholePercent(soldVisitBp) }),
  ];
}

export function describePerformanceSums(t, sums) {
  return [
    t('reports.collected', { amountPaise: sums.receivedPaise }),
    ...describeVisits(t, sums),
    'presentDayCount' in sums && t('reports.daysPresent', { count: sums.presentDayCount }),
    ...describeAmounts(t, sums, ['returnPaise']),
  ];
}

export function describeOverdue(t, { days31To60Paise, daysOver60Paise }) {
  const amountPaise = days31To60Paise + daysOver60Paise;
  return amountPaise > 0 ? [t('reports.overdue', { amountPaise })] : [];
}
