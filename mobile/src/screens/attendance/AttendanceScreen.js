import { sortByName } from '@pheri/domain/common/lists.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordSelectField } from '../../components/form/RecordSelectField.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useCurrentUser, useRecords } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { DayAttendanceList } from './DayAttendanceList.js';
import { EmployeeAttendanceList } from './EmployeeAttendanceList.js';

const VIEWS = ['day', 'employee'];

function TeamAttendance({ params }) {
  const { t } = useTranslation();
  const today = useToday();
  const user = useCurrentUser();
  const employees = useRecords('user');
  const [view, setView] = useState(params?.userId ? 'employee' : 'day');
  const [date, setDate] = useState(params?.date ?? today);
  const [selectedId, setSelectedId] = useState(params?.userId);

  function selectEmployee(userId) {
    setSelectedId(userId);
    setView('employee');
  }

  const viewControl = (
    <SegmentedControl
      options={VIEWS.map((value) => ({ value, label: t(`attendance.views.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );
  if (view === 'day') {
    return (
      <DayAttendanceList
        header={viewControl}
        date={date}
        onChangeDate={setDate}
        onSelectEmployee={selectEmployee}
      />
    );
  }

  const firstStaff = sortByName(employees).find(
    (employee) => employee.active && !canManage(employee),
  );
  const userId = selectedId ?? firstStaff?.id ?? user.id;
  return (
    <EmployeeAttendanceList
      userId={userId}
      header={
        <>
          {viewControl}
          <RecordSelectField
            label={t('attendance.employee')}
            records={employees}
            value={userId}
            onChange={setSelectedId}
          />
        </>
      }
    />
  );
}

/** Managers start at `params.userId` or else at `params.date`. Staff see only their own attendance. */
export default function AttendanceScreen({ route: { params } }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <StackScreen title={t('attendance.title')}>
      {canManage(user) ? (
        <TeamAttendance params={params} />
      ) : (
        <EmployeeAttendanceList userId={user.id} />
      )}
    </StackScreen>
  );
}
