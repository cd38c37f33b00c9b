import { IMPORT_FIELDS } from './importFields.js';
import { toLabelKey } from './textKeys.js';

export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_HEADER_ROW_COUNT = 4;

/** Returns the keys of a stacked header: ['Closing', 'Balance'] matches as both or as 'Balance'. */
function listHeaderKeys(headerParts) {
  return headerParts.map((_, index) => toLabelKey(headerParts.slice(index).join(' ')));
}

/** Removes the matches whose header means something else beside these other columns. */
function removeFalseMatches(columnMapping, keysByColumn) {
  // In a stock summary, Rate is Value divided by Quantity: a cost, not a sale price.
  const hasValueColumn = keysByColumn.some((keys) => /^(stock|closing)?value$/.test(keys.at(-1)));
  if (hasValueColumn && keysByColumn[columnMapping.pricePaise]?.includes('rate')) {
    delete columnMapping.pricePaise;
  }
  // Credit is an advance only opposite Debit. Beside a net balance, it is the period's turnover.
  const balanceKey = keysByColumn[columnMapping.openingBalancePaise]?.[0] ?? '';
  if (!/debit|receivable/.test(balanceKey)) delete columnMapping.advancePaise;
}

function matchColumns(kind, partsByColumn) {
  const keysByColumn = partsByColumn.map(listHeaderKeys);
  const columnMapping = {};
  const isUnmapped = (index) => !Object.values(columnMapping).includes(index);

  for (const [field, { headers }] of Object.entries(IMPORT_FIELDS[kind])) {
    // Of equal headers the last is taken, since reports end with the closing figures.
    const columnIndex = headers
      .map(toLabelKey)
      .map((key) =>
        keysByColumn.findLastIndex((keys, index) => keys.includes(key) && isUnmapped(index)),
      )
      .find((index) => index >= 0);
    if (columnIndex !== undefined) columnMapping[field] = columnIndex;
  }
  removeFalseMatches(columnMapping, keysByColumn);
  return columnMapping;
}

function buildHeader(kind, headerRows) {
  const columnCount = Math.max(...headerRows.map((row) => row.cells.length));
  const partsByColumn = Array.from({ length: columnCount }, (_, index) => [
    ...new Set(headerRows.map((row) => row.cells[index]).filter(Boolean)),
  ]);
  const columnMapping = matchColumns(kind, partsByColumn);
  return {
    firstRowNumber: headerRows[0].rowNumber,
    lastRowNumber: headerRows.at(-1).rowNumber,
    labels: partsByColumn.map((parts) => parts.join(' ').replace(/\s+/g, ' ')),
    columnMapping,
    matchCount: Object.keys(columnMapping).length,
  };
}

/** Reads `rows[0]` as a header, with the rows that continue it: they have no name and no number. */
function readStackedHeader(kind, [firstRow, ...nextRows]) {
  const header = buildHeader(kind, [firstRow]);
  const nameIndex = header.columnMapping.name;
  if (nameIndex === undefined) return header;

  const headerRows = [firstRow];
  const candidates = [header];
  for (const row of nextRows) {
    const hasName = row.cells[nameIndex] && row.cells[nameIndex] !== firstRow.cells[nameIndex];
    if (hasName || row.cells.some((text) => /^\d+$/.test(text))) break;
    headerRows.push(row);
    if (buildHeader(kind, [row]).matchCount > 0) candidates.unshift(buildHeader(kind, headerRows));
  }
  return findBestMatch(candidates, (candidate) => candidate);
}

/** Returns the first of `candidates` whose header matches the most fields, or else is the widest. */
export function findBestMatch(candidates, getHeader) {
  const headers = candidates.map(getHeader);
  const hasMatch = headers.some((header) => header.matchCount > 0);
  const scores = headers.map((header) =>
    hasMatch ? header.matchCount : header.labels.filter(Boolean).length,
  );
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** The header of a sheet that has none. */
export const EMPTY_HEADER = {
  firstRowNumber: null,
  lastRowNumber: 0,
  labels: [],
  columnMapping: {},
  matchCount: 0,
};

/** Finds the header among the first of `rows`, each `{ rowNumber, cells }`. */
export function findHeader(kind, rows) {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((_, index) => readStackedHeader(kind, rows.slice(index, index + MAX_HEADER_ROW_COUNT)));
  return findBestMatch(candidates, (candidate) => candidate) ?? EMPTY_HEADER;
}
