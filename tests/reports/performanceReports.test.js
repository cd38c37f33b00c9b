import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startReportServer } from './testing/startReportServer.js';

const { createBusiness, readReport, stopTestServer } = await startReportServer();
after(stopTestServer);

async function readEmployeeValues(client, field, filter) {
  const { rows } = await readReport(client, 'employee-performance', filter);
  return Object.fromEntries(rows.map((row) => [row.name, row[field]]));
}

test('two sales, a collection and a no-order visit at one customer are one visit', async () => {
  const { admin, staff, items } = await createBusiness();
  await staff.applyItem(items.buildVisit());
  await staff.applyItem(items.buildSale());
  await staff.applyItem(items.buildSale());
  await staff.applyItem(items.buildCollection({ amountPaise: 100 }));

  assert.deepEqual(await readEmployeeValues(admin, 'visitCount'), { Sunil: 1 });
});

test('a visit with only a cancelled sale or a collection did not sell', async () => {
  const { admin, staff, items } = await createBusiness();
  const debtor = await admin.applyItem(items.buildCustomer({ openingBalancePaise: 100 }));
  const otherCustomer = await admin.applyItem(items.buildCustomer());
  await staff.applyItem(items.buildSale());
  await staff.applyItem(items.buildCollection({ customerId: debtor.id, amountPaise: 100 }));
  await staff.applyItem(items.buildVisit({ customerId: debtor.id }));
  const mistake = await staff.applyItem(items.buildSale({ customerId: otherCustomer.id }));
  await admin.applyItem(items.buildCancellation(mistake));

  const { totals } = await readReport(admin, 'route-performance');

  assert.deepEqual([totals.soldVisitCount, totals.visitCount, totals.soldVisitBp], [1, 3, 3333]);
});

test('a collection without a day book is not a visit', async () => {
  const { admin, manager, staff, items } = await createBusiness();
  await staff.applyItem(items.buildSale());
  await manager.applyItem(items.buildCollection({ amountPaise: 100, dayBookId: null }));

  assert.deepEqual(await readEmployeeValues(admin, 'visitCount'), { Sunil: 1, Manoj: 0 });
});

test('a refund after the day book has closed counts for the user who cancelled', async () => {
  const { admin, staff, items } = await createBusiness();
  const sale = await staff.applyItem(items.buildSale({ paymentMode: 'cash', paidPaise: 5000 }));
  await staff.applyItem(items.buildClosing());
  await admin.applyItem(items.buildCancellation(sale));

  assert.deepEqual(await readEmployeeValues(admin, 'receivedPaise'), { Sunil: 5000, Asha: -5000 });
});

test('a check-in and a check-out are one day present', async () => {
  const { admin, staff, items } = await createBusiness();
  await staff.applyItem(items.buildAttendance());
  await staff.applyItem(items.buildAttendance({ kind: 'out' }));

  assert.deepEqual(await readEmployeeValues(admin, 'presentDayCount'), { Sunil: 1 });
});

test('routeId leaves out an employee who was present and has no entry on that route', async () => {
  const { admin, staff, otherStaff, items, ids } = await createBusiness();
  await otherStaff.applyItem(items.buildAttendance());
  await staff.applyItem(items.buildAttendance());
  await staff.applyItem(items.buildSale());

  const values = await readEmployeeValues(admin, 'presentDayCount', { routeId: ids.route });

  assert.deepEqual(values, { Sunil: 1 });
});
