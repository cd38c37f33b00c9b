import { finished } from 'node:stream/promises';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { createFileError } from '@pheri/domain/imports/createFileError.js';
import ExcelJS from 'exceljs';
import yauzl from 'yauzl';
import { cleanRows, getMaxSheetRowCount } from './sheetRows.js';
import { getCellText } from './getCellText.js';

const BYTES_PER_MB = 1024 * 1024;
// ExcelJS would expand a validation of a whole column into a million cells.
const IGNORED_NODES = ['dataValidations', 'conditionalFormatting', 'hyperlinks', 'extLst'];

async function assertUnpackedSize(bytes, maxBytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > maxBytes) {
      throw createFileError('unpackedTooLarge', { maxMb: maxBytes / BYTES_PER_MB });
    }
    // The stream fails if the entry is larger than it declares.
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

async function loadWorkbook(bytes, limits) {
  const { maxImportUnpackedBytes, maxImportRowCount } = limits;
  const maxRows = getMaxSheetRowCount(limits);
  try {
    await assertUnpackedSize(bytes, maxImportUnpackedBytes);
    return await new ExcelJS.Workbook().xlsx.load(bytes, { ignoreNodes: IGNORED_NODES, maxRows });
  } catch (error) {
    if (error instanceof RuleError) throw error;
    if (error.message.startsWith('Max row count')) {
      throw createFileError('tooManyRows', { limit: maxImportRowCount });
    }
    throw createFileError('damaged');
  }
}

function readRows(worksheet) {
  const rows = [];
  worksheet.eachRow((row, rowNumber) => {
    const cells = [];
    row.eachCell((cell, columnNumber) => {
      cells[columnNumber - 1] = getCellText(cell);
    });
    rows.push({ rowNumber, cells: Array.from(cells, (text) => text ?? '') });
  });
  return rows;
}

/** Returns the visible sheets of an .xlsx file. */
export async function readWorkbook(bytes, limits) {
  const workbook = await loadWorkbook(bytes, limits);
  return workbook.worksheets
    .filter(({ state }) => !['hidden', 'veryHidden'].includes(state))
    .map((worksheet) => ({ name: worksheet.name, rows: cleanRows(readRows(worksheet), limits) }));
}
