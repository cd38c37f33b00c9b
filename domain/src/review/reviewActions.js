import { canAddEntries } from '../dayBooks/dayBookAccess.js';
import { getOperationName, OPERATIONS } from '../sync/operations.js';
import { canManage } from '../users/roles.js';
import { canOverride } from './overrides.js';

const DAY_BOOK_ENTITIES = ['sale', 'collection', 'creditNote', 'visit'];
const EDITABLE_ENTITIES = ['sale', 'collection', 'creditNote'];
// These refuse the author's role, so only an approval changes the outcome.
const REQUEST_CODES = ['CANCELLATION_NOT_ALLOWED', 'CREDIT_LIMIT_CHANGE_NOT_ALLOWED'];

// Approvals whose effect needs explaining.
const APPROVAL_ADVICE = {
  CANCELLATION_NOT_ALLOWED: 'approveCancellation',
  COLLECTION_EXCEEDS_BALANCE: 'approveAdvance',
  CREDIT_LIMIT_CHANGE_NOT_ALLOWED: 'approveCreditLimit',
  INSUFFICIENT_STOCK: 'approveNegativeStock',
};

function isMalformed({ code, details }) {
  return code === 'INVALID_PAYLOAD' && !details.cause;
}

/** Returns whether the item creates a record whose id is already in the books. */
function isDuplicate({ code, details }) {
  return code === 'ALREADY_EXISTS' && !details.cause;
}

/** Returns whether the item's day book was deleted, reassigned or never named. */
function isDayBookMissing({ entity, op, payload, dayBookId, details }) {
  if (op !== 'create' || !DAY_BOOK_ENTITIES.includes(entity) || dayBookId) return false;
  return Boolean(payload?.dayBookId) || details.cause === 'noDayBook';
}

function holdsDayBookCash({ dayBookId, paymentMode, receivedPaise }) {
  return Boolean(dayBookId) && paymentMode === 'cash' && receivedPaise > 0;
}

function canEdit(user, reviewItem, dayBook) {
  const { entity, op, payload, code } = reviewItem;
  if (op !== 'create' || !EDITABLE_ENTITIES.includes(entity)) return false;
  if (code === 'DAY_BOOK_CLOSED' && !canOverride(user.role, code)) return false;
  // The edited entry would go into another day book, or none, and take the expected cash with it.
  if (holdsDayBookCash(reviewItem) && !canAddEntries(user, dayBook)) return false;
  const { roles, schema } = OPERATIONS[getOperationName(reviewItem)];
  return roles.includes(user.role) && schema.safeParse(payload).success;
}

/**
 * Returns what `user` can do with an open `reviewItem`, the most likely action first: 'approve',
 * 'chooseDayBook', 'retry', 'adjustStock', 'edit' and 'discard'. `dayBook` is the item's, if cached.
 */
export function listReviewActions(user, reviewItem, dayBook) {
  const { code } = reviewItem;
  if (isMalformed(reviewItem) || isDuplicate(reviewItem)) return ['discard'];
  if (isDayBookMissing(reviewItem)) {
    return canManage(user) ? ['chooseDayBook', 'discard', 'retry'] : ['retry', 'discard'];
  }

  const retry = !REQUEST_CODES.includes(code) && 'retry';
  const adjustStock = code === 'INSUFFICIENT_STOCK' && canManage(user) && 'adjustStock';
  const edit = canEdit(user, reviewItem, dayBook) && 'edit';
  const actions = canOverride(user.role, code)
    ? ['approve', adjustStock, 'discard', retry, edit]
    : [retry, adjustStock, edit, 'discard'];
  return actions.filter(Boolean);
}

/** Returns the name of the next step that `user` should take on an open `reviewItem`. */
export function getReviewAdvice(user, reviewItem) {
  const { code } = reviewItem;
  if (isMalformed(reviewItem)) return 'enterAgain';
  if (isDuplicate(reviewItem)) return 'discardDuplicate';
  if (isDayBookMissing(reviewItem)) return canManage(user) ? 'chooseDayBook' : 'askForDayBook';
  if (canOverride(user.role, code)) return APPROVAL_ADVICE[code] ?? 'approve';
  if (code === 'INSUFFICIENT_STOCK') return canManage(user) ? 'adjustStock' : 'askForStock';
  if (canOverride('manager', code)) return 'askManager';
  return canOverride('admin', code) ? 'askAdmin' : 'retry';
}
