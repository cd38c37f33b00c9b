import { calculateLineAmounts } from '../sales/saleAmounts.js';

export const STANDARD_TAX_RATES_BP = [0, 500, 1800, 4000];

/** Returns what a customer pays for one piece, or null if the price or the rate is not valid. */
export function calculatePriceWithTaxPaise({ pricePaise, taxRateBp, priceIncludesTax }) {
  const isValid = (value) => Number.isSafeInteger(value) && value >= 0;
  if (!isValid(pricePaise) || !isValid(taxRateBp)) return null;

  const line = { qty: 1, unitPricePaise: pricePaise, taxRateBp, priceIncludesTax };
  const { lineTotalPaise, taxPaise } = calculateLineAmounts(line);
  return lineTotalPaise + taxPaise;
}

export function isPricedAboveMrp(product) {
  return product.mrpPaise > 0 && calculatePriceWithTaxPaise(product) > product.mrpPaise;
}
