import { randomBytes } from 'node:crypto';
import { migrateDatabase, runDatabaseStatement } from '../config/migrations.js';

const DEFAULT_SERVER_URL = 'mysql://root@127.0.0.1:3306';

/** Creates a migrated database with a random name on the server of `DATABASE_URL`. */
export async function createTestDatabase(
  serverUrl = process.env.DATABASE_URL ?? DEFAULT_SERVER_URL,
) {
  const url = new URL(serverUrl);
  url.pathname = `/pheri_test_${randomBytes(6).toString('hex')}`;
  await migrateDatabase(url.href);
  return {
    databaseUrl: url.href,
    dropDatabase: () => runDatabaseStatement(url.href, 'DROP DATABASE ??'),
  };
}
