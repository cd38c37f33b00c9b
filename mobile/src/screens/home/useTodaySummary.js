import { summarizePeriod } from '@pheri/domain/dayBooks/summarizeEntries.js';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';

/** Returns today's totals (see `summarizeEntries`) for everyone, or for one `employeeId`. */
export function useTodaySummary(employeeId) {
  const today = useToday();
  const sales = useRecords('sale');
  const collections = useRecords('collection');
  return useMemo(
    () => summarizePeriod({ sales, collections }, { from: today, to: today, employeeId }),
    [sales, collections, today, employeeId],
  );
}
