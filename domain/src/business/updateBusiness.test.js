import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';

test('invoices follow a changed prefix and a raised next number', async () => {
  const { applyItem, updateRecord, items, users } = await createTestBusiness();

  await updateRecord('business', { invoicePrefix: 'PH/26-27/', nextInvoiceNo: 412 });

  assert.equal((await applyItem(users.staff, items.buildSale())).invoiceNo, 'PH/26-27/00412');
});

const INVALID_SETTINGS = {
  'a lower nextInvoiceNo': { nextInvoiceNo: 4 },
  'a lower nextCreditNoteNo': { nextCreditNoteNo: 4 },
  'a space inside invoicePrefix': { invoicePrefix: 'IN V' },
  'an invoice number above 16 characters': {
    invoicePrefix: 'A'.repeat(11),
    nextInvoiceNo: 100_000,
  },
  'a GSTIN with a wrong check character': { gstin: '27AAPFU0939F1ZA' },
  'a future lockedThroughDate': { lockedThroughDate: '2027-01-09' },
};

for (const [description, fields] of Object.entries(INVALID_SETTINGS)) {
  test(`rejects ${description}`, async () => {
    const { updateRecord } = await createTestBusiness();
    await updateRecord('business', { nextInvoiceNo: 5, nextCreditNoteNo: 5 });

    await assert.rejects(updateRecord('business', fields), { code: 'INVALID_PAYLOAD' });
  });
}

test('the GSTIN decides the state', async () => {
  const { updateRecord } = await createTestBusiness();

  const business = await updateRecord('business', { gstin: '27aapfu0939f1zv', stateCode: '29' });

  assert.deepEqual([business.gstin, business.stateCode], ['27AAPFU0939F1ZV', '27']);
});
