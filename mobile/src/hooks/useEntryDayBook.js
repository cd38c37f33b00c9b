import { useCurrentUser, useStoreState } from './storeHooks.js';
import { useToday } from './useToday.js';

/** Returns the day book with `dayBookId` or, if the cache has none, the user's own for today. */
export function useEntryDayBook(dayBookId) {
  const user = useCurrentUser();
  const today = useToday();
  return useStoreState(
    ({ tables }) =>
      tables.dayBook.getRecord(dayBookId) ??
      tables.dayBook.listRecordsBy('employeeId', user.id).find(({ date }) => date === today),
  );
}
