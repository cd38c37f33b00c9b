import { sortBy } from '../common/lists.js';

/** Returns the schemes that are in force on any date from `fromDate` to `toDate`. */
export function filterSchemesInForce(schemes, fromDate, toDate = fromDate) {
  return schemes.filter(
    ({ startDate, endDate }) => startDate <= endDate && startDate <= toDate && endDate >= fromDate,
  );
}

/**
 * Returns the best `{ freeQty, discountBp }` that one product's `schemes` give for `pieceQty` paid
 * pieces. Two schemes of the same kind do not add up.
 */
export function calculateSchemeBenefit(schemes, pieceQty) {
  let freeQty = 0;
  let discountBp = 0;
  for (const scheme of schemes) {
    if (pieceQty < scheme.minQty) continue;
    freeQty = Math.max(freeQty, Math.floor(pieceQty / scheme.minQty) * (scheme.freeQty ?? 0));
    discountBp = Math.max(discountBp, scheme.discountBp ?? 0);
  }
  return { freeQty, discountBp };
}

function getNextThresholdQty(scheme, pieceQty) {
  if (!scheme.freeQty) return scheme.minQty;
  return (Math.floor(pieceQty / scheme.minQty) + 1) * scheme.minQty;
}

/**
 * Returns the nearest improvement on the benefit at `pieceQty`, as `{ extraQty, extraFreeQty }` or
 * `{ extraQty, discountBp }`, or null if there is none.
 */
export function findNextSchemeStep(schemes, pieceQty) {
  const current = calculateSchemeBenefit(schemes, pieceQty);
  const thresholds = schemes.map((scheme) => getNextThresholdQty(scheme, pieceQty));

  for (const thresholdQty of sortBy(thresholds, Number)) {
    const next = calculateSchemeBenefit(schemes, thresholdQty);
    const extraQty = thresholdQty - pieceQty;
    if (next.freeQty > current.freeQty) {
      return { extraQty, extraFreeQty: next.freeQty - current.freeQty };
    }
    if (next.discountBp > current.discountBp) return { extraQty, discountBp: next.discountBp };
  }
  return null;
}
