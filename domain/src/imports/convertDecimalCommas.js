import { IMPORT_FIELDS } from './importFields.js';

const NUMERIC_TYPES = ['amount', 'balance', 'quantity', 'caseSize', 'taxRate'];
const DECIMAL_COMMA_PATTERN = /\d,\d\d?(?![\d,.])/;
const DECIMAL_POINT_PATTERN = /\d\.\d\d?(?![\d,.])|\d,\d{3}/;

const swapSeparators = (text) =>
  text.replace(/(?<=\d)[,.](?=\d)/g, (mark) => (mark === ',' ? '.' : ','));

/**
 * Returns `dataRows` with 1.250,50 rewritten as 1,250.50, if some number in them has a decimal comma
 * and none is written the other way.
 */
export function convertDecimalCommas(kind, dataRows, columnMapping) {
  const numericIndexes = Object.entries(columnMapping)
    .filter(([field]) => NUMERIC_TYPES.includes(IMPORT_FIELDS[kind][field].type))
    .map(([, index]) => index);
  const hasNumberLike = (pattern) =>
    dataRows.some(({ cells }) => numericIndexes.some((index) => pattern.test(cells[index] ?? '')));
  if (!hasNumberLike(DECIMAL_COMMA_PATTERN) || hasNumberLike(DECIMAL_POINT_PATTERN)) {
    return dataRows;
  }

  return dataRows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.map((text, index) =>
      numericIndexes.includes(index) ? swapSeparators(text) : text,
    ),
  }));
}
