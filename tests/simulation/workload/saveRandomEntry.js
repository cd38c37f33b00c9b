import { RuleError } from '@pheri/domain/common/RuleError.js';
import { getOperationName } from '@pheri/domain/sync/operations.js';
import { JPEG_BYTES, PNG_BYTES } from '../../../server/testing/testImages.js';
import { buildIntents } from './buildIntents.js';
import { createView } from './createView.js';

const MEDIA_PROBABILITY = 0.1;
const SIGNATURE = { field: 'signatureKey', kind: 'signature', header: PNG_BYTES };
const MEDIA_BY_OPERATION = {
  'sale.create': SIGNATURE,
  'sale.update.deliver': SIGNATURE,
  'collection.create': { field: 'photoKey', kind: 'receipt', header: JPEG_BYTES },
};

async function attachMedia({ journal, random }, { mediaStore }, intent) {
  const media = MEDIA_BY_OPERATION[getOperationName(intent)];
  if (!media || !random.getBoolean(MEDIA_PROBABILITY)) return;
  const bytes = Buffer.concat([media.header, Buffer.from(random.createId())]);
  const key = await mediaStore.saveMedia(media.kind, bytes);
  journal.mediaBytesByKey.set(key, bytes);
  intent.payload[media.field] = key;
}

function isRefusal(error) {
  if (error instanceof RuleError) return error.code !== 'INTERNAL_ERROR';
  return error.code === 'STORAGE_FAILED';
}

/** Saves as a screen does, and writes to the journal what the screen would have told its user. */
export async function saveRandomEntry(simulation, phone) {
  const { journal, random, clock, business } = simulation;
  const client = phone.getClient();
  if (!client) return;
  const now = new Date(clock.nowMs + phone.faults.clockOffsetMs).toISOString();
  const intents = buildIntents(
    createView({ client, random, now, ownerId: business.owner.user.id }),
  );
  if (intents.length === 0) return;

  phone.authorIds.add(client.getUser().id);
  try {
    for (const intent of intents) await attachMedia(simulation, client, intent);
    const entries = await client.store.saveItems(intents, { isForApproval: random.getBoolean() });
    journal.savedItems.push(...entries.map((entry) => entry.item));
  } catch (error) {
    if (phone.isKilled()) journal.interruptedIntents.push(...intents);
    else if (isRefusal(error)) journal.countEvent('save.refused');
    else throw error;
  }
}
