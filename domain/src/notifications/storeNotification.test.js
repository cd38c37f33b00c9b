import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';

const buildOrder = (items) => items.buildSale({ type: 'market_order' });
const buildRejectedSale = (items) => items.buildSale({ discountPaise: 2000 });

/** Returns the sorted `kind` and recipient name of each notification of `type`. */
function listDeliveries({ listNotifications, getRecord }, type) {
  return listNotifications(type)
    .map(({ kind, userId }) => `${kind} to ${getRecord('user', userId).name}`)
    .sort();
}

const STAFF_ACTIONS = [
  ['orderBooked', 'order_update', buildOrder],
  ['unverifiedCheck', 'alert', (items) => items.buildAttendance()],
  ['moneyInReview', 'alert', buildRejectedSale],
  ['reviewOpened', 'alert', (items) => items.buildProduct()],
  [
    'creditAdjusted',
    'alert',
    (items) => items.buildCollection({ amountPaise: 100, mode: 'credit', reference: 'Dispute' }),
  ],
  ['goodsReturned', 'alert', (items, sale) => items.buildReturn(sale)],
  ['customerAdded', 'alert', (items) => items.buildCustomer()],
  ['cashDifference', 'alert', (items) => items.buildClosing({ countedCashPaise: 100 })],
];

for (const [type, kind, buildActionItem] of STAFF_ACTIONS) {
  test(`${type} reaches managers and admins`, async () => {
    const business = await createTestBusiness();
    const sale = await business.applyItem(business.users.staff, business.items.buildSale());

    await business.pushItem(business.users.staff, buildActionItem(business.items, sale));

    assert.deepEqual(listDeliveries(business, type), [`${kind} to Asha`, `${kind} to Manoj`]);
  });
}

const MANAGER_ACTIONS = [
  ['saleDelivered', buildOrder, (items, { payload }) => items.buildDelivery(payload)],
  ['saleCancelled', buildOrder, (items, { payload }) => items.buildCancellation(payload)],
  [
    'reviewAccepted',
    buildRejectedSale,
    (items, item) => items.buildAcceptance(item, { reason: 'Fine' }),
  ],
  ['reviewDiscarded', buildRejectedSale, (items, item) => items.buildDiscard(item)],
];

for (const [type, buildStaffItem, buildManagerItem] of MANAGER_ACTIONS) {
  test(`${type} reaches the author`, async () => {
    const business = await createTestBusiness();
    const staffItem = buildStaffItem(business.items);
    await business.pushItem(business.users.staff, staffItem);

    await business.applyItem(business.users.manager, buildManagerItem(business.items, staffItem));

    assert.deepEqual(listDeliveries(business, type), ['order_update to Sunil']);
  });
}

test('dayBookAssigned reaches the employee and refers to the day book', async () => {
  const { listNotifications, ids, users } = await createTestBusiness();

  const [{ kind, userId, refType, refId, body }] = listNotifications('dayBookAssigned');

  assert.deepEqual(
    [kind, userId, refType, refId, body],
    ['daybook_assigned', users.staff.id, 'dayBook', ids.dayBook, 'Station Road on 8 Jan 2027'],
  );
});

test('discarding an item with money alerts managers and admins', async () => {
  const business = await createTestBusiness();
  const { pushItem, items, users } = business;
  const collection = items.buildCollection({ amountPaise: 100 });
  await pushItem(users.staff, collection);

  await pushItem(users.staff, items.buildDiscard(collection));

  assert.deepEqual(listDeliveries(business, 'moneyDiscarded'), ['alert to Asha', 'alert to Manoj']);
});

test('nobody is notified of their own action', async () => {
  const business = await createTestBusiness();

  await business.applyItem(business.users.manager, buildOrder(business.items));

  assert.deepEqual(listDeliveries(business, 'orderBooked'), ['order_update to Asha']);
});

test('matching cash raises no alert', async () => {
  const { applyItem, listNotifications, items, users } = await createTestBusiness();

  await applyItem(users.staff, items.buildClosing({ countedCashPaise: 0 }));

  assert.deepEqual(listNotifications('cashDifference'), []);
});

test('lowStock is sent once a crossing, also to the user who caused it', async () => {
  const { applyItem, updateRecord, listNotifications, items, users } = await createTestBusiness();
  await updateRecord('product', { reorderLevel: 5 });

  for (const qtyDelta of [-4, -1, -1, 6, -7]) {
    await applyItem(
      users.manager,
      items.buildStockMove({ qtyDelta, reason: 'adjust', note: 'Count' }),
    );
  }

  const alerts = listNotifications('lowStock').filter(({ userId }) => userId === users.manager.id);
  assert.deepEqual(
    alerts.map(({ params }) => params.stockQty),
    [5, 3],
  );
});
