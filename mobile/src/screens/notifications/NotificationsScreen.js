import { addDays, toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { groupBy, sortBy } from '@pheri/domain/common/lists.js';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconAction } from '../../components/IconAction.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useClient } from '../../context/ClientContext.js';
import { useRecords } from '../../hooks/storeHooks.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useToday } from '../../hooks/useToday.js';
import { useUnreadNotifications } from '../../hooks/useUnreadNotifications.js';
import { describeNotification } from '../../locales/describeNotification.js';
import { markNotificationsRead } from './notificationActions.js';
import { NotificationRow } from './NotificationRow.js';

const FILTERS = {
  all: () => true,
  unread: ({ read }) => !read,
  alerts: ({ kind }) => kind === 'alert',
  orders: ({ kind }) => kind === 'order_update',
};

const getRowType = (row) => (row.isDayHeading ? 'dayHeading' : 'notification');

/** Returns `notifications` with a heading row, whose `id` is the date, before each day's. */
function insertDayHeadings(notifications) {
  const days = groupBy(notifications, ({ at }) => toIndiaDate(at));
  return [...days].flatMap(([date, rows]) => [{ id: date, isDayHeading: true }, ...rows]);
}

function describeDay(t, date, today) {
  if (date === today) return t('common.today');
  if (date === addDays(today, -1)) return t('notifications.yesterday');
  return t('format.dayDate', { value: date });
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const { store } = useClient();
  const today = useToday();
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState('');
  const notifications = useRecords('notification');
  const unreadIds = useUnreadNotifications().map(({ id }) => id);

  const filtered = useMemo(
    () => sortBy(notifications.filter(FILTERS[filter]), ({ at }) => at).reverse(),
    [notifications, filter],
  );
  const getSearchText = useCallback(
    (notification) => Object.values(describeNotification(t, notification)).join(' '),
    [t],
  );
  const matches = useSearch(filtered, getSearchText, query);
  const rows = useMemo(() => insertDayHeadings(matches), [matches]);

  function renderRow(row) {
    if (!row.isDayHeading) return <NotificationRow notification={row} />;
    return <SectionHeading title={describeDay(t, row.id, today)} />;
  }

  function renderEmptyState() {
    if (notifications.length === 0) {
      const message = t('notifications.emptyHint');
      return <EmptyState icon="bell-outline" title={t('notifications.empty')} message={message} />;
    }
    if (filter === 'unread' && !query) {
      return <EmptyState icon="check-all" title={t('notifications.allRead')} />;
    }
    return <EmptyState icon="magnify" title={t('common.noMatches')} />;
  }

  const header = notifications.length > 0 && (
    <>
      <SearchField placeholder={t('notifications.search')} value={query} onChange={setQuery} />
      <ChoiceChips
        options={Object.keys(FILTERS).map((value) => ({
          value,
          label: t(`notifications.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const markAllAction = unreadIds.length > 0 && (
    <IconAction
      icon="check-all"
      label={t('notifications.markAllRead')}
      onPress={() => markNotificationsRead(store, unreadIds)}
    />
  );

  return (
    <StackScreen
      title={t('notifications.title')}
      subtitle={unreadIds.length > 0 && t('notifications.unreadCount', { count: unreadIds.length })}
      actions={markAllAction}
    >
      <RecordList
        isGrouped={false}
        records={rows}
        renderRow={renderRow}
        getItemType={getRowType}
        header={header}
        empty={renderEmptyState()}
      />
    </StackScreen>
  );
}
