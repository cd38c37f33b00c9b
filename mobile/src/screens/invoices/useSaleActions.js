import { getSaleActions } from '@pheri/domain/sales/getSaleActions.js';
import { useBusiness, useCurrentUser, usePendingEntry, useRecord } from '../../hooks/storeHooks.js';
import { useEntryDayBook } from '../../hooks/useEntryDayBook.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';

/** Returns 'return', 'cancellation' or 'delivery' for a review entry that acts on `saleId`. */
function getReviewKind({ entity, op, recordId, payload }, saleId) {
  if (entity === 'creditNote') return payload?.saleId === saleId ? 'return' : null;
  if (recordId !== saleId || op !== 'update') return null;
  return payload.status === 'cancelled' ? 'cancellation' : 'delivery';
}

/**
 * Returns the flags of `getSaleActions`, with:
 *
 * - `reviews`: the `{ id, kind }` of each change to the sale that needs review
 * - `isChangeWaiting`: an unsent change cannot show yet, as the sale is older than the cache
 */
export function useSaleActions(sale) {
  const user = useCurrentUser();
  const business = useBusiness();
  const customer = useRecord('customer', sale.customerId);
  const saleDayBook = useRecord('dayBook', sale.dayBookId);
  const ownDayBook = useEntryDayBook();
  const isChangeWaiting = usePendingEntry(sale.id)?.status === 'waiting';
  const reviews = useReviewEntries()
    .map((entry) => ({ id: entry.id, kind: getReviewKind(entry, sale.id) }))
    .filter(({ kind }) => kind);

  const actions = getSaleActions({ user, business, sale, customer, saleDayBook, ownDayBook });
  const isUndecided = (kind) => isChangeWaiting || reviews.some((review) => review.kind === kind);
  return {
    ...actions,
    canDeliver: actions.canDeliver && !isUndecided('delivery'),
    canCancel: actions.canCancel && !isUndecided('cancellation'),
    canAskToCancel: actions.canAskToCancel && !isUndecided('cancellation'),
    reviews,
    isChangeWaiting,
  };
}
