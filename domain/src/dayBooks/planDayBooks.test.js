import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planDayBooks } from './planDayBooks.js';

const FRIDAY = '2027-01-08';
const USERS = [
  { id: 'sunil', active: true },
  { id: 'om', active: true },
  { id: 'inactive', active: false },
];

function buildRoute(id, defaultEmployeeId, visitWeekdays = [5]) {
  return { id, name: id, defaultEmployeeId, visitWeekdays };
}

function planEmployeeIds(routes, options) {
  const { assignments } = planDayBooks({
    date: FRIDAY,
    routes,
    users: USERS,
    dayBooks: [],
    ...options,
  });
  return Object.fromEntries(assignments.map(({ route, employeeId }) => [route.id, employeeId]));
}

test('assigns the routes of the weekday to their default employees', () => {
  const routes = [buildRoute('east', 'sunil'), buildRoute('west', 'om', [1, 4])];

  assert.deepEqual(planEmployeeIds(routes), { east: 'sunil' });
});

test('leaves out a route that already has a day book', () => {
  const dayBooks = [{ date: FRIDAY, routeId: 'east', employeeId: 'om' }];

  assert.deepEqual(planEmployeeIds([buildRoute('east', 'sunil')], { dayBooks }), {});
});

test('does not assign an employee who already has a day book', () => {
  const dayBooks = [{ date: FRIDAY, routeId: 'west', employeeId: 'sunil' }];

  assert.deepEqual(planEmployeeIds([buildRoute('east', 'sunil')], { dayBooks }), { east: null });
});

test('does not assign an inactive employee', () => {
  assert.deepEqual(planEmployeeIds([buildRoute('east', 'inactive')]), { east: null });
});

test('assigns an employee to only one of their routes', () => {
  const routes = [buildRoute('east', 'sunil'), buildRoute('west', 'sunil')];

  assert.deepEqual(planEmployeeIds(routes), { east: 'sunil', west: null });
});

test('a choice takes an employee off their default route', () => {
  const routes = [buildRoute('east', 'sunil'), buildRoute('west', 'om')];

  assert.deepEqual(planEmployeeIds(routes, { choices: { west: 'sunil' } }), {
    east: null,
    west: 'sunil',
  });
});

test('a null choice skips the route', () => {
  assert.deepEqual(planEmployeeIds([buildRoute('east', 'sunil')], { choices: { east: null } }), {
    east: null,
  });
});
