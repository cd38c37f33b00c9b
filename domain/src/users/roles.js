import { RuleError } from '../common/RuleError.js';

export const ADMIN_ROLES = ['admin'];
export const MANAGER_ROLES = ['admin', 'manager'];
export const ALL_ROLES = ['admin', 'manager', 'staff'];

export function isAdmin(user) {
  return user.role === 'admin';
}

/** Returns whether `user` is a manager or an admin. */
export function canManage(user) {
  return MANAGER_ROLES.includes(user.role);
}

/** Returns whether `user` may add, edit or reset the password of a user with `role`. */
export function canManageRole(user, role) {
  return isAdmin(user) || (canManage(user) && role === 'staff');
}

export function assertRole(user, allowedRoles) {
  if (!allowedRoles.includes(user.role)) {
    const message = `Role ${user.role} is not one of: ${allowedRoles.join(', ')}`;
    throw new RuleError('FORBIDDEN', message);
  }
}

export function assertCanManageRole(user, role) {
  if (!canManageRole(user, role)) {
    throw new RuleError('FORBIDDEN', `Role ${user.role} may not manage users with role ${role}`);
  }
}
