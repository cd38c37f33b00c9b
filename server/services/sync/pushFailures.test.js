import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildItem } from '@pheri/domain/testing/items.js';
import { createLogger } from '../../config/createLogger.js';
import { createApiBusiness } from '../../testing/createApiBusiness.js';
import { startTestServer } from '../../testing/startTestServer.js';

const server = await startTestServer({ logger: createLogger({ level: 'silent' }) });
after(server.stopTestServer);

/** Pushes `item` between two valid sales, and returns each invoice number or rejection code. */
async function pushBetweenSales({ admin, items }, item) {
  const results = await admin.pushItems([items.buildSale(), item, items.buildSale()]);
  return results.map((result) => result.invoiceNo ?? result.code);
}

/** Returns a cash sale of a product whose row cannot be decoded until `repairProduct` runs. */
async function prepareCrashingSale({ admin, items }) {
  const { id } = await admin.applyItem(items.buildProduct());
  const setListPrices = (text) =>
    server.database('products').where({ id }).update({ list_prices: text });
  await setListPrices('not JSON');
  return {
    item: items.buildSale({
      lines: [items.buildLine({ productId: id })],
      paymentMode: 'cash',
      paidPaise: 5000,
    }),
    repairProduct: () => setListPrices('[]'),
  };
}

test('an item that crashes its handler is rejected alone', async () => {
  const business = await createApiBusiness(server.url);
  const { item } = await prepareCrashingSale(business);

  assert.deepEqual(await pushBetweenSales(business, item), [
    'INV-00001',
    'INTERNAL_ERROR',
    'INV-00002',
  ]);
});

test('an item that crashed can be accepted from review once the fault is repaired', async () => {
  const business = await createApiBusiness(server.url);
  const { staff, items, ids } = business;
  const { item, repairProduct } = await prepareCrashingSale(business);
  await staff.pushItem(item);
  await repairProduct();

  const result = await staff.pushItem(items.buildAcceptance(item));

  assert.equal(result.invoiceNo, 'INV-00001');
  assert.equal((await staff.getRecord('dayBook', ids.dayBook)).expectedCashPaise, 5000);
});

test('an item that violates a constraint is rejected alone', async () => {
  const business = await createApiBusiness(server.url);
  const { admin, items, ids } = business;
  await admin.applyItem(items.buildUninvoicedReturn());
  await server.database('businesses').where('id', ids.business).update({ next_credit_note_no: 1 });

  assert.deepEqual(await pushBetweenSales(business, items.buildUninvoicedReturn()), [
    'INV-00001',
    'INTERNAL_ERROR',
    'INV-00002',
  ]);
});

const MALFORMED_ITEMS = {
  null: null,
  'an item without a clientId': { entity: 'sale', op: 'create', payload: {} },
  'an item without a payload': buildItem('sale', 'create'),
  'a payload of 1 MB': buildItem('sale', 'create', { note: 'x'.repeat(1_000_000) }),
  'a payload 1,000 levels deep': buildItem(
    'sale',
    'create',
    JSON.parse('['.repeat(1000) + ']'.repeat(1000)),
  ),
};

for (const [description, item] of Object.entries(MALFORMED_ITEMS)) {
  test(`${description} is rejected alone`, async () => {
    const business = await createApiBusiness(server.url);

    assert.deepEqual(await pushBetweenSales(business, item), [
      'INV-00001',
      'INVALID_PAYLOAD',
      'INV-00002',
    ]);
  });
}

test('a database fault during the write answers 503 and stores nothing', async () => {
  const { staff, items } = await createApiBusiness(server.url);
  const sale = items.buildSale({ qty: 10 });

  await server.database.schema.renameTable('sale_lines', 'unavailable_table');
  const response = await staff.agent.post('/sync/push').send({ items: [sale] });
  await server.database.schema.renameTable('unavailable_table', 'sale_lines');

  const { status, invoiceNo } = await staff.pushItem(sale);
  assert.deepEqual([response.status, status, invoiceNo], [503, 'ok', 'INV-00001']);
});
