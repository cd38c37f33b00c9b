import { MAX_AMOUNT_PAISE, MAX_NAME_LENGTH, MAX_QTY } from '../common/limits.js';
import { BASIS_POINTS_IN_WHOLE, parseHundredths } from '../common/money.js';
import { CellError } from './rowErrors.js';
import { normalizeUnit } from './textKeys.js';

const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const CURRENCY_PATTERN = /₹|\brs\.?|\binr|\/-$/gi;
const DECIMAL_PATTERN = /^-?(?=\.?\d)(\d*|\d{1,3}([, ']\d{2,3})*[, ']\d{3})(\.\d*)?$/;
// '(-)500' is Tally's spelling, and '(500)' and '500-' are accountants'.
const NEGATIVE_PATTERN = /^(?:\(-\)|-) *(.+)$|^\( *(.+?) *\)$|^(.+?) *-$/;
const BALANCE_SIDE_PATTERN = /^(dr|cr)\b\.?|\(?(dr|cr)\.?\)?$/i;
const QUANTITY_PATTERN = /^(.*?)(\p{L}[\p{L}\p{M}]*\.?)?$/u;
const ZERO_RATE_PATTERN = /^(exempt(ed)?|nil([ -]rated)?|none)$/i;
const ONE_PERCENT_BP = 100;

export function toAsciiDigits(text) {
  return text.replace(/[०-९]/g, (digit) => DEVANAGARI_DIGITS.indexOf(digit));
}

/** Returns `text` as a plain decimal: '(1,250.50)' gives '-1250.50'. */
function normalizeDecimal(text) {
  const decimal = toAsciiDigits(text)
    .trim()
    .replace(/^['+]/, '')
    .replace(/[−–]/, '-')
    .replace(NEGATIVE_PATTERN, '-$1$2$3');
  if (!DECIMAL_PATTERN.test(decimal)) throw new CellError('INVALID_NUMBER');
  return decimal.replace(/[, ']/g, '');
}

function parseSignedAmount(text) {
  const amountPaise = parseHundredths(normalizeDecimal(text.replace(CURRENCY_PATTERN, '')));
  if (Number.isNaN(amountPaise)) throw new CellError('TOO_MANY_DECIMALS');
  if (Math.abs(amountPaise) > MAX_AMOUNT_PAISE) throw new CellError('NUMBER_TOO_LARGE');
  return amountPaise;
}

export function parseAmount(text) {
  const amountPaise = parseSignedAmount(text);
  if (amountPaise < 0) throw new CellError('NEGATIVE_NUMBER');
  return amountPaise;
}

/** Returns `{ amountPaise, sign }`. `sign` is 1 for 'Dr', -1 for 'Cr', and otherwise undefined. */
export function parseBalance(text) {
  const amountPaise = parseSignedAmount(text.replace(BALANCE_SIDE_PATTERN, '').trim());
  const [side] = BALANCE_SIDE_PATTERN.exec(text) ?? [];
  if (!side) return { amountPaise };
  return { amountPaise, sign: /cr/i.test(side) ? -1 : 1 };
}

export function parseUnit(text) {
  const unit = normalizeUnit(text);
  if (unit.length > MAX_NAME_LENGTH) throw new CellError('TEXT_TOO_LONG');
  return unit;
}

/** Returns `{ qty, unit }`, as in '12.5 kg'. `qty` may be fractional, since it may count cases. */
export function parseQuantity(text) {
  const [, number, unit] = QUANTITY_PATTERN.exec(text);
  return { qty: Number(normalizeDecimal(number)), unit: unit && parseUnit(unit) };
}

/** Returns undefined for 0, which exports write for a product that has no case. */
export function parseCaseSize(text) {
  const { qty } = parseQuantity(text);
  if (qty < 0) throw new CellError('NEGATIVE_NUMBER');
  if (qty > MAX_QTY) throw new CellError('NUMBER_TOO_LARGE');
  if (!Number.isInteger(qty)) throw new CellError('FRACTIONAL_QUANTITY');
  return qty === 0 ? undefined : qty;
}

/** Parses '5', '5%', 'GST@5%' or 'Exempt' into basis points. */
export function parseTaxRate(text) {
  if (ZERO_RATE_PATTERN.test(text)) return 0;
  const taxRateBp = parseHundredths(toAsciiDigits(text).replace(/\bi?gst|[@%]/gi, ''));
  // A bare 0.05 may be 5% that lost its percent format.
  const isAmbiguous = taxRateBp > 0 && taxRateBp < ONE_PERCENT_BP && !text.includes('%');
  const isInRange = taxRateBp >= 0 && taxRateBp <= BASIS_POINTS_IN_WHOLE;
  if (isAmbiguous || !isInRange) throw new CellError('INVALID_TAX_RATE');
  return taxRateBp;
}
