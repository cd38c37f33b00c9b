import { PAISE_PER_RUPEE } from './money.js';

const WORDS_BELOW_TWENTY = `Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve
  Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen`.split(/\s+/);
const WORDS_FOR_TENS = 'Zero Ten Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const SCALES = [
  { size: 10_000_000, word: 'Crore' },
  { size: 100_000, word: 'Lakh' },
  { size: 1000, word: 'Thousand' },
  { size: 100, word: 'Hundred' },
];

function spellInteger(value) {
  if (value < 20) return WORDS_BELOW_TWENTY[value];
  if (value < 100) {
    const tens = WORDS_FOR_TENS[Math.floor(value / 10)];
    return value % 10 === 0 ? tens : `${tens}-${spellInteger(value % 10)}`;
  }
  const { size, word } = SCALES.find((scale) => value >= scale.size);
  const leadingWords = `${spellInteger(Math.floor(value / size))} ${word}`;
  return value % size === 0 ? leadingWords : `${leadingWords} ${spellInteger(value % size)}`;
}

/** Spells non-negative paise in lakh and crore: 10000050 gives 'Rupees One Lakh and Fifty Paise Only'. */
export function formatMoneyInWords(amountPaise) {
  const rupees = spellInteger(Math.floor(amountPaise / PAISE_PER_RUPEE));
  const paise = amountPaise % PAISE_PER_RUPEE;
  if (paise === 0) return `Rupees ${rupees} Only`;
  return `Rupees ${rupees} and ${spellInteger(paise)} ${paise === 1 ? 'Paisa' : 'Paise'} Only`;
}
