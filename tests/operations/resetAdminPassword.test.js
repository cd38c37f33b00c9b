import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createApiBusiness } from '../../server/testing/createApiBusiness.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { signInTestClient } from '../support/signInTestClient.js';
import { runScript } from './runScript.js';

const server = await startTestServer();
after(server.stopTestServer);

const NEW_PASSWORD = randomUUID();

const resetAdminPassword = (args, input = `${NEW_PASSWORD}\n`) =>
  runScript('resetAdminPassword.js', { databaseUrl: server.config.databaseUrl, args, input });

test('the admin signs in with the password from standard input', async () => {
  const { email, id } = (await createApiBusiness(server.url)).admin.user;

  await resetAdminPassword([email]);

  const { user } = await signInTestClient(server.url, { email, password: NEW_PASSWORD });
  assert.equal(user.id, id);
});

test("the admin's earlier tokens are revoked", async () => {
  const { admin } = await createApiBusiness(server.url);

  await resetAdminPassword([admin.user.email]);

  await admin.agent.get('/sync/pull').expect(401);
});

test('a user who is not an admin is refused', async () => {
  const { manager } = await createApiBusiness(server.url);

  const { output } = await resetAdminPassword([manager.user.email]);

  assert.match(output, /No admin has the email/);
});

test('a short password is refused', async () => {
  const { admin } = await createApiBusiness(server.url);

  const { output } = await resetAdminPassword([admin.user.email], 'short\n');

  assert.match(output, /password: .*8 characters/);
});

test('a password among the arguments is refused', async () => {
  const { output } = await resetAdminPassword(['asha@example.com', NEW_PASSWORD]);

  assert.match(output, /The password is read from standard input/);
});
