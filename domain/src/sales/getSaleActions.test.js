import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSaleActions } from './getSaleActions.js';

const OPEN_DAY_BOOK = { employeeId: 'staff', status: 'open' };
const CLOSED_DAY_BOOK = { employeeId: 'staff', status: 'closed' };
const SALE = {
  employeeId: 'staff',
  date: '2027-01-08',
  status: 'delivered',
  balancePaise: 100,
  lines: [{ qty: 2, returnedQty: 0 }],
};

function listActions({ role, sale, dayBook = OPEN_DAY_BOOK, lockedThroughDate = null, ...fields }) {
  const actions = getSaleActions({
    user: { id: role, role },
    business: { lockedThroughDate },
    sale: { ...SALE, ...sale },
    customer: {},
    saleDayBook: dayBook,
    ownDayBook: dayBook,
    ...fields,
  });
  return Object.keys(actions).filter((name) => actions[name]);
}

const CASES = [
  ['staff on their own sale', { role: 'staff' }, ['canCollect', 'canReturn', 'canAskToCancel']],
  [
    'staff on the sale of another',
    { role: 'staff', sale: { employeeId: 'other' } },
    ['canCollect', 'canReturn'],
  ],
  [
    'staff after closing',
    { role: 'staff', dayBook: CLOSED_DAY_BOOK },
    ['canReturn', 'canAskToCancel'],
  ],
  ['staff off the route', { role: 'staff', customer: undefined }, ['canAskToCancel']],
  [
    'a manager in a closed day book',
    { role: 'manager', dayBook: CLOSED_DAY_BOOK },
    ['canCollect', 'canReturn', 'canAskToCancel'],
  ],
  [
    'a manager on an order in a closed day book',
    { role: 'manager', dayBook: CLOSED_DAY_BOOK, sale: { status: 'confirmed' } },
    ['canDeliver', 'canCollect', 'canCancel'],
  ],
  [
    'an admin in a closed day book',
    { role: 'admin', dayBook: CLOSED_DAY_BOOK },
    ['canCollect', 'canReturn', 'canCancel'],
  ],
  [
    'an admin in a locked period',
    { role: 'admin', lockedThroughDate: SALE.date },
    ['canCollect', 'canReturn'],
  ],
  [
    'an admin after a full return',
    { role: 'admin', sale: { balancePaise: 0, lines: [{ qty: 2, returnedQty: 2 }] } },
    [],
  ],
  [
    'an admin on a cancelled sale',
    { role: 'admin', sale: { status: 'cancelled', balancePaise: 0 } },
    [],
  ],
];

for (const [name, input, expected] of CASES) {
  test(`actions for ${name}`, () => {
    assert.deepEqual(listActions(input), expected);
  });
}
