import assert from 'node:assert/strict';

/** Returns the record of what users were told during a run, against which the checks compare. */
export function createJournal() {
  const counts = {};
  const documentNumbersByClientId = new Map();

  function countEvent(name) {
    counts[name] = (counts[name] ?? 0) + 1;
  }

  /** Asserts that each of a push's `results` repeats the number that its item was given before. */
  function recordResults(results) {
    for (const { clientId, invoiceNo, creditNoteNo } of results) {
      const documentNumber = invoiceNo ?? creditNoteNo;
      const earlierNumber = documentNumbersByClientId.get(clientId) ?? documentNumber;
      assert.equal(documentNumber, earlierNumber, `Item ${clientId} lost number ${earlierNumber}`);
      if (documentNumber) documentNumbersByClientId.set(clientId, documentNumber);
    }
  }

  return {
    counts,
    documentNumbersByClientId,
    // The outbox items that the store reported as saved.
    savedItems: [],
    // The intents of saves that a kill interrupted. Each may or may not be in the outbox.
    interruptedIntents: [],
    mediaBytesByKey: new Map(),
    countEvent,
    recordResults,
  };
}
