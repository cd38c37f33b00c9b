import { z } from 'zod';
import { buildUpdateSchema, idSchema, nameSchema } from '../common/fieldSchemas.js';
import { MAX_NAME_LENGTH, MAX_ROUTE_CUSTOMER_COUNT } from '../common/limits.js';

const removeDuplicates = (values) => [...new Set(values)];

const routeFields = {
  name: nameSchema,
  area: z.string().trim().max(MAX_NAME_LENGTH).optional(),
  customerOrder: z
    .array(idSchema)
    .max(MAX_ROUTE_CUSTOMER_COUNT)
    .transform(removeDuplicates)
    .optional(),
  defaultEmployeeId: idSchema.nullish(),
  // 0 is Sunday.
  visitWeekdays: z.array(z.int().min(0).max(6)).max(7).transform(removeDuplicates).optional(),
};

export const createRouteSchema = z.strictObject({ id: idSchema, ...routeFields });
export const updateRouteSchema = buildUpdateSchema(routeFields);
