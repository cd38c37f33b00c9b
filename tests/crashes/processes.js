import { execFileSync } from 'node:child_process';
import { userInfo } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runDatabaseStatement } from '../../server/config/migrations.js';
import { findFreePort } from '../support/loopback.js';
import { createChildProcess } from './createChildProcess.js';

const SERVER_PATH = fileURLToPath(new URL('../../server/index.js', import.meta.url));

/** Initialises a data directory for the `mysqld` on PATH, MySQL or MariaDB, and returns its process. */
export async function createDatabaseProcess(workDirectory) {
  const version = execFileSync('mysqld', ['--version'], { encoding: 'utf8' }).match(/Ver (\S+)/)[1];
  const commonArgs = [
    '--no-defaults',
    `--user=${userInfo().username}`,
    `--datadir=${path.join(workDirectory, 'data')}`,
    `--log-error=${path.join(workDirectory, 'mysql.log')}`,
  ];
  if (version.includes('MariaDB')) {
    execFileSync('mariadb-install-db', [...commonArgs, '--auth-root-authentication-method=normal']);
  } else {
    execFileSync('mysqld', [...commonArgs, '--initialize-insecure']);
  }

  const port = await findFreePort();
  const url = `mysql://root@127.0.0.1:${port}/pheri`;
  const childProcess = createChildProcess({
    name: `mysqld ${version}`,
    command: 'mysqld',
    args: [
      ...commonArgs,
      '--bind-address=127.0.0.1',
      `--port=${port}`,
      `--socket=${path.join(workDirectory, 'mysql.sock')}`,
      '--loose-mysqlx=OFF',
    ],
    checkReady: () => runDatabaseStatement(url, 'SELECT 1 AS ??'),
  });
  return { ...childProcess, url };
}

/** Returns a process of the production server, with the settings in `env`. */
export async function createServerProcess(name, env) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const childProcess = createChildProcess({
    name,
    command: process.execPath,
    args: [SERVER_PATH],
    env: { ...env, PORT: String(port) },
    checkReady: () => fetch(`${url}/health`),
  });
  return { ...childProcess, url };
}
