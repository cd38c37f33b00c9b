import { randomUUID } from 'node:crypto';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { assertCanManageRole } from '@pheri/domain/users/roles.js';
import bcrypt from 'bcryptjs';
import {
  findAccountByEmail,
  findAccountById,
  insertAccount,
  replacePasswordHash,
} from '../../repositories/accounts.js';
import { assertAccountActive, createSession } from './tokens.js';

export function hashPassword(limits, password) {
  return bcrypt.hash(password, limits.bcryptCost);
}

async function assertPassword(limits, account, password) {
  // An unknown e-mail costs one hash too, so that the response time does not reveal it.
  if (!account) await hashPassword(limits, password);
  const isMatch = account && (await bcrypt.compare(password, account.passwordHash));
  if (!isMatch || bcrypt.truncates(password)) {
    throw new RuleError('INVALID_CREDENTIALS', 'email or password is incorrect');
  }
}

export async function registerAccount(dependencies, { name, email, password }) {
  const { database, limits } = dependencies;
  const id = randomUUID();
  await insertAccount(database, {
    id,
    name,
    email,
    passwordHash: await hashPassword(limits, password),
  });
  return createSession(dependencies, await findAccountById(database, id));
}

export async function signInWithPassword(dependencies, { email, password }) {
  const account = await findAccountByEmail(dependencies.database, email);
  await assertPassword(dependencies.limits, account, password);
  assertAccountActive(account);
  return createSession(dependencies, account);
}

/** Changes the account's own password, revokes its tokens and returns a new session. */
export async function changePassword(dependencies, account, { currentPassword, password }) {
  const { database, limits } = dependencies;
  await assertPassword(limits, account, currentPassword);
  await replacePasswordHash(database, account.user.id, await hashPassword(limits, password));
  return createSession(dependencies, await findAccountById(database, account.user.id));
}

/** Sets the password of another user of `actor`'s business, and revokes that user's tokens. */
export async function resetPassword({ database, limits }, actor, userId, password) {
  const account = await findAccountById(database, userId);
  if (account?.user.businessId !== actor.businessId) {
    throw new RuleError('NOT_FOUND', `user ${userId} does not exist`, {
      entity: 'user',
      id: userId,
    });
  }
  assertCanManageRole(actor, account.user.role);
  await replacePasswordHash(database, userId, await hashPassword(limits, password));
}
