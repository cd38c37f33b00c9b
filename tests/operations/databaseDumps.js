import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import { runDatabaseStatement } from '../../server/config/migrations.js';

function findProgram(names) {
  const program = names.find((name) => spawnSync(name, ['--version']).status === 0);
  if (!program) throw new Error(`Neither ${names.join(' nor ')} is on PATH`);
  return program;
}

async function runClientProgram(names, databaseUrl, { options = [], input = '' }) {
  const { hostname, port, username, password, pathname } = new URL(databaseUrl);
  const args = [
    '--no-defaults',
    '--protocol=tcp',
    '--default-character-set=utf8mb4',
    `--host=${hostname}`,
    `--port=${port || 3306}`,
    `--user=${decodeURIComponent(username)}`,
    ...options,
    pathname.slice(1),
  ];
  const env = { ...process.env, MYSQL_PWD: decodeURIComponent(password) };
  const execution = promisify(execFile)(findProgram(names), args, { env, maxBuffer: Infinity });
  execution.child.stdin.end(input);
  return (await execution).stdout;
}

/** Returns the database as SQL, from the dump program on PATH. */
export function dumpDatabase(databaseUrl) {
  const options = ['--single-transaction', '--no-tablespaces'];
  return runClientProgram(['mysqldump', 'mariadb-dump'], databaseUrl, { options });
}

export async function restoreDatabase(databaseUrl, dump) {
  await runDatabaseStatement(databaseUrl, 'DROP DATABASE ??');
  await runDatabaseStatement(databaseUrl, 'CREATE DATABASE ?? CHARACTER SET utf8mb4');
  await runClientProgram(['mysql', 'mariadb'], databaseUrl, { input: dump });
}
