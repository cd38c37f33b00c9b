import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '@pheri/domain/testing/createTestBusiness.js';
import { createRandom } from '../createRandom.js';
import { createDemoSession } from './runDemoSession.js';

const { repository, clock, users, items } = await createTestBusiness();
const session = createDemoSession(repository, { random: createRandom(1), now: clock.now });

test('an unexpected rejection throws', async () => {
  await assert.rejects(
    session.pushItem(users.staff, items.buildSale({ qty: 50 })),
    /sale\.create .* expected ok, received INSUFFICIENT_STOCK/,
  );
});

test('an expected rejection that does not happen throws', async () => {
  await assert.rejects(
    session.pushItem(users.staff, items.buildSale(), 'INSUFFICIENT_STOCK'),
    /expected INSUFFICIENT_STOCK, received ok/,
  );
});
