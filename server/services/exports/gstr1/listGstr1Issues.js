import { getMonthRange, toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { queryTable } from '../../../repositories/readRecords.js';
import { listDocumentProductIds, queryRange, runWithSnapshot } from '../snapshots.js';

const MAX_LISTED_RECORD_COUNT = 20;

/** Returns the `count` of the rows of `query`, and the first `records` in the query's order. */
async function summarizeQuery(query) {
  const { count } = await query.clone().clearSelect().clearOrder().count({ count: '*' }).first();
  return { count, records: count > 0 ? await query.limit(MAX_LISTED_RECORD_COUNT) : [] };
}

const summarizeCondition = (isMet) => ({ count: isMet ? 1 : 0, records: [] });

async function findProductsWithoutHsn(snapshot) {
  const productIds = await listDocumentProductIds(snapshot, { hsn_code: null });
  return summarizeQuery(
    queryTable(snapshot.connection, snapshot.businessId, 'product')
      .select('id', 'name')
      .whereIn('id', productIds)
      .whereNull('hsn_code')
      .orderBy('name'),
  );
}

function findSalesUnderOtherGstin(snapshot) {
  return summarizeQuery(
    queryRange(snapshot, 'sale')
      .select('id', { name: 'invoice_no' })
      .whereRaw('NOT (supplier_gstin <=> ?)', [snapshot.business.gstin])
      .orderBy('invoice_no'),
  );
}

/** An accepted entry is dated between its day book's date and the date of its receipt. */
function findEntriesInReview({ connection, businessId, range }) {
  return summarizeQuery(
    queryTable(connection, businessId, 'reviewItem')
      .select('review_items.id', { name: 'customer_name' })
      .leftJoin('day_books', {
        'day_books.business_id': 'review_items.business_id',
        'day_books.id': 'review_items.day_book_id',
      })
      .where('review_items.status', 'open')
      .whereIn('entity', ['sale', 'creditNote'])
      .where('review_items.date', '>=', range.from)
      .whereRaw('COALESCE(day_books.date, review_items.date) <= ?', [range.to])
      .orderBy('review_items.received_at'),
  );
}

function findUnclosedDayBooks(snapshot) {
  return summarizeQuery(
    queryRange(snapshot, 'dayBook')
      .select('id', 'date', { name: 'route_name' })
      .whereNot('status', 'closed')
      .orderBy(['date', 'route_name']),
  );
}

/**
 * Returns what would make the workbook of `month` incomplete, as `{ code, entity, count, records }`.
 * `records` holds the `id` and `name` of the first few.
 */
export function listGstr1Issues({ database, getNow }, businessId, month) {
  const range = getMonthRange(month);
  const isMonthRunning = toIndiaDate(getNow()) <= range.to;

  return runWithSnapshot({ database, businessId, range }, async (snapshot) => {
    const checks = [
      ['BUSINESS_WITHOUT_GSTIN', null, summarizeCondition(!snapshot.business.gstin)],
      ['PRODUCT_WITHOUT_HSN', 'product', await findProductsWithoutHsn(snapshot)],
      ['SALE_UNDER_OTHER_GSTIN', 'sale', await findSalesUnderOtherGstin(snapshot)],
      ['ENTRY_IN_REVIEW', 'reviewItem', await findEntriesInReview(snapshot)],
      ['DAY_BOOK_NOT_CLOSED', 'dayBook', await findUnclosedDayBooks(snapshot)],
      ['MONTH_NOT_OVER', null, summarizeCondition(isMonthRunning)],
    ];
    return checks
      .map(([code, entity, summary]) => ({ code, entity, ...summary }))
      .filter((issue) => issue.count > 0);
  });
}
