import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { addDays, toIndiaDate, toUtcTime } from '@pheri/domain/common/indiaDate.js';
import { addTodayDayBooks } from './dayBookAssignment.js';
import { startDemoServer } from './testing/startDemoServer.js';

const START_CASES = [
  { name: 'at 00:01 on a Sunday', now: '2027-01-02T18:31:00.000Z', firstDate: '2026-12-01' },
  { name: 'late on Tuesday, 2 March', now: '2027-03-02T17:00:00.000Z', firstDate: '2027-01-31' },
];

const listDistinct = (records, field) =>
  [...new Set(records.map((record) => record[field]))].sort();

for (const { name, now, firstDate } of START_CASES) {
  describe(`demo data seeded ${name}`, () => {
    const today = toIndiaDate(now);
    let server;
    before(async () => (server = await startDemoServer(now)));
    after(() => server.stopTestServer());

    const readRecordsOn = async (entity, date) =>
      (await server.readAllRecords(entity)).filter((record) => record.date === date);
    const listStaffIds = () => server.clients.slice(2).map((client) => client.user.id);

    test('has 6 routes, 150 shops and 120 products', async () => {
      const tables = await Promise.all(['route', 'customer', 'product'].map(server.readAllRecords));

      assert.deepEqual(
        tables.map((records) => records.length),
        [6, 150, 120],
      );
    });

    test(`has sales from ${firstDate} up to now`, async () => {
      const times = listDistinct(await server.readAllRecords('sale'), 'createdAt');

      assert.equal(toIndiaDate(times[0]), firstDate);
      assert.ok(times.at(-1) <= now);
    });

    for (const [entity, field, expectedValues] of [
      ['product', 'taxRateBp', [0, 1800, 4000, 500]],
      ['sale', 'status', ['cancelled', 'confirmed', 'delivered']],
      ['sale', 'placeOfSupply', ['24', '27']],
      ['collection', 'mode', ['bank', 'cash', 'cheque', 'credit', 'upi']],
      ['collection', 'status', ['received', 'reversed']],
      ['stockMove', 'reason', ['adjust', 'cancel', 'receive', 'return', 'sale']],
      ['attendance', 'verified', [false, true]],
      ['incentive', 'status', ['approved', 'calculated', 'paid']],
    ]) {
      test(`has every ${entity} ${field}`, async () => {
        assert.deepEqual(listDistinct(await server.readAllRecords(entity), field), expectedValues);
      });
    }

    test('has a day book for each staff user today', async () => {
      const dayBooks = await readRecordsOn('dayBook', today);

      assert.deepEqual(listDistinct(dayBooks, 'employeeId'), listStaffIds().sort());
    });

    test('has a check-in today for all but the last staff user', async () => {
      const checks = await readRecordsOn('attendance', today);

      assert.deepEqual(listDistinct(checks, 'userId'), listStaffIds().slice(0, -1).sort());
    });

    test("has an order to deliver at the first staff user's next shop", async () => {
      const { changes } = await server.clients[2].pullAll();
      const { routeId } = changes.dayBook.find((dayBook) => dayBook.date === today);
      const { customerOrder } = changes.route.find((route) => route.id === routeId);
      const entries = [...changes.sale, ...changes.collection, ...changes.visit];
      const visitedIds = listDistinct(
        entries.filter((entry) => entry.date === today),
        'customerId',
      );

      const nextShopId = customerOrder.find((id) => !visitedIds.includes(id));

      const orders = changes.sale.filter(
        (sale) => sale.customerId === nextShopId && sale.status === 'confirmed',
      );
      assert.deepEqual(listDistinct(orders, 'customerName'), ['Ganesh Kirana']);
    });

    test('has the stock to deliver every order', async () => {
      const products = await server.readAllRecords('product');

      assert.deepEqual(
        products.filter((product) => product.bookedQty > product.stockQty),
        [],
      );
    });

    test('has two open review items', async () => {
      const reviewItems = await server.readAllRecords('reviewItem');

      const openCodes = reviewItems
        .filter(({ status }) => status === 'open')
        .map(({ code }) => code);
      assert.deepEqual(openCodes.sort(), ['CREDIT_LIMIT_EXCEEDED', 'INSUFFICIENT_STOCK']);
    });

    test('has one past day book whose cash is short', async () => {
      const shortfalls = (await server.readAllRecords('dayBook'))
        .filter((dayBook) => dayBook.date < today)
        .map((dayBook) => dayBook.expectedCashPaise - dayBook.receivedCashPaise);

      assert.deepEqual(shortfalls.filter(Boolean), [10_000]);
    });

    test('gets one day book for each staff user after two starts on the next day', async () => {
      const nextDate = addDays(today, 1);

      await addTodayDayBooks({ ...server, now: toUtcTime(nextDate, '09:00') });
      await addTodayDayBooks({ ...server, now: toUtcTime(nextDate, '10:00') });

      const dayBooks = await readRecordsOn('dayBook', nextDate);
      assert.deepEqual(dayBooks.map(({ employeeId }) => employeeId).sort(), listStaffIds().sort());
    });
  });
}
