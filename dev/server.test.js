import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { createTestDatabase } from '../server/testing/createTestDatabase.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

const SERVER_PATH = fileURLToPath(new URL('server.js', import.meta.url));

const buildEnvironment = (databaseUrl) => ({
  DATABASE_URL: databaseUrl,
  HOST: '127.0.0.1',
  PORT: '0',
});

async function waitForUrl(serverProcess) {
  for await (const line of createInterface(serverProcess.stdout)) {
    if (line.includes('listening')) return line.split(' ').at(-1);
  }
  throw new Error('The dev server exited before it listened');
}

const { databaseUrl, dropDatabase } = await createTestDatabase();
await dropDatabase();
const serverProcess = spawn(process.execPath, [SERVER_PATH], {
  env: buildEnvironment(databaseUrl),
  stdio: ['ignore', 'pipe', 'inherit'],
});
const url = await waitForUrl(serverProcess);
after(async () => {
  serverProcess.kill();
  await once(serverProcess, 'exit');
  await dropDatabase();
});

test('a missing database is created and seeded', async () => {
  const credentials = { email: TEST_LOGINS[0].email, password: TEST_PASSWORD };

  const { body } = await supertest(url).post('/auth/login').send(credentials).expect(200);

  assert.equal(body.user.role, 'admin');
});

for (const [origin, expectedHeader] of [
  ['http://127.0.0.1:8081', 'http://127.0.0.1:8081'],
  ['http://example.com', undefined],
]) {
  test(`the allowed origin for ${origin} is ${expectedHeader}`, async () => {
    const { headers } = await supertest(url).get('/health').set('Origin', origin);

    assert.equal(headers['access-control-allow-origin'], expectedHeader);
  });
}

test('an unusable database server is reported in one sentence', async (context) => {
  const closingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  context.after(() => closingServer.close());
  await once(closingServer, 'listening');
  const env = buildEnvironment(`mysql://root@127.0.0.1:${closingServer.address().port}/pheri_dev`);

  await assert.rejects(promisify(execFile)(process.execPath, [SERVER_PATH], { env }), {
    code: 1,
    stdout: '',
    stderr: /^Cannot use MySQL at 127\.0\.0\.1:\d+ \(\w+\): start it, or set DATABASE_URL\.\n$/,
  });
});
