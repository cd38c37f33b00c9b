import { buildItem } from '@pheri/domain/testing/items.js';
import {
  createSyncFixture,
  getCachedRecord,
  listStorageKeys,
} from '../testing/createSyncFixture.js';
import { loadUserCipher } from './loadUserCipher.js';

function failManifestWrites({ storage }) {
  const { multiSet } = storage;
  jest.spyOn(storage, 'multiSet').mockImplementation(async (entries) => {
    if (entries[0][0].endsWith('/manifest')) throw new Error('SQLITE_FULL');
    return multiSet(entries);
  });
}

async function addProducts({ server, client, items, users }, productCount) {
  await server.pushItems(
    users.admin.id,
    Array.from({ length: productCount }, () => items.buildProduct()),
  );
  await client.syncEngine.runSync();
}

test('every stored value carries format version 1', async () => {
  const { client, disk, services, items, users } = await createSyncFixture();
  await client.store.saveItem(items.buildSale());
  const { decryptText } = await loadUserCipher(services, users.staff.id);

  const texts = await Promise.all([...disk.storage.values()].map(decryptText));

  expect(new Set(texts.map((text) => JSON.parse(text).formatVersion))).toEqual(new Set([1]));
});

test("a user's client does not load another user's outbox", async () => {
  const { client, openClient, items, users } = await createSyncFixture();
  await client.store.saveItem(items.buildSale());

  const otherClient = await openClient(users.otherStaff);

  expect(otherClient.store.getState().outbox).toEqual([]);
});

test('a commit that fails at the manifest leaves the previous cache whole', async () => {
  const { client, openClient, server, services, users, ids } = await createSyncFixture();
  await server.pushItems(users.admin.id, [
    buildItem('product', 'update', { id: ids.product, name: 'Renamed' }),
  ]);
  failManifestWrites(services);
  await client.syncEngine.runSync();

  const restartedClient = await openClient();

  expect(getCachedRecord(restartedClient, 'product', ids.product).name).toBe('Tea Gold 250 g');
});

test('a settled item that stayed in storage is not applied again after a restart', async () => {
  const { client, openClient, services, items } = await createSyncFixture();
  await client.store.saveItem(items.buildSale());
  jest.spyOn(services.storage, 'multiRemove').mockRejectedValue(new Error('SQLITE_IOERR'));
  await client.syncEngine.runSync();

  const restartedClient = await openClient();

  expect(restartedClient.store.getState().outbox).toEqual([]);
});

describe.each(['/manifest', '/chunk/'])('with an undecryptable %s value', (keyPart) => {
  async function restartWithDamagedCache() {
    const fixture = await createSyncFixture();
    await fixture.client.store.saveItem(fixture.items.buildSale({ qty: 4 }));
    fixture.disk.storage.set(listStorageKeys(fixture.disk, keyPart)[0], 'AAAA');
    return { ...fixture, client: await fixture.openClient() };
  }

  test('the outbox is kept', async () => {
    const { client } = await restartWithDamagedCache();

    expect(client.store.getState().outbox).toHaveLength(1);
  });

  test('the next sync downloads the cache again', async () => {
    const { client, ids } = await restartWithDamagedCache();

    await client.syncEngine.runSync();

    expect(getCachedRecord(client, 'route', ids.route).name).toBe('Station Road');
  });
});

test('an undecryptable outbox item is counted and never overwritten', async () => {
  const { client, openClient, disk, items } = await createSyncFixture();
  await client.store.saveItem(items.buildSale());
  const [key] = listStorageKeys(disk, '/outbox/');
  disk.storage.set(key, 'AAAA');

  const { store, syncEngine } = await openClient();
  await store.saveItem(items.buildSale());
  await syncEngine.runSync();

  expect(store.getState().unreadableItemCount).toBe(1);
  expect(disk.storage.get(key)).toBe('AAAA');
});

test('a large cache is stored in values under 100 KB', async () => {
  const fixture = await createSyncFixture();

  await addProducts(fixture, 600);

  const valueLengths = [...fixture.disk.storage.values()].map((value) => value.length);
  expect(Math.max(...valueLengths)).toBeLessThan(100_000);
});

test('a pull of one record rewrites one chunk', async () => {
  const fixture = await createSyncFixture();
  const { client, server, disk, users, ids } = fixture;
  await addProducts(fixture, 600);
  const previousKeys = listStorageKeys(disk, '/chunk/');

  await server.pushItems(users.admin.id, [
    buildItem('product', 'update', { id: ids.product, name: 'Tea' }),
  ]);
  await client.syncEngine.runSync();

  expect(previousKeys.filter((key) => !disk.storage.has(key))).toHaveLength(1);
});
