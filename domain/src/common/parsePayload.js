import { MAX_NAME_LENGTH } from './limits.js';
import { RuleError } from './RuleError.js';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Returns `payload` as `schema` normalises it, or throws INVALID_PAYLOAD naming each bad field. */
export function parsePayload(schema, payload) {
  const result = schema.safeParse(payload);
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map((issue) => ({
    path: issue.path.join('.'),
    message: issue.message.slice(0, MAX_NAME_LENGTH),
  }));
  const message = issues.map((issue) => `${issue.path || 'payload'}: ${issue.message}`).join('; ');
  throw new RuleError('INVALID_PAYLOAD', message, { issues });
}
