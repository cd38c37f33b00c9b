import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildItem } from '../testing/items.js';

/** `rejectedItem` is a sale of 11 pieces with ₹200 in cash, which the stock of 10 refuses. */
async function createBusinessWithReviewItem() {
  const business = await createTestBusiness();
  const { applyItem, pushItem, items, users } = business;
  const rejectedItem = items.buildSale({ qty: 11, paymentMode: 'cash', paidPaise: 20_000 });
  await pushItem(users.staff, rejectedItem);
  return {
    ...business,
    rejectedItem,
    getReviewItem: () => business.getRecord('reviewItem', rejectedItem.clientId),
    receiveStock: () => applyItem(users.admin, items.buildStockMove({ qtyDelta: 20 })),
    acceptItem: (user, fields) => pushItem(user, items.buildAcceptance(rejectedItem, fields)),
    discardItem: (user, fields) => pushItem(user, items.buildDiscard(rejectedItem, fields)),
  };
}

test('a review item holds the code and the money involved', async () => {
  const { getReviewItem } = await createBusinessWithReviewItem();

  const { status, code, amountPaise, receivedPaise } = getReviewItem();

  assert.deepEqual(
    [status, code, amountPaise, receivedPaise],
    ['open', 'INSUFFICIENT_STOCK', 55_000, 20_000],
  );
});

test('a rejected item changes no stock, balance, invoice number or day book status', async () => {
  const { getRecord } = await createBusinessWithReviewItem();

  assert.equal(getRecord('product').stockQty, 10);
  assert.equal(getRecord('customer').balancePaise, 0);
  assert.equal(getRecord('business').nextInvoiceNo, 1);
  assert.equal(getRecord('dayBook').status, 'assigned');
});

test('the cash of a malformed sale is still expected', async () => {
  const { pushItem, getRecord, items, users } = await createTestBusiness();

  await pushItem(
    users.staff,
    items.buildSale({ lines: 'none', paymentMode: 'cash', paidPaise: 700 }),
  );

  assert.equal(getRecord('dayBook').expectedCashPaise, 700);
});

test('a second item for an existing sale does not double the expected cash', async () => {
  const { pushItem, getRecord, items, users } = await createTestBusiness();
  const item = items.buildSale({ paymentMode: 'cash', paidPaise: 5000 });
  await pushItem(users.staff, item);

  const outcome = await pushItem(users.staff, items.buildSale(item.payload));

  assert.equal(outcome.code, 'ALREADY_EXISTS');
  assert.equal(getRecord('dayBook').expectedCashPaise, 5000);
});

test('a rejected entry adds no cash to the day book of another employee', async () => {
  const { pushItem, getRecord, items, users } = await createTestBusiness();

  await pushItem(users.otherStaff, items.buildCollection({ amountPaise: 900 }));

  assert.equal(getRecord('dayBook').expectedCashPaise, 0);
});

test('the author may try an item again', async () => {
  const { acceptItem, receiveStock, users } = await createBusinessWithReviewItem();
  await receiveStock();

  assert.deepEqual(await acceptItem(users.staff), { status: 'ok', invoiceNo: 'INV-00001' });
});

test('trying again keeps the overrideReason of the item', async () => {
  const { applyItem, pushItem, updateRecord, items, users } = await createTestBusiness();
  await updateRecord('customer', { creditLimitPaise: 100 });
  const item = items.buildSale({ qty: 11, overrideReason: 'Pays on Monday' });
  await pushItem(users.manager, item);
  await applyItem(users.manager, items.buildStockMove({ qtyDelta: 1 }));

  assert.equal((await pushItem(users.manager, items.buildAcceptance(item))).status, 'ok');
});

test('an accepted item keeps its author and time', async () => {
  const { acceptItem, receiveStock, getRecord, setClock, rejectedItem, users } =
    await createBusinessWithReviewItem();
  setClock(2);
  await receiveStock();

  await acceptItem(users.manager);

  const { createdBy, createdAt } = getRecord('sale', rejectedItem.payload.id);
  assert.deepEqual([createdBy, createdAt], [users.staff.id, rejectedItem.payload.createdAt]);
});

test('a day book that closed after the item was received counts as open', async () => {
  const { acceptItem, applyItem, receiveStock, items, users } =
    await createBusinessWithReviewItem();
  await applyItem(users.staff, items.buildClosing());
  await receiveStock();

  assert.equal((await acceptItem(users.manager)).status, 'ok');
});

test('an item that fails again stays the only review item, with the new code', async () => {
  const { acceptItem, updateRecord, repository, users } = await createBusinessWithReviewItem();
  await updateRecord('customer', { active: false });

  await acceptItem(users.staff);

  assert.deepEqual(
    repository.listAllRecords('reviewItem').map(({ status, code }) => [status, code]),
    [['open', 'RECORD_INACTIVE']],
  );
});

for (const decisionName of ['acceptItem', 'discardItem']) {
  test(`an item cannot be accepted after ${decisionName}`, async () => {
    const business = await createBusinessWithReviewItem();
    await business.receiveStock();
    await business[decisionName](business.users.manager);

    assert.equal((await business.acceptItem(business.users.admin)).code, 'INVALID_STATE');
  });

  test(`staff other than the author may not use ${decisionName}`, async () => {
    const business = await createBusinessWithReviewItem();

    assert.equal((await business[decisionName](business.users.otherStaff)).code, 'FORBIDDEN');
  });
}

test('accepting does not lend the role of the approver to the author', async () => {
  const { pushItem, items, ids, users } = await createTestBusiness();
  const item = buildItem('product', 'update', { id: ids.product, pricePaise: 1 });
  await pushItem(users.staff, item);

  const outcome = await pushItem(users.admin, items.buildAcceptance(item, { reason: 'Fine' }));

  assert.equal(outcome.code, 'FORBIDDEN');
});

test('a manager may name another day book when the original is deleted', async () => {
  const { applyItem, pushItem, getRecord, items, ids, users } = await createTestBusiness();
  await applyItem(users.manager, buildItem('dayBook', 'delete', { id: ids.dayBook }));
  const item = items.buildSale({ paymentMode: 'cash', paidPaise: 5000 });
  await pushItem(users.staff, item);
  const dayBook = await applyItem(
    users.manager,
    items.buildDayBook({ employeeId: users.staff.id }),
  );

  await applyItem(
    users.manager,
    items.buildAcceptance(item, { reason: 'Deleted by mistake', dayBookId: dayBook.id }),
  );

  assert.equal(getRecord('dayBook', dayBook.id).expectedCashPaise, 5000);
});

test('nobody may name another day book while the original exists', async () => {
  const { acceptItem, applyItem, items, users } = await createBusinessWithReviewItem();
  const dayBook = await applyItem(users.admin, items.buildDayBook({ employeeId: users.admin.id }));

  const outcome = await acceptItem(users.admin, { reason: 'Move it', dayBookId: dayBook.id });

  assert.equal(outcome.code, 'INVALID_STATE');
});

test('discarding requires a reason', async () => {
  const { discardItem, users } = await createBusinessWithReviewItem();

  assert.equal((await discardItem(users.staff, { reason: '' })).code, 'INVALID_PAYLOAD');
});

test('a discarded item stays, with who discarded it and why', async () => {
  const { discardItem, getReviewItem, users } = await createBusinessWithReviewItem();

  await discardItem(users.staff);

  const { status, decidedBy, decisionReason } = getReviewItem();
  assert.deepEqual([status, decidedBy, decisionReason], ['discarded', users.staff.id, 'Mistake']);
});

test('discarding twice takes the cash out of the expected cash once', async () => {
  const { discardItem, getRecord, users } = await createBusinessWithReviewItem();

  await discardItem(users.staff);
  await discardItem(users.manager);

  assert.equal(getRecord('dayBook').expectedCashPaise, 0);
});

for (const [description, qty] of [
  ['applied', 10],
  ['rejected', 12],
]) {
  test(`an edited item that is ${description} replaces the old item and its cash`, async () => {
    const { pushItem, getRecord, getReviewItem, rejectedItem, items, users } =
      await createBusinessWithReviewItem();
    const { id } = rejectedItem.payload;

    await pushItem(
      users.staff,
      items.buildSale({ id, qty, paymentMode: 'cash', paidPaise: 19_000 }),
    );

    assert.equal(getReviewItem().status, 'discarded');
    assert.equal(getRecord('dayBook').expectedCashPaise, 19_000);
  });
}

test('cash counts once when both a manager and the author edit and resend a sale', async () => {
  const { rejectedItem, pushItem, getRecord, items, users } = await createBusinessWithReviewItem();
  const resendSale = (user, qty) =>
    pushItem(user, items.buildSale({ ...rejectedItem.payload, lines: [items.buildLine({ qty })] }));

  await resendSale(users.manager, 12);
  await resendSale(users.staff, 10);

  assert.equal(getRecord('dayBook').expectedCashPaise, 20_000);
});
