import pino from 'pino';

// A database error quotes its statement and values, which may be password hashes or customers'
// data, so it is logged by its codes alone.
function serializeError(error) {
  if (error.sql || error.fatal) {
    return { type: 'DatabaseError', code: error.code, sqlState: error.sqlState };
  }
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Returns a JSON logger that writes to `destination`, by default standard output. */
export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
