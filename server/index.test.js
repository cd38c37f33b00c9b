import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { runDatabaseStatement } from './config/migrations.js';
import { createApiBusiness, createTestClient } from './testing/createApiBusiness.js';
import { createTestDatabase } from './testing/createTestDatabase.js';

const SERVER_SCRIPT = path.join(import.meta.dirname, 'index.js');
const MIGRATION_SCRIPT = path.join(import.meta.dirname, 'scripts/migrate.js');

const runProgram = promisify(execFile);
const { databaseUrl, dropDatabase } = await createTestDatabase();
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pheri-server-'));
after(dropDatabase);
after(() => rm(temporaryDirectory, { recursive: true }));

function buildEnvironment(variables) {
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: 's'.repeat(32),
    MEDIA_DIRECTORY: temporaryDirectory,
    PORT: '0',
    ...variables,
  };
}

const runScript = (script, variables) =>
  runProgram(process.execPath, [script], { env: buildEnvironment(variables) });

/** Starts the server as a process that ends with the test of `context`. */
async function spawnServer(context, variables) {
  const serverProcess = spawn(process.execPath, [SERVER_SCRIPT], {
    env: buildEnvironment(variables),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  context.after(() => serverProcess.kill('SIGKILL'));
  const logReader = createInterface(serverProcess.stdout);
  const readLogEntry = async () => JSON.parse((await once(logReader, 'line'))[0]);
  const { port } = await readLogEntry();
  return { serverProcess, readLogEntry, port, url: `http://127.0.0.1:${port}` };
}

async function createCertificate() {
  const certFile = path.join(temporaryDirectory, 'cert.pem');
  const keyFile = path.join(temporaryDirectory, 'key.pem');
  const options =
    '-x509 -newkey rsa:2048 -nodes -subj /CN=pheri -addext subjectAltName=IP:127.0.0.1';
  await runProgram('openssl', ['req', ...options.split(' '), '-out', certFile, '-keyout', keyFile]);
  return { certFile, keyFile };
}

test('exits with one sentence when a variable is invalid', () =>
  assert.rejects(runScript(SERVER_SCRIPT, { JWT_SECRET: 'short' }), {
    code: 1,
    stderr: /^Invalid configuration\. JWT_SECRET: .*\n$/,
  }));

test('starts on an empty database only after the migration script has run', async (context) => {
  const variables = { DATABASE_URL: `${databaseUrl}_empty` };
  await runDatabaseStatement(variables.DATABASE_URL, 'CREATE DATABASE ??');
  context.after(() => runDatabaseStatement(variables.DATABASE_URL, 'DROP DATABASE ??'));
  await assert.rejects(runScript(SERVER_SCRIPT, variables), { stderr: /npm run migrate/ });

  await runScript(MIGRATION_SCRIPT, variables);

  await supertest((await spawnServer(context, variables)).url)
    .get('/health')
    .expect(200);
});

test('migrating an up-to-date database applies nothing', async () => {
  assert.match((await runScript(MIGRATION_SCRIPT)).stdout, /Migrations applied: 0/);
});

test('serves HTTPS with TLS_CERT_FILE and TLS_KEY_FILE', async (context) => {
  const { certFile, keyFile } = await createCertificate();

  const { port } = await spawnServer(context, { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile });

  await supertest(`https://127.0.0.1:${port}`)
    .get('/health')
    .ca(await readFile(certFile))
    .expect(200);
});

test('simultaneous sales through two processes lose no update', async (context) => {
  const [firstServer, secondServer] = await Promise.all([
    spawnServer(context),
    spawnServer(context),
  ]);
  const { staff, items, ids } = await createApiBusiness(firstServer.url);
  const clients = [staff, createTestClient(secondServer.url, staff)];
  const pushSales = (client) =>
    Array.from({ length: 5 }, () => client.applyItem(items.buildSale()));

  await Promise.all(clients.flatMap(pushSales));

  assert.equal((await staff.getRecord('product', ids.product)).stockQty, 0);
  assert.equal((await staff.getRecord('business', ids.business)).nextInvoiceNo, 11);
});

test('SIGTERM lets a running push finish, then exits with status 0', async (context) => {
  const { serverProcess, readLogEntry, url } = await spawnServer(context);
  const { staff, items } = await createApiBusiness(url);
  const request = http.request(`${url}/sync/push`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${staff.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const exitPromise = once(serverProcess, 'exit');

  serverProcess.kill('SIGTERM');
  await readLogEntry();
  request.end(JSON.stringify({ items: [items.buildSale()] }));

  const [response] = await once(request, 'response');
  assert.equal((await json(response)).results[0].status, 'ok');
  assert.deepEqual(await exitPromise, [0, null]);
});
