import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

function encryptBuffer(key, bytes) {
  const iv = randomBytes(IV_BYTES);
  const encryptor = createCipheriv(ALGORITHM, key, iv);
  return Buffer.concat([iv, encryptor.update(bytes), encryptor.final(), encryptor.getAuthTag()]);
}

function decryptBuffer(key, bytes) {
  const decryptor = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_BYTES));
  decryptor.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([decryptor.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decryptor.final()]);
}

/** The device's cipher service, on Node's crypto. */
export const cipher = {
  generateKey: async () => randomBytes(KEY_BYTES).toString('base64'),

  async importKey(keyText) {
    const key = Buffer.from(keyText, 'base64');
    return {
      encryptText: async (text) => encryptBuffer(key, Buffer.from(text)).toString('base64'),
      decryptText: async (text) => decryptBuffer(key, Buffer.from(text, 'base64')).toString(),
      encryptBytes: async (bytes) => new Uint8Array(encryptBuffer(key, bytes)),
      decryptBytes: async (bytes) => new Uint8Array(decryptBuffer(key, bytes)),
    };
  },
};
