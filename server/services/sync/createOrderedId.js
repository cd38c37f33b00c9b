import { randomUUID } from 'node:crypto';

const TIME_DIGIT_COUNT = 12;

/**
 * Returns a version 7 UUID, which starts with the time. A push's stock moves then share a page of
 * the primary key, where random ids would each read and rewrite a different one.
 */
export function createOrderedId(epochMs = Date.now()) {
  const time = epochMs.toString(16).padStart(TIME_DIGIT_COUNT, '0');
  const prefix = `${time.slice(0, 8)}-${time.slice(8)}-7`;
  return prefix + randomUUID().slice(prefix.length);
}
