import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTable } from './testing/planTable.js';

const listNames = ({ rows }) => rows.map((row) => row.values.name);

test('finds a header below titles', () => {
  const { layout } = parseTable('customers', ['Test Agencies', 'Party', 'PARTY NAME|Mobile No.']);

  assert.equal(layout.headerRowNumber, 3);
});

test('maps the closing quantity of a stock summary, and not its valuation rate', () => {
  const { layout } = parseTable('products', [
    'Particulars|Opening Balance|||Closing Balance',
    '|Quantity|Rate|Value|Quantity|Rate|Value',
  ]);

  assert.deepEqual(layout.columnMapping, { name: 0, stockQty: 4 });
});

test('does not read the credit turnover beside a closing balance as an advance', () => {
  const { layout } = parseTable('customers', [
    'Particulars|Opening|Transactions||Closing',
    '|Balance|Debit|Credit|Balance',
  ]);

  assert.deepEqual(layout.columnMapping, { name: 0, openingBalancePaise: 4 });
});

test('lists totals and repeated headers as skipped', () => {
  const lines = ['Name|Due', 'Om|5', 'Name|Due', 'Total Mart|5', 'Grand Total|10'];

  assert.deepEqual(parseTable('customers', lines).layout.skippedRowNumbers, [3, 5]);
});

test('keeps a product called Total that has a SKU', () => {
  assert.deepEqual(listNames(parseTable('products', ['Name|SKU', 'Total|T1'])), ['Total']);
});

test('rejects a row that has values and no name', () => {
  const { rows } = parseTable('products', ['Name|Price', '|5.50']);

  assert.deepEqual(rows[0].errors, [{ field: 'name', code: 'NAME_MISSING' }]);
});

test('columnMapping takes a column from the field that matched it', () => {
  const columnMapping = { pricePaise: 'MRP', stockQty: null };
  const { layout } = parseTable('products', ['Name|Price|MRP|Stock'], { columnMapping });

  assert.deepEqual(layout.columnMapping, { name: 0, pricePaise: 2 });
});

test('reads the first row as data when hasHeader is false', () => {
  const options = { hasHeader: false, columnMapping: { name: 0 } };

  assert.deepEqual(listNames(parseTable('customers', ['Om', 'Sai'], options)), ['Om', 'Sai']);
});

test('reads a sheet that is written with decimal commas', () => {
  const { rows } = parseTable('products', ['Name|Price', 'Tea|1.250,50', 'Ghee|12.000']);

  assert.deepEqual(
    rows.map((row) => row.values.pricePaise),
    [125_050, 1_200_000],
  );
});

test('rejects a decimal comma in a sheet that groups digits with commas', () => {
  const { rows } = parseTable('products', ['Name|Price', 'Tea|12,50', 'Ghee|12,000']);

  assert.deepEqual(
    rows.map((row) => row.values.pricePaise),
    [undefined, 1_200_000],
  );
});

test('skips a total that names what it sums', () => {
  const lines = ['Name|Due', 'Om|5', 'Page Total|5', 'Total Outstanding :|5'];

  assert.deepEqual(listNames(parseTable('customers', lines)), ['Om']);
});

test('maps a Dr/Cr column that has no header', () => {
  const { layout } = parseTable('customers', ['Name|Balance', 'Om|500|Cr', 'Sai|600|Dr']);

  assert.deepEqual(layout.columnMapping, { name: 0, openingBalancePaise: 1, balanceSign: 2 });
});

test('takes the Dr/Cr column beside the balance that columnMapping selects', () => {
  const lines = ['Name|Opening balance|Dr/Cr|Closing balance|Dr/Cr', 'Om|500|Cr|600|Dr'];
  const { layout } = parseTable('customers', lines, { columnMapping: { openingBalancePaise: 1 } });

  assert.equal(layout.columnMapping.balanceSign, 2);
});
