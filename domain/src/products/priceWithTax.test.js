import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculatePriceWithTaxPaise, isPricedAboveMrp } from './priceWithTax.js';

const product = { pricePaise: 10_000, taxRateBp: 1800, priceIncludesTax: false, mrpPaise: null };

test('adds tax to an exclusive price', () => {
  assert.equal(calculatePriceWithTaxPaise(product), 11_800);
});

test('returns an inclusive price unchanged', () => {
  assert.equal(calculatePriceWithTaxPaise({ ...product, priceIncludesTax: true }), 10_000);
});

test('returns null when pricePaise is NaN', () => {
  assert.equal(calculatePriceWithTaxPaise({ ...product, pricePaise: NaN }), null);
});

test('compares mrpPaise with the price after tax', () => {
  assert.equal(isPricedAboveMrp({ ...product, mrpPaise: 11_000 }), true);
});

test('a product without mrpPaise is never above it', () => {
  assert.equal(isPricedAboveMrp(product), false);
});
