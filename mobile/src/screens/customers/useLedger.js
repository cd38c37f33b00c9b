import { buildLedger } from '@pheri/domain/balances/buildLedger.js';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useClient } from '../../context/ClientContext.js';
import { useRecordsBy, useStoreState } from '../../hooks/storeHooks.js';
import { fetchLedgerPage, mergeLedgerPages } from '../../services/ledgerPages.js';

/**
 * Returns the ledger of `customer`: the cached days at once, and older pages through `query`.
 * `startDate` is null once it reaches back to the opening balance.
 */
export function useLedger(customer) {
  const { api } = useClient();
  const historyStartDate = useStoreState((state) => state.historyStartDate);
  const sales = useRecordsBy('sale', 'customerId', customer.id);
  const collections = useRecordsBy('collection', 'customerId', customer.id);
  const creditNotes = useRecordsBy('creditNote', 'customerId', customer.id);

  const query = useInfiniteQuery({
    queryKey: ['ledger', customer.id, historyStartDate],
    queryFn: ({ pageParam }) => fetchLedgerPage(api, customer.id, pageParam),
    initialPageParam: historyStartDate,
    getNextPageParam: (page) => page.startDate,
  });

  const ledger = useMemo(() => {
    const cachedPage = { sales, collections, creditNotes, startDate: historyStartDate };
    const { startDate, ...entries } = mergeLedgerPages(cachedPage, query.data?.pages ?? []);
    return { ...buildLedger(customer, entries, { from: startDate }), startDate };
  }, [customer, sales, collections, creditNotes, historyStartDate, query.data]);

  return { ...ledger, query };
}
