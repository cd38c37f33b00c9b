import { randomUUID } from 'node:crypto';
import { buildCreateItem, buildItem } from '@pheri/domain/testing/items.js';

const buildNamed = (entity) => buildCreateItem(entity, { name: `चाय ☕ ${randomUUID()}` });
const buildUpdate = (entity, id, fields) => buildItem(entity, 'update', { id, ...fields });

async function prepareUpdate({ admin }, createItem, fields) {
  const { id } = await admin.applyItem(createItem);
  return buildUpdate(createItem.entity, id, fields);
}

async function prepareDeletion({ admin }, createItem) {
  const { id } = await admin.applyItem(createItem);
  return buildItem(createItem.entity, 'delete', { id });
}

async function prepareClosedDayBookUpdate({ admin, items, ids }, fields) {
  await admin.applyItem(items.buildClosing());
  return buildUpdate('dayBook', ids.dayBook, fields);
}

/**
 * For each key of `OPERATIONS`, a function `(business, actor)` that creates what the operation needs
 * and returns a valid item. Entries are in the day book of `business.staff`.
 */
export const OPERATION_SAMPLES = {
  'business.update': ({ ids }) =>
    buildUpdate('business', ids.business, {
      gstin: '27AAPFU0939F1ZV',
      officeLat: 18.5204303,
      officeLng: 73.8567437,
      invoicePrefix: 'PH/',
      lockedThroughDate: '2020-03-31',
      tallyNames: { cashLedger: 'Cash in hand' },
    }),
  'user.update': ({ otherStaff }) =>
    buildUpdate('user', otherStaff.user.id, { phone: '9876543210' }),

  'category.create': () => buildNamed('category'),
  'category.update': (business) =>
    prepareUpdate(business, buildNamed('category'), { name: 'Soap' }),
  'category.delete': (business) => prepareDeletion(business, buildNamed('category')),
  'product.create': async ({ admin, items }) => {
    const category = await admin.applyItem(buildNamed('category'));
    const priceList = await admin.applyItem(buildNamed('priceList'));
    return items.buildProduct({
      categoryId: category.id,
      hsnCode: '0902',
      unitsPerCase: 24,
      casePricePaise: 115_000,
      listPrices: [{ priceListId: priceList.id, pricePaise: 4800 }],
    });
  },
  'product.update': (business) =>
    prepareUpdate(business, business.items.buildProduct(), { pricePaise: 5500, sku: randomUUID() }),
  'product.delete': (business) => prepareDeletion(business, business.items.buildProduct()),
  'stockMove.create': ({ items }) =>
    items.buildStockMove({ qtyDelta: -1, reason: 'adjust', note: 'Torn pack' }),
  'stockReceipt.create': ({ ids }) =>
    buildCreateItem('stockReceipt', { lines: [{ productId: ids.product, qty: 100 }] }),
  'priceList.create': () => buildNamed('priceList'),
  'priceList.update': (business) =>
    prepareUpdate(business, buildNamed('priceList'), { name: 'Wholesale' }),
  'priceList.delete': (business) => prepareDeletion(business, buildNamed('priceList')),
  'scheme.create': ({ items }) => items.buildScheme({ freeQty: 1 }),
  'scheme.update': (business) =>
    prepareUpdate(business, business.items.buildScheme({ discountBp: 200 }), {
      endDate: '2099-12-31',
    }),

  'route.create': ({ otherStaff }) =>
    buildCreateItem('route', {
      name: 'Market Yard',
      defaultEmployeeId: otherStaff.user.id,
      visitWeekdays: [1, 4],
    }),
  'route.update': ({ ids }) => buildUpdate('route', ids.route, { customerOrder: [ids.customer] }),
  'route.delete': (business) => prepareDeletion(business, buildNamed('route')),
  'customer.create': ({ items }) =>
    items.buildCustomer({ name: 'श्री गणेश किराना 🙏', phone: '9876543210', creditLimitPaise: 100 }),
  'customer.update': ({ ids }) => buildUpdate('customer', ids.customer, { lat: 18.53, lng: 73.86 }),
  'customer.delete': (business) => prepareDeletion(business, business.items.buildCustomer()),

  'sale.create': ({ items }) =>
    items.buildSale({
      lines: [items.buildLine({ discountBp: 200 }), items.buildLine()],
      paymentMode: 'cash',
      paidPaise: 1000,
      discountPaise: 100,
      note: 'Before noon',
      signatureKey: randomUUID(),
    }),
  'sale.update.deliver': async ({ staff, items }) => {
    const order = await staff.applyItem(items.buildSale({ type: 'market_order', qty: 2 }));
    return items.buildDelivery(order, { refusedLines: [{ lineIndex: 0, qty: 1 }] });
  },
  'sale.update.cancel': async ({ staff, items }) => {
    const sale = await staff.applyItem(items.buildSale({ paymentMode: 'cash', paidPaise: 2000 }));
    return items.buildCancellation(sale);
  },
  'collection.create': async ({ staff, items }) => {
    await staff.applyItem(items.buildSale());
    return items.buildCollection({ amountPaise: 1000, mode: 'upi', reference: 'UPI123456' });
  },
  'collection.update': async ({ staff, items }) => {
    await staff.applyItem(items.buildSale());
    return items.buildReversal(await staff.applyItem(items.buildCollection({ amountPaise: 500 })));
  },
  'creditNote.create.invoiced': async ({ staff, items, ids }) =>
    items.buildReturn(await staff.applyItem(items.buildSale()), { dayBookId: ids.dayBook }),
  'creditNote.create.uninvoiced': ({ items }) => items.buildUninvoicedReturn(),
  'visit.create': ({ items }) => items.buildVisit({ note: 'Back on Monday' }),
  'attendance.create': ({ items }) => items.buildAttendance(),

  'incentiveRule.create': ({ items }) => items.buildIncentiveRule({ basis: 'collections' }),
  'incentiveRule.update': (business) =>
    prepareUpdate(business, business.items.buildIncentiveRule(), { percentBp: 300 }),
  'incentiveRule.delete': (business) =>
    prepareDeletion(business, business.items.buildIncentiveRule()),
  'incentive.create': ({ items }) => items.buildIncentiveCalculation(),
  'incentive.update': async ({ admin, staff, items }) => {
    await admin.applyItem(items.buildIncentiveRule());
    await admin.applyItem(items.buildIncentiveCalculation());
    const incentives = await staff.listRecords('incentive');
    const { id } = incentives.find(({ userId }) => userId === staff.user.id);
    return buildUpdate('incentive', id, { status: 'approved' });
  },

  'notification.update': async ({ admin, manager, items }, actor) => {
    const assigner = actor === admin ? manager : admin;
    await assigner.applyItem(items.buildDayBook({ employeeId: actor.user.id, date: '2099-01-01' }));
    const notifications = await actor.listRecords('notification');
    const { id } = notifications.find(({ userId }) => userId === actor.user.id);
    return buildUpdate('notification', id, { read: true });
  },
  'reviewItem.update': async ({ staff, items }) => {
    const rejectedItem = items.buildSale({ qty: 999_999 });
    await staff.pushItem(rejectedItem);
    return items.buildDiscard(rejectedItem);
  },

  'dayBook.create': ({ staff, items, ids }) =>
    items.buildDayBook({
      employeeId: staff.user.id,
      date: '2099-01-02',
      deliveryRouteIds: [ids.route],
    }),
  'dayBook.update.reassign': (business) => {
    const { staff, manager, items } = business;
    const createItem = items.buildDayBook({ employeeId: staff.user.id, date: '2099-01-03' });
    return prepareUpdate(business, createItem, { employeeId: manager.user.id });
  },
  'dayBook.delete': (business) => {
    const fields = { employeeId: business.staff.user.id, date: '2099-01-04' };
    return prepareDeletion(business, business.items.buildDayBook(fields));
  },
  // In this order, running every sample on one business leaves its day book open.
  'dayBook.update.close': ({ items }) =>
    items.buildClosing({ countedCashPaise: 900, notes: 'Short' }),
  'dayBook.update.cash': (business) =>
    prepareClosedDayBookUpdate(business, { receivedCashPaise: 900 }),
  'dayBook.update.reopen': (business) => prepareClosedDayBookUpdate(business, { status: 'open' }),
};
