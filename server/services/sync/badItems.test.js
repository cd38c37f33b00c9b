import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildItem } from '@pheri/domain/testing/items.js';
import { buildPropertyOptions } from '@pheri/domain/testing/buildPropertyOptions.js';
import fc from 'fast-check';
import { applyMutation, mutateItem, mutationArbitrary } from '../../testing/badInput.js';
import { createApiBusiness } from '../../testing/createApiBusiness.js';
import { OPERATION_SAMPLES } from '../../testing/operationSamples.js';
import { startTestServer } from '../../testing/startTestServer.js';

const BAD_ITEM_COUNT = 50;

const mutationsArbitrary = fc.array(mutationArbitrary, {
  minLength: BAD_ITEM_COUNT,
  maxLength: BAD_ITEM_COUNT,
});

const server = await startTestServer();
after(server.stopTestServer);

/** Pushes `badItems` followed by a valid item, and asserts that none crashed or blocked it. */
async function assertItemsContained({ ids }, client, badItems) {
  const validItem = buildItem('customer', 'update', { id: ids.customer, name: 'Ganesh Kirana' });

  const results = await client.pushItems([...badItems, validItem]);

  const crashedItems = badItems.filter((_item, index) => results[index].code === 'INTERNAL_ERROR');
  assert.deepEqual(crashedItems, []);
  assert.equal(results.at(-1).status, 'ok');
}

for (const [operationName, prepareItem] of Object.entries(OPERATION_SAMPLES)) {
  test(`bad ${operationName} payloads break neither the next item nor a pull`, async () => {
    const business = await createApiBusiness(server.url);
    const clients = [business.staff, business.admin];
    const item = await prepareItem(business, business.admin);

    await fc.assert(
      fc.asyncProperty(mutationsArbitrary, async (mutations) => {
        for (const client of clients) {
          const badItems = mutations.map((mutation) => mutateItem(item, mutation));
          await assertItemsContained(business, client, badItems);
        }
      }),
      buildPropertyOptions(1),
    );

    for (const client of clients) assert.equal((await client.listRecords('business')).length, 1);
  });
}

test('bad clientId, entity and op values break neither the next item nor a pull', async () => {
  const business = await createApiBusiness(server.url);

  await fc.assert(
    fc.asyncProperty(mutationsArbitrary, (mutations) => {
      const badItems = mutations.map((mutation) =>
        applyMutation(buildItem('sale', 'create', {}), mutation),
      );
      return assertItemsContained(business, business.staff, badItems);
    }),
    buildPropertyOptions(1),
  );

  assert.notEqual((await business.admin.listRecords('reviewItem')).length, 0);
});
