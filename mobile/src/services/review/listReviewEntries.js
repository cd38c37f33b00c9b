import { sortBy, sumBy } from '@pheri/domain/common/lists.js';

function getDecisionName({ status, reason }) {
  if (status === 'discarded') return 'discard';
  return reason ? 'approve' : 'retry';
}

/** Returns a locally refused outbox entry in the shape of the review item that it will become. */
function toUnsentEntry({ item, error, summary }, userId) {
  return {
    ...summary,
    id: item.clientId,
    entity: item.entity,
    op: item.op,
    payload: item.payload,
    status: 'open',
    code: error.code,
    details: error.details,
    createdBy: userId,
    receivedAt: item.savedAt,
    isUnsent: true,
  };
}

/**
 * Returns `openItems`, oldest first, and then the refused entries of `outbox`, which have
 * `isUnsent`. `queuedAction` is what `outbox` holds for an entry: 'approve', 'retry', 'discard',
 * 'edit' (a newer item creates the same record) or null.
 */
export function listReviewEntries(openItems, outbox, userId) {
  const decisionsByItemId = new Map();
  const lastClientIdsByRecordId = new Map();
  for (const { item } of outbox) {
    const { clientId, entity, op, payload } = item;
    if (entity === 'reviewItem') decisionsByItemId.set(payload.id, getDecisionName(payload));
    if (op === 'create') lastClientIdsByRecordId.set(payload.id, clientId);
  }

  function getQueuedAction({ id, op, recordId }) {
    const lastClientId = lastClientIdsByRecordId.get(recordId) ?? id;
    if (op === 'create' && lastClientId !== id) return 'edit';
    return decisionsByItemId.get(id) ?? null;
  }

  const sentEntries = sortBy(openItems, (reviewItem) => reviewItem.receivedAt);
  const unsentEntries = outbox
    .filter((entry) => entry.status === 'refused')
    .map((entry) => toUnsentEntry(entry, userId));
  return [...sentEntries, ...unsentEntries].map((entry) => ({
    isUnsent: false,
    ...entry,
    queuedAction: getQueuedAction(entry),
  }));
}

/**
 * Returns the value of the `entries` that the books lack. An update concerns a booked record, and an
 * edited entry has been replaced.
 */
export function sumUnbookedPaise(entries) {
  const unbookedEntries = entries.filter(
    ({ op, queuedAction }) => op === 'create' && queuedAction !== 'edit',
  );
  return sumBy(unbookedEntries, (entry) => entry.amountPaise);
}
