import { groupBy } from '@pheri/domain/common/lists.js';
import { WebSocketServer } from 'ws';
import { queryTable } from '../../repositories/readRecords.js';
import { authenticateToken } from '../auth/tokens.js';

const FEED_PATH = '/sync/events';
const POLL_INTERVAL_MS = 400;
const PING_INTERVAL_MS = 50_000;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
// The client then reconnects, which checks its token and `active` flag again.
const CONNECTION_LIFETIME_MS = 15 * 60 * 1000;
const MAX_MESSAGE_BYTES = 4096;
const POLICY_VIOLATION_CODE = 1008;

/**
 * Serves a WebSocket that sends `{ version }` whenever the client's business changes, with `isUrgent`
 * if the change brought that user a notification. The client's first message is `{ accessToken }`.
 * Versions are polled, since another process may have written them. Returns a function that stops it.
 */
export function startVersionFeed(httpServer, { config, database, logger }) {
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: FEED_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const subscriptions = new Map();
  let runningPoll = null;

  async function subscribeSocket(socket, message) {
    const { user } = await authenticateToken({ config, database }, JSON.parse(message).accessToken);
    if (socket.readyState === socket.OPEN) subscriptions.set(socket, { socket, user });
  }

  async function sendVersion(businessId, version, businessSubscriptions) {
    const outdated = businessSubscriptions.filter(
      (subscription) => subscription.version !== version,
    );
    if (outdated.length === 0) return;
    const sinceVersion = Math.min(
      ...outdated.map((subscription) => subscription.version ?? version),
    );
    const notifiedUserIds = await queryTable(database, businessId, 'notification')
      .where('version', '>', sinceVersion)
      .distinct()
      .pluck('user_id');

    for (const subscription of outdated) {
      subscription.version = version;
      const isUrgent = notifiedUserIds.includes(subscription.user.id);
      subscription.socket.send(JSON.stringify(isUrgent ? { version, isUrgent } : { version }));
    }
  }

  async function sendNewVersions() {
    const groups = groupBy(subscriptions.values(), ({ user }) => user.businessId);
    const rows = await database('businesses')
      .select('id', 'latest_version')
      .whereIn('id', [...groups.keys()]);
    for (const row of rows) await sendVersion(row.id, row.latest_version, groups.get(row.id));
  }

  function pollVersions() {
    if (runningPoll || subscriptions.size === 0) return;
    runningPoll = sendNewVersions()
      .catch((error) => logger.warn({ error }, 'Version poll failed'))
      .finally(() => {
        runningPoll = null;
      });
  }

  socketServer.on('connection', (socket) => {
    let closeTimer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    // Keeps proxies from closing an idle connection.
    const pingTimer = setInterval(() => socket.ping(), PING_INTERVAL_MS);

    socket.once('message', (message) => {
      clearTimeout(closeTimer);
      closeTimer = setTimeout(() => socket.terminate(), CONNECTION_LIFETIME_MS);
      subscribeSocket(socket, message).catch(() => socket.close(POLICY_VIOLATION_CODE));
    });
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      clearTimeout(closeTimer);
      clearInterval(pingTimer);
      subscriptions.delete(socket);
    });
  });
  const pollTimer = setInterval(pollVersions, POLL_INTERVAL_MS);

  return async function stopVersionFeed() {
    clearInterval(pollTimer);
    for (const socket of socketServer.clients) socket.terminate();
    socketServer.close();
    await runningPoll;
  };
}
