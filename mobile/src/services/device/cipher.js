import { toByteArray } from 'base64-js';
import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

/** Returns a random 256-bit key as base64. */
async function generateKey() {
  const key = await AESEncryptionKey.generate();
  return key.encoded('base64');
}

/** Returns AES-GCM functions for `keyText`. Sealed data is the nonce, ciphertext and tag. */
async function importKey(keyText) {
  const key = await AESEncryptionKey.import(keyText, 'base64');

  async function encryptBytes(bytes) {
    const sealedData = await aesEncryptAsync(bytes, key);
    return sealedData.combined('bytes');
  }

  async function decryptBytes(sealedBytes) {
    const sealedData = AESSealedData.fromCombined(sealedBytes);
    const bytes = await aesDecryptAsync(sealedData, key);
    // Android returns a buffer of Cipher.getOutputSize bytes, which may exceed the plaintext.
    return bytes.subarray(0, sealedBytes.length - sealedData.ivSize - sealedData.tagSize);
  }

  async function encryptText(text) {
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
    return sealedData.combined('base64');
  }

  async function decryptText(sealedBase64) {
    // On Android, fromCombined accepts bytes only.
    return new TextDecoder().decode(await decryptBytes(toByteArray(sealedBase64)));
  }

  return { encryptText, decryptText, encryptBytes, decryptBytes };
}

export const cipher = { generateKey, importKey };
