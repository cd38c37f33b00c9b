import { buildDraft } from '../saleDrafts/buildDraft.js';
import { buildOffer } from '../saleDrafts/buildOffer.js';
import { changeItem } from '../saleDrafts/draftItems.js';

/** Returns the offer on 8 January 2027 of the product 'soap': ₹10 a piece and ₹110 a case of 12. */
export function buildTestOffer({ schemes = [], priceListId = null, ...productFields } = {}) {
  const product = {
    id: 'soap',
    active: true,
    pricePaise: 1000,
    casePricePaise: 11_000,
    unitsPerCase: 12,
    listPrices: [],
    taxRateBp: 0,
    priceIncludesTax: false,
    stockQty: 100,
    ...productFields,
  };
  return buildOffer({ product, schemes, priceListId, date: '2027-01-08' });
}

/** Returns a scheme from 12 pieces. `fields` gives its `freeQty` or `discountBp`. */
export function buildTestScheme(fields) {
  return { startDate: '2027-01-01', endDate: '2027-01-31', minQty: 12, ...fields };
}

/** Returns a draft whose only item is the product 'soap'. */
export function buildTestDraft(itemFields, draftFields) {
  return buildDraft({
    id: 'sale',
    customerId: 'customer',
    items: changeItem({}, 'soap', itemFields),
    ...draftFields,
  });
}
