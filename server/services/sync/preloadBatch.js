import { groupBy } from '@pheri/domain/common/lists.js';
import { TABLES } from '../../repositories/tables.js';

const ID_PATTERN = /^[0-9a-f-]{36}$/;
const BALANCE_QUERIES = [
  'openSalesByCustomer',
  'openCollectionsByCustomer',
  'openCreditNotesByCustomer',
];

// The payloads are not validated yet.
function listIds(objects, field) {
  return objects
    .map((object) => object?.[field])
    .filter((id) => typeof id === 'string' && ID_PATTERN.test(id));
}

const listPayloads = (items) => items.map((item) => item.payload);

/** Reads what `items` will probably need, one query a table. Handlers load anything else on demand. */
export async function preloadBatch(repository, items) {
  const payloads = listPayloads(items);
  const lines = payloads.flatMap((payload) => payload?.lines ?? []);

  for (const [entity, entityItems] of groupBy(items, (item) => item.entity)) {
    if (Object.hasOwn(TABLES, entity)) {
      await repository.preloadRecords(entity, listIds(listPayloads(entityItems), 'id'));
    }
  }
  await repository.preloadRecords('dayBook', listIds(payloads, 'dayBookId'));
  await repository.preloadRecords('customer', listIds(payloads, 'customerId'));
  await repository.preloadRecords('product', listIds([...payloads, ...lines], 'productId'));
  await repository.preloadQuery('openReviewItemsByRecord', listIds(payloads, 'id'));

  const schemeLines = lines.filter((line) => line?.freeQty || line?.discountBp);
  await repository.preloadQuery('schemesByProduct', listIds(schemeLines, 'productId'));

  const collections = listPayloads(items.filter((item) => item.entity === 'collection'));
  for (const queryName of BALANCE_QUERIES) {
    await repository.preloadQuery(queryName, listIds(collections, 'customerId'));
  }
}
