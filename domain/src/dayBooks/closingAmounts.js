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
 * Returns the expected cash that the server will arrive at once it has the phone's `outbox`. An
 * entry that the phone refused adds its cash, and a review item that is sent again no longer counts.
 */
export function calculateExpectedCashPaise(dayBook, { outbox, openReviewItems }) {
  const creations = outbox.filter(({ item }) => item.op === 'create');
  const recordIds = new Set(creations.map(({ item }) => item.payload.id));
  const refused = creations
    .filter(({ status }) => status === 'refused')
    .map(({ summary }) => summary);
  const replaced = openReviewItems.filter(
    ({ op, recordId }) => op === 'create' && recordIds.has(recordId),
  );

  const getCashPaise = ({ dayBookId, paymentMode, receivedPaise }) =>
    dayBookId === dayBook.id && paymentMode === 'cash' ? receivedPaise : 0;
  return dayBook.expectedCashPaise + sumBy(refused, getCashPaise) - sumBy(replaced, getCashPaise);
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
