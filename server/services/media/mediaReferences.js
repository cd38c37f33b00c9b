import { idSchema } from '@pheri/domain/common/fieldSchemas.js';
import { listMediaKeys } from '@pheri/domain/sync/listMediaKeys.js';
import { queryTable } from '../../repositories/readRecords.js';
import { restrictToVisible } from '../visibility.js';

const ENTITIES_WITH_MEDIA = ['sale', 'collection'];

/** Records which entry, or review item if it was rejected, each media key in `items` belongs to. */
export async function writeMediaReferences(connection, { userId, businessId }, items) {
  const rows = items
    .filter((item) => ENTITIES_WITH_MEDIA.includes(item.entity))
    .flatMap((item) =>
      listMediaKeys(item.payload).map((mediaKey) => ({
        business_id: businessId,
        media_key: mediaKey,
        client_id: item.clientId,
        entity: item.entity,
        record_id: idSchema.safeParse(item.payload.id).data ?? null,
        attached_by: userId,
      })),
    );
  if (rows.length > 0) await connection('media_references').insert(rows).onConflict().ignore();
}

async function isVisible(connection, viewer, entity, id) {
  const query = queryTable(connection, viewer.user.businessId, entity).where('id', id);
  return Boolean(await restrictToVisible(query, entity, viewer).first('id'));
}

/**
 * Returns whether the viewer may see an entry to which the uploader attached `mediaKey`. Quoting
 * another user's key in an entry of one's own therefore grants nothing.
 */
export async function canSeeMedia(connection, viewer, mediaKey, uploaderId) {
  const references = await connection('media_references').where({
    business_id: viewer.user.businessId,
    media_key: mediaKey,
    attached_by: uploaderId,
  });
  for (const reference of references) {
    if (await isVisible(connection, viewer, reference.entity, reference.record_id)) return true;
    if (await isVisible(connection, viewer, 'reviewItem', reference.client_id)) return true;
  }
  return false;
}
