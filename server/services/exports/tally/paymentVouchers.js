import { listPayments } from '@pheri/domain/collections/payments.js';
import {
  buildLedgerEntry,
  buildPartyEntry,
  buildVoucher,
  CREDIT,
  DEBIT,
  listPaidBills,
} from './voucherParts.js';

const RECEIPT_NUMBER_LENGTH = 12;

const MODE_LABELS = {
  cash: 'Cash',
  upi: 'UPI',
  cheque: 'Cheque',
  bank: 'Bank transfer',
  credit: 'Credit adjustment',
};

/** Collections have no series, so a voucher takes the end of the collection's id. */
const getReceiptNumber = (collection) => collection.id.slice(-RECEIPT_NUMBER_LENGTH).toUpperCase();

function getVoucherTypeName(names, { mode, amountPaise }) {
  if (mode === 'credit') return names.journalVoucherType;
  return amountPaise > 0 ? names.receiptVoucherType : names.paymentVoucherType;
}

function getModeLedgerName(names, mode) {
  if (mode === 'credit') return names.writeOffLedger;
  return mode === 'cash' ? names.cashLedger : names.bankLedger;
}

/** Returns the voucher of a `listPayments` row. */
function buildPaymentVoucher({ names, parties }, payment, { number, bills = [], remark }) {
  const { recordId, kind, mode, reference, amountPaise, date } = payment;
  const party = parties.get(payment.customerId);
  // One record can give several vouchers, and each needs its own id.
  const remoteId = kind === 'collection' ? recordId : `${recordId}-${kind}`;
  const typeName = getVoucherTypeName(names, payment);
  const sign = amountPaise > 0 ? CREDIT : DEBIT;

  return buildVoucher(
    { remoteId, typeName, number, date, party, isInvoice: false },
    {
      NARRATION: [MODE_LABELS[mode], reference, remark].filter(Boolean).join(', '),
      'ALLLEDGERENTRIES.LIST': [
        buildPartyEntry(party, { sign, amountPaise: Math.abs(amountPaise), bills }),
        buildLedgerEntry(getModeLedgerName(names, mode), -amountPaise),
      ],
    },
  );
}

export function buildSaleReceiptVoucher(masters, sale) {
  const { invoiceNo, paidPaise, status } = sale;
  const [payment] = listPayments({ sales: [sale], collections: [] });
  const bills =
    status === 'cancelled' ? [] : [{ type: 'Agst Ref', invoiceNo, amountPaise: paidPaise }];
  return buildPaymentVoucher(masters, payment, { number: invoiceNo, bills });
}

export function buildRefundVoucher(masters, sale) {
  const [, refund] = listPayments({ sales: [sale], collections: [] });
  const remark = `refunded: ${sale.cancelReason}`;
  return buildPaymentVoucher(masters, refund, { number: sale.invoiceNo, remark });
}

export function buildCollectionVoucher(masters, collection, invoicesById) {
  const [payment] = listPayments({ sales: [], collections: [collection] });
  const bills = listPaidBills(collection, invoicesById);
  return buildPaymentVoucher(masters, payment, { number: getReceiptNumber(collection), bills });
}

export function buildReversalVoucher(masters, collection) {
  const [, reversal] = listPayments({ sales: [], collections: [collection] });
  return buildPaymentVoucher(masters, reversal, {
    number: `${getReceiptNumber(collection)}-R`,
    remark: `reversed: ${collection.reversalReason}`,
  });
}
