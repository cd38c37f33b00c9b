import { MANAGER_ROLES } from '@pheri/domain/users/roles.js';
import { Router } from 'express';
import { allowRoles } from '../middleware/authentication.js';
import { readOverview } from '../services/readOverview.js';

export function createOverviewRouter(dependencies) {
  return Router().get('/overview', allowRoles(MANAGER_ROLES), async (request, response) => {
    response.json(await readOverview(dependencies, request.user.businessId));
  });
}
