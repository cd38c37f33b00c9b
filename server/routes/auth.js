import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { registerSchema, signInSchema } from '@pheri/domain/users/userSchemas.js';
import express, { Router } from 'express';
import { z } from 'zod';
import { createPasswordLimiter, createRegistrationLimiter } from '../middleware/rateLimits.js';
import { registerAccount, signInWithPassword } from '../services/auth/credentials.js';
import { refreshSession, revokeRefreshToken } from '../services/auth/tokens.js';

const refreshSchema = z.strictObject({ refreshToken: z.string().min(1) });

export function createAuthRouter(dependencies) {
  const { database, limits } = dependencies;
  const router = Router().use('/auth', express.json());

  router.post('/auth/register', createRegistrationLimiter(limits), async (request, response) => {
    response.json(await registerAccount(dependencies, parsePayload(registerSchema, request.body)));
  });

  router.post('/auth/login', createPasswordLimiter(limits), async (request, response) => {
    response.json(await signInWithPassword(dependencies, parsePayload(signInSchema, request.body)));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parsePayload(refreshSchema, request.body);
    response.json(await refreshSession(dependencies, refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    const { refreshToken } = parsePayload(refreshSchema, request.body);
    await revokeRefreshToken(database, refreshToken);
    response.json({});
  });

  return router;
}
