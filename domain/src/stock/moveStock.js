import { requireRecord } from '../common/records.js';
import { isLowOnStock } from './stockLevels.js';

// The only writer of stockQty, so a product's stock always equals the sum of its moves.
function recordStockMove(repository, context, product, move) {
  const movedProduct = { ...product, stockQty: product.stockQty + move.qtyDelta };
  repository.putRecord('product', movedProduct);
  repository.putRecord('stockMove', {
    id: move.id ?? context.createId(),
    productId: product.id,
    qtyDelta: move.qtyDelta,
    reason: move.reason,
    refId: move.refId ?? null,
    note: move.note ?? null,
    isOpening: move.isOpening ?? false,
    byUserId: context.user.id,
    at: move.at ?? context.now,
  });
  return movedProduct;
}

/** Changes the stock of `move.productId` and alerts managers if it falls to the reorder level. */
export async function moveStock(repository, context, move) {
  if (move.qtyDelta === 0) return;
  const previous = await requireRecord(repository, 'product', move.productId);
  const product = recordStockMove(repository, context, previous, move);

  if (isLowOnStock(product) && !isLowOnStock(previous)) {
    await context.sendNotification({
      type: 'lowStock',
      refId: product.id,
      params: { productName: product.name, stockQty: product.stockQty },
    });
  }
}

export function setOpeningStock(repository, context, product, openingQty) {
  const qtyDelta = openingQty - product.stockQty;
  if (qtyDelta === 0) return;
  const reason = qtyDelta > 0 ? 'receive' : 'adjust';
  recordStockMove(repository, context, product, { qtyDelta, reason, isOpening: true });
}

/** Changes the quantity of a product that undelivered Market Orders claim. */
export async function changeBookedQty(repository, productId, qtyDelta) {
  const product = await requireRecord(repository, 'product', productId);
  repository.putRecord('product', { ...product, bookedQty: product.bookedQty + qtyDelta });
}
