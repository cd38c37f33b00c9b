import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { checkCustomerOnRoute } from '../routes/assignedRoutes.js';
import { canManage } from '../users/roles.js';

const MANAGER_ONLY_FIELDS = ['openingBalancePaise', 'openingBalanceDate', 'priceListId', 'active'];

/** The queries that find a customer's transactions. An opening balance is not one. */
export const CUSTOMER_TRANSACTION_QUERIES = [
  'anySaleOfCustomer',
  'anyCollectionOfCustomer',
  'anyCreditNoteOfCustomer',
  'anyVisitOfCustomer',
];

/** Checks that the user may change `previous` into `customer`, and that its references exist. */
export async function checkCustomerChange(repository, context, previous, customer) {
  const restrictedField = MANAGER_ONLY_FIELDS.find((field) => customer[field] !== previous[field]);
  if (restrictedField && !canManage(context.user)) {
    throw new RuleError('FORBIDDEN', `Role staff may not set ${restrictedField}`);
  }
  await requireRecord(repository, 'route', customer.routeId);
  await checkCustomerOnRoute(repository, context, customer);
  if (customer.priceListId) await requireRecord(repository, 'priceList', customer.priceListId);
}
