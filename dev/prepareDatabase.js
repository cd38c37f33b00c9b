import { isDatabaseUnavailable, runWithDatabase } from '../server/config/database.js';
import { migrateDatabase } from '../server/config/migrations.js';
import { addTodayDayBooks } from './demo/dayBookAssignment.js';
import { seedDemoData } from './demo/seedDemoData.js';

async function migrateDevDatabase(databaseUrl) {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (!isDatabaseUnavailable(error)) throw error;
    const reason = error.sqlMessage ?? error.code ?? error.name;
    throw new Error(
      `Cannot use MySQL at ${new URL(databaseUrl).host} (${reason}): start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
}

/** Creates and migrates the database. Seeds an empty one; gives a seeded one today's day books. */
export async function prepareDatabase(config) {
  await migrateDevDatabase(config.databaseUrl);
  await runWithDatabase(config.databaseUrl, async (database) => {
    const now = new Date().toISOString();
    if (await database('accounts').first('id')) {
      await addTodayDayBooks({ database, now });
    } else {
      console.log('Creating the demo data…');
      await seedDemoData({ database, config, now });
    }
  });
}
