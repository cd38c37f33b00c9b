import { sortBy, sumBy } from '@pheri/domain/common/lists.js';
import { useRecordHistory } from '../../hooks/remoteHooks.js';
import { useRecordsBy } from '../../hooks/storeHooks.js';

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
  const notesById = new Map([...fetchedNotes, ...cachedNotes].map((note) => [note.id, note]));
  return sortBy([...notesById.values()], (note) => note.createdAt);
}
