import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { sortBy } from '@pheri/domain/common/lists.js';

/** Thrown when a phone holds no record on which the chosen operation could act. */
export class NoRecordError extends Error {}

// The server chooses the ids of notifications and incentives, so the seed does not decide them.
function getSortKey(entity, record) {
  if (entity === 'notification') return record.at + record.type + record.refId;
  if (entity === 'incentive') return record.month + record.userId + record.ruleId;
  return record.id;
}

/** Returns what payload builders know: what the user of `client` sees at the phone's time `now`. */
export function createView({ client, random, now, ownerId }) {
  const { tables, outbox } = client.store.getState();
  const user = client.getUser();

  function listRecords(entity, isMatch = () => true) {
    const records = tables[entity].listRecords().filter(isMatch);
    return sortBy(records, (record) => getSortKey(entity, record));
  }

  const findRecord = (entity, isMatch) => random.pickItem(listRecords(entity, isMatch));

  function pickRecord(entity, isMatch) {
    const record = findRecord(entity, isMatch);
    if (!record) throw new NoRecordError(`The phone holds no matching ${entity}`);
    return record;
  }

  /** Usually returns an unclosed day book that the user may use. */
  function pickDayBook() {
    const allowsClosed = random.getBoolean(0.05);
    return pickRecord('dayBook', (dayBook) => allowsClosed || dayBook.status !== 'closed');
  }

  return {
    random,
    user,
    ownerId,
    outbox,
    now,
    today: toIndiaDate(now),
    listRecords,
    findRecord,
    pickRecord,
    pickDayBook,
    pickId: (entity, isMatch) => pickRecord(entity, isMatch).id,
    /** Returns `value` with the given `probability`, and otherwise undefined. */
    pickOptional: (probability, value) => (random.getBoolean(probability) ? value : undefined),
    /** Returns an object with one of the properties of `fields`. */
    pickField: (fields) => Object.fromEntries([random.pickItem(Object.entries(fields))]),
  };
}
