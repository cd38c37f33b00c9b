import { z } from 'zod';
import { amountSchema, describeRule } from '../common/fieldSchemas.js';

export const listPriceSchema = z
  .strictObject({ pricePaise: amountSchema.nullable(), casePricePaise: amountSchema.nullable() })
  .refine(
    (prices) => prices.pricePaise !== null || prices.casePricePaise === null,
    describeRule('required', 'casePricePaise requires pricePaise', ['pricePaise']),
  );

/** Returns `{ pricePaise, casePricePaise }` on `priceListId`, each null if the list does not set it. */
export function getListPrice(listPrices, priceListId) {
  const entry = listPrices.find((price) => price.priceListId === priceListId);
  return { pricePaise: entry?.pricePaise ?? null, casePricePaise: entry?.casePricePaise ?? null };
}

/** Returns `listPrices` with `prices` on `priceListId`. Two null prices remove its entry. */
export function replaceListPrice(listPrices, priceListId, prices) {
  const otherEntries = listPrices.filter((price) => price.priceListId !== priceListId);
  if (prices.pricePaise === null && prices.casePricePaise === null) return otherEntries;
  return [...otherEntries, { priceListId, ...prices }];
}
