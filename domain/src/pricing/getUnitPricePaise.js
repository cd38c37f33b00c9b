/**
 * Returns the price of a piece, or with `isCase` of a case, for a customer on `priceListId`.
 * `terms` is a product or an entry of its `priceHistory`. Returns null if there is no price.
 */
export function getUnitPricePaise(terms, priceListId, isCase) {
  const listPrice = terms.listPrices.find((price) => price.priceListId === priceListId);
  const piecePricePaise = listPrice?.pricePaise ?? terms.pricePaise;
  if (!isCase) return piecePricePaise;
  if (terms.unitsPerCase === null) return null;

  const casePricePaise = listPrice?.casePricePaise ?? terms.casePricePaise;
  if (casePricePaise !== null) return casePricePaise;
  return piecePricePaise === null ? null : piecePricePaise * terms.unitsPerCase;
}
