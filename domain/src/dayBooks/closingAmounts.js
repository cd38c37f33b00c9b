import { sumBy } from '../common/lists.js';
import { calculateDamagedPaise } from '../creditNotes/issueCreditNote.js';
import { getTradeDiscountPaise } from '../sales/saleAmounts.js';

export const NOTE_DENOMINATIONS_PAISE = [50_000, 20_000, 10_000, 5000, 2000, 1000];

/** `noteCounts` holds the number of notes of each of `NOTE_DENOMINATIONS_PAISE`. */
export function sumCountedCashPaise({ noteCounts, coinsPaise }) {
  const amounts = NOTE_DENOMINATIONS_PAISE.map(
    (valuePaise, index) => valuePaise * noteCounts[index],
  );
  return sumBy(amounts, (amountPaise) => amountPaise) + coinsPaise;
}

/**
 * Returns `dayBook.expectedCashPaise` as it will be once the phone has synced: plus the cash of the
 * `reviewEntries` that are unsent, and without that of those which an edited entry replaces.
 */
export function calculateExpectedCashPaise(dayBook, reviewEntries) {
  const unsentEntries = reviewEntries.filter((entry) => entry.isUnsent);
  const replacedEntries = reviewEntries.filter((entry) => entry.queuedAction === 'edit');
  const getCashPaise = ({ dayBookId, paymentMode, receivedPaise }) =>
    dayBookId === dayBook.id && paymentMode === 'cash' ? receivedPaise : 0;

  return (
    dayBook.expectedCashPaise +
    sumBy(unsentEntries, getCashPaise) -
    sumBy(replacedEntries, getCashPaise)
  );
}

/** Returns the cash and trade discounts on the `sales` that are not cancelled. */
export function sumDiscountsPaise(sales) {
  return sumBy(
    sales.filter((sale) => sale.status !== 'cancelled'),
    (sale) => sale.discountPaise + sumBy(sale.lines, getTradeDiscountPaise),
  );
}

/** Returns the credit adjustments that are not reversed, plus the credit for damaged goods. */
export function sumWriteOffsPaise({ collections, creditNotes }) {
  const adjustments = collections.filter(
    ({ mode, status }) => mode === 'credit' && status !== 'reversed',
  );
  return (
    sumBy(adjustments, (adjustment) => adjustment.amountPaise) +
    sumBy(creditNotes, calculateDamagedPaise)
  );
}
