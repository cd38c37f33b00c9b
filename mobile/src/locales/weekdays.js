import { addDays } from '@pheri/domain/common/indiaDate.js';

const SUNDAY_DATE = '2023-01-01';

/** Monday to Sunday, numbered as in `route.visitWeekdays`. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function describeWeekday(t, weekday) {
  return t('format.shortWeekday', { value: addDays(SUNDAY_DATE, weekday) });
}

export function describeVisitDays(t, { visitWeekdays }) {
  if (visitWeekdays.length === WEEKDAYS.length) return t('routes.everyDay');
  return WEEKDAYS.filter((weekday) => visitWeekdays.includes(weekday))
    .map((weekday) => describeWeekday(t, weekday))
    .join(', ');
}
