import { z } from 'zod';
import {
  amountSchema,
  basisPointsSchema,
  countSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  signedQtySchema,
  timeSchema,
} from '../common/fieldSchemas.js';
import { MAX_LINE_COUNT } from '../common/limits.js';
import { SALE_TYPES } from '../sales/saleSchemas.js';

/** Returns a schema that accepts any value, and gives null for each of `fields` that is invalid. */
function buildLenientSchema(fields) {
  const entries = Object.entries(fields).map(([name, schema]) => [name, schema.catch(null)]);
  const objectSchema = z.object(Object.fromEntries(entries));
  return objectSchema.catch(() => objectSchema.parse({}));
}

const lineSchema = buildLenientSchema({
  productId: idSchema,
  lineIndex: countSchema,
  qty: countSchema,
  isCase: z.boolean(),
  isSaleable: z.boolean(),
  freeQty: countSchema,
  unitPricePaise: amountSchema,
  priceIncludesTax: z.boolean(),
  taxRateBp: basisPointsSchema,
  discountBp: basisPointsSchema,
});
const linesSchema = z.array(lineSchema).max(MAX_LINE_COUNT);

const detailsSchema = buildLenientSchema({
  dayBookId: idSchema,
  saleId: idSchema,
  productId: idSchema,
  createdAt: timeSchema,
  occurredAt: timeSchema,
  at: timeSchema,
  date: dateSchema,
  type: z.enum(SALE_TYPES),
  name: nameSchema,
  sku: nameSchema,
  phone: nameSchema,
  reference: noteSchema,
  paymentReference: noteSchema,
  reason: noteSchema,
  note: noteSchema,
  notes: noteSchema,
  qtyDelta: signedQtySchema,
  pricePaise: amountSchema,
  discountPaise: amountSchema,
  creditLimitPaise: amountSchema,
  countedCashPaise: amountSchema,
  receivedCashPaise: amountSchema,
  lines: linesSchema,
  refusedLines: linesSchema,
  signatureKey: idSchema,
  receiptPhotoKey: idSchema,
  photoKey: idSchema,
});

/**
 * Returns the fields of an item's `payload` that a reviewer reads. Accepts any payload: a field that
 * is missing or malformed is null.
 */
export function readItemDetails(payload) {
  return detailsSchema.parse(payload);
}
