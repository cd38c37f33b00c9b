import { RuleError } from '../common/RuleError.js';
import { updateBusinessSchema } from './businessSchemas.js';
import { CREDIT_NOTE_PREFIX, formatFinalNumber } from './documentNumbers.js';

const prefixSchema = updateBusinessSchema.shape.invoicePrefix.unwrap();
const sequenceSchema = updateBusinessSchema.shape.nextInvoiceNo.unwrap();

/** Returns the schema of a business update that lowers neither counter of `business`. */
export function buildNumberingSchema(business) {
  return updateBusinessSchema.extend({
    nextInvoiceNo: sequenceSchema.min(business.nextInvoiceNo),
    nextCreditNoteNo: sequenceSchema.min(business.nextCreditNoteNo),
  });
}

function previewNumber(prefixText, sequence) {
  const prefix = prefixSchema.safeParse(prefixText).data;
  if (prefix === undefined || !sequenceSchema.safeParse(sequence).success) return null;
  try {
    return formatFinalNumber({ prefix, sequence });
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

/** Returns the next `{ invoiceNo, creditNoteNo }`. Each is null if its settings are invalid. */
export function previewDocumentNumbers({ invoicePrefix, nextInvoiceNo, nextCreditNoteNo }) {
  return {
    invoiceNo: previewNumber(invoicePrefix, nextInvoiceNo),
    creditNoteNo: previewNumber(CREDIT_NOTE_PREFIX, nextCreditNoteNo),
  };
}
