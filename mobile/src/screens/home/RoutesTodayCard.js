import { sortBy } from '@pheri/domain/common/lists.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { summarizeEntries } from '@pheri/domain/dayBooks/summarizeEntries.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Column, Row } from '../../components/Flex.js';
import { Panel } from '../../components/Panel.js';
import { ProgressTrack } from '../../components/ProgressTrack.js';
import { SPACING } from '../../constants/theme.js';
import { useRecord, useRecords, useRecordsBy } from '../../hooks/storeHooks.js';
import { useCachedEntries } from '../../hooks/useDayBookEntries.js';
import { useStops } from '../../hooks/useStops.js';
import { useToday } from '../../hooks/useToday.js';
import { describeLastSync } from '../../locales/describeLastSync.js';
import { joinDetails } from '../../locales/joinDetails.js';

function RouteProgressRow({ dayBook, overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, employeeId, routeName } = dayBook;
  const employee = useRecord('user', employeeId);
  const entries = useCachedEntries(dayBook);
  const { stops, visitedCount } = useStops(dayBook, entries);
  const isClosed = dayBook.status === 'closed';

  return (
    <TouchableRipple
      role="button"
      onPress={() => navigation.navigate('DayBook', { dayBookId: id })}
    >
      <Column gap={SPACING.tiny} style={styles.row}>
        <Row>
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            {routeName}
          </AppText>
          <AppText variant="strong">
            {formatShortMoney(summarizeEntries(entries).salesPaise)}
          </AppText>
        </Row>
        <ProgressTrack
          value={visitedCount}
          total={stops.length}
          label={routeName}
          edge={isClosed ? 'success' : undefined}
        />
        <AppText variant="caption" tone="muted">
          {joinDetails(
            employee?.name,
            t('home.ratio', { value: visitedCount, total: stops.length }),
            isClosed && t('dayBooks.statuses.closed'),
            overview &&
              describeLastSync(t, overview.lastSyncedAtByUserId[employeeId], overview.serverTime),
          )}
        </AppText>
      </Column>
    </TouchableRipple>
  );
}

/** Each of today's day books with its progress and, given an `overview`, its phone's last sync. */
export function RoutesTodayCard({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRoutes = useRecords('route').length > 0;
  const dayBooks = useRecordsBy('dayBook', 'date', useToday());

  if (dayBooks.length === 0) {
    return (
      <Panel isFlush>
        <EmptyState
          icon="book-open-variant"
          title={t('dayBooks.noneAssigned')}
          message={t('home.routes.emptyHint')}
          actionLabel={t('dayBooks.assign.title')}
          onAction={hasRoutes ? () => navigation.navigate('AssignDay') : undefined}
        />
      </Panel>
    );
  }
  return (
    <Panel isFlush style={styles.card}>
      <AppText variant="title" role="heading" style={styles.row}>
        {t('home.routes.title')}
      </AppText>
      {sortBy(dayBooks, (dayBook) => dayBook.routeName).map((dayBook) => (
        <RouteProgressRow key={dayBook.id} dayBook={dayBook} overview={overview} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.tiny },
  row: { paddingHorizontal: 14, paddingVertical: SPACING.small },
  name: { flex: 1 },
});
