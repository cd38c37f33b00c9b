import { formatShortMoney } from '@pheri/domain/common/money.js';
import { joinDetails } from '../../locales/joinDetails.js';

/** Returns the price of a piece, such as '₹9 with GST · MRP ₹10', or null if it has none. */
export function describePiecePrice(t, offer, item) {
  const { mrpPaise, priceIncludesTax } = offer.product;
  const pricePaise = item.piecePricePaise ?? offer.piecePricePaise;
  if (pricePaise === null) return null;
  return joinDetails(
    priceIncludesTax ? t('sales.item.withTax', { pricePaise }) : formatShortMoney(pricePaise),
    mrpPaise && t('sales.item.mrp', { mrpPaise }),
  );
}

/** Returns the price of a case, such as '₹816 a case of 96', or null if it has none. */
export function describeCasePrice(t, offer, item) {
  const { unitsPerCase } = offer.product;
  const casePricePaise = item.casePricePaise ?? offer.casePricePaise;
  return casePricePaise === null ? null : t('sales.item.perCase', { casePricePaise, unitsPerCase });
}

/** Returns what the next scheme step takes and gives: 'Buy 12, get 1 free' or '2 more for 1 free'. */
export function describeNextStep(t, { nextStep, pieceQty }) {
  const stage = pieceQty === 0 ? 'first' : 'next';
  const kind = nextStep.extraFreeQty ? 'free' : 'discount';
  return t(`sales.schemeSteps.${stage}.${kind}`, nextStep);
}
