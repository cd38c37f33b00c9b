import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { IconAction } from '../../components/IconAction.js';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecord, useSortedRecords } from '../../hooks/storeHooks.js';
import { useSearch } from '../../hooks/useSearch.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeVisitDays } from '../../locales/weekdays.js';
import { useRouteCustomers } from './useRouteCustomers.js';

const getSearchText = (route) => `${route.name} ${route.area}`;

function RouteRow({ route, onPress }) {
  const { t } = useTranslation();
  const employee = useRecord('user', route.defaultEmployeeId);
  const customers = useRouteCustomers(route);

  return (
    <ListRow
      icon="map-marker-path"
      title={route.name}
      subtitle={joinDetails(employee?.name, describeVisitDays(t, route)) || route.area}
      value={t('common.shops', { count: customers.length })}
      trailing={<PendingBadge recordId={route.id} />}
      onPress={onPress}
    />
  );
}

export default function RoutesScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const routes = useSortedRecords('route');
  const matches = useSearch(routes, getSearchText, query);
  const openForm = () => navigation.navigate('RouteForm');
  const openRoute = (routeId) => navigation.navigate('RouteDetail', { routeId });

  const emptyState = query ? (
    <EmptyState icon="magnify" title={t('common.noMatches')} />
  ) : (
    <EmptyState
      icon="map-marker-path"
      title={t('routes.empty')}
      message={t('routes.emptyHint')}
      actionLabel={t('routes.add')}
      onAction={openForm}
    />
  );

  return (
    <StackScreen
      title={t('routes.title')}
      actions={<IconAction icon="plus" label={t('routes.new')} onPress={openForm} />}
    >
      <RecordList
        records={matches}
        renderRow={(route) => <RouteRow route={route} onPress={() => openRoute(route.id)} />}
        header={
          routes.length > 0 && (
            <SearchField placeholder={t('routes.search')} value={query} onChange={setQuery} />
          )
        }
        empty={emptyState}
      />
    </StackScreen>
  );
}
