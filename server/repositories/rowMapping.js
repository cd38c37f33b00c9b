/** Converts a UTC ISO time to a DATETIME literal. */
export function toSqlTime(time) {
  return time.slice(0, -1).replace('T', ' ');
}

export function fromSqlTime(sqlTime) {
  return `${sqlTime.replace(' ', 'T')}Z`;
}

const ENCODERS = { boolean: Number, time: toSqlTime, json: JSON.stringify };
const DECODERS = { boolean: Boolean, time: fromSqlTime, json: JSON.parse };

function encodeValue(type, value) {
  if (!type || (value === null && type !== 'json')) return value;
  return ENCODERS[type](value);
}

/** Returns the column values of `record` in `table`. */
export function toRow(table, record) {
  const row = {};
  for (const { name, field, type } of table.columns) row[name] = encodeValue(type, record[field]);
  return row;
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
