import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildItem } from '@pheri/domain/testing/items.js';
import { createApiBusiness } from '../testing/createApiBusiness.js';
import { startTestServer } from '../testing/startTestServer.js';

const clock = { now: '2027-01-01T06:00:00.000Z' };
const getNow = () => clock.now;
const server = await startTestServer({ getNow, limits: { historyPageSize: 1 } });
after(server.stopTestServer);

// One sale on each of 1 to 4 January. The first is cancelled on the 4th.
const { admin, staff, otherStaff, items, ids } = await createApiBusiness(server.url, getNow);
const sales = [];
for (const day of [1, 2, 3, 4]) {
  clock.now = `2027-01-0${day}T06:00:00.000Z`;
  sales.push(items.buildSale());
  await staff.pushItem(sales.at(-1));
}
await admin.pushItem(
  buildItem('sale', 'update', {
    id: sales[0].payload.id,
    status: 'cancelled',
    reason: 'Wrong shop',
  }),
);

const requestPage = (client, before) =>
  client.agent.get(`/customers/${ids.customer}/ledger`).query({ before });
const listSaleDates = (page) => page.sales.map((sale) => sale.date).sort();

test('a page holds the whole days from startDate up to before', async () => {
  const { body } = await requestPage(staff, '2027-01-04');

  assert.equal(body.startDate, '2027-01-02');
  assert.deepEqual(listSaleDates(body), ['2027-01-02', '2027-01-03']);
});

test('a page includes an older sale that was cancelled within it', async () => {
  const { body } = await requestPage(staff, '2027-01-05');

  assert.deepEqual(listSaleDates(body), ['2027-01-01', '2027-01-03', '2027-01-04']);
});

test('the last page has no startDate', async () => {
  const { body } = await requestPage(staff, '2027-01-02');

  assert.equal(body.startDate, null);
});

test('staff cannot read the ledger of a customer outside their routes', async () => {
  const { status } = await requestPage(otherStaff, '2027-01-05');

  assert.equal(status, 404);
});
