import { RuleError } from '@pheri/domain/common/RuleError.js';
import { signInSchema } from '@pheri/domain/users/userSchemas.js';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

const MS_PER_MINUTE = 60 * 1000;

function createLimiter(description, options) {
  const minuteCount = Math.ceil(options.windowMs / MS_PER_MINUTE);
  const message = `The limit is ${options.limit} ${description} in ${minuteCount} minutes`;
  return rateLimit({
    keyGenerator: (request) => ipKeyGenerator(request.ip),
    handler: (_request, _response, next) =>
      next(new RuleError('RATE_LIMITED', message, { minuteCount })),
    ...options,
  });
}

function getEmailAndAddress(request) {
  const email = request.user?.email ?? signInSchema.shape.email.safeParse(request.body?.email).data;
  return `${email} ${ipKeyGenerator(request.ip)}`;
}

/** Limits wrong passwords for each pair of e-mail address and client address. */
export function createPasswordLimiter(limits) {
  return createLimiter('failed sign-ins', {
    limit: limits.maxFailedSignInCount,
    windowMs: limits.failedSignInWindowMs,
    keyGenerator: getEmailAndAddress,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => response.statusCode !== 401,
  });
}

export function createRegistrationLimiter(limits) {
  return createLimiter('registrations', {
    limit: limits.maxRegistrationCount,
    windowMs: limits.registrationWindowMs,
  });
}
