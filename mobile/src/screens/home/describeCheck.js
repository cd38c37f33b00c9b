import { MAX_VERIFIED_ACCURACY_M } from '@pheri/domain/attendance/createAttendance.js';
import { joinDetails } from '../../locales/joinDetails.js';

const METRES_PER_KM = 1000;

export function describeDistance(t, distanceM) {
  if (distanceM < METRES_PER_KM)
    return t('home.attendance.metres', { value: Math.round(distanceM) });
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

/** Returns why `check` is unverified, and what would verify it. */
export function describeUnverifiedCause(t, { distanceM, accuracyM, radiusM, isMocked }) {
  if (distanceM === null) return t('home.attendance.causes.noReference');
  if (isMocked) return t('home.attendance.causes.mocked');
  if (accuracyM > MAX_VERIFIED_ACCURACY_M) {
    return t('home.attendance.causes.inaccurate', { distance: describeDistance(t, accuracyM) });
  }
  return t('home.attendance.causes.tooFar', { distance: describeDistance(t, radiusM) });
}
