import { dateSchema, idSchema } from '@pheri/domain/common/fieldSchemas.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { Router } from 'express';
import { z } from 'zod';
import { readLedgerPage } from '../services/readLedgerPage.js';

const ledgerRequestSchema = z.object({ id: idSchema, before: dateSchema });

export function createLedgerRouter(dependencies) {
  return Router().get('/customers/:id/ledger', async (request, response) => {
    const { id, before } = parsePayload(ledgerRequestSchema, {
      ...request.query,
      ...request.params,
    });
    response.json(await readLedgerPage(dependencies, request.user, id, before));
  });
}
