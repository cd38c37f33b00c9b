/** A PNG of one pixel. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** The header of a JPEG, which is what the content check reads. */
export const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

/** Returns the request that uploads `bytes` through a supertest `agent`. */
export function uploadImage(agent, { bytes = PNG_BYTES, ...fields } = {}) {
  return agent
    .post('/media')
    .field({ kind: 'signature', ...fields })
    .attach('file', bytes, 'image.png');
}
