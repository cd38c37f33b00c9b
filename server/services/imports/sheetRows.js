import { createFileError } from '@pheri/domain/imports/createFileError.js';

// Control characters other than whitespace, lone surrogates, zero-width spaces and direction marks.
const INVISIBLE_PATTERN = /(?!\s)\p{Cc}|[\p{Cs}\u200b\u200e\u200f\u202a-\u202e\ufeff]/gu;

/** Returns the row count at which reading stops. It leaves room for titles, totals and empty rows. */
export function getMaxSheetRowCount({ maxImportRowCount }) {
  return 2 * maxImportRowCount;
}

/** Trims the cells of `rows`, each `{ rowNumber, cells }`, and removes the rows that are empty. */
export function cleanRows(rows, { maxImportColumnCount }) {
  const cleanedRows = [];
  for (const row of rows) {
    const cells = row.cells.map((text) => text.replace(INVISIBLE_PATTERN, '').trim());
    const lastIndex = cells.findLastIndex(Boolean);
    if (lastIndex >= maxImportColumnCount) {
      throw createFileError('tooManyColumns', { limit: maxImportColumnCount });
    }
    if (lastIndex >= 0) cleanedRows.push({ ...row, cells: cells.slice(0, maxImportColumnCount) });
  }
  return cleanedRows;
}
