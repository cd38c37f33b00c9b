const MAX_VALUE_LENGTH = 60;

/** The API's message for each `code` of a row error. */
export const ROW_ERROR_MESSAGES = {
  NAME_MISSING: 'The row has no name',
  TOO_MANY_CELLS: 'The row has more cells than the header; quote values that hold the separator',
  DUPLICATE_ROW: 'An earlier row is for the same record',
  AMBIGUOUS_MATCH: 'More than one record could match',
  FORMULA_ERROR: 'The cell holds a formula error or a formula with no result',
  TEXT_TOO_LONG: 'The text exceeds the length limit',
  DIGITS_LOST: 'The code is in scientific notation and has lost digits',
  INVALID_NUMBER: 'Expected a number such as 1,250.50',
  TOO_MANY_DECIMALS: 'Expected at most 2 decimals',
  NEGATIVE_NUMBER: 'Expected a number that is not negative',
  NUMBER_TOO_LARGE: 'The number exceeds the limit',
  FRACTIONAL_QUANTITY: 'Expected a whole number of units',
  UNIT_MISMATCH: "The quantity is not in the product's unit",
  CASE_SIZE_MISSING: 'The value requires unitsPerCase',
  INVALID_TAX_RATE: 'Expected a GST rate such as 5%',
  INVALID_HSN: 'Expected 4, 6 or 8 digits',
  INVALID_BOOLEAN: 'Expected Yes or No',
  INVALID_PHONE: 'Expected one phone number of 10 digits',
  INVALID_GSTIN: 'Expected a GSTIN with a valid check character',
  INVALID_STATE: 'Expected the name or GST code of a state',
  AMBIGUOUS_SIGN: 'Expected a balance that is either Dr or Cr',
  HAS_TRANSACTIONS: 'The record has transactions, so its stock or balance is kept',
};

/** Thrown by a cell parser. `code` is a key of `ROW_ERROR_MESSAGES`. */
export class CellError {
  constructor(code) {
    this.code = code;
  }
}

// A parsed row is `{ rowNumber, texts, values, errors, isRejected }`. `texts` holds its cells by
// field name, and `values` those that could be parsed.

/** Leaves `field` out of `row` and lists it. */
export function rejectCell(row, field, code) {
  delete row.values[field];
  row.errors.push({ field, code });
}

/** Leaves `row` out of the import. Its cell errors no longer matter. */
export function rejectRow(row, field, code, details) {
  row.isRejected = true;
  row.errors = [{ field, code, ...details }];
}

/** Returns the `rowErrors` of the API. */
export function listRowErrors(rows, { columns, columnMapping }) {
  return rows.flatMap((row) =>
    row.errors.map((error) => {
      const value = (row.texts[error.field] ?? '').slice(0, MAX_VALUE_LENGTH);
      return {
        rowNumber: row.rowNumber,
        column: columns[columnMapping[error.field]].header,
        ...error,
        message: `${error.field} "${value}": ${ROW_ERROR_MESSAGES[error.code]}`,
        value,
        name: row.values.name,
        isRowRejected: row.isRejected,
      };
    }),
  );
}
