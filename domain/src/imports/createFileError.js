import { RuleError } from '../common/RuleError.js';

const SAVE_ADVICE = 'Open it in Excel and save it as .xlsx';

/** Builds the API's message for each `cause` from the error's details. */
export const FILE_ERROR_MESSAGES = {
  oldExcel: () => `file is an old .xls or has a password. ${SAVE_ADVICE} without a password`,
  pdf: () => 'file is a PDF. Export the list again as .xlsx or .csv',
  unsupportedType: () => 'file is not a supported spreadsheet. Save the list as .xlsx or .csv',
  damaged: () => `file is damaged. ${SAVE_ADVICE}, or export it again`,
  notUtf8: () => 'file is neither .xlsx nor UTF-8 text. Save it as "CSV UTF-8" or .xlsx',
  unclosedQuote: ({ rowNumber }) => `Row ${rowNumber} has a misplaced quotation mark. Remove it`,
  empty: () => 'file has no rows. Send an .xlsx or .csv file with a header and a row per record',
  unpackedTooLarge: ({ maxMb }) => `file exceeds the limit of ${maxMb} MB unpacked. Split it`,
  tooManyRows: ({ limit }) => `file exceeds the limit of ${limit} rows. Split it`,
  tooManyColumns: ({ limit }) => `file exceeds the limit of ${limit} columns`,
  tooManyErrors: ({ limit }) => `file exceeds the limit of ${limit} errors. Check columnMapping`,
  tooComplex: () => 'file exceeds the time or memory limit. Copy its rows to a new workbook',
  noNameColumn: () => 'No column holds the name. Give it the header "Name", or set columnMapping',
};

/** Returns the error that refuses a whole file. */
export function createFileError(cause, details = {}) {
  const message = FILE_ERROR_MESSAGES[cause](details);
  return new RuleError('INVALID_PAYLOAD', message, { cause, ...details });
}
