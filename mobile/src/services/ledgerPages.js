import { buildLedger } from '@pheri/domain/balances/buildLedger.js';
import { mergeRecords } from './mergeRecords.js';
import { requireSync } from './requireSync.js';

// A page is `{ sales, collections, creditNotes, startDate }`.

export function fetchLedgerPage(api, customerId, before) {
  return api.getJson(`/customers/${customerId}/ledger`, { before });
}

/** Returns one page that holds `cachedPage` and the `olderPages` that follow it. */
export function mergeLedgerPages(cachedPage, olderPages) {
  const mergeList = (name) =>
    mergeRecords(
      cachedPage[name],
      olderPages.flatMap((page) => page[name]),
    );
  return {
    sales: mergeList('sales'),
    collections: mergeList('collections'),
    creditNotes: mergeList('creditNotes'),
    startDate: (olderPages.at(-1) ?? cachedPage).startDate,
  };
}

/** Returns a customer's ledger for `range`. Needs a connection if that starts before the cache. */
export async function loadStatement({ api, store, syncEngine }, customerId, range) {
  // The server's records must not be newer than the cached balance.
  if (range.from < store.getState().historyStartDate) await requireSync(syncEngine);
  const { tables, historyStartDate } = store.getState();
  const customer = tables.customer.getRecord(customerId);
  const listCached = (entity) => tables[entity].listRecordsBy('customerId', customerId);

  let page = {
    sales: listCached('sale'),
    collections: listCached('collection'),
    creditNotes: listCached('creditNote'),
    startDate: historyStartDate,
  };
  while (page.startDate !== null && page.startDate > range.from) {
    page = mergeLedgerPages(page, [await fetchLedgerPage(api, customerId, page.startDate)]);
  }
  return buildLedger(customer, page, range);
}
