import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney, parseRupees } from './money.js';

const PARSING_CASES = [
  ['1250', 125_000],
  ['₹ 1,23,456.5', 12_345_650],
  ['Rs. 19.99/-', 1999],
  ['-40', -4000],
  ['12,50', NaN],
  ['1.005', NaN],
  ['1e3', NaN],
  ['', NaN],
];

for (const [text, expectedPaise] of PARSING_CASES) {
  test(`parseRupees returns ${expectedPaise} for "${text}"`, () => {
    assert.equal(parseRupees(text), expectedPaise);
  });
}

const FORMATTED_AMOUNTS = { '₹0.05': 5, '₹1,23,456.50': 12_345_650, '−₹1,00,00,000.00': -1e9 };

for (const [expectedText, amountPaise] of Object.entries(FORMATTED_AMOUNTS)) {
  test(`formatMoney returns ${expectedText} for ${amountPaise}`, () => {
    assert.equal(formatMoney(amountPaise), expectedText);
  });
}
