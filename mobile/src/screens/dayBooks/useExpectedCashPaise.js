import { calculateExpectedCashPaise } from '@pheri/domain/dayBooks/closingAmounts.js';
import { useRecordsBy, useStoreState } from '../../hooks/storeHooks.js';

/** Returns the cash taken for a day book, including that of unsent entries which need approval. */
export function useExpectedCashPaise(dayBook) {
  const outbox = useStoreState((state) => state.outbox);
  const openReviewItems = useRecordsBy('reviewItem', 'status', 'open');
  return calculateExpectedCashPaise(dayBook, { outbox, openReviewItems });
}
