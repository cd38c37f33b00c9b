import { packChunk, unpackChunk } from './cacheChunks.js';

const CHUNK = {
  key: 'chunk/1',
  entity: 'customer',
  records: [
    { id: 'a', routeId: 'r', phone: null, gstin: null, overrides: [] },
    { id: 'b', routeId: 'r', phone: '5550100001', gstin: null, overrides: [], note: 'New field' },
  ],
};

const storeChunk = (chunk) => JSON.parse(JSON.stringify(packChunk(chunk)));

test('a stored chunk holds the fields that all its records share once', () => {
  const { sharedFields, records } = storeChunk(CHUNK);

  expect(sharedFields).toEqual({ routeId: 'r', gstin: null });
  expect(records[0]).toEqual({ id: 'a', phone: null, overrides: [] });
});

test('a stored chunk unpacks to the same records', () => {
  expect(unpackChunk(storeChunk(CHUNK))).toEqual(CHUNK);
});
