import knex from 'knex';

const MAX_CONNECTION_COUNT = 10;
// Below the phone's 20 s timeout, so the phone receives the 503.
const ACQUIRE_TIMEOUT_MS = 10_000;

const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EPIPE',
  'ETIMEDOUT',
];
// SQLSTATE classes 22 and 23 are data exceptions and constraint violations. MySQL reports a failed
// CHECK, an invalid string and a truncation under other states.
const DATA_ERROR_STATE_PATTERN = /^2[23]/;
const DATA_ERROR_NUMBERS = [3819, 1366, 1265];

// A pull needs one snapshot for its whole transaction, whatever the server's default level.
function setIsolationLevel(connection, callback) {
  connection.query('SET SESSION TRANSACTION ISOLATION LEVEL REPEATABLE READ', (error) =>
    callback(error, connection),
  );
}

/** Returns a knex instance. Dates, times and JSON arrive as strings, and sums as numbers. */
export function connectDatabase(databaseUrl, logger) {
  const logWarning = (message) => logger?.warn(message);
  return knex({
    client: 'mysql2',
    connection: {
      uri: databaseUrl,
      charset: 'utf8mb4',
      dateStrings: true,
      decimalNumbers: true,
      jsonStrings: true,
    },
    pool: { min: 0, max: MAX_CONNECTION_COUNT, afterCreate: setIsolationLevel },
    acquireConnectionTimeout: ACQUIRE_TIMEOUT_MS,
    compileSqlOnError: false,
    log: { warn: logWarning, error: logWarning },
  });
}

/** Runs `callback(database)` on a connection pool that is closed afterwards. */
export async function runWithDatabase(databaseUrl, callback) {
  const database = connectDatabase(databaseUrl);
  try {
    return await callback(database);
  } finally {
    await database.destroy();
  }
}

/** Returns whether `error` is a fault of the database or its connection, and not of the data. */
export function isDatabaseUnavailable(error) {
  if (error.sqlState) {
    return (
      !DATA_ERROR_STATE_PATTERN.test(error.sqlState) && !DATA_ERROR_NUMBERS.includes(error.errno)
    );
  }
  return (
    Boolean(error.fatal) ||
    error.name === 'KnexTimeoutError' ||
    NETWORK_ERROR_CODES.includes(error.code)
  );
}
