/** Returns the files service on a key-value `store`, with one key a file. */
export function createFiles(store) {
  return {
    writeBytes: (root, path, bytes) => store.setItem(`${root}/${path}`, bytes),
    readBytes: (root, path) => store.getItem(`${root}/${path}`),
    removeFile: (root, path) => store.removeItem(`${root}/${path}`),
    async listNames(root, directoryPath) {
      const prefix = `${root}/${directoryPath}/`;
      const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
      return [...new Set(keys.map((key) => key.slice(prefix.length).split('/')[0]))];
    },
  };
}
