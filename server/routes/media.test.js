import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { createApiBusiness } from '../testing/createApiBusiness.js';
import { startTestServer } from '../testing/startTestServer.js';
import { JPEG_BYTES, PNG_BYTES, uploadImage } from '../testing/testImages.js';

const TEN_MB = 10 * 1024 * 1024;

const server = await startTestServer();
after(server.stopTestServer);

const getMedia = ({ agent }, key) => agent.get(`/media/${key}`);

async function createBusinessWithUpload() {
  const business = await createApiBusiness(server.url);
  const { body } = await uploadImage(business.staff.agent).expect(200);
  return { ...business, key: body.key };
}

for (const [mimeType, bytes] of [
  ['image/png', PNG_BYTES],
  ['image/jpeg', JPEG_BYTES],
]) {
  test(`serves ${mimeType} content under the key that the phone chose`, async () => {
    const { staff } = await createApiBusiness(server.url);
    const key = randomUUID();

    await uploadImage(staff.agent, { key, bytes }).expect(200, { key });

    const { body } = await getMedia(staff, key).expect('Content-Type', mimeType);
    assert.deepEqual(body, bytes);
  });
}

test('a repeated upload never replaces the stored file', async () => {
  const { staff, key } = await createBusinessWithUpload();

  await uploadImage(staff.agent, { key, bytes: JPEG_BYTES }).expect(200, { key });

  assert.deepEqual((await getMedia(staff, key)).body, PNG_BYTES);
});

test('simultaneous uploads of one key leave one file', async () => {
  const { staff, ids } = await createApiBusiness(server.url);
  const key = randomUUID();

  await Promise.all([1, 2, 3].map(() => uploadImage(staff.agent, { key }).expect(200)));

  assert.equal((await readdir(path.join(server.config.mediaDirectory, ids.business))).length, 1);
});

const INVALID_UPLOADS = {
  'SVG content named as a PNG': { bytes: Buffer.from('<svg></svg>') },
  'GIF content': { bytes: Buffer.from('GIF89a\x01\x00\x01\x00') },
  'an empty file': { bytes: Buffer.alloc(0) },
  'an unknown kind': { kind: 'selfie' },
  'a key that is not a UUID': { key: '../image' },
};

for (const [description, fields] of Object.entries(INVALID_UPLOADS)) {
  test(`refuses an upload with ${description}`, async () => {
    const { staff } = await createApiBusiness(server.url);

    await uploadImage(staff.agent, fields).expect(400, /INVALID_PAYLOAD/);
  });
}

test('accepts 10 MB and names the limit one byte above it', async () => {
  const { staff } = await createApiBusiness(server.url);
  const uploadPadded = (byteCount) =>
    uploadImage(staff.agent, { bytes: Buffer.concat([JPEG_BYTES], byteCount) });

  await uploadPadded(TEN_MB).expect(200);
  await uploadPadded(TEN_MB + 1).expect(400, /limit of 10 MB/);
});

test('only the uploader reads a file that no entry refers to', async () => {
  const { staff, admin, key } = await createBusinessWithUpload();

  await getMedia(staff, key).expect(200);
  await getMedia(admin, key).expect(404);
});

test('staff read the file of an entry once its customer is on their routes', async () => {
  const { admin, staff, otherStaff, items, key } = await createBusinessWithUpload();
  await staff.applyItem(items.buildSale({ signatureKey: key }));
  await getMedia(otherStaff, key).expect(404);

  await admin.applyItem(items.buildDayBook({ employeeId: otherStaff.user.id }));

  await getMedia(otherStaff, key).expect(200);
});

test('a file may arrive after its entry', async () => {
  const { manager, staff, items } = await createApiBusiness(server.url);
  const key = randomUUID();
  await staff.applyItem(items.buildSale({ receiptPhotoKey: key }));

  await uploadImage(staff.agent, { key, kind: 'receipt' });

  await getMedia(manager, key).expect(200);
});

test('a manager reads the file of an entry in review', async () => {
  const { manager, staff, items, key } = await createBusinessWithUpload();

  await staff.pushItem(items.buildCollection({ amountPaise: 100, photoKey: key }));

  await getMedia(manager, key).expect(200);
});

test('quoting the key of another user in an entry grants no access', async () => {
  const { otherStaff, items, key } = await createBusinessWithUpload();

  await otherStaff.pushItem(items.buildSale({ signatureKey: key }));

  await getMedia(otherStaff, key).expect(404);
});

test('a file is not cacheable', async () => {
  const { staff, key } = await createBusinessWithUpload();

  await getMedia(staff, key).expect('Cache-Control', 'no-store');
});
