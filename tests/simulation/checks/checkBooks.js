import assert from 'node:assert/strict';
import { sumBy } from '@pheri/domain/common/lists.js';

// Each running total is compared with a sum over the documents. No handler is used.

const filterBy = (records, field, value) => records.filter((record) => record[field] === value);
const sumField = (records, field) => sumBy(records, (record) => record[field]);
const countPieces = (line) => line.qty * (line.isCase ? line.unitsPerCase : 1) + line.freeQty;

function assertField(record, field, expected) {
  const message = `${field} of ${record.id} is ${record[field]}, expected ${expected}`;
  assert.ok(record[field] === expected, message);
}

/** No advance is used twice, and a customer never has both an unused advance and a debt. */
function checkSettlement({ id, openingBalancePaise }, sales, credits) {
  const allocations = credits.flatMap((credit) => credit.allocations);
  const openingPaidPaise = sumField(filterBy(allocations, 'saleId', null), 'amountPaise');
  assert.ok(openingPaidPaise <= Math.max(0, openingBalancePaise), `Opening of ${id} is overpaid`);

  const cancelledSales = filterBy(sales, 'status', 'cancelled');
  const keptPaise = sumField(cancelledSales, 'paidPaise') - sumField(sales, 'refundedPaise');
  const unusedKeptPaise = keptPaise - sumField(sales, 'advancePaise');
  assert.ok(unusedKeptPaise >= Math.min(0, openingBalancePaise), `An advance of ${id} is overused`);

  const openingDuePaise = openingBalancePaise - openingPaidPaise - unusedKeptPaise;
  const hasDebt = openingDuePaise > 0 || sumField(sales, 'balancePaise') > 0;
  const hasAdvance = openingDuePaise < 0 || sumField(credits, 'unallocatedPaise') > 0;
  assert.ok(!(hasDebt && hasAdvance), `Customer ${id} has both a debt and an advance`);
}

function checkCustomer(books, customer) {
  const sales = filterBy(books.sale, 'customerId', customer.id);
  const activeSales = sales.filter((sale) => sale.status !== 'cancelled');
  const receivedCollections = filterBy(books.collection, 'status', 'received');
  const collections = filterBy(receivedCollections, 'customerId', customer.id);
  const creditNotes = filterBy(books.creditNote, 'customerId', customer.id);
  const debitPaise = sumField(activeSales, 'totalPaise') + sumField(sales, 'refundedPaise');
  const creditPaise =
    sumField(sales, 'paidPaise') +
    sumField(collections, 'amountPaise') +
    sumField(creditNotes, 'totalPaise');
  assertField(customer, 'balancePaise', customer.openingBalancePaise + debitPaise - creditPaise);
  checkSettlement(customer, sales, [...collections, ...creditNotes]);
}

function checkAllocations(books) {
  for (const credit of [...books.collection, ...books.creditNote]) {
    const valuePaise = credit.status === 'reversed' ? 0 : (credit.amountPaise ?? credit.totalPaise);
    assertField(
      credit,
      'unallocatedPaise',
      valuePaise - sumField(credit.allocations, 'amountPaise'),
    );
  }

  const allocations = [...books.collection, ...books.creditNote].flatMap(
    (credit) => credit.allocations,
  );
  for (const sale of books.sale) {
    const allocatedPaise = sumField(filterBy(allocations, 'saleId', sale.id), 'amountPaise');
    const unpaidPaise = sale.status === 'cancelled' ? 0 : sale.totalPaise - sale.paidPaise;
    assertField(sale, 'balancePaise', unpaidPaise - allocatedPaise - sale.advancePaise);
    assert.ok(sale.balancePaise >= 0, `Sale ${sale.id} is overpaid`);
    const creditNotes = filterBy(books.creditNote, 'saleId', sale.id);
    assertField(sale, 'creditedPaise', sumField(creditNotes, 'totalPaise'));
    assert.ok(sale.creditedPaise <= sale.totalPaise, `Sale ${sale.id} is credited past its total`);
  }
}

function checkProduct(books, product) {
  const listLines = (documents) =>
    filterBy(
      documents.flatMap((document) => document.lines),
      'productId',
      product.id,
    );
  const countSalePieces = (status) =>
    sumBy(listLines(filterBy(books.sale, 'status', status)), countPieces);
  const moves = filterBy(books.stockMove, 'productId', product.id);
  const manualMoves = moves.filter((move) => ['receive', 'adjust'].includes(move.reason));
  const returnedQty = sumField(filterBy(listLines(books.creditNote), 'isSaleable', true), 'qty');
  const soldQty = countSalePieces('delivered') - returnedQty;

  assertField(product, 'stockQty', sumField(moves, 'qtyDelta'));
  assertField(product, 'stockQty', sumField(manualMoves, 'qtyDelta') - soldQty);
  assertField(product, 'bookedQty', countSalePieces('confirmed'));
}

/** The cash of one sale or collection counts once, however many items name its id. */
function checkCashInReview(books) {
  const bookedIds = new Set([...books.sale, ...books.collection].map((entry) => entry.id));
  const cashItems = filterBy(books.reviewItem, 'status', 'open').filter(
    ({ dayBookId, payload }) => dayBookId && (payload.paymentMode ?? payload.mode) === 'cash',
  );
  for (const { recordId } of cashItems) {
    const items = filterBy(cashItems, 'recordId', recordId);
    const countedPaise = sumField(items, 'receivedPaise');
    const allowedAmounts = bookedIds.has(recordId)
      ? [0]
      : items.map(({ payload }) => payload.paidPaise ?? payload.amountPaise);
    const message = `Review counts ${countedPaise} paise for ${recordId}, expected ${allowedAmounts.join(' or ')}`;
    assert.ok(allowedAmounts.includes(countedPaise), message);
  }
}

function checkDayBook(books, dayBook) {
  const sumOwn = (records, idField, amountField) =>
    sumField(filterBy(records, idField, dayBook.id), amountField);
  const sales = filterBy(books.sale, 'paymentMode', 'cash');
  const collections = filterBy(books.collection, 'mode', 'cash');
  const reviewItems = filterBy(filterBy(books.reviewItem, 'status', 'open'), 'paymentMode', 'cash');
  const receivedPaise =
    sumOwn(sales, 'dayBookId', 'paidPaise') +
    sumOwn(collections, 'dayBookId', 'amountPaise') +
    sumOwn(reviewItems, 'dayBookId', 'receivedPaise');
  const returnedPaise =
    sumOwn(sales, 'refundDayBookId', 'refundedPaise') +
    sumOwn(collections, 'reversalDayBookId', 'amountPaise');
  assertField(dayBook, 'expectedCashPaise', receivedPaise - returnedPaise);
}

function checkSeries(documents, field, nextSequence) {
  const sequences = documents.map((document) => Number(document[field].match(/\d+$/)[0]));
  assert.deepEqual(
    sequences.sort((left, right) => left - right),
    Array.from({ length: nextSequence - 1 }, (_value, index) => index + 1),
    `The ${field} series has a gap or a duplicate`,
  );
}

/** Asserts that the balances, allocations, stock, cash and document numbers in `books` add up. */
export function checkBooks(books) {
  for (const customer of books.customer) checkCustomer(books, customer);
  for (const product of books.product) checkProduct(books, product);
  for (const dayBook of books.dayBook) checkDayBook(books, dayBook);
  checkAllocations(books);
  checkCashInReview(books);
  checkSeries(books.sale, 'invoiceNo', books.business[0].nextInvoiceNo);
  checkSeries(books.creditNote, 'creditNoteNo', books.business[0].nextCreditNoteNo);
}
