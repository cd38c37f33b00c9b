import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildItem } from '@pheri/domain/testing/items.js';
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

test('an item repeated within one push is applied once', async () => {
  const { staff, items } = await createApiBusiness(server.url);
  const sale = items.buildSale();

  const results = await staff.pushItems([sale, sale]);

  assert.deepEqual(
    results.map(({ status }) => status),
    ['ok', 'duplicate'],
  );
});

test('a repeat gets the stored result before its payload is validated', async () => {
  const { staff, items } = await createApiBusiness(server.url);
  const sale = items.buildSale();
  const firstResult = await staff.pushItem(sale);
  await staff.applyItem(items.buildSale());

  const repeatedResult = await staff.pushItem({ ...sale, payload: 'malformed' });

  assert.deepEqual(repeatedResult, { ...firstResult, status: 'duplicate' });
});

test('a repeat of a rejected item gets the same rejection, even if it would now apply', async () => {
  const { admin, staff, items } = await createApiBusiness(server.url);
  const sale = items.buildSale({ qty: 11 });
  const firstResult = await staff.pushItem(sale);
  await admin.applyItem(items.buildStockMove({ qtyDelta: 5 }));

  assert.deepEqual(await staff.pushItem(sale), firstResult);
});

test('a repeat of an accepted item is a duplicate with its invoiceNo and version', async () => {
  const { admin, staff, items } = await createApiBusiness(server.url);
  const sale = items.buildSale({ qty: 11 });
  await staff.pushItem(sale);

  const { version } = await admin.pushItem(items.buildAcceptance(sale, { reason: 'In the van' }));

  assert.deepEqual(await staff.pushItem(sale), {
    clientId: sale.clientId,
    status: 'duplicate',
    invoiceNo: 'INV-00001',
    version,
  });
});

test('two simultaneous acceptances apply the item once', async () => {
  const { admin, manager, staff, items, ids } = await createApiBusiness(server.url);
  const collection = items.buildCollection({ amountPaise: 700 });
  await staff.pushItem(collection);

  await Promise.all(
    [admin, manager].map((client) =>
      client.pushItem(items.buildAcceptance(collection, { reason: 'Advance' })),
    ),
  );

  assert.equal((await admin.getRecord('customer', ids.customer)).balancePaise, -700);
});

test('simultaneous sales get gapless numbers and never oversell', async () => {
  const { staff, items } = await createApiBusiness(server.url);

  const results = await Promise.all(
    Array.from({ length: 12 }, () => staff.pushItem(items.buildSale({ qty: 3 }))),
  );

  const invoiceNumbers = results.map(({ invoiceNo }) => invoiceNo).filter(Boolean);
  assert.deepEqual(invoiceNumbers.sort(), ['INV-00001', 'INV-00002', 'INV-00003']);
});

test('an item sees the effects of those before it in the push', async () => {
  const { admin, staff, items } = await createApiBusiness(server.url);
  const sale = items.buildSale({ qty: 2 });

  await admin.pushItems([
    items.buildIncentiveRule({ basis: 'collections' }),
    sale,
    items.buildCollection({ amountPaise: 3000 }),
    items.buildIncentiveCalculation(),
    items.buildReturn(sale.payload),
  ]);

  assert.equal((await staff.listRecords('incentive'))[0].basisPaise, 3000);
  assert.equal((await staff.getRecord('sale', sale.payload.id)).balancePaise, 2000);
});

test('two products can swap their SKUs in one push', async () => {
  const { admin, items, ids } = await createApiBusiness(server.url);
  const soap = await admin.applyItem(items.buildProduct({ name: 'Soap', sku: 'SOAP' }));
  const buildSkuChange = (id, sku) => buildItem('product', 'update', { id, sku });

  await admin.pushItems([
    buildSkuChange(soap.id, 'TEMPORARY'),
    buildSkuChange(ids.product, 'SOAP'),
    buildSkuChange(soap.id, 'TEA-250'),
  ]);

  assert.deepEqual(
    (await admin.listRecords('product')).map(({ name, sku }) => `${name}: ${sku}`).sort(),
    ['Soap: TEA-250', 'Tea Gold 250 g: SOAP'],
  );
});

test('two businesses can use the same clientId and record id', async () => {
  const first = await createApiBusiness(server.url);
  const second = await createApiBusiness(server.url);
  const product = first.items.buildProduct();
  await first.admin.applyItem(product);

  await second.admin.applyItem({ ...product, payload: { ...product.payload, name: 'Soap' } });

  assert.equal((await first.admin.getRecord('product', product.payload.id)).name, 'Tea Gold 250 g');
});

test('a push takes 100 items and names the limit at 101', async () => {
  const { staff, items } = await createApiBusiness(server.url);
  const pushVisits = (length) =>
    staff.agent
      .post('/sync/push')
      .send({ items: Array.from({ length }, () => items.buildVisit()) });

  await pushVisits(100).expect(200);
  await pushVisits(101).expect(400, /100 items/);
});

test('a push above 2 MB is refused, naming the limit', async () => {
  const { staff } = await createApiBusiness(server.url);

  await staff.agent
    .post('/sync/push')
    .send({ items: ['x'.repeat(2 * 1024 * 1024)] })
    .expect(400, /limit of 2097152 bytes/);
});
