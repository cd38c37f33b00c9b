import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listImportWarnings } from './listImportWarnings.js';
import { planTable } from './testing/planTable.js';

const TEA = { id: 'tea', name: 'Tea Gold', sku: 'T1', unit: 'pcs', pricePaise: 500, stockQty: 7 };

const planProducts = (lines, state, options) => planTable('products', lines, state, options);
const listPayloads = ({ items }) => items.map((item) => item.payload);

test('restates a row whose base unit is the case for one piece', () => {
  const {
    rows: [row],
  } = planProducts([
    'Name|Sale price|MRP|Stock|Base Unit (x)|Secondary Unit (y)|Conversion Rate (n) (x = ny)',
    'Wafers|102|120|10.5|BOX|PIECES|24',
  ]);

  assert.deepEqual(
    [row.unit, row.pricePaise, row.casePricePaise, row.mrpPaise, row.stockQty],
    ['pcs', 425, 10_200, 500, 252],
  );
});

test('imports a product without its fractional stock', () => {
  const { rows, errorCodes } = planProducts(['Name|Stock', 'Sugar|12.5 kg']);

  assert.deepEqual([rows[0].unit, rows[0].stockQty], ['kg', undefined]);
  assert.deepEqual(errorCodes, ['FRACTIONAL_QUANTITY']);
});

test("rejects a quantity that is not in the product's unit", () => {
  const { errorCodes } = planProducts(['Name|Stock', 'Tea Gold|3 box'], { records: [TEA] });

  assert.deepEqual(errorCodes, ['UNIT_MISMATCH']);
});

test('generates SKUs that avoid those of later rows', () => {
  const { rows } = planProducts(['Name|SKU', 'घी', 'चाय', 'Salt|item']);

  assert.deepEqual(
    rows.map((row) => row.sku),
    ['ITEM-2', 'ITEM-3', 'item'],
  );
});

test('creates a category once, whatever its letter case', () => {
  const { items } = planProducts(['Name|Category', 'Tea|Drinks', 'Cola|DRINKS']);

  assert.deepEqual(
    items.map((item) => item.entity),
    ['category', 'product', 'product'],
  );
});

test('updates by SKU, and keeps the fields whose cells are blank', () => {
  const plan = planProducts(['Name|SKU|Price', 'Tea Premium|t1|'], { records: [TEA] });

  assert.deepEqual(listPayloads(plan), [{ id: 'tea', name: 'Tea Premium' }]);
});

test('creates a namesake that has another SKU', () => {
  const { rows } = planProducts(['Name|SKU', 'Tea Gold|T2'], { records: [TEA] });

  assert.deepEqual([rows[0].action, rows[0].hasNamesake], ['create', true]);
});

test('replaces a generated SKU with the code in the file', () => {
  const plan = planProducts(['Name|SKU', 'Tea Gold|T2'], { records: [{ ...TEA, sku: 'TEA-GOL' }] });

  assert.deepEqual(listPayloads(plan), [{ id: 'tea', sku: 'T2' }]);
});

test('rejects a name that two products have', () => {
  const records = [TEA, { ...TEA, id: 'other', sku: 'T2' }];

  assert.deepEqual(planProducts(['Name', 'tea gold'], { records }).errorCodes, ['AMBIGUOUS_MATCH']);
});

test('applies priceIncludesTax only to rows that do not say', () => {
  const lines = ['Name|Price|Tax inclusive', 'Tea|5|', 'Salt|5|No'];
  const { rows } = planProducts(lines, {}, { priceIncludesTax: true });

  assert.deepEqual(
    rows.map((row) => row.priceIncludesTax),
    [true, false],
  );
});

test('warns of each default that a row with only a name gets', () => {
  const warnings = listImportWarnings(planProducts(['Name', 'Tea']).rows);

  assert.deepEqual(
    warnings.map(({ name }) => name),
    ['noPrice', 'noTaxRate', 'noUnit'],
  );
});

test('imports a price of 0 as no price', () => {
  const {
    rows: [row],
  } = planProducts(['Name|Price|Case size|Case price|MRP', 'Pen|0.00|10|0|0']);

  assert.deepEqual(
    [row.pricePaise, row.casePricePaise, row.mrpPaise],
    [null, undefined, undefined],
  );
});

test('keeps the price of an existing product whose row has a price of 0', () => {
  assert.deepEqual(planProducts(['Name|Price', 'Tea Gold|0'], { records: [TEA] }).items, []);
});

test('takes twice the CGST rate where a row has no GST rate', () => {
  const { rows } = planProducts(['Name|CGST %|SGST %|IGST %', 'Tea|2.5|2.5|', 'Soap|9|9|0']);

  assert.deepEqual(
    rows.map((row) => row.taxRateBp),
    [500, 1800],
  );
});

test('rejects a CGST rate above 50%', () => {
  assert.deepEqual(planProducts(['Name|CGST', 'Tea|60']).errorCodes, ['INVALID_TAX_RATE']);
});
