import { z } from 'zod';
import { isOverCreditLimit } from '../balances/creditLimit.js';
import { isUpiReference, UPI_REFERENCE_MESSAGE } from '../collections/collectionSchemas.js';
import { amountSchema, describeRule } from '../common/fieldSchemas.js';

// An order is usually paid on delivery, so by default no money is recorded with it.
const DEFAULT_MODES = { market_only: 'cash', market_order: 'credit' };
const ROUND_STEPS_PAISE = [500_000, 100_000, 10_000];

/**
 * Returns how the payment entered in `draft` settles a bill of `totalPaise`:
 *
 * - `prepaidPaise`: covered by the customer's advance, or by the payment kept from a cancelled bill
 * - `payablePaise`: the rest of the bill
 * - `enteredPaise`: the amount field's value, which is null while empty and NaN while invalid
 * - `paidPaise` and `collectedPaise`: the parts of that amount for this bill and for older dues
 * - `balancePaise`: the customer's balance afterwards
 */
export function calculatePayment(draft, totalPaise, customer) {
  const mode = draft.paymentMode ?? DEFAULT_MODES[draft.type];
  const prepaidPaise = Math.min(
    totalPaise,
    Math.max(draft.keptPaymentPaise, -customer.balancePaise),
  );
  const payablePaise = totalPaise - prepaidPaise;
  const enteredPaise = draft.isPaidInFull ? payablePaise : draft.receivedPaise;
  const maxPaise = totalPaise + Math.max(0, customer.balancePaise);

  const receivedPaise =
    mode !== 'credit' && enteredPaise > 0 ? Math.min(enteredPaise, maxPaise) : 0;
  const paidPaise = Math.min(receivedPaise, totalPaise);
  const balancePaise = customer.balancePaise + totalPaise - receivedPaise;
  return {
    mode,
    reference: mode === 'upi' ? (draft.paymentReference ?? '').trim() : null,
    prepaidPaise,
    payablePaise,
    enteredPaise,
    maxPaise,
    paidPaise,
    collectedPaise: receivedPaise - paidPaise,
    balancePaise,
    exceedsCreditLimit: paidPaise < totalPaise && isOverCreditLimit(customer, balancePaise),
  };
}

/** Returns the zod issues of a payment's `enteredPaise` and `reference`. */
export function listPaymentIssues(payment) {
  if (payment.mode === 'credit') return [];
  const cashSchema = z.object({ enteredPaise: amountSchema.max(payment.maxPaise) });
  const upiSchema = cashSchema.extend({
    reference: z
      .string()
      .refine(isUpiReference, describeRule('upiReference', UPI_REFERENCE_MESSAGE)),
  });
  const schema = payment.mode === 'upi' ? upiSchema : cashSchema;
  return schema.safeParse(payment, { reportInput: true }).error?.issues ?? [];
}

/** Returns up to two round part payments below `payablePaise`: ₹2,000 and ₹1,000 for ₹2,850. */
export function listRoundAmounts(payablePaise) {
  const stepPaise = ROUND_STEPS_PAISE.find((step) => step < payablePaise);
  if (!stepPaise) return [];
  const nearestPaise = Math.floor((payablePaise - 1) / stepPaise) * stepPaise;
  return [nearestPaise, nearestPaise - stepPaise].filter((amountPaise) => amountPaise > 0);
}
