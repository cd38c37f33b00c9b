import { readItemDetails } from '@pheri/domain/review/readItemDetails.js';
import { getOperationName, OPERATIONS } from '@pheri/domain/sync/operations.js';

// Operations whose title names the shop.
const SHOP_TITLE_KEYS = {
  'sale.create': 'sale',
  'sale.update.deliver': 'delivery',
  'sale.update.cancel': 'cancellation',
  'collection.create': 'collection',
  'collection.update': 'reversal',
  'creditNote.create.invoiced': 'return',
  'creditNote.create.uninvoiced': 'return',
  'visit.create': 'visit',
};

const DAY_BOOK_TITLE_KEYS = {
  'dayBook.update.close': 'close',
  'dayBook.update.reopen': 'reopen',
  'dayBook.update.cash': 'cash',
};

/**
 * Returns the title of an outbox item or review item, such as 'Sale to Ganesh Kirana'. Accepts any
 * entity, op and payload. `tables` are the store's.
 */
export function describeItem(t, item, tables) {
  const { entity, op, payload } = item;
  const operationName = getOperationName(item);
  if (!(operationName in OPERATIONS)) return t('review.unknownEntry');

  const details = readItemDetails(payload);
  const record = tables[entity]?.getRecord(payload?.id);

  if (operationName in SHOP_TITLE_KEYS) {
    const key = payload?.mode === 'credit' ? 'adjustment' : SHOP_TITLE_KEYS[operationName];
    const customer = tables.customer.getRecord(payload?.customerId);
    const name =
      item.customerName ?? record?.customerName ?? customer?.name ?? t('review.unknownShop');
    return t(`review.titles.${key}`, { name });
  }

  const key = DAY_BOOK_TITLE_KEYS[operationName] ?? op;
  const title = t(`review.changes.${key}`, { entity: t(`review.entities.${entity}`) });
  const product = tables.product.getRecord(details.productId);
  const name = details.name ?? record?.name ?? record?.routeName ?? product?.name;
  return name ? `${title}: ${name}` : title;
}
