import { z } from 'zod';
import { allowBlank, idSchema, noteSchema, timeSchema } from '../common/fieldSchemas.js';

export const NO_ORDER_REASONS = ['shop_closed', 'enough_stock', 'no_cash', 'owner_away', 'other'];

export const createVisitSchema = z.strictObject({
  id: idSchema,
  dayBookId: idSchema,
  customerId: idSchema,
  reason: z.enum(NO_ORDER_REASONS),
  createdAt: timeSchema,
  note: allowBlank(noteSchema),
});
