import { listPayments, sumPayments } from '../collections/payments.js';
import { groupBy } from '../common/lists.js';
import { getPaidPieceQty } from '../sales/saleQuantities.js';
import { joinKey } from '../sync/queries.js';
import { filterEntries } from './filterEntries.js';

// These turn records into the partial sums that the server reads with SQL.

const isUncancelled = (sale) => sale.status !== 'cancelled';
const listCountedSales = (sales, filter) => filterEntries(sales, filter).filter(isUncancelled);
const listLines = (documents) => documents.flatMap((document) => document.lines);
const getLineValuePaise = (line) => line.lineTotalPaise + line.taxPaise;

function buildSums({ date, employeeId, routeId }, fields) {
  return { date, employeeId, routeId, ...fields };
}

// An employee has one day book a date, so this counts a customer once in a day book.
function getVisitKey({ date, employeeId, routeId, customerId }) {
  return joinKey(date, employeeId, routeId, customerId);
}

function listVisitSums({ sales, collections, visits }, filter) {
  const entries = filterEntries(sales.concat(collections, visits), filter);
  const dayBookEntries = entries.filter((entry) => entry.dayBookId);
  const soldKeys = new Set(listCountedSales(sales, filter).map(getVisitKey));
  return Array.from(groupBy(dayBookEntries, getVisitKey), ([key, [entry]]) =>
    buildSums(entry, { visitCount: 1, soldVisitCount: soldKeys.has(key) ? 1 : 0 }),
  );
}

export function listSaleSums({ sales, creditNotes }, filter) {
  const saleSums = listCountedSales(sales, filter).map((sale) =>
    buildSums(sale, {
      saleCount: 1,
      marketOrderCount: sale.type === 'market_order' ? 1 : 0,
      marketOrderPaise: sale.type === 'market_order' ? sale.totalPaise : 0,
      totalPaise: sale.totalPaise,
    }),
  );
  const returnSums = filterEntries(creditNotes, filter).map((creditNote) =>
    buildSums(creditNote, { returnPaise: creditNote.totalPaise }),
  );
  return saleSums.concat(returnSums);
}

export function listPerformanceSums(records, filter) {
  const paymentSums = filterEntries(listPayments(records), filter).map((payment) =>
    buildSums(payment, { receivedPaise: sumPayments([payment]).receivedPaise }),
  );
  return listSaleSums(records, filter).concat(paymentSums, listVisitSums(records, filter));
}

export function listAttendanceSums({ attendance }, { from, to, employeeId }) {
  const sums = attendance
    .filter((check) => check.kind === 'in')
    .map(({ date, userId }) => ({ date, employeeId: userId, presentDayCount: 1 }));
  return filterEntries(sums, { from, to, employeeId });
}

export function listProductSums({ sales, creditNotes }, filter) {
  const saleSums = listLines(listCountedSales(sales, filter)).map((line) => ({
    productId: line.productId,
    soldQty: getPaidPieceQty(line),
    freeQty: line.freeQty,
    totalPaise: getLineValuePaise(line),
  }));
  const returnSums = listLines(filterEntries(creditNotes, filter)).map((line) => ({
    productId: line.productId,
    returnedQty: line.qty,
    returnPaise: getLineValuePaise(line),
  }));
  return saleSums.concat(returnSums);
}
