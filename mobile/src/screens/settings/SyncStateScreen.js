import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { RecordList } from '../../components/RecordList.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { StackScreen } from '../../components/StackScreen.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { SyncNotices } from '../../components/SyncNotices.js';
import { useClient } from '../../context/ClientContext.js';
import { useStoreState, useSyncStatus } from '../../hooks/storeHooks.js';
import { useItemTitle } from '../../hooks/useItemTitle.js';
import { useSyncRefresh } from '../../hooks/useSyncRefresh.js';
import { useSyncSummary } from '../../hooks/useSyncSummary.js';
import { describeError } from '../../locales/describeError.js';

// The media store publishes no changes, so the screen polls its directory.
const PENDING_FILES_POLL_INTERVAL_MS = 2000;

const getClientId = (item) => item.clientId;

function UnsentItemRow({ item }) {
  const { t } = useTranslation();
  const title = useItemTitle(item);
  return (
    <ListRow
      icon="cloud-upload-outline"
      iconTone="info"
      title={title}
      subtitle={t('format.dateAndTime', { value: item.savedAt })}
    />
  );
}

function SyncFigures({ entryCount }) {
  const { t } = useTranslation();
  const { mediaStore } = useClient();
  const { icon, label } = useSyncSummary();
  const { lastSyncedAt, attempts, lastError } = useSyncStatus((status) => status);
  const { data: pendingFiles } = useQuery({
    queryKey: ['pendingFiles'],
    queryFn: mediaStore.listPendingFiles,
    refetchInterval: PENDING_FILES_POLL_INTERVAL_MS,
  });
  const lastSync = lastSyncedAt
    ? t('format.dateAndTime', { value: lastSyncedAt })
    : t('settings.sync.notSinceStart');

  return (
    <FieldGroupCard icon={icon} title={label} description={t('settings.sync.hint')}>
      <SummaryLine label={t('settings.sync.lastSync')} value={lastSync} />
      <SummaryLine label={t('settings.sync.unsentEntries')} value={entryCount} />
      <SummaryLine label={t('settings.sync.unsentImages')} value={pendingFiles?.length ?? '…'} />
      {lastError && (
        <>
          <SummaryLine label={t('settings.sync.attempts')} value={attempts} />
          <Notice tone="warning" message={describeError(t, lastError)} />
        </>
      )}
    </FieldGroupCard>
  );
}

export default function SyncStateScreen() {
  const { t } = useTranslation();
  const { onRefresh: syncNow } = useSyncRefresh();
  const outbox = useStoreState((state) => state.outbox);
  const items = useMemo(
    () => outbox.map((entry) => entry.item).filter((item) => item.entity !== 'notification'),
    [outbox],
  );

  const header = (
    <>
      <SyncNotices />
      <SyncFigures entryCount={items.length} />
      {items.length > 0 && <SectionHeading title={t('settings.sync.waiting')} />}
    </>
  );

  return (
    <StackScreen title={t('settings.sync.title')}>
      <RecordList
        records={items}
        getKey={getClientId}
        renderRow={(item) => <UnsentItemRow item={item} />}
        header={header}
      />
      <ActionBar>
        <AppButton fills mode="filled" icon="sync" label={t('sync.syncNow')} onPress={syncNow} />
      </ActionBar>
    </StackScreen>
  );
}
