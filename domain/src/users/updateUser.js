import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { assertCanManageRole, isAdmin } from './roles.js';

const isActiveAdmin = (user) => user.active && isAdmin(user);

export async function updateUser(repository, payload, context) {
  const previous = await requireRecord(repository, 'user', payload.id);
  const user = { ...previous, ...payload };
  assertCanManageRole(context.user, previous.role);
  assertCanManageRole(context.user, user.role);

  repository.putRecord('user', user);

  const users = await repository.listRecords('allUsers');
  if (!users.some(isActiveAdmin)) {
    throw new RuleError('INVALID_STATE', `user ${user.id} is the last active admin`, {
      cause: 'lastAdmin',
    });
  }
}
