import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { Router } from 'express';
import { z } from 'zod';
import { setLastSyncedAt } from '../repositories/accounts.js';
import { pullChanges } from '../services/sync/pullChanges.js';
import { pushItems } from '../services/sync/pushItems.js';

// lastSyncedAt is this coarse so that most pulls write nothing.
const LAST_SYNC_PRECISION_MS = 60_000;

const pullQuerySchema = z.object({ since: z.string().optional() });

async function recordSyncTime(database, { user, lastSyncedAt }, now) {
  const isRecent =
    lastSyncedAt && Date.parse(now) - Date.parse(lastSyncedAt) < LAST_SYNC_PRECISION_MS;
  if (!isRecent) await setLastSyncedAt(database, user.id, now);
}

export function createSyncRouter(dependencies) {
  const pushSchema = z.object({
    items: z.array(z.unknown()).max(dependencies.limits.maxPushItemCount),
  });
  const router = Router();

  router.post('/sync/push', async (request, response) => {
    const { items } = parsePayload(pushSchema, request.body);
    response.json({ results: await pushItems(dependencies, request.user, items) });
  });

  router.get('/sync/pull', async (request, response) => {
    const { since } = parsePayload(pullQuerySchema, request.query);
    const page = await pullChanges(dependencies, request.user, since);
    if (!page.hasMore) {
      await recordSyncTime(dependencies.database, request.account, page.serverTime);
    }
    response.json(page);
  });

  return router;
}
