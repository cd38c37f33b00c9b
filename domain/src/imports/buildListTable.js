import { sortByName } from '../common/lists.js';
import { BASIS_POINTS_IN_WHOLE, PAISE_PER_RUPEE } from '../common/money.js';
import { STATE_NAMES } from '../common/states.js';
import { IMPORT_FIELDS } from './importFields.js';

// Only other programs' layouts have these columns.
const UNEXPORTED_FIELDS = ['secondaryUnit', 'cgstRateBp', 'advancePaise', 'balanceSign'];

const toRupees = (amountPaise) => amountPaise / PAISE_PER_RUPEE;
const toYesOrNo = (isTrue) => (isTrue ? 'Yes' : 'No');

const CELL_CONVERTERS = {
  amount: toRupees,
  balance: toRupees,
  taxRate: (taxRateBp) => taxRateBp / BASIS_POINTS_IN_WHOLE,
  taxInclusion: toYesOrNo,
  boolean: toYesOrNo,
  state: (stateCode) => STATE_NAMES[stateCode],
};

function toCellValue(type, value) {
  if (value === null || value === undefined) return null;
  return CELL_CONVERTERS[type]?.(value) ?? value;
}

/**
 * Returns the `columns` and `rows` of a list that imports unchanged. `groups` holds the categories
 * or routes of `records`. A customer's balance is the current one.
 */
export function buildListTable(kind, records, groups) {
  const columns = Object.entries(IMPORT_FIELDS[kind])
    .filter(([field]) => !UNEXPORTED_FIELDS.includes(field))
    .map(([field, { type, headers }]) => ({ field, type, header: headers[0] }));
  const groupNamesById = new Map(groups.map(({ id, name }) => [id, name]));

  const rows = sortByName(records).map((record) => {
    const values = {
      ...record,
      categoryName: groupNamesById.get(record.categoryId),
      routeName: groupNamesById.get(record.routeId),
      openingBalancePaise: record.balancePaise,
    };
    return columns.map(({ field, type }) => toCellValue(type, values[field]));
  });
  return { columns, rows };
}
