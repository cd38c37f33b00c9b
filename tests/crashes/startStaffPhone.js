import assert from 'node:assert/strict';
import { buildCreateItem, createItemFactory } from '@pheri/domain/testing/items.js';
import { WebSocket } from 'ws';
import { createNodeServices } from '../../dev/node/createNodeServices.js';
import { createSessionManager } from '../../mobile/src/services/createSessionManager.js';
import { startSyncScheduler } from '../../mobile/src/services/sync/startSyncScheduler.js';
import { addTestClient } from '../../server/testing/createApiBusiness.js';

/** Adds a staff user with their own route and product, and runs the app's services for them. */
export async function startStaffPhone({ url, admin, httpAdapter, journal }) {
  const { user, credentials } = await addTestClient(url, admin, { name: 'Staff', role: 'staff' });
  const items = createItemFactory();
  await admin.pushItems([
    buildCreateItem('route', { id: items.ids.route, name: 'Route' }),
    items.buildCustomer({ id: items.ids.customer }),
    items.buildProduct({ id: items.ids.product, stockQty: 1_000_000 }),
    items.buildDayBook({ id: items.ids.dayBook, employeeId: user.id }),
  ]);

  const services = {
    ...createNodeServices({ apiUrl: url, httpAdapter }),
    createWebSocket: (socketUrl) => new WebSocket(socketUrl),
    // The phone's own connection never changes.
    network: { subscribe: () => () => {} },
  };
  const session = createSessionManager(services);
  await session.signIn(credentials);
  const { client } = session.getState();
  assert.ok(await client.syncEngine.runSync(), 'The first sync failed');

  /** Saves a part-paid sale, a collection and a return, which use both number series. */
  async function saveShopVisit() {
    const sale = items.buildSale({ qty: 3, paymentMode: 'cash', paidPaise: 4000 });
    const entries = await client.store.saveItems([
      sale,
      items.buildCollection({ amountPaise: 6000 }),
      items.buildReturn(sale.payload),
    ]);
    journal.savedItems.push(...entries.map((entry) => entry.item));
  }

  return { client, credentials, saveShopVisit, stopSync: startSyncScheduler(services, client) };
}
