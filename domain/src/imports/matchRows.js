import { groupBy } from '../common/lists.js';
import { rejectRow } from './rowErrors.js';
import { toMatchKey } from './textKeys.js';

const getNameKey = ({ name }) => toMatchKey(name);

function rejectDuplicateRows(rows, getIdentifier) {
  const getRowKey = ({ values }) =>
    getIdentifier(values) ? `identifier ${getIdentifier(values)}` : `name ${getNameKey(values)}`;

  for (const [firstRow, ...laterRows] of groupBy(rows, getRowKey).values()) {
    const details = { firstRowNumber: firstRow.rowNumber };
    for (const row of laterRows) rejectRow(row, 'name', 'DUPLICATE_ROW', details);
  }
}

/**
 * Returns a Map from each of `rows` that updates one of `records` to that record, and rejects the
 * duplicate and ambiguous rows. Any other row is new.
 *
 * `getIdentifier(values)` returns what tells namesakes apart, if a row's values or a record have it.
 * Rows match by it first, and then by name, unless both sides have one and it differs.
 * `isIdentified(record)` says whether a record's identifier counts for that.
 */
export function matchRows(rows, records, { getIdentifier, isIdentified }) {
  const recordsByRow = new Map();
  const listOpenRows = () => rows.filter((row) => !row.isRejected && !recordsByRow.has(row));
  rejectDuplicateRows(listOpenRows(), getIdentifier);

  const recordsByIdentifier = groupBy(records.filter(getIdentifier), getIdentifier);
  for (const row of listOpenRows()) {
    const candidates = recordsByIdentifier.get(getIdentifier(row.values)) ?? [];
    if (candidates.length === 1) recordsByRow.set(row, candidates[0]);
    if (candidates.length > 1) rejectRow(row, 'name', 'AMBIGUOUS_MATCH');
  }

  const matchedRecords = new Set(recordsByRow.values());
  const openRecords = records.filter((record) => !matchedRecords.has(record));
  const recordsByName = groupBy(openRecords, getNameKey);
  for (const [nameKey, namesakeRows] of groupBy(listOpenRows(), (row) => getNameKey(row.values))) {
    const namesakes = recordsByName.get(nameKey) ?? [];
    const unidentifiedNamesakes = namesakes.filter((record) => !isIdentified(record));
    const listCandidates = (row) => (getIdentifier(row.values) ? unidentifiedNamesakes : namesakes);

    const candidateRows = namesakeRows.filter((row) => listCandidates(row).length > 0);
    for (const row of candidateRows) {
      const candidates = listCandidates(row);
      if (candidateRows.length === 1 && candidates.length === 1) {
        recordsByRow.set(row, candidates[0]);
      } else rejectRow(row, 'name', 'AMBIGUOUS_MATCH');
    }
  }
  return recordsByRow;
}
