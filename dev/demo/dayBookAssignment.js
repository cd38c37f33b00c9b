import { getWeekday, toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { sortByName } from '@pheri/domain/common/lists.js';
import { findDayBook } from '@pheri/domain/dayBooks/dayBookAccess.js';
import { isAdmin } from '@pheri/domain/users/roles.js';
import { findAccountByEmail } from '../../server/repositories/accounts.js';
import { createRandom } from '../createRandom.js';
import { TEST_LOGINS } from '../testLogins.js';
import { runDemoSession } from './runDemoSession.js';

const DELIVERY_ROUND_ROUTE_COUNT = 2;

/** A user with no route of their own delivers on the last routes that nobody visits on `date`. */
function chooseRoutes(user, routes, date) {
  const isVisited = (route) => route.visitWeekdays.includes(getWeekday(date));
  const ownRoutes = routes.filter((route) => route.defaultEmployeeId === user.id);
  if (ownRoutes.length > 0) return [ownRoutes.find(isVisited) ?? ownRoutes[0]];
  return routes.filter((route) => !isVisited(route)).slice(-DELIVERY_ROUND_ROUTE_COUNT);
}

/** Gives a day book to each staff user who has none on `date`. Returns `{ user, dayBook }` shifts. */
export async function assignDayBooks(demo, date) {
  const { manager, staff, routes } = demo;
  const shifts = [];
  for (const user of staff) {
    const [routeId, ...deliveryRouteIds] = chooseRoutes(user, routes, date).map(({ id }) => id);
    if (!routeId || (await findDayBook(demo, user.id, date))) continue;
    const fields = { date, routeId, deliveryRouteIds, employeeId: user.id };
    shifts.push({ user, dayBook: await demo.createRecord(manager, 'dayBook', fields) });
  }
  return shifts;
}

/** Assigns the missing day books for the date of `now`, if the database holds the demo business. */
export async function addTodayDayBooks({ database, now }) {
  const account = await findAccountByEmail(database, TEST_LOGINS[0].email);
  const businessId = account?.user.businessId;
  if (!businessId) return;

  await runDemoSession(
    { database, businessId, random: createRandom(now), now },
    async (session) => {
      const users = (await session.listAllRecords('user')).filter((user) => user.active);
      const demo = {
        ...session,
        manager: users.find(isAdmin),
        staff: users.filter((user) => user.role === 'staff'),
        routes: sortByName(await session.listAllRecords('route')),
      };
      await assignDayBooks(demo, toIndiaDate(now));
    },
  );
}
