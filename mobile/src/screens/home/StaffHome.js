import { sumBy } from '@pheri/domain/common/lists.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { summarizeDues } from '@pheri/domain/overview/overviewFigures.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LeftOpenNotice } from '../../components/LeftOpenNotice.js';
import { ListRow } from '../../components/ListRow.js';
import { MetricTile, MetricTiles } from '../../components/MetricTile.js';
import { Panel } from '../../components/Panel.js';
import { SyncingScrollBody } from '../../components/ScrollBody.js';
import { SyncNotices } from '../../components/SyncNotices.js';
import { useCurrentUser, useRecordsBy, useTable } from '../../hooks/storeHooks.js';
import { useEntryDayBook } from '../../hooks/useEntryDayBook.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';
import { describeError } from '../../locales/describeError.js';
import { UnfinishedSales } from '../sales/UnfinishedSales.js';
import { AttendanceCard } from './AttendanceCard.js';
import { TodayDayBookCard } from './TodayDayBookCard.js';
import { TodayTiles } from './TodayTiles.js';
import { useTodaySummary } from './useTodaySummary.js';

/** The dues and undelivered orders of one route or, without `routeId`, of all the user's routes. */
function RouteTiles({ routeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customerTable = useTable('customer');
  const customers = routeId
    ? customerTable.listRecordsBy('routeId', routeId)
    : customerTable.listRecords();
  const customerIds = new Set(customers.map((customer) => customer.id));
  const orders = useRecordsBy('sale', 'status', 'confirmed').filter((order) =>
    customerIds.has(order.customerId),
  );
  const { duePaise, debtorCount } = summarizeDues(customers);

  return (
    <>
      <MetricTile
        edge="warning"
        label={routeId ? t('home.tiles.dueOnRoute') : t('home.tiles.dueOnRoutes')}
        value={formatShortMoney(duePaise)}
        caption={t('common.shops', { count: debtorCount })}
        onPress={() => navigation.navigate('Customers', { filter: 'due', routeId })}
      />
      <MetricTile
        edge="info"
        label={t('home.tiles.orders')}
        value={String(orders.length)}
        caption={formatShortMoney(sumBy(orders, (order) => order.totalPaise))}
        onPress={() => navigation.navigate('Deliveries', { routeId })}
      />
    </>
  );
}

function NoDayBookCard() {
  const { t } = useTranslation();
  return (
    <Panel isFlush>
      <ListRow
        icon="book-open-variant"
        title={t('dayBooks.noneAssigned')}
        subtitle={t('dayBooks.noneAssignedHint')}
      />
    </Panel>
  );
}

function ReviewCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useReviewEntries();
  if (entries.length === 0) return null;

  return (
    <Panel isFlush>
      <ListRow
        icon="alert-circle-outline"
        iconTone="warning"
        title={t('home.attention.review', { count: entries.length })}
        subtitle={describeError(t, entries.at(-1))}
        onPress={() => navigation.navigate('NeedsReview')}
      />
    </Panel>
  );
}

export function StaffHome() {
  const navigation = useNavigation();
  const dayBook = useEntryDayBook();
  const user = useCurrentUser();
  const summary = useTodaySummary(user.id);
  const isSingleRoute = dayBook?.deliveryRouteIds.length === 0;

  return (
    <SyncingScrollBody>
      <SyncNotices />
      <AttendanceCard />
      <LeftOpenNotice />
      <UnfinishedSales />
      {dayBook ? (
        <TodayDayBookCard dayBook={dayBook} onOpen={() => navigation.navigate('DayBookTab')} />
      ) : (
        <NoDayBookCard />
      )}
      <MetricTiles>
        <TodayTiles summary={summary} employeeId={user.id} />
        <RouteTiles routeId={isSingleRoute ? dayBook.routeId : undefined} />
      </MetricTiles>
      <ReviewCard />
    </SyncingScrollBody>
  );
}
