import { loadExcelJs } from './loadExcelJs.js';
import { mapWithProgress } from './mapWithProgress.js';

// The text format keeps the digits of a barcode or HSN code that is typed into the sheet.
const TEXT_COLUMN = { width: 20, style: { numFmt: '@' } };
const buildNumberColumn = (numFmt) => ({
  width: 16,
  style: { numFmt, alignment: { horizontal: 'right' } },
});

const COLUMNS_BY_TYPE = {
  name: { ...TEXT_COLUMN, width: 32 },
  address: { ...TEXT_COLUMN, width: 40 },
  amount: buildNumberColumn('0.00'),
  balance: buildNumberColumn('0.00'),
  taxRate: buildNumberColumn('0.00%'),
  quantity: buildNumberColumn('General'),
  caseSize: buildNumberColumn('General'),
};

/** Returns the ExcelJS workbook of a `buildListTable` result. */
export async function buildListWorkbook(sheetName, { columns, rows }, onProgress) {
  const { Workbook } = loadExcelJs();
  const workbook = new Workbook();
  const sheet = workbook.addWorksheet(sheetName, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ type }) => COLUMNS_BY_TYPE[type] ?? TEXT_COLUMN);
  sheet.addRow(columns.map(({ header }) => header)).font = { bold: true };
  await mapWithProgress(rows, onProgress, (values) => sheet.addRow(values));
  return workbook;
}
