import { splitIntoChunks } from '@pheri/domain/common/lists.js';
import { PULLED_ENTITIES } from '@pheri/domain/sync/retention.js';
import { queryTable } from './readRecords.js';
import { toChildRowSet, toRowSet } from './rowMapping.js';
import { TABLES } from './tables.js';

// Keeps each statement far below max_allowed_packet.
const MAX_STATEMENT_ROW_COUNT = 1000;

// The driver expands the nested arrays several times faster than knex builds an insert.
async function insertRowSet(connection, { tableName, columnNames, valueLists }, suffixSql = '') {
  for (const chunk of splitIntoChunks(valueLists, MAX_STATEMENT_ROW_COUNT)) {
    await connection.raw(`INSERT INTO ?? (??) VALUES ? ${suffixSql}`, [
      tableName,
      columnNames,
      chunk,
    ]);
  }
}

// Only for rows that exist. For a new row, ON DUPLICATE KEY UPDATE could match a second unique key,
// such as the SKU, and overwrite another record.
function updateRowSet(connection, rowSet) {
  const assignments = rowSet.columnNames.map((name) => `\`${name}\` = VALUES(\`${name}\`)`);
  return insertRowSet(connection, rowSet, `ON DUPLICATE KEY UPDATE ${assignments.join(', ')}`);
}

/** Inserts `rows`, which are objects with the same column names. */
export function insertRows(connection, tableName, rows) {
  const columnNames = Object.keys(rows[0] ?? {});
  const valueLists = rows.map((row) => columnNames.map((name) => row[name]));
  return insertRowSet(connection, { tableName, columnNames, valueLists });
}

async function writeChildren(connection, businessId, child, writes) {
  const { name, listField, parentColumn } = child;
  const changed = writes.filter(
    ({ record, previous }) => record[listField] !== previous?.[listField],
  );

  const staleIds = changed.filter(({ previous }) => previous).map(({ id }) => id);
  if (staleIds.length > 0) {
    await connection(name)
      .where('business_id', businessId)
      .whereIn(parentColumn, staleIds)
      .delete();
  }
  await insertRowSet(connection, toChildRowSet(businessId, child, changed));
}

async function writeRecords(connection, businessId, table, writes) {
  const updates = writes.filter(({ previous }) => previous);
  const creations = writes.filter(({ previous }) => !previous);
  await updateRowSet(connection, toRowSet(businessId, table, updates));
  await insertRowSet(connection, toRowSet(businessId, table, creations));
  for (const child of table.children) await writeChildren(connection, businessId, child, writes);
}

/** Returns the rows that tell phones of a deleted record or a reassigned day book. */
function listRemovalRows(businessId, { entity, id, record, previous, version }) {
  const row = { business_id: businessId, version, entity, record_id: id, user_id: null };
  if (!record) return PULLED_ENTITIES.includes(entity) ? [row] : [];
  const isReassigned =
    entity === 'dayBook' && previous && previous.employeeId !== record.employeeId;
  return isReassigned ? [{ ...row, user_id: previous.employeeId }] : [];
}

/**
 * Writes `changes` in bulk, table by table. A change is `{ entity, id, record, previous, version }`,
 * without `previous` for a new record and without `record` for a deleted one. The business's own
 * row is the caller's to write.
 */
export async function writeChanges(connection, businessId, changes) {
  const entities = Object.keys(TABLES).filter((entity) => entity !== 'business');

  for (const entity of entities) {
    const writes = changes.filter((change) => change.entity === entity && change.record);
    if (writes.length > 0) await writeRecords(connection, businessId, TABLES[entity], writes);
  }
  const deletions = changes.filter((change) => !change.record);
  for (const entity of entities.reverse()) {
    const ids = deletions.filter((change) => change.entity === entity).map(({ id }) => id);
    if (ids.length > 0) {
      await queryTable(connection, businessId, entity).whereIn('id', ids).delete();
    }
  }
  await insertRows(
    connection,
    'removals',
    changes.flatMap((change) => listRemovalRows(businessId, change)),
  );
}
