/**
 * Calls `onRejections(rejections)` after each sync in which the server rejected items, each given as
 * `{ item, code, details }`. Leaves out the items that were refused when saved, since the user sent
 * those for approval. Returns the function that stops watching.
 */
export function watchRejections({ store, syncEngine }, onRejections) {
  // By clientId, each outbox entry as it was saved. A sync empties the outbox before it reports.
  const savedEntries = new Map();

  function recordEntries({ outbox }) {
    for (const entry of outbox) {
      if (!savedEntries.has(entry.item.clientId)) savedEntries.set(entry.item.clientId, entry);
    }
  }

  function removeSettledEntries() {
    const unsentIds = new Set(store.getState().outbox.map((entry) => entry.item.clientId));
    for (const clientId of savedEntries.keys()) {
      if (!unsentIds.has(clientId)) savedEntries.delete(clientId);
    }
  }

  function reportRejections({ rejectedResults }, previous) {
    if (rejectedResults === previous.rejectedResults) return;
    const rejections = [];
    for (const { clientId, code, details } of rejectedResults) {
      const entry = savedEntries.get(clientId);
      if (entry && entry.status !== 'refused') rejections.push({ item: entry.item, code, details });
    }
    removeSettledEntries();
    if (rejections.length > 0) onRejections(rejections);
  }

  recordEntries(store.getState());
  const unsubscribeFromStore = store.subscribe(recordEntries);
  const unsubscribeFromSync = syncEngine.subscribe(reportRejections);

  return function stopWatching() {
    unsubscribeFromStore();
    unsubscribeFromSync();
  };
}

/** Returns the id of the review item that a rejected `item` opened or, as a decision, left open. */
export function getReviewItemId(item) {
  return item.entity === 'reviewItem' ? item.payload.id : item.clientId;
}
