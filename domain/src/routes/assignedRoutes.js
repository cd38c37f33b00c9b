import { toIndiaDate } from '../common/indiaDate.js';
import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { refuseUnlessOverridden } from '../review/overrides.js';
import { canManage } from '../users/roles.js';

/** Returns the route of `dayBook` followed by the other routes of its delivery round. */
export function getDayBookRouteIds(dayBook) {
  return [...new Set([dayBook.routeId, ...dayBook.deliveryRouteIds])];
}

/**
 * Returns the routes of which `userId` is the default employee, or for which they have a day book
 * that is unclosed or dated `today` or later.
 */
export async function listAssignedRouteIds(repository, userId, today) {
  const routes = await repository.listRecords('routesByDefaultEmployee', userId);
  const dayBooks = await repository.listRecords('currentDayBooksByEmployee', userId);
  const dayBookRouteIds = dayBooks
    .filter((dayBook) => dayBook.status !== 'closed' || dayBook.date >= today)
    .flatMap(getDayBookRouteIds);
  return [...new Set([...routes.map((route) => route.id), ...dayBookRouteIds])];
}

/** Refuses staff who act on a customer outside their assigned routes and outside `dayBook`. */
export async function checkCustomerOnRoute(repository, context, customer, dayBook) {
  const { user } = context;
  if (canManage(user)) return;
  if (dayBook && getDayBookRouteIds(dayBook).includes(customer.routeId)) return;

  const routeIds = await listAssignedRouteIds(repository, user.id, toIndiaDate(context.now));
  if (routeIds.includes(customer.routeId)) return;

  const message = `route ${customer.routeId} is not assigned to user ${user.id}`;
  refuseUnlessOverridden(context, new RuleError('CUSTOMER_NOT_ON_ROUTE', message));
}

/** Returns the customer, after `checkCustomerOnRoute`. */
export async function requireCustomerOnRoute(repository, context, customerId, dayBook) {
  const customer = await requireRecord(repository, 'customer', customerId);
  await checkCustomerOnRoute(repository, context, customer, dayBook);
  return customer;
}
