import { randomUUID } from 'node:crypto';
import { createTestBusiness } from '@pheri/domain/testing/createTestBusiness.js';
import { createFakeServer } from '../../../../dev/fakeServer.js';
import { createDisk, createNodeServices } from '../../../../dev/node/createNodeServices.js';
import { createApiClient } from '../api/createApiClient.js';
import { openUserClient } from '../openUserClient.js';

/**
 * Returns the domain's test business behind the fake server, and `client`: a staff phone that has
 * synced once. `openClient(user)` starts the app again on the same `disk`. `sendRequest` is the mock
 * through which every request passes.
 */
export async function createSyncFixture({ pageSize } = {}) {
  const business = await createTestBusiness();
  const getNow = () => business.clock.now;
  const server = createFakeServer({
    repository: business.repository,
    getNow,
    createId: randomUUID,
    pageSize,
  });
  const sendRequest = jest.fn(server.httpAdapter);
  const disk = createDisk();
  const services = {
    ...createNodeServices({ apiUrl: 'http://127.0.0.1', httpAdapter: sendRequest, disk }),
    getNow,
  };

  function openClient(user = business.users.staff) {
    const api = createApiClient(services, { accessToken: user.id }, { onRefusal: jest.fn() });
    return openUserClient(services, api, user);
  }

  const client = await openClient();
  await client.syncEngine.runSync();
  sendRequest.mockClear();
  return { ...business, server, sendRequest, disk, services, client, openClient };
}

export function getCachedRecord({ store }, entity, id) {
  return store.getState().tables[entity].getRecord(id);
}

export function listStorageKeys(disk, keyPart) {
  return [...disk.storage.keys()].filter((key) => key.includes(keyPart));
}
