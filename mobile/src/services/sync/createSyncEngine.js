import { createStore } from 'zustand/vanilla';
import { coalesceCalls } from './coalesceCalls.js';
import { fetchPullPage } from './fetchPullPage.js';
import { pushNextBatch } from './pushNextBatch.js';

const INITIAL_STATUS = {
  isSyncing: false,
  lastSyncedAt: null,
  // The business version that the cache holds.
  version: null,
  lastError: null,
  // Failed attempts since the last complete sync.
  attempts: 0,
  // The phone's clock less the server's.
  clockOffsetMs: 0,
  // The results that the last complete sync had rejected.
  rejectedResults: [],
};

/**
 * Returns a zustand store of the sync status, with `runSync` and `uploadMedia`.
 *
 * A sync pushes until the server has answered every item, pulls to the last page, and commits the
 * pages together with the answered clientIds. Only that commit takes an item out of the outbox, so
 * an entry is counted exactly once at every moment.
 */
export function createSyncEngine({ api, store, mediaStore, getNow }) {
  const status = createStore(() => INITIAL_STATUS);
  // Both survive a failed sync, which then resumes. After a restart, items are pushed again.
  const resultsByClientId = new Map();
  let stagedPages = [];

  async function pushOutbox() {
    for (;;) {
      const items = store.getState().outbox.map((entry) => entry.item);
      const unansweredItems = items.filter((item) => !resultsByClientId.has(item.clientId));
      if (unansweredItems.length === 0) return;

      const results = await pushNextBatch(api, unansweredItems, status.getState().attempts);
      for (const result of results) resultsByClientId.set(result.clientId, result);
    }
  }

  async function pullNextPage() {
    const page = await fetchPullPage(api, stagedPages.at(-1)?.cursor ?? store.getState().cursor);
    stagedPages = page.reset ? [page] : [...stagedPages, page];
    return page;
  }

  async function pushAndPull() {
    await pushOutbox();
    for (;;) {
      const page = await pullNextPage();
      if (page.reset && resultsByClientId.size > 0) {
        // The database may have been restored to a time before those answers.
        resultsByClientId.clear();
        await pushOutbox();
      } else if (!page.hasMore) {
        return page;
      }
    }
  }

  async function syncOnce() {
    status.setState({ isSyncing: true });
    try {
      const { serverTime, version } = await pushAndPull();
      const clockOffsetMs = Date.parse(getNow()) - Date.parse(serverTime);
      await store.applyPull(stagedPages, [...resultsByClientId.keys()]);

      const rejectedResults = [...resultsByClientId.values()].filter(
        (result) => result.status === 'rejected',
      );
      stagedPages = [];
      resultsByClientId.clear();
      status.setState({
        ...INITIAL_STATUS,
        lastSyncedAt: getNow(),
        version,
        clockOffsetMs,
        rejectedResults,
      });
      return true;
    } catch (error) {
      status.setState(({ attempts }) => ({
        isSyncing: false,
        lastError: error,
        attempts: attempts + 1,
      }));
      return false;
    }
  }

  async function uploadOnce() {
    const [outcome] = await Promise.allSettled([mediaStore.uploadPendingFiles()]);
    return outcome.status === 'fulfilled';
  }

  // Neither rejects: each resolves to whether it completed.
  return { ...status, runSync: coalesceCalls(syncOnce), uploadMedia: coalesceCalls(uploadOnce) };
}
