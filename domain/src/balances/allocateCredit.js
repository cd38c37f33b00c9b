import { sortBy } from '../common/lists.js';

/**
 * Returns a customer's debts, oldest first, as `{ saleId, duePaise }`. `earlierDuePaise` is owed
 * from before all of `openSales`; its `saleId` is null.
 */
export function listDebts(earlierDuePaise, openSales) {
  const debts = sortBy(openSales, (sale) => sale.createdAt + sale.invoiceNo).map((sale) => ({
    saleId: sale.id,
    duePaise: sale.balancePaise,
  }));
  return earlierDuePaise > 0 ? [{ saleId: null, duePaise: earlierDuePaise }, ...debts] : debts;
}

/** Applies `creditPaise` to `debts` in order. Returns `{ allocations, remainingDebts }`. */
export function allocateCredit(creditPaise, debts) {
  const allocations = [];
  const remainingDebts = [];
  let remainingCreditPaise = creditPaise;

  for (const { saleId, duePaise } of debts) {
    const amountPaise = Math.min(duePaise, remainingCreditPaise);
    remainingCreditPaise -= amountPaise;
    if (amountPaise > 0) allocations.push({ saleId, amountPaise });
    if (amountPaise < duePaise) remainingDebts.push({ saleId, duePaise: duePaise - amountPaise });
  }
  return { allocations, remainingDebts };
}
