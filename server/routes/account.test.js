import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import {
  buildCredentials,
  createApiBusiness,
  createTestClient,
  registerTestClient,
} from '../testing/createApiBusiness.js';
import { startTestServer } from '../testing/startTestServer.js';

const NEW_PASSWORD = 'a new password';

const server = await startTestServer();
after(server.stopTestServer);

const signIn = (credentials) => supertest(server.url).post('/auth/login').send(credentials);
const postBusiness = ({ agent }, fields) =>
  agent.post('/businesses').send({ name: 'Shah Agencies', ...fields });
const postUser = ({ agent }, fields) =>
  agent.post('/users').send({ name: 'Ravi', role: 'staff', ...buildCredentials(), ...fields });
const changePassword = ({ agent }, currentPassword) =>
  agent.put('/me/password').send({ currentPassword, password: NEW_PASSWORD });
const resetPassword = ({ agent }, { user }) =>
  agent.put(`/users/${user.id}/password`).send({ password: NEW_PASSWORD });

async function assertPasswordReplaced({ agent, credentials, refreshToken }) {
  await agent.get('/sync/pull').expect(401);
  await agent.post('/auth/refresh').send({ refreshToken }).expect(401);
  await signIn(credentials).expect(401);
  await signIn({ ...credentials, password: NEW_PASSWORD }).expect(200);
}

test('creating a business makes its founder the admin', async () => {
  const founder = await registerTestClient(server.url);

  const { user, business } = (await postBusiness(founder, { gstin: '27AAPFU0939F1ZV' })).body;

  assert.deepEqual([user.role, user.businessId, business.stateCode], ['admin', business.id, '27']);
});

test('two requests at once create one business', async () => {
  const founder = await registerTestClient(server.url);

  const responses = await Promise.all([postBusiness(founder), postBusiness(founder)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test('PATCH /me stores the push token', async () => {
  const { agent, credentials } = await registerTestClient(server.url);

  await agent.patch('/me').send({ pushToken: 'device-1' }).expect(200);

  assert.equal((await signIn(credentials)).body.user.pushToken, 'device-1');
});

test('changing a password requires the current one', async () => {
  await changePassword(await registerTestClient(server.url), 'incorrect').expect(401);
});

test('changing a password revokes the old password and tokens', async () => {
  const { staff } = await createApiBusiness(server.url);

  await changePassword(staff, staff.credentials.password).expect(200);

  await assertPasswordReplaced(staff);
});

test('changing a password returns tokens that work', async () => {
  const { staff } = await createApiBusiness(server.url);

  const { body: session } = await changePassword(staff, staff.credentials.password);

  const { agent, refreshToken } = createTestClient(server.url, session);
  await agent.get('/sync/pull').expect(200);
  await agent.post('/auth/refresh').send({ refreshToken }).expect(200);
});

test('resetting a password revokes the old password and tokens', async () => {
  const { manager, staff } = await createApiBusiness(server.url);

  await resetPassword(manager, staff).expect(200);

  await assertPasswordReplaced(staff);
});

for (const role of ['manager', 'admin']) {
  test(`only an admin adds a user with role ${role}`, async () => {
    const { admin, manager } = await createApiBusiness(server.url);

    await postUser(manager, { role }).expect(403);
    await postUser(admin, { role }).expect(200);
  });

  test(`only an admin resets the password of a user with role ${role}`, async () => {
    const business = await createApiBusiness(server.url);

    await resetPassword(business.manager, business[role]).expect(403);
    await resetPassword(business.admin, business[role]).expect(200);
  });
}

test('a new user reaches other phones in the next pull', async () => {
  const { admin, manager } = await createApiBusiness(server.url);
  const { cursor } = await admin.pullAll();

  const { user } = (await postUser(manager, { phone: '+91 98765 43210' })).body;

  const { changes } = await admin.pullAll(cursor);
  assert.deepEqual(
    changes.user.map(({ id, phone }) => [id, phone]),
    [[user.id, '9876543210']],
  );
});

test('a user cannot be added with the e-mail address of an existing account', async () => {
  const { admin } = await createApiBusiness(server.url);
  const { email } = (await registerTestClient(server.url)).credentials;

  await postUser(admin, { email }).expect(400, /ALREADY_EXISTS/);

  assert.equal((await admin.listRecords('user')).length, 4);
});
