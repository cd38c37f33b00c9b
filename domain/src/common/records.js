import { RuleError } from './RuleError.js';

/** Returns the record, or throws NOT_FOUND. */
export async function requireRecord(repository, entity, id) {
  const record = await repository.getRecord(entity, id);
  if (!record) throw new RuleError('NOT_FOUND', `${entity} ${id} does not exist`, { entity, id });
  return record;
}

export function getBusiness(repository, context) {
  return requireRecord(repository, 'business', context.user.businessId);
}

/** Throws ALREADY_EXISTS if a record of `entity` has this `id`. */
export async function assertNewId(repository, entity, id) {
  if (await repository.getRecord(entity, id)) {
    throw new RuleError('ALREADY_EXISTS', `${entity} ${id} already exists`, { entity, id });
  }
}

/** Throws ALREADY_EXISTS if `queryName` finds another record with the same `record[field]`. */
export async function assertUniqueField(repository, queryName, record, field) {
  const matches = await repository.listRecords(queryName, record[field].toLowerCase());
  const duplicate = matches.find((match) => match.id !== record.id);
  if (duplicate) {
    throw new RuleError('ALREADY_EXISTS', `${field} "${record[field]}" is already in use`, {
      cause: field,
      value: record[field],
      name: duplicate.name,
    });
  }
}

/** Returns whether any of `queryNames` finds a record for `id`. */
export async function isReferenced(repository, queryNames, id) {
  for (const queryName of queryNames) {
    const records = await repository.listRecords(queryName, id);
    if (records.length > 0) return true;
  }
  return false;
}

/** Throws HAS_TRANSACTIONS if any of `queryNames` finds a record for `id`. */
export async function assertUnreferenced(repository, queryNames, entity, id) {
  if (await isReferenced(repository, queryNames, id)) {
    throw new RuleError('HAS_TRANSACTIONS', `Other records refer to ${entity} ${id}`, {
      entity,
      id,
    });
  }
}
