import { fileURLToPath } from 'node:url';
import { loadConfig, loadDatabaseUrl } from '../server/config/loadConfig.js';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/pheri_dev';
// A constant, so that sessions survive a restart. It protects only the public test logins.
const DEV_JWT_SECRET = 'pheri-development-secret-for-test-logins';

export const ALL_INTERFACES_HOST = '0.0.0.0';

/** Returns the dev server's configuration, which serves plain HTTP to the local network. */
export function loadDevConfig({ DATABASE_URL, HOST, PORT }) {
  const databaseUrl = loadDatabaseUrl({ DATABASE_URL: DATABASE_URL || DEFAULT_DATABASE_URL });
  const mediaUrl = new URL(`.media${new URL(databaseUrl).pathname}`, import.meta.url);
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: DEV_JWT_SECRET,
    MEDIA_DIRECTORY: fileURLToPath(mediaUrl),
    PORT,
  });
  return { ...config, host: HOST || ALL_INTERFACES_HOST };
}
