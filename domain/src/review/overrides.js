import { RuleError } from '../common/RuleError.js';
import { ADMIN_ROLES, MANAGER_ROLES } from '../users/roles.js';

const OVERRIDING_ROLES = {
  ADJUSTMENT_NOT_ALLOWED: MANAGER_ROLES,
  CANCELLATION_NOT_ALLOWED: MANAGER_ROLES,
  COLLECTION_EXCEEDS_BALANCE: MANAGER_ROLES,
  CREDIT_LIMIT_CHANGE_NOT_ALLOWED: MANAGER_ROLES,
  CREDIT_LIMIT_EXCEEDED: MANAGER_ROLES,
  CUSTOMER_NOT_ON_ROUTE: MANAGER_ROLES,
  DISCOUNT_NOT_ALLOWED: MANAGER_ROLES,
  PRICE_NOT_ALLOWED: MANAGER_ROLES,
  RECORD_INACTIVE: MANAGER_ROLES,
  DAY_BOOK_CLOSED: ADMIN_ROLES,
  INSUFFICIENT_STOCK: ADMIN_ROLES,
};

/** Returns whether a user with `role` may override the refusal `code` by giving a reason. */
export function canOverride(role, code) {
  return OVERRIDING_ROLES[code]?.includes(role) ?? false;
}

/**
 * Throws `error` unless `context.approval` overrides its code. An override is added to
 * `context.overrides`, which the handler stores on its record.
 */
export function refuseUnlessOverridden(context, error) {
  const { approval, overrides } = context;
  if (!approval?.reason || !canOverride(approval.user.role, error.code)) throw error;

  if (overrides.some((override) => override.code === error.code)) return;
  const { id: byUserId, name: byUserName } = approval.user;
  overrides.push({ code: error.code, byUserId, byUserName, reason: approval.reason });
}

/** Refuses with RECORD_INACTIVE if a product, customer or user is deactivated. */
export function checkActive(context, entity, record) {
  if (record.active) return;
  const details = { id: record.id, name: record.name };
  const error = new RuleError('RECORD_INACTIVE', `${entity} ${record.id} is inactive`, details);
  refuseUnlessOverridden(context, error);
}
