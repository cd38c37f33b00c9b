import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPresetName, getPresetRanges } from './dateRanges.js';

test('presets reach back across the start of the year', () => {
  assert.deepEqual(getPresetRanges('2027-01-01'), {
    today: { from: '2027-01-01', to: '2027-01-01' },
    yesterday: { from: '2026-12-31', to: '2026-12-31' },
    week: { from: '2026-12-26', to: '2027-01-01' },
    month: { from: '2027-01-01', to: '2027-01-01' },
    lastMonth: { from: '2026-12-01', to: '2026-12-31' },
    financialYear: { from: '2026-04-01', to: '2027-01-01' },
  });
});

test('the financial year changes on 1 April', () => {
  assert.equal(getPresetRanges('2027-03-31').financialYear.from, '2026-04-01');
  assert.equal(getPresetRanges('2027-04-01').financialYear.from, '2027-04-01');
});

test('findPresetName needs both dates to match', () => {
  const findName = (to) =>
    findPresetName(['today', 'week'], { from: '2027-01-02', to }, '2027-01-08');

  assert.equal(findName('2027-01-08'), 'week');
  assert.equal(findName('2027-01-07'), undefined);
});
