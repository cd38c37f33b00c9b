import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Runs a file of server/scripts with `input` as its standard input, which is not a terminal. */
export function runScript(fileName, { databaseUrl, args = [], input = '' }) {
  const scriptPath = fileURLToPath(new URL(`../../server/scripts/${fileName}`, import.meta.url));
  const options = { env: { DATABASE_URL: databaseUrl } };
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [scriptPath, ...args],
      options,
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, output: stdout + stderr }),
    );
    child.stdin.end(input);
  });
}
