import { getUnitPricePaise } from '../pricing/getUnitPricePaise.js';
import { filterSchemesInForce } from '../pricing/schemes.js';

/** Returns the prices and schemes at which `product` sells on `date` to a customer on `priceListId`. */
export function buildOffer({ product, schemes, priceListId, date }) {
  return {
    product,
    schemes: filterSchemesInForce(schemes, date),
    piecePricePaise: getUnitPricePaise(product, priceListId, false),
    casePricePaise: getUnitPricePaise(product, priceListId, true),
  };
}

export function hasPrice(offer) {
  return offer.piecePricePaise !== null || offer.casePricePaise !== null;
}
