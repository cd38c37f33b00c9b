import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildItem } from '../testing/items.js';

const UPDATE_CASES = [
  ['manager', 'staff', { name: 'Sunil Patil', active: false }, undefined],
  ['manager', 'staff', { role: 'manager' }, 'FORBIDDEN'],
  ['manager', 'manager', { role: 'admin' }, 'FORBIDDEN'],
  ['manager', 'admin', { role: 'staff' }, 'FORBIDDEN'],
  ['admin', 'staff', { role: 'admin' }, undefined],
  ['admin', 'admin', { role: 'manager' }, 'INVALID_STATE'],
  ['admin', 'admin', { active: false }, 'INVALID_STATE'],
];

for (const [actorRole, targetRole, fields, expectedCode] of UPDATE_CASES) {
  test(`${actorRole} setting ${JSON.stringify(fields)} on ${targetRole} is ${expectedCode ?? 'applied'}`, async () => {
    const { pushItem, users } = await createTestBusiness();
    const item = buildItem('user', 'update', { id: users[targetRole].id, ...fields });

    assert.equal((await pushItem(users[actorRole], item)).code, expectedCode);
  });
}

test('an admin can be demoted once another active admin exists', async () => {
  const { updateRecord, users } = await createTestBusiness();
  await updateRecord('user', { id: users.manager.id, role: 'admin' });

  assert.equal((await updateRecord('user', { id: users.admin.id, role: 'staff' })).role, 'staff');
});
