import { sumBy } from '@pheri/domain/common/lists.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { groupOrdersByRoute } from '@pheri/domain/routes/groupOrdersByRoute.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { useRecords, useRecordsBy, useTable } from '../../hooks/storeHooks.js';
import { useEntryDayBook } from '../../hooks/useEntryDayBook.js';
import { useSearch } from '../../hooks/useSearch.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { useDeliveryReviewEntry } from './useDeliveryReviewEntry.js';

const getSearchText = (order) => `${order.customerName} ${order.invoiceNo}`;

function OrderBadge({ order }) {
  const { t } = useTranslation();
  const reviewEntry = useDeliveryReviewEntry(order.id);
  if (reviewEntry) return <StatusBadge tone="warning" label={t('review.title')} />;
  return (
    <PendingBadge recordId={order.id}>
      {order.balancePaise === 0 && (
        <StatusBadge tone="success" label={t('entries.saleStatuses.paid')} />
      )}
    </PendingBadge>
  );
}

function OrderRow({ order, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="truck-outline"
      title={order.customerName}
      subtitle={joinDetails(order.invoiceNo, t('format.shortDate', { value: order.date }))}
      value={formatShortMoney(order.totalPaise)}
      trailing={<OrderBadge order={order} />}
      onPress={onPress}
    />
  );
}

export default function DeliveriesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const allOrders = useRecordsBy('sale', 'status', 'confirmed');
  const routes = useRecords('route');
  const customerTable = useTable('customer');
  const groups = useMemo(
    () => groupOrdersByRoute(allOrders, routes, customerTable.getRecord),
    [allOrders, routes, customerTable],
  );
  const ownDayBook = useEntryDayBook();
  const [routeId, setRouteId] = useState(params?.routeId ?? ownDayBook?.routeId);
  const group = groups.find(({ route }) => route.id === routeId);
  const [query, setQuery] = useState('');
  const matches = useSearch(allOrders, getSearchText, query);

  if (groups.length === 0) {
    return (
      <StackScreen title={t('deliveries.title')}>
        <EmptyState
          icon="truck-check-outline"
          title={t('deliveries.empty')}
          message={t('deliveries.emptyHint')}
        />
      </StackScreen>
    );
  }

  const routeOrders = group?.orders ?? groups.flatMap(({ orders }) => orders);
  const shownOrders = query ? matches : routeOrders;
  const totalPaise = sumBy(shownOrders, (order) => order.totalPaise);
  const routeOptions = groups.map(({ route, orders }) => ({
    value: route.id,
    label: `${route.name} (${orders.length})`,
  }));
  const openLoadSheet = () => navigation.navigate('LoadSheet', { routeId: group.route.id });

  return (
    <StackScreen
      title={t('deliveries.title')}
      subtitle={t('deliveries.summary', { count: shownOrders.length, totalPaise })}
      actions={
        group &&
        !query && (
          <AppButton
            mode="text"
            icon="clipboard-list-outline"
            label={t('invoices.loadSheet.title')}
            onPress={openLoadSheet}
          />
        )
      }
    >
      <RecordList
        records={shownOrders}
        renderRow={(order) => (
          <OrderRow
            order={order}
            onPress={() => navigation.navigate('DeliverOrder', { saleId: order.id })}
          />
        )}
        header={
          <>
            <SearchField placeholder={t('deliveries.search')} value={query} onChange={setQuery} />
            {!query && (
              <ChoiceChips
                options={[{ value: null, label: t('common.all') }, ...routeOptions]}
                value={group?.route.id ?? null}
                onChange={setRouteId}
              />
            )}
          </>
        }
        empty={<EmptyState icon="magnify" title={t('common.noMatches')} />}
      />
    </StackScreen>
  );
}
