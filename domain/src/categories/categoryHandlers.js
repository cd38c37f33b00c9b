import {
  assertNewId,
  assertUniqueField,
  assertUnreferenced,
  requireRecord,
} from '../common/records.js';

export async function createCategory(repository, payload) {
  await assertNewId(repository, 'category', payload.id);
  await assertUniqueField(repository, 'categoriesByName', payload, 'name');
  repository.putRecord('category', payload);
}

export async function updateCategory(repository, payload) {
  const category = await requireRecord(repository, 'category', payload.id);
  await assertUniqueField(repository, 'categoriesByName', payload, 'name');
  repository.putRecord('category', { ...category, ...payload });
}

export async function deleteCategory(repository, { id }) {
  await requireRecord(repository, 'category', id);
  await assertUnreferenced(repository, ['productsByCategory'], 'category', id);
  repository.removeRecord('category', id);
}
