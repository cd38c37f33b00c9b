import { z } from 'zod';
import {
  amountSchema,
  basisPointsSchema,
  idSchema,
  noteSchema,
  qtySchema,
  timeSchema,
} from '../common/fieldSchemas.js';
import { MAX_LINE_COUNT } from '../common/limits.js';

const creditNoteFields = {
  id: idSchema,
  createdAt: timeSchema,
  reason: noteSchema,
  dayBookId: idSchema.nullish(),
};

/** `qty` is in pieces, also for an invoice line in cases. */
export const returnedLineSchema = z.strictObject({
  lineIndex: z
    .int()
    .min(0)
    .max(MAX_LINE_COUNT - 1),
  qty: qtySchema,
  isSaleable: z.boolean(),
});

const uninvoicedLineSchema = returnedLineSchema.omit({ lineIndex: true }).extend({
  productId: idSchema,
  unitPricePaise: amountSchema,
  taxRateBp: basisPointsSchema,
  priceIncludesTax: z.boolean().optional(),
});

export const invoicedReturnSchema = z.strictObject({
  ...creditNoteFields,
  saleId: idSchema,
  lines: z.array(returnedLineSchema).min(1).max(MAX_LINE_COUNT),
});

export const uninvoicedReturnSchema = z.strictObject({
  ...creditNoteFields,
  customerId: idSchema,
  lines: z.array(uninvoicedLineSchema).min(1).max(MAX_LINE_COUNT),
});
