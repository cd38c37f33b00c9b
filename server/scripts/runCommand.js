import { isDatabaseUnavailable } from '../config/database.js';

function formatCommandError(error) {
  if (!isDatabaseUnavailable(error)) return error.message;
  return `Cannot use the database at DATABASE_URL (${error.sqlMessage ?? error.code ?? error.name}).`;
}

/** Runs a command's `main` function. If it throws, prints one sentence and exits with status 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(formatCommandError(error));
    process.exit(1);
  }
}
