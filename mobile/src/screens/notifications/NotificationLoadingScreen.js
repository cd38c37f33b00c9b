import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useClient } from '../../context/ClientContext.js';
import { useRecord, useSyncStatus } from '../../hooks/storeHooks.js';
import { getRecordRoute } from '../../navigation/getRecordRoute.js';

/**
 * Waits for a sync, and then replaces itself with the record of a notification. A record that is
 * older than the cache never arrives by sync; its own screen fetches it.
 */
export default function NotificationLoadingScreen({ navigation, route: { params } }) {
  const { refType, refId } = params;
  const { t } = useTranslation();
  const { syncEngine } = useClient();
  const isFocused = useIsFocused();
  const { lastSyncedAt, lastError, isSyncing } = useSyncStatus((status) => status);
  const [initialSyncedAt] = useState(lastSyncedAt);
  const isCached = Boolean(useRecord(refType, refId));
  const canOpen = isCached || lastSyncedAt !== initialSyncedAt;

  useEffect(() => {
    if (!canOpen || !isFocused) return;
    const recordRoute = getRecordRoute(refType, refId);
    navigation.replace(recordRoute.name, recordRoute.params);
  }, [canOpen, isFocused, navigation, refType, refId]);

  return (
    <StackScreen title={t('notifications.opening')}>
      <RemoteStatus query={{ error: isSyncing ? null : lastError, refetch: syncEngine.runSync }} />
    </StackScreen>
  );
}
