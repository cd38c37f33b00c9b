import { idSchema } from '@pheri/domain/common/fieldSchemas.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { PULLED_ENTITIES } from '@pheri/domain/sync/retention.js';
import { ADMIN_ROLES } from '@pheri/domain/users/roles.js';
import { Router } from 'express';
import { z } from 'zod';
import { allowRoles } from '../middleware/authentication.js';
import { DELETABLE_ENTITIES, hasTransactions } from '../services/hasTransactions.js';
import {
  getVisibleRecord,
  HISTORY_ENTITIES,
  listRecordHistory,
} from '../services/recordHistory.js';

const listParamsSchema = z.object({ entity: z.enum(HISTORY_ENTITIES) });
const recordParamsSchema = z.object({ entity: z.enum(PULLED_ENTITIES), id: idSchema });
const deletableParamsSchema = z.object({ entity: z.enum(DELETABLE_ENTITIES), id: idSchema });

/** Reads of records that are older than a phone's cache, or have not reached it yet. */
export function createRecordsRouter(dependencies) {
  const router = Router();

  router.get('/records/:entity', async (request, response) => {
    const { entity } = parsePayload(listParamsSchema, request.params);
    response.json(await listRecordHistory(dependencies, request.user, entity, request.query));
  });

  router.get('/records/:entity/:id', async (request, response) => {
    const { entity, id } = parsePayload(recordParamsSchema, request.params);
    response.json({ record: await getVisibleRecord(dependencies, request.user, entity, id) });
  });

  router.get(
    '/records/:entity/:id/transactions',
    allowRoles(ADMIN_ROLES),
    async (request, response) => {
      const { entity, id } = parsePayload(deletableParamsSchema, request.params);
      response.json({
        hasTransactions: await hasTransactions(dependencies, request.user, entity, id),
      });
    },
  );

  return router;
}
