import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { validateOutboxItem } from '../sync/applyOutboxItem.js';
import { buildPropertyOptions } from '../testing/buildPropertyOptions.js';
import { IMPORT_FIELDS } from './importFields.js';
import { planTable } from './testing/planTable.js';

const cellArbitrary = fc
  .oneof(
    fc.constantFrom('', '0', '-0', '24', '.', 'Cr', '5 Cr', '3 kg', '=""', "'", '__proto__', 'Yes'),
    fc.constantFrom('9', 'İ', 'क़').map((character) => character.repeat(200)),
    fc.double().map(String),
    fc.integer().map(String),
    fc.string({ unit: 'grapheme' }),
  )
  .map((text) => text.replaceAll('|', '').trim());

for (const [kind, fields] of Object.entries(IMPORT_FIELDS)) {
  test(`any cells give valid outbox items for ${kind}`, () => {
    const headers = Object.values(fields).map((field) => field.headers[0]);
    const rowArbitrary = fc.tuple(...headers.map(() => cellArbitrary));

    const property = fc.property(fc.array(rowArbitrary), (rows) => {
      const lines = [headers, ...rows].map((cells) => cells.join('|'));
      for (const item of planTable(kind, lines).items) {
        assert.doesNotThrow(() => validateOutboxItem(item, { role: 'manager' }));
      }
    });
    fc.assert(property, buildPropertyOptions(100));
  });
}
