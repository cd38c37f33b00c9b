import { decodeRows, getSelectList } from './rowMapping.js';
import { TABLES } from './tables.js';

/** Starts a query on the records of `entity` that belong to one business. */
export function queryTable(connection, businessId, entity) {
  const { name, businessColumn } = TABLES[entity];
  return connection(name).where(`${name}.${businessColumn}`, businessId);
}

async function attachChildren(connection, businessId, child, records) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const rows = await connection(child.name)
    .select(connection.raw(getSelectList(child)), { parentId: child.parentColumn })
    .where('business_id', businessId)
    .whereIn(child.parentColumn, [...recordsById.keys()])
    .orderBy([child.parentColumn, 'row_index']);

  for (const record of records) record[child.listField] = [];
  for (const element of decodeRows(child, rows)) {
    recordsById.get(element.parentId)[child.listField].push(element);
    delete element.parentId;
  }
}

/** Returns whole records of `entity`. `refineQuery(query)` adds conditions, an order or a limit. */
export async function readRecords(connection, businessId, entity, refineQuery = () => {}) {
  const table = TABLES[entity];
  const rows = await queryTable(connection, businessId, entity)
    .select(connection.raw(getSelectList(table)))
    .modify(refineQuery);
  if (rows.length === 0) return [];

  for (const child of table.children) await attachChildren(connection, businessId, child, rows);
  return decodeRows(table, rows);
}

/**
 * Returns `{ business, latestVersion, syncEpoch }`. With `lock`, holds the business row's lock until
 * the end of the transaction.
 */
export async function readBusinessState(connection, businessId, { lock = false } = {}) {
  const [row] = await readRecords(connection, businessId, 'business', (query) => {
    query.select({ latestVersion: 'latest_version', syncEpoch: 'sync_epoch' });
    if (lock) query.forUpdate();
  });
  const { latestVersion, syncEpoch, ...business } = row;
  return { business, latestVersion, syncEpoch };
}
