import { changeBalance, changeSaleBalance } from '../balances/changeBalance.js';
import { resolveEntryTime } from '../business/entryTime.js';
import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { isDayBookOpenForItem } from '../dayBooks/dayBookAccess.js';
import { addToExpectedCash } from '../dayBooks/dayBookCash.js';

/** A reversal lowers a day book's expected cash only while that day book is open. */
async function findReversalDayBookId(repository, context, collection) {
  if (!collection.dayBookId) return null;
  const dayBook = await requireRecord(repository, 'dayBook', collection.dayBookId);
  return isDayBookOpenForItem(context, dayBook) ? dayBook.id : null;
}

export async function reverseCollection(repository, { id, reason, occurredAt }, context) {
  const collection = await requireRecord(repository, 'collection', id);
  if (collection.status === 'reversed') {
    throw new RuleError('INVALID_STATE', `collection ${id} is reversed`, { cause: 'reversed' });
  }
  const { time, date } = await resolveEntryTime(repository, context, occurredAt, collection.date);
  const reversalDayBookId = await findReversalDayBookId(repository, context, collection);

  repository.putRecord('collection', {
    ...collection,
    status: 'reversed',
    allocations: [],
    unallocatedPaise: 0,
    reversedAt: time,
    reversedDate: date,
    reversedBy: context.user.id,
    reversalReason: reason,
    reversalDayBookId,
  });
  for (const { saleId, amountPaise } of collection.allocations) {
    if (saleId) await changeSaleBalance(repository, saleId, amountPaise);
  }
  await changeBalance(repository, collection.customerId, collection.amountPaise);
  await addToExpectedCash(repository, reversalDayBookId, collection.mode, -collection.amountPaise);
}
