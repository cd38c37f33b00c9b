import { listReviewActions } from '@pheri/domain/review/reviewActions.js';
import { useCurrentUser, useRecord } from '../../hooks/storeHooks.js';

const MAIN_ACTION_COUNT = 2;

/** Returns whether `entry` is on the server, open, and has no decision waiting in the outbox. */
export function isAwaitingDecision(entry) {
  return entry.status === 'open' && !entry.isUnsent && !entry.queuedAction;
}

/** Returns the user's `mainActions` on `entry`, the most likely one last, and the `otherActions`. */
export function useReviewActions(entry) {
  const user = useCurrentUser();
  const dayBook = useRecord('dayBook', entry.dayBookId);
  const actions = isAwaitingDecision(entry) ? listReviewActions(user, entry, dayBook) : [];
  return {
    mainActions: actions.slice(0, MAIN_ACTION_COUNT).reverse(),
    otherActions: actions.slice(MAIN_ACTION_COUNT),
  };
}
