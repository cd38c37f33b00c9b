import { sortBy, sortByName } from '../common/lists.js';

/** Returns `customers` in visit order. Those missing from `customerOrder` come last, by name. */
export function sortRouteCustomers(route, customers) {
  const indexById = new Map(route.customerOrder.map((id, index) => [id, index]));
  return sortBy(sortByName(customers), (customer) => indexById.get(customer.id) ?? Infinity);
}
