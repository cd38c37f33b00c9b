import { PAISE_PER_RUPEE } from '../common/money.js';
import { requireRecord } from '../common/records.js';

/** Adds a payment, or with a negative `amountPaise` a refund, to the day book's expected cash. */
export async function addToExpectedCash(repository, dayBookId, mode, amountPaise) {
  if (!dayBookId || mode !== 'cash' || amountPaise === 0) return;
  const dayBook = await requireRecord(repository, 'dayBook', dayBookId);
  repository.putRecord('dayBook', {
    ...dayBook,
    expectedCashPaise: dayBook.expectedCashPaise + amountPaise,
  });
}

/** Returns the actual less the expected cash. Under ₹1, the smallest coin in use, it is 0. */
export function getCashDifferencePaise(actualPaise, expectedPaise) {
  const differencePaise = actualPaise - expectedPaise;
  return Math.abs(differencePaise) < PAISE_PER_RUPEE ? 0 : differencePaise;
}

/** Returns the difference in a day book's received cash that no admin has accepted. */
export function getOpenDifferencePaise({
  receivedCashPaise,
  expectedCashPaise,
  acceptedDifferencePaise,
}) {
  return getCashDifferencePaise(receivedCashPaise, expectedCashPaise + acceptedDifferencePaise);
}

/** Returns whether a closed day book's cash has not been received, or differs from the expected. */
export function hasUnsettledCash(dayBook) {
  if (dayBook.status !== 'closed') return false;
  return dayBook.receivedCashPaise === null || getOpenDifferencePaise(dayBook) !== 0;
}

export function isLeftOpen(dayBook, today) {
  return dayBook.status !== 'closed' && dayBook.date < today;
}
