import { useEffect } from 'react';
import { useRecordHistory } from './remoteHooks.js';

/**
 * Returns `{ records, query }`. `records` is `cachedRecords` if `isCached`. Otherwise it holds the
 * server's records of `entity` that match `filters`, and is undefined until the last page arrives.
 */
export function useCompleteRecords(entity, filters, { cachedRecords, isCached }) {
  const { records, query } = useRecordHistory(entity, filters, { enabled: !isCached });
  const { hasNextPage, fetchNextPage, isSuccess, isFetching } = query;

  useEffect(() => {
    if (isSuccess && hasNextPage && !isFetching) fetchNextPage();
  }, [isSuccess, hasNextPage, isFetching, fetchNextPage, records]);

  if (isCached) return { records: cachedRecords, query };
  return { records: query.data && !hasNextPage ? records : undefined, query };
}
