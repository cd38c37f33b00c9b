import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { describeCauses, describeCheckTimes } from './attendanceTexts.js';

/** `attendance` has the fields of `summarizeChecks`. Only a past workday has absences. */
export function AttendanceBadge({ attendance: { checkIn, unverifiedCheck }, isPastWorkday }) {
  const { t } = useTranslation();
  if (unverifiedCheck)
    return <StatusBadge tone="warning" label={t('home.attendance.unverified')} />;
  if (checkIn) return <StatusBadge tone="success" label={t('attendance.present')} />;
  return (
    <StatusBadge
      label={isPastWorkday ? t('attendance.absent') : t('home.attendance.notCheckedIn')}
    />
  );
}

/** One employee's day. It opens the unverified check if there is one, and otherwise the check-in. */
export function AttendanceRow({ attendance, isPastWorkday, title, leading, onPressWithoutCheck }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checkIn, checkOut, unverifiedCheck } = attendance;
  const check = unverifiedCheck ?? checkIn;
  const lines = [
    describeCheckTimes(t, attendance),
    unverifiedCheck &&
      `${t(`attendance.kinds.${unverifiedCheck.kind}`)}: ${describeCauses(t, unverifiedCheck)}`,
  ];
  const openCheck = () => navigation.navigate('AttendanceCheck', { attendanceId: check.id });

  return (
    <ListRow
      leading={leading}
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        <PendingBadge recordId={(checkOut ?? checkIn)?.id}>
          <AttendanceBadge attendance={attendance} isPastWorkday={isPastWorkday} />
        </PendingBadge>
      }
      onPress={check ? openCheck : onPressWithoutCheck}
    />
  );
}
