import { useClient } from '../context/ClientContext.js';
import { requireSync } from '../services/requireSync.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Returns pull-to-refresh props that sync and then call `afterSync`. */
export function useSyncRefresh(afterSync) {
  const { syncEngine } = useClient();
  const { runAction, isRunning } = useAsyncAction(async () => {
    await requireSync(syncEngine);
    syncEngine.uploadMedia();
    await afterSync?.();
  });
  return { refreshing: isRunning, onRefresh: runAction };
}
