import { buildItem } from '@pheri/domain/testing/items.js';
import { createSyncFixture, getCachedRecord } from '../testing/createSyncFixture.js';

test('a saved sale has a pending number made from its clientId', async () => {
  const { client, items } = await createSyncFixture();
  const sale = items.buildSale();

  const { item } = await client.store.saveItem(sale);

  const expectedNumber = `PENDING-${item.clientId.slice(0, 8).toUpperCase()}`;
  expect(getCachedRecord(client, 'sale', sale.payload.id).invoiceNo).toBe(expectedNumber);
});

test('unsent items are applied again after a restart', async () => {
  const { client, openClient, items, ids } = await createSyncFixture();
  await client.store.saveItem(items.buildSale({ qty: 4 }));

  const restartedClient = await openClient();

  expect(getCachedRecord(restartedClient, 'product', ids.product).stockQty).toBe(6);
});

test('saves none of several items if one is refused', async () => {
  const { client, items } = await createSyncFixture();

  const saving = client.store.saveItems([items.buildSale(), items.buildSale({ qty: 50 })]);

  await expect(saving).rejects.toMatchObject({ code: 'INSUFFICIENT_STOCK' });
  expect(client.store.getState().outbox).toEqual([]);
});

test('a failed storage write fails the save and changes no record', async () => {
  const { client, services, items, ids } = await createSyncFixture();
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(client.store.saveItem(items.buildSale())).rejects.toMatchObject({
    code: 'STORAGE_FAILED',
  });

  expect(getCachedRecord(client, 'product', ids.product).stockQty).toBe(10);
});

test('two concurrent saves cannot both take the last stock', async () => {
  const { client, items } = await createSyncFixture();

  const outcomes = await Promise.allSettled(
    [10, 10].map((qty) => client.store.saveItem(items.buildSale({ qty }))),
  );

  expect(outcomes.map((outcome) => outcome.status)).toEqual(['fulfilled', 'rejected']);
});

test('isForApproval queues an overridable refusal with its amount', async () => {
  const { client, items } = await createSyncFixture();

  const entry = await client.store.saveItem(items.buildSale({ discountPaise: 2000 }), {
    isForApproval: true,
  });

  expect(entry).toMatchObject({
    status: 'refused',
    error: { code: 'DISCOUNT_NOT_ALLOWED' },
    summary: { amountPaise: 3000 },
  });
});

test('isForApproval does not queue an invalid payload', async () => {
  const { client, items } = await createSyncFixture();

  const saving = client.store.saveItem(items.buildSale({ qty: 0 }), { isForApproval: true });

  await expect(saving).rejects.toMatchObject({ code: 'INVALID_PAYLOAD' });
});

test('a deletion waits for the server and leaves the record in the cache', async () => {
  const { openClient, users, ids } = await createSyncFixture();
  const adminClient = await openClient(users.admin);
  await adminClient.syncEngine.runSync();

  const entry = await adminClient.store.saveItem(
    buildItem('product', 'delete', { id: ids.product }),
  );

  expect(entry.status).toBe('waiting');
  expect(getCachedRecord(adminClient, 'product', ids.product)).toBeDefined();
});

test('an update of a record outside the cache waits for the server', async () => {
  const { client, services } = await createSyncFixture();

  const entry = await client.store.saveItem(
    buildItem('sale', 'update', { id: services.createId(), status: 'delivered' }),
  );

  expect(entry.status).toBe('waiting');
});

test('previewItem returns the record without saving it', async () => {
  const { client, items } = await createSyncFixture();

  const sale = await client.store.previewItem(items.buildSale({ qty: 2 }));

  expect(sale.totalPaise).toBe(10_000);
  expect(getCachedRecord(client, 'sale', sale.id)).toBeUndefined();
});

test('a save keeps the identity of the tables that it does not change', async () => {
  const { client, items } = await createSyncFixture();
  const routeTable = client.store.getState().tables.route;

  await client.store.saveItem(items.buildSale());

  expect(client.store.getState().tables.route).toBe(routeTable);
});
