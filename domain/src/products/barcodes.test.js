import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findProductsByCode } from './barcodes.js';

const tea = { sku: 'TEA-250', barcode: '036000291452' };
const soap = { sku: 'SOAP-100', barcode: '0012345678905' };
const salt = { sku: 'SALT-1', barcode: null };

const CASES = [
  ['a UPC-A barcode that is read as EAN-13', '0036000291452', [tea]],
  ['an EAN-13 barcode that is read as UPC-A', '012345678905', [soap]],
  ['a barcode that is typed with spaces', '0 36000 29145 2', [tea]],
  ['a SKU in another letter case', 'salt-1', [salt]],
  ['nothing for part of a barcode', '36000291', []],
];

for (const [description, code, expected] of CASES) {
  test(`finds ${description}`, () => {
    assert.deepEqual(findProductsByCode([tea, soap, salt], code), expected);
  });
}

test('returns every product that shares a barcode', () => {
  const offerPack = { ...tea, sku: 'TEA-250-OFFER' };

  assert.deepEqual(findProductsByCode([tea, soap, offerPack], tea.barcode), [tea, offerPack]);
});
