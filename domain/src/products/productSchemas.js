import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  basisPointsSchema,
  buildUpdateSchema,
  countSchema,
  describeRule,
  idSchema,
  nameSchema,
  qtySchema,
  signedQtySchema,
} from '../common/fieldSchemas.js';

const MAX_LIST_PRICE_COUNT = 50;

const hsnCodeSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^(\d{4}|\d{6}|\d{8})$/.test(text),
    describeRule('hsnCode', 'Expected 4, 6 or 8 digits'),
  );

const listPricesSchema = z
  .array(
    z.strictObject({
      priceListId: idSchema,
      pricePaise: amountSchema,
      casePricePaise: amountSchema.nullish(),
    }),
  )
  .max(MAX_LIST_PRICE_COUNT)
  .refine(
    (prices) => new Set(prices.map((price) => price.priceListId)).size === prices.length,
    describeRule('duplicate', 'Expected each priceListId once'),
  );

const productFields = {
  name: nameSchema,
  sku: nameSchema,
  unit: nameSchema,
  // null: the product has no price yet and cannot be sold.
  pricePaise: amountSchema.nullable(),
  taxRateBp: basisPointsSchema,
  categoryId: idSchema.nullish(),
  reorderLevel: countSchema.optional(),
  hsnCode: allowBlank(hsnCodeSchema),
  active: z.boolean().optional(),
  unitsPerCase: qtySchema.nullish(),
  casePricePaise: amountSchema.nullish(),
  mrpPaise: amountSchema.nullish(),
  barcode: allowBlank(nameSchema),
  priceIncludesTax: z.boolean().optional(),
  listPrices: listPricesSchema.optional(),
};

export const createProductSchema = z.strictObject({
  id: idSchema,
  ...productFields,
  stockQty: signedQtySchema.optional(),
});

export const updateProductSchema = buildUpdateSchema({
  ...productFields,
  openingStockQty: signedQtySchema,
});
