import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  buildUpdateSchema,
  dateSchema,
  idSchema,
  noteSchema,
  timeSchema,
} from '../common/fieldSchemas.js';

const MAX_DELIVERY_ROUTE_COUNT = 50;

const assignmentFields = {
  routeId: idSchema,
  employeeId: idSchema,
  deliveryRouteIds: z.array(idSchema).max(MAX_DELIVERY_ROUTE_COUNT).optional(),
};

export const createDayBookSchema = z.strictObject({
  id: idSchema,
  date: dateSchema,
  ...assignmentFields,
});

export const reassignDayBookSchema = buildUpdateSchema(assignmentFields);

export const closeDayBookSchema = z.strictObject({
  id: idSchema,
  status: z.literal('closed'),
  notes: allowBlank(noteSchema),
  countedCashPaise: amountSchema.nullish(),
  occurredAt: timeSchema.optional(),
});

export const reopenDayBookSchema = z.strictObject({
  id: idSchema,
  status: z.literal('open'),
  occurredAt: timeSchema.optional(),
});

export const receiveCashSchema = z.strictObject({
  id: idSchema,
  receivedCashPaise: amountSchema,
  differenceReason: allowBlank(noteSchema),
});
