import { assertUnreferenced, requireRecord } from '../common/records.js';
import { extendPriceHistory } from '../pricing/priceHistory.js';
import { setOpeningStock } from '../stock/moveStock.js';
import { checkProduct, PRODUCT_TRANSACTION_QUERIES } from './productChecks.js';

export async function updateProduct(repository, { openingStockQty, ...fields }, context) {
  const previous = await requireRecord(repository, 'product', fields.id);
  const product = { ...previous, ...fields, updatedAt: context.now };
  product.priceHistory = extendPriceHistory(previous, product, context.now);
  await checkProduct(repository, product, fields);

  repository.putRecord('product', product);

  if (openingStockQty !== undefined) {
    await assertUnreferenced(repository, PRODUCT_TRANSACTION_QUERIES, 'product', product.id);
    setOpeningStock(repository, context, product, openingStockQty);
  }
}
