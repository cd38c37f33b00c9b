import { RuleError } from '../common/RuleError.js';
import { toMatchKey } from './textKeys.js';

const SAMPLE_COUNT = 3;
const MAX_PREVIEW_LENGTH = 80;
const BALANCE_SIGN_PATTERN = /^(dr|cr)\.?$/i;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns a spreadsheet's name for a column: 'A' for index 0, 'AA' for 26. */
function getColumnLetters(index) {
  const prefix = LETTERS[Math.floor(index / LETTERS.length) - 1] ?? '';
  return prefix + LETTERS[index % LETTERS.length];
}

function listColumns(labels, dataRows) {
  const samplesByColumn = labels.map(() => []);
  for (const { cells } of dataRows) {
    cells.forEach((text, index) => {
      const samples = (samplesByColumn[index] ??= []);
      if (text && samples.length < SAMPLE_COUNT) samples.push(text.slice(0, MAX_PREVIEW_LENGTH));
    });
  }
  return samplesByColumn.map((samples, index) => ({
    index,
    header: labels[index]?.slice(0, MAX_PREVIEW_LENGTH) || getColumnLetters(index),
    samples,
  }));
}

function requireColumnIndex(columns, field, indexOrHeader) {
  const column =
    typeof indexOrHeader === 'number'
      ? columns[indexOrHeader]
      : columns.find(({ header }) => toMatchKey(header) === toMatchKey(indexOrHeader));
  if (!column) {
    throw new RuleError('INVALID_PAYLOAD', `columnMapping.${field}: No column "${indexOrHeader}"`);
  }
  return column.index;
}

/** Maps a column of Dr and Cr that follows the balance. In a ledger report it often has no header. */
function mapBalanceSign(columnMapping, columns) {
  const { index, samples = [] } = columns[columnMapping.openingBalancePaise + 1] ?? {};
  const hasSigns = samples.some((text) => BALANCE_SIGN_PATTERN.test(text));
  if (hasSigns && !Object.values(columnMapping).includes(index)) columnMapping.balanceSign = index;
}

/**
 * Returns the `columns` of a sheet and its `columnMapping`, from field name to column index. Each
 * entry of `overrides` moves a field to a column, given by index or header, or with null unmaps it.
 */
export function buildLayout(header, dataRows, overrides = {}) {
  const columns = listColumns(header.labels, dataRows);
  const fieldsByIndex = new Map();
  for (const [field, index] of Object.entries(header.columnMapping)) {
    if (!(field in overrides)) fieldsByIndex.set(index, field);
  }
  for (const [field, column] of Object.entries(overrides)) {
    if (column !== null) fieldsByIndex.set(requireColumnIndex(columns, field, column), field);
  }
  const columnMapping = Object.fromEntries(
    [...fieldsByIndex].map(([index, field]) => [field, index]),
  );
  if ('openingBalancePaise' in columnMapping && !('balanceSign' in overrides)) {
    mapBalanceSign(columnMapping, columns);
  }
  return {
    headerRowNumber: header.firstRowNumber,
    isHeaderRecognized: header.matchCount > 0,
    columns,
    columnMapping,
  };
}
