import { NO_ORDER_REASONS } from '@pheri/domain/visits/visitSchemas.js';
import {
  buildEntryPayload,
  buildUpiReference,
  buildUsualSale,
  choosePayment,
  floorToHundredRupees,
} from './salePayloads.js';

// A repeated mode is chosen more often.
const SMALL_PAYMENT_MODES = ['cash', 'cash', 'upi'];
const LARGE_PAYMENT_MODES = ['cash', 'upi', 'cheque', 'cheque', 'bank'];
const MIN_LARGE_PAYMENT_PAISE = 400_000;
const ORDER_NOTES = ['Deliver before noon', 'Call before delivery', 'Wants the newest batch'];

const REFERENCE_BUILDERS = {
  cash: () => null,
  upi: buildUpiReference,
  cheque: (random) => String(random.getInteger(100_000, 999_999)),
  bank: (random) => `NEFT${random.getInteger(10_000_000, 99_999_999)}`,
};

export async function deliverOrders(demo, { user, shop }) {
  for (const order of demo.openOrders) {
    if (order.customerId !== shop.id) continue;
    const isPartlyRefused = demo.random.getBoolean(0.04);
    const refusedLines = isPartlyRefused ? [{ lineIndex: 0, qty: order.lines[0].qty }] : [];
    await demo.updateRecord(user, 'sale', { id: order.id, status: 'delivered', refusedLines });
    demo.openOrders.delete(order);
  }
}

/** Returns the collection, or undefined if the shop pays nothing on this visit. */
export async function collectDues(demo, visit) {
  const { random } = demo;
  if (!random.getBoolean(visit.shop.collectionProbability)) return undefined;
  const { balancePaise } = await demo.getRecord('customer', visit.shop.id);
  const amountPaise = random.getBoolean(0.3)
    ? balancePaise
    : floorToHundredRupees(balancePaise / 2);
  if (amountPaise <= 0) return undefined;

  const isLarge = amountPaise >= MIN_LARGE_PAYMENT_PAISE;
  const mode = random.pickItem(isLarge ? LARGE_PAYMENT_MODES : SMALL_PAYMENT_MODES);
  const collection = await demo.createRecord(visit.user, 'collection', {
    ...buildEntryPayload(demo, visit),
    amountPaise,
    mode,
    reference: REFERENCE_BUILDERS[mode](random),
  });
  if (mode === 'cheque') demo.cheques.push(collection);
  return collection;
}

async function sellUsualProducts(demo, visit) {
  const { random } = demo;
  const isOrder = random.getBoolean(visit.shop.orderProbability);
  const fields = await buildUsualSale(demo, visit, isOrder ? 'market_order' : 'market_only');
  const sale = await demo.createRecord(visit.user, 'sale', {
    ...fields,
    ...(await choosePayment(demo, visit.shop, fields)),
    note: isOrder && random.getBoolean(0.2) ? random.pickItem(ORDER_NOTES) : null,
  });
  if (isOrder) demo.openOrders.add(sale);
}

function recordNoOrder(demo, visit) {
  const reason = demo.random.pickItem(NO_ORDER_REASONS);
  const note = reason === 'other' ? 'The shop is being painted' : null;
  return demo.createRecord(visit.user, 'visit', {
    ...buildEntryPayload(demo, visit),
    reason,
    note,
  });
}

/** Delivers, collects and sells at one shop, which then counts as visited. */
export async function visitShop(demo, visit) {
  await deliverOrders(demo, visit);
  const collection = await collectDues(demo, visit);
  if (demo.random.getBoolean(visit.shop.saleProbability)) await sellUsualProducts(demo, visit);
  else if (!collection) await recordNoOrder(demo, visit);
}
