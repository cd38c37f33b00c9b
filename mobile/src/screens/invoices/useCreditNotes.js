import { sortBy, sumBy } from '@pheri/domain/common/lists.js';
import { useRecordHistory } from '../../hooks/remoteHooks.js';
import { useRecordsBy } from '../../hooks/storeHooks.js';
import { mergeRecords } from '../../services/mergeRecords.js';

/**
 * Returns the cached credit notes of the customer of `sale`, oldest first. Those against the sale
 * that are older than the cache are fetched.
 */
export function useCreditNotes(sale) {
  const cachedNotes = useRecordsBy('creditNote', 'customerId', sale.customerId);
  const cachedPaise = sumBy(cachedNotes, (note) => (note.saleId === sale.id ? note.totalPaise : 0));
  const { records: fetchedNotes } = useRecordHistory(
    'creditNote',
    { saleId: sale.id },
    { enabled: cachedPaise < sale.creditedPaise },
  );
  return sortBy(mergeRecords(cachedNotes, fetchedNotes), (note) => note.createdAt);
}
