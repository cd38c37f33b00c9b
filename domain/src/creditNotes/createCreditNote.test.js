import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';

test('returns one at a time credit exactly the discounted total, and no more', async () => {
  const { applyItem, items, users } = await createTestBusiness();
  const lines = [items.buildLine({ qty: 3, unitPricePaise: 10_000, taxRateBp: 1800 })];
  const sale = await applyItem(users.manager, items.buildSale({ lines, discountPaise: 10_000 }));
  const returnPiece = async () =>
    (await applyItem(users.staff, items.buildReturn(sale))).totalPaise;

  const creditsPaise = [await returnPiece(), await returnPiece(), await returnPiece()];

  assert.deepEqual(creditsPaise, [8467, 8466, 8467]);
  await assert.rejects(returnPiece(), { code: 'INVALID_STATE' });
});

test('credit notes are numbered in their own series', async () => {
  const { applyItem, items, users } = await createTestBusiness();
  const sale = await applyItem(users.staff, items.buildSale());

  const creditNote = await applyItem(users.staff, items.buildReturn(sale));
  const nextSale = await applyItem(users.staff, items.buildSale());

  assert.deepEqual([creditNote.creditNoteNo, nextSale.invoiceNo], ['CN-00001', 'INV-00002']);
});

for (const [isSaleable, expectedStockQty] of [
  [true, 9],
  [false, 7],
]) {
  test(`stock is ${expectedStockQty} after selling 3 and returning 2 with isSaleable ${isSaleable}`, async () => {
    const { applyItem, getRecord, items, users } = await createTestBusiness();
    const sale = await applyItem(users.staff, items.buildSale({ qty: 3 }));

    await applyItem(users.staff, items.buildReturn(sale, { qty: 2, isSaleable }));

    assert.equal(getRecord('product').stockQty, expectedStockQty);
  });
}

test('the credit goes to its own invoice first, and the rest to older ones', async () => {
  const { applyItem, items, users } = await createTestBusiness();
  const olderSale = await applyItem(users.staff, items.buildSale());
  const sale = await applyItem(
    users.staff,
    items.buildSale({ paymentMode: 'cash', paidPaise: 2000 }),
  );

  const creditNote = await applyItem(users.staff, items.buildReturn(sale));

  assert.deepEqual(creditNote.allocations, [
    { saleId: sale.id, amountPaise: 3000 },
    { saleId: olderSale.id, amountPaise: 2000 },
  ]);
});

test('credit with no open invoice is an advance that the next sale uses', async () => {
  const { applyItem, getRecord, items, users } = await createTestBusiness();
  const { id } = await applyItem(users.manager, items.buildUninvoicedReturn());
  assert.equal(getRecord('customer').balancePaise, -5000);

  const sale = await applyItem(users.staff, items.buildSale({ qty: 3 }));

  assert.deepEqual([sale.balancePaise, getRecord('creditNote', id).unallocatedPaise], [10_000, 0]);
});

test('a returned piece of a case line with free goods is credited as its share', async () => {
  const { applyItem, items, users } = await createTestBusiness();
  const lines = [
    items.buildLine({ isCase: true, unitsPerCase: 4, freeQty: 1, unitPricePaise: 20_000 }),
  ];
  const sale = await applyItem(users.manager, items.buildSale({ lines }));

  assert.equal((await applyItem(users.staff, items.buildReturn(sale))).totalPaise, 4000);
});

const REFUSED_RETURNS = [
  ['an undelivered order', 'market_order', [0], 'INVALID_STATE'],
  ['one piece listed twice', 'market_only', [0, 0], 'INVALID_STATE'],
  ['a line that the invoice lacks', 'market_only', [1], 'INVALID_PAYLOAD'],
];

for (const [description, type, lineIndexes, code] of REFUSED_RETURNS) {
  test(`rejects the return of ${description}`, async () => {
    const { applyItem, items, users } = await createTestBusiness();
    const sale = await applyItem(users.staff, items.buildSale({ type }));
    const lines = lineIndexes.map((lineIndex) => ({ lineIndex, qty: 1, isSaleable: true }));

    await assert.rejects(applyItem(users.admin, items.buildReturn(sale, { lines })), { code });
  });
}

test('a closed day book does not stop a return', async () => {
  const { applyItem, pushItem, items, ids, users } = await createTestBusiness();
  const sale = await applyItem(users.staff, items.buildSale());
  await applyItem(users.staff, items.buildClosing());

  const outcome = await pushItem(users.staff, items.buildReturn(sale, { dayBookId: ids.dayBook }));

  assert.equal(outcome.status, 'ok');
});

test('a damaged return that names a past day book counts against the current one', async () => {
  const { applyItem, getRecord, setClock, items, ids, users } = await createTestBusiness();
  const sale = await applyItem(users.manager, items.buildSale());
  await applyItem(users.manager, items.buildClosing());
  setClock(1);
  const dayBook = await applyItem(
    users.manager,
    items.buildDayBook({ employeeId: users.staff.id }),
  );

  await applyItem(
    users.staff,
    items.buildReturn(sale, { dayBookId: ids.dayBook, isSaleable: false }),
  );

  assert.equal(getRecord('dayBook', dayBook.id).staffWriteOffPaise, 5000);
});

test('a return counts against the employee who made the sale', async () => {
  const { applyItem, items, users } = await createTestBusiness();
  const sale = await applyItem(users.staff, items.buildSale());

  const creditNote = await applyItem(users.manager, items.buildReturn(sale));

  assert.equal(creditNote.employeeId, users.staff.id);
});
