import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startReportServer, TODAY, YESTERDAY } from './testing/startReportServer.js';

const { createBusiness, readReport, stopTestServer } = await startReportServer();
after(stopTestServer);

test('daily sales count both sale types, and no cancelled sale', async () => {
  const { admin, items } = await createBusiness();
  await admin.applyItem(items.buildSale());
  await admin.applyItem(items.buildSale({ type: 'market_order', qty: 2 }));
  const mistake = await admin.applyItem(items.buildSale({ qty: 4 }));
  await admin.applyItem(items.buildCancellation(mistake));

  const { totals } = await readReport(admin, 'daily-sales');

  assert.deepEqual(totals, {
    saleCount: 2,
    marketOnlyCount: 1,
    marketOrderCount: 1,
    marketOnlyPaise: 5000,
    marketOrderPaise: 10_000,
    totalPaise: 15_000,
    returnPaise: 0,
    netPaise: 15_000,
  });
});

test("a return counts on its own date, and leaves the sale's date unchanged", async () => {
  const { admin, staff, items, addDayBook } = await createBusiness();
  const entryFields = await addDayBook(staff, YESTERDAY);
  const sale = await staff.applyItem(items.buildSale({ qty: 3, ...entryFields }));
  await staff.applyItem(items.buildReturn(sale));

  const { rows } = await readReport(admin, 'daily-sales');

  assert.deepEqual(
    rows.map((row) => [row.date, row.totalPaise, row.netPaise]),
    [
      [TODAY, 0, -5000],
      [YESTERDAY, 15_000, 15_000],
    ],
  );
});

test('product sales count cases as pieces, apart from free and returned goods', async () => {
  const { admin, items } = await createBusiness();
  const { id: productId } = await admin.applyItem(
    items.buildProduct({ unitsPerCase: 12, casePricePaise: 55_000, stockQty: 100 }),
  );
  const lines = [
    items.buildLine({ productId, qty: 3, taxRateBp: 1800 }),
    items.buildLine({ productId, qty: 2, isCase: true, unitPricePaise: 55_000, freeQty: 2 }),
  ];
  const sale = await admin.applyItem(items.buildSale({ lines }));
  await admin.applyItem(items.buildReturn(sale));

  const { totals } = await readReport(admin, 'product-sales');

  assert.deepEqual(totals, {
    soldQty: 27,
    freeQty: 2,
    returnedQty: 1,
    totalPaise: 127_700,
    returnPaise: 5900,
    netPaise: 121_800,
  });
});

test('outstanding ages the unpaid opening balance from openingBalanceDate', async () => {
  const { admin, staff, items } = await createBusiness();
  const { id: customerId } = await admin.applyItem(
    items.buildCustomer({ openingBalancePaise: 70_000, openingBalanceDate: '2026-12-01' }),
  );
  await staff.applyItem(items.buildSale({ customerId }));
  await staff.applyItem(items.buildCollection({ customerId, amountPaise: 20_000 }));

  const { rows } = await readReport(staff, 'outstanding');

  assert.deepEqual(
    rows.map((row) => [row.days0To7Paise, row.days31To60Paise, row.oldestDayCount]),
    [[5000, 50_000, 38]],
  );
});

test('a range without entries has no rows, and totals of 0', async () => {
  const { admin } = await createBusiness();

  const { rows, totals } = await readReport(admin, 'employee-performance');

  assert.deepEqual(rows, []);
  assert.deepEqual(new Set(Object.values(totals)), new Set([0]));
});
