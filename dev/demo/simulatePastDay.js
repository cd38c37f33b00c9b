import { toUtcTime } from '@pheri/domain/common/indiaDate.js';
import { listVisits, recordAttendance, replenishStock, runDuringInterval } from './dailyRoutine.js';
import { assignDayBooks } from './dayBookAssignment.js';
import { ADJUSTMENT_PAISE, INCIDENTS } from './incidents.js';
import { collectDues, deliverOrders, visitShop } from './shopVisits.js';

const INCIDENTS_PER_DAY = 2;
const REMOTE_CHECK_PROBABILITY = 0.03;
const CASH_SHORTFALL_PAISE = 10_000;

function hasOpenOrder(demo, shop) {
  return [...demo.openOrders].some((order) => order.customerId === shop.id);
}

async function makeDeliveryStop(demo, visit) {
  await deliverOrders(demo, visit);
  await collectDues(demo, visit);
}

async function runIncident(demo, { incidentIndex, visits }) {
  const eligibleVisits = [];
  for (const visit of visits) {
    const { balancePaise } = await demo.getRecord('customer', visit.shop.id);
    if (!visit.shop.isFixed && balancePaise >= ADJUSTMENT_PAISE) eligibleVisits.push(visit);
  }
  await INCIDENTS[incidentIndex % INCIDENTS.length](demo, demo.random.pickItem(eligibleVisits));
}

async function settleDayBook(demo, { user, dayBook: { id }, isShort }) {
  const { expectedCashPaise } = await demo.getRecord('dayBook', id);
  const countedCashPaise = expectedCashPaise - (isShort ? CASH_SHORTFALL_PAISE : 0);
  const notes = isShort ? 'Paid ₹100 for parking' : null;
  await demo.updateRecord(user, 'dayBook', { id, status: 'closed', countedCashPaise, notes });
  await demo.updateRecord(demo.manager, 'dayBook', { id, receivedCashPaise: countedCashPaise });
}

/** Simulates a whole working day. With `isCashShort`, the second salesperson hands in too little. */
export async function simulatePastDay(demo, { date, dayIndex, isCashShort }) {
  function runBetween(startClockTime, endClockTime, itemLists, handleItem) {
    const startTime = toUtcTime(date, startClockTime);
    const endTime = toUtcTime(date, endClockTime);
    return runDuringInterval(demo, { startTime, endTime }, itemLists, handleItem);
  }
  const listChecks = (kind) =>
    demo.staff.map((user) => ({
      user,
      kind,
      isRemote: demo.random.getBoolean(REMOTE_CHECK_PROBABILITY),
    }));

  demo.clock.now = toUtcTime(date, '08:30');
  await replenishStock(demo);
  const shifts = await assignDayBooks(demo, date);
  await runBetween('08:50', '09:20', [listChecks('in')], recordAttendance);

  const visitLists = shifts.map((shift) => listVisits(demo, shift));
  const deliveryStops = visitLists.pop().filter(({ shop }) => hasOpenOrder(demo, shop));
  const driver = demo.staff.at(-1);
  await runBetween('09:40', '16:45', [...visitLists, deliveryStops], (_demo, visit) =>
    visit.user === driver ? makeDeliveryStop(demo, visit) : visitShop(demo, visit),
  );

  const incidents = Array.from({ length: INCIDENTS_PER_DAY }, (_value, index) => ({
    incidentIndex: dayIndex * INCIDENTS_PER_DAY + index,
    visits: visitLists.flat(),
  }));
  await runBetween('16:45', '17:30', [incidents], runIncident);

  const closings = shifts.map((shift, index) => ({
    ...shift,
    isShort: isCashShort && index === 1,
  }));
  await runBetween('17:45', '18:10', [closings], settleDayBook);
  await runBetween('18:10', '18:30', [listChecks('out')], recordAttendance);
}
