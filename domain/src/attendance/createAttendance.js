import { getPlausibleTime } from '../business/entryTime.js';
import { toIndiaDate } from '../common/indiaDate.js';
import { sortBy } from '../common/lists.js';
import { assertNewId, getBusiness, requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { findDayBook, startDayBook } from '../dayBooks/dayBookAccess.js';
import { sortRouteCustomers } from '../routes/sortRouteCustomers.js';
import { joinKey } from '../sync/queries.js';
import { calculateDistanceM } from './calculateDistanceM.js';
import { listUnverifiedCauses } from './listUnverifiedCauses.js';

async function assertCheckOrder(repository, userId, date, kind) {
  const checks = await repository.listRecords('attendanceByUserDate', joinKey(userId, date));
  const kinds = checks.map((check) => check.kind);

  if (kind === 'in' && kinds.includes('in')) {
    throw new RuleError('ALREADY_CHECKED_IN', `user ${userId} has a check-in dated ${date}`);
  }
  if (kind === 'out' && !kinds.includes('in')) {
    throw new RuleError('INVALID_STATE', `user ${userId} has no check-in dated ${date}`, {
      cause: 'notCheckedIn',
    });
  }
  if (kind === 'out' && kinds.includes('out')) {
    throw new RuleError('INVALID_STATE', `user ${userId} has a check-out dated ${date}`, {
      cause: 'alreadyCheckedOut',
    });
  }
}

async function findFirstCustomer(repository, dayBook) {
  if (!dayBook) return undefined;
  const route = await requireRecord(repository, 'route', dayBook.routeId);
  const customers = await repository.listRecords('customersByRoute', route.id);
  return sortRouteCustomers(route, customers).find((customer) => customer.active);
}

/** Returns whichever of the office and `customer` has a location and is nearer to `position`. */
function findNearestReference(position, business, customer) {
  const references = [
    { customerName: null, lat: business.officeLat, lng: business.officeLng },
    { customerName: customer?.name, lat: customer?.lat, lng: customer?.lng },
  ]
    .filter((reference) => reference.lat != null && reference.lng != null)
    .map((reference) => ({ ...reference, distanceM: calculateDistanceM(position, reference) }));
  return sortBy(references, (reference) => reference.distanceM)[0];
}

export async function createAttendance(repository, { isMocked = false, ...payload }, context) {
  const userId = context.user.id;
  await assertNewId(repository, 'attendance', payload.id);
  const time = getPlausibleTime(context, payload.at);
  const date = toIndiaDate(time);
  await assertCheckOrder(repository, userId, date, payload.kind);

  const business = await getBusiness(repository, context);
  const dayBook = await findDayBook(repository, userId, date);
  const firstCustomer = await findFirstCustomer(repository, dayBook);
  const reference = findNearestReference(payload, business, firstCustomer);
  const check = {
    ...payload,
    isMocked,
    distanceM: reference?.distanceM ?? null,
    radiusM: business.attendanceRadiusM,
  };
  const verified = listUnverifiedCauses(check).length === 0;

  repository.putRecord('attendance', {
    ...check,
    userId,
    date,
    at: time,
    receivedAt: context.receivedAt,
    verified,
    referenceLat: reference?.lat ?? null,
    referenceLng: reference?.lng ?? null,
    referenceCustomerName: reference?.customerName ?? null,
  });

  if (dayBook && payload.kind === 'in') startDayBook(repository, dayBook, time);
  if (!verified) {
    await context.sendNotification({
      type: 'unverifiedCheck',
      refId: payload.id,
      params: { date },
    });
  }
}
