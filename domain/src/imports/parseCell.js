import { gstinSchema, nameSchema, phoneSchema } from '../common/fieldSchemas.js';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../common/limits.js';
import { STATE_NAMES } from '../common/states.js';
import { createProductSchema } from '../products/productSchemas.js';
import {
  parseAmount,
  parseBalance,
  parseCaseSize,
  parseQuantity,
  parseTaxRate,
  parseUnit,
  toAsciiDigits,
} from './numberParsers.js';
import { CellError } from './rowErrors.js';
import { toLabelKey } from './textKeys.js';

const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!)$/;
const SCIENTIFIC_PATTERN = /^\d(\.\d+)?e\+\d+$/i;
// The number of headings in chapters 01 to 09 of the tariff, the only ones that start with 0.
const HSN_HEADING_COUNTS = [6, 10, 9, 10, 11, 4, 14, 14, 10];

const STATE_CODES_BY_KEY = new Map(
  Object.entries(STATE_NAMES).flatMap(([code, name]) =>
    [name, code, String(Number(code)), `${code} ${name}`].map((label) => [toLabelKey(label), code]),
  ),
);

function parseWithSchema(schema, text, errorCode) {
  const result = schema.safeParse(text);
  if (!result.success) throw new CellError(errorCode);
  return result.data;
}

/** Unwraps ="0405", which is how a CSV file keeps a leading zero for Excel. */
function parseCode(text) {
  if (SCIENTIFIC_PATTERN.test(text)) throw new CellError('DIGITS_LOST');
  return text.replace(/^="(.*)"$/, '$1').trim() || undefined;
}

function parseDigits(text) {
  return toAsciiDigits(parseCode(text) ?? '').replace(/^'|\.00?$/g, '');
}

function parseHsnCode(text) {
  const digits = parseDigits(text).replace(/[ .](?=\d\d)/g, '');
  const heading = Number(digits.slice(1, 3));
  const hasLostZero =
    digits.length % 2 === 1 && heading >= 1 && heading <= HSN_HEADING_COUNTS[digits[0] - 1];
  const hsnCode = hasLostZero ? `0${digits}` : digits;
  return parseWithSchema(createProductSchema.shape.hsnCode, hsnCode, 'INVALID_HSN') ?? undefined;
}

function parseBoolean(text) {
  if (/^(y|yes|true|1|हाँ|हां)$/i.test(text)) return true;
  if (/^(n|no|false|0|नहीं)$/i.test(text)) return false;
  throw new CellError('INVALID_BOOLEAN');
}

function parseTaxInclusion(text) {
  if (/^(inclusive|included|with tax)$/i.test(text)) return true;
  if (/^(exclusive|excluded|without tax)$/i.test(text)) return false;
  return parseBoolean(text);
}

function parseBalanceSign(text) {
  if (/^(d|dr\.?|debit|to receive|receivable|due)$/i.test(text)) return 1;
  if (/^(c|cr\.?|credit|to pay|payable|advance)$/i.test(text)) return -1;
  throw new CellError('AMBIGUOUS_SIGN');
}

function parseState(text) {
  const stateCode = STATE_CODES_BY_KEY.get(toLabelKey(text));
  if (!stateCode) throw new CellError('INVALID_STATE');
  return stateCode;
}

const CELL_PARSERS = {
  name: (text) => parseWithSchema(nameSchema, text.normalize(), 'TEXT_TOO_LONG'),
  address: (text) => text,
  code: parseCode,
  unit: parseUnit,
  amount: parseAmount,
  balance: parseBalance,
  balanceSign: parseBalanceSign,
  quantity: parseQuantity,
  caseSize: parseCaseSize,
  taxRate: parseTaxRate,
  taxInclusion: parseTaxInclusion,
  boolean: parseBoolean,
  hsnCode: parseHsnCode,
  state: parseState,
  phone: (text) => parseWithSchema(phoneSchema, parseDigits(text), 'INVALID_PHONE'),
  gstin: (text) => parseWithSchema(gstinSchema, text.replaceAll(' ', ''), 'INVALID_GSTIN'),
};

/** Returns the value of a cell's `text`, which is not blank, or throws a CellError. */
export function parseCell(type, text) {
  const isAddress = type === 'address';
  if (text.length > (isAddress ? MAX_ADDRESS_LENGTH : MAX_NAME_LENGTH)) {
    throw new CellError('TEXT_TOO_LONG');
  }
  if (FORMULA_ERROR_PATTERN.test(text)) throw new CellError('FORMULA_ERROR');
  return CELL_PARSERS[type](isAddress ? text : text.replace(/\s+/g, ' '));
}
