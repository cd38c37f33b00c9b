import { createSyncFixture } from '../testing/createSyncFixture.js';
import { listReviewEntries, sumUnbookedPaise } from './listReviewEntries.js';

function listEntries({ store, getUser }) {
  const { tables, outbox } = store.getState();
  return listReviewEntries(tables.reviewItem.listRecordsBy('status', 'open'), outbox, getUser().id);
}

/** Returns a fixture whose outbox holds a cash sale of 11 pieces, with 10 in stock. */
async function createFixtureWithRefusedSale() {
  const fixture = await createSyncFixture();
  const sale = fixture.items.buildSale({ qty: 11, paymentMode: 'cash', paidPaise: 20_000 });
  const { item } = await fixture.client.store.saveItem(sale, { isForApproval: true });
  return { ...fixture, item };
}

test('lists a locally refused item as unsent, with its amounts', async () => {
  const { client } = await createFixtureWithRefusedSale();

  expect(listEntries(client)).toMatchObject([
    { isUnsent: true, code: 'INSUFFICIENT_STOCK', amountPaise: 55_000, receivedPaise: 20_000 },
  ]);
});

test('lists the item once, under the same id, after a sync', async () => {
  const { client, item } = await createFixtureWithRefusedSale();

  await client.syncEngine.runSync();

  expect(listEntries(client)).toMatchObject([
    { id: item.clientId, isUnsent: false, queuedAction: null },
  ]);
});

test.each([
  ['retry', (items, item) => items.buildAcceptance(item)],
  ['approve', (items, item) => items.buildAcceptance(item, { reason: 'Agreed' })],
  ['discard', (items, item) => items.buildDiscard(item)],
  ['edit', (items, item) => items.buildSale({ id: item.payload.id })],
])('reports an unsent %s as the queuedAction', async (queuedAction, buildIntent) => {
  const { client, items, item } = await createFixtureWithRefusedSale();
  await client.syncEngine.runSync();

  await client.store.saveItem(buildIntent(items, item));

  expect(listEntries(client)).toMatchObject([{ queuedAction }]);
});

test('the unbooked total counts an edited entry once', async () => {
  const { client, items, item } = await createFixtureWithRefusedSale();
  await client.syncEngine.runSync();
  const editedSale = items.buildSale({ id: item.payload.id, qty: 12 });

  await client.store.saveItem(editedSale, { isForApproval: true });

  expect(sumUnbookedPaise(listEntries(client))).toBe(60_000);
});

test('the unbooked total leaves out a request to cancel a booked sale', () => {
  const request = { entity: 'sale', op: 'update', amountPaise: 5000, queuedAction: null };

  expect(sumUnbookedPaise([request])).toBe(0);
});
