import {
  changeBalance,
  releaseAdvances,
  releaseOpeningAllocations,
} from '../balances/changeBalance.js';
import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { addHistoryEntry } from '../pricing/priceHistory.js';
import { refuseUnlessOverridden } from '../review/overrides.js';
import { requireCustomerOnRoute } from '../routes/assignedRoutes.js';
import { canManage } from '../users/roles.js';
import { checkCustomerChange } from './customerChecks.js';

function checkCreditLimitChange(context, previous, customer) {
  const { creditLimitPaise } = previous;
  const requestedLimitPaise = customer.creditLimitPaise;
  const isRelaxed = requestedLimitPaise === 0 || requestedLimitPaise > creditLimitPaise;
  if (canManage(context.user) || creditLimitPaise === 0 || !isRelaxed) return;

  const message = `Role staff may not change creditLimitPaise from ${creditLimitPaise} to ${requestedLimitPaise}`;
  const details = { creditLimitPaise, requestedLimitPaise };
  refuseUnlessOverridden(
    context,
    new RuleError('CREDIT_LIMIT_CHANGE_NOT_ALLOWED', message, details),
  );
}

// customerMoveCount is part of the pull cursor, so phones that hold the route reload it.
async function recordRouteMove(repository, routeId, customerId) {
  const route = await requireRecord(repository, 'route', routeId);
  repository.putRecord('route', {
    ...route,
    customerOrder: route.customerOrder.filter((id) => id !== customerId),
    customerMoveCount: route.customerMoveCount + 1,
  });
}

/** Undoes the payments that relied on the previous opening balance, then settles the customer anew. */
async function applyOpeningBalanceChange(repository, previous, customer) {
  const deltaPaise = customer.openingBalancePaise - previous.openingBalancePaise;
  if (deltaPaise === 0) return;
  if (deltaPaise < 0) await releaseOpeningAllocations(repository, customer.id);
  else if (previous.openingBalancePaise < 0) await releaseAdvances(repository, customer.id);
  await changeBalance(repository, customer.id, deltaPaise);
}

export async function updateCustomer(repository, payload, context) {
  const previous = await requireCustomerOnRoute(repository, context, payload.id);
  const customer = { ...previous, ...payload };
  await checkCustomerChange(repository, context, previous, customer);
  checkCreditLimitChange(context, previous, customer);

  if (customer.priceListId !== previous.priceListId) {
    const { priceListHistory, priceListId } = previous;
    customer.priceListHistory = addHistoryEntry(priceListHistory, { priceListId }, context.now);
  }
  customer.overrides = [...previous.overrides, ...context.overrides];
  repository.putRecord('customer', customer);

  if (customer.routeId !== previous.routeId) {
    await recordRouteMove(repository, previous.routeId, customer.id);
    await recordRouteMove(repository, customer.routeId, customer.id);
  }
  await applyOpeningBalanceChange(repository, previous, customer);
}
