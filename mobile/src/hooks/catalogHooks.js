import { groupBy, sortByName } from '@pheri/domain/common/lists.js';
import { filterSchemesInForce } from '@pheri/domain/pricing/schemes.js';
import { useMemo } from 'react';
import { useRecords, useRecordsBy } from './storeHooks.js';
import { useSearch } from './useSearch.js';
import { useToday } from './useToday.js';

const getSearchText = ({ name, sku, barcode }) => `${name} ${sku} ${barcode ?? ''}`;

export function useActiveProducts() {
  const products = useRecordsBy('product', 'active', true);
  return useMemo(() => sortByName(products), [products]);
}

export function useProductSearch(products, query) {
  return useSearch(products, getSearchText, query);
}

/** Returns a Map from a product's id to its schemes that are in force today. */
export function useRunningSchemes() {
  const schemes = useRecords('scheme');
  const today = useToday();
  return useMemo(
    () => groupBy(filterSchemesInForce(schemes, today), (scheme) => scheme.productId),
    [schemes, today],
  );
}
