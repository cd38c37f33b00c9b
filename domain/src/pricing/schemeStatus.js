import { addDays } from '../common/indiaDate.js';
import { getEarliestEndDate } from './schemeHandlers.js';

export function isSchemeWithdrawn(scheme) {
  return scheme.endDate < scheme.startDate;
}

/** Returns 'running', 'upcoming' or 'ended'. A withdrawn scheme has ended. */
export function getSchemeStatus(scheme, today) {
  if (isSchemeWithdrawn(scheme) || scheme.endDate < today) return 'ended';
  return scheme.startDate > today ? 'upcoming' : 'running';
}

/** Returns the `endDate` that stops `scheme` at once and keeps the past days on which it ran. */
export function getWithdrawalEndDate(scheme, today) {
  return scheme.startDate < today ? addDays(today, -1) : getEarliestEndDate(scheme, today);
}
