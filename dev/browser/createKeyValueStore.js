const STORE_NAME = 'values';

function openDatabase(databaseName) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Returns AsyncStorage's interface on IndexedDB, since localStorage holds only 5 MB. */
export function createKeyValueStore(databaseName) {
  const databasePromise = openDatabase(databaseName);

  /** Commits the requests that `createRequests(store)` returns, and returns their results. */
  async function runTransaction(mode, createRequests) {
    const transaction = (await databasePromise).transaction(STORE_NAME, mode);
    const requests = createRequests(transaction.objectStore(STORE_NAME));
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
    return requests.map((request) => request.result ?? null);
  }

  function getValues(keys) {
    return runTransaction('readonly', (store) => keys.map((key) => store.get(key)));
  }

  async function multiSet(entries) {
    await runTransaction('readwrite', (store) =>
      entries.map(([key, value]) => store.put(value, key)),
    );
  }

  async function multiRemove(keys) {
    await runTransaction('readwrite', (store) => keys.map((key) => store.delete(key)));
  }

  return {
    async getItem(key) {
      const [value] = await getValues([key]);
      return value;
    },
    async multiGet(keys) {
      const values = await getValues(keys);
      return keys.map((key, index) => [key, values[index]]);
    },
    async getAllKeys() {
      const [keys] = await runTransaction('readonly', (store) => [store.getAllKeys()]);
      return keys;
    },
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    multiSet,
    multiRemove,
  };
}
