import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createApp } from '../../server/app.js';
import { buildCredentials } from '../../server/testing/createApiBusiness.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { uploadImage } from '../../server/testing/testImages.js';
import { ACTOR_NAMES, createActors } from './createActors.js';

const NEW_PASSWORD = 'a new password';
const NOW = '2027-01-08T06:00:00.000Z';
const DATE_RANGE = 'from=2027-01-01&to=2027-01-31';

// Where an outsider gets 200, the answer is about their own business.
const SIGNED_IN = {
  admin: 200,
  manager: 200,
  staff: 200,
  outsider: 200,
  deactivated: 401,
  nobody: 401,
};
const PUBLIC = { ...SIGNED_IN, deactivated: 200, nobody: 200 };
const MANAGERS = { ...SIGNED_IN, staff: 403 };
const MEMBERS = { ...SIGNED_IN, outsider: 404 };

const getPath =
  (path) =>
  ({ agent }) =>
    agent.get(path);
const postJson = (path, buildBody) => (actor) => actor.agent.post(path).send(buildBody(actor));
const pickRefreshToken = ({ refreshToken }) => ({ refreshToken });

/** For each route: the expected statuses, and a function `(actor, business)` that calls it. */
const ENDPOINTS = {
  'GET /health': [PUBLIC, getPath('/health')],
  'POST /auth/register': [
    PUBLIC,
    postJson('/auth/register', () => ({ name: 'Ravi', ...buildCredentials() })),
  ],
  'POST /auth/login': [SIGNED_IN, postJson('/auth/login', ({ credentials }) => credentials)],
  'POST /auth/refresh': [SIGNED_IN, postJson('/auth/refresh', pickRefreshToken)],
  'POST /businesses': [
    { ...SIGNED_IN, admin: 400, manager: 400, staff: 400, outsider: 400 },
    postJson('/businesses', () => ({ name: 'Second Agencies' })),
  ],
  'PATCH /me': [SIGNED_IN, ({ agent }) => agent.patch('/me').send({ pushToken: 'device-1' })],
  'POST /users': [
    MANAGERS,
    postJson('/users', () => ({ name: 'Ravi', role: 'staff', ...buildCredentials() })),
  ],
  'PUT /users/:id/password': [
    { ...MEMBERS, staff: 403 },
    ({ agent }, { otherStaff }) =>
      agent.put(`/users/${otherStaff.user.id}/password`).send({ password: NEW_PASSWORD }),
  ],
  'POST /sync/push': [SIGNED_IN, postJson('/sync/push', () => ({ items: [] }))],
  'GET /sync/pull': [SIGNED_IN, getPath('/sync/pull')],
  'POST /media': [SIGNED_IN, ({ agent }) => uploadImage(agent)],
  'GET /media/:key': [
    MEMBERS,
    async ({ agent }, { staff, items }) => {
      const { key } = (await uploadImage(staff.agent)).body;
      await staff.applyItem(items.buildSale({ signatureKey: key }));
      return agent.get(`/media/${key}`);
    },
  ],
  'GET /records/:entity': [SIGNED_IN, getPath('/records/sale')],
  'GET /records/:entity/:id': [
    MEMBERS,
    ({ agent }, { ids }) => agent.get(`/records/customer/${ids.customer}`),
  ],
  'GET /records/:entity/:id/transactions': [
    { ...MEMBERS, manager: 403, staff: 403 },
    ({ agent }, { ids }) => agent.get(`/records/product/${ids.product}/transactions`),
  ],
  'GET /customers/:id/ledger': [
    MEMBERS,
    ({ agent }, { ids }) => agent.get(`/customers/${ids.customer}/ledger?before=2027-01-01`),
  ],
  'GET /overview': [MANAGERS, getPath('/overview')],
  'GET /reports/:type': [SIGNED_IN, getPath(`/reports/outstanding?${DATE_RANGE}`)],
  'POST /imports/:kind': [
    MANAGERS,
    ({ agent }) =>
      agent.post('/imports/customers').attach('file', Buffer.from('Name\nOm'), 'a.csv'),
  ],
  'GET /exports/tally': [MANAGERS, getPath(`/exports/tally?${DATE_RANGE}`)],
  'GET /exports/gstr1': [MANAGERS, getPath('/exports/gstr1?month=2027-01')],
  'GET /exports/gstr1/issues': [MANAGERS, getPath('/exports/gstr1/issues?month=2027-01')],
  // These two revoke the actor's tokens, so they come last.
  'POST /auth/logout': [PUBLIC, postJson('/auth/logout', pickRefreshToken)],
  'PUT /me/password': [
    SIGNED_IN,
    ({ agent, credentials }) =>
      agent
        .put('/me/password')
        .send({ currentPassword: credentials.password, password: NEW_PASSWORD }),
  ],
};

const server = await startTestServer({ getNow: () => NOW });
after(server.stopTestServer);

function listRouteNames(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRouteNames(handle) : [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });
}

async function createActorsWithEntries() {
  const business = await createActors(server.url, () => NOW);
  await business.staff.pushItems(business.items.listWorkdayItems());
  return business;
}

test('every mounted route has a row', () => {
  const routeNames = listRouteNames(createApp(server.dependencies).router);

  assert.deepEqual(Object.keys(ENDPOINTS).sort(), routeNames.sort());
});

for (const actorName of ACTOR_NAMES) {
  describe(`as ${actorName}`, () => {
    let business;
    before(async () => {
      business = await createActorsWithEntries();
    });

    for (const [routeName, [expectedStatuses, sendRequest]] of Object.entries(ENDPOINTS)) {
      test(`${routeName} answers ${expectedStatuses[actorName]}`, async () => {
        const response = await sendRequest(business[actorName], business);

        assert.equal(response.status, expectedStatuses[actorName]);
      });
    }
  });
}

for (const actorName of ['outsider', 'otherStaff']) {
  test(`no answer to ${actorName} names the customer or invoice of another route`, async () => {
    const business = await createActorsWithEntries();

    for (const [routeName, [, sendRequest]] of Object.entries(ENDPOINTS)) {
      const response = await sendRequest(business[actorName], business);

      assert.doesNotMatch(response.text ?? '', /Ganesh Kirana|INV-00001/, routeName);
    }
  });
}
