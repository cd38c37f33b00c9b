import { resolveEntryTime } from '../business/entryTime.js';
import { assertNewId, requireRecord } from '../common/records.js';
import { issueCreditNote } from '../creditNotes/issueCreditNote.js';
import { priceReturn } from '../creditNotes/priceReturn.js';
import { findDayBook } from '../dayBooks/dayBookAccess.js';
import { requireCustomerOnRoute } from '../routes/assignedRoutes.js';
import { changeBookedQty, moveStock } from '../stock/moveStock.js';
import { checkStock } from '../stock/stockLevels.js';
import { assertSaleStatus } from './saleChecks.js';
import { sumQtyByProduct } from './saleQuantities.js';

/** The `reason` of the credit note for goods refused at delivery. */
export const REFUSAL_REASON = 'Refused at delivery';

/** Takes the order's goods out of stock, except refused goods that can be sold again. */
async function dispatchStock(repository, context, sale, refusedLines) {
  const saleableLines = refusedLines.filter((line) => line.isSaleable);
  const retainedQtyByProductId = sumQtyByProduct(saleableLines);

  for (const [productId, orderedQty] of sumQtyByProduct(sale.lines)) {
    const qty = orderedQty - (retainedQtyByProductId.get(productId) ?? 0);
    checkStock(context, await requireRecord(repository, 'product', productId), qty);
    await changeBookedQty(repository, productId, -orderedQty);
    const move = {
      productId,
      qtyDelta: -qty,
      reason: 'sale',
      refId: sale.id,
      at: sale.deliveredAt,
    };
    await moveStock(repository, context, move);
  }
}

export async function deliverSale(repository, { refusedLines = [], ...payload }, context) {
  const order = await requireRecord(repository, 'sale', payload.id);
  const customer = await requireCustomerOnRoute(repository, context, order.customerId);
  assertSaleStatus(order, ['confirmed']);
  const { time, date } = await resolveEntryTime(
    repository,
    context,
    payload.occurredAt,
    order.date,
  );
  const refusal = refusedLines.length > 0 ? priceReturn(order, refusedLines) : null;

  const sale = { ...order, status: 'delivered', deliveredAt: time, deliveredBy: context.user.id };
  if (payload.signatureKey) {
    sale.orderSignatureKey = order.signatureKey;
    sale.signatureKey = payload.signatureKey;
  }
  await dispatchStock(repository, context, sale, refusal?.lines ?? []);
  sale.overrides = [...order.overrides, ...context.overrides];
  repository.putRecord('sale', sale);

  await context.sendNotification({
    type: 'saleDelivered',
    userId: sale.createdBy,
    refId: sale.id,
    params: { invoiceNo: sale.invoiceNo, customerName: sale.customerName },
  });
  if (!refusal) return {};

  await assertNewId(repository, 'creditNote', context.clientId);
  return issueCreditNote(repository, context, {
    // The item's clientId is known to both the phone and the server, so both use the same id.
    id: context.clientId,
    sale,
    customer,
    dayBook: await findDayBook(repository, context.user.id, date),
    time,
    date,
    credit: refusal,
    reason: REFUSAL_REASON,
  });
}
