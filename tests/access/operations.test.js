import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { getOperationName, OPERATIONS } from '@pheri/domain/sync/operations.js';
import { OPERATION_SAMPLES } from '../../server/testing/operationSamples.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { ACTOR_NAMES, createActors } from './createActors.js';

const EVERYONE = {
  admin: 'ok',
  manager: 'ok',
  staff: 'ok',
  outsider: 'NOT_FOUND',
  deactivated: 'USER_INACTIVE',
  nobody: 'INVALID_TOKEN',
};
const MANAGERS = { ...EVERYONE, staff: 'FORBIDDEN' };
const ADMINS = { ...MANAGERS, manager: 'FORBIDDEN' };
// An item that names no existing record applies to the outsider's own business.
const NO_REFERENCES = { outsider: 'ok' };

const EXPECTED_OUTCOMES = {
  'business.update': ADMINS,
  'user.update': MANAGERS,
  'category.create': { ...MANAGERS, ...NO_REFERENCES },
  'category.update': MANAGERS,
  'category.delete': MANAGERS,
  'product.create': MANAGERS,
  'product.update': MANAGERS,
  'product.delete': ADMINS,
  'stockMove.create': MANAGERS,
  'stockReceipt.create': MANAGERS,
  'priceList.create': { ...MANAGERS, ...NO_REFERENCES },
  'priceList.update': MANAGERS,
  'priceList.delete': MANAGERS,
  'scheme.create': MANAGERS,
  'scheme.update': MANAGERS,
  'route.create': MANAGERS,
  'route.update': MANAGERS,
  'route.delete': MANAGERS,
  'customer.create': EVERYONE,
  'customer.update': EVERYONE,
  'customer.delete': ADMINS,
  'dayBook.create': MANAGERS,
  'dayBook.update.reassign': MANAGERS,
  'dayBook.update.close': EVERYONE,
  'dayBook.update.reopen': ADMINS,
  'dayBook.update.cash': MANAGERS,
  'dayBook.delete': MANAGERS,
  'sale.create': EVERYONE,
  'sale.update.deliver': EVERYONE,
  'sale.update.cancel': { ...MANAGERS, staff: 'CANCELLATION_NOT_ALLOWED' },
  'collection.create': EVERYONE,
  'collection.update': MANAGERS,
  'creditNote.create.invoiced': EVERYONE,
  'creditNote.create.uninvoiced': MANAGERS,
  'visit.create': EVERYONE,
  'attendance.create': { ...EVERYONE, ...NO_REFERENCES },
  'incentiveRule.create': { ...ADMINS, ...NO_REFERENCES },
  'incentiveRule.update': ADMINS,
  'incentiveRule.delete': ADMINS,
  'incentive.create': { ...MANAGERS, ...NO_REFERENCES },
  'incentive.update': MANAGERS,
  'notification.update': EVERYONE,
  'reviewItem.update': EVERYONE,
};

const server = await startTestServer();
after(server.stopTestServer);

async function readVersion({ ids }) {
  const [version] = await server
    .database('businesses')
    .where('id', ids.business)
    .pluck('latest_version');
  return version;
}

/** Returns 'ok' or the code that refused `item`, and whether any record of `business` changed. */
async function pushAsActor(business, actorName, item) {
  const previousVersion = await readVersion(business);
  const { body } = await business[actorName].agent.post('/sync/push').send({ items: [item] });
  const { code, status } = body.error ?? body.results[0];
  return { outcome: code ?? status, isChanged: (await readVersion(business)) > previousVersion };
}

test('every operation has a row and a sample', () => {
  const operationNames = Object.keys(OPERATIONS).sort();

  assert.deepEqual(Object.keys(EXPECTED_OUTCOMES).sort(), operationNames);
  assert.deepEqual(Object.keys(OPERATION_SAMPLES).sort(), operationNames);
});

for (const actorName of ACTOR_NAMES) {
  describe(`as ${actorName}`, () => {
    // Even the rejected item of an active member changes the business, by adding a review item.
    const isActiveMember = ['admin', 'manager', 'staff'].includes(actorName);
    let business;
    before(async () => {
      business = await createActors(server.url);
    });

    for (const [operationName, prepareItem] of Object.entries(OPERATION_SAMPLES)) {
      const outcome = EXPECTED_OUTCOMES[operationName][actorName];

      test(`${operationName} is ${outcome}`, async () => {
        const item = await prepareItem(business, business[isActiveMember ? actorName : 'staff']);
        assert.equal(getOperationName(item), operationName);

        assert.deepEqual(await pushAsActor(business, actorName, item), {
          outcome,
          isChanged: isActiveMember,
        });
      });
    }
  });
}

const UNRELATED_STAFF_OUTCOMES = {
  'customer.create': 'CUSTOMER_NOT_ON_ROUTE',
  'customer.update': 'CUSTOMER_NOT_ON_ROUTE',
  'dayBook.update.close': 'FORBIDDEN',
  'sale.create': 'FORBIDDEN',
  'sale.update.deliver': 'CUSTOMER_NOT_ON_ROUTE',
  'sale.update.cancel': 'FORBIDDEN',
  'collection.create': 'FORBIDDEN',
  'creditNote.create.invoiced': 'CUSTOMER_NOT_ON_ROUTE',
  'visit.create': 'FORBIDDEN',
  'notification.update': 'FORBIDDEN',
  'reviewItem.update': 'FORBIDDEN',
};

describe("as staff, on a colleague's records", () => {
  for (const [operationName, expectedOutcome] of Object.entries(UNRELATED_STAFF_OUTCOMES)) {
    test(`${operationName} is ${expectedOutcome}`, async () => {
      const business = await createActors(server.url);
      const item = await OPERATION_SAMPLES[operationName](business, business.staff);

      assert.equal((await pushAsActor(business, 'otherStaff', item)).outcome, expectedOutcome);
    });
  }
});
