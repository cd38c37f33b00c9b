import { addDays, toIndiaDate } from '../common/indiaDate.js';

// Covers the 7 days before a sale that then waits on a phone for the cache's 45 days.
const HISTORY_DAY_COUNT = 52;
const MAX_HISTORY_LENGTH = 50;

function getPriceTerms(product) {
  const { pricePaise, casePricePaise, unitsPerCase, listPrices, taxRateBp, priceIncludesTax } =
    product;
  return { pricePaise, casePricePaise, unitsPerCase, listPrices, taxRateBp, priceIncludesTax };
}

/** Returns the entries of `history` that were still in force on `date`. */
export function filterHistorySince(history, date) {
  return history.filter((entry) => toIndiaDate(entry.endedAt) >= date);
}

/** Returns `history`, newest first, with `values` ended at `now` and without expired entries. */
export function addHistoryEntry(history, values, now) {
  const recentEntries = filterHistorySince(history, addDays(toIndiaDate(now), -HISTORY_DAY_COUNT));
  return [{ ...values, endedAt: now }, ...recentEntries].slice(0, MAX_HISTORY_LENGTH);
}

/** Returns the `priceHistory` of a product that changes from `previous` to `product` at `now`. */
export function extendPriceHistory(previous, product, now) {
  const previousTerms = getPriceTerms(previous);
  if (JSON.stringify(previousTerms) === JSON.stringify(getPriceTerms(product))) {
    return previous.priceHistory;
  }
  return addHistoryEntry(previous.priceHistory, previousTerms, now);
}
