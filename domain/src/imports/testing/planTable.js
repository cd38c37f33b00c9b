import { randomUUID } from 'node:crypto';
import { parseSheets } from '../parseSheets.js';
import { planCustomerImport } from '../planCustomerImport.js';
import { planProductImport } from '../planProductImport.js';
import { listRowErrors } from '../rowErrors.js';

const LIMITS = { maxImportRowCount: 100, maxImportErrorCount: 1000 };

/** Parses `lines`, whose cells are separated by "|", as the one sheet of a file. */
export function parseTable(kind, lines, options) {
  const rows = lines.map((line, index) => ({ rowNumber: index + 1, cells: line.split('|') }));
  return parseSheets([{ name: 'Sheet1', rows }], { kind, ...options }, LIMITS);
}

/** Plans the import of `lines` into a business with `state`. `errorCodes` is in row order. */
export function planTable(kind, lines, state, options = {}) {
  const { layout, rows } = parseTable(kind, lines, options);
  const planImport = kind === 'products' ? planProductImport : planCustomerImport;
  const emptyState = {
    records: [],
    groups: [],
    idsWithTransactions: new Set(),
    createId: randomUUID,
  };
  const plan = planImport(rows, { ...emptyState, ...state }, options);
  return { ...plan, errorCodes: listRowErrors(rows, layout).map(({ code }) => code) };
}
