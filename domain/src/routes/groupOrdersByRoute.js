import { groupBy, sortBy, sortByName } from '../common/lists.js';
import { sortRouteCustomers } from './sortRouteCustomers.js';

/**
 * Returns `{ route, orders }` for each of `routes` whose customers have `orders`, by route name. The
 * orders are in visit order, and a customer's oldest comes first.
 */
export function groupOrdersByRoute(orders, routes, getCustomer) {
  const ordersByCustomerId = groupBy(
    sortBy(orders, (order) => order.createdAt),
    (order) => order.customerId,
  );
  const customers = [...ordersByCustomerId.keys()].map(getCustomer).filter(Boolean);
  const customersByRouteId = groupBy(customers, (customer) => customer.routeId);

  return sortByName(routes.filter((route) => customersByRouteId.has(route.id))).map((route) => {
    const routeCustomers = sortRouteCustomers(route, customersByRouteId.get(route.id));
    return { route, orders: routeCustomers.flatMap(({ id }) => ordersByCustomerId.get(id)) };
  });
}
