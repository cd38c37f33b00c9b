import { describeQuantity } from './describeQuantity.js';

/** Returns `qtyDelta` of a product with its sign: '+2 cases 6 pcs' or '−3 pcs'. */
export function describeStockChange(t, product, qtyDelta) {
  if (qtyDelta === 0) return t('stock.adjustment.noChange');
  return (qtyDelta > 0 ? '+' : '−') + describeQuantity(t, product, Math.abs(qtyDelta));
}
