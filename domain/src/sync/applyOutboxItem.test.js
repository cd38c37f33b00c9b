import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { formatPendingNumber } from '../business/documentNumbers.js';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildItem } from '../testing/items.js';
import { applyOutboxItem } from './applyOutboxItem.js';

test('on a phone, an invoice takes a pending number from its clientId', async () => {
  const { repository, clock, items, users } = await createTestBusiness();
  const item = { ...items.buildSale(), clientId: '3f9a1c2e-0000-4000-8000-000000000000' };
  const context = {
    user: users.staff,
    now: clock.now,
    createId: randomUUID,
    formatDocumentNumber: formatPendingNumber,
  };

  assert.deepEqual(await applyOutboxItem(repository, item, context), {
    invoiceNo: 'PENDING-3F9A1C2E',
  });
});

const INVALID_ITEMS = {
  'an unknown entity': () => buildItem('invoice', 'create', {}),
  'an op that the entity lacks': ({ ids }) => buildItem('sale', 'delete', { id: ids.product }),
  'a variant in its op': ({ buildClosing }) => ({ ...buildClosing(), op: 'update.close' }),
  'a null payload': () => buildItem('sale', 'update', null),
  'a balance': ({ ids }) => buildItem('customer', 'update', { id: ids.customer, balancePaise: 0 }),
  'a stock level': ({ ids }) => buildItem('product', 'update', { id: ids.product, stockQty: 99 }),
  'an author': ({ buildSale }) => buildSale({ createdBy: randomUUID() }),
  'a verified flag': ({ buildAttendance }) => buildAttendance({ verified: true }),
  'a name above 200 characters': ({ buildCustomer }) => buildCustomer({ name: 'x'.repeat(201) }),
};

for (const [description, buildInvalidItem] of Object.entries(INVALID_ITEMS)) {
  test(`an item with ${description} is INVALID_PAYLOAD`, async () => {
    const { pushItem, items, users } = await createTestBusiness();

    assert.equal((await pushItem(users.admin, buildInvalidItem(items))).code, 'INVALID_PAYLOAD');
  });
}
