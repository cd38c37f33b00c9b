import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupOrdersByRoute } from './groupOrdersByRoute.js';

const ROUTE = { id: 'route', name: 'Station Road', customerOrder: ['first', 'second'] };
const getCustomer = (id) => ({ id, name: id, routeId: ROUTE.id });

test('lists orders in visit order, and those of one customer oldest first', () => {
  const expectedOrders = [
    { customerId: 'first', createdAt: '2027-01-06' },
    { customerId: 'first', createdAt: '2027-01-07' },
    { customerId: 'second', createdAt: '2027-01-05' },
  ];

  const groups = groupOrdersByRoute(expectedOrders.toReversed(), [ROUTE], getCustomer);

  assert.deepEqual(groups, [{ route: ROUTE, orders: expectedOrders }]);
});

test('leaves out an order whose customer is not cached', () => {
  assert.deepEqual(
    groupOrdersByRoute([{ customerId: 'first' }], [ROUTE], () => undefined),
    [],
  );
});
