import { addMonths, getMonth, getMonthRange } from '../common/indiaDate.js';
import { isDateLocked } from './entryTime.js';

export function isMonthFinished(month, today) {
  return month < getMonth(today);
}

export function isMonthLocked(business, month) {
  return isDateLocked(business, getMonthRange(month).to);
}

/** Returns the `lockedThroughDate` that locks `month` and every month before it. */
export function getLockDate(month) {
  return getMonthRange(month).to;
}

/** Returns the `lockedThroughDate` that unlocks `month` and every month after it. */
export function getUnlockDate(month) {
  return getLockDate(addMonths(month, -1));
}
