import { getMonthRange } from '../common/indiaDate.js';
import { sortBy } from '../common/lists.js';
import { calculateIncentivePaise, getBasisPaise, sumMonthTotals } from './incentiveAmounts.js';

/**
 * Returns `{ rule, basisPaise, remainingPaise, amountPaise }` for each of `rules` that the user's
 * `incentives` of `month` have not settled. Returns none unless `entries`, which are complete from
 * `historyStartDate`, cover the whole month.
 */
export function listIncentiveProgress(
  { rules, incentives, entries, historyStartDate },
  userId,
  month,
) {
  if (getMonthRange(month).from < historyStartDate) return [];

  const monthTotals = sumMonthTotals(entries, userId, month);
  const isSettled = (rule) =>
    incentives.some(({ ruleId, status }) => ruleId === rule.id && status !== 'calculated');

  return sortBy(rules, (rule) => rule.minTargetPaise)
    .filter((rule) => !isSettled(rule))
    .map((rule) => {
      const basisPaise = getBasisPaise(rule, monthTotals);
      return {
        rule,
        basisPaise,
        remainingPaise: Math.max(0, rule.minTargetPaise - basisPaise),
        amountPaise: calculateIncentivePaise(rule, basisPaise),
      };
    });
}
