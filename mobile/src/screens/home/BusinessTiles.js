import { countAttendance } from '@pheri/domain/attendance/attendanceDays.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import {
  compareWithLastWeek,
  OVERDUE_DAY_COUNT,
  summarizeDues,
} from '@pheri/domain/overview/overviewFigures.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricTile, MetricTiles } from '../../components/MetricTile.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useRecords, useStoreState } from '../../hooks/storeHooks.js';
import { useDayAttendance } from '../../hooks/useDayAttendance.js';
import { useToday } from '../../hooks/useToday.js';
import { TodayTiles } from './TodayTiles.js';
import { useTodaySummary } from './useTodaySummary.js';

function OutstandingTile({ overduePaise }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customers = useRecords('customer');
  const { duePaise, debtorCount } = useMemo(() => summarizeDues(customers), [customers]);
  const isAgeKnown = overduePaise !== undefined;

  function openList() {
    // The aged report needs the server, as `overduePaise` does.
    if (isAgeKnown) navigation.navigate('Reports', { type: 'outstanding' });
    else navigation.navigate('Customers', { filter: 'due' });
  }

  return (
    <MetricTile
      edge="warning"
      label={t('home.tiles.outstanding')}
      value={formatShortMoney(duePaise)}
      caption={
        overduePaise > 0
          ? t('home.tiles.overdue', { amountPaise: overduePaise, dayCount: OVERDUE_DAY_COUNT })
          : t('common.shops', { count: debtorCount })
      }
      onPress={openList}
    />
  );
}

function CheckedInTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useToday();
  const { rows = [] } = useDayAttendance(date);
  const { checkedInCount, expectedCount, unverifiedCount } = countAttendance(rows);
  const caption =
    unverifiedCount > 0
      ? t('home.tiles.unverified', { unverifiedCount })
      : t('home.tiles.allVerified');

  return (
    <MetricTile
      edge="info"
      label={t('home.tiles.checkedIn')}
      value={t('home.ratio', { value: checkedInCount, total: expectedCount })}
      caption={checkedInCount > 0 && caption}
      onPress={() => navigation.navigate('Attendance', { date })}
    />
  );
}

/** The whole business today. `overduePaise` is undefined while the server cannot be reached. */
export function BusinessTiles({ overduePaise }) {
  const { getNow } = useServices();
  const sales = useRecords('sale');
  const historyStartDate = useStoreState((state) => state.historyStartDate);
  const summary = useTodaySummary();
  const changePercent = compareWithLastWeek(summary.salesPaise, {
    sales,
    now: getNow(),
    historyStartDate,
  });

  return (
    <MetricTiles>
      <TodayTiles summary={summary} changePercent={changePercent} />
      <OutstandingTile overduePaise={overduePaise} />
      <CheckedInTile />
    </MetricTiles>
  );
}
