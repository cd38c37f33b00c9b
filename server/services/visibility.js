import { canManage } from '@pheri/domain/users/roles.js';
import { listAssignedRouteIds } from '@pheri/domain/routes/assignedRoutes.js';
import { createRecordLoader } from '../repositories/createRecordLoader.js';

// A viewer is `{ user, routeIds }`. A condition is a function that adds WHERE clauses to a query.

const SHARED_ENTITIES = ['business', 'category', 'priceList', 'product', 'scheme', 'incentiveRule'];

export const matchAll = (query) => query.whereRaw('TRUE');

/** Returns the viewer for reads outside a pull. Managers see every route, so theirs are not read. */
export async function loadViewer(connection, user, today) {
  if (canManage(user)) return { user, routeIds: [] };
  const loader = createRecordLoader({ connection, businessId: user.businessId, today });
  return { user, routeIds: await listAssignedRouteIds(loader, user.id, today) };
}

/** Returns the condition for entries of the customers who are now on the viewer's routes. */
export function matchRouteEntries({ user, routeIds }) {
  return (query) =>
    query.whereIn('customer_id', (customers) =>
      customers
        .select('id')
        .from('customers')
        .where('business_id', user.businessId)
        .whereIn('route_id', routeIds),
    );
}

/** Returns conditions, any of which makes a record of `entity` the viewer's own or their routes'. */
export function listOwnConditions(entity, viewer) {
  const matchUser = (column) => (query) => query.where(column, viewer.user.id);
  const matchRoutes = (column) => (query) => query.whereIn(column, viewer.routeIds);

  switch (entity) {
    case 'user':
      return [matchUser('id')];
    case 'route':
      return [matchRoutes('id')];
    case 'customer':
      return [matchRoutes('route_id')];
    case 'dayBook':
      return [matchUser('employee_id')];
    case 'sale':
    case 'collection':
    case 'visit':
      return [matchUser('employee_id'), matchRouteEntries(viewer)];
    case 'creditNote':
      return [matchUser('employee_id'), matchUser('created_by'), matchRouteEntries(viewer)];
    case 'reviewItem':
      return [matchUser('created_by')];
    case 'stockMove':
      return [matchUser('by_user_id')];
    case 'attendance':
    case 'incentive':
    case 'notification':
      return [matchUser('user_id')];
    default:
      throw new Error(`entity "${entity}" has no owner`);
  }
}

/** Returns conditions, any of which lets the viewer see a record of `entity`, whatever its age. */
export function listVisibleConditions(entity, viewer) {
  const seesAll =
    SHARED_ENTITIES.includes(entity) || (canManage(viewer.user) && entity !== 'notification');
  return seesAll ? [matchAll] : listOwnConditions(entity, viewer);
}

/** Limits `query` to the records of `entity` that the viewer may see. */
export function restrictToVisible(query, entity, viewer) {
  return query.where((group) => {
    for (const condition of listVisibleConditions(entity, viewer)) group.orWhere(condition);
  });
}
