import { useTranslation } from 'react-i18next';
import { useStoreState, useSyncStatus } from '../hooks/storeHooks.js';
import { Notice } from './Notice.js';

const MAX_CLOCK_OFFSET_MS = 10 * 60 * 1000;

/** Warns of faults on this phone that only its user can put right. */
export function SyncNotices() {
  const { t } = useTranslation();
  const isClockWrong = useSyncStatus(
    (status) => Math.abs(status.clockOffsetMs) >= MAX_CLOCK_OFFSET_MS,
  );
  const isStorageFull = useSyncStatus((status) => status.lastError?.code === 'STORAGE_FAILED');
  const unreadableItemCount = useStoreState((state) => state.unreadableItemCount);

  return (
    <>
      {isClockWrong && (
        <Notice tone="warning" icon="clock-alert-outline" message={t('sync.clockWrong')} />
      )}
      {isStorageFull && <Notice tone="error" message={t('errors.STORAGE_FAILED.default')} />}
      {unreadableItemCount > 0 && (
        <Notice tone="error" message={t('sync.unreadable', { count: unreadableItemCount })} />
      )}
    </>
  );
}
