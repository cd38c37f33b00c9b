import { resolveEntryTime } from '../business/entryTime.js';
import { RuleError } from '../common/RuleError.js';
import { requireCustomerOnRoute } from '../routes/assignedRoutes.js';
import { canManage } from '../users/roles.js';
import { checkDayBookOpen, requireOwnDayBook, startDayBook } from './dayBookAccess.js';

/** Returns the fields that sales, collections, visits and credit notes have in common. */
export function buildEntryFields(context, { id, customer, dayBook, time, date }) {
  return {
    id,
    clientId: context.clientId,
    dayBookId: dayBook?.id ?? null,
    employeeId: dayBook?.employeeId ?? context.user.id,
    customerId: customer.id,
    customerName: customer.name,
    routeId: customer.routeId,
    date,
    createdAt: time,
    receivedAt: context.receivedAt,
    createdBy: context.user.id,
  };
}

async function getEntryDayBook(repository, context, dayBookId) {
  if (!dayBookId) {
    if (canManage(context.user)) return null;
    throw new RuleError('FORBIDDEN', 'Role staff requires a dayBookId', { cause: 'noDayBook' });
  }
  const dayBook = await requireOwnDayBook(repository, context, dayBookId);
  checkDayBookOpen(context, dayBook);
  return dayBook;
}

/**
 * Does what every new sale, collection and visit starts with: checks access to the day book and
 * the customer, dates the entry, and opens the day book. Returns `{ customer, entryFields }`.
 */
export async function beginEntry(repository, context, { id, dayBookId, customerId, createdAt }) {
  const dayBook = await getEntryDayBook(repository, context, dayBookId);
  const customer = await requireCustomerOnRoute(repository, context, customerId, dayBook);
  const { time, date } = await resolveEntryTime(repository, context, createdAt, dayBook?.date);
  if (dayBook) startDayBook(repository, dayBook, time);

  return {
    customer,
    entryFields: buildEntryFields(context, { id, customer, dayBook, time, date }),
  };
}
