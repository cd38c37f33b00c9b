/** The key of the queries that take none. */
export const ALL_KEY = 'all';

export function joinKey(...parts) {
  return parts.join('|');
}

export function splitKey(key) {
  return key.split('|');
}

function selectAll(entity) {
  return { entity, getKeys: () => [ALL_KEY] };
}

function selectBy(entity, field, isIncluded = () => true) {
  return { entity, getKeys: (record) => (isIncluded(record) ? [record[field]] : []) };
}

function selectByText(entity, field) {
  return { entity, getKeys: (record) => [record[field].toLowerCase()] };
}

function selectByPair(entity, firstField, secondField) {
  return { entity, getKeys: (record) => [joinKey(record[firstField], record[secondField])] };
}

function selectByChild(entity, listField, childField) {
  return { entity, getKeys: (record) => record[listField].map((child) => child[childField]) };
}

const isUnallocated = (credit) => credit.unallocatedPaise > 0;
const paysOpeningBalance = (credit) => credit.allocations.some(({ saleId }) => saleId === null);
const isOpen = (reviewItem) => reviewItem.status === 'open';

/**
 * The queries that handlers may run: `repository.listRecords(name, key)` returns the records of `entity`
 * for which `getKeys(record)` includes `key`, in no particular order.
 *
 * So that no query reads a whole history, a repository may stop an `any…` query at its first match,
 * and may leave closed day books of past dates out of `currentDayBooksByEmployee`.
 */
export const QUERIES = {
  allUsers: selectAll('user'),
  allIncentiveRules: selectAll('incentiveRule'),
  incentivesByMonth: selectBy('incentive', 'month'),

  categoriesByName: selectByText('category', 'name'),
  priceListsByName: selectByText('priceList', 'name'),
  productsBySku: selectByText('product', 'sku'),
  productsByCategory: selectBy('product', 'categoryId'),
  productsByPriceList: selectByChild('product', 'listPrices', 'priceListId'),
  schemesByProduct: selectBy('scheme', 'productId'),
  openingStockMovesByProduct: selectBy('stockMove', 'productId', (move) => move.isOpening),

  routesByDefaultEmployee: selectBy('route', 'defaultEmployeeId'),
  customersByRoute: selectBy('customer', 'routeId'),
  customersByPriceList: selectBy('customer', 'priceListId'),
  dayBooksByEmployeeDate: selectByPair('dayBook', 'employeeId', 'date'),
  currentDayBooksByEmployee: selectBy('dayBook', 'employeeId'),
  attendanceByUserDate: selectByPair('attendance', 'userId', 'date'),

  openSalesByCustomer: selectBy('sale', 'customerId', (sale) => sale.balancePaise > 0),
  openCollectionsByCustomer: selectBy('collection', 'customerId', isUnallocated),
  openCreditNotesByCustomer: selectBy('creditNote', 'customerId', isUnallocated),
  collectionsBySale: selectByChild('collection', 'allocations', 'saleId'),
  creditNotesBySale: selectByChild('creditNote', 'allocations', 'saleId'),
  openingCollectionsByCustomer: selectBy('collection', 'customerId', paysOpeningBalance),
  openingCreditNotesByCustomer: selectBy('creditNote', 'customerId', paysOpeningBalance),
  advancePaidSalesByCustomer: selectBy('sale', 'customerId', (sale) => sale.advancePaise > 0),

  openReviewItemsByRecord: selectBy('reviewItem', 'recordId', isOpen),
  openReviewItemsByDayBook: selectBy('reviewItem', 'dayBookId', isOpen),

  anyDayBookOfRoute: {
    entity: 'dayBook',
    getKeys: (dayBook) => [dayBook.routeId, ...dayBook.deliveryRouteIds],
  },
  anySaleOfProduct: selectByChild('sale', 'lines', 'productId'),
  anyCreditNoteOfProduct: selectByChild('creditNote', 'lines', 'productId'),
  anyStockMoveOfProduct: selectBy('stockMove', 'productId', (move) => !move.isOpening),
  anySaleOfCustomer: selectBy('sale', 'customerId'),
  anyCollectionOfCustomer: selectBy('collection', 'customerId'),
  anyCreditNoteOfCustomer: selectBy('creditNote', 'customerId'),
  anyVisitOfCustomer: selectBy('visit', 'customerId'),
  anySaleOfDayBook: selectBy('sale', 'dayBookId'),
  anyCollectionOfDayBook: selectBy('collection', 'dayBookId'),
  anyCreditNoteOfDayBook: selectBy('creditNote', 'dayBookId'),
  anyVisitOfDayBook: selectBy('visit', 'dayBookId'),
};
