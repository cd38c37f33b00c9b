import { parsePayload } from '../common/parsePayload.js';
import { RuleError } from '../common/RuleError.js';
import { assertRole } from '../users/roles.js';
import { createBufferedRepository } from './createBufferedRepository.js';
import { getOperationName, OPERATIONS } from './operations.js';

const OPS = ['create', 'update', 'delete'];

/** Checks the role of `user` and the payload of `item`. Returns `{ operation, payload }`. */
export function validateOutboxItem(item, user) {
  const operation = OPERATIONS[getOperationName(item)];
  if (!operation || !OPS.includes(item.op)) {
    throw new RuleError('INVALID_PAYLOAD', `No op "${item.op}" for entity "${item.entity}"`);
  }
  assertRole(user, operation.roles);
  return { operation, payload: parsePayload(operation.schema, item.payload) };
}

/**
 * Applies `item` (`{ clientId, entity, op, payload }`) to `repository`: all of its writes, or none
 * if the handler throws. Returns the `invoiceNo` or `creditNoteNo` that it issued, if any.
 *
 * `context` holds what differs between callers:
 * - `user`: the author
 * - `now`: the current ISO time
 * - `createId()`: returns a new UUID
 * - `formatDocumentNumber`: `formatFinalNumber` on the server, `formatPendingNumber` on a phone
 * - `storeNotification`: omitted on a phone, which drops notifications
 *
 * Accepting a review item also sets `receivedAt`, `approval` and `openDayBookId`.
 */
export async function applyOutboxItem(repository, item, context) {
  const { operation, payload } = validateOutboxItem(item, context.user);
  const buffer = createBufferedRepository(repository);
  const handlerContext = {
    receivedAt: context.now,
    approval: { user: context.user, reason: payload.overrideReason },
    ...context,
    clientId: item.clientId,
    overrides: [],
    sendNotification: (notification) => context.storeNotification?.(buffer, context, notification),
    applyItem: (innerItem, innerContext) =>
      applyOutboxItem(buffer, innerItem, { ...context, ...innerContext }),
  };

  const documentNumbers = await operation.handler(buffer, payload, handlerContext);
  buffer.commitChanges();
  return documentNumbers ?? {};
}
