import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countVisitedStops, findNextStop, listStops } from './listStops.js';

const buildCustomer = (id, routeId, active = true) => ({ id, name: id, routeId, active });
const buildEntry = (customerId, time = '05:00') => ({
  customerId,
  createdAt: `2027-01-08T${time}:00.000Z`,
  deliveredAt: `2027-01-08T${time}:00.000Z`,
});

function buildStops({ orders = [], ...entries } = {}) {
  return listStops({
    dayBook: { routeId: 'own' },
    routes: [
      { id: 'own', customerOrder: ['first', 'second', 'third'] },
      { id: 'delivery', customerOrder: [] },
    ],
    customers: [
      buildCustomer('offRoute', 'delivery'),
      buildCustomer('third', 'own'),
      buildCustomer('inactive', 'own', false),
      buildCustomer('first', 'own'),
      buildCustomer('second', 'own'),
    ],
    entries: { sales: [], collections: [], visits: [], deliveries: [], ...entries },
    orders,
  });
}

const listIds = (stops) => stops.map((stop) => stop.id);

test('lists the active customers of the route in visit order', () => {
  assert.deepEqual(listIds(buildStops()), ['first', 'second', 'third']);
});

test('keeps an inactive customer who has an entry', () => {
  const stops = buildStops({ collections: [buildEntry('inactive')] });

  assert.deepEqual(listIds(stops), ['first', 'second', 'third', 'inactive']);
});

test('appends a customer of a delivery route who has an undelivered order', () => {
  const stops = buildStops({ orders: [buildEntry('offRoute')] });

  assert.deepEqual(listIds(stops), ['first', 'second', 'third', 'offRoute']);
});

test('a delivery completes a stop on a delivery route', () => {
  assert.equal(countVisitedStops(buildStops({ deliveries: [buildEntry('offRoute')] })), 1);
});

test('a delivery alone does not complete a stop on the route of the day book', () => {
  assert.equal(findNextStop(buildStops({ deliveries: [buildEntry('first')] })).id, 'first');
});

test('the next stop follows the latest visit', () => {
  assert.equal(findNextStop(buildStops({ visits: [buildEntry('second')] })).id, 'third');
});

test('the next stop is a skipped one once the end of the route is reached', () => {
  const sales = [buildEntry('second', '05:00'), buildEntry('third', '06:00')];

  assert.equal(findNextStop(buildStops({ sales })).id, 'first');
});

test('there is no next stop once all are visited', () => {
  const visits = [buildEntry('first'), buildEntry('second'), buildEntry('third')];

  assert.equal(findNextStop(buildStops({ visits })), undefined);
});
