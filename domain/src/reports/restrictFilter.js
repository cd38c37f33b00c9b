import { RuleError } from '../common/RuleError.js';
import { canManage } from '../users/roles.js';

/** Returns `filter` limited to what `user` may see: for staff, their own work. */
export function restrictFilter(user, filter) {
  if (canManage(user)) return filter;
  if (filter.employeeId && filter.employeeId !== user.id) {
    throw new RuleError('FORBIDDEN', `Role staff may not read employeeId ${filter.employeeId}`);
  }
  return { ...filter, employeeId: user.id };
}
