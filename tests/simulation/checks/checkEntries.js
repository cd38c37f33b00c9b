import assert from 'node:assert/strict';
import { sumBy } from '@pheri/domain/common/lists.js';
import { getOperationName } from '@pheri/domain/sync/operations.js';
import { calculateInvoicePaise } from '../calculateInvoicePaise.js';

const ENTRY_ENTITIES = ['sale', 'collection', 'creditNote', 'visit', 'attendance'];

const sumQty = (lines) => sumBy(lines, (line) => line.qty);
const hasSameQty = (payload, creditNote) => sumQty(creditNote.lines) === sumQty(payload.lines);

/** For each operation that a record undergoes at most once: whether `record` shows its effect. */
const EFFECT_PREDICATES = {
  'sale.create': (payload, sale) =>
    sale.customerId === payload.customerId &&
    sale.totalPaise === calculateInvoicePaise(payload) &&
    sale.paidPaise === payload.paidPaise,
  'sale.update.deliver': (_payload, sale) => sale.deliveredAt !== null,
  'sale.update.cancel': (payload, sale) =>
    sale.status === 'cancelled' &&
    sale.refundedPaise === (payload.keepPaymentAsAdvance ? 0 : sale.paidPaise),
  'collection.create': (payload, collection) =>
    collection.customerId === payload.customerId && collection.amountPaise === payload.amountPaise,
  'collection.update': (_payload, collection) => collection.status === 'reversed',
  'creditNote.create.invoiced': hasSameQty,
  'creditNote.create.uninvoiced': hasSameQty,
  'visit.create': (payload, visit) => visit.customerId === payload.customerId,
  'attendance.create': (payload, attendance) => attendance.kind === payload.kind,
  'stockMove.create': (payload, move) => move.qtyDelta === payload.qtyDelta,
  'stockReceipt.create': (payload, _firstMove, books) => {
    const moves = books.stockMove.filter((move) => move.refId === payload.id);
    return sumBy(moves, (move) => move.qtyDelta) === sumQty(payload.lines);
  },
};

function checkAppliedItems(books, items) {
  const records = [...ENTRY_ENTITIES, 'stockMove'].flatMap((entity) => books[entity]);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const effectKeys = new Set();

  for (const item of items) {
    const hasEffect = EFFECT_PREDICATES[getOperationName(item)];
    if (!hasEffect) continue;
    const effectKey = `${getOperationName(item)} of ${item.payload.id}`;
    const record = recordsById.get(item.payload.id);
    assert.ok(record && hasEffect(item.payload, record, books), `${effectKey} is not in the books`);
    assert.ok(!effectKeys.has(effectKey), `${effectKey} was applied twice`);
    effectKeys.add(effectKey);
  }
}

function checkRejectedItems(books, items) {
  const bookedClientIds = new Set(
    ENTRY_ENTITIES.flatMap((entity) => books[entity]).map((entry) => entry.clientId),
  );
  for (const { clientId, entity } of items) {
    assert.notEqual(books.outcomes.get(clientId).code, 'INTERNAL_ERROR', `${clientId} crashed`);
    // A rejected decision opens no second review item.
    if (entity === 'reviewItem') continue;
    const status = books.reviewItem.find(({ id }) => id === clientId)?.status;
    assert.ok(['open', 'discarded'].includes(status), `Rejected item ${clientId} is not in review`);
    assert.ok(!bookedClientIds.has(clientId), `Item ${clientId} is both applied and in review`);
  }
}

/** A save that the screen reported as failed must never reach the books. */
function checkEntryOrigins(books, { savedItems, interruptedIntents }) {
  const payloads = [...savedItems, ...interruptedIntents].map((intent) => intent.payload);
  const recordIds = new Set(payloads.map((payload) => payload.id));
  for (const entry of ENTRY_ENTITIES.flatMap((entity) => books[entity])) {
    // The credit note for refused goods takes its id from the item that delivers the sale.
    const originId = entry.id === entry.clientId ? entry.saleId : entry.id;
    assert.ok(recordIds.has(originId), `Entry ${entry.id} was never saved`);
  }
}

function checkAnnouncedNumbers(books, { documentNumbersByClientId }) {
  for (const document of [...books.sale, ...books.creditNote]) {
    const finalNumber = document.creditNoteNo ?? document.invoiceNo;
    const announcedNumber = documentNumbersByClientId.get(document.clientId) ?? finalNumber;
    assert.equal(finalNumber, announcedNumber, `${announcedNumber} became ${finalNumber}`);
  }
}

/** Asserts that each item in `journal.savedItems` is applied exactly once, or is in review. */
export function checkEntries(books, journal) {
  const { savedItems } = journal;
  for (const { clientId } of savedItems) {
    assert.ok(books.outcomes.has(clientId), `Saved item ${clientId} is lost`);
  }
  const listItems = (status) =>
    savedItems.filter(({ clientId }) => books.outcomes.get(clientId).status === status);

  checkAppliedItems(books, listItems('ok'));
  checkRejectedItems(books, listItems('rejected'));
  checkEntryOrigins(books, journal);
  checkAnnouncedNumbers(books, journal);
}
