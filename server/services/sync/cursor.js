import { createHash } from 'node:crypto';
import { dateSchema } from '@pheri/domain/common/fieldSchemas.js';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { z } from 'zod';

const FINGERPRINT_LENGTH = 16;

/**
 * A pull reads in rounds. A round covers the versions above `sinceVersion` up to `untilVersion`, one
 * step (the removals, then each entity) at a time. `afterVersion` is the position within the step.
 */
const cursorSchema = z.strictObject({
  // Fingerprints of the epoch and user, and of the role and assigned routes.
  origin: z.string(),
  scope: z.string(),
  date: dateSchema,
  sinceVersion: z.int().min(0),
  untilVersion: z.int().min(0),
  stepIndex: z.int().min(0),
  afterVersion: z.int().min(0),
  // Set during the first round of a reset, which leaves out old records.
  resetWindow: z.strictObject({ today: dateSchema, historyStartDate: dateSchema }).nullable(),
});

export function createFingerprint(values) {
  return createHash('sha256')
    .update(JSON.stringify(values))
    .digest('base64url')
    .slice(0, FINGERPRINT_LENGTH);
}

export function encodeCursor(cursor) {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns undefined for a cursor in another release's format, so that its phone gets a reset. */
export function decodeCursor(text) {
  try {
    return cursorSchema.safeParse(JSON.parse(Buffer.from(text, 'base64url').toString())).data;
  } catch {
    throw new RuleError('INVALID_PAYLOAD', 'since is not a cursor from an earlier pull');
  }
}

/** Returns the position at the start of a round. */
export function startRound(sinceVersion, untilVersion, resetWindow = null) {
  return { sinceVersion, untilVersion, stepIndex: 0, afterVersion: sinceVersion, resetWindow };
}
