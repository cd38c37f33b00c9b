import { idSchema } from '@pheri/domain/common/fieldSchemas.js';
import { parsePayload } from '@pheri/domain/common/parsePayload.js';
import { MANAGER_ROLES } from '@pheri/domain/users/roles.js';
import { createUserSchema, resetPasswordSchema } from '@pheri/domain/users/userSchemas.js';
import { Router } from 'express';
import { allowRoles } from '../middleware/authentication.js';
import { addUser } from '../services/addUser.js';
import { resetPassword } from '../services/auth/credentials.js';

export function createUsersRouter(dependencies) {
  const router = Router().use('/users', allowRoles(MANAGER_ROLES));

  router.post('/users', async (request, response) => {
    const fields = parsePayload(createUserSchema, request.body);
    response.json({ user: await addUser(dependencies, request.user, fields) });
  });

  router.put('/users/:id/password', async (request, response) => {
    const userId = parsePayload(idSchema, request.params.id);
    const { password } = parsePayload(resetPasswordSchema, request.body);
    await resetPassword(dependencies, request.user, userId, password);
    response.json({});
  });

  return router;
}
