import { createApp } from './app.js';
import { createLogger } from './config/createLogger.js';
import { connectDatabase } from './config/database.js';
import { loadConfig } from './config/loadConfig.js';
import { assertDatabaseMigrated } from './config/migrations.js';
import { runCommand } from './scripts/runCommand.js';
import { startServer, stopOnSignal } from './startServer.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger();
  const database = connectDatabase(config.databaseUrl, logger);
  await assertDatabaseMigrated(database);

  const dependencies = { config, database, logger };
  stopOnSignal(await startServer(createApp(dependencies), dependencies), dependencies);
});
