import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { REPORT_FILTER_SCHEMAS, reportTypeSchema } from '@pheri/domain/reports/reportSchemas.js';
import { restrictFilter } from '@pheri/domain/reports/restrictFilter.js';
import { Router } from 'express';
import { z } from 'zod';
import { readReport } from '../services/reports/readReport.js';

const paramsSchema = z.object({ type: reportTypeSchema });

export function createReportsRouter({ database, getNow }) {
  const router = Router();

  router.get('/reports/:type', async (request, response) => {
    const { type } = parsePayload(paramsSchema, request.params);
    const filter = parsePayload(REPORT_FILTER_SCHEMAS[type], { ...request.query });
    const report = await readReport(database, type, {
      businessId: request.user.businessId,
      filter: restrictFilter(request.user, filter),
      today: toIndiaDate(getNow()),
    });
    response.json(report);
  });

  return router;
}
