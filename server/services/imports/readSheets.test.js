import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_LIMITS } from '../../config/limits.js';
import { readSheets } from './readSheets.js';
import { buildWorkbookBytes } from './testing/buildWorkbookBytes.js';

async function readCells(content, limits) {
  const [sheet] = await readSheets(Buffer.from(content), 'customers', {
    ...DEFAULT_LIMITS,
    ...limits,
  });
  return sheet.rows.map((row) => row.cells);
}

const hasCause = (cause) => (error) => error.details.cause === cause;

const CSV_SPELLINGS = {
  'commas and quotes': 'Name,Due\nओम,"1,250"',
  'semicolons below a title with commas': 'Shops, dues, 2027\n\nName;Due\nओम;1,250\n',
  'tabs and CRLF': 'Name\tDue\r\n\r\nओम\t1,250\r\n',
  'a byte-order mark and CR': '\ufeffName|Due\r ओम |1,250',
};

for (const [spelling, text] of Object.entries(CSV_SPELLINGS)) {
  test(`reads CSV with ${spelling}`, async () => {
    assert.deepEqual((await readCells(text)).slice(-2), [
      ['Name', 'Due'],
      ['ओम', '1,250'],
    ]);
  });
}

const WORKBOOK_CELLS = {
  'Cr in the number format': [[500, '""0.00" Cr"'], '500 Cr'],
  'Cr in the negative section': [[-500, '0.00" Dr";0.00" Cr"'], '500 Cr'],
  'a unit in the number format': [[-6, '""0.00" pcs"'], '-6 pcs'],
  'a percentage': [[0.28, '0%'], '28%'],
  'leading zeros in the number format': [[12, '00000'], '00012'],
  'a calculated price': [[{ formula: '100/1.18', result: 100 / 1.18 }, '0.00'], '84.75'],
  'a formula whose result is 0': [{ formula: '1-1', result: 0 }, '0'],
  'a formula with no result': [{ formula: '1+1' }, '#N/A'],
  'rich text': [{ richText: [{ text: 'Om ' }, { text: 'Stores' }] }, 'Om Stores'],
};

for (const [description, [cell, expected]] of Object.entries(WORKBOOK_CELLS)) {
  test(`reads ${description} as "${expected}"`, async () => {
    assert.deepEqual(await readCells(await buildWorkbookBytes([[cell]])), [[expected]]);
  });
}

test('repeats a cell that is merged down', async () => {
  const rows = [
    ['Old Market', 'Om'],
    [null, 'Sai'],
  ];
  const bytes = await buildWorkbookBytes(rows, (sheet) => sheet.mergeCells('A1:A2'));

  assert.deepEqual((await readCells(bytes))[1], ['Old Market', 'Sai']);
});

const WORKBOOK_BYTES = await buildWorkbookBytes([['Name'], ['Om']]);

const REFUSED_FILES = [
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'oldExcel'],
  ['a PDF', '%PDF-1.7\n', 'pdf'],
  ['an HTML table', '<html><table></table></html>', 'unsupportedType'],
  ['a truncated workbook', WORKBOOK_BYTES.subarray(0, 3000), 'damaged'],
  ['Latin-1 text', Buffer.from('Name\nCafé', 'latin1'), 'notUtf8'],
  ['UTF-16 text', Buffer.from('\ufeffName\nOm', 'utf16le'), 'notUtf8'],
  ['an unclosed quote', 'Name\n"Om\nSai', 'unclosedQuote'],
];

for (const [description, content, cause] of REFUSED_FILES) {
  test(`refuses ${description} as ${cause}`, async () => {
    await assert.rejects(readCells(content), hasCause(cause));
  });
}

test('refuses a workbook past maxImportUnpackedBytes', async () => {
  const limits = { maxImportUnpackedBytes: 1000 };

  await assert.rejects(readCells(WORKBOOK_BYTES, limits), hasCause('unpackedTooLarge'));
});

test('stops reading a CSV file that is far past maxImportRowCount', async () => {
  await assert.rejects(
    readCells('Om\n'.repeat(50), { maxImportRowCount: 5 }),
    hasCause('tooManyRows'),
  );
});
