import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { after, test } from 'node:test';
import { buildPropertyOptions } from '@pheri/domain/testing/buildPropertyOptions.js';
import fc from 'fast-check';
import supertest from 'supertest';
import { createApp } from './app.js';
import { createLogger } from './config/createLogger.js';
import { connectDatabase } from './config/database.js';
import { applyMutation, mutationArbitrary } from './testing/badInput.js';
import { buildCredentials, createApiBusiness } from './testing/createApiBusiness.js';
import { startTestServer } from './testing/startTestServer.js';
import { JPEG_BYTES, PNG_BYTES, uploadImage } from './testing/testImages.js';

// Keeps a URL below the limit of Node.js on the size of headers.
const MAX_PARAMETER_LENGTH = 300;

const server = await startTestServer();
after(server.stopTestServer);

const { admin, staff, otherStaff, items, ids } = await createApiBusiness(server.url);
await staff.pushItems(items.listWorkdayItems());

/** Asserts that no request from `sendRequest(value)` fails on the server. */
function checkResponses(arbitrary, sendRequest) {
  const property = fc.asyncProperty(arbitrary, async (value) => {
    const { status, body } = await sendRequest(value);
    assert.ok(status < 500, `status ${status}`);
    if (status !== 200) {
      assert.deepEqual([typeof body.error.code, typeof body.error.message], ['string', 'string']);
    }
  });
  return fc.assert(property, buildPropertyOptions(30));
}

/** Returns a copy of `parameters` with one mutation, and every value as text. */
function mutateParameters(parameters, mutation) {
  const toText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  const entries = Object.entries(parameters);
  const [name] = entries[mutation.fieldIndex % entries.length];
  const { [name]: _removedValue, ...otherParameters } = parameters;
  if (mutation.kind === 'remove') return otherParameters;
  const text = toText(mutation.value).slice(0, MAX_PARAMETER_LENGTH).toWellFormed();
  return { ...parameters, [mutation.kind === 'add' ? 'extraField' : name]: text };
}

const JSON_ENDPOINTS = [
  ['post', '/auth/register', () => ({ name: 'Asha', ...buildCredentials() })],
  ['post', '/auth/login', buildCredentials],
  ['post', '/auth/refresh', () => ({ refreshToken: staff.refreshToken })],
  ['post', '/auth/logout', () => ({ refreshToken: 'unknown' })],
  ['post', '/businesses', () => ({ name: 'Shah Agencies', gstin: '27AAPFU0939F1ZV' })],
  ['post', '/users', () => ({ name: 'Ravi', role: 'staff', phone: null, ...buildCredentials() })],
  ['put', '/users/:id/password', () => ({ password: 'a new password' })],
  ['put', '/me/password', () => ({ currentPassword: 'incorrect', password: 'a new password' })],
  ['patch', '/me', () => ({ pushToken: 'device-1' })],
  ['post', '/sync/push', () => ({ items: [] })],
];

for (const [method, path, buildBody] of JSON_ENDPOINTS) {
  test(`${method.toUpperCase()} ${path} survives bad bodies`, () =>
    checkResponses(mutationArbitrary, (mutation) =>
      admin.agent[method](path.replace(':id', otherStaff.user.id))
        .type('json')
        .send(JSON.stringify(applyMutation(buildBody(), mutation))),
    ));
}

const DATE_RANGE = { from: '2027-01-01', to: '2027-01-31' };

const QUERY_ENDPOINTS = {
  '/sync/pull': { since: '' },
  '/reports/daily-sales': { ...DATE_RANGE, routeId: ids.route, employeeId: staff.user.id },
  '/reports/outstanding': DATE_RANGE,
  '/exports/tally': { ...DATE_RANGE, withOpeningBalances: 'true' },
  '/exports/gstr1': { month: '2027-01' },
  '/exports/gstr1/issues': { month: '2027-01' },
  '/records/sale': {
    ...DATE_RANGE,
    customerId: ids.customer,
    search: 'INV',
    cursor: '2027-01-08|9',
  },
  '/records/incentive': { month: '2027-01', userId: staff.user.id, cursor: '2027-01|9' },
  '/records/stockMove': { productId: ids.product, cursor: '2027-01-08T06:00:00.000Z|9' },
};

for (const [path, parameters] of Object.entries(QUERY_ENDPOINTS)) {
  test(`GET ${path} survives bad query parameters`, () =>
    checkResponses(mutationArbitrary, (mutation) =>
      admin.agent.get(path).query(mutateParameters(parameters, mutation)),
    ));
}

for (const path of [
  '/media/:value',
  '/records/:value',
  '/records/sale/:value',
  '/records/product/:value/transactions',
  '/reports/:value',
]) {
  test(`GET ${path} survives bad path parameters`, () =>
    checkResponses(fc.string({ unit: 'binary' }), (value) =>
      admin.agent.get(path.replace(':value', encodeURIComponent(value))),
    ));
}

test('GET /sync/pull survives altered cursors', async () => {
  const cursor = JSON.parse(Buffer.from((await admin.pullPage()).cursor, 'base64url'));
  const resetWindow = { today: cursor.date, historyStartDate: cursor.date };

  await checkResponses(mutationArbitrary, (mutation) => {
    const alteredCursor = applyMutation({ ...cursor, stepIndex: 0, resetWindow }, mutation) ?? null;
    const since = Buffer.from(JSON.stringify(alteredCursor).slice(0, 2000)).toString('base64url');
    return admin.agent.get('/sync/pull').query({ since });
  });
});

test('POST /media survives bad fields', () =>
  checkResponses(mutationArbitrary, (mutation) =>
    uploadImage(admin.agent, mutateParameters({ kind: 'receipt', key: randomUUID() }, mutation)),
  ));

test('POST /media survives damaged files', () => {
  const bytesArbitrary = fc
    .tuple(
      fc.constantFrom(PNG_BYTES, JPEG_BYTES, Buffer.from('PK\x03\x04')),
      fc.nat(40),
      fc.uint8Array({ maxLength: 80, size: 'max' }),
    )
    .map(([header, headerLength, tail]) => Buffer.concat([header.subarray(0, headerLength), tail]));

  return checkResponses(bytesArbitrary, (bytes) => uploadImage(admin.agent, { bytes }));
});

const MALFORMED_REQUESTS = {
  'truncated JSON': (agent) => agent.post('/sync/push').type('json').send('{"items": ['),
  'a body that is not JSON': (agent) => agent.post('/sync/push').type('text').send('items'),
  'a body that is not gzip': (agent) =>
    agent.post('/sync/push').set('Content-Encoding', 'gzip').send({}),
  'a truncated multipart body': (agent) =>
    agent.post('/media').type('multipart/form-data; boundary=x').send('--x\r\n'),
  'an upload without a file': (agent) => agent.post('/media').field('kind', 'receipt'),
  'invalid percent-encoding': (agent) => agent.get('/media/%E0%A4'),
};

for (const [description, sendRequest] of Object.entries(MALFORMED_REQUESTS)) {
  test(`${description} answers 400`, async () => {
    await sendRequest(admin.agent).expect(400, /INVALID_PAYLOAD/);
  });
}

for (const path of ['/reports/daily-sales', '/exports/tally']) {
  test(`GET ${path} covers 366 days and names the limit at 367`, async () => {
    const getRange = (to) => admin.agent.get(path).query({ from: '2027-01-01', to });

    await getRange('2028-01-01').expect(200);
    await getRange('2028-01-02').expect(400, /366 days/);
  });
}

test('an unknown path answers 404 in the error format', async () => {
  const { body } = await admin.agent.get('/invoices').expect(404);

  assert.equal(body.error.code, 'NOT_FOUND');
});

test('requests answer 503 while the database drops connections', async (context) => {
  const closingServer = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(closingServer, 'listening');
  const database = connectDatabase(`mysql://root@127.0.0.1:${closingServer.address().port}/pheri`);
  context.after(() => closingServer.close());
  context.after(() => database.destroy());

  const app = createApp({
    config: server.config,
    database,
    logger: createLogger({ level: 'silent' }),
  });

  await supertest(app).get('/health').expect(503);
  await supertest(app).get('/sync/pull').auth(admin.accessToken, { type: 'bearer' }).expect(503);
});
