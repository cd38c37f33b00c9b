import { sortBy, sumBy } from '../common/lists.js';

// An event raises the balance by `debitPaise` and lowers it by `creditPaise`.
function buildEvent(entity, record, fields) {
  const { date, createdAt: time } = record;
  return { kind: entity, entity, record, date, time, debitPaise: 0, creditPaise: 0, ...fields };
}

function listSaleEvents(sale) {
  const event = buildEvent('sale', sale, {
    debitPaise: sale.totalPaise,
    creditPaise: sale.paidPaise,
  });
  if (sale.status !== 'cancelled') return [event];

  const cancellation = buildEvent('sale', sale, {
    kind: 'cancellation',
    date: sale.cancelledDate,
    time: sale.cancelledAt,
    debitPaise: sale.refundedPaise,
    creditPaise: sale.totalPaise,
  });
  return [event, cancellation];
}

function listCollectionEvents(collection) {
  const { amountPaise, reversedDate: date, reversedAt: time } = collection;
  const event = buildEvent('collection', collection, { creditPaise: amountPaise });
  if (collection.status !== 'reversed') return [event];
  return [
    event,
    buildEvent('collection', collection, { kind: 'reversal', date, time, debitPaise: amountPaise }),
  ];
}

const getChangePaise = (event) => event.debitPaise - event.creditPaise;

/**
 * Returns a customer's `events` in `range`, oldest first and each with the `balancePaise` after it,
 * between `openingPaise` and `closingPaise`. The balances are worked back from the current one, so
 * `entries` must hold every entry with an event on or after `from`. Either end may be null.
 */
export function buildLedger(
  customer,
  { sales, collections, creditNotes },
  { from = null, to = null } = {},
) {
  const eventsSinceFrom = [
    ...sales.flatMap(listSaleEvents),
    ...collections.flatMap(listCollectionEvents),
    ...creditNotes.map((creditNote) =>
      buildEvent('creditNote', creditNote, { creditPaise: creditNote.totalPaise }),
    ),
  ].filter((event) => from === null || event.date >= from);
  const openingPaise = customer.balancePaise - sumBy(eventsSinceFrom, getChangePaise);

  const events = [];
  let balancePaise = openingPaise;
  for (const event of sortBy(eventsSinceFrom, ({ time }) => time)) {
    if (to !== null && event.date > to) break;
    balancePaise += getChangePaise(event);
    events.push({ ...event, balancePaise });
  }
  return { openingPaise, events, closingPaise: balancePaise };
}
