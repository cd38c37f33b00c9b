import { assertUnreferenced, requireRecord } from '../common/records.js';
import { PRODUCT_TRANSACTION_QUERIES } from './productChecks.js';

export async function deleteProduct(repository, { id }) {
  await requireRecord(repository, 'product', id);
  await assertUnreferenced(repository, PRODUCT_TRANSACTION_QUERIES, 'product', id);

  for (const stockMove of await repository.listRecords('openingStockMovesByProduct', id)) {
    repository.removeRecord('stockMove', stockMove.id);
  }
  for (const scheme of await repository.listRecords('schemesByProduct', id)) {
    repository.removeRecord('scheme', scheme.id);
  }
  repository.removeRecord('product', id);
}
