import { getBusiness, requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { refuseUnlessOverridden } from '../review/overrides.js';
import { canManage } from '../users/roles.js';

/** Counts a credit adjustment or damaged return by staff against their limit for the day book. */
export async function recordWriteOff(repository, context, dayBookId, amountPaise) {
  if (canManage(context.user) || amountPaise === 0) return;
  const dayBook = await requireRecord(repository, 'dayBook', dayBookId);
  const { maxStaffAdjustmentPaise } = await getBusiness(repository, context);
  const staffWriteOffPaise = dayBook.staffWriteOffPaise + amountPaise;

  if (staffWriteOffPaise > maxStaffAdjustmentPaise) {
    const message = `staffWriteOffPaise ${staffWriteOffPaise} exceeds maxStaffAdjustmentPaise ${maxStaffAdjustmentPaise}`;
    const details = { writeOffPaise: staffWriteOffPaise, limitPaise: maxStaffAdjustmentPaise };
    refuseUnlessOverridden(context, new RuleError('ADJUSTMENT_NOT_ALLOWED', message, details));
  }
  repository.putRecord('dayBook', { ...dayBook, staffWriteOffPaise });
}
