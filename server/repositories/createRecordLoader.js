import { createMemoryRepository } from '@pheri/domain/sync/createMemoryRepository.js';
import { ALL_KEY, joinKey, QUERIES } from '@pheri/domain/sync/queries.js';
import { QUERY_CONDITIONS } from './queryConditions.js';
import { readRecords } from './readRecords.js';

/**
 * Returns a repository that mirrors a business's rows as one transaction sees them, and reads each
 * record or query from the database once. `scope` is `{ connection, businessId, today }`.
 */
export function createRecordLoader(scope) {
  const loaded = createMemoryRepository();
  const requestedKeys = new Set();
  const completeEntities = new Set();

  async function loadRows(entity, refineQuery) {
    const records = await readRecords(scope.connection, scope.businessId, entity, refineQuery);
    for (const record of records) {
      if (!loaded.getRecord(entity, record.id)) loaded.putRecord(entity, record);
    }
  }

  /** Returns the `keys` that were not yet requested from `source`, and marks them as requested. */
  function takeNewKeys(entity, source, keys) {
    if (completeEntities.has(entity)) return [];
    const newKeys = [...new Set(keys)].filter((key) => !requestedKeys.has(joinKey(source, key)));
    for (const key of newKeys) requestedKeys.add(joinKey(source, key));
    return newKeys;
  }

  /** Reads the records with these `ids` in one query. */
  async function preloadRecords(entity, ids) {
    const newIds = takeNewKeys(entity, entity, ids);
    if (newIds.length > 0) await loadRows(entity, (query) => query.whereIn('id', newIds));
  }

  /** Runs a query for all of `keys` at once. Not for the `any…` queries, which take one key. */
  async function preloadQuery(queryName, keys) {
    const { entity } = QUERIES[queryName];
    const newKeys = takeNewKeys(entity, queryName, keys);
    if (newKeys.length === 0) return;
    await loadRows(entity, (query) => QUERY_CONDITIONS[queryName](query, newKeys, scope));
  }

  /** Reads and returns every record of `entity`; later reads of it need no query. */
  async function preloadEntity(entity) {
    if (!completeEntities.has(entity)) await loadRows(entity);
    completeEntities.add(entity);
    return loaded.listAllRecords(entity);
  }

  async function getRecord(entity, id) {
    if (!loaded.getRecord(entity, id)) await preloadRecords(entity, [id]);
    return loaded.getRecord(entity, id);
  }

  async function listRecords(queryName, key = ALL_KEY) {
    await preloadQuery(queryName, [key]);
    return loaded.listRecords(queryName, key);
  }

  const { getRecord: getLoadedRecord, putRecord, removeRecord } = loaded;
  return {
    getRecord,
    getLoadedRecord,
    listRecords,
    putRecord,
    removeRecord,
    preloadRecords,
    preloadQuery,
    preloadEntity,
  };
}
