import { formatShortMoney } from '@pheri/domain/common/money.js';
import { joinDetails } from '../../locales/joinDetails.js';

/** Returns the prices of a draft item, such as '₹9 · ₹816 a case of 96 · MRP ₹10'. */
export function describePrices(t, offer, item) {
  const { unitsPerCase, mrpPaise, priceIncludesTax } = offer.product;
  const piecePricePaise = item.piecePricePaise ?? offer.piecePricePaise;
  const casePricePaise = item.casePricePaise ?? offer.casePricePaise;
  if (piecePricePaise === null && casePricePaise === null) return t('sales.item.noPrice');

  return joinDetails(
    piecePricePaise !== null && formatShortMoney(piecePricePaise),
    casePricePaise !== null && t('sales.item.perCase', { casePricePaise, unitsPerCase }),
    priceIncludesTax && t('sales.item.withTax'),
    mrpPaise && t('sales.item.mrp', { mrpPaise }),
  );
}

/** Returns what the next scheme step takes and gives: 'Buy 12, get 1 free' or '2 more for 1 free'. */
export function describeNextStep(t, { nextStep, pieceQty }) {
  const stage = pieceQty === 0 ? 'first' : 'next';
  const kind = nextStep.extraFreeQty ? 'free' : 'discount';
  return t(`sales.schemeSteps.${stage}.${kind}`, nextStep);
}
