import { z } from 'zod';
import { basisPointsSchema } from '../common/fieldSchemas.js';
import { applyBasisPoints, BASIS_POINTS_IN_WHOLE } from '../common/money.js';
import { filterProducts } from '../products/filterProducts.js';
import { getListPrice, replaceListPrice } from './listPrices.js';

export const priceChangeSchema = z.strictObject({
  // 'all' or the id of a category.
  category: z.string(),
  // 'all' for the standard price and every list, 'standard', or the id of a price list.
  scope: z.string(),
  direction: z.enum(['raise', 'lower']),
  changeBp: basisPointsSchema.min(1).max(BASIS_POINTS_IN_WHOLE - 1),
});

function scalePrices({ pricePaise, casePricePaise = null }, factorBp) {
  const scalePrice = (paise) => (paise === null ? null : applyBasisPoints(paise, factorBp));
  return { pricePaise: scalePrice(pricePaise), casePricePaise: scalePrice(casePricePaise) };
}

function planStandardChange(product, includesLists, factorBp) {
  const before = { pricePaise: product.pricePaise, casePricePaise: product.casePricePaise };
  const after = scalePrices(before, factorBp);
  if (!includesLists) return { product, before, after, fields: after };

  const listPrices = product.listPrices.map((entry) => ({
    ...entry,
    ...scalePrices(entry, factorBp),
  }));
  return { product, before, after, fields: { ...after, listPrices } };
}

/** A price that the list does not set yet starts from the standard price. */
function planListChange(product, priceListId, factorBp) {
  const listPrice = getListPrice(product.listPrices, priceListId);
  const before = {
    pricePaise: listPrice.pricePaise ?? product.pricePaise,
    casePricePaise: listPrice.casePricePaise ?? product.casePricePaise,
  };
  const after = scalePrices(before, factorBp);
  const listPrices = replaceListPrice(product.listPrices, priceListId, after);
  return { product, before, after, fields: { listPrices } };
}

function isEffective({ before, after }) {
  if (before.pricePaise === null) return false;
  return before.pricePaise !== after.pricePaise || before.casePricePaise !== after.casePricePaise;
}

/**
 * Returns `{ product, before, after, fields }` for each active product whose price changes, rounded
 * half up to the paisa. `fields` is its update.
 */
export function planPriceChanges(products, { category, scope, direction, changeBp }) {
  const factorBp = BASIS_POINTS_IN_WHOLE + (direction === 'raise' ? changeBp : -changeBp);
  const planChange = (product) =>
    scope === 'all' || scope === 'standard'
      ? planStandardChange(product, scope === 'all', factorBp)
      : planListChange(product, scope, factorBp);

  return filterProducts(products, category).map(planChange).filter(isEffective);
}
