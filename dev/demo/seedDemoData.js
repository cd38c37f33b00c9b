import {
  addDays,
  addMonths,
  getMonth,
  getMonthRange,
  getWeekday,
  toIndiaDate,
  toUtcTime,
} from '@pheri/domain/common/indiaDate.js';
import { DEFAULT_LIMITS } from '../../server/config/limits.js';
import { setLastSyncedAt } from '../../server/repositories/accounts.js';
import { TABLES } from '../../server/repositories/tables.js';
import { addUser } from '../../server/services/addUser.js';
import { registerAccount } from '../../server/services/auth/credentials.js';
import { createBusiness } from '../../server/services/createBusiness.js';
import { createRandom } from '../createRandom.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';
import { buildPhoneNumber, BUSINESS_SETTINGS, INCENTIVE_RULES } from './businessProfile.js';
import { createCatalog } from './createCatalog.js';
import { createRoutes } from './createRoutes.js';
import { runDemoSession } from './runDemoSession.js';
import { simulatePastDay } from './simulatePastDay.js';
import { simulateToday } from './simulateToday.js';

const RANDOM_SEED = 'sunrise';
const MIN_HISTORY_DAY_COUNT = 30;
const SUNDAY = 0;
// The lowest cost that bcrypt allows, since the test password is public.
const BCRYPT_COST = 4;

/** Returns the first day of last month, or an earlier date if that is too recent. */
function getHistoryStartDate(today) {
  const monthStartDate = getMonthRange(addMonths(getMonth(today), -1)).from;
  const latestStartDate = addDays(today, -MIN_HISTORY_DAY_COUNT);
  return monthStartDate < latestStartDate ? monthStartDate : latestStartDate;
}

function listPastWorkingDates(startDate, today) {
  const dates = [startDate];
  for (let date = addDays(startDate, 1); date < today; date = addDays(date, 1)) {
    if (getWeekday(date) !== SUNDAY) dates.push(date);
  }
  return dates;
}

async function createTeam(dependencies) {
  const [adminLogin, ...employeeLogins] = TEST_LOGINS;
  const password = TEST_PASSWORD;
  const { user: founder } = await registerAccount(dependencies, { ...adminLogin, password });
  const { user: admin } = await createBusiness(dependencies, founder, BUSINESS_SETTINGS);

  const employees = [];
  for (const [index, login] of employeeLogins.entries()) {
    const phone = buildPhoneNumber(index + 1);
    employees.push(await addUser(dependencies, admin, { ...login, password, phone }));
  }
  const [manager, ...staff] = employees;
  return { admin, manager, staff, salespeople: staff.slice(0, -1) };
}

/**
 * Returns `demo`, which the other modules take: the session, the team, the master records, and the
 * undelivered orders and cheques that later days act on.
 */
async function setUpBusiness(session, team, period) {
  const { admin } = team;
  // With every table loaded while it is empty, the handlers run no further queries.
  for (const entity of Object.keys(TABLES)) await session.listAllRecords(entity);

  session.clock.now = toUtcTime(period.startDate, '08:00');
  await session.updateRecord(admin, 'business', { id: admin.businessId, ...BUSINESS_SETTINGS });
  for (const rule of INCENTIVE_RULES) await session.createRecord(admin, 'incentiveRule', rule);
  const catalog = await createCatalog(session, admin, period);
  const { routes, shops } = await createRoutes(session, { ...team, ...catalog, ...period });

  return { ...session, ...team, ...catalog, routes, shops, openOrders: new Set(), cheques: [] };
}

/**
 * Creates the demo business as it stands at `now`, an ISO time: all of it, or nothing on an error.
 * The same `now` gives the same data, apart from the ids of the business and its users.
 */
export async function seedDemoData({ database, config, logger, now = new Date().toISOString() }) {
  const today = toIndiaDate(now);
  const startDate = getHistoryStartDate(today);
  const pastDates = listPastWorkingDates(startDate, today);
  const limits = { ...DEFAULT_LIMITS, bcryptCost: BCRYPT_COST };
  const random = createRandom(RANDOM_SEED);

  return database.transaction(async (transaction) => {
    const dependencies = { database: transaction, config, logger, limits, getNow: () => now };
    const team = await createTeam(dependencies);
    const { businessId } = team.admin;

    await runDemoSession({ database: transaction, businessId, random, now }, async (session) => {
      const demo = await setUpBusiness(session, team, { startDate, today });
      for (const [dayIndex, date] of pastDates.entries()) {
        await simulatePastDay(demo, { date, dayIndex, isCashShort: date === pastDates.at(-1) });
      }
      await simulateToday(demo, now);
    });
    for (const user of team.salespeople) await setLastSyncedAt(transaction, user.id, now);
    return { businessId };
  });
}
