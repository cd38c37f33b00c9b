import { RuleError } from '@pheri/domain/common/RuleError.js';
import { fromSqlTime, toSqlTime } from './rowMapping.js';

// An account holds what signing in needs, and is never synced. Once it belongs to a business, the
// user record with the same id holds the profile and role.
const ACCOUNT_SQL = `
  SELECT accounts.id, accounts.business_id AS businessId, accounts.email,
    COALESCE(users.name, accounts.registered_name) AS name, users.phone, users.role,
    COALESCE(users.active, TRUE) AS active, accounts.push_token AS pushToken,
    accounts.password_hash AS passwordHash, accounts.token_generation AS tokenGeneration,
    accounts.last_synced_at AS lastSyncedAt
  FROM accounts
  LEFT JOIN users ON users.business_id = accounts.business_id AND users.id = accounts.id
  WHERE accounts.?? = ?`;

async function findAccount(connection, column, value) {
  const [[row]] = await connection.raw(ACCOUNT_SQL, [column, value]);
  if (!row) return undefined;
  const { passwordHash, tokenGeneration, lastSyncedAt, ...user } = row;
  return {
    user: { ...user, active: Boolean(user.active) },
    passwordHash,
    tokenGeneration,
    lastSyncedAt: lastSyncedAt && fromSqlTime(lastSyncedAt),
  };
}

export function findAccountById(connection, id) {
  return findAccount(connection, 'id', id);
}

export function findAccountByEmail(connection, email) {
  return findAccount(connection, 'email', email);
}

/** Inserts an account, or throws ALREADY_EXISTS if `email` has one. */
export async function insertAccount(
  connection,
  { id, businessId = null, email, name, passwordHash },
) {
  try {
    await connection('accounts').insert({
      id,
      business_id: businessId,
      email,
      registered_name: name,
      password_hash: passwordHash,
    });
  } catch (error) {
    if (error.code !== 'ER_DUP_ENTRY') throw error;
    throw new RuleError('ALREADY_EXISTS', 'email already has an account', { cause: 'email' });
  }
}

/** Stores a new password hash and revokes all of the account's tokens. */
export function replacePasswordHash(database, accountId, passwordHash) {
  return database.transaction(async (transaction) => {
    await transaction('accounts')
      .where('id', accountId)
      .update({ password_hash: passwordHash })
      .increment('token_generation');
    await transaction('refresh_tokens').where('account_id', accountId).delete();
  });
}

export function setPushToken(connection, accountId, pushToken) {
  return connection('accounts').where('id', accountId).update({ push_token: pushToken });
}

export function setLastSyncedAt(connection, accountId, time) {
  return connection('accounts')
    .where('id', accountId)
    .update({ last_synced_at: toSqlTime(time) });
}
