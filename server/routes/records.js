import { idSchema } from '@pheri/domain/common/fieldSchemas.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { PULLED_ENTITIES } from '@pheri/domain/sync/retention.js';
import { Router } from 'express';
import { z } from 'zod';
import {
  getVisibleRecord,
  HISTORY_ENTITIES,
  listRecordHistory,
} from '../services/recordHistory.js';

const listParamsSchema = z.object({ entity: z.enum(HISTORY_ENTITIES) });
const recordParamsSchema = z.object({ entity: z.enum(PULLED_ENTITIES), id: idSchema });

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

  return router;
}
