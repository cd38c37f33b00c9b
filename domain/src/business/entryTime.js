import { toIndiaDate } from '../common/indiaDate.js';
import { getBusiness } from '../common/records.js';

// A phone whose clock was reset reports a date before this one.
const EARLIEST_PLAUSIBLE_DATE = '2020-01-01';

export function isDateLocked(business, date) {
  return business.lockedThroughDate !== null && date <= business.lockedThroughDate;
}

/**
 * Returns `phoneTime`, or the time of receipt if `phoneTime` is missing, in the future or before
 * `earliestDate`.
 */
export function getPlausibleTime(context, phoneTime, earliestDate = EARLIEST_PLAUSIBLE_DATE) {
  const isPlausible =
    phoneTime !== undefined &&
    phoneTime <= context.receivedAt &&
    toIndiaDate(phoneTime) >= earliestDate;
  return isPlausible ? phoneTime : context.receivedAt;
}

/**
 * Returns the `{ time, date }` under which an event is booked: that of `getPlausibleTime`, or now if
 * that falls in a locked period.
 */
export async function resolveEntryTime(repository, context, phoneTime, earliestDate) {
  const reportedTime = getPlausibleTime(context, phoneTime, earliestDate);
  const business = await getBusiness(repository, context);
  const time = isDateLocked(business, toIndiaDate(reportedTime)) ? context.now : reportedTime;
  return { time, date: toIndiaDate(time) };
}
