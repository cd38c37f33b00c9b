import { listDayAttendance } from '@pheri/domain/attendance/attendanceDays.js';
import { useMemo } from 'react';
import { useRecords, useRecordsBy, useStoreState } from './storeHooks.js';
import { useCompleteRecords } from './useCompleteRecords.js';

/** Returns `{ records, query }` for the checks of `date`; see `useCompleteRecords`. */
export function useDayChecks(date) {
  const cachedRecords = useRecordsBy('attendance', 'date', date);
  const isCached = useStoreState((state) => date >= state.historyStartDate);
  return useCompleteRecords('attendance', { from: date, to: date }, { cachedRecords, isCached });
}

/** Returns `{ rows, query }`. `rows` are those of `listDayAttendance`, once all checks are known. */
export function useDayAttendance(date) {
  const users = useRecords('user');
  const dayBooks = useRecordsBy('dayBook', 'date', date);
  const { records: checks, query } = useDayChecks(date);
  const rows = useMemo(
    () => checks && listDayAttendance({ users, dayBooks, checks }),
    [users, dayBooks, checks],
  );
  return { rows, query };
}
