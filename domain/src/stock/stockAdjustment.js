import { z } from 'zod';
import { allowBlank, countSchema, describeRule, nameSchema } from '../common/fieldSchemas.js';

/** The causes that each mode of adjustment offers. */
export const ADJUSTMENT_CAUSES = {
  add: ['purchase', 'found', 'other'],
  remove: ['damaged', 'expired', 'missing', 'sample', 'supplierReturn', 'other'],
  count: ['stockCount', 'other'],
};

/** Returns the pieces in `caseQty` cases and `looseQty` pieces, either of which may be null. */
export function countPieces({ caseQty, looseQty }, unitsPerCase) {
  return (caseQty ?? 0) * (unitsPerCase ?? 0) + (looseQty ?? 0);
}

// A count may be 0, but it must be typed: empty fields would otherwise clear the stock.
function hasQuantity({ mode, caseQty, looseQty }) {
  if (mode === 'count') return caseQty !== null || looseQty !== null;
  return caseQty > 0 || looseQty > 0;
}

export const stockAdjustmentSchema = z
  .strictObject({
    mode: z.enum(Object.keys(ADJUSTMENT_CAUSES)),
    caseQty: countSchema.nullable(),
    looseQty: countSchema.nullable(),
    cause: z.string().min(1),
    note: allowBlank(nameSchema),
  })
  .refine(hasQuantity, describeRule('required', 'Expected caseQty or looseQty', ['looseQty']))
  .refine(
    ({ cause, note }) => cause !== 'other' || Boolean(note),
    describeRule('required', 'The cause "other" requires a note', ['note']),
  );

/** Returns the `{ qtyDelta, reason }` of the stock move that applies `adjustment` to `product`. */
export function planStockMove(product, adjustment) {
  const pieceQty = countPieces(adjustment, product.unitsPerCase);
  const qtyDeltas = { add: pieceQty, remove: -pieceQty, count: pieceQty - product.stockQty };
  return {
    qtyDelta: hasQuantity(adjustment) ? qtyDeltas[adjustment.mode] : 0,
    reason: adjustment.cause === 'purchase' ? 'receive' : 'adjust',
  };
}
