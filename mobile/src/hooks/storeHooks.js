import { sortByName } from '@pheri/domain/common/lists.js';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../context/ClientContext.js';

/** Subscribes to `selector(state)` of the user's store. The result must keep its identity. */
export function useStoreState(selector) {
  return useStore(useClient().store, selector);
}

/** Returns `{ getRecord, listRecords, listRecordsBy }`, a new object whenever the entity changes. */
export function useTable(entity) {
  return useStoreState((state) => state.tables[entity]);
}

export function useRecord(entity, id) {
  return useStoreState((state) => state.tables[entity].getRecord(id));
}

/** Returns all cached records of `entity`, in no particular order. */
export function useRecords(entity) {
  return useTable(entity).listRecords();
}

export function useRecordsBy(entity, field, value) {
  return useTable(entity).listRecordsBy(field, value);
}

export function useSortedRecords(entity) {
  const records = useRecords(entity);
  return useMemo(() => sortByName(records), [records]);
}

/** Returns the records of `entity` as the options of a picker or of chips. */
export function useRecordOptions(entity) {
  return useSortedRecords(entity).map(({ id, name }) => ({ value: id, label: name }));
}

export function useCurrentUser() {
  return useStoreState(useClient().getUser);
}

export function useBusiness() {
  return useRecord('business', useCurrentUser().businessId);
}

/** Returns the latest unsent outbox entry for the record with `id`, if any. */
export function usePendingEntry(id) {
  return useStoreState((state) =>
    id ? state.outbox.findLast((entry) => entry.item.payload.id === id) : undefined,
  );
}

/** Returns how many of the user's entries are unsent. Marking a notification read is not one. */
export function useUnsyncedCount() {
  return useStoreState(
    (state) => state.outbox.filter((entry) => entry.item.entity !== 'notification').length,
  );
}

/** Subscribes to `selector(status)` of the sync engine. */
export function useSyncStatus(selector) {
  return useStore(useClient().syncEngine, selector);
}
