import { randomUUID } from 'node:crypto';
import { buildNumberingSchema } from '@pheri/domain/business/numberingSettings.js';
import { updateBusiness } from '@pheri/domain/business/updateBusiness.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { runBusinessTransaction } from '../../repositories/runBusinessTransaction.js';

/** Gives every business a new epoch, so that each phone's next pull is a reset. */
export function renewSyncEpoch(database) {
  return database('businesses').update({ sync_epoch: randomUUID() });
}

/**
 * Raises the next document numbers of a business by `invoiceCount` and `creditNoteCount`. Returns
 * its record as `{ previous, current }`.
 */
export function skipDocumentNumbers(database, businessId, { invoiceCount, creditNoteCount }) {
  return runBusinessTransaction(database, { businessId }, async (repository) => {
    const previous = await repository.getRecord('business', businessId);
    const payload = parsePayload(buildNumberingSchema(previous), {
      id: businessId,
      nextInvoiceNo: previous.nextInvoiceNo + invoiceCount,
      nextCreditNoteNo: previous.nextCreditNoteNo + creditNoteCount,
    });
    await updateBusiness(repository, payload);
    await repository.saveChanges();
    return { previous, current: await repository.getRecord('business', businessId) };
  });
}
