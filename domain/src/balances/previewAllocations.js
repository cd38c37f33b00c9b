import { sumBy } from '../common/lists.js';
import { allocateCredit, listDebts } from './allocateCredit.js';

/** Returns the part of the balance that none of `openSales` accounts for. */
export function getEarlierDuePaise(customer, openSales) {
  return customer.balancePaise - sumBy(openSales, (sale) => sale.balancePaise);
}

/** Returns the debts that a collection would pay, as `{ saleId, amountPaise, remainingPaise }`. */
export function previewAllocations(customer, openSales, amountPaise) {
  const earlierDuePaise = getEarlierDuePaise(customer, openSales);
  // Below 0, unsent collections have already paid part of the invoices read from the server.
  const debts = allocateCredit(
    Math.max(0, -earlierDuePaise),
    listDebts(earlierDuePaise, openSales),
  ).remainingDebts;

  return allocateCredit(amountPaise, debts).allocations.map((allocation, index) => ({
    ...allocation,
    remainingPaise: debts[index].duePaise - allocation.amountPaise,
  }));
}
