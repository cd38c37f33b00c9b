import { addMonths, getMonth, toIndiaDate, toUtcTime } from '@pheri/domain/common/indiaDate.js';
import { LOW_STOCK_QTY_BY_NAME } from './catalogData.js';
import { requireByName } from './createCatalog.js';
import {
  interpolateTime,
  listVisits,
  recordAttendance,
  replenishStock,
  runDuringInterval,
} from './dailyRoutine.js';
import { assignDayBooks } from './dayBookAssignment.js';
import {
  buildCashPayment,
  buildEntryPayload,
  buildLine,
  buildUsualSale,
  ON_CREDIT,
} from './salePayloads.js';
import { visitShop } from './shopVisits.js';

const MORNING_DURATION_MS = 4 * 60 * 60 * 1000;
// By salesperson. The first one's next shop is Ganesh Kirana.
const VISITED_SHOP_COUNTS = [12, 16, 9];

/** Returns 09:00 to 13:00, moved earlier as far as needed to lie between midnight and `now`. */
function getMorningInterval(now) {
  const today = toIndiaDate(now);
  const endMs = Math.min(Date.parse(now), Date.parse(toUtcTime(today, '13:00')));
  const startMs = Math.max(endMs - MORNING_DURATION_MS, Date.parse(toUtcTime(today, '00:00')));
  return { startTime: new Date(startMs).toISOString(), endTime: new Date(endMs).toISOString() };
}

/** Leaves the first salesperson's incentives paid, the second's approved, and the rest calculated. */
async function processIncentives(demo, month) {
  const [paidUser, approvedUser] = demo.salespeople;
  await demo.pushItem(demo.manager, { entity: 'incentive', op: 'create', payload: { month } });

  for (const { id, userId } of await demo.listRecords('incentivesByMonth', month)) {
    if (userId === paidUser.id || userId === approvedUser.id) {
      await demo.updateRecord(demo.manager, 'incentive', { id, status: 'approved' });
    }
    if (userId === paidUser.id) {
      await demo.updateRecord(demo.admin, 'incentive', { id, status: 'paid' });
    }
  }
}

async function reduceToLowStock(demo) {
  for (const [name, lowStockQty] of Object.entries(LOW_STOCK_QTY_BY_NAME)) {
    const product = await demo.getRecord('product', requireByName(demo.products, name).id);
    if (product.stockQty === lowStockQty) continue;
    await demo.createRecord(demo.manager, 'stockMove', {
      productId: product.id,
      qtyDelta: lowStockQty - product.stockQty,
      reason: 'adjust',
      note: 'Old batch sent back to the depot',
    });
  }
}

async function sellBeyondStock(demo, shift) {
  const visit = { ...shift, shop: requireByName(demo.shops, 'Hotel Sagar') };
  const product = requireByName(demo.products, 'Nilvi Tea Gold 250 g');
  const lines = [await buildLine(demo, visit, product, { qty: 50 })];
  const fields = {
    ...buildEntryPayload(demo, visit),
    type: 'market_only',
    lines,
    roundsToRupee: true,
  };
  const payload = { ...fields, ...buildCashPayment(fields) };
  await demo.pushItem(shift.user, { entity: 'sale', op: 'create', payload }, 'INSUFFICIENT_STOCK');
}

async function sellBeyondCreditLimit(demo, shift) {
  const visit = { ...shift, shop: requireByName(demo.shops, 'श्री बालाजी प्रोविजन') };
  const payload = { ...(await buildUsualSale(demo, visit)), ...ON_CREDIT };
  const item = { entity: 'sale', op: 'create', payload };
  await demo.pushItem(shift.user, item, 'CREDIT_LIMIT_EXCEEDED');
}

/** Leaves today's alerts and day book assignments unread. */
async function markOldNotificationsRead(demo, today) {
  for (const { id, userId, kind, at } of await demo.listAllRecords('notification')) {
    if (toIndiaDate(at) === today && kind !== 'order_update') continue;
    const user = await demo.getRecord('user', userId);
    await demo.updateRecord(user, 'notification', { id, read: true });
  }
}

/** Simulates a morning's work up to `now`. The van driver has not checked in yet. */
export async function simulateToday(demo, now) {
  const today = toIndiaDate(now);
  const morning = getMorningInterval(now);
  const getSubinterval = (startFraction, endFraction) => ({
    startTime: interpolateTime(morning, startFraction),
    endTime: interpolateTime(morning, endFraction),
  });

  demo.clock.now = morning.startTime;
  await replenishStock(demo);
  await processIncentives(demo, addMonths(getMonth(today), -1));
  const shifts = await assignDayBooks(demo, today);

  const checks = demo.salespeople.map((user, index) => ({
    user,
    kind: 'in',
    isRemote: index === 2,
  }));
  await runDuringInterval(demo, getSubinterval(0, 0.1), [checks], recordAttendance);
  const visitLists = VISITED_SHOP_COUNTS.map((shopCount, index) =>
    listVisits(demo, shifts[index]).slice(0, shopCount),
  );
  await runDuringInterval(demo, getSubinterval(0.15, 0.9), visitLists, visitShop);

  await reduceToLowStock(demo);
  demo.clock.now = interpolateTime(morning, 0.92);
  await sellBeyondCreditLimit(demo, shifts[0]);
  demo.clock.now = interpolateTime(morning, 0.97);
  await sellBeyondStock(demo, shifts[0]);
  await markOldNotificationsRead(demo, today);
}
