import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestSku } from './suggestSku.js';

const CASES = [
  ['Tea Gold 250 g', 'TEA-GOL-250'],
  ['Oil 1000ml', 'OIL-1000-ML'],
  ['चाय 250', 'ITEM-250'],
  [' ', ''],
];

for (const [name, expected] of CASES) {
  test(`suggests "${expected}" for the name "${name}"`, () => {
    assert.equal(suggestSku(name, []), expected);
  });
}

test('appends the first unused suffix, ignoring letter case', () => {
  assert.equal(suggestSku('Tea', [{ sku: 'tea' }, { sku: 'TEA-2' }]), 'TEA-3');
});
