import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../common/indiaDate.js';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildCachedReport, collectReportRecords } from './buildCachedReport.js';

/** Returns a business with one sale of ₹50 on credit, and a cache that starts on its date. */
async function createCachedBusiness() {
  const business = await createTestBusiness();
  const { repository, users, items, today } = business;
  await business.applyItem(users.staff, items.buildSale());

  function buildReport(user, type, { from = today, historyStartDate = today } = {}) {
    const records = collectReportRecords(repository.listAllRecords);
    return buildCachedReport(type, { from, to: today }, { records, user, today, historyStartDate });
  }
  return { ...business, buildReport };
}

test('builds a range that starts on historyStartDate', async () => {
  const { users, buildReport } = await createCachedBusiness();

  assert.equal(buildReport(users.manager, 'daily-sales').totals.totalPaise, 5000);
});

test('returns null for a range that starts before historyStartDate', async () => {
  const { users, today, buildReport } = await createCachedBusiness();

  assert.equal(buildReport(users.manager, 'daily-sales', { from: addDays(today, -1) }), null);
});

test('returns null before the first pull', async () => {
  const { users, buildReport } = await createCachedBusiness();

  assert.equal(buildReport(users.staff, 'outstanding', { historyStartDate: null }), null);
});

test("builds a manager's outstanding if the cached invoices explain every balance", async () => {
  const { users, buildReport } = await createCachedBusiness();

  assert.equal(buildReport(users.manager, 'outstanding').totals.days0To7Paise, 5000);
});

test("returns null for a manager's outstanding if an open invoice is not cached", async () => {
  const { users, items, repository, applyItem, buildReport } = await createCachedBusiness();
  const sale = await applyItem(users.staff, items.buildSale());
  repository.removeRecord('sale', sale.id);

  assert.equal(buildReport(users.manager, 'outstanding'), null);
});

test('takes the name of an uncached route from a day book', async () => {
  const { users, ids, repository, buildReport } = await createCachedBusiness();
  repository.removeRecord('route', ids.route);

  assert.equal(buildReport(users.staff, 'route-performance').rows[0].name, 'Station Road');
});

test('returns null if no cached record names a route', async () => {
  const { users, ids, repository, buildReport } = await createCachedBusiness();
  repository.removeRecord('route', ids.route);
  repository.removeRecord('dayBook', ids.dayBook);

  assert.equal(buildReport(users.staff, 'route-performance'), null);
});
