import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { REPORT_FILTER_SCHEMAS } from '@pheri/domain/reports/reportSchemas.js';
import { fetchReport } from './testing/reportReaders.js';
import { BOTH_DAYS, startReportServer, TODAY } from './testing/startReportServer.js';

const { createBusiness, readReport, stopTestServer } = await startReportServer();
after(stopTestServer);

const ONE_DAY = { from: TODAY, to: TODAY };

const business = await createBusiness();
await business.staff.applyItem(business.items.buildSale({ paymentMode: 'cash', paidPaise: 100 }));
const otherBusiness = await createBusiness();

test("staff do not get a colleague's sales on their own route", async () => {
  const { staff, otherStaff, items, addDayBook } = await createBusiness();
  await staff.applyItem(items.buildSale());
  await otherStaff.applyItem(items.buildSale({ qty: 2, ...(await addDayBook(otherStaff, TODAY)) }));

  assert.equal((await readReport(staff, 'daily-sales')).totals.totalPaise, 5000);
});

test("staff are refused a colleague's employeeId", async () => {
  const { staff, otherStaff } = business;

  const response = await otherStaff.agent
    .get('/reports/daily-sales')
    .query({ ...ONE_DAY, employeeId: staff.user.id });

  assert.deepEqual([response.status, response.body.error.code], [403, 'FORBIDDEN']);
});

for (const type of Object.keys(REPORT_FILTER_SCHEMAS)) {
  test(`${type} has rows only for the business's managers and the employee concerned`, async () => {
    const filter = { ...ONE_DAY, routeId: business.ids.route };
    const clients = [business.manager, business.staff, business.otherStaff, otherBusiness.admin];

    const reports = await Promise.all(clients.map((client) => fetchReport(client, type, filter)));

    assert.deepEqual(
      reports.map((report) => report.rows.length),
      [1, 1, 0, 0],
    );
  });
}

test('a range of 366 days is accepted', async () => {
  const range = { from: '2026-01-08', to: TODAY };

  assert.equal((await fetchReport(business.admin, 'daily-sales', range)).totals.saleCount, 1);
});

const BAD_REQUESTS = [
  ['a range of 367 days', 'daily-sales', { from: '2026-01-07', to: TODAY }, /366 days/],
  ['a reversed range', 'collections', { from: TODAY, to: '2027-01-01' }, /366 days/],
  ['a missing range', 'product-sales', {}, /from/],
  ['an impossible date', 'daily-sales', { from: '2026-02-30', to: '2026-03-01' }, /from/],
  ['a malformed routeId', 'outstanding', { routeId: 'Station Road' }, /routeId/],
  ['an unknown filter', 'daily-sales', { ...ONE_DAY, userId: 'x' }, /userId/],
  ['payments of two days', 'payments', BOTH_DAYS, /1 day/],
  ['an unknown type', 'profit', ONE_DAY, /type/],
];

for (const [description, type, filter, expectedMessage] of BAD_REQUESTS) {
  test(`the answer to ${description} is 400, with the cause`, async () => {
    const response = await business.admin.agent.get(`/reports/${type}`).query(filter);

    assert.equal(response.status, 400);
    assert.match(response.body.error.message, expectedMessage);
  });
}
