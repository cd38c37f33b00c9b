import { listEmployeeDays } from '@pheri/domain/attendance/attendanceDays.js';
import { addDays } from '@pheri/domain/common/indiaDate.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { RecordList } from '../../components/RecordList.js';
import { OlderRecordsFooter } from '../../components/RemoteStatus.js';
import { useRecordHistory } from '../../hooks/remoteHooks.js';
import { useRecordsBy, useStoreState } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { mergeRecords } from '../../services/mergeRecords.js';
import { AttendanceRow } from './AttendanceRow.js';

const getDayKey = (day) => day.date;

/** The attendance of `userId`, newest first, below `header`. */
export function EmployeeAttendanceList({ header, userId }) {
  const { t } = useTranslation();
  const today = useToday();
  const historyStartDate = useStoreState((state) => state.historyStartDate);
  const cachedChecks = useRecordsBy('attendance', 'userId', userId);
  const { records: olderChecks, query } = useRecordHistory('attendance', {
    userId,
    to: addDays(historyStartDate, -1),
  });
  const days = useMemo(
    () => listEmployeeDays(mergeRecords(cachedChecks, olderChecks), today),
    [cachedChecks, olderChecks, today],
  );

  return (
    <RecordList
      records={days}
      getKey={getDayKey}
      renderRow={(day) => (
        <AttendanceRow
          attendance={day}

          title={t('attendance.day', { date: day.date })}
        />
      )}
      header={header}
      footer={<OlderRecordsFooter query={query} />}
      empty={
        query.isSuccess ? (
          <EmptyState
            icon="calendar-blank-outline"
            title={t('attendance.empty')}
            message={t('attendance.emptyHint')}
          />
        ) : null
      }
    />
  );
}
