import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { isAdmin } from '@pheri/domain/users/roles.js';
import { registerSchema } from '@pheri/domain/users/userSchemas.js';
import { findAccountByEmail, replacePasswordHash } from '../../repositories/accounts.js';
import { hashPassword } from './credentials.js';
import { assertAccountActive } from './tokens.js';

const credentialsSchema = registerSchema.omit({ name: true });

/** Sets the password of the active admin with `credentials.email`, and revokes their tokens. */
export async function resetAdminPassword({ database, limits }, credentials) {
  const { email, password } = parsePayload(credentialsSchema, credentials);
  const account = await findAccountByEmail(database, email);
  if (!account || !isAdmin(account.user)) {
    throw new RuleError('NOT_FOUND', `No admin has the email "${email}"`);
  }
  assertAccountActive(account);
  await replacePasswordHash(database, account.user.id, await hashPassword(limits, password));
}
