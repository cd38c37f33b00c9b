import { sumMonthTotals } from '../incentives/incentiveAmounts.js';
import { ALL_KEY, QUERIES } from './queries.js';

/** Returns the Map stored in `parent` under `key`, adding an empty one if there is none. */
export function getNestedMap(parent, key) {
  if (!parent.has(key)) parent.set(key, new Map());
  return parent.get(key);
}

function addToIndex(index, queryName, record) {
  for (const key of QUERIES[queryName].getKeys(record)) {
    getNestedMap(index, key).set(record.id, record);
  }
}

/**
 * Returns an empty repository held in memory. Every repository has these methods, whose results
 * callers await:
 *
 * - `getRecord(entity, id)`: the record, or undefined
 * - `listRecords(queryName, key)`: the records that a query in `QUERIES` finds
 * - `listMonthTotals(month)`: `sumMonthTotals` for each employee
 * - `putRecord(entity, record)` and `removeRecord(entity, id)`, which are synchronous
 *
 * Records are never mutated: a change is a `putRecord` of a new object.
 */
export function createMemoryRepository() {
  const tables = new Map();
  // entity → query name → key → id → record. An index is built at the first use of its query.
  const indexes = new Map();

  const getRecord = (entity, id) => tables.get(entity)?.get(id);
  const listAllRecords = (entity) => Array.from(getNestedMap(tables, entity).values());

  function removeFromIndexes(entity, id) {
    const record = getRecord(entity, id);
    if (!record) return;
    for (const [queryName, index] of indexes.get(entity)) {
      for (const key of QUERIES[queryName].getKeys(record)) index.get(key).delete(id);
    }
  }

  function putRecord(entity, record) {
    if (indexes.has(entity)) {
      removeFromIndexes(entity, record.id);
      for (const [queryName, index] of indexes.get(entity)) addToIndex(index, queryName, record);
    }
    getNestedMap(tables, entity).set(record.id, record);
  }

  function removeRecord(entity, id) {
    if (indexes.has(entity)) removeFromIndexes(entity, id);
    tables.get(entity)?.delete(id);
  }

  function listRecords(queryName, key = ALL_KEY) {
    const { entity } = QUERIES[queryName];
    const entityIndexes = getNestedMap(indexes, entity);
    if (!entityIndexes.has(queryName)) {
      const index = getNestedMap(entityIndexes, queryName);
      for (const record of listAllRecords(entity)) addToIndex(index, queryName, record);
    }
    return Array.from(entityIndexes.get(queryName).get(key)?.values() ?? []);
  }

  function listMonthTotals(month) {
    const entries = {
      sales: listAllRecords('sale'),
      collections: listAllRecords('collection'),
      creditNotes: listAllRecords('creditNote'),
    };
    return listAllRecords('user').map((user) => sumMonthTotals(entries, user.id, month));
  }

  return { getRecord, listRecords, listAllRecords, listMonthTotals, putRecord, removeRecord };
}
