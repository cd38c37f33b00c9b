import { useTranslation } from 'react-i18next';
import { StatusBadge } from './StatusBadge.js';

/** `attendance` has the fields of `summarizeChecks`. Only a past workday has absences. */
export function AttendanceBadge({ attendance: { checkIn, unverifiedCheck }, isPastWorkday }) {
  const { t } = useTranslation();
  if (unverifiedCheck) {
    return <StatusBadge tone="warning" label={t('home.attendance.unverified')} />;
  }
  if (checkIn) return <StatusBadge tone="success" label={t('attendance.present')} />;
  return (
    <StatusBadge
      label={isPastWorkday ? t('attendance.absent') : t('home.attendance.notCheckedIn')}
    />
  );
}
