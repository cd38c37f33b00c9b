import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fetchTallyExport } from './testing/fetchTallyExport.js';
import { FEBRUARY, JANUARY, startExportServer } from './testing/startExportServer.js';

const server = await startExportServer();
after(server.stopTestServer);

async function fetchPartyLedgers(client, query = JANUARY) {
  const { ledgers } = await fetchTallyExport(client, query);
  return ledgers.filter((ledger) => ledger.PARENT === 'Sundry Debtors');
}

const listNames = (masters) => masters.map((master) => master.NAME);

async function sellToNewCustomer({ admin, items }, fields) {
  const customer = await admin.applyItem(items.buildCustomer(fields));
  await admin.applyItem(items.buildSale({ customerId: customer.id }));
  return customer;
}

for (const [description, name, expectedName] of [
  ['markup', 'R&D; <b>"Sons"</b> &amp; ]]>', 'R&D; <b>"Sons"</b> &amp; ]]>'],
  ['Hindi', 'श्री गणेश किराना', 'श्री गणेश किराना'],
  ['illegal characters', 'Om\u0001Sai\uFFFFMart\nNashik', 'Om Sai Mart Nashik'],
  ['the name of an account ledger', 'CASH', 'CASH (5550100001)'],
]) {
  test(`a customer name with ${description} gives a valid ledger name`, async () => {
    const business = await server.createBusiness();
    await sellToNewCustomer(business, { name, phone: '5550100001' });

    assert.deepEqual(listNames(await fetchPartyLedgers(business.admin)), [expectedName]);
  });
}

test('namesakes with the same phone number get different ledgers', async () => {
  const business = await server.createBusiness();
  for (const name of ['Om Stores', 'OM STORES', 'Om Stores']) {
    await sellToNewCustomer(business, { name, phone: '5550100001' });
  }

  const names = listNames(await fetchPartyLedgers(business.admin));

  assert.equal(new Set(names.map((name) => name.toLowerCase())).size, 3);
});

test('a later namesake does not take the name of an exported customer', async () => {
  const business = await server.createBusiness();
  await sellToNewCustomer(business, { name: 'Om Stores' });
  await fetchPartyLedgers(business.admin);
  server.advanceToFebruary();
  await sellToNewCustomer(business, { name: 'Om Stores', phone: '5550100002' });

  const ledgers = await fetchPartyLedgers(business.admin, FEBRUARY);

  assert.deepEqual(listNames(ledgers), ['Om Stores (5550100002)']);
});

test('a renamed customer keeps the ledger of the first export', async () => {
  const business = await server.createBusiness();
  const { id } = await sellToNewCustomer(business, { name: 'Om Stores' });
  await fetchPartyLedgers(business.admin);
  await business.updateRecord('customer', { id, name: 'Om Super Market' });

  assert.deepEqual(listNames(await fetchPartyLedgers(business.admin)), ['Om Stores']);
});

test('concurrent first exports assign the same names', async () => {
  const business = await server.createBusiness();
  await sellToNewCustomer(business, { name: 'Om Stores' });
  await sellToNewCustomer(business, { name: 'Om Stores' });

  const [adminLedgers, managerLedgers] = await Promise.all([
    fetchPartyLedgers(business.admin),
    fetchPartyLedgers(business.manager),
  ]);

  assert.deepEqual(adminLedgers, managerLedgers);
});

test("an account ledger renamed to an exported customer's name is refused", async () => {
  const business = await server.createBusiness();
  await sellToNewCustomer(business, { name: 'Counter Sales' });
  await fetchPartyLedgers(business.admin);
  await business.updateRecord('business', { tallyNames: { salesLedger: 'Counter Sales' } });

  const { body } = await business.admin.agent.get('/exports/tally').query(JANUARY).expect(400);

  assert.equal(body.error.code, 'ALREADY_EXISTS');
});

test('namesake products are told apart by SKU', async () => {
  const { admin, items } = await server.createBusiness();
  const namesake = await admin.applyItem(items.buildProduct({ sku: 'TEA-NEW' }));
  const lines = [items.buildLine(), items.buildLine({ productId: namesake.id })];
  await admin.applyItem(items.buildSale({ lines }));

  const { stockItems } = await fetchTallyExport(admin, JANUARY);

  assert.deepEqual(listNames(stockItems), ['Tea Gold 250 g', 'Tea Gold 250 g (TEA-NEW)']);
});

for (const [unit, expectedUnit] of [
  ['Btl.', 'btl'],
  ['250 ml', 'pcs'],
]) {
  test(`the unit "${unit}" is exported as ${expectedUnit}`, async () => {
    const { admin, items, updateRecord } = await server.createBusiness();
    await updateRecord('product', { unit });
    await admin.applyItem(items.buildSale());

    assert.deepEqual(listNames((await fetchTallyExport(admin, JANUARY)).units), [expectedUnit]);
  });
}

test('opening balances are left out by default', async () => {
  const business = await server.createBusiness();
  await sellToNewCustomer(business, { openingBalancePaise: 70_000 });

  const [ledger] = await fetchPartyLedgers(business.admin);

  assert.equal(ledger.OPENINGBALANCE, undefined);
});

test('withOpeningBalances exports the debit of a customer who has no entries', async () => {
  const { admin, updateRecord } = await server.createBusiness();
  await updateRecord('customer', { openingBalancePaise: 70_000 });

  const [ledger] = await fetchPartyLedgers(admin, { ...JANUARY, withOpeningBalances: true });

  assert.equal(ledger.OPENINGBALANCE, '-700.00');
});
