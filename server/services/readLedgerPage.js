import { readRecords, queryTable } from '../repositories/readRecords.js';
import { getVisibleRecord } from './recordHistory.js';

// The columns that date each kind of entry's ledger events.
const LEDGER_SOURCES = [
  { listName: 'sales', entity: 'sale', dateColumns: ['date', 'cancelled_date'] },
  { listName: 'collections', entity: 'collection', dateColumns: ['date', 'reversed_date'] },
  { listName: 'creditNotes', entity: 'creditNote', dateColumns: ['date'] },
];

/** Returns the date of the entry that fills the page, or null if all earlier entries fit on it. */
async function findStartDate(connection, { businessId, customerId, before, pageSize }) {
  const queries = LEDGER_SOURCES.map(({ entity }) =>
    queryTable(connection, businessId, entity)
      .select('date')
      .where('customer_id', customerId)
      .where('date', '<', before),
  );
  const [row] = await connection
    .unionAll(queries)
    .orderBy('date', 'desc')
    .offset(pageSize)
    .limit(1);
  return row?.date ?? null;
}

function matchEventDates(query, dateColumns, startDate, before) {
  for (const column of dateColumns) {
    query.orWhere((range) => {
      range.where(column, '<', before);
      if (startDate) range.where(column, '>=', startDate);
    });
  }
}

/**
 * Returns the `sales`, `collections` and `creditNotes` of a customer that have an event from
 * `startDate` to the day before `before`. `startDate` is null on the last page.
 */
export async function readLedgerPage(dependencies, user, customerId, before) {
  await getVisibleRecord(dependencies, user, 'customer', customerId);
  const { businessId } = user;
  const pageSize = dependencies.limits.historyPageSize;

  return dependencies.database.transaction(async (transaction) => {
    const startDate = await findStartDate(transaction, {
      businessId,
      customerId,
      before,
      pageSize,
    });
    const page = { startDate };
    for (const { listName, entity, dateColumns } of LEDGER_SOURCES) {
      page[listName] = await readRecords(transaction, businessId, entity, (query) =>
        query
          .where('customer_id', customerId)
          .where((group) => matchEventDates(group, dateColumns, startDate, before)),
      );
    }
    return page;
  });
}
