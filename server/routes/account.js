import { createBusinessSchema } from '@pheri/domain/business/businessSchemas.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { changePasswordSchema } from '@pheri/domain/users/userSchemas.js';
import { Router } from 'express';
import { z } from 'zod';
import { createPasswordLimiter } from '../middleware/rateLimits.js';
import { setPushToken } from '../repositories/accounts.js';
import { changePassword } from '../services/auth/credentials.js';
import { createBusiness } from '../services/createBusiness.js';

const MAX_PUSH_TOKEN_LENGTH = 500;

const pushTokenSchema = z.strictObject({
  pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH).nullable(),
});

/** The endpoints that a user may call before they belong to a business. */
export function createAccountRouter(dependencies) {
  const router = Router();

  router.post('/businesses', async (request, response) => {
    const fields = parsePayload(createBusinessSchema, request.body);
    response.json(await createBusiness(dependencies, request.user, fields));
  });

  router.patch('/me', async (request, response) => {
    const { pushToken } = parsePayload(pushTokenSchema, request.body);
    await setPushToken(dependencies.database, request.user.id, pushToken);
    response.json({ user: { ...request.user, pushToken } });
  });

  router.put(
    '/me/password',
    createPasswordLimiter(dependencies.limits),
    async (request, response) => {
      const passwords = parsePayload(changePasswordSchema, request.body);
      response.json(await changePassword(dependencies, request.account, passwords));
    },
  );

  return router;
}
