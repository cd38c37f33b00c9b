import { assertUnreferenced, requireRecord } from '../common/records.js';
import { CUSTOMER_TRANSACTION_QUERIES } from './customerChecks.js';

export async function deleteCustomer(repository, { id }) {
  const customer = await requireRecord(repository, 'customer', id);
  await assertUnreferenced(repository, CUSTOMER_TRANSACTION_QUERIES, 'customer', id);

  const route = await requireRecord(repository, 'route', customer.routeId);
  const customerOrder = route.customerOrder.filter((customerId) => customerId !== id);
  repository.putRecord('route', { ...route, customerOrder });
  repository.removeRecord('customer', id);
}
