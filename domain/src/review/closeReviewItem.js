import { addToExpectedCash } from '../dayBooks/dayBookCash.js';
import { storeNotification } from '../notifications/storeNotification.js';
import { canManage } from '../users/roles.js';

/** The `decisionReason` of a review item that a newer item for the same record replaced. */
export const RESENT_REASON = 'Edited and sent again';

export function canDecideReviewItem(user, reviewItem) {
  return canManage(user) || reviewItem.createdBy === user.id;
}

/** Marks an open review item 'accepted' or 'discarded', and notifies those concerned. */
export async function closeReviewItem(repository, context, reviewItem, { status, reason = null }) {
  const { id: refId, createdBy, dayBookId, paymentMode, receivedPaise } = reviewItem;
  repository.putRecord('reviewItem', {
    ...reviewItem,
    status,
    decidedBy: context.user.id,
    decidedAt: context.now,
    decisionReason: reason,
  });
  // An accepted entry has added its own cash; a discarded one has none.
  await addToExpectedCash(repository, dayBookId, paymentMode, -receivedPaise);

  const type = status === 'accepted' ? 'reviewAccepted' : 'reviewDiscarded';
  await storeNotification(repository, context, {
    type,
    userId: createdBy,
    refId,
    params: { reason },
  });

  const amountPaise = Math.max(reviewItem.amountPaise, receivedPaise);
  if (status === 'discarded' && reviewItem.op === 'create' && amountPaise > 0) {
    const params = { amountPaise, reason };
    await storeNotification(repository, context, { type: 'moneyDiscarded', refId, params });
  }
}
