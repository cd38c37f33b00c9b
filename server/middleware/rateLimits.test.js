import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { createApp } from '../app.js';
import { buildCredentials, registerTestClient } from '../testing/createApiBusiness.js';
import { startTestServer } from '../testing/startTestServer.js';

// Documentation addresses, which appear only in the X-Forwarded-For header.
const CLIENT_ADDRESS = '192.0.2.1';
const OTHER_CLIENT_ADDRESS = '192.0.2.2';

const server = await startTestServer();
after(server.stopTestServer);

/** Returns calls to a new app with the default rate limits, and the credentials of an account. */
async function createLimitedApi({ trustProxy = 1 } = {}) {
  const config = { ...server.config, trustProxy };
  const app = createApp({ ...server.dependencies, config, limits: { bcryptCost: 4 } });
  const { credentials } = await registerTestClient(server.url);
  const postJson = (path, body, address = CLIENT_ADDRESS) =>
    supertest(app).post(path).set('X-Forwarded-For', address).send(body);

  async function failSignIns(failureCount) {
    for (let index = 0; index < failureCount; index += 1) {
      await postJson('/auth/login', { ...credentials, password: 'incorrect' }).expect(401);
    }
  }
  return { postJson, failSignIns, credentials };
}

test('10 failed sign-ins block the right password, and the answer names the limit', async () => {
  const { postJson, failSignIns, credentials } = await createLimitedApi();
  await failSignIns(10);

  const { body } = await postJson('/auth/login', credentials).expect(429);

  assert.equal(body.error.message, 'The limit is 10 failed sign-ins in 15 minutes');
});

test('the sign-in limit ends after 15 minutes', async (context) => {
  const { postJson, failSignIns, credentials } = await createLimitedApi();
  await failSignIns(10);

  const laterMs = Date.now() + 15 * 60 * 1000;
  context.mock.method(Date, 'now', () => laterMs);

  await postJson('/auth/login', credentials).expect(200);
});

test('successful sign-ins do not count', async () => {
  const { postJson, failSignIns, credentials } = await createLimitedApi();
  await failSignIns(9);

  await postJson('/auth/login', credentials).expect(200);
  await postJson('/auth/login', credentials).expect(200);
});

test('the sign-in limit ignores the case of the e-mail address', async () => {
  const { postJson, failSignIns, credentials } = await createLimitedApi();
  await failSignIns(10);

  await postJson('/auth/login', { ...credentials, email: credentials.email.toUpperCase() }).expect(
    429,
  );
});

test('the sign-in limit applies to one pair of e-mail address and client address', async () => {
  const { postJson, failSignIns, credentials } = await createLimitedApi();
  await failSignIns(10);

  await postJson('/auth/login', credentials, OTHER_CLIENT_ADDRESS).expect(200);
  await postJson('/auth/login', buildCredentials()).expect(401);
});

test('X-Forwarded-For is ignored without trustProxy', async () => {
  const { postJson, failSignIns, credentials } = await createLimitedApi({ trustProxy: false });
  await failSignIns(10);

  await postJson('/auth/login', credentials, OTHER_CLIENT_ADDRESS).expect(429);
});

test('10 wrong values of currentPassword block password changes', async () => {
  const { agent } = await registerTestClient(server.url);
  const changePassword = () =>
    agent.put('/me/password').send({ currentPassword: 'incorrect', password: 'a new password' });
  for (let index = 0; index < 10; index += 1) await changePassword().expect(401);

  await changePassword().expect(429);
});

test('a client address can register 30 accounts in an hour', async () => {
  const { postJson } = await createLimitedApi();
  const registerAccount = () => postJson('/auth/register', { name: 'Asha', ...buildCredentials() });
  for (let index = 0; index < 30; index += 1) await registerAccount().expect(200);

  const { body } = await registerAccount().expect(429);

  assert.equal(body.error.message, 'The limit is 30 registrations in 60 minutes');
});
