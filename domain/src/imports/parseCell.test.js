import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCell } from './parseCell.js';

const VALID_CELLS = [
  ['amount', 'Rs. 1,23,456.50', 12_345_650],
  ['amount', '₹ 1 250/-', 125_000],
  ['amount', '१२५०', 125_000],
  ['balance', '500 Cr', { amountPaise: 50_000, sign: -1 }],
  ['balance', 'Dr. 500', { amountPaise: 50_000, sign: 1 }],
  ['balance', '(500.00)', { amountPaise: -50_000 }],
  ['balance', '(-)500', { amountPaise: -50_000 }],
  ['balance', '−₹500', { amountPaise: -50_000 }],
  ['quantity', '1,200 PIECES', { qty: 1200, unit: 'pcs' }],
  ['caseSize', '0', undefined],
  ['taxRate', 'IGST@18%', 1800],
  ['taxRate', '0.25%', 25],
  ['taxRate', 'Exempt', 0],
  ['hsnCode', '405', '0405'],
  ['hsnCode', '1905 31 00', '19053100'],
  ['code', '="0012"', '0012'],
  ['phone', '+91 55501-00001', '5550100001'],
  ['state', 'Jammu and Kashmir', '01'],
  ['state', '27-Maharashtra', '27'],
  ['taxInclusion', 'Inclusive', true],
];

const INVALID_CELLS = [
  ['amount', '12,50', 'INVALID_NUMBER'],
  ['amount', '1.234', 'TOO_MANY_DECIMALS'],
  ['amount', '-5', 'NEGATIVE_NUMBER'],
  ['amount', '9999999999999', 'NUMBER_TOO_LARGE'],
  ['quantity', '2 box 3 pcs', 'INVALID_NUMBER'],
  ['taxRate', '0.05', 'INVALID_TAX_RATE'],
  ['taxRate', 'CGST@2.5%', 'INVALID_TAX_RATE'],
  ['hsnCode', '100', 'INVALID_HSN'],
  ['code', '8.90123E+12', 'DIGITS_LOST'],
  ['name', '#REF!', 'FORMULA_ERROR'],
  ['phone', '5550100001/5550100002', 'INVALID_PHONE'],
  ['gstin', '22AAAAA0000A1Z5', 'INVALID_GSTIN'],
];

for (const [type, text, expected] of VALID_CELLS) {
  test(`parses the ${type} "${text}"`, () => {
    assert.deepEqual(parseCell(type, text), expected);
  });
}

for (const [type, text, code] of INVALID_CELLS) {
  test(`rejects the ${type} "${text}" with ${code}`, () => {
    assert.throws(() => parseCell(type, text), { code });
  });
}
