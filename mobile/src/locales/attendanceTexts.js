import { listUnverifiedCauses } from '@pheri/domain/attendance/listUnverifiedCauses.js';
import { joinDetails } from './joinDetails.js';

const METRES_PER_KM = 1000;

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

export function describeDistance(t, distanceM) {
  if (distanceM < METRES_PER_KM) {
    return t('home.attendance.metres', { value: Math.round(distanceM) });
  }
  return t('home.attendance.kilometres', { value: Number((distanceM / METRES_PER_KM).toFixed(1)) });
}

function describePosition(t, { distanceM, referenceCustomerName: name }) {
  if (distanceM === null) return undefined;
  const distance = describeDistance(t, distanceM);
  return name
    ? t('home.attendance.fromShop', { distance, name })
    : t('home.attendance.fromOffice', { distance });
}

/** Returns 'Verified · 42 m from the office'. */
export function describeCheck(t, check) {
  const status = check.verified ? t('home.attendance.verified') : t('home.attendance.unverified');
  return joinDetails(status, describePosition(t, check));
}
