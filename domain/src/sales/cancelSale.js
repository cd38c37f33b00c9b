import { changeBalance, releaseAllocations } from '../balances/changeBalance.js';
import { isDateLocked, resolveEntryTime } from '../business/entryTime.js';
import { getBusiness, requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { checkDayBookOpen, isDayBookOpenForItem } from '../dayBooks/dayBookAccess.js';
import { addToExpectedCash } from '../dayBooks/dayBookCash.js';
import { refuseUnlessOverridden } from '../review/overrides.js';
import { changeBookedQty, moveStock } from '../stock/moveStock.js';
import { canManage } from '../users/roles.js';
import { assertSaleStatus } from './saleChecks.js';
import { sumQtyByProduct } from './saleQuantities.js';

/** Returns whether `user` may cancel `sale` or, as staff, ask a manager to. */
export function canRequestCancellation(user, sale) {
  return canManage(user) || sale.employeeId === user.id;
}

function assertCanBeCancelled(business, sale) {
  assertSaleStatus(sale, ['confirmed', 'delivered']);
  if (sale.lines.some((line) => line.returnedQty > 0)) {
    throw new RuleError('INVALID_STATE', `sale ${sale.id} has a credit note`, {
      cause: 'hasCreditNote',
    });
  }
  if (isDateLocked(business, sale.date)) {
    const message = `date ${sale.date} is not after lockedThroughDate ${business.lockedThroughDate}`;
    throw new RuleError('INVALID_STATE', message, { cause: 'periodLocked' });
  }
}

async function restoreStock(repository, context, sale, time) {
  for (const [productId, qty] of sumQtyByProduct(sale.lines)) {
    if (sale.status === 'delivered') {
      const move = { productId, qtyDelta: qty, reason: 'cancel', refId: sale.id, at: time };
      await moveStock(repository, context, move);
    } else {
      await changeBookedQty(repository, productId, -qty);
    }
  }
}

/** The refund comes out of the day book while it is open, and after that from the canceller. */
function buildRefundFields(context, dayBook, refundedPaise) {
  if (refundedPaise === 0) return {};
  if (isDayBookOpenForItem(context, dayBook)) {
    return { refundedPaise, refundDayBookId: dayBook.id, refundEmployeeId: dayBook.employeeId };
  }
  return { refundedPaise, refundDayBookId: null, refundEmployeeId: context.user.id };
}

export async function cancelSale(repository, payload, context) {
  const previous = await requireRecord(repository, 'sale', payload.id);
  if (!canRequestCancellation(context.user, previous)) {
    throw new RuleError('FORBIDDEN', `sale ${previous.id} belongs to another employee`);
  }
  assertCanBeCancelled(await getBusiness(repository, context), previous);
  if (!canManage(context.user)) {
    const message = `Role staff needs approval to cancel sale ${previous.id}`;
    refuseUnlessOverridden(context, new RuleError('CANCELLATION_NOT_ALLOWED', message));
  }
  const dayBook = await requireRecord(repository, 'dayBook', previous.dayBookId);
  if (previous.status === 'delivered') checkDayBookOpen(context, dayBook);

  const { time, date } = await resolveEntryTime(
    repository,
    context,
    payload.occurredAt,
    previous.date,
  );
  const sale = {
    ...previous,
    ...buildRefundFields(context, dayBook, payload.keepPaymentAsAdvance ? 0 : previous.paidPaise),
    status: 'cancelled',
    advancePaise: 0,
    balancePaise: 0,
    cancelledAt: time,
    cancelledDate: date,
    cancelledBy: context.user.id,
    cancelReason: payload.reason,
    overrides: [...previous.overrides, ...context.overrides],
  };
  repository.putRecord('sale', sale);

  await restoreStock(repository, context, previous, time);
  await releaseAllocations(repository, sale.id);
  await changeBalance(repository, sale.customerId, sale.refundedPaise - sale.totalPaise);
  await addToExpectedCash(repository, sale.refundDayBookId, sale.paymentMode, -sale.refundedPaise);
  await context.sendNotification({
    type: 'saleCancelled',
    userId: sale.createdBy,
    refId: sale.id,
    params: { invoiceNo: sale.invoiceNo, customerName: sale.customerName, reason: payload.reason },
  });
}
