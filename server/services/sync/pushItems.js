import { RuleError } from '@pheri/domain/common/RuleError.js';
import { isDatabaseUnavailable } from '../../config/database.js';
import { parsePushedItem } from './parsePushedItem.js';
import { pushBatch } from './pushBatch.js';

const MISSING_CLIENT_ID_RESULT = {
  status: 'rejected',
  version: 0,
  code: 'INVALID_PAYLOAD',
  reason: 'clientId: Expected a UUID',
  details: {},
};

/**
 * Pushes `items` together. If a handler crashes or a constraint fails, pushes them one at a time and
 * rejects only the item at fault.
 */
async function pushWithIsolation(dependencies, user, items) {
  try {
    return await pushBatch(dependencies, user, items);
  } catch (error) {
    if (isDatabaseUnavailable(error)) throw error;
    if (items.length === 1) {
      const [item] = items;
      dependencies.logger.error({ error, clientId: item.clientId }, 'Item failed');
      const refusal = new RuleError('INTERNAL_ERROR', `Item ${item.clientId} could not be applied`);
      return pushBatch(dependencies, user, [{ ...item, refusal }]);
    }
  }

  const results = [];
  for (const item of items) results.push(...(await pushWithIsolation(dependencies, user, [item])));
  return results;
}

/** Returns a result for each of `rawItems`, in order. */
export async function pushItems(dependencies, user, rawItems) {
  const parsedItems = rawItems.map(parsePushedItem);
  const validItems = parsedItems.filter(Boolean);
  const results =
    validItems.length > 0 ? await pushWithIsolation(dependencies, user, validItems) : [];

  return rawItems.map((rawItem, index) => ({
    clientId: typeof rawItem?.clientId === 'string' ? rawItem.clientId : null,
    ...(parsedItems[index] ? results.shift() : MISSING_CLIENT_ID_RESULT),
  }));
}
