import { toIndiaDate } from '../common/indiaDate.js';
import { getBusiness } from '../common/records.js';

// A phone whose clock was reset reports a date before this one.
const EARLIEST_PLAUSIBLE_DATE = '2020-01-01';

export function isDateLocked(business, date) {
  return business.lockedThroughDate !== null && date <= business.lockedThroughDate;
}

/**
 * Returns the `{ time, date }` under which an event is booked. That is `phoneTime`, unless it is
 * missing, in the future or before `earliestDate`: then it is the time of receipt. An event that
 * would fall in a locked period is booked now.
 */
export async function resolveEntryTime(repository, context, phoneTime, earliestDate) {
  const isPlausible =
    phoneTime !== undefined &&
    phoneTime <= context.receivedAt &&
    toIndiaDate(phoneTime) >= (earliestDate ?? EARLIEST_PLAUSIBLE_DATE);
  const reportedTime = isPlausible ? phoneTime : context.receivedAt;

  const business = await getBusiness(repository, context);
  const time = isDateLocked(business, toIndiaDate(reportedTime)) ? context.now : reportedTime;
  return { time, date: toIndiaDate(time) };
}
