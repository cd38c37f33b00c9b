/** Returns the sum of `getValue(item)` over `items`. */
export function sumBy(items, getValue) {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

/** Returns a Map from each `getKey(item)` to the items with that key, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

function compareValues(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns a copy of `items` in ascending order of `getKey(item)`, a number or a string. */
export function sortBy(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => compareValues(left.key, right.key))
    .map(({ item }) => item);
}

export function sortByName(records) {
  return sortBy(records, (record) => record.name.toLowerCase());
}

/** Splits `items` into consecutive arrays of at most `chunkSize` items. */
export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}
