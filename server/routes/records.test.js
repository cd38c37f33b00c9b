import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { createApiBusiness } from '../testing/createApiBusiness.js';
import { createTestClock } from '../testing/createTestClock.js';
import { startTestServer } from '../testing/startTestServer.js';

const clock = createTestClock();
const server = await startTestServer({ getNow: clock.getNow, limits: { historyPageSize: 2 } });
after(server.stopTestServer);

const createBusiness = () => createApiBusiness(server.url, clock.getNow);
const listIds = (records) => records.map((record) => record.id);

async function listHistory({ agent }, entity, filters) {
  const records = [];
  let cursor;
  do {
    const { body } = await agent
      .get(`/records/${entity}`)
      .query({ ...filters, cursor })
      .expect(200);
    records.push(...body.records);
    cursor = body.cursor;
  } while (cursor);
  return records;
}

test('pages list every sale once, newest first, whatever its age', async () => {
  const { staff, items } = await createBusiness();
  const sales = [];
  for (const dayCount of [0, 0, 1, 0, 400]) {
    sales.unshift(await staff.applyItem(items.buildSale()));
    clock.advanceDays(dayCount);
  }

  assert.deepEqual(listIds(await listHistory(staff, 'sale')), listIds(sales));
});

test('pages list stock moves with equal times in order', async () => {
  const { manager, items, ids } = await createBusiness();
  await manager.pushItems([1, 2, 3].map((qtyDelta) => items.buildStockMove({ qtyDelta })));

  const moves = await listHistory(manager, 'stockMove', { productId: ids.product });

  assert.deepEqual(
    moves.map(({ qtyDelta }) => qtyDelta),
    [3, 2, 1, 10],
  );
});

const SALE_FILTERS = {
  from: () => toIndiaDate(clock.getNow()),
  customerId: (sale) => sale.customerId,
  isUnpaid: () => 'true',
  search: () => '100% pure',
};

for (const [clientName, expectedNumbers] of [
  ['staff', ['INV-00002']],
  ['otherStaff', []],
]) {
  test(`a search by ${clientName} for a whole invoice number finds [${expectedNumbers}]`, async () => {
    const business = await createBusiness();
    await business.staff.pushItems([business.items.buildSale(), business.items.buildSale()]);

    const records = await listHistory(business[clientName], 'sale', { search: 'inv-00002' });

    assert.deepEqual(
      records.map((sale) => sale.invoiceNo),
      expectedNumbers,
    );
  });
}

for (const [filterName, getFilterValue] of Object.entries(SALE_FILTERS)) {
  test(`${filterName} filters sales`, async () => {
    const { staff, items } = await createBusiness();
    await staff.applyItem(items.buildSale({ paymentMode: 'cash', paidPaise: 5000 }));
    clock.advanceDays(1);
    const customer = await staff.applyItem(items.buildCustomer({ name: '100% Pure Stores' }));
    const sale = await staff.applyItem(items.buildSale({ customerId: customer.id }));

    const records = await listHistory(staff, 'sale', { [filterName]: getFilterValue(sale) });

    assert.deepEqual(listIds(records), [sale.id]);
  });
}

for (const entity of [
  'sale',
  'collection',
  'creditNote',
  'visit',
  'dayBook',
  'attendance',
  'reviewItem',
  'stockMove',
]) {
  test(`${entity} history is listed for managers and not for unrelated staff`, async () => {
    const { manager, staff, otherStaff, items } = await createBusiness();
    await staff.pushItems(items.listWorkdayItems());

    assert.notEqual((await listHistory(manager, entity)).length, 0);
    assert.deepEqual(await listHistory(otherStaff, entity), []);
  });
}

test('staff list only their own incentives', async () => {
  const { admin, staff, items } = await createBusiness();
  await admin.pushItems([items.buildIncentiveRule(), items.buildIncentiveCalculation()]);

  assert.equal((await listHistory(admin, 'incentive')).length, 4);
  assert.deepEqual(
    (await listHistory(staff, 'incentive')).map(({ userId }) => userId),
    [staff.user.id],
  );
});

for (const entity of ['product', 'customer']) {
  test(`a ${entity} has transactions from its first entry`, async () => {
    const { admin, items, ids } = await createBusiness();
    const path = `/records/${entity}/${ids[entity]}/transactions`;
    await admin.agent.get(path).expect(200, { hasTransactions: false });

    await admin.applyItem(items.buildUninvoicedReturn());

    await admin.agent.get(path).expect(200, { hasTransactions: true });
  });
}

const INVALID_PATHS = [
  '/records/account',
  '/records/sale/1',
  '/records/sale?totalPaise=1',
  '/records/sale?from=2027-02-30',
  '/records/sale?cursor=2027-13-45|1',
  '/records/stockMove?cursor=2027-01|1',
];

for (const path of INVALID_PATHS) {
  test(`GET ${path} answers 400`, async () => {
    const { admin } = await createBusiness();

    await admin.agent.get(path).expect(400, /INVALID_PAYLOAD/);
  });
}
