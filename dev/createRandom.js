import { createHash } from 'node:crypto';
import { sortBy } from '@pheri/domain/common/lists.js';

const UINT32_COUNT = 2 ** 32;
const UUID_GROUPS_PATTERN = /^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/;

/** Returns random functions whose results depend only on `seed` and the order of the calls. */
export function createRandom(seed) {
  let callCount = 0;

  function getDigest() {
    callCount += 1;
    return createHash('sha256').update(`${seed}:${callCount}`).digest();
  }

  /** Returns a number from 0 up to, and not including, 1. */
  const getFraction = () => getDigest().readUInt32BE() / UINT32_COUNT;

  /** Returns an integer from `min` to `max`, both included. */
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    /** Returns true with the given `probability`. */
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    /** Returns `count` different elements of `items`, in random order. */
    pickItems: (items, count) => sortBy(items, getFraction).slice(0, count),
    /** Returns a version 4 UUID. */
    createId: () => getDigest().toString('hex').replace(UUID_GROUPS_PATTERN, '$1-$2-4$3-8$4-$5'),
  };
}
