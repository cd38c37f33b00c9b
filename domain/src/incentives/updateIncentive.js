import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { canManage, isAdmin } from '../users/roles.js';

export function canApproveIncentive(user, incentive) {
  return isAdmin(user) || (canManage(user) && incentive.userId !== user.id);
}

function assertIncentiveStatus(incentive, expectedStatus) {
  if (incentive.status === expectedStatus) return;
  const message = `incentive ${incentive.id} is ${incentive.status}, not ${expectedStatus}`;
  throw new RuleError('INVALID_STATE', message, { cause: 'incentiveStatus' });
}

export async function updateIncentive(repository, { id, status, expectedAmountPaise }, context) {
  const incentive = await requireRecord(repository, 'incentive', id);
  const { amountPaise } = incentive;
  if (expectedAmountPaise !== undefined && expectedAmountPaise !== amountPaise) {
    const message = `amountPaise ${amountPaise} differs from expectedAmountPaise ${expectedAmountPaise}`;
    throw new RuleError('INVALID_STATE', message, { cause: 'recalculated', amountPaise });
  }

  if (status === 'paid') {
    assertIncentiveStatus(incentive, 'approved');
    repository.putRecord('incentive', { ...incentive, status, paidAt: context.now });
    return;
  }

  if (!canApproveIncentive(context.user, incentive)) {
    throw new RuleError('FORBIDDEN', `Role manager may not approve own incentive ${id}`, {
      cause: 'ownIncentive',
    });
  }
  assertIncentiveStatus(incentive, 'calculated');
  repository.putRecord('incentive', { ...incentive, status, approvedBy: context.user.id });
}
