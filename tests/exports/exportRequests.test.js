import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createLogger } from '../../server/config/createLogger.js';
import { readBatches, runWithSnapshot } from '../../server/services/exports/snapshots.js';
import { fetchGstr1Export } from './testing/fetchGstr1Export.js';
import { fetchTallyExport } from './testing/fetchTallyExport.js';
import { JANUARY, startExportServer } from './testing/startExportServer.js';

const TALLY_PATH = '/exports/tally?from=2027-01-01&to=2027-01-31';
const GSTR1_PATH = '/exports/gstr1?month=2027-01';
// More than one batch.
const SALE_COUNT = 300;
// More than the pool has connections.
const ABORTED_REQUEST_COUNT = 12;

const server = await startExportServer({ logger: createLogger({ level: 'silent' }) });
after(server.stopTestServer);

async function createBusinessWithSales() {
  const business = await server.createBusiness();
  const saleItems = Array.from({ length: SALE_COUNT }, () => business.items.buildSale());
  for (let index = 0; index < SALE_COUNT; index += 100) {
    await business.admin.pushItems(saleItems.slice(index, index + 100));
  }
  return { ...business, lastSale: saleItems.at(-1).payload };
}

function startDownload({ accessToken }, path) {
  return fetch(server.url + path, { headers: { Authorization: `Bearer ${accessToken}` } });
}

for (const path of [TALLY_PATH, GSTR1_PATH, '/exports/gstr1/issues?month=2027-01']) {
  test(`staff may not get ${path}`, async () => {
    const { staff } = await server.createBusiness();

    assert.equal((await staff.agent.get(path)).status, 403);
  });
}

for (const path of [
  '/exports/tally?from=2027-01-01',
  '/exports/tally?from=2027-02-30&to=2027-03-01',
  '/exports/tally?from=2027-01-02&to=2027-01-01',
  '/exports/tally?from=2026-01-01&to=2027-01-02',
  '/exports/gstr1?month=2027-13',
  '/exports/gstr1/issues',
]) {
  test(`${path} is an invalid request`, async () => {
    const { manager } = await server.createBusiness();

    const { body } = await manager.agent.get(path).expect(400);

    assert.equal(body.error.code, 'INVALID_PAYLOAD');
  });
}

test("an export holds nothing of another business's sales", async () => {
  await createBusinessWithSales();
  const { admin } = await server.createBusiness();

  assert.deepEqual((await fetchTallyExport(admin, JANUARY)).vouchers, []);
  assert.deepEqual(Object.values(await fetchGstr1Export(admin, '2027-01')).flat(), []);
});

test('writes between two batches do not change what a snapshot reads', async () => {
  const { admin, items, ids, lastSale } = await createBusinessWithSales();
  const scope = { database: server.database, businessId: ids.business, range: JANUARY };
  const laterItems = [items.buildSale(), items.buildCancellation(lastSale)];
  const statuses = [];

  await runWithSnapshot(scope, async (snapshot) => {
    for await (const sales of readBatches(snapshot, 'sale')) {
      statuses.push(...sales.map((sale) => sale.status));
      for (const item of laterItems.splice(0)) await admin.applyItem(item);
    }
  });

  assert.deepEqual(statuses, Array(SALE_COUNT).fill('delivered'));
});

for (const path of [TALLY_PATH, GSTR1_PATH]) {
  test(`a database error after the first sales fails the download of ${path}`, async (context) => {
    const { admin } = await createBusinessWithSales();
    const renameColumn = (...names) =>
      server.database.raw('ALTER TABLE credit_notes RENAME COLUMN ?? TO ??', names);
    await renameColumn('reason', 'renamed_reason');
    context.after(() => renameColumn('renamed_reason', 'reason'));

    const response = await startDownload(admin, path);

    await assert.rejects(response.arrayBuffer(), { message: 'terminated' });
  });

  test(`aborted downloads of ${path} release their connections`, async () => {
    const { admin } = await createBusinessWithSales();
    for (let index = 0; index < ABORTED_REQUEST_COUNT; index += 1) {
      await (await startDownload(admin, path)).body.cancel();
    }

    assert.equal((await fetchTallyExport(admin, JANUARY)).vouchers.length, SALE_COUNT);
  });
}
