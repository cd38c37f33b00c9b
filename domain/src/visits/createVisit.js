import { assertNewId } from '../common/records.js';
import { beginEntry } from '../dayBooks/beginEntry.js';

/** Records a visit at which the customer ordered nothing. */
export async function createVisit(repository, payload, context) {
  await assertNewId(repository, 'visit', payload.id);
  const { entryFields } = await beginEntry(repository, context, payload);
  repository.putRecord('visit', {
    ...entryFields,
    reason: payload.reason,
    note: payload.note ?? null,
  });
}
