import { z } from 'zod';
import { idSchema, nameSchema } from '../common/fieldSchemas.js';

export const categorySchema = z.strictObject({ id: idSchema, name: nameSchema });
