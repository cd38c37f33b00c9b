import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildNumberingSchema, previewDocumentNumbers } from './numberingSettings.js';

const SETTINGS = { invoicePrefix: 'SA/27/', nextInvoiceNo: 482, nextCreditNoteNo: 7 };

test('previews the next invoice and credit note numbers', () => {
  assert.deepEqual(previewDocumentNumbers(SETTINGS), {
    invoiceNo: 'SA/27/00482',
    creditNoteNo: 'CN-00007',
  });
});

const INVALID_SETTINGS = {
  'a prefix with a space': { invoicePrefix: 'SA 27' },
  'an empty counter': { nextInvoiceNo: null },
  'a number of 17 characters': { invoicePrefix: 'SUNRISE/27/', nextInvoiceNo: 100_000 },
};

for (const [description, fields] of Object.entries(INVALID_SETTINGS)) {
  test(`previews no invoiceNo for ${description}`, () => {
    assert.equal(previewDocumentNumbers({ ...SETTINGS, ...fields }).invoiceNo, null);
  });
}

test('refuses a counter below its current value', () => {
  const values = { ...SETTINGS, id: randomUUID(), nextInvoiceNo: 481 };

  const [issue] = buildNumberingSchema(SETTINGS).safeParse(values).error.issues;

  assert.deepEqual([issue.path, issue.minimum], [['nextInvoiceNo'], 482]);
});
