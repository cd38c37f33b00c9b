import { createFileError } from '@pheri/domain/imports/createFileError.js';
import {
  findBestMatch,
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
} from '@pheri/domain/imports/findHeader.js';
import Papa from 'papaparse';
import { cleanRows, getMaxSheetRowCount } from './sheetRows.js';

const DELIMITERS = [',', ';', '\t', '|'];

function parseRows(text, config, limits) {
  const { data, errors, meta } = Papa.parse(text, { ...config, newline: '\n' });
  const rows = data.map((cells, index) => ({ rowNumber: index + 1, cells }));
  return { rows: cleanRows(rows, limits), errors, isTruncated: meta.truncated };
}

/** Returns the one sheet of a CSV file. */
export function readCsv(fileText, kind, limits) {
  const text = fileText.replace(/\r\n?/g, '\n');
  // Papa Parse's own guess is misled by a title row and by commas in amounts.
  const delimiter = findBestMatch(DELIMITERS, (candidate) => {
    const config = { delimiter: candidate, preview: HEADER_SEARCH_ROW_COUNT };
    return findHeader(kind, parseRows(text, config, limits).rows);
  });

  const config = { delimiter, preview: getMaxSheetRowCount(limits) };
  const { rows, errors, isTruncated } = parseRows(text, config, limits);
  if (isTruncated) throw createFileError('tooManyRows', { limit: limits.maxImportRowCount });
  if (errors.length > 0) throw createFileError('unclosedQuote', { rowNumber: errors[0].row + 1 });
  return { name: 'CSV', rows, isDelimited: true };
}
