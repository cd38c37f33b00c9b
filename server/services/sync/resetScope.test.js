import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { buildItem } from '@pheri/domain/testing/items.js';
import { createApiBusiness } from '../../testing/createApiBusiness.js';
import { createTestClock } from '../../testing/createTestClock.js';
import { startTestServer } from '../../testing/startTestServer.js';

const PAID_IN_CASH = { paymentMode: 'cash', paidPaise: 5000 };

const clock = createTestClock();
const server = await startTestServer({ getNow: clock.getNow });
after(server.stopTestServer);

const createBusiness = () => createApiBusiness(server.url, clock.getNow);
const getToday = () => toIndiaDate(clock.getNow());
const countRecords = async (client, entity) => (await client.listRecords(entity)).length;

// For each kind of record: its entity, and the item with which staff create it.
const RECORD_KINDS = {
  'a paid sale': ['sale', (items) => items.buildSale(PAID_IN_CASH)],
  'an open invoice': ['sale', (items) => items.buildSale()],
  'an undelivered order': [
    'sale',
    (items) => items.buildSale({ ...PAID_IN_CASH, type: 'market_order' }),
  ],
  'a visit': ['visit', (items) => items.buildVisit()],
  'a check-in': ['attendance', (items) => items.buildAttendance()],
  'an open review item': ['reviewItem', (items) => items.buildSale({ qty: 11 })],
  'an unclosed day book': ['dayBook', (items) => items.buildVisit()],
  'a day book with unsettled cash': ['dayBook', (items) => items.buildClosing()],
  'a notification': ['notification', (items) => items.buildCustomer()],
};

async function createBusinessWithRecord(kind) {
  const business = await createBusiness();
  const [entity, buildRecordItem] = RECORD_KINDS[kind];
  await business.staff.pushItem(buildRecordItem(business.items));
  return { business, entity };
}

const EXPIRING_RECORDS = [
  ['staff', 'a paid sale', 45],
  ['staff', 'a visit', 45],
  ['staff', 'a check-in', 45],
  ['manager', 'a notification', 45],
  ['manager', 'an open invoice', 8],
  ['manager', 'a check-in', 8],
];

for (const [role, kind, dayCount] of EXPIRING_RECORDS) {
  test(`a reset gives ${role} ${kind} for ${dayCount} days`, async () => {
    const { business, entity } = await createBusinessWithRecord(kind);

    clock.advanceDays(dayCount - 1);
    assert.equal(await countRecords(business[role], entity), 1);
    clock.advanceDays(1);
    assert.equal(await countRecords(business[role], entity), 0);
  });
}

const UNFINISHED_RECORDS = [
  ['staff', 'an open invoice'],
  ['staff', 'an undelivered order'],
  ['manager', 'an undelivered order'],
  ['manager', 'an open review item'],
  ['manager', 'an unclosed day book'],
  ['manager', 'a day book with unsettled cash'],
];

for (const [role, kind] of UNFINISHED_RECORDS) {
  test(`a reset gives ${role} ${kind} whatever its age`, async () => {
    const { business, entity } = await createBusinessWithRecord(kind);

    clock.advanceDays(400);

    assert.equal(await countRecords(business[role], entity), 1);
  });
}

test('a reset leaves out an old day book whose cash is settled', async () => {
  const { manager, items, ids } = await createBusiness();
  await manager.applyItem(items.buildClosing());
  await manager.applyItem(
    buildItem('dayBook', 'update', { id: ids.dayBook, receivedCashPaise: 0 }),
  );

  clock.advanceDays(8);

  assert.equal(await countRecords(manager, 'dayBook'), 0);
});

test('a reset gives managers 3 months of incentives', async () => {
  const { admin, items } = await createBusiness();
  await admin.pushItems([items.buildIncentiveRule(), items.buildIncentiveCalculation()]);

  clock.advanceDays(58);
  assert.equal(await countRecords(admin, 'incentive'), 4);
  clock.advanceDays(35);
  assert.equal(await countRecords(admin, 'incentive'), 0);
});

test('a change to a record is sent whatever its age', async () => {
  const { manager, staff, items } = await createBusiness();
  const sale = await staff.applyItem(items.buildSale());
  clock.advanceDays(100);
  const { cursor } = await manager.pullAll();

  await staff.applyItem(items.buildCollection({ amountPaise: 100 }));

  assert.equal((await manager.pullAll(cursor)).changes.sale[0].id, sale.id);
});

for (const [role, dayCount] of [
  ['staff', 45],
  ['manager', 8],
]) {
  test(`historyStartDate covers ${dayCount} days for ${role}`, async () => {
    const business = await createBusiness();

    assert.equal(
      (await business[role].pullPage()).historyStartDate,
      addDays(getToday(), 1 - dayCount),
    );
  });
}

test('historyStartDate leaves out the day that takes a manager past 5,000 sales', async () => {
  const { manager, items } = await createBusiness();
  await manager.applyItem(items.buildStockMove({ qtyDelta: 5000 }));
  for (let index = 0; index < 50; index += 1) {
    await manager.pushItems(Array.from({ length: 100 }, () => items.buildSale()));
  }
  clock.advanceDays(2);
  assert.equal((await manager.pullPage()).historyStartDate, addDays(getToday(), -7));

  await manager.applyItem(items.buildSale());

  assert.equal((await manager.pullPage()).historyStartDate, addDays(getToday(), -1));
});
