import { RuleError } from '@pheri/domain/common/RuleError.js';
import { isDatabaseUnavailable } from '../config/database.js';

// Any other RuleError is bad input: 400.
const STATUS_BY_CODE = {
  INVALID_CREDENTIALS: 401,
  INVALID_TOKEN: 401,
  USER_INACTIVE: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  RATE_LIMITED: 429,
};

function describeError(error) {
  if (error instanceof RuleError) {
    const { code, message, details } = error;
    return { status: STATUS_BY_CODE[code] ?? 400, code, message, details };
  }
  if (error.type === 'entity.too.large') {
    const message = `The request body exceeds the limit of ${error.limit} bytes`;
    return { status: 400, code: 'INVALID_PAYLOAD', message, details: { maxBytes: error.limit } };
  }
  // Express and its body parser mark their errors with a status. Their messages may quote the body.
  if (error.status === 404) {
    return { status: 404, code: 'NOT_FOUND', message: 'The file does not exist' };
  }
  if (error.status >= 400 && error.status < 500) {
    return {
      status: 400,
      code: 'INVALID_PAYLOAD',
      message: `Malformed request: ${error.type ?? error.name}`,
    };
  }
  if (isDatabaseUnavailable(error)) {
    return { status: 503, code: 'UNAVAILABLE', message: 'The database is unavailable' };
  }
  return { status: 500, code: 'INTERNAL_ERROR', message: 'The request failed on the server' };
}

export function handleUnknownRoute(request) {
  throw new RuleError('NOT_FOUND', `No endpoint for ${request.method} at this path`);
}

/** Returns middleware that answers every error as `{ error: { code, message, details? } }`. */
export function createErrorHandler(logger) {
  return function handleError(error, request, response, _next) {
    const { status, ...body } = describeError(error);
    if (status >= 500) logger.error({ error, path: request.path }, 'Request failed');
    // A download that fails midway must not look complete.
    if (response.headersSent) response.destroy();
    else response.status(status).type('json').json({ error: body });
  };
}
