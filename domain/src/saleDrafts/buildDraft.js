import { groupBy, sumBy } from '../common/lists.js';
import { calculateSchemeBenefit } from '../pricing/schemes.js';
import { calculateSaleTotals } from '../sales/saleAmounts.js';
import { getPaidPieceQty } from '../sales/saleQuantities.js';
import { hasPrice } from './buildOffer.js';
import { EMPTY_ITEM } from './draftItems.js';

/** Returns a sale being entered. `fields` has at least its `id`, which the sale keeps, and `customerId`. */
export function buildDraft(fields) {
  return {
    type: 'market_only',
    items: {},
    tradeDiscountBp: 0,
    discountPaise: 0,
    note: null,
    // Null until the user chooses; see `calculatePayment`.
    paymentMode: null,
    isPaidInFull: true,
    receivedPaise: null,
    paymentReference: null,
    receiptPhotoKey: null,
    // Set in copies only.
    keptPaymentPaise: 0,
    createdAt: null,
    previousSignature: null,
    ...fields,
  };
}

/** Returns `value`, or null if it equals `defaultValue`, so that the item keeps following that. */
export function omitDefault(value, defaultValue) {
  return value === defaultValue ? null : value;
}

const isCurrentCase = (line, product) => line.isCase && line.unitsPerCase === product.unitsPerCase;

/** Cases of a size that the product no longer has become loose pieces. */
function copyQuantities(lines, { product }) {
  const item = { ...EMPTY_ITEM };
  for (const line of lines) {
    if (isCurrentCase(line, product)) item.caseQty += line.qty;
    else item.looseQty += getPaidPieceQty(line);
  }
  return item;
}

function copyQuantitiesAndTerms(lines, offer) {
  const caseLine = lines.find((line) => isCurrentCase(line, offer.product));
  const looseLine = lines.find((line) => !line.isCase);
  const benefit = calculateSchemeBenefit(offer.schemes, sumBy(lines, getPaidPieceQty));
  return {
    ...copyQuantities(lines, offer),
    casePricePaise: omitDefault(caseLine?.unitPricePaise ?? null, offer.casePricePaise),
    piecePricePaise: omitDefault(looseLine?.unitPricePaise ?? null, offer.piecePricePaise),
    discountBp: omitDefault(Math.max(0, (lines[0].discountBp ?? 0) - benefit.discountBp), 0),
  };
}

function copyItems(lines, getOffer, copyItem) {
  const items = {};
  for (const [productId, productLines] of groupBy(lines, (line) => line.productId)) {
    const offer = getOffer(productId);
    if (offer) items[productId] = copyItem(productLines, offer);
  }
  return items;
}

// In the functions below, `getOffer(productId)` returns undefined for a deleted product.

/** Returns the quantities of `sale` as items at today's terms, without goods no longer sold. */
export function buildRepeatItems(sale, getOffer) {
  const isSold = (offer) => offer?.product.active && hasPrice(offer);
  const lines = sale.lines.filter((line) => isSold(getOffer(line.productId)));
  return copyItems(lines, getOffer, copyQuantities);
}

function copyBill({ customerId, type, lines, discountPaise = 0, note = null }, getOffer) {
  const items = copyItems(lines, getOffer, copyQuantitiesAndTerms);
  return { customerId, type, items, discountPaise, note };
}

/** Returns the draft fields that copy a cancelled `sale`. Its payment is not received again. */
export function buildRebillFields(sale, getOffer) {
  return {
    ...copyBill(sale, getOffer),
    paymentMode: 'credit',
    keptPaymentPaise: sale.paidPaise - sale.refundedPaise,
  };
}

/** Returns the draft fields that edit a rejected sale `payload`, under the same id and time. */
export function buildResendFields(payload, getOffer) {
  const { id, createdAt, paymentMode, paidPaise, signatureKey } = payload;
  const { totalPaise } = calculateSaleTotals(payload);
  return {
    ...copyBill(payload, getOffer),
    id,
    createdAt,
    paymentMode,
    isPaidInFull: paymentMode === 'credit',
    receivedPaise: paidPaise,
    paymentReference: payload.paymentReference ?? null,
    receiptPhotoKey: payload.receiptPhotoKey ?? null,
    previousSignature: signatureKey ? { signatureKey, totalPaise } : null,
  };
}
