import { sortBy, sortByName } from '@pheri/domain/common/lists.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { AppIcon } from '../../components/AppIcon.js';
import { AttendanceBadge } from '../../components/AttendanceBadge.js';
import { EmployeeAvatar } from '../../components/EmployeeAvatar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { useCurrentUser, useRecords } from '../../hooks/storeHooks.js';
import { useDayAttendance } from '../../hooks/useDayAttendance.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useToday } from '../../hooks/useToday.js';
import { describeCheckTimes } from '../../locales/attendanceTexts.js';
import { joinDetails } from '../../locales/joinDetails.js';

const getSearchText = ({ name, email, phone }) => `${name} ${email} ${phone ?? ''}`;

function EmployeeBadge({ employee, attendance }) {
  const { t } = useTranslation();
  if (!employee.active) return <StatusBadge label={t('common.inactive')} />;
  if (!attendance) return <AppIcon name="chevron-right" />;
  return <AttendanceBadge attendance={attendance} />;
}

export default function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const user = useCurrentUser();
  const employees = useRecords('user');
  const { rows } = useDayAttendance(useToday());
  const attendanceByUserId = useMemo(() => new Map(rows?.map((row) => [row.user.id, row])), [rows]);
  const sortedEmployees = useMemo(
    () => sortBy(sortByName(employees), (employee) => (employee.active ? 0 : 1)),
    [employees],
  );
  const matches = useSearch(sortedEmployees, getSearchText, query);
  const activeCount = employees.filter((employee) => employee.active).length;
  const inactiveCount = employees.length - activeCount;

  function renderRow(employee) {
    const attendance = attendanceByUserId.get(employee.id);
    return (
      <ListRow
        leading={<EmployeeAvatar employee={employee} />}
        title={employee.name}
        titleTone={employee.active ? 'text' : 'muted'}
        subtitle={joinDetails(
          t(`common.roles.${employee.role}`),
          employee.id === user.id && t('team.you'),
          attendance && describeCheckTimes(t, attendance),
        )}
        trailing={
          <PendingBadge recordId={employee.id}>
            <EmployeeBadge employee={employee} attendance={attendance} />
          </PendingBadge>
        }
        onPress={() => navigation.navigate('EmployeeProfile', { userId: employee.id })}
      />
    );
  }

  return (
    <StackScreen
      title={t('team.title')}
      subtitle={joinDetails(
        t('team.activeCount', { activeCount }),
        inactiveCount > 0 && t('team.inactiveCount', { inactiveCount }),
      )}
    >
      <RecordList
        records={matches}
        renderRow={renderRow}
        header={<SearchField placeholder={t('team.search')} value={query} onChange={setQuery} />}
        empty={<EmptyState icon="magnify" title={t('common.noMatches')} />}
      />
      <ActionBar>
        <AppButton
          fills
          mode="filled"
          icon="account-plus-outline"
          label={t('team.add')}
          onPress={() => navigation.navigate('EmployeeForm')}
        />
      </ActionBar>
    </StackScreen>
  );
}
