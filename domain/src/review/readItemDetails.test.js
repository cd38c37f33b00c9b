import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readItemDetails } from './readItemDetails.js';

for (const payload of [null, 7, 'text', [], { lines: 'text', name: {}, createdAt: 0 }]) {
  test(`returns only nulls for the payload ${JSON.stringify(payload)}`, () => {
    assert.deepEqual(new Set(Object.values(readItemDetails(payload))), new Set([null]));
  });
}

test('keeps a valid field beside a malformed one', () => {
  const { note, discountPaise } = readItemDetails({ note: 'Back door', discountPaise: -1 });

  assert.deepEqual({ note, discountPaise }, { note: 'Back door', discountPaise: null });
});

test('keeps a valid line beside a malformed one', () => {
  const { lines } = readItemDetails({ lines: [null, { qty: 3, unitPricePaise: 'free' }] });

  assert.deepEqual(
    lines.map((line) => line.qty),
    [null, 3],
  );
});
