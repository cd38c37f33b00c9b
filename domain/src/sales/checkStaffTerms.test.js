import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildCreateItem } from '../testing/items.js';

function pushLine({ pushItem, items, users }, lineFields, saleFields) {
  return pushItem(
    users.staff,
    items.buildSale({ lines: [items.buildLine(lineFields)], ...saleFields }),
  );
}

async function createBusinessWithPriceList() {
  const business = await createTestBusiness();
  const item = buildCreateItem('priceList', { name: 'Wholesale' });
  const { id: priceListId } = await business.applyItem(business.users.manager, item);
  await business.updateRecord('product', { listPrices: [{ priceListId, pricePaise: 4500 }] });
  return { ...business, priceListId };
}

const REFUSED_LINES = {
  'a lower price': { unitPricePaise: 4999 },
  'a higher price': { unitPricePaise: 5001 },
  'another tax rate': { taxRateBp: 500 },
  'another priceIncludesTax': { priceIncludesTax: true },
  'an invented case size': { isCase: true, unitsPerCase: 5 },
  'free goods without a scheme': { freeQty: 1 },
};

for (const [description, lineFields] of Object.entries(REFUSED_LINES)) {
  test(`staff may not sell with ${description}`, async () => {
    const outcome = await pushLine(await createTestBusiness(), lineFields);

    assert.equal(outcome.code, 'PRICE_NOT_ALLOWED');
  });
}

test('a manager may sell at any price', async () => {
  const { applyItem, items, users } = await createTestBusiness();
  const lines = [items.buildLine({ unitPricePaise: 1 })];

  const sale = await applyItem(users.manager, items.buildSale({ lines }));

  assert.equal(sale.totalPaise, 1);
});

test('staffCanEditPrices allows another price but not another tax rate', async () => {
  const business = await createTestBusiness();
  await business.updateRecord('business', { staffCanEditPrices: true });

  assert.equal((await pushLine(business, { unitPricePaise: 4000 })).status, 'ok');
  assert.equal((await pushLine(business, { taxRateBp: 500 })).code, 'PRICE_NOT_ALLOWED');
});

test('a product without a price cannot be sold', async () => {
  const business = await createTestBusiness();
  await business.updateRecord('product', { pricePaise: null });

  assert.equal((await pushLine(business, {})).details.cause, 'noPrice');
});

test('a tax rate that changes before sync leaves a paid sale paid', async () => {
  const { applyItem, updateRecord, setClock, items, users } = await createTestBusiness();
  await updateRecord('product', { pricePaise: 10_000, taxRateBp: 500 });
  const lines = [items.buildLine({ unitPricePaise: 10_000, taxRateBp: 500 })];
  const offlineSale = items.buildSale({ lines, paymentMode: 'cash', paidPaise: 10_500 });
  setClock(1);
  await updateRecord('product', { taxRateBp: 1800 });
  setClock(30);

  const sale = await applyItem(users.staff, offlineSale);

  assert.deepEqual([sale.totalPaise, sale.balancePaise], [10_500, 0]);
});

const GRACE_CASES = [
  { dayCount: 7, expectedStatus: 'ok' },
  { dayCount: 8, expectedStatus: 'rejected' },
];

for (const { dayCount, expectedStatus } of GRACE_CASES) {
  test(`a price replaced ${dayCount} days before the sale is ${expectedStatus}`, async () => {
    const business = await createTestBusiness();
    await business.updateRecord('product', { pricePaise: 6000 });
    business.setClock(dayCount);

    assert.equal((await pushLine(business, { unitPricePaise: 5000 })).status, expectedStatus);
  });

  test(`a scheme that ended ${dayCount} days before the sale is ${expectedStatus}`, async () => {
    const business = await createTestBusiness();
    await business.applyItem(
      business.users.manager,
      business.items.buildScheme({ minQty: 2, freeQty: 1 }),
    );
    business.setClock(dayCount);

    assert.equal((await pushLine(business, { qty: 2, freeQty: 1 })).status, expectedStatus);
  });
}

test('staff may use the price list of the customer', async () => {
  const business = await createBusinessWithPriceList();
  await business.updateRecord('customer', { priceListId: business.priceListId });

  assert.equal((await pushLine(business, { unitPricePaise: 4500 })).status, 'ok');
});

test('staff may not use a price list that the customer is not on', async () => {
  const business = await createBusinessWithPriceList();

  assert.equal((await pushLine(business, { unitPricePaise: 4500 })).code, 'PRICE_NOT_ALLOWED');
});

const DISCOUNT_CASES = [
  { discountBp: 0, discountPaise: 500, expectedCode: undefined },
  { discountBp: 0, discountPaise: 501, expectedCode: 'DISCOUNT_NOT_ALLOWED' },
  { discountBp: 1000, discountPaise: 0, expectedCode: undefined },
  { discountBp: 600, discountPaise: 200, expectedCode: undefined },
  { discountBp: 600, discountPaise: 201, expectedCode: 'DISCOUNT_NOT_ALLOWED' },
];

for (const { discountBp, discountPaise, expectedCode } of DISCOUNT_CASES) {
  test(`discountBp ${discountBp} with discountPaise ${discountPaise} on ₹50 is ${expectedCode ?? 'allowed'}`, async () => {
    const outcome = await pushLine(await createTestBusiness(), { discountBp }, { discountPaise });

    assert.equal(outcome.code, expectedCode);
  });
}

test('maxStaffDiscountBp sets the discount limit', async () => {
  const business = await createTestBusiness();
  await business.updateRecord('business', { maxStaffDiscountBp: 0 });

  assert.equal((await pushLine(business, {}, { discountPaise: 1 })).code, 'DISCOUNT_NOT_ALLOWED');
});

test('a scheme discount counts against the staff limit only below its minQty', async () => {
  const business = await createTestBusiness();
  await business.applyItem(
    business.users.manager,
    business.items.buildScheme({ minQty: 2, discountBp: 2000 }),
  );

  assert.equal((await pushLine(business, { qty: 2, discountBp: 3000 })).status, 'ok');
  assert.equal((await pushLine(business, { qty: 1, discountBp: 2000 })).status, 'rejected');
});

test('staff may sell a case whose size was removed within the last 7 days', async () => {
  const business = await createTestBusiness();
  await business.updateRecord('product', { unitsPerCase: 4 });
  await business.updateRecord('product', { unitsPerCase: null });

  const outcome = await pushLine(business, {
    isCase: true,
    unitsPerCase: 4,
    unitPricePaise: 20_000,
  });

  assert.equal(outcome.status, 'ok');
});
