import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { sortBy } from '@pheri/domain/common/lists.js';
import { QUERIES } from '@pheri/domain/sync/queries.js';
import { buildCreateItem } from '@pheri/domain/testing/items.js';
import { createApiBusiness } from '../testing/createApiBusiness.js';
import { createMirroredBusiness } from '../testing/createMirroredBusiness.js';
import { OPERATION_SAMPLES } from '../testing/operationSamples.js';
import { startTestServer } from '../testing/startTestServer.js';
import { TABLES } from './tables.js';

const NOW = '2027-01-08T06:00:00.123Z';

const server = await startTestServer({ getNow: () => NOW });
after(server.stopTestServer);

const business = await createMirroredBusiness(server, NOW);
const { admin, staff, items, memoryRepository, readSqlRecords, runWithSqlRepository } = business;

/** Adds unallocated credit of both kinds and an open review item, which no sample leaves behind. */
async function addOpenRecords() {
  const priceList = await admin.applyItem(buildCreateItem('priceList', { name: 'Hotels' }));
  const { id: customerId } = await admin.applyItem(
    items.buildCustomer({ priceListId: priceList.id }),
  );
  const excessCollection = items.buildCollection({ customerId, amountPaise: 700 });
  await staff.pushItem(excessCollection);
  await admin.applyItem(items.buildAcceptance(excessCollection, { reason: 'Advance' }));
  await admin.applyItem(items.buildUninvoicedReturn({ customerId }));
  await staff.pushItem(items.buildSale({ qty: 999_999 }));
}

/** Adds credit of both kinds on an opening debt, and a sale paid from an opening advance. */
async function addOpeningBalancePayments() {
  const debtor = await admin.applyItem(items.buildCustomer({ openingBalancePaise: 9000 }));
  await admin.applyItem(items.buildCollection({ customerId: debtor.id, amountPaise: 700 }));
  await admin.applyItem(items.buildUninvoicedReturn({ customerId: debtor.id }));
  const creditor = await admin.applyItem(items.buildCustomer({ openingBalancePaise: -900 }));
  await admin.applyItem(items.buildSale({ customerId: creditor.id }));
}

before(async () => {
  // A second business, whose rows must appear in no result.
  await createApiBusiness(server.url, () => NOW);
  for (const prepareItem of Object.values(OPERATION_SAMPLES)) {
    await admin.applyItem(await prepareItem(business, admin));
  }
  await addOpenRecords();
  await addOpeningBalancePayments();
  // JavaScript and MySQL convert these letters to lower case differently.
  await admin.applyItem(items.buildProduct({ sku: 'İ-ΟΔΟΣ' }));
});

/** Sorts `records` and omits the fields that only storage sets. */
function normalizeRecords(records) {
  const comparableRecords = records.map(({ version, businessId, ...record }) => record);
  return sortBy(comparableRecords, (record) => record.id);
}

function listQueryKeys(queryName) {
  const { entity, getKeys } = QUERIES[queryName];
  const keys = memoryRepository.listAllRecords(entity).flatMap(getKeys).filter(Boolean);
  assert.notEqual(keys.length, 0, `No record has a key for ${queryName}`);
  return new Set(keys);
}

async function runQueryOnBoth(queryName, key) {
  const sqlRecords = await runWithSqlRepository((repository) =>
    repository.listRecords(queryName, key),
  );
  return [sqlRecords, memoryRepository.listRecords(queryName, key)].map(normalizeRecords);
}

for (const entity of Object.keys(TABLES)) {
  test(`${entity} records come back from MySQL as the handlers built them`, async () => {
    const expectedRecords = normalizeRecords(memoryRepository.listAllRecords(entity));

    assert.notEqual(expectedRecords.length, 0);
    assert.deepEqual(normalizeRecords(await readSqlRecords(entity)), expectedRecords);
  });
}

const isExistenceQuery = (queryName) => queryName.startsWith('any');

for (const queryName of Object.keys(QUERIES).filter((name) => !isExistenceQuery(name))) {
  test(`${queryName} returns the same records from MySQL and memory`, async () => {
    for (const key of listQueryKeys(queryName)) {
      const [sqlRecords, memoryRecords] = await runQueryOnBoth(queryName, key);

      assert.deepEqual(sqlRecords, memoryRecords);
    }
  });
}

for (const queryName of Object.keys(QUERIES).filter(isExistenceQuery)) {
  test(`${queryName} returns from MySQL one of the records that memory finds`, async () => {
    for (const key of listQueryKeys(queryName)) {
      const [[sqlRecord], memoryRecords] = await runQueryOnBoth(queryName, key);

      assert.ok(memoryRecords.some((record) => record.id === sqlRecord.id));
    }
  });
}

test('listMonthTotals returns the same totals from MySQL and memory', async () => {
  const normalizeTotals = (rows) =>
    sortBy(
      rows.filter((row) => row.salesPaise || row.creditNotePaise || row.receivedPaise),
      (row) => row.employeeId,
    );

  const sqlTotals = await runWithSqlRepository((repository) =>
    repository.listMonthTotals('2027-01'),
  );

  assert.equal(sqlTotals.length, 2);
  assert.deepEqual(
    normalizeTotals(sqlTotals),
    normalizeTotals(memoryRepository.listMonthTotals('2027-01')),
  );
});
