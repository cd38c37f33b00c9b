import { addDays } from '@pheri/domain/common/indiaDate.js';
import { MAX_NAME_LENGTH } from '@pheri/domain/common/limits.js';
import { sortBy } from '@pheri/domain/common/lists.js';
import { useEffect, useMemo, useState } from 'react';
import { useRecordHistory } from './remoteHooks.js';
import { useStoreState, useTable } from './storeHooks.js';
import { useSearch } from './useSearch.js';

const SEARCH_DEBOUNCE_MS = 300;

const getSearchText = (sale) => `${sale.invoiceNo} ${sale.customerName}`;
const sortNewestFirst = (sales) => sortBy(sales, (sale) => sale.createdAt).reverse();

function useDebouncedText(text) {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

function matchesFilters(sale, { from, to, ...ids }) {
  if ((from && sale.date < from) || (to && sale.date > to)) return false;
  return Object.keys(ids).every((field) => !ids[field] || sale[field] === ids[field]);
}

/**
 * Finds sales by `searchText` and by memoised `filters`: any of `from`, `to`, `customerId`,
 * `routeId` and `employeeId`. Returns `sales`, newest first: the cached ones at once, and older ones
 * as the server sends them. `olderQuery` is for an OlderRecordsFooter, and is null if the cache
 * covers the whole range.
 */
export function useSaleHistory(filters, searchText = '') {
  const { from, to } = filters;
  const table = useTable('sale');
  const historyStartDate = useStoreState((state) => state.historyStartDate);
  const cachedSales = useMemo(
    () => sortNewestFirst(table.listRecords().filter((sale) => matchesFilters(sale, filters))),
    [table, filters],
  );
  const cachedMatches = useSearch(cachedSales, getSearchText, searchText);

  const search = searchText.trim().slice(0, MAX_NAME_LENGTH);
  const isTyping = useDebouncedText(search) !== search;
  const isCovered = Boolean(from) && from >= historyStartDate;
  const olderEndDate = to && to < historyStartDate ? to : addDays(historyStartDate, -1);
  const { records: olderSales, query } = useRecordHistory(
    'sale',
    { ...filters, to: olderEndDate, search: search || undefined },
    { enabled: !isCovered && !isTyping },
  );

  const sales = useMemo(() => {
    const uncachedSales = olderSales.filter((sale) => !table.getRecord(sale.id));
    return uncachedSales.length === 0
      ? cachedMatches
      : sortNewestFirst([...cachedMatches, ...uncachedSales]);
  }, [cachedMatches, olderSales, table]);

  if (isCovered) return { sales, olderQuery: null };
  return { sales, olderQuery: isTyping ? { isFetching: true } : query };
}
