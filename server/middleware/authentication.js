import { RuleError } from '@pheri/domain/common/RuleError.js';
import { assertRole } from '@pheri/domain/users/roles.js';
import { authenticateToken } from '../services/auth/tokens.js';

/** Returns middleware that sets `request.account` and `request.user` from the bearer token. */
export function createAuthenticator(dependencies) {
  return async function authenticateRequest(request, _response, next) {
    const accessToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    request.account = await authenticateToken(dependencies, accessToken);
    request.user = request.account.user;
    next();
  };
}

export function requireBusiness({ user }, _response, next) {
  if (!user.businessId) throw new RuleError('FORBIDDEN', `user ${user.id} has no business`);
  next();
}

/** Returns middleware that refuses users whose role is not in `allowedRoles`. */
export function allowRoles(allowedRoles) {
  return function checkRole(request, _response, next) {
    assertRole(request.user, allowedRoles);
    next();
  };
}
