import { splitIntoChunks } from '@pheri/domain/common/lists.js';

const CHUNK_ITEM_COUNT = 250;

/** Maps `items`, and before each chunk calls `onProgress(doneCount)` and lets the screen render. */
export async function mapWithProgress(items, onProgress, mapItem) {
  const results = [];
  for (const chunk of splitIntoChunks(items, CHUNK_ITEM_COUNT)) {
    onProgress?.(results.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
    for (const item of chunk) results.push(mapItem(item));
  }
  onProgress?.(results.length);
  return results;
}
