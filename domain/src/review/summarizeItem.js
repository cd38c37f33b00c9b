import { z } from 'zod';
import { COLLECTION_MODES } from '../collections/collectionSchemas.js';
import { amountSchema, idSchema } from '../common/fieldSchemas.js';
import { MAX_AMOUNT_PAISE } from '../common/limits.js';
import { RuleError } from '../common/RuleError.js';
import { invoicedReturnSchema, uninvoicedReturnSchema } from '../creditNotes/creditNoteSchemas.js';
import { priceReturn } from '../creditNotes/priceReturn.js';
import { calculateSaleTotals } from '../sales/saleAmounts.js';
import { saleLinesSchema } from '../sales/saleSchemas.js';

const optionalId = idSchema.nullable().catch(null);
const optionalMode = z.enum(COLLECTION_MODES).nullable().catch(null);

// A refused payload may be malformed, so each field falls back to an empty value on its own.
const readableFieldsSchema = z.object({
  id: optionalId,
  dayBookId: optionalId,
  customerId: optionalId,
  saleId: optionalId,
  mode: optionalMode,
  paymentMode: optionalMode,
  amountPaise: amountSchema.catch(0),
  paidPaise: amountSchema.catch(0),
  discountPaise: amountSchema.catch(0),
  roundsToRupee: z.boolean().catch(false),
  lines: saleLinesSchema.or(uninvoicedReturnSchema.shape.lines).catch([]),
});

function readFields(payload) {
  return readableFieldsSchema.safeParse(payload).data ?? readableFieldsSchema.parse({});
}

function calculateLinesPaise(fields) {
  return Math.min(Math.max(0, calculateSaleTotals(fields).totalPaise), MAX_AMOUNT_PAISE);
}

function calculateReturnPaise(sale, payload) {
  const lines = invoicedReturnSchema.shape.lines.catch([]).parse(payload.lines);
  try {
    return priceReturn(sale, lines).totals.totalPaise;
  } catch (error) {
    if (error instanceof RuleError) return 0;
    throw error;
  }
}

function summarizeMoney({ entity, op, payload }, fields, target) {
  if (entity === 'sale' && op === 'create') {
    const { paidPaise: receivedPaise, paymentMode } = fields;
    return { amountPaise: calculateLinesPaise(fields), receivedPaise, paymentMode };
  }
  if (entity === 'collection' && op === 'create') {
    const receivedPaise = fields.mode === 'credit' ? 0 : fields.amountPaise;
    return { amountPaise: fields.amountPaise, receivedPaise, paymentMode: fields.mode };
  }
  if (entity === 'creditNote') {
    return {
      amountPaise: target ? calculateReturnPaise(target, payload) : calculateLinesPaise(fields),
    };
  }
  return { amountPaise: target?.totalPaise ?? target?.amountPaise ?? 0 };
}

/** Returns the existing sale or collection that `item` acts on, if any. */
function findTarget(repository, { entity, op }, { id, saleId }) {
  if (entity === 'creditNote' && saleId) return repository.getRecord('sale', saleId);
  const isEntryUpdate = op === 'update' && (entity === 'sale' || entity === 'collection');
  return isEntryUpdate && id ? repository.getRecord(entity, id) : undefined;
}

/**
 * Returns whom and how much an outbox item concerns, without applying it. `amountPaise` is the
 * entry's value and `receivedPaise` the money that changed hands. Accepts any payload.
 */
export async function summarizeItem(repository, item) {
  const fields = readFields(item.payload);
  const target = await findTarget(repository, item, fields);
  const customerId = target?.customerId ?? fields.customerId;
  const customer = customerId ? await repository.getRecord('customer', customerId) : undefined;

  return {
    recordId: fields.id,
    dayBookId: fields.dayBookId ?? target?.dayBookId ?? null,
    customerId,
    customerName: customer?.name ?? null,
    receivedPaise: 0,
    paymentMode: null,
    ...summarizeMoney(item, fields, target),
  };
}
