import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idSchema } from '@pheri/domain/common/fieldSchemas.js';
import { createRandom } from './createRandom.js';

const listIds = (seed) => Array.from({ length: 100 }, createRandom(seed).createId);

test('the same seed repeats its values', () => {
  assert.deepEqual(listIds(1), listIds(1));
});

test('ids are unique within and between seeds', () => {
  assert.equal(new Set([...listIds(1), ...listIds(2)]).size, 200);
});

test('createId returns a valid record id', () => {
  const [id] = listIds(1);

  assert.equal(idSchema.parse(id), id);
});

test('getInteger returns every value from min to max and no other', () => {
  const random = createRandom(1);

  const values = Array.from({ length: 100 }, () => random.getInteger(-1, 2));

  assert.deepEqual(new Set(values), new Set([-1, 0, 1, 2]));
});

test('pickItems returns different elements', () => {
  assert.equal(new Set(createRandom(1).pickItems([...'abcdef'], 5)).size, 5);
});
