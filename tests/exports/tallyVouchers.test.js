import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fetchTallyExport } from './testing/fetchTallyExport.js';
import { FEBRUARY, JANUARY, startExportServer } from './testing/startExportServer.js';

const server = await startExportServer();
after(server.stopTestServer);

const fetchVouchers = async (client, range = JANUARY) =>
  (await fetchTallyExport(client, range)).vouchers;

/** Returns `[voucher type, signed paise by ledger name]` for each voucher. */
async function fetchPostings(client, range) {
  const vouchers = await fetchVouchers(client, range);
  return vouchers.map(({ VCHTYPE, entries }) => [VCHTYPE, Object.fromEntries(entries)]);
}

test('a sale posts equal CGST and SGST, the cash discount and the round off', async () => {
  const { admin, items } = await server.createBusiness();
  const lines = [items.buildLine({ unitPricePaise: 1010, taxRateBp: 500 })];
  await admin.applyItem(items.buildSale({ lines, discountPaise: 61 }));

  assert.deepEqual(await fetchPostings(admin), [
    [
      'Sales',
      {
        'Ganesh Kirana': -1000,
        CGST: 25,
        SGST: 25,
        'Cash Discount': -61,
        'Round Off': 1,
        Sales: 1010,
      },
    ],
  ]);
});

test('a sale to another state posts IGST', async () => {
  const { admin, items, updateRecord } = await server.createBusiness();
  await updateRecord('customer', { stateCode: '24' });
  await admin.applyItem(items.buildSale({ lines: [items.buildLine({ taxRateBp: 1800 })] }));

  assert.deepEqual(await fetchPostings(admin), [
    ['Sales', { 'Ganesh Kirana': -5900, IGST: 900, Sales: 5000 }],
  ]);
});

test('a sale keeps its place of supply after the customer moves', async () => {
  const { admin, items, updateRecord } = await server.createBusiness();
  await admin.applyItem(items.buildSale());
  await updateRecord('customer', { stateCode: '24' });

  const [voucher] = await fetchVouchers(admin);

  assert.equal(voucher.PLACEOFSUPPLY, 'Maharashtra');
});

test('a sale voucher has the id, number and date of the sale', async () => {
  const { admin, items } = await server.createBusiness();
  const sale = await admin.applyItem(items.buildSale());

  const [{ REMOTEID, VOUCHERNUMBER, DATE }] = await fetchVouchers(admin);

  assert.deepEqual([REMOTEID, VOUCHERNUMBER, DATE], [sale.id, 'INV-00001', '20270108']);
});

test('cases are exported in pieces, and free goods are not billed', async () => {
  const { admin, items } = await server.createBusiness();
  const line = { qty: 2, isCase: true, unitsPerCase: 24, unitPricePaise: 10_200, freeQty: 4 };
  await admin.applyItem(items.buildSale({ lines: [items.buildLine(line)] }));

  const [voucher] = await fetchVouchers(admin);

  const [{ ACTUALQTY, BILLEDQTY, RATE, AMOUNT }] = voucher.items;
  assert.deepEqual(
    [ACTUALQTY, BILLEDQTY, RATE, AMOUNT],
    ['52 pcs', '48 pcs', '4.25/pcs', '204.00'],
  );
});

test('a credit note reverses the signs of its sale', async () => {
  const { admin, items } = await server.createBusiness();
  const lines = [items.buildLine({ taxRateBp: 1800 })];
  await admin.applyItem(items.buildReturn(await admin.applyItem(items.buildSale({ lines }))));

  const [, posting] = await fetchPostings(admin);

  assert.deepEqual(posting, [
    'Credit Note',
    { 'Ganesh Kirana': 5900, CGST: -450, SGST: -450, Sales: -5000 },
  ]);
});

test('damaged returns are credited without rejoining stock', async () => {
  const { admin, items } = await server.createBusiness();
  await admin.applyItem(items.buildUninvoicedReturn());

  const [voucher] = await fetchVouchers(admin);

  assert.deepEqual([voucher.items[0].ACTUALQTY, voucher.items[0].BILLEDQTY], ['0 pcs', '1 pcs']);
});

test('a collection pays the opening balance on account and an invoice by reference', async () => {
  const { admin, items, updateRecord } = await server.createBusiness();
  await updateRecord('customer', { openingBalancePaise: 1000 });
  await admin.applyItem(items.buildSale());
  await admin.applyItem(items.buildCollection({ amountPaise: 4000 }));

  const [, receipt] = await fetchVouchers(admin);

  assert.deepEqual(receipt.bills, [
    { NAME: 'INV-00001', BILLTYPE: 'Agst Ref', AMOUNT: '30.00' },
    { BILLTYPE: 'On Account', AMOUNT: '10.00' },
  ]);
});

test('an advance does not refer to the later invoice that used it', async () => {
  const { admin, items } = await server.createBusiness();
  await admin.applyItem(items.buildUninvoicedReturn());
  server.advanceToFebruary();
  await admin.applyItem(items.buildSale());

  const [creditNote] = await fetchVouchers(admin);

  assert.deepEqual(creditNote.bills, [{ BILLTYPE: 'On Account', AMOUNT: '50.00' }]);
});

test('a cancelled sale whose payment was kept posts only the receipt', async () => {
  const { admin, items } = await server.createBusiness();
  const sale = await admin.applyItem(items.buildSale({ paymentMode: 'cash', paidPaise: 2000 }));
  await admin.applyItem(items.buildCancellation(sale, { keepPaymentAsAdvance: true }));

  assert.deepEqual(await fetchPostings(admin), [
    ['Sales', {}],
    ['Receipt', { 'Ganesh Kirana': 2000, Cash: -2000 }],
  ]);
});

test('the month of a cancellation cancels the earlier voucher and posts the refund', async () => {
  const { admin, items } = await server.createBusiness();
  const sale = await admin.applyItem(items.buildSale({ paymentMode: 'cash', paidPaise: 2000 }));
  server.advanceToFebruary();
  await admin.applyItem(items.buildCancellation(sale));

  const [{ REMOTEID, ISCANCELLED, DATE }, refund] = await fetchVouchers(admin, FEBRUARY);

  assert.deepEqual([REMOTEID, ISCANCELLED, DATE], [sale.id, 'Yes', '20270108']);
  assert.deepEqual(
    [refund.VCHTYPE, refund.DATE, Object.fromEntries(refund.entries)],
    ['Payment', '20270203', { 'Ganesh Kirana': -2000, Cash: 2000 }],
  );
});

for (const [mode, ledgerName, voucherType, reversalType] of [
  ['cash', 'Cash', 'Receipt', 'Payment'],
  ['upi', 'Bank', 'Receipt', 'Payment'],
  ['cheque', 'Bank', 'Receipt', 'Payment'],
  ['bank', 'Bank', 'Receipt', 'Payment'],
  ['credit', 'Balances Written Off', 'Journal', 'Journal'],
]) {
  test(`a ${mode} collection and its reversal post to ${ledgerName} in their own months`, async () => {
    const { admin, items, updateRecord } = await server.createBusiness();
    await updateRecord('customer', { openingBalancePaise: 900 });
    const item = items.buildCollection({ mode, amountPaise: 900, reference: '600123' });
    const collection = await admin.applyItem(item);
    server.advanceToFebruary();
    await admin.applyItem(items.buildReversal(collection));

    assert.deepEqual(await fetchPostings(admin, JANUARY), [
      [voucherType, { 'Ganesh Kirana': 900, [ledgerName]: -900 }],
    ]);
    assert.deepEqual(await fetchPostings(admin, FEBRUARY), [
      [reversalType, { 'Ganesh Kirana': -900, [ledgerName]: 900 }],
    ]);
  });
}

test('tallyNames replaces the default voucher type and ledger names', async () => {
  const tallyNames = { salesVoucherType: 'GST Sales', salesLedger: 'Local Sales' };
  const { admin, items } = await server.createBusiness({ tallyNames });
  await admin.applyItem(items.buildSale());

  assert.deepEqual(await fetchPostings(admin), [
    ['GST Sales', { 'Ganesh Kirana': -5000, 'Local Sales': 5000 }],
  ]);
});
