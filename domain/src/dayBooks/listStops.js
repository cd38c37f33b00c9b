import { groupBy, sortBy } from '../common/lists.js';
import { sortRouteCustomers } from '../routes/sortRouteCustomers.js';

const getCustomerId = (entry) => entry.customerId;

function findLatestTime(times) {
  return sortBy(times, (time) => time).at(-1) ?? null;
}

function sortCustomers(routes, customers) {
  const customersByRouteId = groupBy(customers, (customer) => customer.routeId);
  const onRoutes = routes.flatMap((route) =>
    sortRouteCustomers(route, customersByRouteId.get(route.id) ?? []),
  );
  return [...new Set([...onRoutes, ...customers])];
}

/**
 * Returns the customers that a day book covers, in visit order, each as `{ id, position, customer,
 * sales, collections, visits, deliveries, orders, visitedAt }`. They are the active customers of its
 * route, and any other of `customers` that has one of its `entries` or an undelivered order.
 */
export function listStops({ dayBook, routes, customers, entries, orders }) {
  const [sales, collections, visits, deliveries, openOrders] = [
    entries.sales,
    entries.collections,
    entries.visits,
    entries.deliveries,
    orders,
  ].map((records) => groupBy(records, getCustomerId));
  const stops = [];

  for (const customer of sortCustomers(routes, customers)) {
    const { id } = customer;
    const stop = {
      id,
      position: stops.length + 1,
      customer,
      sales: sales.get(id) ?? [],
      collections: collections.get(id) ?? [],
      visits: visits.get(id) ?? [],
      deliveries: deliveries.get(id) ?? [],
      orders: openOrders.get(id) ?? [],
    };
    const isOnOwnRoute = customer.routeId === dayBook.routeId;
    const times = [...stop.sales, ...stop.collections, ...stop.visits].map(
      (entry) => entry.createdAt,
    );
    // Off the day book's own route, delivering is all that the stop is for.
    if (!isOnOwnRoute && stop.orders.length === 0) {
      times.push(...stop.deliveries.map((sale) => sale.deliveredAt));
    }
    if ((isOnOwnRoute && customer.active) || times.length > 0 || stop.orders.length > 0) {
      stops.push({ ...stop, visitedAt: findLatestTime(times) });
    }
  }
  return stops;
}

export function countVisitedStops(stops) {
  return stops.filter((stop) => stop.visitedAt).length;
}

/** Returns the first unvisited stop after the latest visit or, failing that, one that was skipped. */
export function findNextStop(stops) {
  const visitedStops = stops.filter((stop) => stop.visitedAt);
  const latestPosition = sortBy(visitedStops, (stop) => stop.visitedAt).at(-1)?.position ?? 0;
  const unvisitedStops = stops.filter((stop) => !stop.visitedAt);
  return unvisitedStops.find((stop) => stop.position > latestPosition) ?? unvisitedStops[0];
}
