import { formatFinalNumber } from '../business/documentNumbers.js';
import { idSchema } from '../common/fieldSchemas.js';
import { RuleError } from '../common/RuleError.js';
import { storeNotification } from '../notifications/storeNotification.js';
import { canDecideReviewItem, closeReviewItem, RESENT_REASON } from '../review/closeReviewItem.js';
import { RetryError } from '../review/decideReviewItem.js';
import { openReviewItem } from '../review/openReviewItem.js';
import { applyOutboxItem } from './applyOutboxItem.js';

/** Returns the `applyOutboxItem` context of the server, whose results are final. */
export function buildServerContext({ user, now, createId }) {
  return { user, now, createId, formatDocumentNumber: formatFinalNumber, storeNotification };
}

/** An item in the user's day book may be their own entry, which a manager has edited and resent. */
async function canReplaceItem(repository, user, reviewItem) {
  if (canDecideReviewItem(user, reviewItem)) return true;
  if (!reviewItem.dayBookId) return false;
  const dayBook = await repository.getRecord('dayBook', reviewItem.dayBookId);
  return dayBook.employeeId === user.id;
}

/** "Edit and resend": a new item that creates the same record discards the one in review. */
async function discardReplacedItems(repository, item, context) {
  const recordId = idSchema.safeParse(item.payload?.id).data;
  if (item.op !== 'create' || !recordId) return;

  for (const reviewItem of await repository.listRecords('openReviewItemsByRecord', recordId)) {
    const isSameOperation = reviewItem.entity === item.entity && reviewItem.op === item.op;
    if (isSameOperation && (await canReplaceItem(repository, context.user, reviewItem))) {
      const decision = { status: 'discarded', reason: RESENT_REASON };
      await closeReviewItem(repository, context, reviewItem, decision);
    }
  }
}

/** Records that `error`, a RuleError, refused `item`, and returns the item's outcome. */
async function rejectPushedItem(repository, item, error, context) {
  const rejection = { code: error.code, reason: error.message, details: error.details };

  if (error instanceof RetryError) {
    repository.putRecord('reviewItem', { ...error.reviewItem, ...rejection });
  } else if (item.entity !== 'reviewItem') {
    await discardReplacedItems(repository, item, context);
    await openReviewItem(repository, item, rejection, context);
  }
  return { status: 'rejected', ...rejection };
}

/**
 * Applies an item that the server has not seen before, or stores it for review if a rule refuses
 * it. Returns the outcome. Any error other than a RuleError is the caller's to handle. An item
 * that carries a `refusal`, a RuleError, goes to review without being applied.
 */
export async function processPushedItem(repository, item, context) {
  if (item.refusal) return rejectPushedItem(repository, item, item.refusal, context);

  let documentNumbers;
  try {
    documentNumbers = await applyOutboxItem(repository, item, context);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return rejectPushedItem(repository, item, error, context);
  }
  await discardReplacedItems(repository, item, context);
  return { status: 'ok', ...documentNumbers };
}
