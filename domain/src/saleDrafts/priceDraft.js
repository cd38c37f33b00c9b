import { sumBy } from '../common/lists.js';
import { BASIS_POINTS_IN_WHOLE } from '../common/money.js';
import { calculateSchemeBenefit, findNextSchemeStep } from '../pricing/schemes.js';
import { calculateSaleTotals } from '../sales/saleAmounts.js';
import { getPaidPieceQty } from '../sales/saleQuantities.js';

function listUnitLines(item, offer) {
  const caseLine = {
    qty: item.caseQty,
    isCase: true,
    unitsPerCase: offer.product.unitsPerCase,
    unitPricePaise: item.casePricePaise ?? offer.casePricePaise,
  };
  const looseLine = {
    qty: item.looseQty,
    unitPricePaise: item.piecePricePaise ?? offer.piecePricePaise,
  };
  const lines = offer.product.unitsPerCase ? [caseLine, looseLine] : [looseLine];
  return lines.filter((line) => line.qty > 0 && line.unitPricePaise !== null);
}

/**
 * Returns the payload `lines` of a draft item, one for its cases and one for its loose pieces, with
 * the scheme `benefit` that they include. `pieceQty` is what leaves stock.
 */
export function priceItem(item, offer, tradeDiscountBp) {
  const { id: productId, taxRateBp, priceIncludesTax } = offer.product;
  const unitLines = listUnitLines(item, offer);
  const paidPieceQty = sumBy(unitLines, getPaidPieceQty);
  const benefit = calculateSchemeBenefit(offer.schemes, paidPieceQty);
  const ownDiscountBp = item.discountBp ?? tradeDiscountBp;
  const discountBp = Math.min(benefit.discountBp + ownDiscountBp, BASIS_POINTS_IN_WHOLE);

  const lines = unitLines.map((line) => ({
    ...line,
    productId,
    taxRateBp,
    priceIncludesTax,
    discountBp,
    freeQty: line === unitLines.at(-1) ? benefit.freeQty : 0,
  }));
  return {
    lines,
    benefit,
    discountBp,
    nextStep: findNextSchemeStep(offer.schemes, paidPieceQty),
    pieceQty: paidPieceQty + benefit.freeQty,
    totalPaise: calculateSaleTotals({ lines }).totalPaise,
  };
}

/** Returns the bill of `draft`: its `lines` and totals. `offers` holds the offer of each item. */
export function priceDraft(draft, { offers, roundsToRupee }) {
  const lines = offers.flatMap(
    (offer) => priceItem(draft.items[offer.product.id], offer, draft.tradeDiscountBp).lines,
  );
  const totals = calculateSaleTotals({ lines, discountPaise: draft.discountPaise, roundsToRupee });
  return { lines, roundsToRupee, ...totals };
}
