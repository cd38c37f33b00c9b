import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';

test('a Market Only sale reduces stock at save', async () => {
  const { applyItem, getRecord, items, users } = await createTestBusiness();

  const sale = await applyItem(users.staff, items.buildSale({ qty: 4 }));

  assert.equal(sale.status, 'delivered');
  assert.equal(getRecord('product').stockQty, 6);
});

test('a Market Order books stock without reducing it', async () => {
  const { applyItem, getRecord, items, users } = await createTestBusiness();

  await applyItem(users.staff, items.buildSale({ type: 'market_order', qty: 2 }));

  assert.equal(getRecord('product').stockQty, 10);
  assert.equal(getRecord('product').bookedQty, 2);
});

test('a Market Order is invoiced and owed at save', async () => {
  const { applyItem, getRecord, items, users } = await createTestBusiness();

  const order = await applyItem(users.staff, items.buildSale({ type: 'market_order' }));

  assert.deepEqual([order.status, order.invoiceNo], ['confirmed', 'INV-00001']);
  assert.equal(getRecord('customer').balancePaise, 5000);
});

test('the balance rises by totalPaise less paidPaise', async () => {
  const { applyItem, getRecord, items, users } = await createTestBusiness();

  await applyItem(users.staff, items.buildSale({ qty: 4, paymentMode: 'cash', paidPaise: 15_000 }));

  assert.equal(getRecord('customer').balancePaise, 5000);
});

for (const type of ['market_only', 'market_order']) {
  test(`rejects a ${type} quantity above the stock, summed over the lines`, async () => {
    const { applyItem, items, users } = await createTestBusiness();
    const lines = [items.buildLine({ qty: 6 }), items.buildLine({ qty: 5 })];

    await assert.rejects(applyItem(users.staff, items.buildSale({ type, lines })), {
      code: 'INSUFFICIENT_STOCK',
    });
  });
}

test('booked stock can still be sold', async () => {
  const { applyItem, getRecord, items, users } = await createTestBusiness();
  await applyItem(users.staff, items.buildSale({ type: 'market_order', qty: 10 }));

  await applyItem(users.staff, items.buildSale({ qty: 10 }));

  assert.equal(getRecord('product').stockQty, 0);
});

const INVALID_SALES = {
  'a discount above the subtotal': { discountPaise: 5001 },
  'paidPaise above the total': { paymentMode: 'cash', paidPaise: 5001 },
  'a payment with paymentMode credit': { paidPaise: 1 },
  'a UPI payment without a reference': { paymentMode: 'upi', paidPaise: 5000 },
  'no lines': { lines: [] },
  'a fractional quantity': { qty: 1.5 },
  'a quantity above 1,000,000': { qty: 1_000_001 },
  'a note above 2,000 characters': { note: 'x'.repeat(2001) },
  'its own totalPaise': { totalPaise: 1 },
  'its own invoiceNo': { invoiceNo: 'INV-99999' },
  'the status draft': { status: 'draft' },
};

for (const [description, fields] of Object.entries(INVALID_SALES)) {
  test(`rejects a sale with ${description}`, async () => {
    const { applyItem, items, users } = await createTestBusiness();

    await assert.rejects(applyItem(users.admin, items.buildSale(fields)), {
      code: 'INVALID_PAYLOAD',
    });
  });
}

const LIMIT_CASES = [
  { lineCount: 300, unitPricePaise: 1, expectedStatus: 'ok' },
  { lineCount: 301, unitPricePaise: 1, expectedStatus: 'rejected' },
  { lineCount: 2, unitPricePaise: 50_000_000_000, expectedStatus: 'ok' },
  { lineCount: 2, unitPricePaise: 50_000_000_001, expectedStatus: 'rejected' },
];

for (const { lineCount, unitPricePaise, expectedStatus } of LIMIT_CASES) {
  test(`a sale of ${lineCount} lines at ${unitPricePaise} paise is ${expectedStatus}`, async () => {
    const { applyItem, pushItem, items, users } = await createTestBusiness();
    await applyItem(users.admin, items.buildStockMove({ qtyDelta: 1000 }));
    const lines = Array(lineCount).fill(items.buildLine({ unitPricePaise }));

    const outcome = await pushItem(users.admin, items.buildSale({ lines }));

    assert.equal(outcome.status, expectedStatus);
  });
}

const CREDIT_LIMIT_CASES = [
  ['a limit of 0 means none', { creditLimitPaise: 0 }, 0, undefined],
  ['a balance may reach the limit', { creditLimitPaise: 5000 }, 0, undefined],
  ['a balance may not pass the limit', { creditLimitPaise: 4999 }, 0, 'CREDIT_LIMIT_EXCEEDED'],
  ['a paid sale is exempt', { creditLimitPaise: 1, openingBalancePaise: 900 }, 5000, undefined],
];

for (const [description, customerFields, paidPaise, expectedCode] of CREDIT_LIMIT_CASES) {
  test(`credit limit: ${description}`, async () => {
    const { pushItem, updateRecord, items, users } = await createTestBusiness();
    await updateRecord('customer', customerFields);

    const outcome = await pushItem(
      users.staff,
      items.buildSale({ paymentMode: 'cash', paidPaise }),
    );

    assert.equal(outcome.code, expectedCode);
  });
}

test('later edits leave an issued invoice unchanged', async () => {
  const { applyItem, getRecord, updateRecord, items, users } = await createTestBusiness();
  await updateRecord('product', { hsnCode: '0902' });
  const { id } = await applyItem(users.staff, items.buildSale());

  await updateRecord('business', { name: 'New Agencies' });
  await updateRecord('customer', { name: 'New Kirana' });
  await updateRecord('product', { name: 'New Tea', hsnCode: '2101' });

  const { supplierName, customerName, lines } = getRecord('sale', id);
  assert.deepEqual(
    [supplierName, customerName, lines[0].productName, lines[0].hsnCode],
    ['Test Agencies', 'Ganesh Kirana', 'Tea Gold 250 g', '0902'],
  );
});

test('a case line is priced in cases and leaves stock in pieces', async () => {
  const { applyItem, getRecord, updateRecord, items, users } = await createTestBusiness();
  await updateRecord('product', { unitsPerCase: 3, casePricePaise: 14_000 });
  const lines = [
    items.buildLine({ isCase: true, qty: 2, unitPricePaise: 14_000 }),
    items.buildLine(),
  ];

  const sale = await applyItem(users.staff, items.buildSale({ lines }));

  assert.equal(sale.totalPaise, 33_000);
  assert.equal(getRecord('product').stockQty, 3);
});

test('rejects a case line for a product without unitsPerCase', async () => {
  const { pushItem, items, users } = await createTestBusiness();
  const lines = [items.buildLine({ isCase: true })];

  const outcome = await pushItem(users.admin, items.buildSale({ lines }));

  assert.equal(outcome.details.cause, 'noCaseSize');
});

const ROUNDING_CASES = [
  { roundTotalsToRupee: false, saleFields: {}, expectedTotalPaise: 4950 },
  { roundTotalsToRupee: true, saleFields: {}, expectedTotalPaise: 5000 },
  { roundTotalsToRupee: true, saleFields: { roundsToRupee: false }, expectedTotalPaise: 4950 },
];

for (const { roundTotalsToRupee, saleFields, expectedTotalPaise } of ROUNDING_CASES) {
  test(`₹49.50 is ${expectedTotalPaise} paise with roundTotalsToRupee ${roundTotalsToRupee} and ${JSON.stringify(saleFields)}`, async () => {
    const { applyItem, updateRecord, items, users } = await createTestBusiness();
    await updateRecord('business', { roundTotalsToRupee });

    const sale = await applyItem(
      users.staff,
      items.buildSale({ discountPaise: 50, ...saleFields }),
    );

    assert.equal(sale.totalPaise, expectedTotalPaise);
  });
}
