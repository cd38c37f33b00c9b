import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { buildCreateItem, buildItem } from '@pheri/domain/testing/items.js';
import { createApiBusiness } from '../../testing/createApiBusiness.js';
import { createTestClock } from '../../testing/createTestClock.js';
import { startTestServer } from '../../testing/startTestServer.js';

const clock = createTestClock();
const server = await startTestServer({ getNow: clock.getNow });
after(server.stopTestServer);

const createBusiness = () => createApiBusiness(server.url, clock.getNow);
const listEntities = async (client, since) => Object.keys((await client.pullAll(since)).changes);
const updateRecord = ({ admin }, entity, fields) =>
  admin.applyItem(buildItem(entity, 'update', fields));
const addRoute = ({ admin }, fields) =>
  admin.applyItem(buildCreateItem('route', { name: 'Camp', ...fields }));
const updateBusinessRow = ({ ids }, columns) =>
  server.database('businesses').where('id', ids.business).update(columns);

async function addCustomerOnOtherRoute(business) {
  const route = await addRoute(business);
  return business.admin.applyItem(business.items.buildCustomer({ routeId: route.id }));
}

const RESET_CAUSES = {
  'the role changes': (business) =>
    updateRecord(business, 'user', { id: business.staff.user.id, role: 'manager' }),
  'the user becomes a default employee': (business) =>
    addRoute(business, { defaultEmployeeId: business.staff.user.id }),
  'a delivery route is added': async (business) => {
    const route = await addRoute(business);
    await updateRecord(business, 'dayBook', {
      id: business.ids.dayBook,
      deliveryRouteIds: [route.id],
    });
  },
  'the date of a closed day book passes': async ({ staff, items }) => {
    await staff.applyItem(items.buildClosing());
    clock.advanceDays(1);
  },
  'a customer moves off the routes': async (business) => {
    const route = await addRoute(business);
    await updateRecord(business, 'customer', { id: business.ids.customer, routeId: route.id });
  },
  'a customer moves onto the routes': async (business) => {
    const { id } = await addCustomerOnOtherRoute(business);
    await updateRecord(business, 'customer', { id, routeId: business.ids.route });
  },
  'the epoch is renewed': (business) => updateBusinessRow(business, { sync_epoch: randomUUID() }),
  'the database is older than the cursor': (business) =>
    updateBusinessRow(business, { latest_version: 5 }),
};

const ORDINARY_CHANGES = {
  'a customer is added': ({ staff, items }) => staff.applyItem(items.buildCustomer()),
  'the day book of today closes': ({ staff, items }) => staff.applyItem(items.buildClosing()),
  'the date of an unclosed day book passes': () => clock.advanceDays(1),
  'a customer moves between other routes': async (business) => {
    const { id } = await addCustomerOnOtherRoute(business);
    await updateRecord(business, 'customer', { id, routeId: (await addRoute(business)).id });
  },
};

for (const [changes, expectedReset] of [
  [RESET_CAUSES, true],
  [ORDINARY_CHANGES, false],
]) {
  for (const [description, applyChange] of Object.entries(changes)) {
    test(`reset is ${expectedReset} when ${description}`, async () => {
      const business = await createBusiness();
      const { cursor } = await business.staff.pullAll();

      await applyChange(business);

      assert.equal((await business.staff.pullPage(cursor)).reset, expectedReset);
    });
  }
}

test('the cursor of another user causes a reset', async () => {
  const { admin, staff } = await createBusiness();

  assert.equal((await staff.pullPage((await admin.pullAll()).cursor)).reset, true);
});

test('a malformed cursor answers 400', async () => {
  const { staff } = await createBusiness();

  await staff.agent.get('/sync/pull?since=12').expect(400, /INVALID_PAYLOAD/);
});

test('a cursor with unknown fields answers a reset', async () => {
  const { staff } = await createBusiness();

  const page = await staff.pullPage(Buffer.from('{"position":1}').toString('base64url'));

  assert.equal(page.reset, true);
});

test('staff without a route hold only the business, themselves and the catalog', async () => {
  const { admin, staff, otherStaff, items } = await createBusiness();
  await staff.pushItems(items.listWorkdayItems());
  await admin.pushItems([items.buildScheme({ freeQty: 1 }), items.buildIncentiveRule()]);

  assert.deepEqual(await listEntities(otherStaff), [
    'business',
    'user',
    'product',
    'scheme',
    'incentiveRule',
  ]);
  assert.deepEqual(
    (await otherStaff.listRecords('user')).map(({ name }) => name),
    ['Om'],
  );
});

test('later pulls bring staff nothing from other routes', async () => {
  const { staff, otherStaff, items } = await createBusiness();
  const { cursor } = await otherStaff.pullAll();

  await staff.pushItems(items.listWorkdayItems());

  assert.deepEqual(await listEntities(otherStaff, cursor), ['business', 'product']);
});

test('staff hold the entries of colleagues on their routes, and no other record of theirs', async () => {
  const business = await createBusiness();
  const { staff, otherStaff, items, ids } = business;
  await staff.pushItems(items.listWorkdayItems());

  await updateRecord(business, 'route', { id: ids.route, defaultEmployeeId: otherStaff.user.id });

  assert.deepEqual(await listEntities(otherStaff), [
    'business',
    'user',
    'product',
    'route',
    'customer',
    'sale',
    'collection',
    'creditNote',
    'visit',
  ]);
});

test('managers hold every kind of record that the author holds', async () => {
  const { manager, staff, items } = await createBusiness();

  await staff.pushItems(items.listWorkdayItems());

  assert.deepEqual(await listEntities(manager), await listEntities(staff));
});

test('managers hold only their own notifications', async () => {
  const { manager, staff, items } = await createBusiness();
  await staff.applyItem(items.buildCustomer());

  const notifications = await manager.listRecords('notification');

  assert.deepEqual(
    notifications.map(({ userId }) => userId),
    [manager.user.id],
  );
});

test('a sale includes its lines and a collection its allocations', async () => {
  const { staff, items, ids } = await createBusiness();
  const sale = await staff.applyItem(items.buildSale());
  await staff.applyItem(items.buildCollection({ amountPaise: 100 }));

  const { changes } = await staff.pullAll();

  assert.equal(changes.sale[0].lines[0].productId, ids.product);
  assert.deepEqual(changes.collection[0].allocations, [{ saleId: sale.id, amountPaise: 100 }]);
});

test('no record holds a password hash or a token', async () => {
  const { admin, staff } = await createBusiness();
  await staff.agent.patch('/me').send({ pushToken: 'device-1' }).expect(200);

  const { changes } = await admin.pullAll();

  assert.doesNotMatch(JSON.stringify(changes), /password|token|device-1|\$2b\$/i);
});
