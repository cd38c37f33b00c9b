import { queryTable, readBusinessState, readRecords } from '../../repositories/readRecords.js';
import { TABLES, toColumnName } from '../../repositories/tables.js';

// Other requests wait while one batch is formatted.
const BATCH_RECORD_COUNT = 200;

/**
 * Runs `callback(snapshot)`. Every read through `snapshot.connection` sees the same state of the
 * database, and takes no lock. `range` is `{ from, to }`.
 */
export function runWithSnapshot({ database, businessId, range }, callback) {
  return database.transaction(async (connection) => {
    const { business } = await readBusinessState(connection, businessId);
    return callback({ database, connection, businessId, business, range });
  });
}

/** Starts a query on the records of `entity` whose `dateField` is in the snapshot's range. */
export function queryRange({ connection, businessId, range }, entity, dateField = 'date') {
  const dateColumn = `${TABLES[entity].name}.${toColumnName(dateField)}`;
  return queryTable(connection, businessId, entity).whereBetween(dateColumn, [
    range.from,
    range.to,
  ]);
}

/** Returns the products on the range's credit notes and uncancelled sales that match `lineFilter`. */
export async function listDocumentProductIds(snapshot, lineFilter = {}) {
  const joinLines = (entity, lineTable, parentColumn) =>
    queryRange(snapshot, entity)
      .join(lineTable, parentColumn, `${TABLES[entity].name}.id`)
      .where({ [`${lineTable}.business_id`]: snapshot.businessId, ...lineFilter })
      .distinct('product_id');

  const rows = await joinLines('sale', 'sale_lines', 'sale_id')
    .whereNot('status', 'cancelled')
    .union(joinLines('creditNote', 'credit_note_lines', 'credit_note_id'));
  return rows.map((row) => row.product_id);
}

/** Yields arrays of the whole records of `entity` whose `dateField` is in the range, by date. */
export async function* readBatches(snapshot, entity, { dateField = 'date', filter = {} } = {}) {
  const { connection, businessId, range } = snapshot;
  const column = toColumnName(dateField);
  let cursor = { date: range.from, version: 0 };

  while (true) {
    const records = await readRecords(connection, businessId, entity, (query) =>
      query
        .where(filter)
        .whereRaw('(:column: > :date OR (:column: = :date AND version > :version))', {
          column,
          ...cursor,
        })
        .where(column, '<=', range.to)
        .orderBy([column, 'version'])
        .limit(BATCH_RECORD_COUNT),
    );
    if (records.length === 0) return;
    yield records;
    cursor = { date: records.at(-1)[dateField], version: records.at(-1).version };
  }
}

/** Returns a Map from each of `saleIds` to its `{ invoiceNo, date, totalPaise }`. Skips nulls. */
export async function readInvoiceSummaries({ connection, businessId }, saleIds) {
  const rows = await queryTable(connection, businessId, 'sale')
    .select('id', 'date', { invoiceNo: 'invoice_no', totalPaise: 'total_paise' })
    .whereIn('id', saleIds.filter(Boolean));
  return new Map(rows.map((row) => [row.id, row]));
}
