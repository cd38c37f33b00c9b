import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { fileTypeFromBuffer } from 'file-type';
import { toSqlTime } from '../../repositories/rowMapping.js';
import { loadViewer } from '../visibility.js';
import { canSeeMedia } from './mediaReferences.js';

const IMAGE_MIME_TYPES = ['image/png', 'image/jpeg'];

function findMediaRow(database, businessId, key) {
  return database('media_files').where({ business_id: businessId, media_key: key }).first();
}

/** Stores an image under `key`. If the key is taken, the stored file stays as it is. */
export async function storeMediaFile({ config, database, getNow }, user, { key, kind, bytes }) {
  const fileType = await fileTypeFromBuffer(bytes);
  if (!IMAGE_MIME_TYPES.includes(fileType?.mime)) {
    throw new RuleError('INVALID_PAYLOAD', 'file: Expected PNG or JPEG content');
  }

  // Each upload gets its own file name, and the row that wins the insert decides which one stays.
  const directory = path.join(config.mediaDirectory, user.businessId);
  const fileName = `${randomUUID()}.${fileType.ext}`;
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, fileName), bytes, { flush: true });

  await database('media_files')
    .insert({
      business_id: user.businessId,
      media_key: key,
      kind,
      file_name: fileName,
      uploaded_by: user.id,
      uploaded_at: toSqlTime(getNow()),
    })
    .onConflict()
    .ignore();
  const row = await findMediaRow(database, user.businessId, key);
  if (row.file_name !== fileName) await rm(path.join(directory, fileName));
}

/** Returns the file's path below the media directory, or throws NOT_FOUND if `user` may not see it. */
export async function getMediaFilePath({ database, getNow }, user, key) {
  const row = await findMediaRow(database, user.businessId, key);
  const viewer = await loadViewer(database, user, toIndiaDate(getNow()));
  const isAllowed =
    row &&
    (row.uploaded_by === user.id || (await canSeeMedia(database, viewer, key, row.uploaded_by)));
  if (!isAllowed) throw new RuleError('NOT_FOUND', `media ${key} does not exist`);
  return path.join(user.businessId, row.file_name);
}
