import { splitIntoChunks } from '@pheri/domain/common/lists.js';
import { createChunkIndex, packChunk, unpackChunk } from './cacheChunks.js';

const MANIFEST_KEY = 'manifest';
const CHUNK_PREFIX = 'chunk/';
const COMMIT_ID_LENGTH = 8;
// Bounds the text that is in memory at once while a whole cache is read or written.
const CHUNKS_PER_CALL = 100;

/**
 * Stores the cached records in chunks. A commit writes its chunks under new keys and then the one
 * manifest that lists them, so an interrupted commit leaves the previous cache whole.
 */
export function createCacheStorage(userStorage, createId) {
  let chunkIndex = createChunkIndex([]);

  // An unlisted chunk is harmless, and the next start removes any that remain.
  const removeUnusedChunks = (keys) => Promise.allSettled([userStorage.removeValues(keys)]);

  async function readChunks(chunkKeys) {
    const chunks = [];
    for (const keys of splitIntoChunks(chunkKeys, CHUNKS_PER_CALL)) {
      chunks.push(...(await userStorage.readValues(keys)));
    }
    return chunks;
  }

  /** Returns `{ metadata, chunks }`, or no chunks and null metadata if any part is unreadable. */
  async function loadCache() {
    const manifest = await userStorage.readValue(MANIFEST_KEY);
    const chunks = await readChunks(manifest?.chunkKeys ?? []);
    const isWhole = manifest !== undefined && chunks.every(Boolean);
    const cache = isWhole
      ? { metadata: manifest.metadata, chunks: chunks.map(unpackChunk) }
      : { metadata: null, chunks: [] };
    chunkIndex = createChunkIndex(cache.chunks);

    const usedKeys = new Set(chunkIndex.listKeys());
    const storedKeys = await userStorage.listKeys(CHUNK_PREFIX);
    await removeUnusedChunks(storedKeys.filter((key) => !usedKeys.has(key)));
    return cache;
  }

  /** Stores `changes` (entity → id → record, or undefined to remove) together with `metadata`. */
  async function commitCache({ changes, isReset, metadata }) {
    const commitId = createId().slice(0, COMMIT_ID_LENGTH);
    let keyCount = 0;
    const targetIndex = isReset ? createChunkIndex([]) : chunkIndex;
    const rewrite = targetIndex.planRewrite(
      changes,
      () => `${CHUNK_PREFIX}${commitId}-${keyCount++}`,
    );

    const previousKeys = chunkIndex.listKeys();
    const staleKeys = new Set(
      isReset ? previousKeys : rewrite.staleChunks.map((chunk) => chunk.key),
    );
    const newKeys = rewrite.newChunks.map((chunk) => chunk.key);
    const chunkKeys = previousKeys.filter((key) => !staleKeys.has(key)).concat(newKeys);

    try {
      for (const chunks of splitIntoChunks(rewrite.newChunks, CHUNKS_PER_CALL)) {
        await userStorage.writeValues(chunks.map((chunk) => [chunk.key, packChunk(chunk)]));
      }
      await userStorage.writeValue(MANIFEST_KEY, { chunkKeys, metadata });
    } catch (error) {
      await removeUnusedChunks(newKeys);
      throw error;
    }

    targetIndex.applyRewrite(rewrite);
    chunkIndex = targetIndex;
    await removeUnusedChunks([...staleKeys]);
  }

  return { loadCache, commitCache };
}
