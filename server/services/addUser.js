import { randomUUID } from 'node:crypto';
import { assertCanManageRole } from '@pheri/domain/users/roles.js';
import { insertAccount } from '../repositories/accounts.js';
import { runBusinessTransaction } from '../repositories/runBusinessTransaction.js';
import { hashPassword } from './auth/credentials.js';

/** Adds a user, with an account, to the business of `actor`. */
export async function addUser({ database, limits }, actor, { password, phone = null, ...fields }) {
  assertCanManageRole(actor, fields.role);
  const { businessId } = actor;
  const user = { id: randomUUID(), businessId, ...fields, phone, active: true };
  const passwordHash = await hashPassword(limits, password);

  await runBusinessTransaction(database, { businessId }, async (repository, transaction) => {
    await insertAccount(transaction, { ...user, passwordHash });
    repository.putRecord('user', user);
    await repository.saveChanges();
  });
  return user;
}
