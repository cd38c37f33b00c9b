// The digits that Excel keeps; beyond them is floating-point noise.
const SIGNIFICANT_DIGIT_COUNT = 15;
const LITERAL_PATTERN = /"[^"]*"|\\./g;

const roundNumber = (value) => Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));

/** Returns the word that a format shows after its digits, as Tally's ""0.00" Cr" does. */
function getFormatSuffix(format) {
  const [, literals = ''] = /[0#] ?((?:"[^"]*"|\\.| )+)$/.exec(format) ?? [];
  const suffix = literals.replace(/["\\]/g, '').trim();
  return /^\p{L}/u.test(suffix) ? suffix : '';
}

function formatNumber(value, numFmt) {
  const [positiveFormat, negativeFormat] = numFmt.split(';');
  const usesNegativeFormat = value < 0 && Boolean(negativeFormat);
  const format = usesNegativeFormat ? negativeFormat : positiveFormat;
  const placeholders = format.replace(LITERAL_PATTERN, '');

  if (placeholders.includes('%')) return `${roundNumber(value * 100)}%`;
  if (/^0+$/.test(format) && Number.isInteger(value) && value >= 0) {
    return String(value).padStart(format.length, '0');
  }
  // A calculated price has many decimals; the user has seen and means the two that show.
  const showsPaise = /\.00(?![0#])/.test(placeholders);
  const number = showsPaise ? Math.round(roundNumber(value * 100)) / 100 : roundNumber(value);
  const suffix = getFormatSuffix(format);
  // In 0.00" Dr";0.00" Cr" the word takes the place of the minus sign.
  const isSignInSuffix = usesNegativeFormat && /^(dr|cr)\b/i.test(suffix);
  return `${isSignInSuffix ? -number : number} ${suffix}`;
}

function formatValue(value, numFmt) {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return formatNumber(value, numFmt ?? '');
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  if (value.richText) return value.richText.map((run) => run.text).join('');
  return value.error ?? formatValue(value.text, numFmt);
}

/** Returns an ExcelJS `cell` as text, with the unit, percent sign or Dr/Cr that its format adds. */
export function getCellText(cell) {
  const { master } = cell;
  // A cell merged down holds a value for each row. One merged across is a single title.
  if (master.col !== cell.col) return '';
  if (master.formulaType) return formatValue(master.result ?? '#N/A', master.numFmt);
  return formatValue(master.value, master.numFmt);
}
