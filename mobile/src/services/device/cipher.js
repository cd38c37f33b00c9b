import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

// The 12-byte nonce is exactly 16 base64 characters, without padding.
const NONCE_BASE64_LENGTH = 16;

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

  async function decryptSealedData(sealedData) {
    const bytes = await aesDecryptAsync(sealedData, key);
    // Android returns a buffer of Cipher.getOutputSize bytes, which may exceed the plaintext.
    return bytes.subarray(0, sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize);
  }

  async function decryptBytes(sealedBytes) {
    return decryptSealedData(AESSealedData.fromCombined(sealedBytes));
  }

  async function encryptText(text) {
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
    return sealedData.combined('base64');
  }

  async function decryptText(sealedBase64) {
    // fromParts decodes base64 in native code. On Android, fromCombined accepts bytes only.
    const sealedData = AESSealedData.fromParts(
      sealedBase64.slice(0, NONCE_BASE64_LENGTH),
      sealedBase64.slice(NONCE_BASE64_LENGTH),
    );
    return new TextDecoder().decode(await decryptSealedData(sealedData));
  }

  return { encryptText, decryptText, encryptBytes, decryptBytes };
}

export const cipher = { generateKey, importKey };
