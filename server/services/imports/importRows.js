import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { splitIntoChunks } from '@pheri/domain/common/lists.js';
import { IMPORT_ENTITIES } from '@pheri/domain/imports/importFields.js';
import { planCustomerImport } from '@pheri/domain/imports/planCustomerImport.js';
import { planProductImport } from '@pheri/domain/imports/planProductImport.js';
import { listRowErrors } from '@pheri/domain/imports/rowErrors.js';
import { PRODUCT_TRANSACTION_QUERIES } from '@pheri/domain/products/productChecks.js';
import { applyOutboxItem } from '@pheri/domain/sync/applyOutboxItem.js';
import { buildServerContext } from '@pheri/domain/sync/processPushedItem.js';
import { readRecords } from '../../repositories/readRecords.js';
import { runBusinessTransaction } from '../../repositories/runBusinessTransaction.js';
import { readIdsWithTransactions } from './readIdsWithTransactions.js';

const CHUNK_ITEM_COUNT = 200;

const PLANNERS = { products: planProductImport, customers: planCustomerImport };

// What handlers read when an opening stock or balance changes. Without transactions, all are empty.
const TRANSACTION_QUERIES = new Set([
  ...PRODUCT_TRANSACTION_QUERIES,
  'openSalesByCustomer',
  'openCollectionsByCustomer',
  'openCreditNotesByCustomer',
  'openingCollectionsByCustomer',
  'openingCreditNotesByCustomer',
  'advancePaidSalesByCustomer',
]);

async function buildPlan({ connection, businessId, listRecords }, rows, options) {
  const { entity, groupEntity } = IMPORT_ENTITIES[options.kind];
  const planImport = PLANNERS[options.kind];
  const records = await listRecords(entity);
  const groups = await listRecords(groupEntity);
  const idsWithTransactions = await readIdsWithTransactions(connection, businessId, entity);
  const state = { records, groups, idsWithTransactions, createId: randomUUID };
  return { ...planImport(rows, state, options), idsWithTransactions };
}

async function applyPlan(repository, { items, idsWithTransactions }, context) {
  const listRecords = (queryName, key) =>
    TRANSACTION_QUERIES.has(queryName) && !idsWithTransactions.has(key)
      ? []
      : repository.listRecords(queryName, key);
  const preloadedRepository = { ...repository, listRecords };

  for (const chunk of splitIntoChunks(items, CHUNK_ITEM_COUNT)) {
    // These handlers never wait for I/O, so other requests run only between chunks.
    await setImmediate();
    for (const item of chunk) await applyOutboxItem(preloadedRepository, item, context);
  }
  await repository.saveChanges();
}

function previewImport({ database }, { businessId }, rows, options) {
  const listRecords = (entity) => readRecords(database, businessId, entity);
  return buildPlan({ connection: database, businessId, listRecords }, rows, options);
}

function commitImport({ database, getNow }, user, rows, options) {
  const { businessId } = user;
  const now = getNow();
  const scope = { businessId, today: toIndiaDate(now) };
  return runBusinessTransaction(database, scope, async (repository, connection) => {
    const source = { connection, businessId, listRecords: repository.preloadEntity };
    const plan = await buildPlan(source, rows, options);
    await applyPlan(repository, plan, buildServerContext({ user, now, createId: randomUUID }));
    return plan;
  });
}

/** Writes a parsed file in one transaction, unless `options.dryRun`. Returns the response body. */
export async function importRows(dependencies, user, { layout, rows }, options) {
  const runImport = options.dryRun ? previewImport : commitImport;
  const plan = await runImport(dependencies, user, rows, options);
  const countRows = (action) => plan.rows.filter((row) => row.action === action).length;
  return {
    rows: plan.rows,
    rowErrors: listRowErrors(rows, layout),
    createdRowCount: countRows('create'),
    updatedRowCount: countRows('update') + countRows('none'),
    unchangedRowCount: countRows('none'),
    layout,
  };
}
