import { MAX_PUSH_BYTES, MAX_PUSH_ITEM_COUNT } from '@pheri/domain/common/limits.js';
import { ApiError } from '../api/ApiError.js';

// A UTF-16 code unit takes at most 3 bytes in UTF-8; the fourth leaves room for the envelope.
const MAX_BATCH_LENGTH = MAX_PUSH_BYTES / 4;
// About 5 seconds on a 2G connection.
const MIN_BATCH_LENGTH = 16_000;

/** Each failed attempt halves the batch, so that a slow connection finishes within the timeout. */
function takeBatch(items, attempts) {
  const maxLength = Math.max(MIN_BATCH_LENGTH, MAX_BATCH_LENGTH / 2 ** attempts);
  const batch = [];
  let batchLength = 0;
  for (const { clientId, entity, op, payload } of items.slice(0, MAX_PUSH_ITEM_COUNT)) {
    batchLength += JSON.stringify(payload).length;
    if (batch.length > 0 && batchLength > maxLength) break;
    batch.push({ clientId, entity, op, payload });
  }
  return batch;
}

/** Pushes as many of the first `items` as fit in one request, and returns their results. */
export async function pushNextBatch(api, items, attempts) {
  const batch = takeBatch(items, attempts);
  const response = await api.sendJson('post', '/sync/push', { items: batch });
  if (!batch.every((item, index) => response?.results?.[index]?.clientId === item.clientId)) {
    throw new ApiError({
      code: 'NETWORK',
      message: 'The push response lacks a result for an item',
    });
  }
  return response.results;
}
