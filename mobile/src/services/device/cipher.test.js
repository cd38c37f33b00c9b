import aesModule from 'expo-crypto/build/aes/ExpoCryptoAES';
import { cipher } from './cipher.js';

// jest-expo's AES mock is empty, so expo-crypto's own WebCrypto module replaces the native one.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

const BYTES = Uint8Array.of(0, 255, 7, 0);

async function createKey() {
  return cipher.importKey(await cipher.generateKey());
}

test.each(['', 'श्री गणेश किराना ₹1,250 🙏'])(
  'decrypts %j after the key is imported again',
  async (text) => {
    const keyText = await cipher.generateKey();
    const sealedBase64 = await (await cipher.importKey(keyText)).encryptText(text);

    expect(await (await cipher.importKey(keyText)).decryptText(sealedBase64)).toBe(text);
  },
);

test('decrypts the bytes that it encrypted', async () => {
  const key = await createKey();

  expect(await key.decryptBytes(await key.encryptBytes(BYTES))).toEqual(BYTES);
});

test('drops the unused end of an oversized native output buffer', async () => {
  const key = await createKey();
  jest.spyOn(aesModule, 'decryptAsync').mockResolvedValueOnce(Uint8Array.of(...BYTES, 0, 0, 0));

  expect(await key.decryptBytes(await key.encryptBytes(BYTES))).toEqual(BYTES);
});

test('uses a new nonce for each encryption', async () => {
  const key = await createKey();

  expect(await key.encryptText('sale')).not.toBe(await key.encryptText('sale'));
});

test('rejects data sealed under another key', async () => {
  const sealedBytes = await (await createKey()).encryptBytes(BYTES);

  await expect((await createKey()).decryptBytes(sealedBytes)).rejects.toHaveProperty(
    'name',
    'OperationError',
  );
});
