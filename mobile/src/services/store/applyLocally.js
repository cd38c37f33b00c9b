import { formatPendingNumber } from '@pheri/domain/business/documentNumbers.js';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { summarizeItem } from '@pheri/domain/review/summarizeItem.js';
import { applyOutboxItem, validateOutboxItem } from '@pheri/domain/sync/applyOutboxItem.js';
import { getOperationName, OPERATIONS } from '@pheri/domain/sync/operations.js';

/** Returns whether `error` only means that the item concerns a record older than the cache. */
function isOutsideCache(item, error) {
  return error.code === 'NOT_FOUND' && (item.op !== 'create' || item.entity === 'creditNote');
}

/**
 * Applies a saved `item` to the phone's `repository`, and returns its local state:
 *
 * - `{ status: 'applied' }`
 * - `{ status: 'waiting' }`: only the server has the records to apply it
 * - `{ status: 'refused', error, summary }`: it will go to review unless the server accepts it
 */
export async function applyLocally(repository, item, { sessionUser, createId }) {
  const user = repository.getRecord('user', sessionUser.id) ?? sessionUser;
  const context = { user, now: item.savedAt, createId, formatDocumentNumber: formatPendingNumber };
  try {
    if (OPERATIONS[getOperationName(item)]?.isServerOnly) {
      validateOutboxItem(item, user);
      return { status: 'waiting' };
    }
    await applyOutboxItem(repository, item, context);
    return { status: 'applied' };
  } catch (thrown) {
    // A crash in one item's handler must not keep the store from opening.
    const error =
      thrown instanceof RuleError ? thrown : new RuleError('INTERNAL_ERROR', thrown.message);
    if (isOutsideCache(item, error)) return { status: 'waiting' };
    return { status: 'refused', error, summary: await summarizeItem(repository, item) };
  }
}
