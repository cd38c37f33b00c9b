import { assertNewId, requireRecord } from '../common/records.js';
import { moveStock } from './moveStock.js';
import { checkStock } from './stockLevels.js';

export async function createStockMove(repository, payload, context) {
  await assertNewId(repository, 'stockMove', payload.id);
  const product = await requireRecord(repository, 'product', payload.productId);
  checkStock(context, product, -payload.qtyDelta);

  await moveStock(repository, context, payload);
}
