import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../context/RuntimeContext.js';
import { useSyncStatus, useUnsyncedCount } from './storeHooks.js';

/** Returns the `{ icon, label }` that tell the user whether their entries have reached the office. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const count = useUnsyncedCount();
  const isOnline = useIsOnline();
  const lastError = useSyncStatus((status) => status.lastError);
  const hasSynced = useSyncStatus((status) => status.lastSyncedAt !== null);

  if (!isOnline || lastError) {
    const state = !isOnline || lastError.code === 'NETWORK' ? t('sync.offline') : t('sync.failed');
    return {
      icon: 'cloud-off-outline',
      label: count > 0 ? t('sync.savedOnPhone', { state, count }) : state,
    };
  }
  if (count > 0) return { icon: 'cloud-upload-outline', label: t('sync.sending', { count }) };
  if (!hasSynced) return { icon: 'cloud-sync-outline', label: t('sync.syncing') };
  return { icon: 'cloud-check-outline', label: t('sync.synced') };
}
