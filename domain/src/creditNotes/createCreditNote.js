import { resolveEntryTime } from '../business/entryTime.js';
import { assertNewId, requireRecord } from '../common/records.js';
import { findDayBook, requireOwnDayBook, startDayBook } from '../dayBooks/dayBookAccess.js';
import { requireCustomerOnRoute } from '../routes/assignedRoutes.js';
import { assertAmountWithinLimit, buildSaleLine } from '../sales/buildSaleLine.js';
import { calculateSaleTotals } from '../sales/saleAmounts.js';
import { assertSaleStatus } from '../sales/saleChecks.js';
import { sumQtyByProduct } from '../sales/saleQuantities.js';
import { moveStock } from '../stock/moveStock.js';
import { issueCreditNote } from './issueCreditNote.js';
import { copyGoodsFields, priceReturn } from './priceReturn.js';

/**
 * A return that names a closed day book goes to that employee's day book of `date`, if there
 * is one. Otherwise every past day book would add to what staff may write off.
 */
async function findReturnDayBook(repository, context, dayBookId, date) {
  if (!dayBookId) return findDayBook(repository, context.user.id, date);
  const namedDayBook = await requireOwnDayBook(repository, context, dayBookId);
  if (namedDayBook.status !== 'closed') return namedDayBook;
  return (await findDayBook(repository, namedDayBook.employeeId, date)) ?? namedDayBook;
}

async function acceptReturnedGoods(repository, context, payload, { sale, customer, credit }) {
  const { id, reason, createdAt, dayBookId } = payload;
  const { time, date } = await resolveEntryTime(repository, context, createdAt, sale?.date);
  const dayBook = await findReturnDayBook(repository, context, dayBookId, date);
  if (dayBook) startDayBook(repository, dayBook, time);

  const saleableLines = credit.lines.filter((line) => line.isSaleable);
  for (const [productId, qtyDelta] of sumQtyByProduct(saleableLines)) {
    const move = { productId, qtyDelta, reason: 'return', refId: id, at: time };
    await moveStock(repository, context, move);
  }
  return issueCreditNote(repository, context, {
    id,
    sale,
    customer,
    dayBook,
    time,
    date,
    credit,
    reason,
  });
}

export async function createInvoicedReturn(repository, payload, context) {
  await assertNewId(repository, 'creditNote', payload.id);
  const sale = await requireRecord(repository, 'sale', payload.saleId);
  const customer = await requireCustomerOnRoute(repository, context, sale.customerId);
  assertSaleStatus(sale, ['delivered']);

  const credit = priceReturn(sale, payload.lines);
  return acceptReturnedGoods(repository, context, payload, { sale, customer, credit });
}

/** Credits goods that no invoice in Pheri covers, at the prices in the payload. */
export async function createUninvoicedReturn(repository, payload, context) {
  await assertNewId(repository, 'creditNote', payload.id);
  const customer = await requireRecord(repository, 'customer', payload.customerId);

  const lines = [];
  for (const { isSaleable, ...payloadLine } of payload.lines) {
    const product = await requireRecord(repository, 'product', payloadLine.productId);
    const line = buildSaleLine(payloadLine, product);
    const { qty, lineTotalPaise, taxPaise } = line;
    lines.push({
      ...copyGoodsFields(line),
      lineIndex: null,
      qty,
      isSaleable,
      lineTotalPaise,
      taxPaise,
    });
  }
  const totals = calculateSaleTotals({ lines: payload.lines });
  assertAmountWithinLimit('totalPaise', totals.totalPaise);

  return acceptReturnedGoods(repository, context, payload, { customer, credit: { lines, totals } });
}
