import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, test } from 'node:test';
import { buildItem } from '@pheri/domain/testing/items.js';
import jwt from 'jsonwebtoken';
import supertest from 'supertest';
import {
  buildCredentials,
  createApiBusiness,
  registerTestClient,
} from '../testing/createApiBusiness.js';
import { createTestClock } from '../testing/createTestClock.js';
import { startTestServer } from '../testing/startTestServer.js';

const clock = createTestClock();
const server = await startTestServer({ getNow: clock.getNow });
after(server.stopTestServer);

const postAuth = (action, body) => supertest(server.url).post(`/auth/${action}`).send(body);
const registerAccount = (fields) =>
  postAuth('register', { name: 'Asha', ...buildCredentials(), ...fields });
const pullWithToken = (token) =>
  supertest(server.url).get('/sync/pull').auth(token, { type: 'bearer' });
const setActive = (admin, { user }, active) =>
  admin.applyItem(buildItem('user', 'update', { id: user.id, active }));

test('registration returns tokens and a user without a business', async () => {
  const { body } = await registerAccount().expect(200);

  assert.deepEqual(Object.keys(body), ['accessToken', 'refreshToken', 'user']);
  assert.equal(body.user.businessId, null);
});

test('an e-mail address registers once, whatever its case', async () => {
  const { email } = buildCredentials();
  await registerAccount({ email }).expect(200);

  const { body } = await registerAccount({ email: ` ${email.toUpperCase()}` }).expect(400);

  assert.equal(body.error.code, 'ALREADY_EXISTS');
});

const PASSWORD_CASES = [
  ['7 characters', 'x'.repeat(7), 400],
  ['8 characters', 'x'.repeat(8), 200],
  ['72 bytes', 'क'.repeat(24), 200],
  ['73 bytes', `${'क'.repeat(24)}x`, 400],
];

for (const [description, password, expectedStatus] of PASSWORD_CASES) {
  test(`registering with a password of ${description} answers ${expectedStatus}`, async () => {
    await registerAccount({ password }).expect(expectedStatus);
  });
}

test('a password that matches only in its first 72 bytes is wrong', async () => {
  const { body } = await registerAccount({ password: 'x'.repeat(72) });

  await postAuth('login', { email: body.user.email, password: 'x'.repeat(73) }).expect(401);
});

test('an unknown e-mail address and a wrong password get the same answer', async () => {
  const { credentials } = await registerTestClient(server.url);

  const wrongPassword = await postAuth('login', { ...credentials, password: 'incorrect' }).expect(
    401,
  );
  const unknownEmail = await postAuth('login', buildCredentials()).expect(401);

  assert.deepEqual(wrongPassword.body, unknownEmail.body);
});

test('both tokens carry the user id, business id and role', async () => {
  const { staff, ids } = await createApiBusiness(server.url);

  for (const token of [staff.accessToken, staff.refreshToken]) {
    const { userId, businessId, role } = jwt.decode(token);
    assert.deepEqual([userId, businessId, role], [staff.user.id, ids.business, 'staff']);
  }
});

test('a password is stored as a bcrypt hash', async () => {
  const { user } = await registerTestClient(server.url);

  const [passwordHash] = await server
    .database('accounts')
    .where('id', user.id)
    .pluck('password_hash');

  assert.match(passwordHash, /^\$2b\$/);
});

test('a refresh token is stored as its SHA-256 hash', async () => {
  const { user, refreshToken } = await registerTestClient(server.url);

  const tokenHashes = await server
    .database('refresh_tokens')
    .where('account_id', user.id)
    .pluck('token_hash');

  assert.deepEqual(tokenHashes, [createHash('sha256').update(refreshToken).digest('hex')]);
});

test('a refresh can be repeated after a lost response', async () => {
  const { refreshToken } = (await createApiBusiness(server.url)).staff;
  await postAuth('refresh', { refreshToken }).expect(200);

  const { body } = await postAuth('refresh', { refreshToken }).expect(200);

  await pullWithToken(body.accessToken).expect(200);
});

test('a refresh token expires 60 days after its last use', async () => {
  const { refreshToken } = await registerTestClient(server.url);

  for (const [idleDayCount, expectedStatus] of [
    [59, 200],
    [59, 200],
    [60, 401],
  ]) {
    clock.advanceDays(idleDayCount);
    await postAuth('refresh', { refreshToken }).expect(expectedStatus);
  }
});

test('logout revokes only its own refresh token', async () => {
  const { refreshToken, credentials } = await registerTestClient(server.url);
  const { body: otherSession } = await postAuth('login', credentials);

  await postAuth('logout', { refreshToken }).expect(200);

  await postAuth('refresh', { refreshToken }).expect(401);
  await postAuth('refresh', { refreshToken: otherSession.refreshToken }).expect(200);
});

const INVALID_ACCESS_TOKENS = {
  'a refresh token': ({ refreshToken }) => refreshToken,
  'an expired token': ({ accessToken }) =>
    jwt.sign({ ...jwt.decode(accessToken), exp: 1 }, server.config.jwtSecret),
  'a token with another secret': ({ accessToken }) => jwt.sign(jwt.decode(accessToken), 'other'),
  'an unsigned token': ({ accessToken }) =>
    jwt.sign(jwt.decode(accessToken), null, { algorithm: 'none' }),
};

for (const [description, buildToken] of Object.entries(INVALID_ACCESS_TOKENS)) {
  test(`${description} is refused as an access token`, async () => {
    await pullWithToken(buildToken(await registerTestClient(server.url))).expect(401);
  });
}

test('a user without a business cannot pull', async () => {
  await pullWithToken((await registerTestClient(server.url)).accessToken).expect(403);
});

test('a demotion applies to an access token issued before it', async () => {
  const { admin, manager, items } = await createApiBusiness(server.url);

  await admin.applyItem(buildItem('user', 'update', { id: manager.user.id, role: 'staff' }));

  assert.equal((await manager.pushItem(items.buildProduct())).code, 'FORBIDDEN');
});

test('a deactivated user can neither sign in nor refresh', async () => {
  const { admin, staff } = await createApiBusiness(server.url);

  await setActive(admin, staff, false);

  await postAuth('login', staff.credentials).expect(401, /USER_INACTIVE/);
  await postAuth('refresh', { refreshToken: staff.refreshToken }).expect(401, /USER_INACTIVE/);
});

test('an item refused during deactivation is applied after reactivation', async () => {
  const { admin, staff, items } = await createApiBusiness(server.url, clock.getNow);
  const sale = items.buildSale();
  await setActive(admin, staff, false);
  await staff.agent
    .post('/sync/push')
    .send({ items: [sale] })
    .expect(401);

  await setActive(admin, staff, true);

  assert.equal((await staff.pushItem(sale)).status, 'ok');
});
