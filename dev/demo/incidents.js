import { isOverCreditLimit } from '@pheri/domain/balances/creditLimit.js';
import { getUnbookedQty } from '@pheri/domain/stock/stockLevels.js';
import { buildCashPayment, buildEntryPayload, buildUsualSale, ON_CREDIT } from './salePayloads.js';

export const ADJUSTMENT_PAISE = 4000;
const EXCESSIVE_DISCOUNT_BP = 1500;

async function createCashSale(demo, visit) {
  const fields = await buildUsualSale(demo, visit);
  await demo.createRecord(visit.user, 'sale', { ...fields, ...buildCashPayment(fields) });
  return fields;
}

async function cancelWithRefund(demo, visit) {
  const { id } = await createCashSale(demo, visit);
  await demo.updateRecord(demo.manager, 'sale', { id, status: 'cancelled', reason: 'Wrong shop' });
}

async function cancelAndRebill(demo, visit) {
  const { id, type, lines } = await createCashSale(demo, visit);
  await demo.updateRecord(demo.manager, 'sale', {
    id,
    status: 'cancelled',
    reason: 'One item billed by mistake',
    keepPaymentAsAdvance: true,
  });
  const fields = { ...buildEntryPayload(demo, visit), ...ON_CREDIT, type, lines: lines.slice(1) };
  await demo.createRecord(visit.user, 'sale', fields);
}

async function returnInvoicedGoods(demo, visit, { isSaleable, reason }) {
  const { customerId, ...entryFields } = buildEntryPayload(demo, visit);
  const openSales = await demo.listRecords('openSalesByCustomer', customerId);
  const sale =
    openSales.find(({ status, creditedPaise }) => status === 'delivered' && creditedPaise === 0) ??
    (await createCashSale(demo, visit));
  // Damaged goods may be worth more than staff can write off.
  await demo.createRecord(isSaleable ? visit.user : demo.manager, 'creditNote', {
    ...entryFields,
    saleId: sale.id,
    reason,
    lines: [{ lineIndex: 0, qty: Math.ceil(sale.lines[0].qty / 2), isSaleable }],
  });
}

const returnUnsoldGoods = (demo, visit) =>
  returnInvoicedGoods(demo, visit, { isSaleable: true, reason: 'Not selling' });

const returnDamagedGoods = (demo, visit) =>
  returnInvoicedGoods(demo, visit, { isSaleable: false, reason: 'Packs torn in the van' });

async function returnUninvoicedGoods(demo, visit) {
  const [{ id: productId, pricePaise, taxRateBp, priceIncludesTax }] = visit.shop.usualProducts;
  const line = { productId, unitPricePaise: pricePaise, taxRateBp, priceIncludesTax };
  await demo.createRecord(demo.manager, 'creditNote', {
    ...buildEntryPayload(demo, visit),
    reason: 'Expired stock from an old bill',
    lines: [{ ...line, qty: 4, isSaleable: false }],
  });
}

async function adjustCredit(demo, visit) {
  await demo.createRecord(visit.user, 'collection', {
    ...buildEntryPayload(demo, visit),
    mode: 'credit',
    amountPaise: ADJUSTMENT_PAISE,
    reference: 'Rate difference on the last bill',
  });
}

/** Reverses the latest earlier cheque whose amount the shop can owe again within its limit. */
async function bounceCheque(demo, { dayBook }) {
  for (const { id, date, customerId, amountPaise } of demo.cheques.splice(0).reverse()) {
    const customer = await demo.getRecord('customer', customerId);
    const exceedsLimit = isOverCreditLimit(customer, customer.balancePaise + amountPaise);
    if (date === dayBook.date || exceedsLimit) continue;
    const reason = 'Cheque bounced: insufficient funds';
    await demo.updateRecord(demo.manager, 'collection', { id, status: 'reversed', reason });
    return;
  }
}

async function approveLargeDiscount(demo, visit) {
  const fields = await buildUsualSale(demo, visit);
  const lines = fields.lines.map((line) => ({ ...line, discountBp: EXCESSIVE_DISCOUNT_BP }));
  const payload = { ...fields, lines, ...buildCashPayment({ lines }) };
  const item = { entity: 'sale', op: 'create', payload };
  const id = await demo.pushItem(visit.user, item, 'DISCOUNT_NOT_ALLOWED');
  const reason = 'Agreed for the shop’s anniversary';
  await demo.updateRecord(demo.manager, 'reviewItem', { id, status: 'accepted', reason });
}

async function writeOffDamagedStock(demo, { shop }) {
  const product = await demo.getRecord('product', shop.usualProducts[0].id);
  const qty = Math.min(3, getUnbookedQty(product));
  if (qty === 0) return;
  await demo.createRecord(demo.manager, 'stockMove', {
    productId: product.id,
    qtyDelta: -qty,
    reason: 'adjust',
    note: 'Damaged in the godown',
  });
}

/** The less common events. Each takes `(demo, visit)` for a shop that owes `ADJUSTMENT_PAISE` or more. */
export const INCIDENTS = [
  cancelWithRefund,
  returnUnsoldGoods,
  adjustCredit,
  cancelAndRebill,
  returnUninvoicedGoods,
  bounceCheque,
  approveLargeDiscount,
  returnDamagedGoods,
  writeOffDamagedStock,
];
