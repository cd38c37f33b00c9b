import { PassThrough } from 'node:stream';
import { formatDate } from '@pheri/domain/common/indiaDate.js';
import { queryTable } from '../../../repositories/readRecords.js';
import { readBatches, readInvoiceSummaries } from '../snapshots.js';
import { toXmlText } from '../toXmlText.js';
import { addCreditNote, addSale } from './classifyDocuments.js';
import { createSheetRows } from './createSheetRows.js';
import { B2B_SHEET, SHEET_LAYOUTS } from './sheetLayouts.js';

const HEADER_ROW_NUMBER = 4;
const MIN_COLUMN_WIDTH = 18;
// More than one batch compresses to, so the zip stream does not stall between reads.
const OUTPUT_BUFFER_BYTES = 1024 * 1024;

/** Yields batches of documents, with today's HSN code and state wherever one was issued without. */
async function* readCompletedBatches(snapshot, entity) {
  const { connection, businessId, business } = snapshot;
  const products = await queryTable(connection, businessId, 'product').select('id', 'hsn_code');
  const hsnCodesById = new Map(products.map((product) => [product.id, product.hsn_code]));

  for await (const documents of readBatches(snapshot, entity)) {
    for (const document of documents) {
      document.placeOfSupply ??= business.stateCode;
      for (const line of document.lines) line.hsnCode ??= hsnCodesById.get(line.productId);
    }
    yield documents;
  }
}

function addSheet(workbook, sheetName, { business, range }) {
  const columns = SHEET_LAYOUTS[sheetName];
  const sheet = workbook.addWorksheet(sheetName, {
    views: [{ state: 'frozen', ySplit: HEADER_ROW_NUMBER }],
  });
  sheet.columns = columns.map(({ header, format }) => ({
    width: Math.max(MIN_COLUMN_WIDTH, header.length + 2),
    ...format,
  }));

  const titleParts = ['GSTR-1', formatDate(range.from, 'MMMM yyyy'), business.name, business.gstin];
  sheet.getRow(1).values = [toXmlText(titleParts.filter(Boolean).join(', '))];
  const headerRow = sheet.getRow(HEADER_ROW_NUMBER);
  headerRow.values = columns.map((column) => column.header);
  headerRow.font = { bold: true };
  headerRow.commit();
  return sheet;
}

function writeRows(sheet, rows) {
  const columns = SHEET_LAYOUTS[sheet.name];
  for (const row of rows.takeRows(sheet.name)) {
    const sheetRow = sheet.addRow(columns.map((column) => column.getValue(row)));
    // exceljs serializes each distinct style object, so the cells of a column share one.
    sheetRow.eachCell({ includeEmpty: true }, (cell, columnNumber) => {
      cell.style = sheet.getColumn(columnNumber).style;
    });
    sheetRow.commit();
  }
}

/** Yields the bytes of the workbook. The B2B sheet, which grows with the sales, is never held whole. */
export async function* generateGstr1Workbook(snapshot) {
  // Loaded at first use, since it is a quarter of an idle server's memory.
  const { default: ExcelJS } = await import('exceljs');
  const output = new PassThrough({ highWaterMark: OUTPUT_BUFFER_BYTES });
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream: output,
    useStyles: true,
    useSharedStrings: true,
    creator: 'Pheri',
    lastModifiedBy: 'Pheri',
  });
  const rows = createSheetRows();

  const b2bSheet = addSheet(workbook, B2B_SHEET, snapshot);
  for await (const sales of readCompletedBatches(snapshot, 'sale')) {
    for (const sale of sales) addSale(rows, sale);
    writeRows(b2bSheet, rows);
    // exceljs ignores backpressure. Yielding here makes the next batch wait for the client.
    if (output.readableLength > 0) yield output.read();
  }
  b2bSheet.commit();

  for await (const creditNotes of readCompletedBatches(snapshot, 'creditNote')) {
    const saleIds = creditNotes.map((creditNote) => creditNote.saleId);
    const invoicesById = await readInvoiceSummaries(snapshot, saleIds);
    for (const note of creditNotes) addCreditNote(rows, note, invoicesById.get(note.saleId));
  }
  for (const sheetName of Object.keys(SHEET_LAYOUTS).filter((name) => name !== B2B_SHEET)) {
    const sheet = addSheet(workbook, sheetName, snapshot);
    writeRows(sheet, rows);
    sheet.commit();
  }

  // The commit finishes only once `output` is read, so it is not awaited.
  workbook.commit().catch((error) => output.destroy(error));
  yield* output;
}
