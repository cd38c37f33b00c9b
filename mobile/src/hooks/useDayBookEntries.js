import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { useMemo } from 'react';
import { useClient } from '../context/ClientContext.js';
import { fetchAllRecords } from '../services/fetchAllRecords.js';
import { mergeRecords } from '../services/mergeRecords.js';
import { useRemoteQuery } from './remoteHooks.js';
import { useRecordsBy, useStoreState } from './storeHooks.js';

async function fetchEntries(api, dayBookId) {
  const [sales, collections, creditNotes, visits] = await Promise.all(
    ['sale', 'collection', 'creditNote', 'visit'].map((entity) =>
      fetchAllRecords(api, entity, { dayBookId }),
    ),
  );
  return { sales, collections, creditNotes, visits };
}

/** Returns the cached `{ sales, collections, creditNotes, visits, deliveries }` of a day book. */
export function useCachedEntries({ id, employeeId, date }) {
  const sales = useRecordsBy('sale', 'dayBookId', id);
  const collections = useRecordsBy('collection', 'dayBookId', id);
  const creditNotes = useRecordsBy('creditNote', 'dayBookId', id);
  const visits = useRecordsBy('visit', 'dayBookId', id);
  const deliveredSales = useRecordsBy('sale', 'deliveredBy', employeeId);

  return useMemo(() => {
    const deliveries = deliveredSales.filter(
      (sale) => sale.type === 'market_order' && toIndiaDate(sale.deliveredAt) === date,
    );
    return { sales, collections, creditNotes, visits, deliveries };
  }, [sales, collections, creditNotes, visits, deliveredSales, date]);
}

/**
 * Returns a day book's `entries`. Those of a day book older than the cache come from the server, and
 * `isComplete` is false until its `query` has succeeded.
 */
export function useDayBookEntries(dayBook) {
  const { api } = useClient();
  const cached = useCachedEntries(dayBook);
  const isCached = useStoreState((state) => dayBook.date >= state.historyStartDate);
  const query = useRemoteQuery({
    queryKey: ['dayBookEntries', dayBook.id],
    queryFn: () => fetchEntries(api, dayBook.id),
    enabled: !isCached,
  });
  const fetched = query.data;

  const entries = useMemo(() => {
    if (!fetched) return cached;
    return {
      sales: mergeRecords(cached.sales, fetched.sales),
      collections: mergeRecords(cached.collections, fetched.collections),
      creditNotes: mergeRecords(cached.creditNotes, fetched.creditNotes),
      visits: mergeRecords(cached.visits, fetched.visits),
      deliveries: cached.deliveries,
    };
  }, [cached, fetched]);
  return { entries, isComplete: isCached || Boolean(fetched), query };
}
