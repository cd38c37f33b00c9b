import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createNodeServices } from '../../dev/node/createNodeServices.js';
import { createSessionManager } from '../../mobile/src/services/createSessionManager.js';
import { createApiBusiness } from '../../server/testing/createApiBusiness.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { dumpDatabase, restoreDatabase } from './databaseDumps.js';
import { runScript } from './runScript.js';

const server = await startTestServer();
const { databaseUrl } = server.config;
after(server.stopTestServer);

const { admin, staff, items, ids } = await createApiBusiness(server.url);
const backedUpSale = items.buildSale({ qty: 3, note: 'श्री गणेश 🛒' });
const lostSale = items.buildSale({ qty: 2 });
const unsentSale = items.buildSale({ qty: 1 });
const unsentReturn = items.buildReturn(backedUpSale.payload);
const session = createSessionManager(createNodeServices({ apiUrl: server.url }));

const getPhoneRecord = (entity, id) =>
  session.getState().client.store.getState().tables[entity].getRecord(id);

before(async () => {
  await session.signIn(staff.credentials);
  const { store, syncEngine } = session.getState().client;
  await staff.applyItem(backedUpSale);
  const dump = await dumpDatabase(databaseUrl);

  // These take INV-00002 and CN-00001, and reach the phone.
  await staff.pushItems([lostSale, items.buildReturn(lostSale.payload)]);
  assert.ok(await syncEngine.runSync());
  await store.saveItems([unsentSale, unsentReturn]);

  await restoreDatabase(databaseUrl, dump);
  const args = ['--skip-invoices=50', '--skip-credit-notes=5'];
  await runScript('resetSyncCursors.js', { databaseUrl, args });
  // The restored version passes the phone's, so only the epoch can reveal the restore.
  await admin.pushItems(Array.from({ length: 50 }, () => items.buildCustomer()));
  assert.ok(await syncEngine.runSync());
});

test('a sale from before the backup is restored with its number and text', () => {
  const { invoiceNo, note } = getPhoneRecord('sale', backedUpSale.payload.id);

  assert.deepEqual([invoiceNo, note], ['INV-00001', 'श्री गणेश 🛒']);
});

test('the phone drops a sale that the restored database lacks', () => {
  assert.equal(getPhoneRecord('sale', lostSale.payload.id), undefined);
});

test('an unsent sale survives the restore and takes an unused number', () => {
  assert.equal(getPhoneRecord('sale', unsentSale.payload.id).invoiceNo, 'INV-00052');
});

test('an unsent return survives the restore and takes an unused number', () => {
  assert.equal(getPhoneRecord('creditNote', unsentReturn.payload.id).creditNoteNo, 'CN-00006');
});

test("the phone's balance counts the restored and unsent entries only", () => {
  assert.equal(getPhoneRecord('customer', ids.customer).balancePaise, 15_000);
});
