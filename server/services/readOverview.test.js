import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, toUtcTime } from '@pheri/domain/common/indiaDate.js';
import { createApiBusiness } from '../testing/createApiBusiness.js';
import { startTestServer } from '../testing/startTestServer.js';

const TODAY = '2027-01-08';
const NOW = toUtcTime(TODAY, '00:10');
const getNow = () => NOW;

const server = await startTestServer({ getNow });
after(server.stopTestServer);

const createBusiness = () => createApiBusiness(server.url, getNow);

async function fetchOverview({ manager }) {
  return (await manager.agent.get('/overview').expect(200)).body;
}

/** Sells ₹50 on credit, `dayCount` days ago. */
async function addPastSale({ admin, staff, items, ids }, dayCount, customerId = ids.customer) {
  const date = addDays(TODAY, -dayCount);
  const dayBook = await admin.applyItem(items.buildDayBook({ date, employeeId: staff.user.id }));
  await admin.applyItem(
    items.buildSale({ dayBookId: dayBook.id, customerId, createdAt: toUtcTime(date, '12:00') }),
  );
}

/** Adds a customer with an opening balance of ₹700, dated `dayCount` days ago. */
function addDebtor({ admin, items }, dayCount) {
  const openingBalanceDate = addDays(TODAY, -dayCount);
  return admin.applyItem(items.buildCustomer({ openingBalancePaise: 70_000, openingBalanceDate }));
}

test('overduePaise includes an invoice of 31 days and not one of 30', async () => {
  const business = await createBusiness();
  await addPastSale(business, 31);
  await addPastSale(business, 30);

  assert.equal((await fetchOverview(business)).overduePaise, 5000);
});

test('overduePaise includes the unpaid part of an old opening balance', async () => {
  const business = await createBusiness();
  const { id: customerId } = await addDebtor(business, 40);
  await addPastSale(business, 2, customerId);
  await business.admin.applyItem(
    business.items.buildCollection({ customerId, amountPaise: 20_000 }),
  );

  assert.equal((await fetchOverview(business)).overduePaise, 50_000);
});

test('overduePaise equals the two oldest buckets of the outstanding report', async () => {
  const business = await createBusiness();
  await addDebtor(business, 30);
  await addDebtor(business, 31);
  await addPastSale(business, 70);

  const { body } = await business.manager.agent
    .get('/reports/outstanding')
    .query({ from: TODAY, to: TODAY });

  assert.equal(
    (await fetchOverview(business)).overduePaise,
    body.totals.days31To60Paise + body.totals.daysOver60Paise,
  );
});

test('overduePaise leaves out another business', async () => {
  await addPastSale(await createBusiness(), 31);

  assert.equal((await fetchOverview(await createBusiness())).overduePaise, 0);
});

test('lastSyncedAtByUserId holds the last pull of each user of the business', async () => {
  const business = await createBusiness();
  const { admin, manager, staff, otherStaff } = business;
  await staff.pullAll();

  assert.deepEqual((await fetchOverview(business)).lastSyncedAtByUserId, {
    [admin.user.id]: null,
    [manager.user.id]: null,
    [staff.user.id]: NOW,
    [otherStaff.user.id]: null,
  });
});
