import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildCreateItem, buildItem } from '../testing/items.js';

const STAFF_CHANGES = [
  [{ name: 'Ganesh Stores', lat: 18.5, lng: 73.8 }, undefined],
  [{ creditLimitPaise: 999 }, undefined],
  [{ creditLimitPaise: 1001 }, 'CREDIT_LIMIT_CHANGE_NOT_ALLOWED'],
  [{ creditLimitPaise: 0 }, 'CREDIT_LIMIT_CHANGE_NOT_ALLOWED'],
  [{ openingBalancePaise: -100 }, 'FORBIDDEN'],
  [{ active: false }, 'FORBIDDEN'],
];

for (const [fields, expectedCode] of STAFF_CHANGES) {
  test(`staff setting ${JSON.stringify(fields)} under a limit of 1000 is ${expectedCode ?? 'applied'}`, async () => {
    const { pushItem, updateRecord, users } = await createTestBusiness();
    const { id } = await updateRecord('customer', { creditLimitPaise: 1000 });

    const outcome = await pushItem(users.staff, buildItem('customer', 'update', { id, ...fields }));

    assert.equal(outcome.code, expectedCode);
  });
}

test('staff may not create a customer with an opening balance', async () => {
  const { applyItem, items, users } = await createTestBusiness();

  await assert.rejects(applyItem(users.staff, items.buildCustomer({ openingBalancePaise: 100 })), {
    code: 'FORBIDDEN',
  });
});

test('staff may not move a customer off their routes', async () => {
  const { applyItem, ids, users } = await createTestBusiness();
  const route = await applyItem(users.manager, buildCreateItem('route', { name: 'Camp' }));
  const item = buildItem('customer', 'update', { id: ids.customer, routeId: route.id });

  await assert.rejects(applyItem(users.staff, item), { code: 'CUSTOMER_NOT_ON_ROUTE' });
});

test('correcting a mistaken opening advance reopens the invoice that it paid', async () => {
  const { applyItem, getRecord, updateRecord, items, users } = await createTestBusiness();
  await updateRecord('customer', { openingBalancePaise: -9000 });
  const sale = await applyItem(users.staff, items.buildSale());

  await updateRecord('customer', { openingBalancePaise: -900 });

  assert.deepEqual([sale.balancePaise, getRecord('sale', sale.id).balancePaise], [0, 4100]);
});

test('lowering an opening balance frees the collection that paid it', async () => {
  const { applyItem, getRecord, updateRecord, items, users } = await createTestBusiness();
  await updateRecord('customer', { openingBalancePaise: 9000 });
  const { id } = await applyItem(users.staff, items.buildCollection({ amountPaise: 9000 }));

  await updateRecord('customer', { openingBalancePaise: 900 });

  assert.equal(getRecord('collection', id).unallocatedPaise, 8100);
});

test('a deactivated customer can pay but not buy', async () => {
  const { pushItem, updateRecord, items, users } = await createTestBusiness();
  await updateRecord('customer', { openingBalancePaise: 100, active: false });

  assert.equal(
    (await pushItem(users.staff, items.buildCollection({ amountPaise: 100 }))).status,
    'ok',
  );
  assert.equal((await pushItem(users.staff, items.buildSale())).code, 'RECORD_INACTIVE');
});
