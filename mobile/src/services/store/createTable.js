import { groupBy } from '@pheri/domain/common/lists.js';

const NO_RECORDS = Object.freeze([]);

/**
 * Returns a read-only view of one entity: the records in `cache` with the changes in `pending` on
 * top. The store replaces the view whenever the entity changes, so its lists keep their identity
 * until then.
 */
export function createTable(entity, getRepositories) {
  const groupsByField = new Map();
  let records = null;

  function mergeRecords() {
    const { cache, pending } = getRepositories();
    const changes = pending.getChanges().get(entity);
    if (!changes) return cache.listAllRecords(entity);
    const unchangedRecords = cache
      .listAllRecords(entity)
      .filter((record) => !changes.has(record.id));
    return unchangedRecords.concat(Array.from(changes.values()).filter(Boolean));
  }

  function listRecords() {
    records ??= mergeRecords();
    return records;
  }

  function listRecordsBy(field, value) {
    if (!groupsByField.has(field)) {
      groupsByField.set(
        field,
        groupBy(listRecords(), (record) => record[field]),
      );
    }
    return groupsByField.get(field).get(value) ?? NO_RECORDS;
  }

  const getRecord = (id) => getRepositories().pending.getRecord(entity, id);

  return { getRecord, listRecords, listRecordsBy };
}
