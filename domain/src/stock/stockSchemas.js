import { z } from 'zod';
import {
  allowBlank,
  describeRule,
  idSchema,
  noteSchema,
  qtySchema,
  signedQtySchema,
} from '../common/fieldSchemas.js';
import { MAX_LINE_COUNT } from '../common/limits.js';

export const createStockMoveSchema = z
  .strictObject({
    id: idSchema,
    productId: idSchema,
    qtyDelta: signedQtySchema,
    reason: z.enum(['adjust', 'receive']),
    note: allowBlank(noteSchema),
  })
  .refine(
    (move) => (move.reason === 'receive' ? move.qtyDelta > 0 : move.qtyDelta !== 0),
    describeRule('qtyDelta', 'Expected above 0 to receive, and not 0 to adjust', ['qtyDelta']),
  )
  .refine(
    (move) => move.reason === 'receive' || Boolean(move.note),
    describeRule('required', 'An adjustment requires a note', ['note']),
  );

export const createStockReceiptSchema = z.strictObject({
  id: idSchema,
  note: allowBlank(noteSchema),
  lines: z
    .array(z.strictObject({ productId: idSchema, qty: qtySchema }))
    .min(1)
    .max(MAX_LINE_COUNT),
});
