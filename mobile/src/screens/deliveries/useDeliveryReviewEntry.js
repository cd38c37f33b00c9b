import { useReviewEntries } from '../../hooks/useReviewEntries.js';

/** Returns the review entry of a delivery of the order with `saleId`, if one is undecided. */
export function useDeliveryReviewEntry(saleId) {
  return useReviewEntries().find(
    (entry) => entry.recordId === saleId && entry.payload?.status === 'delivered',
  );
}
