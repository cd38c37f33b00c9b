import { addDays } from '@pheri/domain/common/indiaDate.js';
import { sortBy } from '@pheri/domain/common/lists.js';
import { hasUnsettledCash, isLeftOpen } from '@pheri/domain/dayBooks/dayBookCash.js';
import { summarizeEntries } from '@pheri/domain/dayBooks/summarizeEntries.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { DayBookStatusBadge } from '../../components/DayBookStatusBadge.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { RecordList } from '../../components/RecordList.js';
import { OlderRecordsFooter } from '../../components/RemoteStatus.js';
import { useRecordHistory } from '../../hooks/remoteHooks.js';
import { useCurrentUser, useRecord, useRecords, useStoreState } from '../../hooks/storeHooks.js';
import { useCachedEntries } from '../../hooks/useDayBookEntries.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { mergeRecords } from '../../services/mergeRecords.js';

const STATUS_PRESETS = { cashDue: hasUnsettledCash, leftOpen: isLeftOpen };

function DayBookRow({ dayBook, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const employee = useRecord('user', dayBook.employeeId);
  const isCached = useStoreState((state) => dayBook.date >= state.historyStartDate);
  const { salesPaise } = summarizeEntries(useCachedEntries(dayBook));
  const amounts = joinDetails(
    isCached && salesPaise > 0 && t('dayBooks.stop.sold', { amountPaise: salesPaise }),
    dayBook.expectedCashPaise > 0 &&
      t('dayBooks.totals.cash', { amountPaise: dayBook.expectedCashPaise }),
  );
  const assignment = joinDetails(
    canManage(user) && employee?.name,
    t('format.dayDate', { value: dayBook.date }),
  );

  return (
    <ListRow
      title={dayBook.routeName}
      subtitle={amounts ? `${assignment}\n${amounts}` : assignment}
      trailing={
        <PendingBadge recordId={dayBook.id}>
          <DayBookStatusBadge dayBook={dayBook} today={today} />
        </PendingBadge>
      }
      onPress={() => navigation.navigate('DayBook', { dayBookId: dayBook.id })}
    />
  );
}

/** Returns the matching day books, newest first, and the `query` for those older than the cache. */
function useFilteredDayBooks({ today, preset, date, routeId, employeeId }) {
  const cachedDayBooks = useRecords('dayBook');
  const historyStartDate = useStoreState((state) => state.historyStartDate);
  const { records: olderDayBooks, query } = useRecordHistory(
    'dayBook',
    { from: date, to: date ?? addDays(historyStartDate, -1), routeId, employeeId },
    { enabled: preset === 'all' || date < historyStartDate },
  );

  const dayBooks = useMemo(() => {
    const matches = mergeRecords(cachedDayBooks, olderDayBooks).filter(
      (dayBook) =>
        (!date || dayBook.date === date) &&
        (!routeId || dayBook.routeId === routeId) &&
        (!employeeId || dayBook.employeeId === employeeId) &&
        (STATUS_PRESETS[preset]?.(dayBook, today) ?? true),
    );
    const byRouteName = sortBy(matches, (dayBook) => dayBook.routeName);
    return sortBy(byRouteName, (dayBook) => -Date.parse(dayBook.date));
  }, [cachedDayBooks, olderDayBooks, today, preset, date, routeId, employeeId]);
  return { dayBooks, query };
}

function PresetChips({ filters: { today, preset, date, updateFilters } }) {
  const { t } = useTranslation();
  const dayBooks = useRecords('dayBook');
  const options = ['today', 'tomorrow', 'all'].map((value) => ({
    value,
    label: t(`dayBooks.presets.${value}`),
  }));

  for (const [value, isIncluded] of Object.entries(STATUS_PRESETS)) {
    const count = dayBooks.filter((dayBook) => isIncluded(dayBook, today)).length;
    if (count > 0 || preset === value) {
      options.push({ value, label: `${t(`dayBooks.presets.${value}`)} (${count})` });
    }
  }
  if (preset === 'custom') {
    options.unshift({ value: preset, label: t('format.shortDate', { value: date }) });
  }

  return (
    <ChoiceChips
      options={options}
      value={preset}
      onChange={(value) => updateFilters({ preset: value })}
    />
  );
}

/** The day books that match `filters`, which come from `useDayBookFilters`. */
export function DayBookList({ filters, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, date } = filters;
  const { dayBooks, query } = useFilteredDayBooks(filters);
  const canCreate = canManage(useCurrentUser()) && date >= today;
  const isLoaded = !query.isEnabled || query.isSuccess;

  const emptyState = (
    <EmptyState
      icon="book-open-variant"
      title={date ? t('dayBooks.noneAssigned') : t('dayBooks.noneFound')}
      actionLabel={t('dayBooks.form.new')}
      onAction={canCreate ? () => navigation.navigate('DayBookForm', { date }) : undefined}
    />
  );

  return (
    <RecordList
      records={dayBooks}
      renderRow={(dayBook) => <DayBookRow dayBook={dayBook} today={today} />}
      header={
        <>
          {header}
          <PresetChips filters={filters} />
        </>
      }
      footer={query.isEnabled && <OlderRecordsFooter query={query} />}
      empty={isLoaded ? emptyState : null}
    />
  );
}
