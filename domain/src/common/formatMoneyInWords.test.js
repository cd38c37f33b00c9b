import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoneyInWords } from './formatMoneyInWords.js';

const CASES = [
  [0, 'Rupees Zero Only'],
  [101, 'Rupees One and One Paisa Only'],
  [1950, 'Rupees Nineteen and Fifty Paise Only'],
  [100_500, 'Rupees One Thousand Five Only'],
  [37_116_800, 'Rupees Three Lakh Seventy-One Thousand One Hundred Sixty-Eight Only'],
  [1_200_000_000, 'Rupees One Crore Twenty Lakh Only'],
  [100_000_000_000, 'Rupees One Hundred Crore Only'],
];

for (const [amountPaise, expected] of CASES) {
  test(`spells ${amountPaise} paise as "${expected}"`, () => {
    assert.equal(formatMoneyInWords(amountPaise), expected);
  });
}
