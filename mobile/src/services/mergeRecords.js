/** Returns `cachedRecords` and those of `remoteRecords` that the cache lacks. */
export function mergeRecords(cachedRecords, remoteRecords) {
  return Array.from(
    new Map([...remoteRecords, ...cachedRecords].map((record) => [record.id, record])).values(),
  );
}
