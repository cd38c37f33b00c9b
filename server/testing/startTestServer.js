import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApp } from '../app.js';
import { createLogger } from '../config/createLogger.js';
import { connectDatabase } from '../config/database.js';
import { startServer } from '../startServer.js';
import { createTestDatabase } from './createTestDatabase.js';

const TEST_LIMITS = { bcryptCost: 4, maxRegistrationCount: 100_000 };

/**
 * Starts the real app on a free loopback port, with its own database and media directory.
 * `options` may hold `limits`, `getNow` and `logger`. Call `stopTestServer` afterwards.
 */
export async function startTestServer({
  limits,
  getNow,
  logger = createLogger({ level: 'error' }),
} = {}) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const database = connectDatabase(databaseUrl, logger);
  const config = {
    databaseUrl,
    jwtSecret: randomBytes(32).toString('hex'),
    mediaDirectory: await mkdtemp(path.join(tmpdir(), 'pheri-media-')),
    host: '127.0.0.1',
    port: 0,
  };
  const dependencies = { config, database, logger, getNow, limits: { ...TEST_LIMITS, ...limits } };
  const { port, stopServer } = await startServer(createApp(dependencies), dependencies);

  async function stopTestServer() {
    await stopServer();
    await database.destroy();
    await dropDatabase();
    await rm(config.mediaDirectory, { recursive: true });
  }

  return { dependencies, url: `http://127.0.0.1:${port}`, config, database, stopTestServer };
}
