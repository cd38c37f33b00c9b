import { useIsFocused } from '@react-navigation/native';
import { useRemoteData } from './remoteHooks.js';
import { useIsForeground } from './useIsForeground.js';

const REFRESH_INTERVAL_MS = 60_000;

/**
 * Returns the query for `{ serverTime, overduePaise, lastSyncedAtByUserId }`, for managers only. It
 * refreshes while its screen is in view.
 */
export function useOverview() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return useRemoteData('/overview', undefined, {
    enabled: isFocused && isForeground,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
