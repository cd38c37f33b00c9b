import { sumBy } from '../common/lists.js';
import {
  applyBasisPoints,
  BASIS_POINTS_IN_WHOLE,
  prorateAmount,
  roundToRupee,
} from '../common/money.js';

/** Returns a line's quantity times its price, before any discount. */
export function getGrossPaise(line) {
  return line.qty * line.unitPricePaise;
}

export function getTradeDiscountPaise(line) {
  return applyBasisPoints(getGrossPaise(line), line.discountBp ?? 0);
}

/** Returns a line's taxable value, `lineTotalPaise`, and its `taxPaise`. */
export function calculateLineAmounts(line) {
  const netPaise = getGrossPaise(line) - getTradeDiscountPaise(line);
  if (!line.priceIncludesTax) {
    return { lineTotalPaise: netPaise, taxPaise: applyBasisPoints(netPaise, line.taxRateBp) };
  }
  const inclusiveBp = BASIS_POINTS_IN_WHOLE + line.taxRateBp;
  const lineTotalPaise = prorateAmount(netPaise, BASIS_POINTS_IN_WHOLE, inclusiveBp);
  return { lineTotalPaise, taxPaise: netPaise - lineTotalPaise };
}

/** Returns a sale's totals. `discountPaise` is the cash discount, which comes off after tax. */
export function calculateSaleTotals({ lines, discountPaise = 0, roundsToRupee = false }) {
  const lineAmounts = lines.map(calculateLineAmounts);
  const subtotalPaise = sumBy(lineAmounts, (amounts) => amounts.lineTotalPaise);
  const taxPaise = sumBy(lineAmounts, (amounts) => amounts.taxPaise);
  const exactTotalPaise = subtotalPaise - discountPaise + taxPaise;
  const totalPaise = roundsToRupee ? roundToRupee(exactTotalPaise) : exactTotalPaise;
  const roundOffPaise = totalPaise - exactTotalPaise;
  return { subtotalPaise, discountPaise, taxPaise, roundOffPaise, totalPaise };
}
