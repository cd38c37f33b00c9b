import { randomUUID } from 'node:crypto';
import { upload } from '../browser/upload.js';
import { cipher } from './cipher.js';

/** Returns what a phone keeps across restarts, as Maps. */
export function createDisk() {
  return { storage: new Map(), secureStore: new Map(), files: new Map() };
}

function createKeyValueStore(values) {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function createFiles(bytesByPath) {
  return {
    writeBytes: async (root, path, bytes) => void bytesByPath.set(`${root}/${path}`, bytes),
    readBytes: async (root, path) => bytesByPath.get(`${root}/${path}`) ?? null,
    removeFile: async (root, path) => void bytesByPath.delete(`${root}/${path}`),
    async listNames(root, directoryPath) {
      const prefix = `${root}/${directoryPath}/`;
      return [...bytesByPath.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
    },
  };
}

/** Returns the services that the session, store and sync need, for running them in Node on `disk`. */
export function createNodeServices({ apiUrl, httpAdapter, disk = createDisk() }) {
  return {
    apiUrl,
    httpAdapter,
    getNow: () => new Date().toISOString(),
    createId: () => randomUUID(),
    storage: createKeyValueStore(disk.storage),
    secureStore: createKeyValueStore(disk.secureStore),
    files: createFiles(disk.files),
    cipher,
    upload,
  };
}
