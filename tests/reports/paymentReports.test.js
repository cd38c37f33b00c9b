import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startReportServer, TODAY, YESTERDAY } from './testing/startReportServer.js';

const { createBusiness, readReport, stopTestServer } = await startReportServer();
after(stopTestServer);

const PAID_IN_CASH = { paymentMode: 'cash', paidPaise: 5000 };

test('collections total every mode of payment, apart from credit adjustments', async () => {
  const { admin, staff, items } = await createBusiness();
  await staff.applyItem(items.buildSale({ qty: 2, ...PAID_IN_CASH }));
  const amountsByMode = { cash: 100, upi: 200, cheque: 400, bank: 800, credit: 1600 };
  for (const [mode, amountPaise] of Object.entries(amountsByMode)) {
    await staff.applyItem(items.buildCollection({ mode, amountPaise, reference: '600123' }));
  }

  const { totals } = await readReport(admin, 'collections');

  assert.deepEqual(totals, {
    cashPaise: 5100,
    upiPaise: 200,
    chequePaise: 400,
    bankPaise: 800,
    receivedPaise: 6500,
    adjustmentPaise: 1600,
    receiptCount: 5,
    refundPaise: 0,
    reversalPaise: 0,
  });
});

test('a refund is negative on the date of the cancellation', async () => {
  const { admin, staff, items, addDayBook } = await createBusiness();
  const entryFields = await addDayBook(staff, YESTERDAY);
  const sale = await staff.applyItem(items.buildSale({ ...PAID_IN_CASH, ...entryFields }));
  await admin.applyItem(items.buildCancellation(sale));

  const { rows } = await readReport(admin, 'collections');

  assert.deepEqual(
    rows.map((row) => [row.date, row.cashPaise, row.refundPaise]),
    [
      [TODAY, -5000, -5000],
      [YESTERDAY, 5000, 0],
    ],
  );
});

test('a payment that a cancellation keeps as an advance stays received', async () => {
  const { admin, staff, items } = await createBusiness();
  const sale = await staff.applyItem(items.buildSale(PAID_IN_CASH));
  await admin.applyItem(items.buildCancellation(sale, { keepPaymentAsAdvance: true }));

  assert.equal((await readReport(admin, 'collections')).totals.receivedPaise, 5000);
});

test('a bounced cheque is negative in a range that starts after its collection', async () => {
  const { admin, staff, items, addDayBook } = await createBusiness();
  const entryFields = await addDayBook(staff, YESTERDAY);
  await staff.applyItem(items.buildSale(entryFields));
  const cheque = await staff.applyItem(
    items.buildCollection({ mode: 'cheque', reference: '4471', amountPaise: 3000, ...entryFields }),
  );
  await admin.applyItem(items.buildReversal(cheque));

  const { totals } = await readReport(staff, 'collections', { from: TODAY });

  assert.deepEqual([totals.chequePaise, totals.reversalPaise], [-3000, -3000]);
});

test('payments list a sale that is refunded on its own date once each way', async () => {
  const { admin, staff, items } = await createBusiness();
  const sale = await staff.applyItem(items.buildSale(PAID_IN_CASH));
  await admin.applyItem(items.buildCancellation(sale));

  const { rows } = await readReport(admin, 'payments', { from: TODAY });

  assert.deepEqual(rows.map((row) => [row.kind, row.amountPaise]).sort(), [
    ['refund', -5000],
    ['sale', 5000],
  ]);
});
