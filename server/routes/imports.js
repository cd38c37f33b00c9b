import { idSchema, nameSchema } from '@pheri/domain/common/fieldSchemas.js';
import { MAX_NAME_LENGTH } from '@pheri/domain/common/limits.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { IMPORT_FIELDS } from '@pheri/domain/imports/importFields.js';
import { MANAGER_ROLES } from '@pheri/domain/users/roles.js';
import { Router } from 'express';
import { z } from 'zod';
import { allowRoles } from '../middleware/authentication.js';
import { createFileReceiver } from '../middleware/createFileReceiver.js';
import { createFileParser } from '../services/imports/createFileParser.js';
import { importRows } from '../services/imports/importRows.js';

const paramsSchema = z.object({ kind: z.enum(Object.keys(IMPORT_FIELDS)) });
// Strict, so that a misspelt dryRun does not write.
const querySchema = z.strictObject({ dryRun: z.stringbool().default(false) });

function parseJsonField(text, context) {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Expected JSON' });
    return z.NEVER;
  }
}

function buildBodySchema(kind) {
  const columnMappingSchema = z.partialRecord(
    z.enum(Object.keys(IMPORT_FIELDS[kind])),
    z.union([z.int().min(0), nameSchema, z.null()]),
  );
  return z.strictObject({
    columnMapping: z.string().transform(parseJsonField).pipe(columnMappingSchema).optional(),
    sheetName: z.string().max(MAX_NAME_LENGTH).optional(),
    hasHeader: z.stringbool().optional(),
    defaultRouteId: idSchema.optional(),
    priceIncludesTax: z.stringbool().optional(),
  });
}

export function createImportsRouter(dependencies) {
  const { limits } = dependencies;
  const parseFile = createFileParser(limits);
  const receiveFile = createFileReceiver(limits.maxImportBytes);
  const router = Router();

  router.post(
    '/imports/:kind',
    allowRoles(MANAGER_ROLES),
    receiveFile,
    async (request, response) => {
      const { kind } = parsePayload(paramsSchema, { ...request.params });
      const { dryRun } = parsePayload(querySchema, { ...request.query });
      const options = { kind, dryRun, ...parsePayload(buildBodySchema(kind), { ...request.body }) };
      const parsedFile = await parseFile(request.file.buffer, options);
      response.json(await importRows(dependencies, request.user, parsedFile, options));
    },
  );

  return router;
}
