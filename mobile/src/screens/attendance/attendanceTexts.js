import { listUnverifiedCauses } from '@pheri/domain/attendance/attendanceDays.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeDistance } from '../home/describeCheck.js';

/** Returns 'In 9:05 am · Out 6:10 pm', or '' without a check. */
export function describeCheckTimes(t, { checkIn, checkOut }) {
  return joinDetails(
    checkIn && t('attendance.inAt', { time: checkIn.at }),
    checkOut && t('attendance.outAt', { time: checkOut.at }),
  );
}

/** Returns why `check` is unverified, as in '2 km away · Weak GPS signal'. */
export function describeCauses(t, check) {
  const distance = describeDistance(t, check.distanceM ?? 0);
  return joinDetails(
    ...listUnverifiedCauses(check).map((cause) => t(`attendance.causes.${cause}`, { distance })),
  );
}
