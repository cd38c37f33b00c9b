import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useClient } from '../context/ClientContext.js';
import { useRecord } from './storeHooks.js';

/** Fetches again when the user's entries have reached the server, and after a failed sync recovers. */
function useRefetchAfterSync({ refetch, isEnabled, isError }) {
  const { store, syncEngine } = useClient();

  useEffect(() => {
    if (!isEnabled) return undefined;
    if (isError) {
      return syncEngine.subscribe((status, previous) => {
        if (status.lastSyncedAt !== previous.lastSyncedAt) refetch();
      });
    }
    return store.subscribe((state, previous) => {
      if (state.outbox.length < previous.outbox.length) refetch();
    });
  }, [store, syncEngine, refetch, isEnabled, isError]);
}

/** TanStack's `useQuery`, for server data that the user's own entries can change. */
export function useRemoteQuery(options) {
  const query = useQuery(options);
  useRefetchAfterSync(query);
  return query;
}

/** Reads `url` from the server. Returns a TanStack Query result; `options` are its options. */
export function useRemoteData(url, params, options) {
  const { api } = useClient();
  return useRemoteQuery({
    queryKey: [url, params],
    queryFn: () => api.getJson(url, params),
    ...options,
  });
}

/**
 * Reads the server's records of `entity` that match `filters`, newest first and a page at a time.
 * Returns `{ records, query }`, where `query` has `hasNextPage` and `fetchNextPage`.
 */
export function useRecordHistory(entity, filters, options) {
  const { api } = useClient();
  const query = useInfiniteQuery({
    queryKey: ['history', entity, filters],
    queryFn: ({ pageParam }) =>
      api.getJson(`/records/${entity}`, { ...filters, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.cursor,
    ...options,
  });
  useRefetchAfterSync(query);

  const records = useMemo(
    () => query.data?.pages.flatMap((page) => page.records) ?? [],
    [query.data],
  );
  return { records, query };
}

/** Returns `{ record, query }`: the cached record or, if the cache lacks it, the server's. */
export function useRecordOrFetch(entity, id) {
  const cachedRecord = useRecord(entity, id);
  const query = useRemoteData(`/records/${entity}/${id}`, undefined, {
    enabled: Boolean(id) && !cachedRecord,
  });
  return { record: cachedRecord ?? query.data?.record, query };
}

/** Returns the query for a signature or photo, whose `data` is a data URI. */
export function useMediaUri(kind, key) {
  const { mediaStore } = useClient();
  return useQuery({
    queryKey: ['media', key],
    queryFn: () => mediaStore.readDataUri(kind, key),
    enabled: Boolean(key),
  });
}
