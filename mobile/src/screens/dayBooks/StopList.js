import { canAddEntries } from '@pheri/domain/dayBooks/dayBookAccess.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { EmptyState } from '../../components/EmptyState.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { useCurrentUser, useRecord } from '../../hooks/storeHooks.js';
import { useSearch } from '../../hooks/useSearch.js';
import { getCustomerSearchText } from '../../services/getCustomerSearchText.js';
import { ExpandedStopCard } from './ExpandedStopCard.js';
import { NoOrderSheet } from './NoOrderSheet.js';
import { StopRow } from './StopRow.js';

// Earlier visited stops are collapsed, so that the next one is on the first screen all day.
const RECENT_STOP_COUNT = 1;

const STOP_FILTERS = {
  all: () => true,
  toVisit: (stop) => !stop.visitedAt,
  due: (stop) => stop.customer.balancePaise > 0,
  deliver: (stop) => stop.orders.length > 0,
};

const getSearchText = ({ customer }) => getCustomerSearchText(customer);

function NoStopsState({ routeId, isFiltered }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRecord('route', routeId);

  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        title={t('common.noMatches')}
        actionLabel={t('dayBooks.allCustomers')}
        onAction={() => navigation.navigate('Customers')}
      />
    );
  }
  if (!route) {
    return <EmptyState icon="map-marker-off-outline" title={t('dayBooks.routeNotAssigned')} />;
  }
  return (
    <EmptyState
      icon="store-outline"
      title={t('routes.noCustomers')}
      actionLabel={t('customers.add')}
      onAction={() => navigation.navigate('CustomerForm', { routeId })}
    />
  );
}

/** The customers of a day book. The next one is expanded until the user chooses another. */
export function StopList({ dayBook, stops, nextStop, filter, onChangeFilter, header, footer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditable = canAddEntries(useCurrentUser(), dayBook);
  const [query, setQuery] = useState('');
  const [showsEarlier, setShowsEarlier] = useState(false);
  const [expandedId, setExpandedId] = useState(nextStop?.id);
  const [noOrderCustomer, setNoOrderCustomer] = useState(null);

  const matches = useSearch(stops, getSearchText, query).filter(STOP_FILTERS[filter]);
  const isCollapsed = nextStop && !showsEarlier && !query && filter === 'all';
  const shownStops = isCollapsed
    ? matches.filter(
        (stop) => !stop.visitedAt || stop.position >= nextStop.position - RECENT_STOP_COUNT,
      )
    : matches;
  const hiddenCount = matches.length - shownStops.length;
  const expandedIndex = isEditable ? shownStops.findIndex((stop) => stop.id === expandedId) : -1;

  function renderStop(stop, index) {
    const openLedger = () =>
      navigation.navigate('CustomerLedger', { customerId: stop.id, dayBookId: dayBook.id });
    const expandStop = () => setExpandedId(stop.id);

    if (index !== expandedIndex) {
      return (
        <StopRow dayBook={dayBook} stop={stop} onPress={isEditable ? expandStop : openLedger} />
      );
    }
    return (
      <ExpandedStopCard
        dayBook={dayBook}
        stop={stop}
        onOpenLedger={openLedger}
        onNoOrder={() => setNoOrderCustomer(stop.customer)}
      />
    );
  }

  const filterOptions = Object.entries(STOP_FILTERS).map(([value, isIncluded]) => ({
    value,
    label: t(`dayBooks.stopFilters.${value}`, { stopCount: stops.filter(isIncluded).length }),
  }));
  const listHeader = (
    <>
      {header}
      {stops.length > 0 && (
        <>
          <SearchField placeholder={t('customers.search')} value={query} onChange={setQuery} />
          <ChoiceChips options={filterOptions} value={filter} onChange={onChangeFilter} />
        </>
      )}
      {hiddenCount > 0 && (
        <AppButton
          mode="text"
          icon="chevron-up"
          label={t('dayBooks.showVisited', { count: hiddenCount })}
          onPress={() => setShowsEarlier(true)}
        />
      )}
    </>
  );

  return (
    <>
      <RecordList
        records={shownStops}
        renderRow={renderStop}
        detachedIndex={expandedIndex}
        header={listHeader}
        footer={footer}
        empty={<NoStopsState routeId={dayBook.routeId} isFiltered={stops.length > 0} />}
      />
      {noOrderCustomer && (
        <NoOrderSheet
          dayBookId={dayBook.id}
          customer={noOrderCustomer}
          onClose={() => setNoOrderCustomer(null)}
        />
      )}
    </>
  );
}
