import { createSyncFixture } from '../testing/createSyncFixture.js';
import { watchRejections } from './watchRejections.js';

/** Returns a fixture whose outbox holds a sale of stock that another phone has since sold. */
async function createFixtureWithStaleSale() {
  const fixture = await createSyncFixture();
  const { client, items, users, openClient } = fixture;
  const { item } = await client.store.saveItem(items.buildSale({ qty: 6 }));

  const managerClient = await openClient(users.manager);
  await managerClient.syncEngine.runSync();
  await managerClient.store.saveItem(items.buildSale({ qty: 6 }));
  await managerClient.syncEngine.runSync();
  return { ...fixture, item };
}

test('reports a rejected item with its code', async () => {
  const { client, item } = await createFixtureWithStaleSale();
  const onRejections = jest.fn();
  watchRejections(client, onRejections);

  await client.syncEngine.runSync();

  expect(onRejections.mock.lastCall[0]).toMatchObject([{ item, code: 'INSUFFICIENT_STOCK' }]);
});

test('does not report a rejection again at the next sync', async () => {
  const { client } = await createFixtureWithStaleSale();
  const onRejections = jest.fn();
  watchRejections(client, onRejections);

  await client.syncEngine.runSync();
  await client.syncEngine.runSync();

  expect(onRejections).toHaveBeenCalledTimes(1);
});

test('does not report an item that was sent for approval', async () => {
  const { client, items } = await createSyncFixture();
  const onRejections = jest.fn();
  watchRejections(client, onRejections);
  await client.store.saveItem(items.buildSale({ qty: 11 }), { isForApproval: true });

  await client.syncEngine.runSync();

  expect(client.syncEngine.getState().rejectedResults).toHaveLength(1);
  expect(onRejections).not.toHaveBeenCalled();
});
