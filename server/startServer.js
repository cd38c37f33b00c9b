import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { startVersionFeed } from './services/sync/startVersionFeed.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

function createHttpServer(app, { tlsCertFile, tlsKeyFile }) {
  if (!tlsCertFile) return http.createServer(app);
  return https.createServer(
    { cert: readFileSync(tlsCertFile), key: readFileSync(tlsKeyFile) },
    app,
  );
}

/** Serves `app` and the version feed. Returns `{ port, stopServer }`. */
export async function startServer(app, { config, database, logger }) {
  const server = createHttpServer(app, config).listen(config.port, config.host);
  await once(server, 'listening');
  const stopVersionFeed = startVersionFeed(server, { config, database, logger });
  const { port } = server.address();
  logger.info({ host: config.host, port }, 'Listening');

  /** Lets running requests finish, for up to SHUTDOWN_TIMEOUT_MS. */
  async function stopServer() {
    await stopVersionFeed();
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearTimeout(timeout);
  }

  return { port, stopServer };
}

export function stopOnSignal({ stopServer }, { database, logger }) {
  async function handleSignal(signal) {
    logger.info({ signal }, 'Shutting down');
    await stopServer();
    await database.destroy();
  }
  process.once('SIGINT', handleSignal);
  process.once('SIGTERM', handleSignal);
}
