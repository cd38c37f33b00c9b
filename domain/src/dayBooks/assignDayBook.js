import { assertNewId, assertUnreferenced, requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { checkActive } from '../review/overrides.js';
import { checkDayBookOpen, findDayBook } from './dayBookAccess.js';

const DAY_BOOK_DEFAULTS = {
  deliveryRouteIds: [],
  status: 'assigned',
  openedAt: null,
  closedAt: null,
  closedBy: null,
  notes: null,
  expectedCashPaise: 0,
  countedCashPaise: null,
  receivedCashPaise: null,
  acceptedDifferencePaise: 0,
  differenceReason: null,
  cashReceivedBy: null,
  staffWriteOffPaise: 0,
};

const ENTRY_QUERIES = [
  'anySaleOfDayBook',
  'anyCollectionOfDayBook',
  'anyCreditNoteOfDayBook',
  'anyVisitOfDayBook',
  'openReviewItemsByDayBook',
];

async function saveAssignment(repository, context, dayBook) {
  const { id, employeeId, date } = dayBook;
  const route = await requireRecord(repository, 'route', dayBook.routeId);
  for (const routeId of dayBook.deliveryRouteIds) await requireRecord(repository, 'route', routeId);
  const employee = await requireRecord(repository, 'user', employeeId);
  checkActive(context, 'user', employee);

  const existing = await findDayBook(repository, employeeId, date);
  if (existing && existing.id !== id) {
    throw new RuleError('ALREADY_EXISTS', `user ${employeeId} has a dayBook dated ${date}`, {
      cause: 'dayBook',
      name: employee.name,
      date,
    });
  }

  // routeName is a copy, since staff keep their day books after losing access to the route.
  repository.putRecord('dayBook', { ...dayBook, routeName: route.name });
  await context.sendNotification({
    type: 'dayBookAssigned',
    userId: employeeId,
    refId: id,
    params: { routeName: route.name, date },
  });
}

export async function createDayBook(repository, payload, context) {
  await assertNewId(repository, 'dayBook', payload.id);
  await saveAssignment(repository, context, { ...DAY_BOOK_DEFAULTS, ...payload });
}

export async function reassignDayBook(repository, payload, context) {
  const previous = await requireRecord(repository, 'dayBook', payload.id);
  checkDayBookOpen(context, previous);
  const dayBook = { ...previous, ...payload };

  if (dayBook.routeId !== previous.routeId || dayBook.employeeId !== previous.employeeId) {
    await assertUnreferenced(repository, ENTRY_QUERIES, 'dayBook', dayBook.id);
  }
  await saveAssignment(repository, context, dayBook);
}

export async function deleteDayBook(repository, { id }, context) {
  const dayBook = await requireRecord(repository, 'dayBook', id);
  await assertUnreferenced(repository, ENTRY_QUERIES, 'dayBook', id);
  checkDayBookOpen(context, dayBook);
  repository.removeRecord('dayBook', id);
}
