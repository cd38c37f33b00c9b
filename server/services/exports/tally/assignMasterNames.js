import { RuleError } from '@pheri/domain/common/RuleError.js';
import { runBusinessTransaction } from '../../../repositories/runBusinessTransaction.js';
import { insertRows } from '../../../repositories/writeChanges.js';
import { toXmlText } from '../toXmlText.js';

const TABLE_NAME = 'tally_master_names';
const SHORT_ID_LENGTH = 8;

/** Names that differ only in case, spaces or punctuation have the same key. */
function getNameKey(name) {
  return toXmlText(name)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Punctuation}]/gu, '');
}

function chooseName({ id, name, phone, sku }, takenKeys) {
  const suffixes = [phone, sku, id.slice(0, SHORT_ID_LENGTH), id].filter(Boolean);
  return [name, ...suffixes.map((suffix) => `${name} (${suffix})`)]
    .map(toXmlText)
    .find((candidate) => candidate !== '' && !takenKeys.has(getNameKey(candidate)));
}

function assertNotAssigned(reservedNames, assignedKeys) {
  const name = reservedNames.find((reservedName) => assignedKeys.has(getNameKey(reservedName)));
  if (!name) return;
  const message = `tallyNames has "${name}", which is already the ledger name of a customer`;
  throw new RuleError('ALREADY_EXISTS', message, { cause: 'name', value: name, name });
}

/**
 * Returns a Map from record id to Tally name that covers `records`. Tally identifies a master by its
 * name, so a record keeps the name of its first export, and no other record gets that name or any
 * of `reservedNames`.
 */
export function assignMasterNames({ database, businessId }, entity, records, reservedNames = []) {
  const key = { business_id: businessId, entity };

  // The business lock makes concurrent exports agree.
  return runBusinessTransaction(database, { businessId }, async (_repository, transaction) => {
    const rows = await transaction(TABLE_NAME).select('record_id', 'name').where(key);
    const namesById = new Map(rows.map((row) => [row.record_id, row.name]));
    const takenKeys = new Set(rows.map((row) => getNameKey(row.name)));
    assertNotAssigned(reservedNames, takenKeys);
    for (const name of reservedNames) takenKeys.add(getNameKey(name));

    const newRows = [];
    for (const record of records.filter(({ id }) => !namesById.has(id))) {
      const name = chooseName(record, takenKeys);
      takenKeys.add(getNameKey(name));
      namesById.set(record.id, name);
      newRows.push({ ...key, record_id: record.id, name });
    }
    await insertRows(transaction, TABLE_NAME, newRows);
    return namesById;
  });
}
