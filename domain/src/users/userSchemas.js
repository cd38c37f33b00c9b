import { z } from 'zod';
import {
  allowBlank,
  buildUpdateSchema,
  describeRule,
  nameSchema,
  phoneSchema,
} from '../common/fieldSchemas.js';
import { MAX_NAME_LENGTH, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '../common/limits.js';
import { ALL_ROLES } from './roles.js';

const emailSchema = z.string().trim().toLowerCase().min(1).max(MAX_NAME_LENGTH).pipe(z.email());

// bcrypt ignores everything past MAX_PASSWORD_BYTES.
const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    describeRule('passwordTooLong', `Expected at most ${MAX_PASSWORD_BYTES} bytes`),
  );

export const signInSchema = z.strictObject({ email: emailSchema, password: z.string().min(1) });

export const registerSchema = z.strictObject({
  name: nameSchema,
  email: emailSchema,
  password: passwordSchema,
});

export const createUserSchema = registerSchema.extend({
  role: z.enum(ALL_ROLES),
  phone: allowBlank(phoneSchema),
});

export const updateUserSchema = buildUpdateSchema({
  name: nameSchema,
  phone: allowBlank(phoneSchema),
  role: z.enum(ALL_ROLES),
  active: z.boolean(),
});

export const resetPasswordSchema = z.strictObject({ password: passwordSchema });

export const changePasswordSchema = resetPasswordSchema.extend({
  currentPassword: z.string().min(1),
});
