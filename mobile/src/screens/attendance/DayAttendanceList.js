import { countAttendance } from '@pheri/domain/attendance/attendanceDays.js';
import { addDays } from '@pheri/domain/common/indiaDate.js';
import { useTranslation } from 'react-i18next';
import { EmployeeAvatar } from '../../components/EmployeeAvatar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Row } from '../../components/Flex.js';
import { DateField } from '../../components/form/DateField.js';
import { IconAction } from '../../components/IconAction.js';
import { MetricTile, MetricTiles } from '../../components/MetricTile.js';
import { RecordList } from '../../components/RecordList.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { SPACING } from '../../constants/theme.js';
import { useDayAttendance } from '../../hooks/useDayAttendance.js';
import { useToday } from '../../hooks/useToday.js';
import { AttendanceRow } from './AttendanceRow.js';

const getRowKey = (row) => row.user.id;

function DayTiles({ rows }) {
  const { t } = useTranslation();
  const { checkedInCount, expectedCount, unverifiedCount } = countAttendance(rows);
  return (
    <MetricTiles>
      <MetricTile
        edge="success"
        label={t('home.tiles.checkedIn')}
        value={t('home.ratio', { value: checkedInCount, total: expectedCount })}
      />
      <MetricTile
        edge="warning"
        label={t('home.attendance.unverified')}
        value={String(unverifiedCount)}
      />
    </MetricTiles>
  );
}

/** Everyone's attendance on `date`, below `header`. */
export function DayAttendanceList({ header, date, onChangeDate, onSelectEmployee }) {
  const { t } = useTranslation();
  const today = useToday();
  const { rows, query } = useDayAttendance(date);
  const isToday = date === today;
  // A past day on which nobody checked in was a day off, not a day of absences.
  const visibleRows = rows && (isToday || rows.some((row) => row.checkIn)) ? rows : [];

  const renderRow = (row) => (
    <AttendanceRow
      attendance={row}
      isPastWorkday={!isToday}
      title={row.user.name}
      leading={<EmployeeAvatar employee={row.user} />}
      onPressWithoutCheck={() => onSelectEmployee(row.user.id)}
    />
  );

  return (
    <RecordList
      records={visibleRows}
      getKey={getRowKey}
      renderRow={renderRow}
      header={
        <>
          {header}
          <Row gap={SPACING.tiny} align="flex-end">
            <DateField
              fills
              label={isToday ? t('common.today') : t('format.weekday', { value: date })}
              value={date}
              maximumDate={today}
              onChange={onChangeDate}
            />
            <IconAction
              icon="chevron-left"
              label={t('attendance.previousDay')}
              onPress={() => onChangeDate(addDays(date, -1))}
            />
            <IconAction
              icon="chevron-right"
              label={t('attendance.nextDay')}
              disabled={date >= today}
              onPress={() => onChangeDate(addDays(date, 1))}
            />
          </Row>
          {visibleRows.length > 0 && <DayTiles rows={visibleRows} />}
        </>
      }
      empty={
        rows ? (
          <EmptyState
            icon="calendar-blank-outline"
            title={t('attendance.nobody')}
            message={t('attendance.emptyHint')}
          />
        ) : (
          <RemoteStatus query={query} />
        )
      }
    />
  );
}
