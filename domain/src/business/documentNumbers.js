import { getBusiness } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';

export const CREDIT_NOTE_PREFIX = 'CN-';
const PENDING_PREFIX = 'PENDING-';
const PENDING_ID_LENGTH = 8;
const SEQUENCE_WIDTH = 5;
const MAX_DOCUMENT_NUMBER_LENGTH = 16;

/** Returns a final document number such as 'INV-00042'. */
export function formatFinalNumber({ prefix, sequence }) {
  const documentNumber = prefix + String(sequence).padStart(SEQUENCE_WIDTH, '0');
  if (documentNumber.length > MAX_DOCUMENT_NUMBER_LENGTH) {
    const message = `"${documentNumber}" exceeds ${MAX_DOCUMENT_NUMBER_LENGTH} characters`;
    throw new RuleError('INVALID_PAYLOAD', message, { cause: 'documentNumberTooLong' });
  }
  return documentNumber;
}

/** Returns the number that a document shows until the server has numbered it. */
export function formatPendingNumber({ clientId }) {
  return PENDING_PREFIX + clientId.slice(0, PENDING_ID_LENGTH).toUpperCase();
}

/** Returns whether a sale or credit note still waits for its final number. */
export function hasPendingNumber(document) {
  return (document.creditNoteNo ?? document.invoiceNo) === formatPendingNumber(document);
}

function issueNumber(repository, context, { business, prefix, counterField }) {
  const sequence = business[counterField];
  repository.putRecord('business', { ...business, [counterField]: sequence + 1 });
  return context.formatDocumentNumber({ prefix, sequence, clientId: context.clientId });
}

export async function issueInvoiceNumber(repository, context) {
  const business = await getBusiness(repository, context);
  const prefix = business.invoicePrefix;
  return issueNumber(repository, context, { business, prefix, counterField: 'nextInvoiceNo' });
}

export async function issueCreditNoteNumber(repository, context) {
  const business = await getBusiness(repository, context);
  const prefix = CREDIT_NOTE_PREFIX;
  return issueNumber(repository, context, { business, prefix, counterField: 'nextCreditNoteNo' });
}
