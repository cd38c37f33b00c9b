import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildCreateItem, buildItem } from '../testing/items.js';

const ADMIN_ONLY_CODES = ['INSUFFICIENT_STOCK', 'DAY_BOOK_CLOSED'];

// For each code, a function that returns an item of staff that is refused with it.
const REFUSED_ITEMS = {
  CREDIT_LIMIT_EXCEEDED: async ({ updateRecord, items }) => {
    await updateRecord('customer', { creditLimitPaise: 100 });
    return items.buildSale();
  },
  PRICE_NOT_ALLOWED: ({ items }) => items.buildSale({ lines: [items.buildLine({ freeQty: 1 })] }),
  DISCOUNT_NOT_ALLOWED: ({ items }) => items.buildSale({ discountPaise: 2000 }),
  ADJUSTMENT_NOT_ALLOWED: async ({ updateRecord, items }) => {
    await updateRecord('customer', { openingBalancePaise: 100 });
    await updateRecord('business', { maxStaffAdjustmentPaise: 99 });
    return items.buildCollection({ amountPaise: 100, mode: 'credit', reference: 'Dispute' });
  },
  CUSTOMER_NOT_ON_ROUTE: async ({ applyItem, updateRecord, items, users }) => {
    const route = await applyItem(users.admin, buildCreateItem('route', { name: 'Camp' }));
    await updateRecord('customer', { routeId: route.id });
    return items.buildSale();
  },
  RECORD_INACTIVE: async ({ updateRecord, items }) => {
    await updateRecord('product', { active: false });
    return items.buildSale();
  },
  CREDIT_LIMIT_CHANGE_NOT_ALLOWED: async ({ updateRecord }) => {
    const { id } = await updateRecord('customer', { creditLimitPaise: 100 });
    return buildItem('customer', 'update', { id, creditLimitPaise: 200 });
  },
  CANCELLATION_NOT_ALLOWED: async ({ applyItem, items, users }) =>
    items.buildCancellation(await applyItem(users.staff, items.buildSale())),
  COLLECTION_EXCEEDS_BALANCE: ({ items }) => items.buildCollection({ amountPaise: 100 }),
  INSUFFICIENT_STOCK: ({ items }) => items.buildSale({ qty: 11 }),
  DAY_BOOK_CLOSED: async ({ applyItem, items, users }) => {
    await applyItem(users.manager, items.buildClosing());
    return items.buildSale();
  },
};

async function createBusinessWithRefusal(code) {
  const business = await createTestBusiness();
  const item = await REFUSED_ITEMS[code](business);
  assert.equal((await business.pushItem(business.users.staff, item)).code, code);
  const acceptItem = (role, reason) =>
    business.pushItem(business.users[role], business.items.buildAcceptance(item, { reason }));
  return { ...business, item, acceptItem };
}

for (const code of Object.keys(REFUSED_ITEMS)) {
  const [role, lowerRole] = ADMIN_ONLY_CODES.includes(code)
    ? ['admin', 'manager']
    : ['manager', 'staff'];

  test(`${role} overrides ${code}, and the record keeps who and why`, async () => {
    const { acceptItem, getRecord, item, users } = await createBusinessWithRefusal(code);

    await acceptItem(role, 'Checked');

    assert.deepEqual(getRecord(item.entity, item.payload.id).overrides, [
      { code, byUserId: users[role].id, byUserName: users[role].name, reason: 'Checked' },
    ]);
  });

  test(`${lowerRole} cannot override ${code}`, async () => {
    const { acceptItem } = await createBusinessWithRefusal(code);

    assert.equal((await acceptItem(lowerRole, 'Checked')).code, code);
  });

  test(`overriding ${code} requires a reason`, async () => {
    const { acceptItem } = await createBusinessWithRefusal(code);

    assert.equal((await acceptItem('admin', null)).code, code);
  });
}

const OWN_OVERRIDE_CASES = [
  ['admin', 'INSUFFICIENT_STOCK', 'ok'],
  ['manager', 'INSUFFICIENT_STOCK', 'rejected'],
  ['manager', 'CREDIT_LIMIT_EXCEEDED', 'ok'],
  ['staff', 'CREDIT_LIMIT_EXCEEDED', 'rejected'],
];

for (const [role, code, expectedStatus] of OWN_OVERRIDE_CASES) {
  test(`overrideReason from ${role} for ${code} is ${expectedStatus}`, async () => {
    const business = await createTestBusiness();
    const item = await REFUSED_ITEMS[code](business);
    item.payload.overrideReason = 'Agreed by phone';

    assert.equal((await business.pushItem(business.users[role], item)).status, expectedStatus);
  });
}

test('overriding INSUFFICIENT_STOCK makes the stock negative', async () => {
  const { acceptItem, getRecord } = await createBusinessWithRefusal('INSUFFICIENT_STOCK');

  await acceptItem('admin', 'Receipt not entered yet');

  assert.equal(getRecord('product').stockQty, -1);
});

test('overriding COLLECTION_EXCEEDS_BALANCE makes the excess an advance', async () => {
  const { acceptItem, getRecord } = await createBusinessWithRefusal('COLLECTION_EXCEEDS_BALANCE');

  await acceptItem('manager', 'Paid twice');

  assert.equal(getRecord('customer').balancePaise, -100);
});
