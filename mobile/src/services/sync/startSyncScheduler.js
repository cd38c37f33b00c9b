import { canManage } from '@pheri/domain/users/roles.js';
import { createVersionFeed } from './createVersionFeed.js';

const IDLE_INTERVAL_MS = 5 * 60 * 1000;
const FIRST_RETRY_DELAY_MS = 2000;
const RECONNECT_DELAY_MS = 15_000;
// Staff pay for their mobile data, and need colleagues' changes less urgently than managers do.
const STAFF_FEED_INTERVAL_MS = 4 * 60 * 1000;

/** Returns the wait before the next sync after `attempts` failed ones. */
export function getSyncDelayMs(attempts) {
  if (attempts === 0) return IDLE_INTERVAL_MS;
  return Math.min(IDLE_INTERVAL_MS, FIRST_RETRY_DELAY_MS * 2 ** (attempts - 1));
}

/**
 * Syncs now, after each save, on reconnect, when the server reports a change, and on a timer. Runs
 * while the app is in the foreground; returns the function that stops it.
 */
export function startSyncScheduler(services, { api, store, syncEngine, getUser }) {
  let timer = null;
  let dueAtMs = Infinity;
  let nextFeedSyncAtMs = 0;
  let hasFeedEvent = false;
  let wasOnline = true;
  let isStopped = false;

  const feed = createVersionFeed({
    services,
    getAccessToken: api.getAccessToken,
    onVersion: handleVersion,
    onClose: () => scheduleSync(RECONNECT_DELAY_MS),
  });

  /** Schedules a sync, unless one is already due sooner. */
  function scheduleSync(delayMs) {
    if (isStopped || Date.now() + delayMs >= dueAtMs) return;
    clearTimeout(timer);
    dueAtMs = Date.now() + delayMs;
    timer = setTimeout(runScheduledSync, delayMs);
  }

  async function runScheduledSync() {
    dueAtMs = Infinity;
    if (hasFeedEvent) nextFeedSyncAtMs = Date.now() + STAFF_FEED_INTERVAL_MS;
    hasFeedEvent = false;
    const isComplete = await syncEngine.runSync();
    scheduleSync(getSyncDelayMs(syncEngine.getState().attempts));
    if (isStopped || !isComplete) return;
    feed.openFeed();
    if (!(await syncEngine.uploadMedia())) scheduleSync(RECONNECT_DELAY_MS);
  }

  function handleVersion({ version, isUrgent }) {
    if (version === syncEngine.getState().version) return;
    const isThrottled = !isUrgent && !canManage(getUser());
    hasFeedEvent = true;
    scheduleSync(isThrottled ? Math.max(0, nextFeedSyncAtMs - Date.now()) : 0);
  }

  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (state.outbox.length > previous.outbox.length) scheduleSync(0);
  });
  const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
    if (isOnline && !wasOnline) scheduleSync(0);
    if (!isOnline) feed.closeFeed();
    wasOnline = isOnline;
  });
  scheduleSync(0);

  return function stopSyncScheduler() {
    isStopped = true;
    clearTimeout(timer);
    feed.closeFeed();
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
