import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { sumBy } from '@pheri/domain/common/lists.js';
import { summarizeDayBook, summarizePeriod } from '@pheri/domain/dayBooks/summarizeEntries.js';
import { sumMonthTotals } from '@pheri/domain/incentives/incentiveAmounts.js';
import { summarizeDues } from '@pheri/domain/overview/overviewFigures.js';
import { startDemoServer } from '../../dev/demo/testing/startDemoServer.js';
import { fetchReport, syncPhone } from './testing/reportReaders.js';

// 13:00 in India, and still 7 January in Los Angeles.
const NOW = '2027-01-08T07:30:00.000Z';
const TODAY = { from: '2027-01-08', to: '2027-01-08' };
const LAST_MONTH = { from: '2026-12-01', to: '2026-12-31' };
const VAN_DRIVER_EMAIL = 'santosh@example.com';
const RANGE_TYPES = [
  'daily-sales',
  'collections',
  'employee-performance',
  'route-performance',
  'product-sales',
];

for (const timeZone of ['UTC', 'America/Los_Angeles']) {
  describe(`the demo data, with the server in ${timeZone}`, () => {
    let server;
    let admin;
    let staffMembers;
    let salespeople;

    before(async () => {
      process.env.TZ = timeZone;
      server = await startDemoServer(NOW);
      const clients = await Promise.all(
        server.clients.map(async (client) => ({
          ...client,
          phone: await syncPhone({ apiUrl: server.url, credentials: client.credentials, now: NOW }),
        })),
      );
      admin = clients.find(({ user }) => user.role === 'admin');
      staffMembers = clients.filter(({ user }) => user.role === 'staff');
      salespeople = staffMembers.filter(({ user }) => user.email !== VAN_DRIVER_EMAIL);
    });
    after(() => server.stopTestServer());

    const fetchTotals = async (type, filter) => (await fetchReport(admin, type, filter)).totals;
    const getCachedRange = ({ phone }) => ({ from: phone.historyStartDate, to: TODAY.to });

    async function assertSameReport(client, type, filter) {
      const expected = await fetchReport(client, type, filter);
      assert.deepEqual(client.phone.buildReport(type, filter), expected);
    }

    for (const type of RANGE_TYPES) {
      test(`${type} is the same offline and online, for each user`, async () => {
        // The van driver's phone lacks the names of earlier delivery routes, so it asks the server.
        const clients = type === 'route-performance' ? salespeople : staffMembers;
        for (const client of [admin, ...clients]) {
          await assertSameReport(client, type, getCachedRange(client));
        }
        assert.notEqual(admin.phone.buildReport(type, getCachedRange(admin)).rows.length, 0);
      });

      test(`${type} is the same offline and online, with each filter`, async () => {
        const { routeId, employeeId } = admin.phone.records.sales[0];

        for (const filter of [{ routeId }, { employeeId }, { routeId, employeeId }]) {
          await assertSameReport(admin, type, { ...getCachedRange(admin), ...filter });
        }
      });
    }

    test('outstanding is the same offline and online, for each staff member', async () => {
      for (const client of staffMembers) await assertSameReport(client, 'outstanding', {});
    });

    test('the payments of each day add up to its collections row', async () => {
      const { rows } = await fetchReport(admin, 'collections', LAST_MONTH);

      for (const { date, ...expected } of rows) {
        assert.deepEqual(await fetchTotals('payments', { from: date, to: date }), expected);
      }
    });

    for (const type of ['employee-performance', 'route-performance']) {
      test(`${type} adds up to daily sales and collections`, async () => {
        const { netPaise, receivedPaise } = await fetchTotals(type, LAST_MONTH);

        assert.equal(netPaise, (await fetchTotals('daily-sales', LAST_MONTH)).netPaise);
        assert.equal(receivedPaise, (await fetchTotals('collections', LAST_MONTH)).receivedPaise);
      });
    }

    test('product sales differ from daily sales by cash discounts and round-off', async () => {
      const sales = (await server.readAllRecords('sale')).filter(
        (sale) => sale.date.startsWith('2026-12') && sale.status !== 'cancelled',
      );
      const differencePaise = sumBy(sales, (sale) => sale.discountPaise - sale.roundOffPaise);

      assert.equal(
        (await fetchTotals('product-sales', LAST_MONTH)).totalPaise - differencePaise,
        (await fetchTotals('daily-sales', LAST_MONTH)).totalPaise,
      );
    });

    test("Home's sales and collections are today's report totals", async () => {
      for (const client of [admin, ...staffMembers]) {
        const filter = { ...TODAY, employeeId: client === admin ? undefined : client.user.id };
        const home = summarizePeriod(client.phone.records, filter);

        assert.equal(home.salesPaise, (await fetchTotals('daily-sales', filter)).totalPaise);
        assert.equal(home.receivedPaise, (await fetchTotals('collections', filter)).receivedPaise);
      }
    });

    test("Home's outstanding is the report's total", async () => {
      const { balancePaise, customerCount } = await fetchTotals('outstanding', {});

      assert.deepEqual(summarizeDues(admin.phone.records.customers), {
        duePaise: balancePaise,
        debtorCount: customerCount,
      });
    });

    test("each day book's figures are those of its employee and date", async () => {
      const { records } = admin.phone;
      const dayBooks = records.dayBooks.filter(({ date }) => date >= admin.phone.historyStartDate);
      assert.notEqual(dayBooks.length, 0);

      for (const { id, date, employeeId } of dayBooks) {
        const filter = { from: date, to: date, employeeId };
        const isInDayBook = (entry) => entry.dayBookId === id;
        const summary = summarizeDayBook(id, {
          sales: records.sales.filter(isInDayBook),
          collections: records.collections.filter(isInDayBook),
          visits: records.visits.filter(isInDayBook),
        });
        const totals = await fetchTotals('employee-performance', filter);
        // Reversing a collection of a closed day book changes the date's total, and no day book.
        const { rows: payments } = await fetchReport(admin, 'payments', filter);
        const outsidePaise = sumBy(payments, (row) => (row.dayBookId ? 0 : row.amountPaise));

        assert.deepEqual(
          [summary.salesPaise, summary.receivedPaise + outsidePaise, summary.visitCount],
          [totals.totalPaise, totals.receivedPaise, totals.visitCount],
        );
      }
    });

    test("each incentive's basis is its employee's total for the month", async () => {
      const incentives = await server.readAllRecords('incentive');
      assert.ok(incentives.some((incentive) => incentive.basisPaise > 0));

      for (const { userId: employeeId, basis, basisPaise } of incentives) {
        const totals = await fetchTotals('employee-performance', { ...LAST_MONTH, employeeId });

        assert.equal(basisPaise, basis === 'sales' ? totals.netPaise : totals.receivedPaise);
      }
    });

    test("the incentive progress on a staff member's phone is their month's total", async () => {
      for (const { phone, user } of staffMembers) {
        const progress = sumMonthTotals(phone.records, user.id, '2026-12');
        const filter = { ...LAST_MONTH, employeeId: user.id };
        const totals = await fetchTotals('employee-performance', filter);

        assert.deepEqual(
          [progress.salesPaise, progress.creditNotePaise, progress.receivedPaise],
          [totals.totalPaise, totals.returnPaise, totals.receivedPaise],
        );
      }
    });
  });
}
