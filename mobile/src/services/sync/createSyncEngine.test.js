import { buildCreateItem } from '@pheri/domain/testing/items.js';
import {
  createSyncFixture,
  getCachedRecord,
  listStorageKeys,
} from '../testing/createSyncFixture.js';

const listRequests = (sendRequest, url) =>
  sendRequest.mock.calls.map(([request]) => request).filter((request) => request.url === url);

function loseNextResponse({ sendRequest, server }) {
  sendRequest.mockImplementationOnce(async (request) => {
    await server.httpAdapter(request);
    throw new Error('timeout of 20000ms exceeded');
  });
}

test('a sync gives a sale its final number', async () => {
  const { client, items } = await createSyncFixture();
  const sale = items.buildSale();
  await client.store.saveItem(sale);

  await client.syncEngine.runSync();

  expect(getCachedRecord(client, 'sale', sale.payload.id).invoiceNo).toBe('INV-00001');
});

test('a sync removes the answered items from storage', async () => {
  const { client, disk, items } = await createSyncFixture();
  await client.store.saveItem(items.buildSale());

  await client.syncEngine.runSync();

  expect(listStorageKeys(disk, '/outbox/')).toEqual([]);
});

test('requests time out after 20 seconds', async () => {
  const { client, sendRequest } = await createSyncFixture();

  await client.syncEngine.runSync();

  expect(listRequests(sendRequest, '/sync/pull')[0].timeout).toBe(20_000);
});

test('failed syncs raise attempts and keep the item', async () => {
  const { client, sendRequest, items } = await createSyncFixture();
  await client.store.saveItem(items.buildSale());
  sendRequest.mockRejectedValue(new Error('Network Error'));

  await client.syncEngine.runSync();
  await client.syncEngine.runSync();

  expect(client.syncEngine.getState()).toMatchObject({
    attempts: 2,
    lastError: { code: 'NETWORK' },
  });
  expect(client.store.getState().outbox).toHaveLength(1);
});

test('a sale is counted once in every state, through a lost response and its retry', async () => {
  const fixture = await createSyncFixture();
  const { client, items, ids } = fixture;
  const stockLevels = new Set();
  client.store.subscribe(() =>
    stockLevels.add(getCachedRecord(client, 'product', ids.product).stockQty),
  );
  await client.store.saveItem(items.buildSale({ qty: 4 }));
  loseNextResponse(fixture);

  await client.syncEngine.runSync();
  await client.syncEngine.runSync();

  expect([...stockLevels]).toEqual([6]);
});

test.each([
  { url: '/sync/push', expectedOutboxLength: 0 },
  { url: '/sync/pull', expectedOutboxLength: 1 },
])('a sale saved during $url is not lost', async ({ url, expectedOutboxLength }) => {
  const { client, sendRequest, server, items, ids } = await createSyncFixture();
  await client.store.saveItem(items.buildSale({ qty: 1 }));
  const lateSales = [items.buildSale({ qty: 2 })];
  sendRequest.mockImplementation(async (request) => {
    if (request.url === url && lateSales.length > 0) await client.store.saveItem(lateSales.pop());
    return server.httpAdapter(request);
  });

  await client.syncEngine.runSync();

  expect(getCachedRecord(client, 'product', ids.product).stockQty).toBe(7);
  expect(client.store.getState().outbox).toHaveLength(expectedOutboxLength);
});

test('a rejected sale is replaced by its review item', async () => {
  const { client, server, items } = await createSyncFixture();
  server.rejectItems('INSUFFICIENT_STOCK', (item) => item.entity === 'sale');
  const { item } = await client.store.saveItem(items.buildSale());

  await client.syncEngine.runSync();

  expect(getCachedRecord(client, 'sale', item.payload.id)).toBeUndefined();
  expect(getCachedRecord(client, 'reviewItem', item.clientId).code).toBe('INSUFFICIENT_STOCK');
});

test('an HTML page with status 200 does not count as an answer', async () => {
  const { client, sendRequest, items } = await createSyncFixture();
  await client.store.saveItem(items.buildSale());
  sendRequest.mockResolvedValue({ status: 200, data: '<html>Sign in to Wi-Fi</html>' });

  await client.syncEngine.runSync();

  expect(client.store.getState().outbox).toHaveLength(1);
});

test('a long outbox is pushed in requests of at most 100 items', async () => {
  const { client, sendRequest, ids } = await createSyncFixture();
  const buildCustomer = () => buildCreateItem('customer', { name: 'Shop', routeId: ids.route });
  await client.store.saveItems(Array.from({ length: 101 }, buildCustomer));

  await client.syncEngine.runSync();

  const itemCounts = listRequests(sendRequest, '/sync/push').map(
    ({ data }) => JSON.parse(data).items.length,
  );
  expect(itemCounts).toEqual([100, 1]);
});

describe('when the second page of a pull fails', () => {
  async function failSecondPage() {
    const fixture = await createSyncFixture({ pageSize: 1 });
    const { client, server, sendRequest, items, users } = fixture;
    await server.pushItems(users.admin.id, [items.buildCustomer(), items.buildCustomer()]);
    sendRequest
      .mockImplementationOnce(server.httpAdapter)
      .mockRejectedValueOnce(new Error('Network Error'));
    await client.syncEngine.runSync();
    return fixture;
  }

  test('the first page is not published', async () => {
    const { client } = await failSecondPage();

    expect(client.store.getState().tables.customer.listRecords()).toHaveLength(1);
  });

  test('the next sync resumes from the cursor of the failed page', async () => {
    const { client, sendRequest } = await failSecondPage();

    await client.syncEngine.runSync();

    const [, failedRequest, retryRequest] = listRequests(sendRequest, '/sync/pull');
    expect(retryRequest.params).toEqual(failedRequest.params);
  });
});

test("reports the phone's clock less the server's", async () => {
  const { services, openClient, clock } = await createSyncFixture();
  services.getNow = () => new Date(Date.parse(clock.now) + 600_000).toISOString();
  const { syncEngine } = await openClient();

  await syncEngine.runSync();

  expect(syncEngine.getState().clockOffsetMs).toBe(600_000);
});
