function interceptKeyValueStore(store, checkWrite) {
  async function setItem(key, value) {
    checkWrite({ isRemoval: false });
    await store.setItem(key, value);
  }

  async function removeItem(key) {
    checkWrite({ isRemoval: true });
    await store.removeItem(key);
  }

  return {
    ...store,
    setItem,
    removeItem,
    // One key at a time, since these calls are not atomic on iOS.
    async multiSet(entries) {
      for (const [key, value] of entries) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
  };
}

function interceptFiles(files, checkWrite) {
  return {
    ...files,
    // Two writes, so that a fault can leave a truncated file.
    async writeBytes(root, path, bytes) {
      checkWrite({ isRemoval: false });
      await files.writeBytes(root, path, bytes.slice(0, bytes.length / 2));
      checkWrite({ isRemoval: false });
      await files.writeBytes(root, path, bytes);
    },
    async removeFile(root, path) {
      checkWrite({ isRemoval: true });
      await files.removeFile(root, path);
    },
  };
}

/** Returns `services` with `checkWrite({ isRemoval })`, which may throw, called before each write. */
export function interceptWrites(services, checkWrite) {
  return {
    ...services,
    storage: interceptKeyValueStore(services.storage, checkWrite),
    secureStore: interceptKeyValueStore(services.secureStore, checkWrite),
    files: interceptFiles(services.files, checkWrite),
  };
}
