import { joinDetails } from './joinDetails.js';

/** Returns the particulars of an event of `buildLedger`. */
export function describeLedgerEvent(t, { kind, record }) {
  const { invoiceNo, creditNoteNo, mode, reference } = record;
  const collectionName = mode && joinDetails(t(`entries.collectionTitles.${mode}`), reference);
  return t(`customers.ledger.events.${kind}`, { invoiceNo, creditNoteNo, collectionName });
}
