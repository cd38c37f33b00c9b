import { sortBy } from '@pheri/domain/common/lists.js';
import { getNestedMap } from '@pheri/domain/sync/createMemoryRepository.js';

/** Returns a buffer of the rows that have not been written yet, by sheet name. */
export function createSheetRows() {
  const rowsBySheet = new Map();

  /** Adds each of `sums` to the row with `key`, which starts as `fields`. Returns the row. */
  function addToRow(sheetName, key, fields, sums) {
    const rows = getNestedMap(rowsBySheet, sheetName);
    if (!rows.has(key)) rows.set(key, { ...fields });
    const row = rows.get(key);
    for (const field of Object.keys(sums)) row[field] = (row[field] ?? 0) + sums[field];
    return row;
  }

  /** Removes and returns a sheet's rows, in the order of their keys. */
  function takeRows(sheetName) {
    const entries = [...getNestedMap(rowsBySheet, sheetName)];
    rowsBySheet.delete(sheetName);
    return sortBy(entries, ([key]) => key).map(([, row]) => row);
  }

  return { addToRow, takeRows };
}
