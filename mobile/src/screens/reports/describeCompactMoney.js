import { PAISE_PER_RUPEE } from '@pheri/domain/common/money.js';

const SIGNIFICANT_DIGIT_COUNT = 3;
const UNITS = [
  { key: 'reports.chart.crore', size: 10_000_000 },
  { key: 'reports.chart.lakh', size: 100_000 },
  { key: 'reports.chart.thousand', size: 1000 },
];

/** Returns a rounded amount for a chart: '₹950', '₹12.5K', '₹2L' or '−₹1.25Cr'. */
export function describeCompactMoney(t, amountPaise) {
  const prefix = amountPaise < 0 ? '−₹' : '₹';
  const exactRupees = Math.round(Math.abs(amountPaise) / PAISE_PER_RUPEE);
  const rupees = Number(exactRupees.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  const unit = UNITS.find(({ size }) => rupees >= size);
  return prefix + (unit ? t(unit.key, { value: rupees / unit.size }) : rupees);
}
