import { z } from 'zod';
import {
  allowBlank,
  describeRule,
  idSchema,
  noteSchema,
  timeSchema,
} from '../common/fieldSchemas.js';
import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { assertRole, MANAGER_ROLES } from '../users/roles.js';
import { canDecideReviewItem, closeReviewItem } from './closeReviewItem.js';

export const decideReviewItemSchema = z
  .strictObject({
    id: idSchema,
    status: z.enum(['accepted', 'discarded']),
    reason: allowBlank(noteSchema),
    dayBookId: idSchema.nullish(),
    occurredAt: timeSchema.optional(),
  })
  .refine(
    ({ status, reason, dayBookId }) => Boolean(reason) || (status === 'accepted' && !dayBookId),
    describeRule('required', 'Required to discard an item or name a dayBookId', ['reason']),
  );

/** The refusal of a review item's original item when it is applied again. */
export class RetryError extends RuleError {
  constructor(reviewItem, { code, message, details }) {
    super(code, message, details);
    this.reviewItem = reviewItem;
  }
}

function getRetryPayload(reviewItem, dayBookId, approver) {
  if (!dayBookId || dayBookId === reviewItem.dayBookId) return reviewItem.payload;
  assertRole(approver, MANAGER_ROLES);
  if (reviewItem.dayBookId) {
    throw new RuleError('INVALID_STATE', `dayBook ${reviewItem.dayBookId} still exists`, {
      cause: 'dayBookExists',
    });
  }
  return { ...reviewItem.payload, dayBookId };
}

/** Applies the original item as its author, with its original time of receipt. */
async function retryItem(repository, context, reviewItem, { reason, dayBookId }) {
  const { id: clientId, entity, op } = reviewItem;
  const payload = getRetryPayload(reviewItem, dayBookId, context.user);
  const authorContext = {
    user: await requireRecord(repository, 'user', reviewItem.createdBy),
    receivedAt: reviewItem.receivedAt,
    openDayBookId: reviewItem.wasDayBookOpen ? reviewItem.dayBookId : null,
  };
  // Without a reason, the item's own overrideReason still applies.
  if (reason) authorContext.approval = { user: context.user, reason, dayBookId };

  try {
    return await context.applyItem({ clientId, entity, op, payload }, authorContext);
  } catch (error) {
    throw error instanceof RuleError ? new RetryError(reviewItem, error) : error;
  }
}

export async function decideReviewItem(repository, payload, context) {
  const reviewItem = await requireRecord(repository, 'reviewItem', payload.id);
  if (!canDecideReviewItem(context.user, reviewItem)) {
    throw new RuleError('FORBIDDEN', `reviewItem ${reviewItem.id} belongs to another user`);
  }
  if (reviewItem.status === 'discarded' && payload.status === 'discarded') return {};
  if (reviewItem.status !== 'open') {
    throw new RuleError('INVALID_STATE', `reviewItem ${reviewItem.id} is ${reviewItem.status}`, {
      cause: 'alreadyDecided',
    });
  }

  const documentNumbers =
    payload.status === 'accepted' ? await retryItem(repository, context, reviewItem, payload) : {};
  await closeReviewItem(repository, context, reviewItem, payload);
  return documentNumbers;
}
