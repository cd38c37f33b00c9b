import { settleCustomer } from '../balances/changeBalance.js';
import { issueInvoiceNumber } from '../business/documentNumbers.js';
import { assertNewId, getBusiness, requireRecord } from '../common/records.js';
import { beginEntry } from '../dayBooks/beginEntry.js';
import { addToExpectedCash } from '../dayBooks/dayBookCash.js';
import { checkActive } from '../review/overrides.js';
import { changeBookedQty, moveStock } from '../stock/moveStock.js';
import { canManage } from '../users/roles.js';
import { buildSaleLine } from './buildSaleLine.js';
import { checkStaffTerms } from './checkStaffTerms.js';
import { copyPartyFields } from './copyPartyFields.js';
import { calculateSaleTotals } from './saleAmounts.js';
import {
  assertValidTotals,
  checkCreditLimit,
  checkProductSaleable,
  checkStockOfProducts,
} from './saleChecks.js';
import { sumQtyByProduct } from './saleQuantities.js';

// Set by a later delivery, return or cancellation.
const LATER_EVENT_FIELDS = {
  orderSignatureKey: null,
  creditedPaise: 0,
  cancelledAt: null,
  cancelledDate: null,
  cancelledBy: null,
  cancelReason: null,
  refundedPaise: 0,
  refundDayBookId: null,
  refundEmployeeId: null,
};

async function buildLines(repository, context, payload, customer) {
  const lines = [];
  for (const payloadLine of payload.lines) {
    const product = await requireRecord(repository, 'product', payloadLine.productId);
    const line = buildSaleLine(payloadLine, product);
    checkProductSaleable(context, product, customer, line.isCase);
    lines.push({ id: lines.length + 1, saleId: payload.id, ...line });
  }
  return lines;
}

function buildSale({ payload, entryFields, lines, business, customer }) {
  const isDelivered = payload.type === 'market_only';
  const totals = calculateSaleTotals({
    lines,
    discountPaise: payload.discountPaise,
    roundsToRupee: payload.roundsToRupee ?? business.roundTotalsToRupee,
  });
  return {
    ...entryFields,
    ...copyPartyFields(business, customer),
    ...totals,
    ...LATER_EVENT_FIELDS,
    type: payload.type,
    status: isDelivered ? 'delivered' : 'confirmed',
    deliveredAt: isDelivered ? entryFields.createdAt : null,
    deliveredBy: isDelivered ? entryFields.createdBy : null,
    lines,
    paymentMode: payload.paymentMode,
    paymentReference: payload.paymentReference ?? null,
    paidPaise: payload.paidPaise,
    advancePaise: 0,
    balancePaise: totals.totalPaise - payload.paidPaise,
    note: payload.note ?? null,
    signatureKey: payload.signatureKey ?? null,
    receiptPhotoKey: payload.receiptPhotoKey ?? null,
  };
}

/** A Market Only sale takes its goods out of stock; a Market Order only books them. */
async function claimStock(repository, context, sale) {
  for (const [productId, qty] of sumQtyByProduct(sale.lines)) {
    if (sale.status === 'delivered') {
      const move = {
        productId,
        qtyDelta: -qty,
        reason: 'sale',
        refId: sale.id,
        at: sale.createdAt,
      };
      await moveStock(repository, context, move);
    } else {
      await changeBookedQty(repository, productId, qty);
    }
  }
}

async function chargeCustomer(repository, previous, sale) {
  if (sale.balancePaise === 0) return;
  const customer = { ...previous, balancePaise: previous.balancePaise + sale.balancePaise };
  repository.putRecord('customer', customer);
  const hadAdvance = previous.balancePaise < 0;
  if (hadAdvance) await settleCustomer(repository, customer);
}

export async function createSale(repository, payload, context) {
  await assertNewId(repository, 'sale', payload.id);
  const business = await getBusiness(repository, context);
  const { customer, entryFields } = await beginEntry(repository, context, payload);
  checkActive(context, 'customer', customer);

  const lines = await buildLines(repository, context, payload, customer);
  const sale = buildSale({ payload, entryFields, lines, business, customer });
  assertValidTotals(sale);
  if (!canManage(context.user)) {
    await checkStaffTerms(repository, context, { sale, customer, business });
  }
  await checkStockOfProducts(repository, context, sumQtyByProduct(lines));
  checkCreditLimit(context, customer, sale.balancePaise);

  const invoiceNo = await issueInvoiceNumber(repository, context);
  repository.putRecord('sale', { ...sale, invoiceNo, overrides: context.overrides });
  await claimStock(repository, context, sale);
  await chargeCustomer(repository, customer, sale);
  await addToExpectedCash(repository, sale.dayBookId, sale.paymentMode, sale.paidPaise);

  if (sale.type === 'market_order') {
    const params = { customerName: customer.name, totalPaise: sale.totalPaise };
    await context.sendNotification({ type: 'orderBooked', refId: sale.id, params });
  }
  return { invoiceNo };
}
