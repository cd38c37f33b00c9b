import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { createOrderedId } from './createOrderedId.js';

test('returns a valid version 7 UUID', () => {
  assert.equal(z.uuidv7().safeParse(createOrderedId()).success, true);
});

test('an id of a later time sorts later', () => {
  assert.ok(createOrderedId(15) < createOrderedId(16));
});

test('ids of the same millisecond differ', () => {
  assert.notEqual(createOrderedId(15), createOrderedId(15));
});
