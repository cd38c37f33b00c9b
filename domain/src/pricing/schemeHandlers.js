import { addDays, toIndiaDate } from '../common/indiaDate.js';
import { assertNewId, requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';

export async function createScheme(repository, payload) {
  await assertNewId(repository, 'scheme', payload.id);
  await requireRecord(repository, 'product', payload.productId);
  repository.putRecord('scheme', { freeQty: null, discountBp: null, ...payload });
}

/**
 * Returns the earliest `endDate` that `scheme` may take. A scheme that starts today or later is
 * withdrawn by ending it the day before it starts.
 */
export function getEarliestEndDate(scheme, today) {
  return scheme.startDate >= today ? addDays(scheme.startDate, -1) : scheme.startDate;
}

export async function updateScheme(repository, { id, endDate }, context) {
  const scheme = await requireRecord(repository, 'scheme', id);
  if (endDate < getEarliestEndDate(scheme, toIndiaDate(context.receivedAt))) {
    const message = `endDate ${endDate} is before startDate ${scheme.startDate}`;
    throw new RuleError('INVALID_PAYLOAD', message, { cause: 'dateOrder' });
  }
  repository.putRecord('scheme', { ...scheme, endDate });
}
