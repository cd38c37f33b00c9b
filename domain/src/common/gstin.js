import { STATE_NAMES } from './states.js';

const GSTIN_PATTERN = /^\d{2}[0-9A-Z]{13}$/;
const RADIX = 36;

/** Returns the Luhn mod 36 check character for the first 14 characters of a GSTIN. */
export function calculateGstinCheckCharacter(body) {
  let sum = 0;
  for (let index = 0; index < body.length; index += 1) {
    const weighted = parseInt(body[index], RADIX) * (index % 2 === 0 ? 1 : 2);
    sum += Math.floor(weighted / RADIX) + (weighted % RADIX);
  }
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX).toUpperCase();
}

export function isValidGstin(gstin) {
  return (
    GSTIN_PATTERN.test(gstin) &&
    gstin.slice(0, 2) in STATE_NAMES &&
    gstin.endsWith(calculateGstinCheckCharacter(gstin.slice(0, -1)))
  );
}

/** Returns the state of a business or customer: its GSTIN's, else its `stateCode`, else null. */
export function getStateCode(party) {
  return party.gstin?.slice(0, 2) ?? party.stateCode ?? null;
}
