import { assertNewId } from '../common/records.js';
import { moveStock } from './moveStock.js';

/** Receives several products together. A receipt is stored only as its stock moves. */
export async function createStockReceipt(repository, payload, context) {
  await assertNewId(repository, 'stockMove', payload.id);

  for (const [lineIndex, line] of payload.lines.entries()) {
    await moveStock(repository, context, {
      // The first move takes the receipt's id, which makes a second use of that id fail.
      id: lineIndex === 0 ? payload.id : context.createId(),
      productId: line.productId,
      qtyDelta: line.qty,
      reason: 'receive',
      refId: payload.id,
      note: payload.note,
    });
  }
}
