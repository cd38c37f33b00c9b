import { OPERATIONS } from '@pheri/domain/sync/operations.js';
import { createSyncFixture } from '../services/testing/createSyncFixture.js';
import { describeItem } from './describeItem.js';
import { i18n } from './i18n.js';

let fixture;

beforeAll(async () => {
  fixture = await createSyncFixture();
});

const getTitle = (item) => describeItem(i18n.t, item, fixture.client.store.getState().tables);

test('names the shop of an unsent sale', () => {
  expect(getTitle(fixture.items.buildSale())).toBe('Sale to Ganesh Kirana');
});

test('names the cached record of an update', () => {
  const item = { entity: 'customer', op: 'update', payload: { id: fixture.items.ids.customer } };

  expect(getTitle(item)).toBe('Change to shop: Ganesh Kirana');
});

test('has a text for every operation, even with a null payload', () => {
  const titles = Object.keys(OPERATIONS).map((operationName) => {
    const [entity, op] = operationName.split('.');
    return getTitle({ entity, op, payload: null });
  });

  expect(titles.filter((title) => title.includes('review.'))).toEqual([]);
});

test('describes an unknown entity as unreadable', () => {
  expect(getTitle({ entity: 'constructor', op: 'create', payload: 7 })).toBe('Unreadable entry');
});
