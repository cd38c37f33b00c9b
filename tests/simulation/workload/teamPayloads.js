import { addDays, getMonth } from '@pheri/domain/common/indiaDate.js';
import { canOverride } from '@pheri/domain/review/overrides.js';

const isOpen = (reviewItem) => reviewItem.status === 'open';
const isClosed = (dayBook) => dayBook.status === 'closed';
const isAssigned = (dayBook) => dayBook.status === 'assigned';

function buildReviewDecision({ random, user, findRecord, pickRecord, pickOptional, pickDayBook }) {
  const approvableItem = findRecord(
    'reviewItem',
    (item) => isOpen(item) && canOverride(user.role, item.code),
  );
  const reviewItem = pickOptional(0.7, approvableItem) ?? pickRecord('reviewItem', isOpen);
  if (random.getBoolean(0.25)) return { id: reviewItem.id, status: 'discarded', reason: 'Mistake' };

  const isDayBookMissing = reviewItem.payload.dayBookId && !reviewItem.dayBookId;
  return {
    id: reviewItem.id,
    status: 'accepted',
    reason: pickOptional(0.8, 'Approved'),
    dayBookId: isDayBookMissing ? pickDayBook().id : undefined,
  };
}

function buildUserUpdate({ random, user, ownerId, findRecord, pickId, pickField }) {
  const inactiveUser = findRecord('user', ({ active }) => !active);
  if (inactiveUser) return { id: inactiveUser.id, active: true };
  return {
    id: pickId('user', ({ id }) => id !== ownerId && id !== user.id),
    ...pickField({ role: random.pickItem(['staff', 'staff', 'manager', 'admin']), active: false }),
  };
}

/** By operation name, a function from a view to a payload. */
export const TEAM_PAYLOAD_BUILDERS = {
  'business.update': ({ random, today, pickId, pickField }) => ({
    id: pickId('business'),
    ...pickField({
      lockedThroughDate: random.pickItem([addDays(today, -1), today, null]),
      invoicePrefix: random.pickItem(['INV-', '27/']),
      roundTotalsToRupee: random.getBoolean(0.7),
      staffCanEditPrices: random.getBoolean(),
    }),
  }),
  'user.update': buildUserUpdate,

  'route.create': ({ random, pickId }) => ({
    id: random.createId(),
    name: 'New route',
    defaultEmployeeId: pickId('user'),
  }),
  'route.update': ({ pickId }) => ({ id: pickId('route'), defaultEmployeeId: pickId('user') }),
  'route.delete': ({ pickId }) => ({ id: pickId('route') }),

  'dayBook.create': ({ random, today, pickId, pickOptional }) => ({
    id: random.createId(),
    date: addDays(today, random.pickItem([0, 0, 1])),
    routeId: pickId('route'),
    employeeId: pickId('user'),
    deliveryRouteIds: pickOptional(0.2, [pickId('route')]),
  }),
  'dayBook.update.reassign': ({ pickId, pickField }) => ({
    id: pickId('dayBook', isAssigned),
    ...pickField({ routeId: pickId('route'), employeeId: pickId('user') }),
  }),
  'dayBook.update.close': ({ random, now, pickDayBook }) => ({
    id: pickDayBook().id,
    status: 'closed',
    countedCashPaise: random.getInteger(0, 100_000),
    occurredAt: now,
  }),
  'dayBook.update.reopen': ({ pickId }) => ({ id: pickId('dayBook', isClosed), status: 'open' }),
  'dayBook.update.cash': ({ random, pickRecord, pickOptional }) => {
    const { id, expectedCashPaise } = pickRecord('dayBook', isClosed);
    return {
      id,
      receivedCashPaise: expectedCashPaise + random.pickItem([0, 0, 500]),
      differenceReason: pickOptional(0.3, 'Change kept'),
    };
  },
  'dayBook.delete': ({ pickId }) => ({ id: pickId('dayBook', isAssigned) }),

  'attendance.create': ({ random, now }) => ({
    id: random.createId(),
    kind: random.pickItem(['in', 'out']),
    at: now,
    lat: 18.52,
    lng: 73.85,
    accuracyM: 10,
  }),

  'incentiveRule.create': ({ random }) => ({
    id: random.createId(),
    basis: random.pickItem(['sales', 'collections']),
    percentBp: 200,
    minTargetPaise: 0,
  }),
  'incentiveRule.update': ({ pickId }) => ({ id: pickId('incentiveRule'), percentBp: 350 }),
  'incentiveRule.delete': ({ pickId }) => ({ id: pickId('incentiveRule') }),
  'incentive.create': ({ today }) => ({ month: getMonth(today) }),
  'incentive.update': ({ pickRecord }) => {
    const { id, status } = pickRecord('incentive');
    return { id, status: status === 'calculated' ? 'approved' : 'paid' };
  },

  'notification.update': ({ pickId }) => ({ id: pickId('notification'), read: true }),
  'reviewItem.update': buildReviewDecision,
};
