import { formatMoney } from '@pheri/domain/common/money.js';
import { REFUSAL_REASON } from '@pheri/domain/sales/deliverSale.js';
import { calculateGstBreakdown } from '@pheri/domain/sales/gstBreakdown.js';
import { summarizeSettlement } from '@pheri/domain/sales/summarizeSettlement.js';

// The wording that an invoice or credit note has both on the screen and on paper.

function buildAmountLine(label, amountPaise) {
  return { label, value: formatMoney(amountPaise) };
}

function buildOptionalLine(label, amountPaise) {
  return amountPaise !== 0 && buildAmountLine(label, amountPaise);
}

/** Returns the paid quantity of a sale line: '2 cases' or '6 pcs'. */
export function describeLineQty(t, { qty, isCase, unit }) {
  return isCase ? t('common.cases', { count: qty }) : `${qty} ${unit}`;
}

export function describeFreeGoods(t, { freeQty, unit }) {
  return freeQty > 0 && t('invoices.freeGoods', { freeQty, unit });
}

export function describeTradeDiscount(t, { discountBp }) {
  return discountBp > 0 && t('invoices.tradeDiscount', { discountBp });
}

export function describeTaxRate(t, { taxRateBp, priceIncludesTax }) {
  return priceIncludesTax
    ? t('invoices.includedTaxRate', { taxRateBp })
    : t('invoices.taxRate', { taxRateBp });
}

export function describeCondition(t, { isSaleable }) {
  return isSaleable ? t('returns.conditions.saleable') : t('returns.conditions.damaged');
}

export function describeReturnReason(t, { reason }) {
  return reason === REFUSAL_REASON ? t('returns.refusedAtDelivery') : reason;
}

/** Returns the `{ label, field }` of each tax that applies to a GST `breakdown`. */
export function listTaxes({ isInterState, usesUtgst }) {
  if (isInterState) return [{ label: 'IGST', field: 'igstPaise' }];
  return [
    { label: 'CGST', field: 'cgstPaise' },
    { label: usesUtgst ? 'UTGST' : 'SGST', field: 'sgstPaise' },
  ];
}

/** Returns the `{ label, value, isTotal? }` lines of a sale or credit note, down to its total. */
export function listTotalLines(t, document) {
  const breakdown = calculateGstBreakdown(document);
  const taxLines =
    document.taxPaise === 0
      ? [buildAmountLine('GST', 0)]
      : listTaxes(breakdown).map(({ label, field }) => buildAmountLine(label, breakdown[field]));

  return [
    buildAmountLine(t('invoices.taxableValue'), breakdown.taxablePaise),
    ...taxLines,
    buildOptionalLine(t('invoices.cashDiscount'), -document.discountPaise),
    buildOptionalLine(t('invoices.roundOff'), breakdown.roundOffPaise),
    { ...buildAmountLine(t('common.total'), document.totalPaise), isTotal: true },
  ].filter(Boolean);
}

/** Returns the lines that lead from the total of `sale` to its balance. */
export function listSettlementLines(t, sale, creditNotes) {
  const paidLine = buildAmountLine(t(`invoices.paidBy.${sale.paymentMode}`), sale.paidPaise);
  if (sale.status === 'cancelled') {
    return [
      paidLine,
      buildOptionalLine(t('invoices.refunded'), sale.refundedPaise),
      buildOptionalLine(t('invoices.keptAsAdvance'), sale.paidPaise - sale.refundedPaise),
    ].filter(Boolean);
  }

  const settlement = summarizeSettlement(sale, creditNotes);
  return [
    paidLine,
    buildOptionalLine(t('invoices.paidFromAccount'), settlement.accountCreditPaise),
    buildOptionalLine(t('invoices.collectedSince'), settlement.collectedPaise),
    buildOptionalLine(t('invoices.returnedSince'), sale.creditedPaise),
    buildOptionalLine(t('invoices.movedToAccount'), -settlement.surplusPaise),
    {
      ...buildAmountLine(t('invoices.balance'), sale.balancePaise),
      valueTone: sale.balancePaise > 0 ? 'warning' : 'success',
    },
  ].filter(Boolean);
}
