import { groupBy, sortBy, sumBy } from '../common/lists.js';
import { BASIS_POINTS_IN_WHOLE, prorateAmount } from '../common/money.js';
import { UTGST_STATE_CODES } from '../common/states.js';

/** Returns whether a sale or credit note is known to cross a state border. */
export function isInterState({ supplierStateCode, placeOfSupply }) {
  return supplierStateCode !== null && placeOfSupply !== supplierStateCode;
}

/** Returns the printed CGST, SGST and IGST of a line. The two halves are always equal. */
export function splitLineTax(line, crossesStates) {
  if (crossesStates) return { cgstPaise: 0, sgstPaise: 0, igstPaise: line.taxPaise };
  const halfPaise = prorateAmount(line.lineTotalPaise, line.taxRateBp, 2 * BASIS_POINTS_IN_WHOLE);
  return { cgstPaise: halfPaise, sgstPaise: halfPaise, igstPaise: 0 };
}

function sumTaxes(lines, crossesStates) {
  const taxes = lines.map((line) => splitLineTax(line, crossesStates));
  return {
    taxablePaise: sumBy(lines, (line) => line.lineTotalPaise),
    cgstPaise: sumBy(taxes, (tax) => tax.cgstPaise),
    sgstPaise: sumBy(taxes, (tax) => tax.sgstPaise),
    igstPaise: sumBy(taxes, (tax) => tax.igstPaise),
  };
}

/**
 * Returns the printed parts of a sale or credit note, in total and in `rates` by tax rate.
 * `roundOffPaise` is whatever makes those parts, less the cash discount, add up to `totalPaise`.
 */
export function calculateGstBreakdown(document) {
  const crossesStates = isInterState(document);
  const totals = sumTaxes(document.lines, crossesStates);
  const rates = [...groupBy(document.lines, (line) => line.taxRateBp)].map(
    ([taxRateBp, lines]) => ({ taxRateBp, ...sumTaxes(lines, crossesStates) }),
  );
  const printedPaise = totals.taxablePaise + totals.cgstPaise + totals.sgstPaise + totals.igstPaise;

  return {
    ...totals,
    rates: sortBy(rates, (rate) => rate.taxRateBp),
    roundOffPaise: document.totalPaise + document.discountPaise - printedPaise,
    isInterState: crossesStates,
    usesUtgst: UTGST_STATE_CODES.includes(document.supplierStateCode),
  };
}
