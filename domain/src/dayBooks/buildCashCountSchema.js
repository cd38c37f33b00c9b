import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  countSchema,
  describeRule,
  noteSchema,
} from '../common/fieldSchemas.js';
import { sumCountedCashPaise } from './closingAmounts.js';
import { getCashDifferencePaise } from './dayBookCash.js';

/**
 * Returns the schema of the closing form, which yields `{ countedCashPaise, notes }` and requires
 * notes on a difference. With `isCountOptional`, an empty count yields null, not 0.
 */
export function buildCashCountSchema({ expectedCashPaise, isCountOptional }) {
  return z
    .object({
      noteCounts: z.array(countSchema),
      coinsPaise: amountSchema,
      notes: allowBlank(noteSchema),
    })
    .transform(({ notes, ...count }) => {
      const totalPaise = sumCountedCashPaise(count);
      return { notes, countedCashPaise: isCountOptional && totalPaise === 0 ? null : totalPaise };
    })
    .refine(
      ({ notes, countedCashPaise }) =>
        notes ||
        countedCashPaise === null ||
        getCashDifferencePaise(countedCashPaise, expectedCashPaise) === 0,
      describeRule(
        'required',
        'Expected notes when countedCashPaise differs from expectedCashPaise',
        ['notes'],
      ),
    );
}
