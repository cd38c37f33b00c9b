import { useTranslation } from 'react-i18next';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';

/** Renders the screen `as` with its `dayBook`, once the cache or the server has provided it. */
export function DayBookLoader({ dayBookId, as: Screen }) {
  const { t } = useTranslation();
  const { record, query } = useRecordOrFetch('dayBook', dayBookId);
  if (record) return <Screen dayBook={record} />;

  return (
    <StackScreen title={t('common.tabs.DayBookTab')}>
      <RemoteStatus query={query} />
    </StackScreen>
  );
}
