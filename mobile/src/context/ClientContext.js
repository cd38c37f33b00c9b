import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { useIsForeground } from '../hooks/useIsForeground.js';
import { startSyncScheduler } from '../services/sync/startSyncScheduler.js';
import { useServices } from './RuntimeContext.js';

// Online reads fail at once when offline, and are forgotten when their screen closes.
const QUERY_OPTIONS = { queries: { networkMode: 'always', retry: false, gcTime: 0 } };

const ClientContext = createContext(null);

/** Provides the signed-in user's client, and keeps it syncing while the app is in the foreground. */
export function ClientProvider({ client, children }) {
  const services = useServices();
  const isForeground = useIsForeground();
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_OPTIONS }));

  useEffect(
    () => (isForeground ? startSyncScheduler(services, client) : undefined),
    [services, client, isForeground],
  );

  return (
    <ClientContext value={client}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ClientContext>
  );
}

/** Returns `{ api, store, mediaStore, syncEngine, userStorage, getUser }`. */
export function useClient() {
  return use(ClientContext);
}
