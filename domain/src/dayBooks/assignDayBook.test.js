import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildItem } from '../testing/items.js';

test('an employee has only one day book a date', async () => {
  const { applyItem, items, users } = await createTestBusiness();

  await assert.rejects(
    applyItem(users.manager, items.buildDayBook({ employeeId: users.staff.id })),
    { code: 'ALREADY_EXISTS' },
  );
});

test('a day book cannot be reassigned to an employee who has one on that date', async () => {
  const { applyItem, updateRecord, items, users } = await createTestBusiness();
  const employeeId = users.otherStaff.id;
  await applyItem(users.manager, items.buildDayBook({ employeeId }));

  await assert.rejects(updateRecord('dayBook', { employeeId }), { code: 'ALREADY_EXISTS' });
});

test('a day book cannot be assigned to a deactivated user', async () => {
  const { updateRecord, users } = await createTestBusiness();
  await updateRecord('user', { id: users.otherStaff.id, active: false });

  await assert.rejects(updateRecord('dayBook', { employeeId: users.otherStaff.id }), {
    code: 'RECORD_INACTIVE',
  });
});

test('a day book without entries can be reassigned', async () => {
  const { updateRecord, users } = await createTestBusiness();

  const dayBook = await updateRecord('dayBook', { employeeId: users.otherStaff.id });

  assert.equal(dayBook.employeeId, users.otherStaff.id);
});

test('a day book without entries can be deleted', async () => {
  const { applyItem, getRecord, ids, users } = await createTestBusiness();

  await applyItem(users.manager, buildItem('dayBook', 'delete', { id: ids.dayBook }));

  assert.equal(getRecord('dayBook'), undefined);
});

const ENTRY_BUILDERS = {
  'a sale': (items) => items.buildSale(),
  'a collection': (items) => items.buildCollection({ amountPaise: 100 }),
  'a credit note': (items) => items.buildUninvoicedReturn({ dayBookId: items.ids.dayBook }),
  'a visit': (items) => items.buildVisit(),
  'an entry in review': (items) => items.buildSale({ qty: 11 }),
};

for (const [description, buildEntry] of Object.entries(ENTRY_BUILDERS)) {
  test(`a day book with ${description} can be neither reassigned nor deleted`, async () => {
    const { applyItem, pushItem, updateRecord, items, ids, users } = await createTestBusiness();
    await updateRecord('customer', { openingBalancePaise: 100 });
    await pushItem(users.manager, buildEntry(items));
    const expectedError = { code: 'HAS_TRANSACTIONS' };

    await assert.rejects(updateRecord('dayBook', { employeeId: users.manager.id }), expectedError);
    await assert.rejects(
      applyItem(users.admin, buildItem('dayBook', 'delete', { id: ids.dayBook })),
      expectedError,
    );
  });
}
