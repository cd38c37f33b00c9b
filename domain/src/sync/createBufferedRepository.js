import { createMemoryRepository, getNestedMap } from './createMemoryRepository.js';
import { QUERIES } from './queries.js';

/** Writes `changes` (entity → id → record, or undefined for a removal) to `repository`. */
export function applyChanges(repository, changes) {
  for (const [entity, recordsById] of changes) {
    for (const [id, record] of recordsById) {
      if (record) repository.putRecord(entity, record);
      else repository.removeRecord(entity, id);
    }
  }
}

/** Returns a repository that reads through to `source` and holds its writes until `commitChanges`. */
export function createBufferedRepository(source) {
  // entity → id → the new record, or undefined for a removal.
  let changes = new Map();
  // The new records again, indexed for `listRecords`.
  let written = createMemoryRepository();

  const isChanged = (entity, id) => changes.get(entity)?.has(id) ?? false;

  return {
    getRecord(entity, id) {
      return isChanged(entity, id) ? written.getRecord(entity, id) : source.getRecord(entity, id);
    },

    async listRecords(queryName, key) {
      const { entity } = QUERIES[queryName];
      const sourceRecords = await source.listRecords(queryName, key);
      const unchangedRecords = sourceRecords.filter((record) => !isChanged(entity, record.id));
      return [...unchangedRecords, ...written.listRecords(queryName, key)];
    },

    listMonthTotals: (month) => source.listMonthTotals(month),

    putRecord(entity, record) {
      getNestedMap(changes, entity).set(record.id, record);
      written.putRecord(entity, record);
    },

    removeRecord(entity, id) {
      getNestedMap(changes, entity).set(id, undefined);
      written.removeRecord(entity, id);
    },

    getChanges: () => changes,

    /** Applies the buffered writes to `source` and empties the buffer. */
    commitChanges() {
      applyChanges(source, changes);
      changes = new Map();
      written = createMemoryRepository();
    },
  };
}
