import { useMemo } from 'react';
import { useClient } from '../context/ClientContext.js';
import { fetchAllRecords } from '../services/fetchAllRecords.js';
import { mergeRecords } from '../services/mergeRecords.js';
import { useRemoteQuery } from './remoteHooks.js';

/**
 * Returns `{ records, query }`. `records` is `cachedRecords` if `isCached`. Otherwise it also holds
 * the server's records of `entity` that match `filters`, and is undefined until they have arrived.
 */
export function useCompleteRecords(entity, filters, { cachedRecords, isCached }) {
  const { api } = useClient();
  const query = useRemoteQuery({
    queryKey: ['allRecords', entity, filters],
    queryFn: () => fetchAllRecords(api, entity, filters),
    enabled: !isCached,
  });

  const records = useMemo(() => {
    if (isCached) return cachedRecords;
    return query.data && mergeRecords(cachedRecords, query.data);
  }, [isCached, cachedRecords, query.data]);
  return { records, query };
}
