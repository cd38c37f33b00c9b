import { isReferenced, requireRecord } from '@pheri/domain/common/records.js';
import { CUSTOMER_TRANSACTION_QUERIES } from '@pheri/domain/customers/customerChecks.js';
import { PRODUCT_TRANSACTION_QUERIES } from '@pheri/domain/products/productChecks.js';
import { createRecordLoader } from '../repositories/createRecordLoader.js';

const TRANSACTION_QUERIES = {
  product: PRODUCT_TRANSACTION_QUERIES,
  customer: CUSTOMER_TRANSACTION_QUERIES,
};

export const DELETABLE_ENTITIES = Object.keys(TRANSACTION_QUERIES);

/** Returns whether deleting a product or customer would be refused with HAS_TRANSACTIONS. */
export async function hasTransactions({ database }, { businessId }, entity, id) {
  const loader = createRecordLoader({ connection: database, businessId });
  await requireRecord(loader, entity, id);
  return isReferenced(loader, TRANSACTION_QUERIES[entity], id);
}
