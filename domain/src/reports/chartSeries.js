import { addDays, getMonth } from '../common/indiaDate.js';
import { groupBy, sumBy } from '../common/lists.js';
import { PAISE_PER_RUPEE } from '../common/money.js';
import { countRangeDays } from './dateRanges.js';

const MAX_DAILY_POINT_COUNT = 62;
const AXIS_INTERVAL_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

/**
 * Returns `{ period, points }`, with a `{ date, amountPaise }` for every day of `range`, empty days
 * too. For a long range `period` is 'month' instead of 'day', and each point sums a month.
 */
export function buildDateSeries(rows, amountField, range) {
  const amountsByDate = new Map(rows.map((row) => [row.date, row[amountField]]));
  const dayPoints = Array.from({ length: countRangeDays(range) }, (_, dayIndex) => {
    const date = addDays(range.from, dayIndex);
    return { date, amountPaise: amountsByDate.get(date) ?? 0 };
  });
  if (dayPoints.length <= MAX_DAILY_POINT_COUNT) return { period: 'day', points: dayPoints };

  const months = groupBy(dayPoints, (point) => getMonth(point.date));
  const points = Array.from(months.values(), (days) => ({
    date: days[0].date,
    amountPaise: sumBy(days, (day) => day.amountPaise),
  }));
  return { period: 'month', points };
}

/** Returns evenly spaced round amounts, highest first, that span 0 and all of `amountsPaise`. */
export function listAxisTicks(amountsPaise) {
  const minPaise = Math.min(0, ...amountsPaise);
  const maxPaise = Math.max(PAISE_PER_RUPEE, ...amountsPaise);
  const minStep = Math.max(PAISE_PER_RUPEE, (maxPaise - minPaise) / AXIS_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep);

  const topIndex = Math.ceil(maxPaise / step);
  const tickCount = topIndex - Math.floor(minPaise / step) + 1;
  return Array.from({ length: tickCount }, (_, index) => (topIndex - index) * step);
}
