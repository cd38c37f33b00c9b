import { fileURLToPath } from 'node:url';
import { runWithDatabase } from './database.js';

const MIGRATION_CONFIG = { directory: fileURLToPath(new URL('../migrations', import.meta.url)) };

/** Runs `statement` on the server of `databaseUrl`, with the database's name bound to `??`. */
export function runDatabaseStatement(databaseUrl, statement) {
  const serverUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(serverUrl.pathname.slice(1));
  serverUrl.pathname = '/';
  return runWithDatabase(serverUrl.href, (database) => database.raw(statement, [databaseName]));
}

/** Creates the database if it is missing, and returns the names of the migrations that it ran. */
export async function migrateDatabase(databaseUrl) {
  await runDatabaseStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
  const [, migrationNames] = await runWithDatabase(databaseUrl, (database) =>
    database.migrate.latest(MIGRATION_CONFIG),
  );
  return migrationNames;
}

export async function assertDatabaseMigrated(database) {
  const [, pendingMigrations] = await database.migrate.list(MIGRATION_CONFIG);
  if (pendingMigrations.length > 0) {
    throw new Error(`${pendingMigrations.length} migrations are pending. Run "npm run migrate".`);
  }
}
