import { readRecords } from '../../../server/repositories/readRecords.js';
import { TABLES } from '../../../server/repositories/tables.js';

/** Returns every record of a business by entity, and its push outcomes by clientId. */
export async function readBooks(database, businessId) {
  const books = {};
  for (const entity of Object.keys(TABLES)) {
    books[entity] = await readRecords(database, businessId, entity);
  }
  const rows = await database('push_outcomes').where('business_id', businessId);
  const outcomes = new Map(rows.map((row) => [row.client_id, JSON.parse(row.outcome)]));
  return { ...books, outcomes };
}
