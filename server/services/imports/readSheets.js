import { isUtf8 } from 'node:buffer';
import { createFileError } from '@pheri/domain/imports/createFileError.js';
import { fileTypeFromBuffer } from 'file-type';
import { readCsv } from './readCsv.js';

// A workbook whose first entries are unusual, or that is cut short, is detected as a plain zip.
const WORKBOOK_TYPES = ['xlsx', 'xlsm', 'xltx', 'zip'];

async function detectFileType(bytes) {
  try {
    return (await fileTypeFromBuffer(bytes))?.ext;
  } catch {
    throw createFileError('damaged');
  }
}

async function readAllSheets(bytes, kind, limits) {
  const fileType = await detectFileType(bytes);
  if (fileType === 'pdf') throw createFileError('pdf');
  if (fileType === 'cfb') throw createFileError('oldExcel');
  if (WORKBOOK_TYPES.includes(fileType)) {
    // Loading ExcelJS takes longer than reading most CSV files.
    const { readWorkbook } = await import('./readWorkbook.js');
    return readWorkbook(bytes, limits);
  }
  if (!isUtf8(bytes) || bytes.includes(0)) throw createFileError('notUtf8');

  const text = new TextDecoder().decode(bytes);
  // Some billing programs write HTML or XML under the name .xls.
  if (/^\s*<[?!a-z]/i.test(text)) throw createFileError('unsupportedType');
  return [readCsv(text, kind, limits)];
}

/** Returns the sheets of a file that have rows, as `parseSheets` takes them. Judges by content. */
export async function readSheets(bytes, kind, limits) {
  const sheets = await readAllSheets(bytes, kind, limits);
  return sheets.filter((sheet) => sheet.rows.length > 0);
}
