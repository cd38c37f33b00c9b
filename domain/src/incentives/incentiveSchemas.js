import { z } from 'zod';
import {
  amountSchema,
  basisPointsSchema,
  buildUpdateSchema,
  idSchema,
  monthSchema,
  timeSchema,
} from '../common/fieldSchemas.js';

export const INCENTIVE_BASES = ['sales', 'collections'];

const ruleFields = {
  basis: z.enum(INCENTIVE_BASES),
  percentBp: basisPointsSchema.min(1),
  minTargetPaise: amountSchema,
};

export const createIncentiveRuleSchema = z.strictObject({ id: idSchema, ...ruleFields });
export const updateIncentiveRuleSchema = buildUpdateSchema(ruleFields);

export const calculateIncentivesSchema = z.strictObject({ month: monthSchema });

export const updateIncentiveSchema = z.strictObject({
  id: idSchema,
  status: z.enum(['approved', 'paid']),
  // The amount that the user saw when deciding.
  expectedAmountPaise: amountSchema.optional(),
  occurredAt: timeSchema.optional(),
});
