import { randomUUID } from 'node:crypto';
import { idSchema } from '@pheri/domain/common/fieldSchemas.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { Router } from 'express';
import { z } from 'zod';
import { createFileReceiver } from '../middleware/createFileReceiver.js';
import { getMediaFilePath, storeMediaFile } from '../services/media/mediaFiles.js';

const uploadSchema = z.strictObject({
  kind: z.enum(['signature', 'receipt']),
  key: idSchema.optional(),
});

export function createMediaRouter(dependencies) {
  const { config, limits } = dependencies;
  const router = Router();

  router.post('/media', createFileReceiver(limits.maxMediaBytes), async (request, response) => {
    const { kind, key = randomUUID() } = parsePayload(uploadSchema, { ...request.body });
    await storeMediaFile(dependencies, request.user, { key, kind, bytes: request.file.buffer });
    response.json({ key });
  });

  router.get('/media/:key', async (request, response) => {
    const key = parsePayload(idSchema, request.params.key);
    const filePath = await getMediaFilePath(dependencies, request.user, key);
    response.sendFile(filePath, { root: config.mediaDirectory });
  });

  return router;
}
