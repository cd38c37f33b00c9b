/** Converts a UTC ISO time to a DATETIME literal. */
export function toSqlTime(time) {
  return time.slice(0, -1).replace('T', ' ');
}

export function fromSqlTime(sqlTime) {
  return `${sqlTime.replace(' ', 'T')}Z`;
}

const ENCODERS = { boolean: Number, time: toSqlTime, json: JSON.stringify };
const DECODERS = { boolean: Boolean, time: fromSqlTime, json: JSON.parse };

function encodeValue(type, value = null) {
  if (!type || (value === null && type !== 'json')) return value;
  return ENCODERS[type](value);
}

/** Returns the column values of `record` in `table`. */
export function toRow(table, record) {
  const row = {};
  for (const { name, field, type } of table.columns) row[name] = encodeValue(type, record[field]);
  return row;
}

function buildRowSet(table, keyNames, sources) {
  const columns = table.columns.filter(({ name }) => !keyNames.includes(name));
  return {
    tableName: table.name,
    columnNames: keyNames.concat(columns.map(({ name }) => name)),
    valueLists: sources.map(({ keys, fields }) =>
      keys.concat(columns.map(({ field, type }) => encodeValue(type, fields[field]))),
    ),
  };
}

/**
 * Returns the row set of `writes`, each `{ record, version }`. A row set is `{ tableName,
 * columnNames, valueLists }`, with one list of values for each row.
 */
export function toRowSet(businessId, table, writes) {
  const sources = writes.map(({ record, version }) => ({
    keys: [businessId, version],
    fields: record,
  }));
  return buildRowSet(table, ['business_id', 'version'], sources);
}

/** Returns the row set of the `child` table for the records in `writes`. */
export function toChildRowSet(businessId, child, writes) {
  const sources = writes.flatMap(({ record }) =>
    record[child.listField].map((fields, index) => ({
      keys: [businessId, record.id, index],
      fields,
    })),
  );
  return buildRowSet(child, ['business_id', child.parentColumn, 'row_index'], sources);
}

/** Returns the select list that reads each column of `table` under its field name. */
export function getSelectList(table) {
  return table.columns
    .map(({ name, field }) => `${table.name}.\`${name}\` AS \`${field}\``)
    .join(', ');
}

/** Converts rows read with `getSelectList` into records, in place, and returns them. */
export function decodeRows(table, rows) {
  for (const { field, type } of table.columns) {
    if (!type) continue;
    for (const row of rows) {
      if (row[field] !== null) row[field] = DECODERS[type](row[field]);
    }
  }
  return rows;
}
