import { createHash, createSecretKey, randomUUID } from 'node:crypto';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import jwt from 'jsonwebtoken';
import { findAccountById } from '../../repositories/accounts.js';
import { toSqlTime } from '../../repositories/rowMapping.js';

const ALGORITHM = 'HS256';

// Given a string, jsonwebtoken first tries to parse it as a public key, on every call.
const getSigningKey = (config) => createSecretKey(config.jwtSecret, 'utf8');
const hashToken = (token) => createHash('sha256').update(token).digest('hex');

function signToken(config, { user, tokenGeneration }, options) {
  const claims = { userId: user.id, businessId: user.businessId, role: user.role, tokenGeneration };
  return jwt.sign(claims, getSigningKey(config), { ...options, algorithm: ALGORITHM });
}

function buildSession({ config, limits }, account, refreshToken) {
  const options = { audience: 'access', expiresIn: limits.accessTokenLifetimeS };
  return { accessToken: signToken(config, account, options), refreshToken, user: account.user };
}

function getRefreshExpiry({ getNow, limits }) {
  return toSqlTime(new Date(Date.parse(getNow()) + limits.refreshTokenLifetimeMs).toISOString());
}

export function assertAccountActive({ user }) {
  if (!user.active) throw new RuleError('USER_INACTIVE', `user ${user.id} is deactivated`);
}

async function requireTokenAccount(database, accountId, tokenGeneration) {
  const account = await findAccountById(database, accountId);
  if (!account || account.tokenGeneration !== tokenGeneration) {
    throw new RuleError('INVALID_TOKEN', 'The token was revoked');
  }
  assertAccountActive(account);
  return account;
}

/** Returns `{ accessToken, refreshToken, user }` with a new refresh token, stored as its hash. */
export async function createSession(dependencies, account) {
  const { config, database, getNow } = dependencies;
  const refreshToken = signToken(config, account, { audience: 'refresh', jwtid: randomUUID() });
  await database('refresh_tokens').insert({
    token_hash: hashToken(refreshToken),
    account_id: account.user.id,
    token_generation: account.tokenGeneration,
    expires_at: getRefreshExpiry(dependencies),
  });
  await database('refresh_tokens')
    .where('account_id', account.user.id)
    .where('expires_at', '<', toSqlTime(getNow()))
    .delete();
  return buildSession(dependencies, account, refreshToken);
}

/** Extends `refreshToken` and keeps it, so that a call whose response was lost can be repeated. */
export async function refreshSession(dependencies, refreshToken) {
  const { database, getNow } = dependencies;
  const queryToken = () => database('refresh_tokens').where('token_hash', hashToken(refreshToken));
  const row = await queryToken().where('expires_at', '>', toSqlTime(getNow())).first();
  if (!row) throw new RuleError('INVALID_TOKEN', 'refreshToken is unknown, revoked or expired');

  const account = await requireTokenAccount(database, row.account_id, row.token_generation);
  await queryToken().update({ expires_at: getRefreshExpiry(dependencies) });
  return buildSession(dependencies, account, refreshToken);
}

export function revokeRefreshToken(database, refreshToken) {
  return database('refresh_tokens').where('token_hash', hashToken(refreshToken)).delete();
}

function verifyAccessToken(config, accessToken) {
  try {
    return jwt.verify(accessToken, getSigningKey(config), {
      algorithms: [ALGORITHM],
      audience: 'access',
    });
  } catch {
    throw new RuleError('INVALID_TOKEN', 'The access token is missing, invalid or expired');
  }
}

/** Returns the account of `accessToken`, with its role and `active` flag read from the database. */
export function authenticateToken({ config, database }, accessToken) {
  const { userId, tokenGeneration } = verifyAccessToken(config, accessToken);
  return requireTokenAccount(database, userId, tokenGeneration);
}
