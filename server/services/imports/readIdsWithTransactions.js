import { queryTable } from '../../repositories/readRecords.js';
import { TABLES } from '../../repositories/tables.js';

// The rows that the domain's PRODUCT_ and CUSTOMER_TRANSACTION_QUERIES find for one record.
const TRANSACTION_TABLES = {
  product: [
    { tableName: 'sale_lines' },
    { tableName: 'credit_note_lines' },
    { tableName: 'stock_moves', conditions: { is_opening: false } },
  ],
  customer: [
    { tableName: 'sales' },
    { tableName: 'collections' },
    { tableName: 'credit_notes' },
    { tableName: 'visits' },
  ],
};

/** Returns the Set of ids of a business's products or customers that have transactions. */
export async function readIdsWithTransactions(connection, businessId, entity) {
  const recordId = connection.ref(`${TABLES[entity].name}.id`);
  const ids = await queryTable(connection, businessId, entity)
    .where((query) => {
      for (const { tableName, conditions } of TRANSACTION_TABLES[entity]) {
        query.orWhereExists(
          connection(tableName)
            .where({ business_id: businessId, ...conditions })
            .where(`${entity}_id`, recordId),
        );
      }
    })
    .pluck('id');
  return new Set(ids);
}
