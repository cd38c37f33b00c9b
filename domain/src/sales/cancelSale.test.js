import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';

/** The sale is of 4 pieces, ₹200, of which ₹50 is paid in cash. */
async function createBusinessWithSale(fields) {
  const business = await createTestBusiness();
  const item = business.items.buildSale({
    qty: 4,
    paymentMode: 'cash',
    paidPaise: 5000,
    ...fields,
  });
  const sale = await business.applyItem(business.users.staff, item);
  const cancelSale = (user, cancellationFields) =>
    business.applyItem(user, business.items.buildCancellation(sale, cancellationFields));
  return { ...business, sale, cancelSale };
}

for (const type of ['market_only', 'market_order']) {
  test(`cancelling a ${type} sale restores stock and balance`, async () => {
    const { cancelSale, getRecord, users } = await createBusinessWithSale({ type });

    await cancelSale(users.manager);

    assert.deepEqual([getRecord('product').stockQty, getRecord('product').bookedQty], [10, 0]);
    assert.equal(getRecord('customer').balancePaise, 0);
  });
}

test('cancelling requires a reason', async () => {
  const { cancelSale, users } = await createBusinessWithSale();

  await assert.rejects(cancelSale(users.admin, { reason: ' ' }), { code: 'INVALID_PAYLOAD' });
});

for (const builderName of ['buildCancellation', 'buildDelivery', 'buildReturn']) {
  test(`a cancelled sale refuses the item of ${builderName}`, async () => {
    const { applyItem, cancelSale, items, users, sale } = await createBusinessWithSale();
    await cancelSale(users.manager);

    await assert.rejects(applyItem(users.admin, items[builderName](sale)), {
      code: 'INVALID_STATE',
    });
  });
}

test('the number of a cancelled invoice is not reused', async () => {
  const { applyItem, cancelSale, items, users } = await createBusinessWithSale();
  await cancelSale(users.manager);

  assert.equal((await applyItem(users.staff, items.buildSale())).invoiceNo, 'INV-00002');
});

test('the refund comes out of the day book while it is open', async () => {
  const { cancelSale, getRecord, users } = await createBusinessWithSale();

  const sale = await cancelSale(users.manager);

  assert.deepEqual([sale.refundedPaise, sale.refundEmployeeId], [5000, users.staff.id]);
  assert.equal(getRecord('dayBook').expectedCashPaise, 0);
});

test('the refund comes from the cancelling user once the day book is closed', async () => {
  const { applyItem, cancelSale, getRecord, items, users } = await createBusinessWithSale({
    type: 'market_order',
  });
  await applyItem(users.staff, items.buildClosing());

  const sale = await cancelSale(users.manager);

  assert.equal(sale.refundEmployeeId, users.manager.id);
  assert.equal(getRecord('dayBook').expectedCashPaise, 5000);
});

test('only an admin cancels a delivered sale in a closed day book', async () => {
  const { applyItem, cancelSale, items, users } = await createBusinessWithSale();
  await applyItem(users.staff, items.buildClosing());

  await assert.rejects(cancelSale(users.manager), { code: 'DAY_BOOK_CLOSED' });
  assert.equal((await cancelSale(users.admin)).status, 'cancelled');
});

test('keepPaymentAsAdvance leaves the cash in the day book as an advance', async () => {
  const { cancelSale, getRecord, users } = await createBusinessWithSale();

  await cancelSale(users.manager, { keepPaymentAsAdvance: true });

  assert.equal(getRecord('customer').balancePaise, -5000);
  assert.equal(getRecord('dayBook').expectedCashPaise, 5000);
});

test('a rebilled sale uses the kept payment', async () => {
  const { applyItem, cancelSale, items, users } = await createBusinessWithSale();
  await cancelSale(users.manager, { keepPaymentAsAdvance: true });

  const rebilledSale = await applyItem(users.staff, items.buildSale({ qty: 3 }));

  assert.equal(rebilledSale.balancePaise, 10_000);
});

test('collections of a cancelled sale move to the other open invoices', async () => {
  const { applyItem, cancelSale, getRecord, items, users } = await createBusinessWithSale();
  const laterSale = await applyItem(users.staff, items.buildSale());
  const { id } = await applyItem(users.staff, items.buildCollection({ amountPaise: 7000 }));

  await cancelSale(users.manager);

  const { allocations, unallocatedPaise } = getRecord('collection', id);
  assert.deepEqual(allocations, [{ saleId: laterSale.id, amountPaise: 5000 }]);
  assert.equal(unallocatedPaise, 2000);
});

test('a sale with a credit note cannot be cancelled', async () => {
  const { applyItem, cancelSale, items, users, sale } = await createBusinessWithSale();
  await applyItem(users.staff, items.buildReturn(sale));

  await assert.rejects(cancelSale(users.admin), { details: { cause: 'hasCreditNote' } });
});

test('a sale in a locked period cannot be cancelled', async () => {
  const { cancelSale, updateRecord, setClock, users, today } = await createBusinessWithSale();
  setClock(1);
  await updateRecord('business', { lockedThroughDate: today });

  await assert.rejects(cancelSale(users.admin), { details: { cause: 'periodLocked' } });
});

test('staff may not ask to cancel the sale of another employee', async () => {
  const { cancelSale, users } = await createBusinessWithSale();

  await assert.rejects(cancelSale(users.otherStaff), { code: 'FORBIDDEN' });
});
