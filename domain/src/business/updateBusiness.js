import { getStateCode } from '../common/gstin.js';
import { toIndiaDate } from '../common/indiaDate.js';
import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { formatFinalNumber } from './documentNumbers.js';

function assertCounterNotLowered(previous, business, field) {
  if (business[field] < previous[field]) {
    const message = `${field} ${business[field]} is below the current value ${previous[field]}`;
    throw new RuleError('INVALID_PAYLOAD', message, {
      cause: 'documentNumberLowered',
      minimum: previous[field],
    });
  }
}

export async function updateBusiness(repository, payload, context) {
  const previous = await requireRecord(repository, 'business', payload.id);
  const business = { ...previous, ...payload };

  assertCounterNotLowered(previous, business, 'nextInvoiceNo');
  assertCounterNotLowered(previous, business, 'nextCreditNoteNo');
  // Throws if the next invoice number would be too long.
  formatFinalNumber({ prefix: business.invoicePrefix, sequence: business.nextInvoiceNo });

  if (payload.lockedThroughDate && payload.lockedThroughDate > toIndiaDate(context.now)) {
    const message = `lockedThroughDate ${payload.lockedThroughDate} is in the future`;
    throw new RuleError('INVALID_PAYLOAD', message, { cause: 'futureDate' });
  }

  repository.putRecord('business', { ...business, stateCode: getStateCode(business) });
}
