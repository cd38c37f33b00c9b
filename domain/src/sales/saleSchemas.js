import { z } from 'zod';
import { isUpiReference, UPI_REFERENCE_MESSAGE } from '../collections/collectionSchemas.js';
import {
  allowBlank,
  amountSchema,
  basisPointsSchema,
  countSchema,
  describeRule,
  idSchema,
  nameSchema,
  noteSchema,
  qtySchema,
  timeSchema,
} from '../common/fieldSchemas.js';
import { MAX_LINE_COUNT } from '../common/limits.js';
import { returnedLineSchema } from '../creditNotes/creditNoteSchemas.js';

export const SALE_TYPES = ['market_only', 'market_order'];
export const PAYMENT_MODES = ['cash', 'upi', 'credit'];

export const saleLinesSchema = z
  .array(
    z.strictObject({
      productId: idSchema,
      qty: qtySchema,
      unitPricePaise: amountSchema,
      taxRateBp: basisPointsSchema,
      isCase: z.boolean().optional(),
      // The case size that the phone used; the product's current size by default.
      unitsPerCase: qtySchema.nullish(),
      priceIncludesTax: z.boolean().optional(),
      discountBp: basisPointsSchema.optional(),
      freeQty: countSchema.optional(),
    }),
  )
  .min(1)
  .max(MAX_LINE_COUNT);

export const createSaleSchema = z
  .strictObject({
    id: idSchema,
    dayBookId: idSchema,
    customerId: idSchema,
    type: z.enum(SALE_TYPES),
    createdAt: timeSchema,
    lines: saleLinesSchema,
    paymentMode: z.enum(PAYMENT_MODES),
    paidPaise: amountSchema,
    discountPaise: amountSchema.optional(),
    // The rounding that the phone used; the business's current setting by default.
    roundsToRupee: z.boolean().optional(),
    paymentReference: allowBlank(nameSchema),
    note: allowBlank(noteSchema),
    signatureKey: idSchema.nullish(),
    receiptPhotoKey: idSchema.nullish(),
    overrideReason: allowBlank(noteSchema),
  })
  .refine(
    (sale) => sale.paymentMode !== 'credit' || sale.paidPaise === 0,
    describeRule('creditUnpaid', 'Expected 0 when paymentMode is credit', ['paidPaise']),
  )
  .refine(
    (sale) => sale.paymentMode !== 'upi' || isUpiReference(sale.paymentReference),
    describeRule('upiReference', UPI_REFERENCE_MESSAGE, ['paymentReference']),
  );

export const deliverSaleSchema = z.strictObject({
  id: idSchema,
  status: z.literal('delivered'),
  signatureKey: idSchema.nullish(),
  refusedLines: z
    .array(returnedLineSchema.partial({ isSaleable: true }))
    .max(MAX_LINE_COUNT)
    .optional(),
  overrideReason: allowBlank(noteSchema),
  occurredAt: timeSchema.optional(),
});

export const cancelSaleSchema = z.strictObject({
  id: idSchema,
  status: z.literal('cancelled'),
  reason: noteSchema,
  keepPaymentAsAdvance: z.boolean().optional(),
  occurredAt: timeSchema.optional(),
});
