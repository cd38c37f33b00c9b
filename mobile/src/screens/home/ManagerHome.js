import { isAdmin } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { SyncingScrollBody } from '../../components/ScrollBody.js';
import { SyncNotices } from '../../components/SyncNotices.js';
import { useIsOnline } from '../../context/RuntimeContext.js';
import { useCurrentUser, useRecords } from '../../hooks/storeHooks.js';
import { useEntryDayBook } from '../../hooks/useEntryDayBook.js';
import { useOverview } from '../../hooks/useOverview.js';
import { UnfinishedSales } from '../sales/UnfinishedSales.js';
import { AttendanceCard } from './AttendanceCard.js';
import { AttentionList } from './AttentionList.js';
import { BusinessTiles } from './BusinessTiles.js';
import { RoutesTodayCard } from './RoutesTodayCard.js';
import { SetupCard } from './SetupCard.js';
import { TodayDayBookCard } from './TodayDayBookCard.js';

export function ManagerHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const ownDayBook = useEntryDayBook();
  const hasRoutes = useRecords('route').length > 0;
  const isOnline = useIsOnline();
  const { data, isSuccess, refetch } = useOverview();
  // An overview that cannot be refreshed would go on saying "synced just now".
  const overview = isOnline && isSuccess ? data : undefined;

  return (
    <SyncingScrollBody onRefresh={refetch}>
      <SyncNotices />
      {isAdmin(user) && <SetupCard />}
      <UnfinishedSales />
      {ownDayBook && (
        <TodayDayBookCard
          dayBook={ownDayBook}
          onOpen={() => navigation.navigate('DayBook', { dayBookId: ownDayBook.id })}
        />
      )}
      <BusinessTiles overduePaise={overview?.overduePaise} />
      <AttentionList />
      <RoutesTodayCard overview={overview} />
      <AttendanceCard isOptional />
      {!ownDayBook && hasRoutes && (
        <AppButton
          icon="book-plus-outline"
          label={t('home.dayBook.startOwn')}
          onPress={() => navigation.navigate('DayBookForm', { employeeId: user.id })}
        />
      )}
    </SyncingScrollBody>
  );
}
