import { assertNewId, requireRecord } from '../common/records.js';

export async function createIncentiveRule(repository, payload) {
  await assertNewId(repository, 'incentiveRule', payload.id);
  repository.putRecord('incentiveRule', payload);
}

export async function updateIncentiveRule(repository, payload) {
  const rule = await requireRecord(repository, 'incentiveRule', payload.id);
  repository.putRecord('incentiveRule', { ...rule, ...payload });
}

export async function deleteIncentiveRule(repository, { id }) {
  await requireRecord(repository, 'incentiveRule', id);
  repository.removeRecord('incentiveRule', id);
}
