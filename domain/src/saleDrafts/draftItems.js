/**
 * What was entered for one product. A null price means the customer's current price, and a null
 * `discountBp` means the draft's `tradeDiscountBp`.
 */
export const EMPTY_ITEM = {
  caseQty: 0,
  looseQty: 0,
  casePricePaise: null,
  piecePricePaise: null,
  discountBp: null,
};

export function hasQuantity(item) {
  return item.caseQty > 0 || item.looseQty > 0;
}

export function countItems(draft) {
  return Object.values(draft.items).filter(hasQuantity).length;
}

/** Returns `items` with `changes` applied to one product. The other items keep their identity. */
export function changeItem(items, productId, changes) {
  return { ...items, [productId]: { ...EMPTY_ITEM, ...items[productId], ...changes } };
}

export function removeEmptyItems(items) {
  return Object.fromEntries(Object.entries(items).filter(([, item]) => hasQuantity(item)));
}

/** Returns `items` without discounts of their own, so that the draft's applies to all. */
export function removeItemDiscounts(items) {
  return Object.fromEntries(
    Object.entries(items).map(([productId, item]) => [productId, { ...item, discountBp: null }]),
  );
}
