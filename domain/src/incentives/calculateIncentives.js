import { joinKey } from '../sync/queries.js';
import { calculateIncentivePaise, getBasisPaise } from './incentiveAmounts.js';

const EMPTY_TOTALS = { salesPaise: 0, undeliveredPaise: 0, creditNotePaise: 0, receivedPaise: 0 };

function buildAmountFields(rule, monthTotals) {
  const basisPaise = getBasisPaise(rule, monthTotals);
  const { creditNotePaise, undeliveredPaise } = rule.basis === 'sales' ? monthTotals : EMPTY_TOTALS;
  return {
    ruleId: rule.id,
    basis: rule.basis,
    percentBp: rule.percentBp,
    minTargetPaise: rule.minTargetPaise,
    basisPaise,
    creditNotePaise,
    undeliveredPaise,
    amountPaise: calculateIncentivePaise(rule, basisPaise),
  };
}

/** Calculates one incentive per employee and rule. Approved and paid incentives stay unchanged. */
export async function calculateIncentives(repository, { month }, context) {
  const rules = await repository.listRecords('allIncentiveRules');
  const users = await repository.listRecords('allUsers');
  const allMonthTotals = await repository.listMonthTotals(month);
  const incentives = await repository.listRecords('incentivesByMonth', month);
  const previousByKey = new Map(
    incentives.map((incentive) => [joinKey(incentive.userId, incentive.ruleId), incentive]),
  );

  // Those that the loop below does not put again belong to a deleted rule.
  for (const incentive of incentives) {
    if (incentive.status === 'calculated') repository.removeRecord('incentive', incentive.id);
  }

  for (const user of users) {
    const monthTotals = allMonthTotals.find(({ employeeId }) => employeeId === user.id);
    for (const rule of rules) {
      const previous = previousByKey.get(joinKey(user.id, rule.id));
      if (previous && previous.status !== 'calculated') continue;
      const amountFields = buildAmountFields(rule, monthTotals ?? EMPTY_TOTALS);
      if (!user.active && amountFields.basisPaise === 0) continue;

      repository.putRecord('incentive', {
        id: previous?.id ?? context.createId(),
        userId: user.id,
        month,
        ...amountFields,
        status: 'calculated',
        calculatedAt: context.now,
        approvedBy: null,
        paidAt: null,
      });
    }
  }
}
