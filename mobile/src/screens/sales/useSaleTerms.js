import { buildOffer } from '@pheri/domain/saleDrafts/buildOffer.js';
import { removeEmptyItems } from '@pheri/domain/saleDrafts/draftItems.js';
import { useMemo } from 'react';
import { useBusiness, useTable } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';

/** Returns `getOffer(productId)`, and `getTerms(draft)` for `priceDraft`, at the customer's current prices. */
export function useSaleTerms({ priceListId }) {
  const productTable = useTable('product');
  const schemeTable = useTable('scheme');
  const roundsToRupee = useBusiness().roundTotalsToRupee;
  const date = useToday();

  return useMemo(() => {
    function getOffer(productId) {
      const product = productTable.getRecord(productId);
      const schemes = schemeTable.listRecordsBy('productId', productId);
      return product && buildOffer({ product, schemes, priceListId, date });
    }

    function getTerms(draft) {
      const productIds = Object.keys(removeEmptyItems(draft.items));
      return { offers: productIds.map(getOffer).filter(Boolean), roundsToRupee };
    }

    return { getOffer, getTerms };
  }, [productTable, schemeTable, priceListId, date, roundsToRupee]);
}
