import { groupBy } from '../common/lists.js';
import { IMPORT_ENTITIES, IMPORT_FIELDS } from './importFields.js';
import { normalizeUnit, toMatchKey } from './textKeys.js';

// Another spelling of these fields is not a change.
const COMPARISON_KEYS = { name: toMatchKey, sku: toMatchKey, unit: normalizeUnit };

function pickChangedFields(record, fields) {
  const isChanged = ([field, value]) => {
    const getKey = COMPARISON_KEYS[field];
    return getKey ? getKey(value) !== getKey(record[field]) : value !== record[field];
  };
  return Object.fromEntries(Object.entries(fields).filter(isChanged));
}

/** Collects the outbox `items` of an import and the `rows` that preview them. */
export function createImportPlan(kind, { records, groups, createId }) {
  const { entity, groupEntity } = IMPORT_ENTITIES[kind];
  const previewFields = Object.keys(IMPORT_FIELDS[kind]);
  const existingNames = new Set(records.map(({ name }) => toMatchKey(name)));
  const items = [];
  const rows = [];
  const groupsByName = groupBy(groups, (group) => toMatchKey(group.name));
  const groupNamesById = new Map(groups.map(({ id, name }) => [id, name]));

  /** Returns the ids of the groups called `name`, after planning one if there is none. */
  function resolveGroupIds(name) {
    const nameKey = toMatchKey(name);
    if (!groupsByName.has(nameKey)) {
      const group = { id: createId(), name };
      items.push({ entity: groupEntity, op: 'create', payload: group });
      groupsByName.set(nameKey, [group]);
      groupNamesById.set(group.id, name);
    }
    return groupsByName.get(nameKey).map(({ id }) => id);
  }

  function addRow(record, details) {
    const row = { ...details };
    for (const field of previewFields) row[field] = record[field];
    row[`${groupEntity}Name`] = groupNamesById.get(record[`${groupEntity}Id`]);
    rows.push(row);
  }

  /** Plans a new record. The row's `defaultedFields` names the `defaults` that `fields` lacks. */
  function addCreation(rowNumber, fields, defaults) {
    const payload = { id: createId(), ...defaults, ...fields };
    const defaultedFields = Object.keys(defaults).filter((field) => !(field in fields));
    items.push({ entity, op: 'create', payload });
    const hasNamesake = existingNames.has(toMatchKey(fields.name));
    addRow(payload, { rowNumber, action: 'create', defaultedFields, hasNamesake });
  }

  /** Plans a change to those of `fields` that differ from `record`. */
  function addUpdate(rowNumber, fields, record, toPayload = (changes) => changes) {
    const changes = pickChangedFields(record, fields);
    const changedFields = Object.keys(changes);
    const action = changedFields.length > 0 ? 'update' : 'none';
    if (action === 'update') {
      items.push({ entity, op: 'update', payload: { id: record.id, ...toPayload(changes) } });
    }
    addRow({ ...record, ...changes }, { rowNumber, action, changedFields });
  }

  return { items, rows, resolveGroupIds, addCreation, addUpdate };
}
