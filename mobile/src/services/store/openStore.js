import { canOverride } from '@pheri/domain/review/overrides.js';
import {
  applyChanges,
  createBufferedRepository,
} from '@pheri/domain/sync/createBufferedRepository.js';
import { createMemoryRepository } from '@pheri/domain/sync/createMemoryRepository.js';
import { PULLED_ENTITIES } from '@pheri/domain/sync/retention.js';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createCacheStorage } from '../storage/createCacheStorage.js';
import { createOutboxStorage } from '../storage/createOutboxStorage.js';
import { applyLocally } from './applyLocally.js';
import { createTable } from './createTable.js';
import { mergePullPages } from './mergePullPages.js';

// Stock moves are never cached; their table holds those of unsent items.
const TABLE_ENTITIES = [...PULLED_ENTITIES, 'stockMove'];

/**
 * Opens a user's cache and outbox, and returns a zustand store with this state:
 *
 * - `tables`: by entity, the cache with the outbox applied on top
 * - `outbox`: the unsent items, each as `{ item, status, error?, summary? }` (see `applyLocally`)
 * - `cursor` and `historyStartDate`: null until the first pull
 * - `unreadableItemCount`: stored items that cannot be decrypted
 *
 * Saves and pulls run one at a time, and each publishes one new state.
 */
export async function openStore({ userStorage, sessionUser, createId, getNow }) {
  const cacheStorage = createCacheStorage(userStorage, createId);
  const outboxStorage = createOutboxStorage(userStorage);
  const mutex = new Mutex();
  const store = createStore(() => ({
    tables: {},
    outbox: [],
    cursor: null,
    historyStartDate: null,
  }));
  let cache = createMemoryRepository();
  let pending = createBufferedRepository(cache);
  let isClosed = false;

  function runExclusively(task) {
    return mutex.runExclusive(() => {
      if (isClosed) throw new Error(`The store of user ${sessionUser.id} is closed`);
      return task();
    });
  }

  function publishState(changedEntities, fields) {
    const tables = { ...store.getState().tables };
    for (const entity of changedEntities) {
      tables[entity] = createTable(entity, () => ({ cache, pending }));
    }
    store.setState({ ...fields, tables });
  }

  async function applyItems(repository, items) {
    const entries = [];
    for (const item of items) {
      entries.push({ item, ...(await applyLocally(repository, item, { sessionUser, createId })) });
    }
    return entries;
  }

  /** Drops the items whose outcome the cache holds, applies the rest on top, and publishes. */
  async function replayOutbox(items, changedEntities, { settledClientIds = [], ...fields }) {
    const settledIds = new Set(settledClientIds);
    const replayed = createBufferedRepository(cache);
    const outbox = await applyItems(
      replayed,
      items.filter((item) => !settledIds.has(item.clientId)),
    );
    const entities = new Set([
      ...changedEntities,
      ...pending.getChanges().keys(),
      ...replayed.getChanges().keys(),
    ]);
    pending = replayed;
    publishState(entities, { ...fields, outbox });

    // A settled item that stays in storage is at worst pushed again, and answered as a duplicate.
    await Promise.allSettled([
      outboxStorage.removeEntries(items.filter((item) => settledIds.has(item.clientId))),
    ]);
  }

  /** Applies `intents` to a copy of the state. Throws the first refusal that may not be queued. */
  async function applyTentatively(intents, { isForApproval = false }) {
    const items = intents.map(({ entity, op, payload }) => ({
      clientId: createId(),
      entity,
      op,
      // What is applied now must equal what storage and the server will see.
      payload: JSON.parse(JSON.stringify(payload)),
      savedAt: getNow(),
    }));
    const repository = createBufferedRepository(pending);
    const entries = await applyItems(repository, items);
    for (const { error } of entries) {
      if (error && !(isForApproval && canOverride('admin', error.code))) throw error;
    }
    return { repository, entries };
  }

  /**
   * Saves `intents` (`{ entity, op, payload }`) together, or throws a RuleError or StorageError and
   * saves none. With `isForApproval`, an item whose refusal can be overridden is queued for review.
   */
  function saveItems(intents, options = {}) {
    return runExclusively(async () => {
      const { repository, entries } = await applyTentatively(intents, options);
      const items = await outboxStorage.appendEntries(entries.map((entry) => entry.item));
      const savedEntries = entries.map((entry, index) => ({ ...entry, item: items[index] }));

      const changedEntities = [...repository.getChanges().keys()];
      repository.commitChanges();
      publishState(changedEntities, { outbox: [...store.getState().outbox, ...savedEntries] });
      return savedEntries;
    });
  }

  /** Returns the record that `intent` would produce, or throws its RuleError. Saves nothing. */
  function previewItem(intent) {
    return runExclusively(async () => {
      const { repository } = await applyTentatively([intent], {});
      return repository.getRecord(intent.entity, intent.payload.id);
    });
  }

  /** Commits the `pages` of a pull that began after the server answered `settledClientIds`. */
  function applyPull(pages, settledClientIds) {
    return runExclusively(async () => {
      const { outbox, cursor, historyStartDate: previousStartDate } = store.getState();
      if (pages.at(-1).cursor === cursor && settledClientIds.length === 0) return;

      const { changes, isReset, ...position } = mergePullPages(pages, {
        cache,
        userId: sessionUser.id,
        previousStartDate,
      });
      const metadata = { ...position, settledClientIds };
      await cacheStorage.commitCache({ changes, isReset, metadata });

      if (isReset) cache = createMemoryRepository();
      applyChanges(cache, changes);
      await replayOutbox(
        outbox.map((entry) => entry.item),
        isReset ? TABLE_ENTITIES : changes.keys(),
        metadata,
      );
    });
  }

  /** Waits for the running save or pull, and refuses later ones. */
  function closeStore() {
    return mutex.runExclusive(() => {
      isClosed = true;
    });
  }

  const { metadata, chunks } = await cacheStorage.loadCache();
  for (const { entity, records } of chunks) {
    for (const record of records) cache.putRecord(entity, record);
  }
  const { entries, unreadableCount } = await outboxStorage.loadEntries();
  await replayOutbox(entries, TABLE_ENTITIES, {
    ...metadata,
    unreadableItemCount: unreadableCount,
  });

  const saveItem = async (intent, options) => (await saveItems([intent], options))[0];
  return { ...store, saveItem, saveItems, previewItem, applyPull, closeStore };
}
