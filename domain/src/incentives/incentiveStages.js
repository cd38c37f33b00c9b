import { getMonth, toIndiaDate } from '../common/indiaDate.js';
import { groupBy, sumBy } from '../common/lists.js';

/** Returns the incentive's status, or 'notEarned' if there is no amount to approve. */
export function getIncentiveStage({ status, amountPaise }) {
  return status === 'calculated' && amountPaise === 0 ? 'notEarned' : status;
}

export function filterByStage(incentives, stage) {
  return incentives.filter((incentive) => getIncentiveStage(incentive) === stage);
}

/** Returns why a calculation may lack part of its month: 'monthNotOver', 'calculatedEarly' or null. */
export function getIncompleteCause({ month, calculatedAt }, today) {
  if (month >= getMonth(today)) return 'monthNotOver';
  return month >= getMonth(toIndiaDate(calculatedAt)) ? 'calculatedEarly' : null;
}

/** Totals the undelivered orders behind `incentives` of one month, once for each employee. */
export function sumUndeliveredPaise(incentives) {
  const salesIncentives = incentives.filter(({ basis }) => basis === 'sales');
  const groups = groupBy(salesIncentives, ({ userId }) => userId).values();
  return sumBy(groups, ([{ undeliveredPaise }]) => undeliveredPaise);
}
