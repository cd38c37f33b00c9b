const OUTBOX_PREFIX = 'outbox/';
const SEQUENCE_WIDTH = 10;

const getEntryKey = ({ sequence }) =>
  OUTBOX_PREFIX + String(sequence).padStart(SEQUENCE_WIDTH, '0');

/** Stores each outbox entry once, under a key of its own that sorts in the order of saving. */
export function createOutboxStorage(userStorage) {
  let lastSequence = 0;

  /** Returns `{ entries, unreadableCount }`. An unreadable entry is left in storage. */
  async function loadEntries() {
    const keys = (await userStorage.listKeys(OUTBOX_PREFIX)).sort();
    if (keys.length > 0) lastSequence = Number(keys.at(-1).slice(OUTBOX_PREFIX.length));
    const entries = (await userStorage.readValues(keys)).filter(Boolean);
    return { entries, unreadableCount: keys.length - entries.length };
  }

  function removeEntries(entries) {
    return userStorage.removeValues(entries.map(getEntryKey));
  }

  /** Stores `items` and returns them with their `sequence`. If it throws, none is kept. */
  async function appendEntries(items) {
    const entries = items.map((item, index) => ({ ...item, sequence: lastSequence + 1 + index }));
    try {
      await userStorage.writeValues(entries.map((entry) => [getEntryKey(entry), entry]));
    } catch (error) {
      await Promise.allSettled([removeEntries(entries)]);
      throw error;
    }
    lastSequence += entries.length;
    return entries;
  }

  return { loadEntries, appendEntries, removeEntries };
}
