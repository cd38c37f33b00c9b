import { runWithDatabase } from '../config/database.js';
import { DEFAULT_LIMITS } from '../config/limits.js';
import { loadDatabaseUrl } from '../config/loadConfig.js';
import { resetAdminPassword } from '../services/auth/resetAdminPassword.js';
import { createPrompt } from './createPrompt.js';
import { runCommand } from './runCommand.js';

// From standard input, since arguments appear in the process list and the shell's history.
async function readNewPassword() {
  const { readAnswer, closePrompt } = createPrompt({ isHidden: true });
  const password = await readAnswer('New password: ');
  const confirmation = process.stdin.isTTY ? await readAnswer('New password again: ') : password;
  closePrompt();
  if (password !== confirmation) throw new Error('The two passwords differ.');
  return password;
}

await runCommand(async () => {
  const databaseUrl = loadDatabaseUrl(process.env);
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!email || extraArguments.length > 0) {
    throw new Error(
      'Usage: npm run reset-admin-password -- <email>. The password is read from standard input.',
    );
  }
  const password = await readNewPassword();

  await runWithDatabase(databaseUrl, (database) =>
    resetAdminPassword({ database, limits: DEFAULT_LIMITS }, { email, password }),
  );
  console.log(`The password of ${email} is changed, and their phones are signed out.`);
});
