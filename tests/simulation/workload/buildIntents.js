import { sortBy } from '@pheri/domain/common/lists.js';
import { listReviewActions } from '@pheri/domain/review/reviewActions.js';
import { OPERATIONS } from '@pheri/domain/sync/operations.js';
import { listReviewEntries } from '../../../mobile/src/services/review/listReviewEntries.js';
import { pickWeighted } from '../pickWeighted.js';
import { CATALOG_PAYLOAD_BUILDERS } from './catalogPayloads.js';
import { NoRecordError } from './createView.js';
import { TEAM_PAYLOAD_BUILDERS } from './teamPayloads.js';
import { TRADE_PAYLOAD_BUILDERS } from './tradePayloads.js';

export const PAYLOAD_BUILDERS = {
  ...TRADE_PAYLOAD_BUILDERS,
  ...CATALOG_PAYLOAD_BUILDERS,
  ...TEAM_PAYLOAD_BUILDERS,
};

const DEFAULT_OPERATION_WEIGHT = 2;
const OPERATION_WEIGHTS = {
  'sale.create': 30,
  'collection.create': 14,
  'reviewItem.update': 18,
  'sale.update.deliver': 8,
  'dayBook.create': 8,
  'creditNote.create.invoiced': 6,
  'sale.update.cancel': 5,
  'stockReceipt.create': 5,
  'business.update': 5,
  'customer.update': 4,
  'dayBook.update.close': 1,
};

function buildIntent(view, operationName) {
  const [entity, op] = operationName.split('.');
  return { entity, op, payload: PAYLOAD_BUILDERS[operationName](view) };
}

function buildAllowedIntent(view) {
  const weights = Object.keys(OPERATIONS)
    .filter((name) => OPERATIONS[name].roles.includes(view.user.role))
    .map((name) => [name, OPERATION_WEIGHTS[name] ?? DEFAULT_OPERATION_WEIGHT]);
  return buildIntent(view, pickWeighted(view.random, Object.fromEntries(weights)));
}

function buildMalformedIntent(view) {
  const intent = buildAllowedIntent(view);
  return { ...intent, payload: { ...intent.payload, ...view.pickField({ id: 7, totalPaise: 1 }) } };
}

/** A customer pays more than the bill, so a sale and a collection are saved together. */
function buildOverpaidSale(view) {
  const sale = buildIntent(view, 'sale.create');
  const { customerId, dayBookId, createdAt } = sale.payload;
  const id = view.random.createId();
  const payload = { id, customerId, dayBookId, createdAt, mode: 'cash', amountPaise: 2000 };
  return [sale, { entity: 'collection', op: 'create', payload }];
}

function buildEditedFields({ entity, payload }) {
  if (entity === 'collection') return { amountPaise: Math.ceil(payload.amountPaise / 2) };
  const lines = [{ ...payload.lines[0], qty: 1 }];
  if (entity === 'creditNote') return { lines };
  return { lines, discountPaise: 0, paidPaise: Math.min(payload.paidPaise, 50) };
}

/** "Edit and resend": a smaller entry with the record id of one that is in review. */
function buildResentIntent({ random, user, outbox, listRecords }) {
  const openItems = listRecords('reviewItem', ({ status }) => status === 'open');
  const entries = listReviewEntries(openItems, outbox, user.id).filter(
    (entry) => !entry.queuedAction && listReviewActions(user, entry).includes('edit'),
  );
  const entry = random.pickItem(sortBy(entries, ({ id }) => id));
  if (!entry) throw new NoRecordError('The phone holds no editable review item');
  const payload = { ...entry.payload, ...buildEditedFields(entry) };
  return { entity: entry.entity, op: 'create', payload };
}

const SAVE_WEIGHTS = { allowed: 86, anyRole: 2, malformed: 2, overpaidSale: 4, resent: 6 };
const SAVE_BUILDERS = {
  allowed: (view) => [buildAllowedIntent(view)],
  anyRole: (view) => [buildIntent(view, view.random.pickItem(Object.keys(OPERATIONS)))],
  malformed: (view) => [buildMalformedIntent(view)],
  overpaidSale: buildOverpaidSale,
  resent: (view) => [buildResentIntent(view)],
};

/** Returns the intents of one random save, valid or not, or none if the phone lacks the records. */
export function buildIntents(view) {
  try {
    return SAVE_BUILDERS[pickWeighted(view.random, SAVE_WEIGHTS)](view);
  } catch (error) {
    if (error instanceof NoRecordError) return [];
    throw error;
  }
}
