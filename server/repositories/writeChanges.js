import { splitIntoChunks } from '@pheri/domain/common/lists.js';
import { PULLED_ENTITIES } from '@pheri/domain/sync/retention.js';
import { queryTable } from './readRecords.js';
import { toRow } from './rowMapping.js';
import { TABLES } from './tables.js';

// Keeps each statement far below max_allowed_packet.
const MAX_STATEMENT_ROW_COUNT = 1000;

export async function insertRows(connection, tableName, rows) {
  for (const chunk of splitIntoChunks(rows, MAX_STATEMENT_ROW_COUNT)) {
    await connection(tableName).insert(chunk);
  }
}

// Only for rows that exist. For a new row, ON DUPLICATE KEY UPDATE could match a second unique key,
// such as the SKU, and overwrite another record.
async function updateRows(connection, tableName, rows) {
  for (const chunk of splitIntoChunks(rows, MAX_STATEMENT_ROW_COUNT)) {
    await connection(tableName).insert(chunk).onConflict().merge();
  }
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
  const rows = changed.flatMap(({ id, record }) =>
    record[listField].map((element, rowIndex) =>
      Object.assign(toRow(child, element), {
        business_id: businessId,
        [parentColumn]: id,
        row_index: rowIndex,
      }),
    ),
  );
  await insertRows(connection, name, rows);
}

async function writeRecords(connection, businessId, table, writes) {
  const buildRow = ({ record, version }) =>
    Object.assign(toRow(table, record), { business_id: businessId, version });
  await updateRows(connection, table.name, writes.filter(({ previous }) => previous).map(buildRow));
  await insertRows(
    connection,
    table.name,
    writes.filter(({ previous }) => !previous).map(buildRow),
  );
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
    if (ids.length > 0)
      await queryTable(connection, businessId, entity).whereIn('id', ids).delete();
  }
  await insertRows(
    connection,
    'removals',
    changes.flatMap((change) => listRemovalRows(businessId, change)),
  );
}
