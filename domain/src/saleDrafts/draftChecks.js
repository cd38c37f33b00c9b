import { z } from 'zod';
import { allowBlank, amountSchema, basisPointsSchema, noteSchema } from '../common/fieldSchemas.js';
import { MAX_LINE_COUNT } from '../common/limits.js';
import { RuleError } from '../common/RuleError.js';
import { canOverride } from '../review/overrides.js';
import { assertValidTotals } from '../sales/saleChecks.js';
import { sumQtyByProduct } from '../sales/saleQuantities.js';
import { checkStock } from '../stock/stockLevels.js';
import { canManage } from '../users/roles.js';

const CONTEXT_WITHOUT_APPROVAL = { approval: null };

export const itemTermsSchema = z.object({
  casePricePaise: amountSchema.nullable(),
  piecePricePaise: amountSchema.nullable(),
  discountBp: basisPointsSchema,
});

export const billTermsSchema = z.object({
  tradeDiscountBp: basisPointsSchema,
  discountPaise: amountSchema,
  note: allowBlank(noteSchema),
});

export function canEditPrices(user, business) {
  return canManage(user) || business.staffCanEditPrices;
}

/** Throws a RuleError if `user` could not save `bill` with any payment, reason or approval. */
export function assertBillable(user, bill, offers) {
  if (bill.lines.length > MAX_LINE_COUNT) {
    const message = `${bill.lines.length} lines exceed the limit of ${MAX_LINE_COUNT}`;
    throw new RuleError('INVALID_PAYLOAD', message, {
      cause: 'tooManySaleLines',
      limit: MAX_LINE_COUNT,
    });
  }
  assertValidTotals({ ...bill, paidPaise: 0 });
  if (canOverride(user.role, 'INSUFFICIENT_STOCK')) return;

  const qtyByProductId = sumQtyByProduct(bill.lines);
  for (const { product } of offers) {
    checkStock(CONTEXT_WITHOUT_APPROVAL, product, qtyByProductId.get(product.id) ?? 0);
  }
}
