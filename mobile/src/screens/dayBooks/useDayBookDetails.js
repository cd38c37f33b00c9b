import { calculateExpectedCashPaise } from '@pheri/domain/dayBooks/closingAmounts.js';
import { useMemo } from 'react';
import { useDayBookEntries } from '../../hooks/useDayBookEntries.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';
import { useStops } from '../../hooks/useStops.js';
import { listEntryRows } from './EntryList.js';

/** Returns everything that the screens of one day book show. */
export function useDayBookDetails(dayBook) {
  const { entries, isComplete, query } = useDayBookEntries(dayBook);
  const progress = useStops(dayBook, entries);
  const allReviewEntries = useReviewEntries();
  const expectedCashPaise = calculateExpectedCashPaise(dayBook, allReviewEntries);
  const reviewEntries = useMemo(
    () =>
      allReviewEntries.filter(
        (entry) => entry.dayBookId === dayBook.id && entry.queuedAction !== 'edit',
      ),
    [allReviewEntries, dayBook.id],
  );
  const entryRows = useMemo(() => listEntryRows(entries, reviewEntries), [entries, reviewEntries]);

  return { dayBook, entries, isComplete, query, ...progress, expectedCashPaise, entryRows };
}
