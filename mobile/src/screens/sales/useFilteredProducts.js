import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useProductSearch } from '../../hooks/catalogHooks.js';
import { useTable } from '../../hooks/storeHooks.js';
import { useDraft } from './draftHooks.js';

/**
 * Returns the products that match `query` or, without one, `filter`: 'usual', 'all', 'added' or a
 * category id.
 */
export function useFilteredProducts({ activeProducts, usualProductIds, filter, query }) {
  const productTable = useTable('product');
  const matches = useProductSearch(activeProducts, query);
  const addedProductIds = useDraft(
    useShallow((draft) => (filter === 'added' ? Object.keys(draft.items) : null)),
  );

  return useMemo(() => {
    if (query || filter === 'all') return matches;
    if (filter === 'added') return addedProductIds.map(productTable.getRecord).filter(Boolean);
    if (filter === 'usual') {
      return usualProductIds.map(productTable.getRecord).filter((product) => product?.active);
    }
    return matches.filter((product) => product.categoryId === filter);
  }, [query, filter, matches, addedProductIds, usualProductIds, productTable]);
}
