import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeReturnLines, splitReturnEntry } from './returnEntries.js';

const MIXED_ENTRY = { lineIndex: 0, qty: 5, condition: 'mixed', damagedQty: 2 };

test('a mixed entry becomes a saleable and a damaged line', () => {
  assert.deepEqual(splitReturnEntry(MIXED_ENTRY), [
    { lineIndex: 0, qty: 3, isSaleable: true },
    { lineIndex: 0, qty: 2, isSaleable: false },
  ]);
});

test('damagedQty is ignored unless the condition is mixed', () => {
  assert.deepEqual(splitReturnEntry({ ...MIXED_ENTRY, condition: 'saleable' }), [
    { lineIndex: 0, qty: 5, isSaleable: true },
  ]);
});

test('damagedQty is limited to qty', () => {
  assert.deepEqual(splitReturnEntry({ ...MIXED_ENTRY, qty: 1 }), [
    { lineIndex: 0, qty: 1, isSaleable: false },
  ]);
});

test('mergeReturnLines reverses splitReturnEntry', () => {
  const entries = [MIXED_ENTRY, { lineIndex: 1, qty: 4, condition: 'damaged', damagedQty: 4 }];

  assert.deepEqual(mergeReturnLines(entries.flatMap(splitReturnEntry)), entries);
});
