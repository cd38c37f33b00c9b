import { idSchema } from '../common/fieldSchemas.js';

const MEDIA_KEY_FIELDS = ['signatureKey', 'receiptPhotoKey', 'photoKey'];

/** Returns the keys of the files that `payload` refers to. Accepts any payload. */
export function listMediaKeys(payload) {
  return MEDIA_KEY_FIELDS.filter((field) => payload?.[field])
    .map((field) => idSchema.safeParse(payload[field]).data)
    .filter(Boolean);
}
