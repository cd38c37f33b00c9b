import { setTimeout as sleep } from 'node:timers/promises';
import { buildCreateItem, createItemFactory } from '@pheri/domain/testing/items.js';
import { createNodeServices } from '../../dev/node/createNodeServices.js';
import { createSessionManager } from '../../mobile/src/services/createSessionManager.js';
import { addTestClient } from '../../server/testing/createApiBusiness.js';
import { waitUntil } from './createChildProcess.js';

const SYNC_INTERVAL_MS = 300;
const MAX_OUTBOX_LENGTH = 12;

/** Returns a part-paid sale, a collection and a return, which use both number series. */
function buildShopVisit(items) {
  const sale = items.buildSale({ qty: 3, paymentMode: 'cash', paidPaise: 4000 });
  return [sale, items.buildCollection({ amountPaise: 6000 }), items.buildReturn(sale.payload)];
}

/** Adds a staff user with their own route and product, and signs them in on the app's services. */
export async function createStaffPhone({ url, admin, httpAdapter }) {
  const { user, credentials } = await addTestClient(url, admin, { name: 'Staff', role: 'staff' });
  const items = createItemFactory();
  await admin.pushItems([
    buildCreateItem('route', { id: items.ids.route, name: 'Route' }),
    items.buildCustomer({ id: items.ids.customer }),
    items.buildProduct({ id: items.ids.product, stockQty: 1_000_000 }),
    items.buildDayBook({ id: items.ids.dayBook, employeeId: user.id }),
  ]);

  const session = createSessionManager(createNodeServices({ apiUrl: url, httpAdapter }));
  await session.signIn(credentials);
  const { client } = session.getState();
  await waitUntil('the first sync completes', client.syncEngine.runSync);
  return { client, credentials, items };
}

/** Saves and syncs in a loop. Returns the function that stops saving and sends the rest. */
export function startClient({ client: { store, syncEngine }, items }, journal) {
  let isStopped = false;

  async function saveAndSync() {
    while (!isStopped) {
      if (store.getState().outbox.length < MAX_OUTBOX_LENGTH) {
        const entries = await store.saveItems(buildShopVisit(items));
        journal.savedItems.push(...entries.map((entry) => entry.item));
      }
      await syncEngine.runSync();
      await sleep(SYNC_INTERVAL_MS);
    }
  }

  const runningLoop = saveAndSync();

  return async function stopClient() {
    isStopped = true;
    await runningLoop;
    await waitUntil('the last sync completes', syncEngine.runSync);
  };
}
