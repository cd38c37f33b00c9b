import { addDays } from '../common/indiaDate.js';
import { groupBy, sortBy, sortByName } from '../common/lists.js';
import { canManage } from '../users/roles.js';

/** Returns `{ checkIn, checkOut, unverifiedCheck }` from one user's `checks` of one day. */
export function summarizeChecks(checks = []) {
  const checkIn = checks.find((check) => check.kind === 'in');
  const checkOut = checks.find((check) => check.kind === 'out');
  const unverifiedCheck = [checkIn, checkOut].find((check) => check && !check.verified);
  return { checkIn, checkOut, unverifiedCheck };
}

/** Returns the ids of the active staff, and of anyone with one of a day's `dayBooks` or `checks`. */
function getExpectedUserIds({ users, dayBooks, checks }) {
  return new Set([
    ...users.filter((user) => user.active && !canManage(user)).map((user) => user.id),
    ...dayBooks.map((dayBook) => dayBook.employeeId),
    ...checks.map((check) => check.userId),
  ]);
}

/** Returns `user` and the fields of `summarizeChecks` for everyone expected on one day, by name. */
export function listDayAttendance({ users, dayBooks, checks }) {
  const expectedIds = getExpectedUserIds({ users, dayBooks, checks });
  const checksByUserId = groupBy(checks, (check) => check.userId);
  return sortByName(users)
    .filter((user) => expectedIds.has(user.id))
    .map((user) => ({ user, ...summarizeChecks(checksByUserId.get(user.id)) }));
}

/** Counts the `rows` of `listDayAttendance`. */
export function countAttendance(rows) {
  return {
    expectedCount: rows.length,
    checkedInCount: rows.filter((row) => row.checkIn).length,
    unverifiedCount: rows.filter((row) => row.unverifiedCheck).length,
  };
}

/**
 * Returns `date` and the fields of `summarizeChecks` for each day from `today` back to the oldest
 * check-in in one user's `checks`. A page of history can end with a check-out whose check-in is on
 * the next page; that day is left out.
 */
export function listEmployeeDays(checks, today) {
  const oldestCheckIn = sortBy(checks, (check) => check.date).find(({ kind }) => kind === 'in');
  if (!oldestCheckIn) return [];

  const checksByDate = groupBy(checks, (check) => check.date);
  const days = [];
  for (let date = today; date >= oldestCheckIn.date; date = addDays(date, -1)) {
    days.push({ date, ...summarizeChecks(checksByDate.get(date)) });
  }
  return days;
}
