import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCashCountSchema } from './buildCashCountSchema.js';

function parseCount(values, { isCountOptional = false } = {}) {
  const schema = buildCashCountSchema({ expectedCashPaise: 50_000, isCountOptional });
  return schema.safeParse({ noteCounts: [0, 0, 0, 0, 0, 0], coinsPaise: 0, notes: '', ...values });
}

test('a matching count needs no notes', () => {
  const { data } = parseCount({ noteCounts: [1, 0, 0, 0, 0, 0] });

  assert.deepEqual(data, { countedCashPaise: 50_000, notes: null });
});

test('a difference with blank notes is an error on notes', () => {
  const { error } = parseCount({ coinsPaise: 100, notes: ' ' });

  assert.deepEqual(error.issues[0].path, ['notes']);
});

test('a difference with notes is accepted', () => {
  assert.deepEqual(parseCount({ notes: 'Lost' }).data, { countedCashPaise: 0, notes: 'Lost' });
});

test('an empty count yields null with isCountOptional', () => {
  assert.equal(parseCount({}, { isCountOptional: true }).data.countedCashPaise, null);
});

test('coinsPaise that is not a number is the only error', () => {
  const { error } = parseCount({ coinsPaise: NaN });

  assert.deepEqual(
    error.issues.map((issue) => issue.path),
    [['coinsPaise']],
  );
});
