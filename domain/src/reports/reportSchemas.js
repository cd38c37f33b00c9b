import { z } from 'zod';
import { dateSchema, idSchema } from '../common/fieldSchemas.js';
import { MAX_REPORT_DAY_COUNT } from '../common/limits.js';
import { isValidRange } from './dateRanges.js';

const RANGE_RULE = {
  path: ['to'],
  message: `Expected a range of 1 to ${MAX_REPORT_DAY_COUNT} days`,
};

const filterSchema = z.strictObject({
  from: dateSchema,
  to: dateSchema,
  routeId: idSchema.optional(),
  employeeId: idSchema.optional(),
});
const rangeFilterSchema = filterSchema.refine(isValidRange, RANGE_RULE);

/** The schema of each report type's filter. */
export const REPORT_FILTER_SCHEMAS = {
  'daily-sales': rangeFilterSchema,
  collections: rangeFilterSchema,
  'employee-performance': rangeFilterSchema,
  'route-performance': rangeFilterSchema,
  'product-sales': rangeFilterSchema,
  // Balances are always today's, so the range has no effect.
  outstanding: filterSchema
    .partial()
    .refine((filter) => !filter.from || !filter.to || isValidRange(filter), RANGE_RULE),
  // One row a payment, so one date bounds the row count.
  payments: filterSchema.refine(({ from, to }) => from === to, {
    path: ['to'],
    message: 'Expected a range of 1 day',
  }),
};

export const reportTypeSchema = z.enum(Object.keys(REPORT_FILTER_SCHEMAS));
