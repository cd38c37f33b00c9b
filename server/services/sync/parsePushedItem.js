import { idSchema } from '@pheri/domain/common/fieldSchemas.js';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { z } from 'zod';

// No valid payload reaches these. They keep a rejected one small enough to store and to pull.
const MAX_PAYLOAD_DEPTH = 10;
const MAX_PAYLOAD_LENGTH = 250_000;

const operationWordSchema = z
  .string()
  .regex(/^\w{1,50}$/)
  .catch('unknown');

const itemSchema = z.object({
  clientId: idSchema,
  entity: operationWordSchema,
  op: operationWordSchema,
  payload: z.unknown().default(null),
});

function exceedsDepth(value, maxDepth) {
  if (value === null || typeof value !== 'object') return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/**
 * Returns `{ clientId, entity, op, payload }` in a form that can be stored for review, or undefined
 * if `rawItem` has no valid clientId. An item that must not be applied also carries a `refusal`.
 */
export function parsePushedItem(rawItem) {
  const item = itemSchema.safeParse(rawItem).data;
  if (!item) return undefined;

  if (
    exceedsDepth(item.payload, MAX_PAYLOAD_DEPTH) ||
    JSON.stringify(item.payload).length > MAX_PAYLOAD_LENGTH
  ) {
    const message = `payload exceeds ${MAX_PAYLOAD_LENGTH} characters or ${MAX_PAYLOAD_DEPTH} levels`;
    return { ...item, payload: null, refusal: new RuleError('INVALID_PAYLOAD', message) };
  }
  return item;
}
