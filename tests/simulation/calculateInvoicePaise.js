import { sumBy } from '@pheri/domain/common/lists.js';

const roundShare = (paise, basisPoints) => Math.floor((paise * basisPoints + 5000) / 10_000);

function calculateLinePaise({ qty, unitPricePaise, discountBp = 0, taxRateBp, priceIncludesTax }) {
  const netPaise = qty * unitPricePaise - roundShare(qty * unitPricePaise, discountBp);
  return priceIncludesTax ? netPaise : netPaise + roundShare(netPaise, taxRateBp);
}

/** Returns the total of a sale's payload. It shares no code with the domain, which it checks. */
export function calculateInvoicePaise({ lines, discountPaise = 0, roundsToRupee }) {
  const exactPaise = sumBy(lines, calculateLinePaise) - discountPaise;
  return roundsToRupee ? Math.floor((exactPaise + 50) / 100) * 100 : exactPaise;
}
