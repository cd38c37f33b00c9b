import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAHARASHTRA_GSTIN, startExportServer } from './testing/startExportServer.js';

const server = await startExportServer();
after(server.stopTestServer);

/** Returns the issues of `month` by code. */
async function fetchIssues(client, month = '2027-01') {
  const { body } = await client.agent.get('/exports/gstr1/issues').query({ month }).expect(200);
  return Object.fromEntries(body.issues.map(({ code, ...issue }) => [code, issue]));
}

test('a finished month has no issues once its products have HSN codes', async () => {
  const { admin, items, updateRecord } = await server.createBusiness();
  await admin.pushItems([items.buildSale(), items.buildClosing()]);
  server.advanceToFebruary();
  await updateRecord('product', { hsnCode: '0902' });

  assert.deepEqual(await fetchIssues(admin), {});
});

test('a running month of a business without a GSTIN is reported as such', async () => {
  const { admin } = await server.createBusiness({ gstin: null });

  assert.deepEqual(Object.keys(await fetchIssues(admin)), [
    'BUSINESS_WITHOUT_GSTIN',
    'DAY_BOOK_NOT_CLOSED',
    'MONTH_NOT_OVER',
  ]);
});

test('a product without an HSN code is listed only if it was sold', async () => {
  const { admin, items, ids } = await server.createBusiness();
  await admin.pushItems([
    items.buildProduct({ name: 'Unsold' }),
    items.buildSale(),
    items.buildSale(),
  ]);

  assert.deepEqual((await fetchIssues(admin)).PRODUCT_WITHOUT_HSN, {
    entity: 'product',
    count: 1,
    records: [{ id: ids.product, name: 'Tea Gold 250 g' }],
  });
});

test('sales from before the GSTIN was set are counted, and the first 20 listed', async () => {
  const { admin, items, updateRecord } = await server.createBusiness({ gstin: null });
  await admin.pushItems(Array.from({ length: 21 }, () => items.buildSale()));
  await updateRecord('business', { gstin: MAHARASHTRA_GSTIN });

  const { count, records } = (await fetchIssues(admin)).SALE_UNDER_OTHER_GSTIN;

  assert.deepEqual([count, records.length, records[0].name], [21, 20, 'INV-00001']);
});

test('a sale that reached review in the next month is listed for its own month', async () => {
  const { admin, staff, items } = await server.createBusiness();
  const item = items.buildSale({ qty: 5000 });
  server.advanceToFebruary();
  await staff.pushItem(item);

  const { records } = (await fetchIssues(admin)).ENTRY_IN_REVIEW;

  assert.deepEqual(records, [{ id: item.clientId, name: 'Ganesh Kirana' }]);
});

test('a sale in review is not listed for an earlier month', async () => {
  const { admin, staff, items } = await server.createBusiness();
  await staff.pushItem(items.buildSale({ qty: 5000 }));

  assert.deepEqual(await fetchIssues(admin, '2026-12'), {});
});
