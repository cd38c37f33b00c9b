import { assertUniqueField, requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';

/** The queries that find a product's transactions. Its opening stock is not one. */
export const PRODUCT_TRANSACTION_QUERIES = [
  'anySaleOfProduct',
  'anyCreditNoteOfProduct',
  'anyStockMoveOfProduct',
];

/** Checks the references and unique fields that `changedFields` sets on `product`. */
export async function checkProduct(repository, product, changedFields) {
  if (product.casePricePaise !== null && product.unitsPerCase === null) {
    throw new RuleError('INVALID_PAYLOAD', 'casePricePaise requires unitsPerCase', {
      cause: 'noCaseSize',
      productName: product.name,
    });
  }
  if (changedFields.sku) await assertUniqueField(repository, 'productsBySku', product, 'sku');
  if (changedFields.categoryId) await requireRecord(repository, 'category', product.categoryId);
  for (const { priceListId } of changedFields.listPrices ?? []) {
    await requireRecord(repository, 'priceList', priceListId);
  }
}
