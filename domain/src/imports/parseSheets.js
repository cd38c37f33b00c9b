import { sumBy } from '../common/lists.js';
import { RuleError } from '../common/RuleError.js';
import { buildLayout } from './buildLayout.js';
import { convertDecimalCommas } from './convertDecimalCommas.js';
import { createFileError } from './createFileError.js';
import { EMPTY_HEADER, findBestMatch, findHeader } from './findHeader.js';
import { IMPORT_FIELDS } from './importFields.js';
import { parseCell } from './parseCell.js';
import { CellError, rejectCell, rejectRow } from './rowErrors.js';

const BLANK_PATTERN = /^([-–—]*|n\/a|n\.a\.?)$/i;
const TOTAL_PATTERN =
  /^((grand|sub|net|page)?[ -]?totals?( (amount|balance|dues?|outstanding|stock|value))?|carried over|brought forward|कुल) ?:?$/i;

function selectSheet(kind, sheets, sheetName) {
  if (sheets.length === 0) throw createFileError('empty');
  if (sheetName === undefined) return findBestMatch(sheets, ({ rows }) => findHeader(kind, rows));
  const sheet = sheets.find(({ name }) => name === sheetName);
  if (!sheet) throw new RuleError('INVALID_PAYLOAD', `sheetName: No sheet "${sheetName}"`);
  return sheet;
}

function isTotalRow({ cells }, { name, sku, phone, routeName }) {
  const labels = [name, sku, phone, routeName].map((index) => cells[index]).filter(Boolean);
  if (labels.length === 0) return cells.some((text) => TOTAL_PATTERN.test(text));
  return labels.every((text) => TOTAL_PATTERN.test(text));
}

function parseRow(kind, { rowNumber, cells }, columnMapping) {
  const row = { rowNumber, texts: {}, values: {}, errors: [], isRejected: false };
  for (const [field, index] of Object.entries(columnMapping)) {
    const text = cells[index] ?? '';
    if (BLANK_PATTERN.test(text)) continue;
    row.texts[field] = text;
    try {
      const value = parseCell(IMPORT_FIELDS[kind][field].type, text);
      if (value !== undefined) row.values[field] = value;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      rejectCell(row, field, error.code);
    }
  }
  if (!row.values.name) {
    const nameError = row.errors.find(({ field }) => field === 'name');
    rejectRow(row, 'name', nameError?.code ?? 'NAME_MISSING');
  }
  return row;
}

/**
 * Parses one of `sheets`, each `{ name, rows, isDelimited }` with only its non-empty rows. Returns
 * `{ layout, rows }`. `layout.skippedRowNumbers` lists the totals and repeated headers.
 */
export function parseSheets(sheets, options, { maxImportRowCount, maxImportErrorCount }) {
  const { kind, sheetName, columnMapping, hasHeader = true } = options;
  const sheet = selectSheet(kind, sheets, sheetName);
  const header = hasHeader ? findHeader(kind, sheet.rows) : EMPTY_HEADER;
  const headerRow = sheet.rows.find((row) => row.rowNumber === header.firstRowNumber);
  const dataRows = sheet.rows.filter((row) => row.rowNumber > header.lastRowNumber);
  const layout = {
    sheetName: sheet.name,
    sheetNames: sheets.map(({ name }) => name),
    ...buildLayout(header, dataRows, columnMapping),
    skippedRowNumbers: [],
  };
  if (layout.columnMapping.name === undefined) throw createFileError('noNameColumn', { layout });

  const isHeaderRow = ({ cells }) => cells.every((text, index) => text === headerRow?.cells[index]);
  // An unquoted separator, as in 1,250, moves the later values into the wrong columns.
  const hasExtraCells = ({ cells }) =>
    sheet.isDelimited && hasHeader && cells.slice(header.labels.length).some(Boolean);

  const rows = [];
  for (const dataRow of convertDecimalCommas(kind, dataRows, layout.columnMapping)) {
    if (isTotalRow(dataRow, layout.columnMapping) || isHeaderRow(dataRow)) {
      layout.skippedRowNumbers.push(dataRow.rowNumber);
      continue;
    }
    const row = parseRow(kind, dataRow, layout.columnMapping);
    if (hasExtraCells(dataRow)) rejectRow(row, 'name', 'TOO_MANY_CELLS');
    rows.push(row);
    if (rows.length > maxImportRowCount) {
      throw createFileError('tooManyRows', { limit: maxImportRowCount });
    }
  }
  if (sumBy(rows, (row) => row.errors.length) > maxImportErrorCount) {
    throw createFileError('tooManyErrors', { limit: maxImportErrorCount, layout });
  }
  return { layout, rows };
}
