import { sumBy } from '../common/lists.js';

function sumAllocatedPaise(creditNotes, saleId) {
  const allocations = creditNotes.flatMap((creditNote) => creditNote.allocations);
  return sumBy(allocations, (entry) => (entry.saleId === saleId ? entry.amountPaise : 0));
}

/**
 * Returns what has settled an uncancelled `sale` besides its `paidPaise` and its own returns:
 *
 * - `collectedPaise`: collections
 * - `accountCreditPaise`: an advance, or credit from other returns
 * - `surplusPaise`: the part of `creditedPaise` that the sale did not need, and passed on
 *
 * `creditNotes` are those of the customer that are known. A return that is missing from them is
 * taken to have gone to the sale.
 */
export function summarizeSettlement(sale, creditNotes) {
  const ownNotes = creditNotes.filter((creditNote) => creditNote.saleId === sale.id);
  const otherNotes = creditNotes.filter((creditNote) => creditNote.saleId !== sale.id);
  const accountCreditPaise = sale.advancePaise + sumAllocatedPaise(otherNotes, sale.id);
  const settledPaise = sale.totalPaise - sale.paidPaise - accountCreditPaise - sale.balancePaise;

  const unknownPaise = sale.creditedPaise - sumBy(ownNotes, (creditNote) => creditNote.totalPaise);
  const returnPaise = Math.min(sumAllocatedPaise(ownNotes, sale.id) + unknownPaise, settledPaise);
  return {
    collectedPaise: settledPaise - returnPaise,
    accountCreditPaise,
    surplusPaise: sale.creditedPaise - returnPaise,
  };
}
