import base64 from 'base64-js';
import { StorageError } from './createUserStorage.js';

const MIME_TYPES = { signature: 'image/png', receipt: 'image/jpeg' };
// A 200 KB photo takes about a minute on a 2G connection.
const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * Holds a user's signatures and photos as encrypted files. A file waits in the documents directory,
 * which the system never clears, and moves to the cache directory once it is uploaded.
 */
export function createMediaStore({ services, api, userCipher, userId }) {
  const { files } = services;
  const directory = `media/${userId}`;
  const getPath = (kind, key) => `${directory}/${key}.${kind}`;

  /** Stores an image of `kind` ('signature' or 'receipt') for upload, and returns its key. */
  async function saveMedia(kind, bytes) {
    const key = services.createId();
    try {
      await files.writeBytes('documents', getPath(kind, key), await userCipher.encryptBytes(bytes));
    } catch (error) {
      throw new StorageError(error);
    }
    return key;
  }

  /** Returns the image's bytes, from this phone or else from the server. */
  async function readMedia(kind, key) {
    const path = getPath(kind, key);
    const encryptedBytes =
      (await files.readBytes('documents', path)) ?? (await files.readBytes('cache', path));
    const localBytes = encryptedBytes && (await decryptOrNull(encryptedBytes));
    if (localBytes) return localBytes;

    const bytes = await api.getBytes(`/media/${key}`);
    await Promise.allSettled([
      files.writeBytes('cache', path, await userCipher.encryptBytes(bytes)),
    ]);
    return bytes;
  }

  // A file is undecryptable if the app was killed while writing it. No entry refers to such a file.
  function decryptOrNull(encryptedBytes) {
    return userCipher.decryptBytes(encryptedBytes).catch(() => null);
  }

  async function uploadFile(fileName) {
    const [key, kind] = fileName.split('.');
    const path = getPath(kind, key);
    const encryptedBytes = await files.readBytes('documents', path);
    const bytes = encryptedBytes && (await decryptOrNull(encryptedBytes));
    if (!bytes) return;

    const file = { bytes, fileName, mimeType: MIME_TYPES[kind] };
    await api.postFile('/media', { file, fields: { kind, key }, timeout: UPLOAD_TIMEOUT_MS });
    await Promise.allSettled([files.writeBytes('cache', path, encryptedBytes)]);
    await files.removeFile('documents', path);
  }

  /** Returns the names of the files that wait for upload, without the truncated ones. */
  async function listPendingFiles() {
    const fileNames = [];
    for (const fileName of await files.listNames('documents', directory)) {
      const encryptedBytes = await files.readBytes('documents', `${directory}/${fileName}`);
      if (encryptedBytes && (await decryptOrNull(encryptedBytes))) fileNames.push(fileName);
    }
    return fileNames;
  }

  /** Uploads the waiting files. One that the server refuses stays, and does not stop the others. */
  async function uploadPendingFiles() {
    for (const fileName of await files.listNames('documents', directory)) {
      try {
        await uploadFile(fileName);
      } catch (error) {
        if (error.code !== 'INVALID_PAYLOAD') throw error;
      }
    }
  }

  return {
    saveMedia,
    readMedia,
    /** Deletes a file that no entry will refer to. */
    discardMedia: (kind, key) => files.removeFile('documents', getPath(kind, key)),
    readDataUri: async (kind, key) =>
      `data:${MIME_TYPES[kind]};base64,${base64.fromByteArray(await readMedia(kind, key))}`,
    listPendingFiles,
    uploadPendingFiles,
  };
}
