import { buildServerContext, processPushedItem } from './processPushedItem.js';

function toRepeatedResult(outcome) {
  return outcome.status === 'ok' ? { ...outcome, status: 'duplicate' } : outcome;
}

function isAcceptedReview({ entity, payload }, outcome) {
  return entity === 'reviewItem' && outcome.status === 'ok' && payload.status === 'accepted';
}

/**
 * Processes the items of one push in order. An item with an entry in `storedOutcomes`, a Map by
 * clientId, is answered from it and not applied again. Returns `{ results, newOutcomes }`; the caller
 * stores `newOutcomes` atomically with the repository's changes.
 */
export async function processPushedItems(
  repository,
  items,
  { userId, storedOutcomes, now, createId },
) {
  const newOutcomes = new Map();
  const results = [];

  for (const item of items) {
    const earlierOutcome = newOutcomes.get(item.clientId) ?? storedOutcomes.get(item.clientId);
    if (earlierOutcome) {
      results.push(toRepeatedResult(earlierOutcome));
      continue;
    }

    // Read for each item, since an earlier one may have changed the user's role.
    const user = await repository.getRecord('user', userId);
    const outcome = await processPushedItem(
      repository,
      item,
      buildServerContext({ user, now, createId }),
    );
    newOutcomes.set(item.clientId, outcome);
    if (isAcceptedReview(item, outcome)) newOutcomes.set(item.payload.id.toLowerCase(), outcome);
    results.push(outcome);
  }
  return { results, newOutcomes };
}
