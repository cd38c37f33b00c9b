import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateGstBreakdown } from './gstBreakdown.js';
import { calculateLineAmounts, calculateSaleTotals } from './saleAmounts.js';

function buildInvoice(lines, fields) {
  return {
    supplierStateCode: '27',
    placeOfSupply: '27',
    ...fields,
    ...calculateSaleTotals({ lines, ...fields }),
    lines: lines.map((line) => ({ ...line, ...calculateLineAmounts(line) })),
  };
}

const ODD_TAX_LINE = { qty: 1, unitPricePaise: 1010, taxRateBp: 500 };

test('tax is rounded half up on each line', () => {
  assert.equal(buildInvoice([ODD_TAX_LINE, ODD_TAX_LINE]).taxPaise, 102);
});

test('the cash discount comes off after tax', () => {
  const invoice = buildInvoice([{ qty: 3, unitPricePaise: 10_000, taxRateBp: 1800 }], {
    discountPaise: 10_000,
  });

  assert.deepEqual([invoice.taxPaise, invoice.totalPaise], [5400, 25_400]);
});

test('a trade discount comes off before tax, at the rate of each line', () => {
  const invoice = buildInvoice([
    { qty: 1, unitPricePaise: 60_000, taxRateBp: 500, discountBp: 1000 },
    { qty: 1, unitPricePaise: 40_000, taxRateBp: 1800, discountBp: 1000 },
  ]);

  assert.deepEqual(
    invoice.lines.map((line) => line.taxPaise),
    [2700, 6480],
  );
  assert.equal(invoice.totalPaise, 99_180);
});

test('a tax-inclusive line costs exactly qty × price', () => {
  const invoice = buildInvoice([
    { qty: 100, unitPricePaise: 10_000, taxRateBp: 1800, priceIncludesTax: true },
  ]);

  assert.deepEqual([invoice.subtotalPaise, invoice.totalPaise], [847_458, 1_000_000]);
});

test('tax is exact where amount × rate exceeds the safe integer range', () => {
  const line = { qty: 1, unitPricePaise: 9_000_000_000_025, taxRateBp: 1800 };

  assert.equal(calculateLineAmounts(line).taxPaise, 1_620_000_000_005);
});

test('CGST equals SGST, and the odd paisa is round off', () => {
  const invoice = buildInvoice([ODD_TAX_LINE]);

  const { cgstPaise, sgstPaise, roundOffPaise } = calculateGstBreakdown(invoice);

  assert.deepEqual([cgstPaise, sgstPaise, roundOffPaise, invoice.totalPaise], [25, 25, 1, 1061]);
});

test('across states, IGST is the whole tax', () => {
  const breakdown = calculateGstBreakdown(buildInvoice([ODD_TAX_LINE], { placeOfSupply: '29' }));

  assert.deepEqual([breakdown.igstPaise, breakdown.cgstPaise, breakdown.roundOffPaise], [51, 0, 0]);
});

test('rounding to the rupee joins the round off', () => {
  const invoice = buildInvoice([ODD_TAX_LINE], { roundsToRupee: true });

  assert.equal(calculateGstBreakdown(invoice).roundOffPaise, 40);
});
