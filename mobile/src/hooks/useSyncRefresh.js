import { useClient } from '../context/ClientContext.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Returns pull-to-refresh props that sync and then call `afterSync`. */
export function useSyncRefresh(afterSync) {
  const { syncEngine } = useClient();
  const { runAction, isRunning } = useAsyncAction(async () => {
    if (!(await syncEngine.runSync())) throw syncEngine.getState().lastError;
    syncEngine.uploadMedia();
    await afterSync?.();
  });
  return { refreshing: isRunning, onRefresh: runAction };
}
