import { getNestedMap } from '@pheri/domain/sync/createMemoryRepository.js';

// A chunk is `{ key, entity, records }`. Small chunks keep the rewrite for one changed record small.
const MAX_CHUNK_LENGTH = 32_000;

function splitByLength(records) {
  const groups = [];
  let groupLength = Infinity;
  for (const record of records) {
    if (groupLength >= MAX_CHUNK_LENGTH) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1).push(record);
    groupLength += JSON.stringify(record).length;
  }
  return groups;
}

/** Returns the stored form of `chunk`, which holds the fields that all its records share once. */
export function packChunk({ key, entity, records }) {
  const sharedFields = {};
  // JSON leaves out a field that is undefined.
  const omissions = {};
  for (const [field, value] of Object.entries(records[0])) {
    if (!records.every((record) => record[field] === value)) continue;
    sharedFields[field] = value;
    omissions[field] = undefined;
  }
  const ownFields = records.map((record) => ({ ...record, ...omissions }));
  return { key, entity, sharedFields, records: ownFields };
}

/** Reverses `packChunk` for a chunk read from storage. */
export function unpackChunk({ key, entity, sharedFields, records }) {
  for (const record of records) Object.assign(record, sharedFields);
  return { key, entity, records };
}

/** Tracks which chunk holds each record, and plans the chunks that a set of changes rewrites. */
export function createChunkIndex(initialChunks) {
  // entity → key → chunk, in the order of writing.
  const chunksByEntity = new Map();
  // entity → id → chunk, built at the first change to the entity.
  const ownersByEntity = new Map();

  const listEntityChunks = (entity) => Array.from(getNestedMap(chunksByEntity, entity).values());

  function indexChunk(chunk) {
    const owners = ownersByEntity.get(chunk.entity);
    if (owners) for (const record of chunk.records) owners.set(record.id, chunk);
  }

  function getOwners(entity) {
    if (!ownersByEntity.has(entity)) {
      ownersByEntity.set(entity, new Map());
      listEntityChunks(entity).forEach(indexChunk);
    }
    return ownersByEntity.get(entity);
  }

  /** Returns `{ staleChunks, newChunks }`. A new record joins the entity's last chunk. */
  function planRewrite(changes, createKey) {
    const staleChunks = [];
    const newChunks = [];
    for (const [entity, changedById] of changes) {
      const owners = getOwners(entity);
      const lastChunk = listEntityChunks(entity).at(-1);
      const affected = [
        ...new Set(Array.from(changedById.keys(), (id) => owners.get(id) ?? lastChunk)),
      ].filter(Boolean);
      const unchangedRecords = affected
        .flatMap((chunk) => chunk.records)
        .filter(({ id }) => !changedById.has(id));
      const records = unchangedRecords.concat(Array.from(changedById.values()).filter(Boolean));

      staleChunks.push(...affected);
      for (const group of splitByLength(records)) {
        newChunks.push({ key: createKey(), entity, records: group });
      }
    }
    return { staleChunks, newChunks };
  }

  function applyRewrite({ staleChunks, newChunks }) {
    for (const { entity, key, records } of staleChunks) {
      chunksByEntity.get(entity).delete(key);
      for (const record of records) ownersByEntity.get(entity).delete(record.id);
    }
    for (const chunk of newChunks) {
      getNestedMap(chunksByEntity, chunk.entity).set(chunk.key, chunk);
      indexChunk(chunk);
    }
  }

  function listKeys() {
    return Array.from(chunksByEntity.values()).flatMap((chunks) => Array.from(chunks.keys()));
  }

  applyRewrite({ staleChunks: [], newChunks: initialChunks });
  return { planRewrite, applyRewrite, listKeys };
}
