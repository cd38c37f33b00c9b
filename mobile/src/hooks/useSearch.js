import { useMemo } from 'react';
import { createSearch } from '../services/createSearch.js';

/** Returns the `records` that match `query`. Define `getText(record)` outside the component. */
export function useSearch(records, getText, query) {
  const searchRecords = useMemo(() => createSearch(records, getText), [records, getText]);
  return useMemo(() => searchRecords(query), [searchRecords, query]);
}
