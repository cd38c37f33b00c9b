import { useMemo } from 'react';
import { listReviewEntries } from '../services/review/listReviewEntries.js';
import { useCurrentUser, useRecordsBy, useStoreState } from './storeHooks.js';

/** Returns the entries that are not in the books, oldest first; see `listReviewEntries`. */
export function useReviewEntries() {
  const openItems = useRecordsBy('reviewItem', 'status', 'open');
  const outbox = useStoreState((state) => state.outbox);
  const userId = useCurrentUser().id;
  return useMemo(() => listReviewEntries(openItems, outbox, userId), [openItems, outbox, userId]);
}
