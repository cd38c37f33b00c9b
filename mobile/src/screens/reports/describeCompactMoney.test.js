import { i18n } from '../../locales/i18n.js';
import { describeCompactMoney } from './describeCompactMoney.js';

test.each([
  [0, '₹0'],
  [95_000, '₹950'],
  [1_250_000, '₹12.5K'],
  [15_000_000, '₹1.5L'],
  [-1_250_000_000, '−₹1.25Cr'],
])('%d paise is %s', (amountPaise, expected) => {
  expect(describeCompactMoney(i18n.t, amountPaise)).toBe(expected);
});
