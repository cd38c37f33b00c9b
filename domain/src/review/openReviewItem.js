import { toIndiaDate } from '../common/indiaDate.js';
import { canUseDayBook } from '../dayBooks/dayBookAccess.js';
import { addToExpectedCash } from '../dayBooks/dayBookCash.js';
import { storeNotification } from '../notifications/storeNotification.js';
import { summarizeItem } from './summarizeItem.js';

/** Returns the day book that holds the item's cash: the one it names, if its author may use it. */
async function findItemDayBook(repository, context, dayBookId) {
  if (!dayBookId) return undefined;
  const dayBook = await repository.getRecord('dayBook', dayBookId);
  return dayBook && canUseDayBook(context.user, dayBook) ? dayBook : undefined;
}

/** Stores a rejected `item` for review. `rejection` is `{ code, reason, details }`. */
export async function openReviewItem(repository, item, rejection, context) {
  const summary = await summarizeItem(repository, item);
  const dayBook = await findItemDayBook(repository, context, summary.dayBookId);
  // The existing record with the same id has already booked the money.
  const receivedPaise = rejection.code === 'ALREADY_EXISTS' ? 0 : summary.receivedPaise;

  repository.putRecord('reviewItem', {
    ...summary,
    ...rejection,
    id: item.clientId,
    entity: item.entity,
    op: item.op,
    payload: item.payload ?? null,
    status: 'open',
    receivedPaise,
    dayBookId: dayBook?.id ?? null,
    wasDayBookOpen: dayBook !== undefined && dayBook.status !== 'closed',
    createdBy: context.user.id,
    receivedAt: context.now,
    date: toIndiaDate(context.now),
    decidedBy: null,
    decidedAt: null,
    decisionReason: null,
  });

  // The cash has changed hands even though the entry is not in the books.
  await addToExpectedCash(repository, dayBook?.id, summary.paymentMode, receivedPaise);

  const { customerName, amountPaise } = summary;
  await storeNotification(repository, context, {
    type: customerName && amountPaise > 0 ? 'moneyInReview' : 'reviewOpened',
    refId: item.clientId,
    params: { customerName, amountPaise },
  });
}
