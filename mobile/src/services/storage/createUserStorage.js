/** Stored with every value. Raising it requires a migration of the older values in `decodeValue`. */
export const STORAGE_FORMAT_VERSION = 1;

/** A write that the phone's storage refused, usually because it is full. */
export class StorageError extends Error {
  constructor(cause) {
    super(`Storage write failed: ${cause.message}`, { cause });
    this.name = 'StorageError';
    this.code = 'STORAGE_FAILED';
  }
}

/** Returns one user's part of `storage`, with every value encrypted by `userCipher`. */
export function createUserStorage(storage, userCipher, userId) {
  const userPrefix = `pheri/${userId}/`;
  const toStorageKey = (key) => userPrefix + key;

  async function encodeEntry([key, value]) {
    const text = JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
    return [toStorageKey(key), await userCipher.encryptText(text)];
  }

  async function decodeValue(encryptedText) {
    if (encryptedText === null) return undefined;
    try {
      const { formatVersion, value } = JSON.parse(await userCipher.decryptText(encryptedText));
      return formatVersion === STORAGE_FORMAT_VERSION ? value : undefined;
    } catch {
      return undefined;
    }
  }

  /** Returns the value of each key: undefined if it is missing, undecryptable or of another format. */
  async function readValues(keys) {
    const entries = await storage.multiGet(keys.map(toStorageKey));
    return Promise.all(entries.map(([, encryptedText]) => decodeValue(encryptedText)));
  }

  /** Writes `[key, value]` entries. Each entry is atomic; the set is not. */
  async function writeValues(entries) {
    if (entries.length === 0) return;
    try {
      await storage.multiSet(await Promise.all(entries.map(encodeEntry)));
    } catch (error) {
      throw new StorageError(error);
    }
  }

  async function removeValues(keys) {
    if (keys.length > 0) await storage.multiRemove(keys.map(toStorageKey));
  }

  async function listKeys(prefix) {
    const storageKeys = await storage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(toStorageKey(prefix)))
      .map((storageKey) => storageKey.slice(userPrefix.length));
  }

  return {
    readValues,
    writeValues,
    removeValues,
    listKeys,
    readValue: async (key) => (await readValues([key]))[0],
    writeValue: (key, value) => writeValues([[key, value]]),
  };
}
