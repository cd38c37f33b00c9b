import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getMonthRange,
} from '../common/indiaDate.js';
import { MAX_REPORT_DAY_COUNT } from '../common/limits.js';

// A range is `{ from, to }`, and includes both dates.

export function countRangeDays({ from, to }) {
  return countDaysBetween(from, to) + 1;
}

export function isValidRange(range) {
  return range.from <= range.to && countRangeDays(range) <= MAX_REPORT_DAY_COUNT;
}

/** Returns the range of each preset, by name. */
export function getPresetRanges(today) {
  const month = getMonth(today);
  const yesterday = addDays(today, -1);
  // India's financial year starts on 1 April, three months after the calendar year.
  const financialYear = addMonths(month, -3).slice(0, 4);
  return {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    week: { from: addDays(today, -6), to: today },
    month: { from: getMonthRange(month).from, to: today },
    lastMonth: getMonthRange(addMonths(month, -1)),
    financialYear: { from: `${financialYear}-04-01`, to: today },
  };
}

/** Returns the first of `presetNames` whose range on `today` equals `range`, if any. */
export function findPresetName(presetNames, range, today) {
  const ranges = getPresetRanges(today);
  return presetNames.find(
    (name) => ranges[name].from === range.from && ranges[name].to === range.to,
  );
}
