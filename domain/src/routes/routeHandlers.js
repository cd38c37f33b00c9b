import { assertNewId, assertUnreferenced, requireRecord } from '../common/records.js';

const ROUTE_DEFAULTS = {
  area: '',
  customerOrder: [],
  defaultEmployeeId: null,
  visitWeekdays: [],
  customerMoveCount: 0,
};

export async function createRoute(repository, payload) {
  await assertNewId(repository, 'route', payload.id);
  if (payload.defaultEmployeeId) await requireRecord(repository, 'user', payload.defaultEmployeeId);
  repository.putRecord('route', { ...ROUTE_DEFAULTS, ...payload });
}

export async function updateRoute(repository, payload) {
  const route = await requireRecord(repository, 'route', payload.id);
  if (payload.defaultEmployeeId) await requireRecord(repository, 'user', payload.defaultEmployeeId);
  repository.putRecord('route', { ...route, ...payload });
}

export async function deleteRoute(repository, { id }) {
  await requireRecord(repository, 'route', id);
  await assertUnreferenced(repository, ['customersByRoute', 'anyDayBookOfRoute'], 'route', id);
  repository.removeRecord('route', id);
}
