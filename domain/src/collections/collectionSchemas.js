import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  describeRule,
  idSchema,
  nameSchema,
  noteSchema,
  timeSchema,
} from '../common/fieldSchemas.js';

const MIN_UPI_REFERENCE_LENGTH = 6;
const MAX_UPI_REFERENCE_LENGTH = 30;

/** `credit` is a credit adjustment: it lowers the balance, and no money is received. */
export const COLLECTION_MODES = ['cash', 'upi', 'cheque', 'bank', 'credit'];

export const UPI_REFERENCE_MESSAGE = `Expected a UPI reference of ${MIN_UPI_REFERENCE_LENGTH} to ${MAX_UPI_REFERENCE_LENGTH} characters`;

export function isUpiReference(reference) {
  const length = reference?.length ?? 0;
  return length >= MIN_UPI_REFERENCE_LENGTH && length <= MAX_UPI_REFERENCE_LENGTH;
}

export const createCollectionSchema = z
  .strictObject({
    id: idSchema,
    customerId: idSchema,
    amountPaise: amountSchema.min(1),
    mode: z.enum(COLLECTION_MODES),
    createdAt: timeSchema,
    dayBookId: idSchema.nullish(),
    reference: allowBlank(nameSchema),
    photoKey: idSchema.nullish(),
  })
  .refine(
    ({ mode, reference }) => mode !== 'upi' || isUpiReference(reference),
    describeRule('upiReference', UPI_REFERENCE_MESSAGE, ['reference']),
  )
  .refine(
    ({ mode, reference }) => mode === 'cash' || mode === 'upi' || Boolean(reference),
    describeRule('required', 'Required for the modes cheque, bank and credit', ['reference']),
  );

export const reverseCollectionSchema = z.strictObject({
  id: idSchema,
  status: z.literal('reversed'),
  reason: noteSchema,
  occurredAt: timeSchema.optional(),
});
