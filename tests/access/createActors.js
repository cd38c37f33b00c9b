import { buildItem } from '@pheri/domain/testing/items.js';
import supertest from 'supertest';
import {
  addTestClient,
  buildCredentials,
  createApiBusiness,
  registerTestClient,
} from '../../server/testing/createApiBusiness.js';

/** The columns of the access tables. `outsider` and `deactivated` are admins. */
export const ACTOR_NAMES = ['admin', 'manager', 'staff', 'outsider', 'deactivated', 'nobody'];

/** Returns a business like `createApiBusiness`, with a client for each of `ACTOR_NAMES`. */
export async function createActors(url, getNow) {
  const business = await createApiBusiness(url, getNow);
  const outsider = await registerTestClient(url);
  await outsider.agent.post('/businesses').send({ name: 'Other Agencies' }).expect(200);
  const deactivated = await addTestClient(url, business.admin, { name: 'Dev', role: 'admin' });
  await business.admin.applyItem(
    buildItem('user', 'update', { id: deactivated.user.id, active: false }),
  );
  const nobody = { agent: supertest(url), credentials: buildCredentials(), refreshToken: 'none' };

  return { ...business, outsider, deactivated, nobody };
}
