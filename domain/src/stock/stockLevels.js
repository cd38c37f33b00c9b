import { RuleError } from '../common/RuleError.js';
import { refuseUnlessOverridden } from '../review/overrides.js';

export function isLowOnStock(product) {
  return product.stockQty <= product.reorderLevel;
}

/** Returns the stock that undelivered Market Orders have not claimed. */
export function getUnbookedQty(product) {
  return product.stockQty - product.bookedQty;
}

/** Splits a non-negative `pieceQty` into whole cases and loose pieces. */
export function splitIntoCases(pieceQty, unitsPerCase) {
  if (!unitsPerCase) return { caseQty: 0, looseQty: pieceQty };
  return { caseQty: Math.floor(pieceQty / unitsPerCase), looseQty: pieceQty % unitsPerCase };
}

/** Refuses with INSUFFICIENT_STOCK if `product` has fewer than `requiredQty` pieces. */
export function checkStock(context, product, requiredQty) {
  if (requiredQty <= 0 || requiredQty <= product.stockQty) return;
  const { id: productId, name: productName, stockQty } = product;
  const message = `Insufficient stock of product ${productId}: requiredQty ${requiredQty}, stockQty ${stockQty}`;
  const details = { productId, productName, requiredQty, stockQty };
  refuseUnlessOverridden(context, new RuleError('INSUFFICIENT_STOCK', message, details));
}
