import { sortRouteCustomers } from '@pheri/domain/routes/sortRouteCustomers.js';
import { useMemo } from 'react';
import { useRecordsBy } from '../../hooks/storeHooks.js';

/** Returns the active customers of `route`, if there is one, in visit order. */
export function useRouteCustomers(route) {
  const customers = useRecordsBy('customer', 'routeId', route?.id);
  return useMemo(
    () =>
      route
        ? sortRouteCustomers(
            route,
            customers.filter((customer) => customer.active),
          )
        : [],
    [route, customers],
  );
}
