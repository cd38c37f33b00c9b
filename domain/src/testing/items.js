import { randomUUID } from 'node:crypto';
import { toIndiaDate } from '../common/indiaDate.js';

export function buildItem(entity, op, payload) {
  return { clientId: randomUUID(), entity, op, payload };
}

/** Returns an item that creates a record, with a new id unless `fields` has one. */
export function buildCreateItem(entity, fields) {
  return buildItem(entity, 'create', { id: randomUUID(), ...fields });
}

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
    listSetupItems,
  };
}
