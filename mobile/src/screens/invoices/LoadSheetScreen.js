import { formatShortMoney } from '@pheri/domain/common/money.js';
import { buildLoadSheet } from '@pheri/domain/routes/buildLoadSheet.js';
import { groupOrdersByRoute } from '@pheri/domain/routes/groupOrdersByRoute.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { MetricTile, MetricTiles } from '../../components/MetricTile.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useBusiness, useRecord, useRecordsBy, useTable } from '../../hooks/storeHooks.js';
import { useSearch } from '../../hooks/useSearch.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { buildLoadSheetDocument } from '../../services/documents/buildLoadSheetDocument.js';
import { shareDocument } from '../../services/documents/shareDocument.js';

const getSearchText = (row) => row.name;

/** Returns the undelivered orders of `route`, which is undefined once the user has lost it. */
function useRouteOrders(route) {
  const orders = useRecordsBy('sale', 'status', 'confirmed');
  const customers = useTable('customer');
  return useMemo(() => {
    const [group] = groupOrdersByRoute(orders, route ? [route] : [], customers.getRecord);
    return group?.orders ?? [];
  }, [orders, customers, route]);
}

function LoadSheetRow({ row }) {
  const { t } = useTranslation();
  const { freeQty, shortQty } = row;
  const shortage = t('invoices.loadSheet.short', { quantity: describeQuantity(t, row, shortQty) });

  return (
    <ListRow
      title={row.name}
      subtitle={joinDetails(
        t('stock.inStockValue', { quantity: describeQuantity(t, row, row.stockQty) }),
        freeQty > 0 && t('invoices.loadSheet.includesFree', { freeQty }),
      )}
      value={describeQuantity(t, row, row.qty)}
      trailing={shortQty > 0 && <StatusBadge tone="error" label={shortage} />}
    />
  );
}

function LoadSheetTotals({ loadSheet, orderCount }) {
  const { t } = useTranslation();
  const { rows, totalPaise, shortProductCount } = loadSheet;
  const isShort = shortProductCount > 0;

  return (
    <MetricTiles>
      <MetricTile
        label={t('invoices.loadSheet.orders')}
        value={String(orderCount)}
        caption={formatShortMoney(totalPaise)}
        edge="info"
      />
      <MetricTile
        label={t('invoices.loadSheet.products')}
        value={String(rows.length)}
        caption={
          isShort
            ? t('invoices.loadSheet.shortCount', { shortProductCount })
            : t('invoices.loadSheet.allInStock')
        }
        captionTone={isShort ? 'error' : 'muted'}
        edge={isShort ? 'error' : 'success'}
      />
    </MetricTiles>
  );
}

export default function LoadSheetScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { share, getNow } = useServices();
  const business = useBusiness();
  const route = useRecord('route', params.routeId);
  const products = useTable('product');
  const orders = useRouteOrders(route);
  const loadSheet = useMemo(() => buildLoadSheet(orders, products.getRecord), [orders, products]);
  const [query, setQuery] = useState('');
  const matches = useSearch(loadSheet.rows, getSearchText, query);
  const hasOrders = orders.length > 0;

  function shareLoadSheet() {
    const content = { business, routeName: route.name, loadSheet, orders, now: getNow() };
    return shareDocument(share, buildLoadSheetDocument(t, content));
  }

  const emptyState = hasOrders ? (
    <EmptyState icon="magnify" title={t('common.noMatches')} />
  ) : (
    <EmptyState
      icon="truck-check-outline"
      title={t('invoices.loadSheet.empty')}
      message={t('invoices.loadSheet.emptyHint')}
    />
  );

  return (
    <StackScreen title={t('invoices.loadSheet.title')} subtitle={route?.name}>
      <RecordList
        records={matches}
        renderRow={(row) => <LoadSheetRow row={row} />}
        header={
          hasOrders && (
            <>
              <LoadSheetTotals loadSheet={loadSheet} orderCount={orders.length} />
              <SearchField placeholder={t('products.search')} value={query} onChange={setQuery} />
            </>
          )
        }
        empty={emptyState}
      />
      {hasOrders && (
        <ActionBar>
          <AppButton
            fills
            mode="filled"
            icon="share-variant-outline"
            label={t('documents.sharePdf')}
            onPress={shareLoadSheet}
          />
        </ActionBar>
      )}
    </StackScreen>
  );
}
