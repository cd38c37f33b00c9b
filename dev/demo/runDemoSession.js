import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { buildServerContext, processPushedItem } from '@pheri/domain/sync/processPushedItem.js';
import { runBusinessTransaction } from '../../server/repositories/runBusinessTransaction.js';

/** Returns functions that process items as a push does, at the time in `clock.now`. */
export function createDemoSession(repository, { random, now }) {
  const { createId } = random;
  const clock = { now };

  /** Returns the item's clientId. Throws unless its outcome is 'ok', or else `expectedOutcome`. */
  async function pushItem(user, fields, expectedOutcome = 'ok') {
    const item = { clientId: createId(), ...fields };
    const context = buildServerContext({ user, now: clock.now, createId });
    const {
      status,
      code = status,
      reason = '',
    } = await processPushedItem(repository, item, context);
    if (code !== expectedOutcome) {
      throw new Error(
        `Demo item ${item.entity}.${item.op} at ${clock.now}: expected ${expectedOutcome}, received ${code}. ${reason}`,
      );
    }
    return item.clientId;
  }

  async function createRecord(user, entity, fields) {
    const payload = { id: createId(), ...fields };
    await pushItem(user, { entity, op: 'create', payload });
    return repository.getRecord(entity, payload.id);
  }

  async function listAllRecords(entity) {
    await repository.saveChanges();
    return repository.preloadEntity(entity);
  }

  return {
    random,
    clock,
    pushItem,
    createRecord,
    updateRecord: (user, entity, payload) => pushItem(user, { entity, op: 'update', payload }),
    getRecord: repository.getRecord,
    listRecords: repository.listRecords,
    listAllRecords,
  };
}

/** Runs `callback(session)` in one transaction of the business, and saves what it changed. */
export function runDemoSession({ database, businessId, random, now }, callback) {
  const scope = { businessId, today: toIndiaDate(now) };
  return runBusinessTransaction(database, scope, async (repository) => {
    await callback(createDemoSession(repository, { random, now }));
    await repository.saveChanges();
  });
}
