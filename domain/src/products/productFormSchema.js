import { amountSchema, countSchema, describeRule } from '../common/fieldSchemas.js';
import { createProductSchema } from './productSchemas.js';

/** A product that is typed in. Unlike an imported one, it has a price and no negative stock. */
export const productFormSchema = createProductSchema
  .extend({ pricePaise: amountSchema, stockQty: countSchema.optional() })
  .refine(
    (product) => product.casePricePaise === null || product.unitsPerCase !== null,
    describeRule('required', 'casePricePaise requires unitsPerCase', ['unitsPerCase']),
  );
