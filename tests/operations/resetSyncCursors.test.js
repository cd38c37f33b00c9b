import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildItem } from '@pheri/domain/testing/items.js';
import { createApiBusiness } from '../../server/testing/createApiBusiness.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { runScript } from './runScript.js';

const server = await startTestServer();
after(server.stopTestServer);

const resetSyncCursors = (...args) =>
  runScript('resetSyncCursors.js', { databaseUrl: server.config.databaseUrl, args });

async function getNextNumbers({ admin, ids }) {
  const { nextInvoiceNo, nextCreditNoteNo } = await admin.getRecord('business', ids.business);
  return [nextInvoiceNo, nextCreditNoteNo];
}

test('without arguments, the next pull is a reset', async () => {
  const { staff } = await createApiBusiness(server.url);
  const { cursor } = await staff.pullAll();

  await resetSyncCursors();

  assert.equal((await staff.pullPage(cursor)).reset, true);
});

test('without arguments, each series skips 10,000 numbers', async () => {
  const business = await createApiBusiness(server.url);

  await resetSyncCursors();

  assert.deepEqual(await getNextNumbers(business), [10_001, 10_001]);
});

test('a count of 0 leaves no gap', async () => {
  const business = await createApiBusiness(server.url);

  const { exitCode } = await resetSyncCursors('--skip-invoices=0', '--skip-credit-notes=0');

  assert.equal(exitCode, 0);
  assert.deepEqual(await getNextNumbers(business), [1, 1]);
});

test('a negative count is refused', async () => {
  const { exitCode, output } = await resetSyncCursors('--skip-invoices=-5');

  assert.equal(exitCode, 1);
  assert.match(output, /--skip-invoices "-5" is not an integer/);
});

test('a business whose next number would be too long is reported', async () => {
  const { admin, ids } = await createApiBusiness(server.url);
  const numbering = { id: ids.business, invoicePrefix: 'PHERI/2027/', nextInvoiceNo: 99_000 };
  await admin.applyItem(buildItem('business', 'update', numbering));

  const { exitCode, output } = await resetSyncCursors();

  assert.equal(exitCode, 1);
  assert.match(output, /numbers NOT raised \("PHERI\/2027\/109000" exceeds 16 characters\)/);
});
