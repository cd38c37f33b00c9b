import assert from 'node:assert/strict';
import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { sortBy } from '@pheri/domain/common/lists.js';
import { createMemoryRepository } from '@pheri/domain/sync/createMemoryRepository.js';
import { buildServerContext, processPushedItem } from '@pheri/domain/sync/processPushedItem.js';
import { readRecords } from '../repositories/readRecords.js';
import { runBusinessTransaction } from '../repositories/runBusinessTransaction.js';
import { TABLES } from '../repositories/tables.js';
import { createApiBusiness } from './createApiBusiness.js';

function createIdSequence() {
  let idCount = 0;
  return () => `00000000-0000-4000-8000-${String(idCount++).padStart(12, '0')}`;
}

// Queries have no defined order, and the order decides which record gets which generated id.
function sortQueryResults(repository) {
  const listRecords = async (queryName, key) =>
    sortBy(await repository.listRecords(queryName, key), (record) => record.id);
  return { ...repository, listRecords };
}

/**
 * Returns a business like `createApiBusiness`, whose clients process each item twice with the same
 * time and generated ids: on MySQL, and on `memoryRepository`.
 */
export async function createMirroredBusiness({ url, database }, now) {
  const business = await createApiBusiness(url, () => now);
  const scope = { businessId: business.ids.business, today: toIndiaDate(now) };
  const readSqlRecords = (entity) => readRecords(database, scope.businessId, entity);
  const runWithSqlRepository = (callback) => runBusinessTransaction(database, scope, callback);

  const memoryRepository = createMemoryRepository();
  for (const entity of Object.keys(TABLES)) {
    for (const record of await readSqlRecords(entity)) memoryRepository.putRecord(entity, record);
  }
  const createMemoryId = createIdSequence();
  const createSqlId = createIdSequence();

  function createMirroredClient({ user }) {
    const processItem = (repository, item, createId) =>
      processPushedItem(
        sortQueryResults(repository),
        item,
        buildServerContext({ user, now, createId }),
      );

    async function pushItem(item) {
      const outcome = await processItem(memoryRepository, item, createMemoryId);
      await runWithSqlRepository(async (repository) => {
        assert.deepEqual(await processItem(repository, item, createSqlId), outcome);
        await repository.saveChanges();
      });
      return outcome;
    }

    async function applyItem(item) {
      const outcome = await pushItem(item);
      assert.equal(outcome.status, 'ok', outcome.reason);
      return item.payload;
    }

    return { user, pushItem, applyItem, listRecords: memoryRepository.listAllRecords };
  }

  return {
    ...business,
    admin: createMirroredClient(business.admin),
    manager: createMirroredClient(business.manager),
    staff: createMirroredClient(business.staff),
    otherStaff: createMirroredClient(business.otherStaff),
    memoryRepository,
    readSqlRecords,
    runWithSqlRepository,
  };
}
