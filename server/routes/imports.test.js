import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DEFAULT_LIMITS } from '../config/limits.js';
import { createFileParser } from '../services/imports/createFileParser.js';
import { buildWorkbookBytes } from '../services/imports/testing/buildWorkbookBytes.js';
import { createApiBusiness } from '../testing/createApiBusiness.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer({ limits: { maxImportRowCount: 3 } });
after(server.stopTestServer);

function postFile({ agent }, path, content) {
  return agent.post(`/imports/${path}`).attach('file', Buffer.from(content), 'list');
}

async function findRecord(client, entity, name) {
  return (await client.listRecords(entity)).find((record) => record.name === name);
}

test('a Tally group summary gives each customer an opening balance', async () => {
  const { manager } = await createApiBusiness(server.url);
  const bytes = await buildWorkbookBytes([
    ['Sundry Debtors'],
    ['Particulars'],
    [null, 'Closing'],
    [null, 'Balance'],
    ['ओम स्टोर्स', [750.5, '""0.00" Cr"']],
    ['Grand Total', [750.5, '""0.00" Cr"']],
  ]);

  await postFile(manager, 'customers', bytes).expect(200);

  assert.equal((await findRecord(manager, 'customer', 'ओम स्टोर्स')).balancePaise, -75_050);
});

test('a dry run writes nothing', async () => {
  const { manager } = await createApiBusiness(server.url);
  const { version } = await manager.pullAll();

  const { body } = await postFile(manager, 'products?dryRun=true', 'Name,Category\nSalt,Staples');

  assert.equal(body.createdRowCount, 1);
  assert.equal((await manager.pullAll()).version, version);
});

test('two concurrent imports of one file create its records once', async () => {
  const { admin, manager } = await createApiBusiness(server.url);

  const responses = await Promise.all(
    [admin, manager].map((client) => postFile(client, 'customers', 'Name\nOm')),
  );

  assert.deepEqual(responses.map(({ body }) => body.createdRowCount).sort(), [0, 1]);
});

const OPENING_FIGURES = [
  { kind: 'products', entity: 'product', header: 'Stock', field: 'stockQty', expected: 99 },
  { kind: 'customers', entity: 'customer', header: 'Due', field: 'balancePaise', expected: 9900 },
];

for (const { kind, entity, header, field, expected } of OPENING_FIGURES) {
  test(`sets ${field} of a ${entity} that has no transactions`, async () => {
    const { manager, ids } = await createApiBusiness(server.url);
    const { id, name } = await manager.getRecord(entity, ids[entity]);

    await postFile(manager, kind, `Name,${header}\n${name},99`).expect(200);

    assert.equal((await manager.getRecord(entity, id))[field], expected);
  });

  test(`keeps and lists ${field} of a ${entity} that has a sale`, async () => {
    const { manager, staff, items, ids } = await createApiBusiness(server.url);
    await staff.applyItem(items.buildSale());
    const record = await manager.getRecord(entity, ids[entity]);

    const { body } = await postFile(manager, kind, `Name,${header}\n${record.name},99`);

    const [{ rowNumber, column, code }] = body.rowErrors;
    assert.deepEqual([rowNumber, column, code], [2, header, 'HAS_TRANSACTIONS']);
    assert.deepEqual(await manager.getRecord(entity, record.id), record);
  });
}

test('a file past maxImportRowCount is refused with the limit', async () => {
  const { manager } = await createApiBusiness(server.url);

  const { body } = await postFile(manager, 'customers', 'Name\nA\nB\nC\nD').expect(400);

  assert.deepEqual(body.error.details, { cause: 'tooManyRows', limit: 3 });
});

const BAD_REQUESTS = {
  'an unknown kind': ['routes', {}],
  'a misspelt dryRun': ['products?dryrun=true', {}],
  'a columnMapping that is not JSON': ['products', { columnMapping: '{' }],
  'a columnMapping with an unknown field': ['products', { columnMapping: '{"id":0}' }],
  'a columnMapping past the last column': ['products', { columnMapping: '{"name":9}' }],
};

for (const [description, [path, fields]] of Object.entries(BAD_REQUESTS)) {
  test(`${description} answers 400`, async () => {
    const { manager } = await createApiBusiness(server.url);

    await postFile(manager, path, 'Name\nSalt').field(fields).expect(400);
  });
}

test('a parser process past importParseTimeoutMs refuses the file', async () => {
  const parseFile = createFileParser({ ...DEFAULT_LIMITS, importParseTimeoutMs: 1 });

  await assert.rejects(parseFile(Buffer.from('Name\nOm'), { kind: 'customers' }), {
    details: { cause: 'tooComplex' },
  });
});
