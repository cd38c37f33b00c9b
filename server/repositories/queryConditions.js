import { splitKey } from '@pheri/domain/sync/queries.js';

const matchAll = () => {};
const matchColumn = (column) => (query, keys) => query.whereIn(column, keys);
const matchFirst =
  (column) =>
  (query, [key]) =>
    query.where(column, key).limit(1);
// A collation, since LOWER() and JavaScript's toLowerCase() disagree on some letters.
const matchIgnoringCase = (column) => (query, keys, scope) =>
  query.whereIn(scope.connection.raw('?? COLLATE utf8mb4_unicode_520_ci', [column]), keys);
const matchPair =
  (...columns) =>
  (query, keys) =>
    query.whereIn(columns, keys.map(splitKey));

const matchPositiveByCustomer = (amountColumn) => (query, keys) =>
  query.whereIn('customer_id', keys).where(amountColumn, '>', 0);

const matchOpenReviewItems = (column) => (query, keys) =>
  query.where('status', 'open').whereIn(column, keys);

function selectParentIds({ connection, businessId }, childTable, parentColumn) {
  return connection(childTable)
    .select({ parent_id: parentColumn })
    .where('business_id', businessId);
}

const matchAllocatedTo = (childTable, parentColumn) => (query, keys, scope) =>
  query.whereIn('id', selectParentIds(scope, childTable, parentColumn).whereIn('sale_id', keys));

const matchAllocatedToOpening = (childTable, parentColumn) => (query, keys, scope) =>
  query
    .whereIn('customer_id', keys)
    .whereIn('id', selectParentIds(scope, childTable, parentColumn).whereNull('sale_id'));

const matchFirstWithProduct =
  (childTable, parentColumn) =>
  (query, [key], scope) => {
    const firstLine = selectParentIds(scope, childTable, parentColumn)
      .where('product_id', key)
      .limit(1);
    query.where('id', firstLine);
  };

/**
 * The SQL for each of the domain's `QUERIES`: `(query, keys, { connection, businessId, today })`.
 * A condition may select more than its query matches, since the domain's definition filters again.
 */
export const QUERY_CONDITIONS = {
  allUsers: matchAll,
  allIncentiveRules: matchAll,
  incentivesByMonth: matchColumn('month'),

  categoriesByName: matchIgnoringCase('name'),
  priceListsByName: matchIgnoringCase('name'),
  productsBySku: matchIgnoringCase('sku'),
  productsByCategory: matchColumn('category_id'),
  productsByPriceList: (query) => query.whereNot('list_prices', '[]'),
  schemesByProduct: matchColumn('product_id'),
  openingStockMovesByProduct: (query, keys) =>
    query.whereIn('product_id', keys).where('is_opening', true),

  routesByDefaultEmployee: matchColumn('default_employee_id'),
  customersByRoute: matchColumn('route_id'),
  customersByPriceList: matchColumn('price_list_id'),
  dayBooksByEmployeeDate: matchPair('employee_id', 'date'),
  currentDayBooksByEmployee: (query, keys, { today }) =>
    query.whereIn('employee_id', keys).whereRaw("(status <> 'closed' OR date >= ?)", [today]),
  attendanceByUserDate: matchPair('user_id', 'date'),

  openSalesByCustomer: matchPositiveByCustomer('balance_paise'),
  openCollectionsByCustomer: matchPositiveByCustomer('unallocated_paise'),
  openCreditNotesByCustomer: matchPositiveByCustomer('unallocated_paise'),
  collectionsBySale: matchAllocatedTo('collection_allocations', 'collection_id'),
  creditNotesBySale: matchAllocatedTo('credit_note_allocations', 'credit_note_id'),
  openingCollectionsByCustomer: matchAllocatedToOpening('collection_allocations', 'collection_id'),
  openingCreditNotesByCustomer: matchAllocatedToOpening(
    'credit_note_allocations',
    'credit_note_id',
  ),
  advancePaidSalesByCustomer: matchPositiveByCustomer('advance_paise'),

  openReviewItemsByRecord: matchOpenReviewItems('record_id'),
  openReviewItemsByDayBook: matchOpenReviewItems('day_book_id'),

  anyDayBookOfRoute: (query, [key]) =>
    query.whereRaw('(route_id = ? OR LOCATE(?, delivery_route_ids))', [key, key]).limit(1),
  anySaleOfProduct: matchFirstWithProduct('sale_lines', 'sale_id'),
  anyCreditNoteOfProduct: matchFirstWithProduct('credit_note_lines', 'credit_note_id'),
  anyStockMoveOfProduct: (query, [key]) =>
    query.where({ product_id: key, is_opening: false }).limit(1),
  anySaleOfCustomer: matchFirst('customer_id'),
  anyCollectionOfCustomer: matchFirst('customer_id'),
  anyCreditNoteOfCustomer: matchFirst('customer_id'),
  anyVisitOfCustomer: matchFirst('customer_id'),
  anySaleOfDayBook: matchFirst('day_book_id'),
  anyCollectionOfDayBook: matchFirst('day_book_id'),
  anyCreditNoteOfDayBook: matchFirst('day_book_id'),
  anyVisitOfDayBook: matchFirst('day_book_id'),
};
