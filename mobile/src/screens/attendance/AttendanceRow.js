import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AttendanceBadge } from '../../components/AttendanceBadge.js';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { describeCauses, describeCheckTimes } from '../../locales/attendanceTexts.js';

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
