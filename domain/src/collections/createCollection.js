import { changeBalance } from '../balances/changeBalance.js';
import { assertNewId } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { beginEntry } from '../dayBooks/beginEntry.js';
import { addToExpectedCash } from '../dayBooks/dayBookCash.js';
import { recordWriteOff } from '../dayBooks/recordWriteOff.js';
import { refuseUnlessOverridden } from '../review/overrides.js';

const REVERSAL_FIELDS = {
  reversedAt: null,
  reversedDate: null,
  reversedBy: null,
  reversalReason: null,
  reversalDayBookId: null,
};

function checkWithinBalance(context, { balancePaise }, amountPaise) {
  if (amountPaise <= balancePaise) return;
  const message = `amountPaise ${amountPaise} exceeds balancePaise ${balancePaise}`;
  const details = { amountPaise, balancePaise };
  refuseUnlessOverridden(context, new RuleError('COLLECTION_EXCEEDS_BALANCE', message, details));
}

export async function createCollection(repository, payload, context) {
  const { id, amountPaise, mode, reference = null, photoKey = null } = payload;
  await assertNewId(repository, 'collection', id);
  const { customer, entryFields } = await beginEntry(repository, context, payload);
  checkWithinBalance(context, customer, amountPaise);

  if (mode === 'credit') {
    await recordWriteOff(repository, context, entryFields.dayBookId, amountPaise);
    const params = { customerName: customer.name, amountPaise, reason: reference };
    await context.sendNotification({ type: 'creditAdjusted', refId: id, params });
  }

  repository.putRecord('collection', {
    ...entryFields,
    ...REVERSAL_FIELDS,
    status: 'received',
    amountPaise,
    mode,
    reference,
    photoKey,
    allocations: [],
    unallocatedPaise: amountPaise,
    overrides: context.overrides,
  });
  await changeBalance(repository, customer.id, -amountPaise);
  await addToExpectedCash(repository, entryFields.dayBookId, mode, amountPaise);
}
