import { getWeekday } from '../common/indiaDate.js';
import { sortByName } from '../common/lists.js';

/**
 * Proposes a day book for each route that is visited on the weekday of `date` and has none yet.
 * `choices` maps a route id to the chosen employee id, or to null to skip the route. Any other route
 * takes its default employee, if they are active and free.
 *
 * Returns `assignments`, each `{ route, employeeId }` with null for nobody, and `freeEmployees`, who
 * have no day book on `date`.
 */
export function planDayBooks({ date, routes, users, dayBooks, choices = {} }) {
  const existing = dayBooks.filter((dayBook) => dayBook.date === date);
  const assignedRouteIds = new Set(existing.map((dayBook) => dayBook.routeId));
  const assignedUserIds = new Set(existing.map((dayBook) => dayBook.employeeId));
  const freeEmployees = users.filter((user) => user.active && !assignedUserIds.has(user.id));
  const dueRoutes = routes.filter(
    (route) => route.visitWeekdays.includes(getWeekday(date)) && !assignedRouteIds.has(route.id),
  );

  const assignments = sortByName(dueRoutes).map((route) => ({ route, employeeId: null }));
  const freeIds = new Set(freeEmployees.map((employee) => employee.id));
  function assignIfFree(assignment, employeeId) {
    if (!freeIds.has(employeeId)) return;
    freeIds.delete(employeeId);
    assignment.employeeId = employeeId;
  }

  for (const assignment of assignments) assignIfFree(assignment, choices[assignment.route.id]);
  for (const assignment of assignments) {
    if (!(assignment.route.id in choices)) {
      assignIfFree(assignment, assignment.route.defaultEmployeeId);
    }
  }
  return { assignments, freeEmployees };
}
