import { sortBy } from '@pheri/domain/common/lists.js';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecords, useTable } from '../../hooks/storeHooks.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';
import { useSearch } from '../../hooks/useSearch.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { sumUnbookedPaise } from '../../services/review/listReviewEntries.js';
import { ReviewCard } from './ReviewCard.js';
import ReviewEntryScreen from './ReviewEntryScreen.js';

const LIST_NAMES = ['open', 'decided'];
const MIN_SEARCHABLE_COUNT = 5;

const renderCard = (entry) => <ReviewCard entry={entry} />;

function describeTotals(t, entries) {
  if (entries.length === 0) return undefined;
  const totalPaise = sumUnbookedPaise(entries);
  return joinDetails(
    t('review.entryCount', { count: entries.length }),
    totalPaise > 0 && t('format.money', { value: totalPaise }),
  );
}

function useDecidedItems() {
  const reviewItems = useRecords('reviewItem');
  return useMemo(() => {
    const decidedItems = reviewItems.filter((reviewItem) => reviewItem.status !== 'open');
    return sortBy(decidedItems, (reviewItem) => reviewItem.decidedAt).reverse();
  }, [reviewItems]);
}

function ReviewList() {
  const { t } = useTranslation();
  const [listName, setListName] = useState('open');
  const [query, setQuery] = useState('');
  const users = useTable('user');
  const openEntries = useReviewEntries();
  const decidedItems = useDecidedItems();
  const entries = listName === 'open' ? openEntries : decidedItems;
  const getSearchText = useCallback(
    (entry) => joinDetails(entry.customerName, users.getRecord(entry.createdBy)?.name),
    [users],
  );
  const matches = useSearch(entries, getSearchText, query);

  const header = (
    <>
      <SegmentedControl
        options={LIST_NAMES.map((value) => ({ value, label: t(`review.lists.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
      {(entries.length >= MIN_SEARCHABLE_COUNT || Boolean(query)) && (
        <SearchField placeholder={t('review.search')} value={query} onChange={setQuery} />
      )}
    </>
  );
  const emptyState = query ? (
    <EmptyState icon="magnify" title={t('common.noMatches')} />
  ) : (
    <EmptyState
      icon="check-all"
      title={t(`review.empty.${listName}`)}
      message={t(`review.emptyHints.${listName}`)}
    />
  );

  return (
    <StackScreen title={t('review.title')} subtitle={describeTotals(t, openEntries)}>
      <RecordList
        isGrouped={false}
        records={matches}
        renderRow={renderCard}
        header={header}
        empty={emptyState}
      />
    </StackScreen>
  );
}

export default function NeedsReviewScreen({ route }) {
  return route.params?.reviewItemId ? <ReviewEntryScreen route={route} /> : <ReviewList />;
}
