import { loadDatabaseUrl } from '../config/loadConfig.js';
import { migrateDatabase } from '../config/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(loadDatabaseUrl(process.env));
  console.log(`The database is up to date. Migrations applied: ${migrationNames.length}.`);
});
