import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { buildCredentials, createApiBusiness } from '../testing/createApiBusiness.js';
import { startTestServer } from '../testing/startTestServer.js';
import { createLogger } from './createLogger.js';

const logLines = [];
const destination = { write: (line) => logLines.push(line) };
const server = await startTestServer({ logger: createLogger({ level: 'trace', destination }) });
after(server.stopTestServer);

const findLines = (text) => logLines.filter((line) => line.includes(text));

test('requests are logged without passwords or tokens', async () => {
  const { agent, credentials, accessToken, refreshToken } = (await createApiBusiness(server.url))
    .staff;
  const { password } = credentials;

  await agent.post('/auth/refresh').send({ refreshToken }).expect(200);
  await agent.post('/auth/login').type('json').send(`{"password": ${password}}`).expect(400);
  await agent.get('/sync/pull').query({ since: accessToken }).expect(400);
  await agent.put('/me/password').send({ currentPassword: password, password }).expect(200);

  assert.equal(findLines('/me/password').length, 1);
  assert.deepEqual([password, accessToken, refreshToken].flatMap(findLines), []);
});

test('a failed statement is logged without its values', async () => {
  const credentials = buildCredentials();
  const renameColumn = (from, to) =>
    server.database.raw('ALTER TABLE accounts RENAME COLUMN ?? TO ??', [from, to]);

  await renameColumn('registered_name', 'missing_column');
  await supertest(server.url)
    .post('/auth/register')
    .send({ name: 'Asha', ...credentials });
  await renameColumn('missing_column', 'registered_name');

  assert.equal(findLines('ER_BAD_FIELD_ERROR').length, 1);
  assert.deepEqual([credentials.email, '$2b$'].flatMap(findLines), []);
});
