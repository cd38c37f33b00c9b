import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createApiBusiness } from '../../testing/createApiBusiness.js';
import { startTestServer } from '../../testing/startTestServer.js';

const server = await startTestServer();
after(server.stopTestServer);

test('one sale pushed twice at once is applied once', async () => {
  const { staff, items, ids } = await createApiBusiness(server.url);
  const sale = items.buildSale({ qty: 4 });

  const results = await Promise.all([staff.pushItem(sale), staff.pushItem(sale)]);

  assert.deepEqual(results.map((result) => result.status).sort(), ['duplicate', 'ok']);
  assert.deepEqual(
    results.map((result) => result.invoiceNo),
    ['INV-00001', 'INV-00001'],
  );
  assert.equal((await staff.getRecord('product', ids.product)).stockQty, 6);
});

test('a rejected sale between two valid ones uses no invoice number', async () => {
  const { staff, items } = await createApiBusiness(server.url);

  const results = await staff.pushItems([1, 50, 1].map((qty) => items.buildSale({ qty })));

  assert.deepEqual(
    results.map((result) => result.invoiceNo ?? result.code),
    ['INV-00001', 'INSUFFICIENT_STOCK', 'INV-00002'],
  );
});

test('a rejected item reaches managers as a review item', async () => {
  const { staff, manager, items } = await createApiBusiness(server.url);
  const sale = items.buildSale({ qty: 50 });

  await staff.pushItem(sale);

  const { changes } = await manager.pullAll();
  assert.deepEqual(
    changes.reviewItem.map(({ id, status }) => ({ id, status })),
    [{ id: sale.clientId, status: 'open' }],
  );
});
