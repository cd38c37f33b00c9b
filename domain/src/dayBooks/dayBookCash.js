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

/** Returns whether a closed day book's cash has not been received, or differs from the expected. */
export function hasUnsettledCash(dayBook) {
  return dayBook.status === 'closed' && dayBook.receivedCashPaise !== dayBook.expectedCashPaise;
}

export function isLeftOpen(dayBook, today) {
  return dayBook.status !== 'closed' && dayBook.date < today;
}
