import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema, timeSchema } from '../common/fieldSchemas.js';

const MAX_ACCURACY_M = 20_000_000;

export const createAttendanceSchema = z.strictObject({
  id: idSchema,
  kind: z.enum(['in', 'out']),
  at: timeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0).max(MAX_ACCURACY_M),
  isMocked: z.boolean().optional(),
});
