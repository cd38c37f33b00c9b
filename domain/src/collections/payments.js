import { sumBy } from '../common/lists.js';

function buildPayment(entry, fields) {
  const { id, dayBookId, employeeId, routeId, customerId, customerName, date, createdAt } = entry;
  return {
    recordId: id,
    dayBookId,
    employeeId,
    routeId,
    customerId,
    customerName,
    date,
    time: createdAt,
    ...fields,
  };
}

function listSalePayments(sale) {
  if (sale.paidPaise === 0) return [];
  const payment = buildPayment(sale, {
    kind: 'sale',
    mode: sale.paymentMode,
    reference: sale.paymentReference,
    amountPaise: sale.paidPaise,
  });
  if (sale.refundedPaise === 0) return [payment];

  const refund = {
    ...payment,
    kind: 'refund',
    amountPaise: -sale.refundedPaise,
    date: sale.cancelledDate,
    time: sale.cancelledAt,
    dayBookId: sale.refundDayBookId,
    employeeId: sale.refundEmployeeId,
  };
  return [payment, refund];
}

function listCollectionPayments(collection) {
  const { mode, reference, amountPaise } = collection;
  const payment = buildPayment(collection, { kind: 'collection', mode, reference, amountPaise });
  if (collection.status !== 'reversed') return [payment];

  const reversal = {
    ...payment,
    kind: 'reversal',
    amountPaise: -amountPaise,
    date: collection.reversedDate,
    time: collection.reversedAt,
    dayBookId: collection.reversalDayBookId,
  };
  return [payment, reversal];
}

/**
 * Returns a row for each payment with a sale and each collection, and a negative row, on its own
 * date, for each refund and reversal.
 */
export function listPayments({ sales, collections }) {
  return [...sales.flatMap(listSalePayments), ...collections.flatMap(listCollectionPayments)];
}

/** Totals `{ mode, amountPaise }` rows. Credit adjustments are not part of `receivedPaise`. */
export function sumPayments(payments) {
  const sumMode = (mode) => sumBy(payments, (row) => (row.mode === mode ? row.amountPaise : 0));
  const [cashPaise, upiPaise, chequePaise, bankPaise] = ['cash', 'upi', 'cheque', 'bank'].map(
    sumMode,
  );
  return {
    cashPaise,
    upiPaise,
    chequePaise,
    bankPaise,
    receivedPaise: cashPaise + upiPaise + chequePaise + bankPaise,
    adjustmentPaise: sumMode('credit'),
  };
}
