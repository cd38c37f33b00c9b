import { randomUUID } from 'node:crypto';
import { getMonth, toIndiaDate } from '../common/indiaDate.js';

export function buildItem(entity, op, payload) {
  return { clientId: randomUUID(), entity, op, payload };
}

/** Returns an item that creates a record, with a new id unless `fields` has one. */
export function buildCreateItem(entity, fields) {
  return buildItem(entity, 'create', { id: randomUUID(), ...fields });
}

function buildUpdateItem(entity, { id }, fields) {
  return buildItem(entity, 'update', { id, ...fields });
}

const STATUS_CHANGE_BUILDERS = {
  buildDelivery: (sale, fields) =>
    buildUpdateItem('sale', sale, { status: 'delivered', ...fields }),
  buildCancellation: (sale, fields) =>
    buildUpdateItem('sale', sale, { status: 'cancelled', reason: 'Wrong shop', ...fields }),
  buildReversal: (collection, fields) =>
    buildUpdateItem('collection', collection, { status: 'reversed', reason: 'Bounced', ...fields }),
  buildAcceptance: ({ clientId: id }, fields) =>
    buildUpdateItem('reviewItem', { id }, { status: 'accepted', ...fields }),
  buildDiscard: ({ clientId: id }, fields) =>
    buildUpdateItem('reviewItem', { id }, { status: 'discarded', reason: 'Mistake', ...fields }),
};

/** Returns builders of valid items around one route, customer, product and day book (`ids`). */
export function createItemFactory(getNow = () => new Date().toISOString()) {
  const ids = {
    route: randomUUID(),
    customer: randomUUID(),
    product: randomUUID(),
    dayBook: randomUUID(),
  };
  const getEntryFields = () => ({
    dayBookId: ids.dayBook,
    customerId: ids.customer,
    createdAt: getNow(),
  });

  /** Stock 10 at ₹50, with no tax. */
  const buildProduct = (fields) =>
    buildCreateItem('product', {
      name: 'Tea Gold 250 g',
      sku: randomUUID(),
      unit: 'pcs',
      pricePaise: 5000,
      taxRateBp: 0,
      stockQty: 10,
      ...fields,
    });

  const buildCustomer = (fields) =>
    buildCreateItem('customer', { name: 'Ganesh Kirana', routeId: ids.route, ...fields });

  const buildDayBook = (fields) =>
    buildCreateItem('dayBook', { date: toIndiaDate(getNow()), routeId: ids.route, ...fields });

  const buildLine = (fields) => ({
    productId: ids.product,
    qty: 1,
    unitPricePaise: 5000,
    taxRateBp: 0,
    ...fields,
  });

  /** A Market Only sale of `qty` pieces on credit. */
  const buildSale = ({ qty = 1, ...fields } = {}) =>
    buildCreateItem('sale', {
      ...getEntryFields(),
      type: 'market_only',
      lines: [buildLine({ qty })],
      paymentMode: 'credit',
      paidPaise: 0,
      ...fields,
    });

  const buildCollection = (fields) =>
    buildCreateItem('collection', { ...getEntryFields(), mode: 'cash', ...fields });

  /** A return of `qty` pieces from the first line of `sale`. */
  const buildReturn = (sale, { qty = 1, isSaleable = true, ...fields } = {}) =>
    buildCreateItem('creditNote', {
      saleId: sale.id,
      createdAt: getNow(),
      reason: 'Not selling',
      lines: [{ lineIndex: 0, qty, isSaleable }],
      ...fields,
    });

  /** A credit of ₹50 for one expired piece. */
  const buildUninvoicedReturn = (fields) =>
    buildCreateItem('creditNote', {
      customerId: ids.customer,
      createdAt: getNow(),
      reason: 'Expired',
      lines: [buildLine({ isSaleable: false })],
      ...fields,
    });

  const buildVisit = (fields) =>
    buildCreateItem('visit', { ...getEntryFields(), reason: 'shop_closed', ...fields });

  const buildAttendance = (fields) =>
    buildCreateItem('attendance', {
      kind: 'in',
      at: getNow(),
      lat: 18.52,
      lng: 73.85,
      accuracyM: 10,
      ...fields,
    });

  const buildStockMove = (fields) =>
    buildCreateItem('stockMove', { productId: ids.product, reason: 'receive', ...fields });

  /** A scheme from 10 pieces, for today only. `fields` gives its `freeQty` or `discountBp`. */
  const buildScheme = (fields) =>
    buildCreateItem('scheme', {
      productId: ids.product,
      startDate: toIndiaDate(getNow()),
      endDate: toIndiaDate(getNow()),
      minQty: 10,
      ...fields,
    });

  /** 2% of sales, with no target. */
  const buildIncentiveRule = (fields) =>
    buildCreateItem('incentiveRule', {
      basis: 'sales',
      percentBp: 200,
      minTargetPaise: 0,
      ...fields,
    });

  const buildIncentiveCalculation = () =>
    buildItem('incentive', 'create', { month: getMonth(toIndiaDate(getNow())) });

  const buildClosing = (fields) =>
    buildItem('dayBook', 'update', { id: ids.dayBook, status: 'closed', ...fields });

  /** One of each kind of entry, and last a sale that is rejected. */
  function listWorkdayItems() {
    const sale = buildSale({ qty: 3 });
    return [
      buildAttendance(),
      sale,
      buildCollection({ amountPaise: 1000 }),
      buildReturn(sale.payload),
      buildVisit(),
      buildSale({ qty: 99 }),
    ];
  }

  const listSetupItems = (employeeId) => [
    buildCreateItem('route', { id: ids.route, name: 'Station Road' }),
    buildCustomer({ id: ids.customer }),
    buildProduct({ id: ids.product, sku: 'TEA-250' }),
    buildDayBook({ id: ids.dayBook, employeeId }),
  ];

  return {
    ids,
    buildProduct,
    buildCustomer,
    buildDayBook,
    buildLine,
    buildSale,
    buildCollection,
    buildReturn,
    buildUninvoicedReturn,
    buildVisit,
    buildAttendance,
    buildStockMove,
    buildScheme,
    buildIncentiveRule,
    buildIncentiveCalculation,
    buildClosing,
    ...STATUS_CHANGE_BUILDERS,
    listWorkdayItems,
    listSetupItems,
  };
}
