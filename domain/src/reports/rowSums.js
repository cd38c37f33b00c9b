import { groupBy, sortBy, sortByName, sumBy } from '../common/lists.js';

// Builders take partial sums: rows with a key and some numeric fields. The server passes the rows of
// its GROUP BY queries, and the phone one row for each cached record.

/** Returns the sum of each of `fields` over `rows`. A missing field counts as 0. */
export function sumFields(rows, fields) {
  return Object.fromEntries(fields.map((field) => [field, sumBy(rows, (row) => row[field] ?? 0)]));
}

/** Returns one row for each value of `keyField`, with that value and the sums of `fields`. */
export function sumRowsByKey(rows, keyField, fields) {
  const groups = groupBy(rows, (row) => row[keyField]);
  return Array.from(groups, ([key, group]) => ({ [keyField]: key, ...sumFields(group, fields) }));
}

export function sortNewestFirst(rows) {
  return sortBy(rows, (row) => row.date).reverse();
}

/** Sorts by `amountField`, descending. `name` and then `keyField` break ties, on every device alike. */
export function sortLargestFirst(rows, amountField, keyField) {
  const namedRows = sortByName(sortBy(rows, (row) => row[keyField]));
  return sortBy(namedRows, (row) => -row[amountField]);
}
