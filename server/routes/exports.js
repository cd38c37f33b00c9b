import { dateSchema, monthSchema } from '@pheri/domain/common/fieldSchemas.js';
import { countDaysBetween, getMonthRange } from '@pheri/domain/common/indiaDate.js';
import { MAX_REPORT_DAY_COUNT } from '@pheri/domain/common/limits.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { MANAGER_ROLES } from '@pheri/domain/users/roles.js';
import { Router } from 'express';
import { z } from 'zod';
import { allowRoles } from '../middleware/authentication.js';
import { createExportSender } from '../services/exports/createExportSender.js';
import { generateGstr1Workbook } from '../services/exports/gstr1/generateGstr1Workbook.js';
import { listGstr1Issues } from '../services/exports/gstr1/listGstr1Issues.js';
import { openTallyExport } from '../services/exports/tally/openTallyExport.js';

const gstr1QuerySchema = z.object({ month: monthSchema });

const tallyQuerySchema = z
  .object({ from: dateSchema, to: dateSchema, withOpeningBalances: z.stringbool().default(false) })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_REPORT_DAY_COUNT, {
    path: ['to'],
    message: `Expected a range of 1 to ${MAX_REPORT_DAY_COUNT} days`,
  });

export function createExportsRouter(dependencies) {
  const sendExport = createExportSender(dependencies);
  const router = Router().use('/exports', allowRoles(MANAGER_ROLES));

  router.get('/exports/tally', async (request, response) => {
    const { withOpeningBalances, ...range } = parsePayload(tallyQuerySchema, request.query);
    await sendExport(response, {
      businessId: request.user.businessId,
      range,
      fileName: `tally-${range.from}-to-${range.to}.xml`,
      openContent: (snapshot) => openTallyExport(snapshot, { withOpeningBalances }),
    });
  });

  router.get('/exports/gstr1', async (request, response) => {
    const { month } = parsePayload(gstr1QuerySchema, request.query);
    await sendExport(response, {
      businessId: request.user.businessId,
      range: getMonthRange(month),
      fileName: `gstr1-${month}.xlsx`,
      openContent: generateGstr1Workbook,
    });
  });

  router.get('/exports/gstr1/issues', async (request, response) => {
    const { month } = parsePayload(gstr1QuerySchema, request.query);
    response.json({ issues: await listGstr1Issues(dependencies, request.user.businessId, month) });
  });

  return router;
}
