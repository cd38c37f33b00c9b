import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildItem } from '@pheri/domain/testing/items.js';
import { createApp } from '../../app.js';
import { createApiBusiness, createTestClient } from '../../testing/createApiBusiness.js';
import { startTestServer } from '../../testing/startTestServer.js';

const server = await startTestServer();
after(server.stopTestServer);

const countRecords = (page) => Object.values(page.changes).flat().length;

/** Returns `client` on a second app that has other `limits` and the same database. */
function applyLimits(client, limits) {
  return createTestClient(createApp({ ...server.dependencies, limits }), client);
}

/** Applies `page` to `cache`, a Map by entity and id, as a phone does. */
function applyPage(cache, { changes, removals, reset }) {
  if (reset) cache.clear();
  for (const [entity, ids] of Object.entries(removals)) {
    for (const id of ids) cache.delete(`${entity} ${id}`);
  }
  for (const [entity, records] of Object.entries(changes)) {
    for (const record of records) cache.set(`${entity} ${record.id}`, record);
  }
  return cache;
}

async function pushInBatches(client, batchCount, buildBatchItem) {
  for (let index = 0; index < batchCount; index += 1) {
    await client.pushItems(Array.from({ length: 100 }, () => buildBatchItem()));
  }
}

test('a pull with nothing new is empty', async () => {
  const { staff } = await createApiBusiness(server.url);

  const { changes, removals, hasMore, reset } = await staff.pullPage(
    (await staff.pullAll()).cursor,
  );

  assert.deepEqual(
    { changes, removals, hasMore, reset },
    { changes: {}, removals: {}, hasMore: false, reset: false },
  );
});

test('a pull returns only what changed, up to the version of the push', async () => {
  const { staff, items } = await createApiBusiness(server.url);
  const { cursor } = await staff.pullAll();
  const { version } = await staff.pushItem(items.buildVisit());

  const page = await staff.pullPage(cursor);

  assert.deepEqual([Object.keys(page.changes), page.version], [['dayBook', 'visit'], version]);
});

test('only the first page of a reset has reset and historyStartDate', async () => {
  const { admin } = await createApiBusiness(server.url);
  const client = applyLimits(admin, { maxPullRecordCount: 5 });

  const firstPage = await client.pullPage();
  const secondPage = await client.pullPage(firstPage.cursor);

  assert.deepEqual([firstPage.reset, 'historyStartDate' in firstPage], [true, true]);
  assert.deepEqual([secondPage.reset, 'historyStartDate' in secondPage], [false, false]);
});

for (const role of ['staff', 'admin']) {
  for (const maxPullRecordCount of [1, 3]) {
    test(`pages of ${maxPullRecordCount} with writes between them give ${role} the same cache as a fresh pull`, async () => {
      const business = await createApiBusiness(server.url);
      const { admin, items } = business;
      const client = applyLimits(business[role], { maxPullRecordCount });
      const { id } = await admin.applyItem(items.buildProduct());
      const pendingItems = [
        ...items.listWorkdayItems(),
        buildItem('product', 'delete', { id }),
        items.buildSale(),
      ];

      const cache = new Map();
      let page = { hasMore: true };
      while (page.hasMore || pendingItems.length > 0) {
        await admin.pushItems(pendingItems.splice(0, 1));
        page = await client.pullPage(page.cursor);
        applyPage(cache, page);
      }

      assert.deepEqual(cache, applyPage(new Map(), await business[role].pullAll()));
    });
  }
}

test('a pull during simultaneous pushes sees whole transactions', async () => {
  const { staff, items } = await createApiBusiness(server.url);
  const pullAfterSale = () => staff.applyItem(items.buildSale()).then(() => staff.pullPage());

  const pages = await Promise.all(Array.from({ length: 10 }, pullAfterSale));

  for (const { changes } of pages) {
    assert.equal(changes.product[0].stockQty, 10 - changes.sale.length);
    assert.equal(changes.customer[0].balancePaise, 5000 * changes.sale.length);
  }
});

test('a page holds at most 1,000 records', async () => {
  const { admin, items } = await createApiBusiness(server.url);
  await pushInBatches(admin, 10, items.buildIncentiveRule);

  const page = await admin.pullPage();

  assert.deepEqual([countRecords(page), page.hasMore], [1000, true]);
});

test('a page holds about 500 KB', async () => {
  const { staff, items } = await createApiBusiness(server.url);
  await pushInBatches(staff, 1, () => items.buildVisit({ note: 'क'.repeat(2000) }));

  const page = await staff.pullPage();

  assert.ok(Math.abs(Buffer.byteLength(JSON.stringify(page)) - 500_000) < 10_000);
  assert.equal(page.hasMore, true);
});

test('a deleted record is a removal', async () => {
  const { admin, staff, ids } = await createApiBusiness(server.url);
  const { cursor } = await staff.pullAll();

  await admin.applyItem(buildItem('product', 'delete', { id: ids.product }));

  assert.deepEqual((await staff.pullPage(cursor)).removals, { product: [ids.product] });
});

/** Staff keep their route, so that reassigning their day book causes no reset. */
async function createBusinessWithDefaultEmployee() {
  const business = await createApiBusiness(server.url);
  const { admin, staff, ids } = business;
  await admin.applyItem(
    buildItem('route', 'update', { id: ids.route, defaultEmployeeId: staff.user.id }),
  );
  const reassignDayBook = ({ user }) =>
    admin.applyItem(buildItem('dayBook', 'update', { id: ids.dayBook, employeeId: user.id }));
  return { ...business, reassignDayBook };
}

test('a reassigned day book is a removal only for its former employee', async () => {
  const { manager, staff, otherStaff, ids, reassignDayBook } =
    await createBusinessWithDefaultEmployee();
  const { cursor: staffCursor } = await staff.pullAll();
  const { cursor: managerCursor } = await manager.pullAll();

  await reassignDayBook(otherStaff);

  assert.deepEqual((await staff.pullPage(staffCursor)).removals, { dayBook: [ids.dayBook] });
  assert.deepEqual((await manager.pullPage(managerCursor)).removals, {});
});

test('a day book that is reassigned and given back is not a removal', async () => {
  const { staff, otherStaff, reassignDayBook } = await createBusinessWithDefaultEmployee();
  const { cursor } = await staff.pullAll();

  await reassignDayBook(otherStaff);
  await reassignDayBook(staff);

  assert.deepEqual((await staff.pullPage(cursor)).removals, {});
});
