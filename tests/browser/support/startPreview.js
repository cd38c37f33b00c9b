import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { loadDevConfig } from '../../../dev/loadDevConfig.js';
import { createTestDatabase } from '../../../server/testing/createTestDatabase.js';
import { findFreePort, waitForUrl } from '../../support/loopback.js';

const START_SCRIPT = fileURLToPath(new URL('../../../dev/start.js', import.meta.url));

/** Runs what `npm run dev` runs, on free loopback ports and a database of its own. */
export async function startPreview() {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const [apiPort, expoPort] = await Promise.all([findFreePort(), findFreePort()]);
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(apiPort),
    EXPO_PORT: String(expoPort),
  };
  const devProcess = spawn(process.execPath, [START_SCRIPT], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(devProcess, 'exit');

  async function stopPreview() {
    devProcess.kill('SIGINT');
    await exit;
    await dropDatabase();
    await rm(loadDevConfig(env).mediaDirectory, { recursive: true, force: true });
  }

  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const previewUrl = `http://localhost:${expoPort}/?apiPort=${apiPort}`;
  try {
    await Promise.all([waitForUrl(`${apiUrl}/health`), waitForUrl(previewUrl)]);
  } catch (error) {
    await stopPreview();
    throw error;
  }
  return { apiUrl, previewUrl, databaseUrl, stopPreview };
}
