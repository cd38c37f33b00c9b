import { RuleError } from '../common/RuleError.js';
import { createImportPlan } from './createImportPlan.js';
import { DEFAULT_ROUTE_NAME } from './importFields.js';
import { matchRows } from './matchRows.js';
import { rejectCell } from './rowErrors.js';
import { toMatchKey } from './textKeys.js';

const CUSTOMER_IDENTITY = {
  getIdentifier: ({ name, phone }) => phone && `${phone} ${toMatchKey(name)}`,
  isIdentified: ({ phone }) => Boolean(phone),
};

const getBalanceField = (row) =>
  'openingBalancePaise' in row.texts ? 'openingBalancePaise' : 'advancePaise';

/** Replaces the balance, Dr/Cr and advance values of `row` with a signed `openingBalancePaise`. */
function combineBalanceCells(row) {
  const { openingBalancePaise: balance, advancePaise, balanceSign, ...values } = row.values;
  row.values = values;
  if (!balance && advancePaise === undefined) return;

  const { amountPaise = 0, sign = balanceSign } = balance ?? {};
  const hasRejectedPart = row.errors.some(({ field }) =>
    ['openingBalancePaise', 'advancePaise', 'balanceSign'].includes(field),
  );
  const hasTwoSides = balanceSign !== undefined && sign !== balanceSign;
  const hasTwoSigns = amountPaise < 0 && (sign !== undefined || advancePaise > 0);

  if (hasRejectedPart || hasTwoSides || hasTwoSigns) {
    rejectCell(row, balance ? 'openingBalancePaise' : 'advancePaise', 'AMBIGUOUS_SIGN');
  } else {
    row.values.openingBalancePaise = amountPaise * (sign ?? 1) - (advancePaise ?? 0);
  }
}

/** Keeps the balance of `customer`, and lists a figure that is neither its opening nor current one. */
function keepBalance(row, customer) {
  const knownBalances = [undefined, customer.openingBalancePaise, customer.balancePaise];
  if (!knownBalances.includes(row.values.openingBalancePaise)) {
    rejectCell(row, getBalanceField(row), 'HAS_TRANSACTIONS');
  }
  delete row.values.openingBalancePaise;
}

/** Replaces the `routeName` of `row` with a `routeId`. Route names need not be unique. */
function resolveRoute(plan, row, customer) {
  if (!row.values.routeName) return;
  const routeIds = plan.resolveGroupIds(row.values.routeName);
  delete row.values.routeName;
  if (routeIds.length === 1) [row.values.routeId] = routeIds;
  else if (!routeIds.includes(customer?.routeId)) rejectCell(row, 'routeName', 'AMBIGUOUS_MATCH');
}

/**
 * Returns the plan that imports parsed `rows` into a business with the customers `records` and the
 * routes `groups`. A new customer without a route goes to `defaultRouteId`, or else to "Unassigned".
 */
export function planCustomerImport(
  rows,
  { records, groups, idsWithTransactions, createId },
  { defaultRouteId },
) {
  if (defaultRouteId && !groups.some(({ id }) => id === defaultRouteId)) {
    const details = { entity: 'route', id: defaultRouteId };
    throw new RuleError('NOT_FOUND', `defaultRouteId ${defaultRouteId} does not exist`, details);
  }
  const plan = createImportPlan('customers', { records, groups, createId });
  const customersByRow = matchRows(rows, records, CUSTOMER_IDENTITY);

  for (const row of rows.filter(({ isRejected }) => !isRejected)) {
    const customer = customersByRow.get(row);
    combineBalanceCells(row);
    if (idsWithTransactions.has(customer?.id)) keepBalance(row, customer);
    resolveRoute(plan, row, customer);

    if (customer) plan.addUpdate(row.rowNumber, row.values, customer);
    else {
      const routeId =
        row.values.routeId ?? defaultRouteId ?? plan.resolveGroupIds(DEFAULT_ROUTE_NAME)[0];
      plan.addCreation(row.rowNumber, row.values, { routeId, openingBalancePaise: 0 });
    }
  }
  return plan;
}
