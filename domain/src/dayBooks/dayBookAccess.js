import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { refuseUnlessOverridden } from '../review/overrides.js';
import { joinKey } from '../sync/queries.js';
import { canManage, isAdmin } from '../users/roles.js';

/** A day book that closed after the server first received the item counts as open for it. */
export function isDayBookOpenForItem(context, dayBook) {
  return dayBook.status !== 'closed' || dayBook.id === context.openDayBookId;
}

export function checkDayBookOpen(context, dayBook) {
  if (isDayBookOpenForItem(context, dayBook) || isAdmin(context.user)) return;
  const details = { dayBookId: dayBook.id, date: dayBook.date };
  refuseUnlessOverridden(
    context,
    new RuleError('DAY_BOOK_CLOSED', `dayBook ${dayBook.id} is closed`, details),
  );
}

export function canUseDayBook(user, dayBook) {
  return canManage(user) || dayBook.employeeId === user.id;
}

/** Returns whether `user` can add an entry to `dayBook`, if there is one, without an override. */
export function canAddEntries(user, dayBook) {
  if (!dayBook) return false;
  return canUseDayBook(user, dayBook) && (dayBook.status !== 'closed' || isAdmin(user));
}

/** Staff collect in `dayBook`. A manager's collection needs none. */
export function canAddCollection(user, dayBook) {
  return canManage(user) || canAddEntries(user, dayBook);
}

/** Returns the day book if the user may use it, or the approver of the item named it. */
export async function requireOwnDayBook(repository, context, dayBookId) {
  const dayBook = await requireRecord(repository, 'dayBook', dayBookId);
  if (!canUseDayBook(context.user, dayBook) && dayBookId !== context.approval?.dayBookId) {
    throw new RuleError('FORBIDDEN', `dayBook ${dayBookId} belongs to another employee`, {
      cause: 'otherDayBook',
    });
  }
  return dayBook;
}

/** Moves an assigned day book to `open`. */
export function startDayBook(repository, dayBook, time) {
  if (dayBook.status !== 'assigned') return;
  repository.putRecord('dayBook', { ...dayBook, status: 'open', openedAt: time });
}

export async function findDayBook(repository, employeeId, date) {
  const [dayBook] = await repository.listRecords(
    'dayBooksByEmployeeDate',
    joinKey(employeeId, date),
  );
  return dayBook;
}
