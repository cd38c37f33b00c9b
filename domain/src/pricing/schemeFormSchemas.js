import { basisPointsSchema, qtySchema } from '../common/fieldSchemas.js';
import { createSchemeSchema } from './pricingSchemas.js';

/** The schema of each kind of scheme, which reports a missing benefit on that kind's field. */
export const SCHEME_FORM_SCHEMAS = {
  free: createSchemeSchema.safeExtend({ freeQty: qtySchema }),
  discount: createSchemeSchema.safeExtend({ discountBp: basisPointsSchema.min(1) }),
};
