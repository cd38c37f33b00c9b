import { isDateLocked } from '../business/entryTime.js';
import { canAddCollection } from '../dayBooks/dayBookAccess.js';
import { canManage, isAdmin } from '../users/roles.js';
import { canRequestCancellation } from './cancelSale.js';
import { getReturnableQty } from './saleQuantities.js';

export function hasReturnableGoods(sale) {
  return sale.status === 'delivered' && sale.lines.some((line) => getReturnableQty(line) > 0);
}

function allowsCancellation(business, sale) {
  const hasReturns = sale.lines.some((line) => line.returnedQty > 0);
  return sale.status !== 'cancelled' && !hasReturns && !isDateLocked(business, sale.date);
}

// A manager's phone holds every unclosed day book, so a missing one is closed.
function canCancelWithoutApproval(user, sale, saleDayBook) {
  if (!canManage(user)) return false;
  const isDayBookClosed = !saleDayBook || saleDayBook.status === 'closed';
  return isAdmin(user) || sale.status === 'confirmed' || !isDayBookClosed;
}

/**
 * Returns what a phone offers `user` for `sale`. `customer`, `saleDayBook` and `ownDayBook` (the
 * user's for today) are undefined if the phone does not hold them.
 */
export function getSaleActions({ user, business, sale, customer, saleDayBook, ownDayBook }) {
  const isOnRoute = Boolean(customer);
  const mayCancel = allowsCancellation(business, sale) && canRequestCancellation(user, sale);
  const needsApproval = !canCancelWithoutApproval(user, sale, saleDayBook);

  return {
    canDeliver: isOnRoute && sale.status === 'confirmed',
    canCollect: isOnRoute && canAddCollection(user, ownDayBook) && sale.balancePaise > 0,
    canReturn: isOnRoute && hasReturnableGoods(sale),
    canCancel: mayCancel && !needsApproval,
    canAskToCancel: mayCancel && needsApproval,
  };
}
