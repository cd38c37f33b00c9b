import {
  dateSchema,
  idSchema,
  monthSchema,
  nameSchema,
} from '@pheri/domain/common/fieldSchemas.js';
import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { joinKey, splitKey } from '@pheri/domain/sync/queries.js';
import { z } from 'zod';
import { queryTable, readRecords } from '../repositories/readRecords.js';
import { toSqlTime } from '../repositories/rowMapping.js';
import { toColumnName } from '../repositories/tables.js';
import { loadViewer, restrictToVisible } from './visibility.js';

const DATE_FILTERS = { from: dateSchema, to: dateSchema };
const ENTRY_FILTERS = {
  ...DATE_FILTERS,
  customerId: idSchema,
  dayBookId: idSchema,
  employeeId: idSchema,
  routeId: idSchema,
};

/** The entities that can be listed, with the field that orders them and their filters. */
const HISTORIES = {
  sale: {
    orderField: 'date',
    filters: { ...ENTRY_FILTERS, search: nameSchema, isUnpaid: z.literal('true') },
  },
  collection: { orderField: 'date', filters: ENTRY_FILTERS },
  creditNote: { orderField: 'date', filters: { ...ENTRY_FILTERS, saleId: idSchema } },
  visit: { orderField: 'date', filters: ENTRY_FILTERS },
  dayBook: {
    orderField: 'date',
    filters: { ...DATE_FILTERS, employeeId: idSchema, routeId: idSchema },
  },
  attendance: { orderField: 'date', filters: { ...DATE_FILTERS, userId: idSchema } },
  reviewItem: { orderField: 'date', filters: DATE_FILTERS },
  incentive: { orderField: 'month', filters: { month: monthSchema, userId: idSchema } },
  stockMove: { orderField: 'at', filters: { productId: idSchema } },
};

export const HISTORY_ENTITIES = Object.keys(HISTORIES);

const ORDER_VALUE_SCHEMAS = {
  date: dateSchema,
  month: monthSchema,
  at: z.iso.datetime({ precision: 3 }).startsWith('20').transform(toSqlTime),
};

/** A page cursor holds the order field and the version of the previous page's last record. */
function buildPageCursorSchema(orderField) {
  const partsSchema = z.tuple([ORDER_VALUE_SCHEMAS[orderField], z.coerce.number().int()]);
  return z.string().transform(splitKey).pipe(partsSchema);
}

function applyFilter(query, name, value) {
  switch (name) {
    case 'from':
      return query.where('date', '>=', value);
    case 'to':
      return query.where('date', '<=', value);
    case 'isUnpaid':
      return query.where('balance_paise', '>', 0);
    case 'search':
      return query.whereRaw('(LOCATE(?, invoice_no) OR LOCATE(?, customer_name))', [value, value]);
    default:
      return query.where(toColumnName(name), value);
  }
}

function applyPageCursor(query, column, [orderValue, version]) {
  query.where(column, '<=', orderValue);
  query.whereRaw('(?? < ? OR version < ?)', [column, orderValue, version]);
}

async function readVisibleRecords({ database, getNow }, user, entity, refineQuery) {
  return database.transaction(async (transaction) => {
    const viewer = await loadViewer(transaction, user, toIndiaDate(getNow()));
    return readRecords(transaction, user.businessId, entity, (query) =>
      refineQuery(restrictToVisible(query, entity, viewer)),
    );
  });
}

/** A search for a whole invoice number uses its index; any other search has to read the rows. */
async function narrowSearch({ database }, { businessId }, filterValues) {
  const { search, ...otherValues } = filterValues;
  if (!search) return filterValues;
  const sale = await queryTable(database, businessId, 'sale')
    .where('invoice_no', search)
    .first('id');
  return sale ? { ...otherValues, invoiceNo: search } : filterValues;
}

/** Returns `{ records, cursor }`, newest first. `cursor` is null on the last page. */
export async function listRecordHistory(dependencies, user, entity, queryParameters) {
  const { orderField, filters } = HISTORIES[entity];
  const schema = z
    .strictObject({ ...filters, cursor: buildPageCursorSchema(orderField) })
    .partial();
  const { cursor, ...requestedValues } = parsePayload(schema, { ...queryParameters });
  const filterValues = await narrowSearch(dependencies, user, requestedValues);
  const pageSize = dependencies.limits.historyPageSize;

  const rows = await readVisibleRecords(dependencies, user, entity, (query) => {
    for (const [name, value] of Object.entries(filterValues)) applyFilter(query, name, value);
    if (cursor) applyPageCursor(query, orderField, cursor);
    query
      .orderBy(orderField, 'desc')
      .orderBy('version', 'desc')
      .limit(pageSize + 1);
  });

  const records = rows.slice(0, pageSize);
  const lastRecord = records.at(-1);
  return {
    records,
    cursor: rows.length > pageSize ? joinKey(lastRecord[orderField], lastRecord.version) : null,
  };
}

export async function getVisibleRecord(dependencies, user, entity, id) {
  const [record] = await readVisibleRecords(dependencies, user, entity, (query) =>
    query.where('id', id),
  );
  if (!record) throw new RuleError('NOT_FOUND', `${entity} ${id} does not exist`, { entity, id });
  return record;
}
