import { toIndiaDateTime } from '@pheri/domain/common/indiaDate.js';
import { BASIS_POINTS_IN_WHOLE, PAISE_PER_RUPEE } from '@pheri/domain/common/money.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { loadExcelJs } from './loadExcelJs.js';
import { mapWithProgress } from './mapWithProgress.js';

const HEADER_ROW_NUMBER = 3;
const HEADER_FILL = { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFE8E8F0' } };
// Lakh and crore grouping, whatever the locale of the computer that opens the file.
const RUPEE_FORMAT = String.raw`[>=10000000]"₹"##\,##\,##\,##0.00;[>=100000]"₹"##\,##\,##0.00;"₹"#,##0.00`;

const keepValue = (value) => value;

// A spreadsheet's dates have no time zone, and ExcelJS writes a Date's UTC fields.
const CELL_TYPES = {
  text: { width: 26, numFmt: '@', horizontal: 'left', convert: keepValue },
  date: { width: 14, numFmt: 'd mmm yyyy', horizontal: 'left', convert: (date) => new Date(date) },
  time: {
    width: 12,
    numFmt: 'h:mm AM/PM',
    horizontal: 'left',
    convert: (time) => new Date(`${toIndiaDateTime(time)}Z`),
  },
  integer: { width: 14, numFmt: '0', convert: keepValue },
  percent: { width: 16, numFmt: '0%', convert: (value) => value / BASIS_POINTS_IN_WHOLE },
  money: { width: 19, numFmt: RUPEE_FORMAT, convert: (value) => value / PAISE_PER_RUPEE },
};

function buildSheetColumn({ type }) {
  const { width, numFmt, horizontal = 'right' } = CELL_TYPES[type];
  return { width, style: { numFmt, alignment: { horizontal } } };
}

/** Returns the ExcelJS workbook of a `buildReportTable` result. */
export async function buildReportWorkbook(t, table, onProgress) {
  const { business, title, details, note, columns, rows, totals } = table;
  const convertValues = (values) =>
    values.map((value, index) =>
      value === null ? null : CELL_TYPES[columns[index].type].convert(value),
    );

  const { Workbook } = loadExcelJs();
  const workbook = new Workbook();
  const sheet = workbook.addWorksheet(title, {
    views: [{ state: 'frozen', ySplit: HEADER_ROW_NUMBER }],
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToHeight: 0 },
  });
  sheet.columns = columns.map(buildSheetColumn);
  sheet.addRow([joinDetails(business.name, title)]).font = { bold: true, size: 14 };
  sheet.addRow([joinDetails(...details.map(([label, value]) => `${label}: ${value}`))]);

  const headerRow = sheet.addRow(columns.map((column) => column.label));
  await mapWithProgress(rows, onProgress, (values) => sheet.addRow(convertValues(values)));
  const totalsRow = sheet.addRow([t('common.total'), ...convertValues(totals).slice(1)]);
  for (const row of [headerRow, totalsRow]) {
    row.font = { bold: true };
    row.fill = HEADER_FILL;
  }
  sheet.addRows([[], [note]]);
  return workbook;
}
