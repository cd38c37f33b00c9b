import { sortBy } from '@pheri/domain/common/lists.js';
import { getDayBookRouteIds } from '@pheri/domain/routes/assignedRoutes.js';
import { getUnbookedQty } from '@pheri/domain/stock/stockLevels.js';
import { BUSINESS_SETTINGS } from './businessProfile.js';
import { getFullStockQty } from './createCatalog.js';

const DEGREES_PER_METRE = 0.000009;

/** Returns a visit, `{ user, dayBook, shop }`, for each shop on the routes of `shift`, in order. */
export function listVisits(demo, shift) {
  const routeIds = getDayBookRouteIds(shift.dayBook);
  const shops = demo.shops.filter((shop) => routeIds.includes(shop.routeId));
  return shops.map((shop) => ({ ...shift, shop }));
}

/** Returns the time at `fraction`, from 0 to 1, of the interval from `startTime` to `endTime`. */
export function interpolateTime({ startTime, endTime }, fraction) {
  const durationMs = Date.parse(endTime) - Date.parse(startTime);
  return new Date(Date.parse(startTime) + durationMs * fraction).toISOString();
}

/**
 * Spreads the items of each list in `itemLists` over `interval`, and calls `handleItem(demo, item)`
 * for all of them in time order with the clock set, so that document numbers follow the clock.
 */
export async function runDuringInterval(demo, interval, itemLists, handleItem) {
  const events = itemLists.flatMap((items) =>
    items.map((item, index) => ({
      item,
      fraction: (index + demo.random.getFraction()) / items.length,
    })),
  );
  for (const { item, fraction } of sortBy(events, (event) => event.fraction)) {
    demo.clock.now = interpolateTime(interval, fraction);
    await handleItem(demo, item);
  }
}

/** Records a check at the office or, with `isRemote`, too far from it to be verified. */
export function recordAttendance(demo, { user, kind, isRemote }) {
  const { random } = demo;
  const northOffsetM = isRemote ? random.getInteger(1800, 2600) : random.getInteger(-60, 60);
  return demo.createRecord(user, 'attendance', {
    kind,
    at: demo.clock.now,
    lat: BUSINESS_SETTINGS.officeLat + northOffsetM * DEGREES_PER_METRE,
    lng: BUSINESS_SETTINGS.officeLng + random.getInteger(-60, 60) * DEGREES_PER_METRE,
    accuracyM: random.getInteger(6, 35),
  });
}

/** Receives every product of which less than half of the full stock is unbooked. */
export async function replenishStock(demo) {
  const lines = [];
  for (const { id } of demo.products) {
    const product = await demo.getRecord('product', id);
    const qty = getFullStockQty(product) / 2;
    if (getUnbookedQty(product) < qty) lines.push({ productId: id, qty });
  }
  if (lines.length === 0) return;
  const note = `Depot challan ${demo.random.getInteger(1000, 9999)}`;
  const payload = { id: demo.random.createId(), note, lines };
  await demo.pushItem(demo.manager, { entity: 'stockReceipt', op: 'create', payload });
}
