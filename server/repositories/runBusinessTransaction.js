import { createBufferedRepository } from '@pheri/domain/sync/createBufferedRepository.js';
import { Mutex } from 'async-mutex';
import { createRecordLoader } from './createRecordLoader.js';
import { readMonthTotals } from './readMonthTotals.js';
import { readBusinessState } from './readRecords.js';
import { toRow } from './rowMapping.js';
import { TABLES } from './tables.js';
import { writeChanges } from './writeChanges.js';

// A business's writes wait here, not on the row lock, so that they hold no pooled connection.
const mutexByBusinessId = new Map();

/**
 * Locks the business row and returns a repository for the domain's handlers. `saveChanges()` writes
 * what they put and removed, and returns the business's new version.
 */
async function openLockedRepository(transaction, businessId, today) {
  const state = await readBusinessState(transaction, businessId, { lock: true });
  const loader = createRecordLoader({ connection: transaction, businessId, today });
  loader.putRecord('business', state.business);
  const buffer = createBufferedRepository(loader);
  let { latestVersion } = state;

  function listVersionedChanges() {
    const changes = [];
    for (const [entity, recordsById] of buffer.getChanges()) {
      for (const [id, record] of recordsById) {
        // Handlers read a record before they change it, so one that was never loaded is new.
        const previous = loader.getLoadedRecord(entity, id);
        latestVersion += 1;
        changes.push({ entity, id, record, previous, version: latestVersion });
      }
    }
    return changes;
  }

  async function saveChanges() {
    const changes = listVersionedChanges();
    if (changes.length === 0) return latestVersion;
    await writeChanges(transaction, businessId, changes);

    const { record, version } = changes.find(({ entity }) => entity === 'business') ?? {};
    const businessRow = record ? toRow(TABLES.business, { ...record, version }) : {};
    await transaction('businesses')
      .where('id', businessId)
      .update({ ...businessRow, latest_version: latestVersion });
    buffer.commitChanges();
    return latestVersion;
  }

  async function listMonthTotals(month) {
    // The sums are made in SQL, and must include the items before this one.
    await saveChanges();
    return readMonthTotals(transaction, businessId, month);
  }

  return { ...loader, ...buffer, listMonthTotals, saveChanges };
}

/**
 * Runs `callback(repository, transaction)` in one transaction that holds the business row's lock.
 * Every write to a synced record goes through here, which keeps versions in commit order and
 * document numbers gapless. The callback must call `repository.saveChanges()`.
 */
export async function runBusinessTransaction(database, { businessId, today }, callback) {
  const mutex = mutexByBusinessId.get(businessId) ?? new Mutex();
  mutexByBusinessId.set(businessId, mutex);
  try {
    return await mutex.runExclusive(() =>
      database.transaction(async (transaction) =>
        callback(await openLockedRepository(transaction, businessId, today), transaction),
      ),
    );
  } finally {
    if (!mutex.isLocked()) mutexByBusinessId.delete(businessId);
  }
}
