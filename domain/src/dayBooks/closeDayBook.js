import { resolveEntryTime } from '../business/entryTime.js';
import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { ADMIN_ROLES, assertRole } from '../users/roles.js';
import { checkDayBookOpen, requireOwnDayBook } from './dayBookAccess.js';
import { getCashDifferencePaise } from './dayBookCash.js';

async function notifyOfCashDifference(context, dayBook, actualCashPaise) {
  const { id, routeName, date, expectedCashPaise } = dayBook;
  if (actualCashPaise === null) return;
  if (getCashDifferencePaise(actualCashPaise, expectedCashPaise) === 0) return;
  await context.sendNotification({
    type: 'cashDifference',
    refId: id,
    params: { routeName, date, expectedCashPaise, actualCashPaise },
  });
}

async function requireClosedDayBook(repository, id) {
  const dayBook = await requireRecord(repository, 'dayBook', id);
  if (dayBook.status !== 'closed') {
    throw new RuleError('INVALID_STATE', `dayBook ${id} is ${dayBook.status}, not closed`, {
      cause: 'dayBookNotClosed',
    });
  }
  return dayBook;
}

export async function closeDayBook(repository, payload, context) {
  const dayBook = await requireOwnDayBook(repository, context, payload.id);
  checkDayBookOpen(context, dayBook);
  const { time } = await resolveEntryTime(repository, context, payload.occurredAt, dayBook.date);
  const countedCashPaise = payload.countedCashPaise ?? dayBook.countedCashPaise;

  repository.putRecord('dayBook', {
    ...dayBook,
    status: 'closed',
    closedAt: time,
    closedBy: context.user.id,
    notes: payload.notes ?? dayBook.notes,
    countedCashPaise,
  });
  await notifyOfCashDifference(context, dayBook, countedCashPaise);
}

export async function reopenDayBook(repository, { id }) {
  const dayBook = await requireClosedDayBook(repository, id);
  repository.putRecord('dayBook', { ...dayBook, status: 'open', closedAt: null, closedBy: null });
}

/**
 * Records the total cash that the employee has handed over for a closed day book. An admin's
 * `differenceReason` accepts the present difference, but not one that a late entry adds.
 */
export async function receiveDayBookCash(repository, payload, context) {
  const { id, receivedCashPaise, differenceReason = null } = payload;
  if (differenceReason) assertRole(context.user, ADMIN_ROLES);
  const dayBook = await requireClosedDayBook(repository, id);
  repository.putRecord('dayBook', {
    ...dayBook,
    receivedCashPaise,
    cashReceivedBy: context.user.id,
    acceptedDifferencePaise: differenceReason ? receivedCashPaise - dayBook.expectedCashPaise : 0,
    differenceReason,
  });
  await notifyOfCashDifference(context, dayBook, receivedCashPaise);
}
