import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Dates are 'YYYY-MM-DD' strings in India time, which is a fixed offset with no daylight saving.
const INDIA_OFFSET_MS = 330 * 60 * 1000;
const MS_PER_DAY = 24 * 60 * 60 * 1000;

function formatUtcDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns India's wall clock at `time` (a Date or ISO string) as 'YYYY-MM-DDTHH:mm:ss'. */
export function toIndiaDateTime(time) {
  return new Date(new Date(time).getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 19);
}

/** Returns the business date of `time`, a Date or ISO string. */
export function toIndiaDate(time) {
  return toIndiaDateTime(time).slice(0, 10);
}

/** Returns the UTC ISO time at which India's clock shows `clockTime` ('HH:mm') on `date`. */
export function toUtcTime(date, clockTime) {
  return new Date(`${date}T${clockTime}:00+05:30`).toISOString();
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Returns the number of days from `startDate` to `endDate`: 0 for the same date. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** Returns the 'YYYY-MM' month of `date`. */
export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return getMonth(formatUtcDate(Date.UTC(year, monthNumber - 1 + monthCount)));
}

/** Returns the first and last date of `month`. */
export function getMonthRange(month) {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/**
 * Formats a date, or a `toIndiaDateTime` result, with a date-fns `pattern` and `locale`. The default
 * gives '8 Jan 2027'.
 */
export function formatDate(date, pattern = 'd MMM yyyy', locale = undefined) {
  return format(parseISO(date), pattern, { locale });
}
