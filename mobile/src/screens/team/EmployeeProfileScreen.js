import { summarizeChecks } from '@pheri/domain/attendance/attendanceDays.js';
import { getMonth, getMonthRange } from '@pheri/domain/common/indiaDate.js';
import { sortByName } from '@pheri/domain/common/lists.js';
import { canManageRole } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { EmployeeAvatar } from '../../components/EmployeeAvatar.js';
import { IconAction } from '../../components/IconAction.js';
import { ListRow } from '../../components/ListRow.js';
import { MissingRecord } from '../../components/MissingRecord.js';
import { Notice } from '../../components/Notice.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { PerformanceTiles } from '../../components/PerformanceTiles.js';
import { LoadingIndicator } from '../../components/RemoteStatus.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SyncingScrollBody } from '../../components/ScrollBody.js';
import { StackScreen } from '../../components/StackScreen.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { useServices } from '../../context/RuntimeContext.js';
import {
  useCurrentUser,
  usePendingEntry,
  useRecord,
  useRecordsBy,
} from '../../hooks/storeHooks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useOverview } from '../../hooks/useOverview.js';
import { useReport } from '../../hooks/useReport.js';
import { useToday } from '../../hooks/useToday.js';
import { describeCheckTimes } from '../../locales/attendanceTexts.js';
import { describeError } from '../../locales/describeError.js';
import { describeLastSync } from '../../locales/describeLastSync.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeVisitDays } from '../../locales/weekdays.js';
import { AccountRows } from './AccountRows.js';
import { useShareSignIn } from './useShareSignIn.js';

function ContactRows({ employee, overview }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const shareSignIn = useShareSignIn();
  const { runAction: callEmployee } = useAsyncAction(() => links.callPhone(employee.phone));
  const lastSync =
    overview &&
    describeLastSync(t, overview.lastSyncedAtByUserId[employee.id], overview.serverTime);

  return (
    <RowGroup>
      <ListRow
        leading={<EmployeeAvatar employee={employee} />}
        title={employee.name}
        subtitle={joinDetails(t(`common.roles.${employee.role}`), lastSync)}
        trailing={
          <PendingBadge recordId={employee.id}>
            {!employee.active && <StatusBadge label={t('common.inactive')} />}
          </PendingBadge>
        }
      />
      {Boolean(employee.phone) && (
        <ListRow
          icon="phone-outline"
          title={employee.phone}
          subtitle={t('team.call')}
          onPress={callEmployee}
        />
      )}
      <ListRow
        icon="email-outline"
        title={employee.email}
        subtitle={t('team.signInEmail')}
        trailing={
          <IconAction
            icon="share-variant-outline"
            tone="brand"
            label={t('team.added.share')}
            onPress={() => shareSignIn(employee)}
          />
        }
      />
    </RowGroup>
  );
}

function MonthPerformance({ filter }) {
  const { t } = useTranslation();
  const { report, query } = useReport('employee-performance', filter);

  if (!report && query.error) {
    const isOffline = query.error.code === 'NETWORK';
    return (
      <Notice
        icon="cloud-off-outline"
        message={isOffline ? t('team.performanceOffline') : describeError(t, query.error)}
      >
        <AppButton mode="text" label={t('common.tryAgain')} onPress={() => query.refetch()} />
      </Notice>
    );
  }
  if (!report) return <LoadingIndicator />;
  if (report.rows.length === 0) return <AppText tone="muted">{t('team.noEntries')}</AppText>;
  return <PerformanceTiles type="employee-performance" filter={filter} />;
}

function WorkSection({ employeeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const routes = useRecordsBy('route', 'defaultEmployeeId', employeeId);
  const dayBook = useRecordsBy('dayBook', 'employeeId', employeeId).find(
    ({ date }) => date === today,
  );
  const checks = useRecordsBy('attendance', 'userId', employeeId).filter(
    ({ date }) => date === today,
  );
  const checkTimes = describeCheckTimes(t, summarizeChecks(checks));
  const filter = { employeeId, from: getMonthRange(getMonth(today)).from, to: today };
  const openReport = () => navigation.navigate('EmployeePerformance', filter);

  return (
    <>
      <AppText variant="strong" role="heading">
        {t('team.thisMonth')}
      </AppText>
      <MonthPerformance filter={filter} />
      <RowGroup>
        <ListRow
          icon="book-open-variant"
          title={t('dayBooks.title')}
          subtitle={dayBook && joinDetails(t('common.today'), dayBook.routeName)}
          onPress={() => navigation.navigate('DayBooks', { employeeId })}
        />
        <ListRow
          icon="calendar-check-outline"
          title={t('attendance.title')}
          subtitle={joinDetails(t('common.today'), checkTimes || t('home.attendance.notCheckedIn'))}
          onPress={() => navigation.navigate('Attendance', { userId: employeeId })}
        />
        <ListRow icon="chart-bar" title={t('team.report')} onPress={openReport} />
      </RowGroup>
      <AppText variant="strong" role="heading">
        {t('routes.title')}
      </AppText>
      {routes.length === 0 && <AppText tone="muted">{t('team.noRoutes')}</AppText>}
      <RowGroup>
        {sortByName(routes).map((route) => (
          <ListRow
            key={route.id}
            icon="map-marker-path"
            title={route.name}
            subtitle={describeVisitDays(t, route)}
            onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function EmployeeProfileScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const employee = useRecord('user', params.userId);
  const isDeactivationUnsent = usePendingEntry(params.userId)?.item.payload.active === false;
  const { data: overview, refetch } = useOverview();
  if (!employee) return <MissingRecord title={t('team.profile')} />;

  const editAction = canManageRole(user, employee.role) && (
    <IconAction
      icon="pencil-outline"
      label={t('team.edit')}
      onPress={() => navigation.navigate('EmployeeForm', { userId: employee.id })}
    />
  );

  return (
    <StackScreen title={t('team.profile')} actions={editAction}>
      <SyncingScrollBody onRefresh={refetch}>
        <ContactRows employee={employee} overview={overview} />
        <WorkSection employeeId={employee.id} />
        {isDeactivationUnsent && <Notice tone="warning" message={t('team.deactivation.unsent')} />}
        <AccountRows employee={employee} overview={overview} />
      </SyncingScrollBody>
    </StackScreen>
  );
}
